import { createFloatImage, type FloatImage } from "../image/raster";

/** Finite, so that a raster with no outline still has finite distances. */
const UNREACHED_SQUARED_PX = 1e9;

/** Felzenszwalb and Huttenlocher's lower envelope of parabolas, in place, along one axis. */
function transformAxis(squares: Float64Array, length: number, stride: number): void {
  const line = new Float64Array(length);
  const apexes = new Int32Array(length);
  const boundaries = new Float64Array(length + 1);
  for (let lineIndex = 0; lineIndex < squares.length / length; lineIndex++) {
    const start = stride === 1 ? lineIndex * length : lineIndex;
    let count = 0;
    for (let index = 0; index < length; index++) {
      line[index] = squares[start + index * stride]!;
      if (line[index] === UNREACHED_SQUARED_PX) continue;
      let boundary = -Infinity;
      for (; count > 0; count--) {
        const apex = apexes[count - 1]!;
        boundary = (line[index]! - line[apex]!) / (2 * (index - apex)) + (index + apex) / 2;
        if (boundary > boundaries[count - 1]!) break;
      }
      apexes[count] = index;
      boundaries[count++] = boundary;
    }
    if (count === 0) continue;
    boundaries[count] = Infinity;
    for (let index = 0, segment = 0; index < length; index++) {
      while (boundaries[segment + 1]! < index) segment++;
      const offset = index - apexes[segment]!;
      squares[start + index * stride] = line[apexes[segment]!]! + offset * offset;
    }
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
