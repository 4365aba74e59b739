import { blurAxis } from "../grid/blur-grid";
import type { FramedView } from "../stereo/frame-view";
import { findWallInset } from "./fit-outer-wall";
import type { Footprint } from "./footprint";
import { listHeights } from "./visual-hull";

/** The resolution of a body's profile, both in height and in inset. */
export const PROFILE_STEP_WIDTHS = 1 / 480;

/**
 * The largest solid in the visual hull whose level cross-sections are insets of one footprint. It
 * repeats the wall that the photos show on the sides that they do not show.
 */
export interface Body {
  footprint: Footprint;
  /** The wall's inset in each layer, from the table upwards. */
  wallInsets: Float32Array;
}

const WALL_BLUR_STEPS = 2;

export function fitBody(views: FramedView[], footprint: Footprint, insideFraction: number): Body {
  const heights = listHeights(views, PROFILE_STEP_WIDTHS);
  const wallInsets = Float32Array.from(heights, (height) =>
    findWallInset(views, footprint, height, insideFraction),
  );
  blurAxis(wallInsets, wallInsets.length, 1, WALL_BLUR_STEPS);
  return { footprint, wallInsets };
}

export function getWallInset({ footprint, wallInsets }: Body, height: number): number {
  return wallInsets[Math.floor(height / PROFILE_STEP_WIDTHS)] ?? footprint.maxInset;
}

/** Returns the heights of the body's underside and upper side at `inset` from its outline. */
export function getHeightRange(body: Body, inset: number): [bottom: number, top: number] {
  const first = body.wallInsets.findIndex((wallInset) => wallInset <= inset);
  const last = body.wallInsets.findLastIndex((wallInset) => wallInset <= inset);
  if (first === -1) return [body.footprint.height, body.footprint.height];
  return [first * PROFILE_STEP_WIDTHS, (last + 1) * PROFILE_STEP_WIDTHS];
}
