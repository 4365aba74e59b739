import { getDistance, getDotProduct, type Vector3 } from "../geometry/vector";
import { smoothStep } from "../grid/sample-grid";
import { getBlendWeight, type BlendMode, type Paint } from "./blend-photos";
import { ColorSum } from "./color-sum";
import { PATCH_RADIUS_WIDTHS, transferSurfel, type Patch } from "./find-patches";
import { getProjectedColor, getVisibility } from "./projector";
import { liftSurfel, type Surfel } from "./surfel";

const DEPTH_TOLERANCE_WIDTHS = 0.08;
const OPAQUE_WEIGHT = 0.08;
/** Consecutive texels are close, so the list of nearby patches is reused within this distance. */
const REUSE_RADIUS_WIDTHS = 0.03;

export function createPatchBlender(patches: Patch[], mode: BlendMode): (surfel: Surfel) => Paint {
  const placements = patches.map((patch) => ({ patch, center: liftSurfel(patch.target) }));
  let nearby = placements;
  let nearbyOrigin: Vector3 = [Infinity, Infinity, Infinity];
  return (surfel) => {
    const lifted = liftSurfel(surfel);
    if (getDistance(lifted, nearbyOrigin) > REUSE_RADIUS_WIDTHS) {
      nearbyOrigin = lifted;
      nearby = placements.filter(
        ({ center }) => getDistance(center, lifted) < PATCH_RADIUS_WIDTHS + REUSE_RADIUS_WIDTHS,
      );
    }
    const sum = new ColorSum();
    let bestWeight = 0;
    for (const { patch, center } of nearby) {
      const closeness = 1 - getDistance(center, lifted) / PATCH_RADIUS_WIDTHS;
      if (closeness <= 0) continue;
      const alignment = getDotProduct(surfel.normal, patch.target.normal);
      if (alignment <= 0) continue;
      const transferred = transferSurfel(patch, surfel);
      const weight =
        closeness *
        alignment *
        Math.sqrt(getVisibility(patch.projector, transferred, DEPTH_TOLERANCE_WIDTHS));
      if (weight === 0) continue;
      sum.addColor(
        getProjectedColor(patch.projector, transferred.position),
        Math.sqrt(getBlendWeight(weight, mode)),
      );
      bestWeight = Math.max(bestWeight, weight);
    }
    return { color: sum.getMean(), opacity: smoothStep(0, OPAQUE_WEIGHT, bestWeight) };
  };
}
