import type { Vector2 } from "../geometry/vector";
import type { FloatImage } from "../image/raster";

/** In squared intensity levels. Sensor noise on a plain surface stays below it. */
const DEFAULT_MIN_RESPONSE = 0.01;

/** The determinant of the Hessian, which peaks on bright and dark spots but not along edges. */
function computeResponses({ width, data }: FloatImage): Float32Array {
  const responses = new Float32Array(data.length);
  for (let index = width + 1; index < data.length - width - 1; index++) {
    const above = index - width;
    const below = index + width;
    const xx = data[index - 1]! + data[index + 1]! - 2 * data[index]!;
    const yy = data[above]! + data[below]! - 2 * data[index]!;
    const xy = (data[above - 1]! + data[below + 1]! - data[above + 1]! - data[below - 1]!) / 4;
    responses[index] = xx * yy - xy * xy;
  }
  return responses;
}

function isLocalMaximum(
  values: Float32Array,
  width: number,
  index: number,
  radius: number,
): boolean {
  for (let row = index - radius * width; row <= index + radius * width; row += width) {
    for (let neighbor = row - radius; neighbor <= row + radius; neighbor++) {
      if (values[neighbor]! > values[index]!) return false;
    }
  }
  return true;
}

/** Returns the centres of the blobs of a blurred image that are strongest within `spacingPx`. */
export function detectBlobs(
  image: FloatImage,
  spacingPx: number,
  minResponse: number = DEFAULT_MIN_RESPONSE,
): Vector2[] {
  const { width, height } = image;
  const responses = computeResponses(image);
  const centers: Vector2[] = [];
  for (let y = spacingPx; y < height - spacingPx; y++) {
    for (let x = spacingPx; x < width - spacingPx; x++) {
      const index = y * width + x;
      if (
        responses[index]! > minResponse &&
        isLocalMaximum(responses, width, index, 1) &&
        isLocalMaximum(responses, width, index, spacingPx)
      ) {
        centers.push([x + 0.5, y + 0.5]);
      }
    }
  }
  return centers;
}
