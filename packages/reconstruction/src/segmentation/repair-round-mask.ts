import { range } from "d3-array";
import type { Camera } from "../geometry/camera";
import { sampleCircle, type Circle } from "../geometry/circle";
import { createMask, type Mask } from "../image/raster";
import type { TriangleMesh } from "../mesh/triangle-mesh";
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

function createDisc(circle: Circle): TriangleMesh {
  const points = sampleCircle(circle);
  return {
    positions: new Float32Array(points.flat()),
    indices: new Uint32Array(range(2, points.length).flatMap((index) => [0, index - 1, index])),
  };
}

/**
 * Fills the gaps in the mask of a round vessel. From above, only food reaches beyond the rim, so
 * this also removes the vessel's shadow.
 */
export function repairRoundMask({ mask, matte, camera, rim, isTopView }: MaskRepairTask): Mask {
  const discDepths = rasterizeMesh(createDisc(rim), camera).depth.data;
  const allowed = isTopView ? thresholdMatte(matte) : mask;
  const repaired = createMask(mask.width, mask.height);
  for (let pixel = 0; pixel < repaired.data.length; pixel++) {
    repaired.data[pixel] =
      discDepths[pixel] === Infinity ? mask.data[pixel]! & allowed.data[pixel]! : 1;
  }
  return repaired;
}
