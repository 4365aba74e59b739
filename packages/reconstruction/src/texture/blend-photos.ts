import type { Vector3 } from "../geometry/vector";
import { smoothStep } from "../grid/sample-grid";
import { ColorSum } from "./color-sum";
import { getDirectness, getProjectedColor, getVisibility, type Projector } from "./projector";
import type { Surfel } from "./surfel";

export interface Paint {
  color: Vector3;
  /** From 0, where the colour is unknown, to 1. */
  opacity: number;
}

export interface PhotoPaint extends Paint {
  /** Like `opacity`, but 0 where a patch from a more directly seen region would look better. */
  quality: number;
}

/** A soft blend hides differences in lighting. A sharp one keeps detail from doubling. */
export type BlendMode = "soft" | "sharp";

const OPAQUE_VISIBILITY = [0.01, 0.12] as const;

/** The soft blend favours the photo with the least white in it, which is the one without glare. */
const GLARE_FALLOFF_LEVELS = 60;

export function getBlendWeight(visibility: number, mode: BlendMode): number {
  const square = visibility * visibility;
  return mode === "soft" ? square : square * square * square * square * square;
}

export function blendPhotos(projectors: Projector[], surfel: Surfel, mode: BlendMode): PhotoPaint {
  const sum = new ColorSum();
  let opacity = 0;
  let quality = 0;
  for (const projector of projectors) {
    const visibility = getVisibility(projector, surfel);
    if (visibility === 0) continue;
    const color = getProjectedColor(projector, surfel.position);
    const glareFactor = mode === "soft" ? Math.exp(-Math.min(...color) / GLARE_FALLOFF_LEVELS) : 1;
    sum.addColor(color, glareFactor * getBlendWeight(visibility, mode));
    const photoOpacity = smoothStep(OPAQUE_VISIBILITY[0], OPAQUE_VISIBILITY[1], visibility);
    opacity = Math.max(opacity, photoOpacity);
    if (quality < 1) quality = Math.max(quality, photoOpacity * getDirectness(projector, surfel));
  }
  return { color: sum.getMean(), opacity, quality };
}
