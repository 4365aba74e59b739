import type { Vector3 } from "../geometry/vector";
import { smoothStep } from "../grid/sample-grid";
import { ColorSum } from "./color-sum";
import { getProjectedColor, getVisibility, type Projector } from "./projector";
import type { Surfel } from "./surfel";

export interface Paint {
  color: Vector3;
  /** From 0, where the colour is unknown, to 1. */
  opacity: number;
}

/** A soft blend hides differences in lighting. A sharp one keeps detail from doubling. */
export type BlendMode = "soft" | "sharp";

const OPAQUE_VISIBILITY = [0.01, 0.12] as const;

export function getBlendWeight(visibility: number, mode: BlendMode): number {
  const square = visibility * visibility;
  return mode === "soft" ? square : square * square * square;
}

export function blendPhotos(projectors: Projector[], surfel: Surfel, mode: BlendMode): Paint {
  const sum = new ColorSum();
  let bestVisibility = 0;
  for (const projector of projectors) {
    const visibility = getVisibility(projector, surfel);
    if (visibility === 0) continue;
    sum.addColor(getProjectedColor(projector, surfel.position), getBlendWeight(visibility, mode));
    bestVisibility = Math.max(bestVisibility, visibility);
  }
  return {
    color: sum.getMean(),
    opacity: smoothStep(OPAQUE_VISIBILITY[0], OPAQUE_VISIBILITY[1], bestVisibility),
  };
}
