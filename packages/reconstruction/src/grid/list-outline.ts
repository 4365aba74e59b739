import type { Vector2 } from "../geometry/vector";
import type { FloatImage } from "../image/raster";
import { sampleFloat } from "./sample-grid";

export interface OutlinePoint {
  position: Vector2;
  /** Unit normal. */
  inward: Vector2;
}

const NORMAL_RADIUS_PX = 2;

/** Returns about `count` unordered points, spread over the zero level of a signed distance. */
export function listOutline(distance: FloatImage, count: number): OutlinePoint[] {
  const pixels: number[] = [];
  distance.data.forEach((value, pixel) => {
    if (Math.abs(value) < 0.5) pixels.push(pixel);
  });
  // An odd stride alternates between the left and right sides of the outline.
  const stride = Math.floor(pixels.length / count) | 1;
  return pixels
    .filter((_, index) => index % stride === 0)
    .map((pixel) => {
      const x = (pixel % distance.width) + 0.5;
      const y = Math.floor(pixel / distance.width) + 0.5;
      const angle = Math.atan2(
        sampleFloat(distance, x, y + NORMAL_RADIUS_PX) -
          sampleFloat(distance, x, y - NORMAL_RADIUS_PX),
        sampleFloat(distance, x + NORMAL_RADIUS_PX, y) -
          sampleFloat(distance, x - NORMAL_RADIUS_PX, y),
      );
      const inward: Vector2 = [Math.cos(angle), Math.sin(angle)];
      const value = distance.data[pixel]!;
      return { position: [x - value * inward[0], y - value * inward[1]], inward };
    });
}
