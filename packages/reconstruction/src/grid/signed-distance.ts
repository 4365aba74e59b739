import { createFloatImage, type FloatImage } from "../image/raster";

/** Finite, so that a raster with no outline still has finite distances. */
const UNREACHED_SQUARED_PX = 1e9;

/** Scratch space for the parabolas of one line: where each has its apex, and where it is lowest. */
interface Envelope {
  apexes: Int32Array;
  apexValues: Float64Array;
  boundaries: Float64Array;
}

/** Felzenszwalb and Huttenlocher's lower envelope of parabolas, in place, along one line. */
function transformLine(
  squares: Float64Array,
  start: number,
  stride: number,
  { apexes, apexValues, boundaries }: Envelope,
): void {
  const { length } = apexes;
  let count = 0;
  for (let index = 0, offset = start; index < length; index++, offset += stride) {
    const value = squares[offset]!;
    if (value === UNREACHED_SQUARED_PX) continue;
    // Of a run of zeros, only the ends can be nearest to another pixel.
    const isInterior = value === 0 && index > 0 && index < length - 1;
    if (isInterior && squares[offset - stride] === 0 && squares[offset + stride] === 0) continue;
    let boundary = -Infinity;
    for (; count > 0; count--) {
      const apex = apexes[count - 1]!;
      boundary = (value - apexValues[count - 1]!) / (2 * (index - apex)) + (index + apex) / 2;
      if (boundary > boundaries[count - 1]!) break;
    }
    apexes[count] = index;
    apexValues[count] = value;
    boundaries[count++] = boundary;
  }
  if (count === 0) return;
  boundaries[count] = Infinity;
  for (let index = 0, offset = start, segment = 0; index < length; index++, offset += stride) {
    if (squares[offset] === 0) continue;
    while (boundaries[segment + 1]! < index) segment++;
    const distance = index - apexes[segment]!;
    squares[offset] = apexValues[segment]! + distance * distance;
  }
}

function transformAxis(squares: Float64Array, length: number, stride: number): void {
  const envelope = {
    apexes: new Int32Array(length),
    apexValues: new Float64Array(length),
    boundaries: new Float64Array(length + 1),
  };
  for (let line = 0; line < squares.length / length; line++) {
    transformLine(squares, stride === 1 ? line * length : line, stride, envelope);
  }
}

/** Squared distance to the covered region (`side` 1) or to the uncovered region (`side` -1). */
function computeSquaredDistance({ width, height, data }: FloatImage, side: 1 | -1): Float64Array {
  const squares = new Float64Array(data.length);
  for (let index = 0; index < data.length; index++) {
    const gap = Math.max(0, side * (0.5 - data[index]!));
    squares[index] = gap >= 0.5 ? UNREACHED_SQUARED_PX : gap * gap;
  }
  transformAxis(squares, width, 1);
  transformAxis(squares, height, width);
  return squares;
}

/** Returns the distance in pixels to the outline of `coverage` (0 to 1), positive inside. */
export function computeSignedDistance(coverage: FloatImage): FloatImage {
  const toInside = computeSquaredDistance(coverage, 1);
  const toOutside = computeSquaredDistance(coverage, -1);
  const distance = createFloatImage(coverage.width, coverage.height);
  for (let index = 0; index < distance.data.length; index++) {
    distance.data[index] = Math.sqrt(toOutside[index]!) - Math.sqrt(toInside[index]!);
  }
  return distance;
}
