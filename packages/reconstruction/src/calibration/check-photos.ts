import { mean, pairs } from "d3-array";
import { getMaskOutline } from "../cameras/outline";
import { createSharpPipeline } from "../image/convert-image";
import type { Mask, RgbImage } from "../image/raster";
import { ReconstructionError } from "../reconstruction-error";
import { countBorderPixels, countMaskPixels, filterMask } from "../segmentation/measure-mask";
import type { Matte } from "../segmentation/segmenter";
import type { PerPhoto } from "./calibration";

const THUMBNAIL_SIZE_PX = 48;
/** Mean difference of 8-bit values. Recompression stays below it, and a step sideways does not. */
const MIN_THUMBNAIL_DIFFERENCE = 1;
const MIN_DISH_AREA_FRACTION = 0.008;
/** Without a salient object, the network returns nothing or a faint blob. From 0 to 255. */
const MIN_CONFIDENT_MATTE = 230;
/** A plate that touches the frame along this length has lost 1% of its width. */
const MAX_BORDER_CONTACT_WIDTHS = 0.2;

/** Refuses a capture that holds the same photo more than once. */
export async function checkPhotosDiffer(images: PerPhoto<RgbImage>): Promise<void> {
  const thumbnails = await Promise.all(
    images.map((image) =>
      createSharpPipeline(image).resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX).raw().toBuffer(),
    ),
  );
  for (const [a, b] of pairs([...thumbnails, thumbnails[0]!])) {
    const difference = mean(a, (value, index) => Math.abs(value - b[index]!))!;
    if (difference < MIN_THUMBNAIL_DIFFERENCE) {
      throw new ReconstructionError(
        "duplicate_photos",
        `Two photos differ by ${difference.toFixed(2)} levels; the minimum is ${MIN_THUMBNAIL_DIFFERENCE}`,
      );
    }
  }
}

/** Refuses a photo in which the network found no definite object of a usable size. */
export function checkDishFound(mask: Mask, matte: Matte): void {
  const confident = filterMask(mask, (pixel) => matte.data[pixel]! >= MIN_CONFIDENT_MATTE);
  const areaFraction = countMaskPixels(confident) / mask.data.length;
  if (areaFraction < MIN_DISH_AREA_FRACTION) {
    throw new ReconstructionError(
      "no_dish_found",
      `The dish covers ${areaFraction.toFixed(3)} of a photo; the minimum is ${MIN_DISH_AREA_FRACTION}`,
    );
  }
}

/** Refuses a photo whose frame cuts off the dish. */
export function checkMaskInFrame(mask: Mask): void {
  const contactPx = countBorderPixels(mask);
  if (contactPx > 0 && contactPx > MAX_BORDER_CONTACT_WIDTHS * getMaskOutline(mask).diameterPx) {
    throw new ReconstructionError("dish_cut_off", `A mask touches the frame along ${contactPx} px`);
  }
}
