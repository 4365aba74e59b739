import type { SegmentedPhoto } from "../calibration/calibration";
import { replaceData, type Mask } from "../image/raster";
import type { TaskPool } from "../workers/task-pool";
import { countBorderPixels, countMaskPixels, measureSolidity } from "./measure-mask";
import type { Segmenter } from "./segmenter";

/** A smaller object is the painted-over area itself. */
const MIN_AREA_RATIO = 1.1;
/** From above, plates, bowls and boards are convex. */
const MIN_TOP_VIEW_SOLIDITY = 0.96;

/**
 * The network often picks the food and leaves out its plate. With the food painted over, the plate
 * is the salient object. Returns the mask of both, or null if no vessel appears.
 */
export async function recoverVessel(
  photo: SegmentedPhoto,
  isTopView: boolean,
  segmenter: Segmenter,
  pool: TaskPool,
): Promise<Mask | null> {
  const matte = await segmenter.segment(await pool.run("inpaintMask", photo));
  const data = matte.data.map((value, pixel) => (photo.mask.data[pixel] === 1 ? 255 : value));
  const mask = await pool.run("extractDishMask", { matte: replaceData(matte, data), isTopView });
  const isVessel =
    countMaskPixels(mask) > MIN_AREA_RATIO * countMaskPixels(photo.mask) &&
    countBorderPixels(mask) === 0 &&
    (!isTopView || measureSolidity(mask) > MIN_TOP_VIEW_SOLIDITY);
  return isVessel ? mask : null;
}
