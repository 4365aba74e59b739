import { range } from "d3-array";
import type { Camera } from "../geometry/camera";
import { sampleCircle, type Circle } from "../geometry/circle";
import { createMask, type Mask } from "../image/raster";
import { rasterizeMesh } from "../render/rasterize";
import { thresholdMatte } from "./extract-dish-mask";
import type { Matte } from "./segmenter";

export interface MaskRepairTask {
  mask: Mask;
  /** The matte of the original photo, in which the network is sure of the food. */
  matte: Matte;
  camera: Camera;
  rim: Circle;
  isTopView: boolean;
}

export function createDiscMask({ circle, camera }: { circle: Circle; camera: Camera }): Mask {
  const points = sampleCircle(circle);
  const disc = {
    positions: new Float32Array(points.flat()),
    indices: new Uint32Array(range(2, points.length).flatMap((index) => [0, index - 1, index])),
  };
  const { depth } = rasterizeMesh(disc, camera);
  const mask = createMask(camera.width, camera.height);
  for (let pixel = 0; pixel < mask.data.length; pixel++) {
    if (depth.data[pixel] !== Infinity) mask.data[pixel] = 1;
  }
  return mask;
}

/**
 * Fills the gaps in the mask of a round vessel. From above, only food reaches beyond the rim, so
 * this also removes the vessel's shadow.
 */
export function repairRoundMask({ mask, matte, camera, rim, isTopView }: MaskRepairTask): Mask {
  const repaired = createDiscMask({ circle: rim, camera });
  const allowed = isTopView ? thresholdMatte(matte) : mask;
  for (let pixel = 0; pixel < repaired.data.length; pixel++) {
    if (mask.data[pixel] === 1 && allowed.data[pixel] === 1) repaired.data[pixel] = 1;
  }
  return repaired;
}
