import { spreadPixels } from "../grid/spread-pixels";
import type { Mask, RgbImage } from "../image/raster";

/**
 * Extends each chart's colours over the empty pixels around it, so that filtering, mipmaps and JPEG
 * blocks do not darken the seams.
 */
export function padCharts({ texture, coverage }: { texture: RgbImage; coverage: Mask }): void {
  const { data } = texture;
  spreadPixels(coverage, (source, target) => {
    for (let channel = 0; channel < 3; channel++)
      data[3 * target + channel] = data[3 * source + channel]!;
  });
}
