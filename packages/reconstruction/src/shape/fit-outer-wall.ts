import type { FramedView } from "../stereo/frame-view";
import { getInset, type Footprint } from "./footprint";
import { getHullDistance } from "./visual-hull";

/** Masks and cameras are not exact, so a wall may stand this far outside the visual hull. */
const HULL_TOLERANCE_WIDTHS = 0.001;
const MIN_INSET_WIDTHS = -0.04;
const BISECTION_COUNT = 10;
/** An inset point is dropped where the inset outline crosses itself by more than this. */
const CROSSING_TOLERANCE_WIDTHS = 0.01;

/**
 * Returns the smallest inset at which `insideFraction` of the footprint's outline, moved to
 * `height`, is inside the visual hull; `footprint.maxInset` if there is none.
 */
export function findWallInset(
  views: FramedView[],
  footprint: Footprint,
  height: number,
  insideFraction: number,
): number {
  let outside = MIN_INSET_WIDTHS;
  let inside = footprint.maxInset;
  for (let step = 0; step < BISECTION_COUNT; step++) {
    const inset = (outside + inside) / 2;
    let surplus = 0;
    for (const { position, inward } of footprint.outline) {
      const x = position[0] + inset * inward[0];
      const z = position[1] + inset * inward[1];
      if (getInset(footprint, x, z) < inset - CROSSING_TOLERANCE_WIDTHS) continue;
      const isInside = getHullDistance(views, [x, height, z]) > -HULL_TOLERANCE_WIDTHS;
      surplus += Number(isInside) - insideFraction;
    }
    if (surplus > 0) inside = inset;
    else outside = inset;
  }
  return inside;
}
