import { greatest, max, range } from "d3-array";
import { getWallInset, PROFILE_STEP_WIDTHS, type Body } from "./body";

/**
 * A cup or bowl on a saucer narrows downwards, but below `height` the saucer is behind it in every
 * photo, so the outlines no longer show its wall.
 */
export interface Undercut {
  height: number;
  topHeight: number;
  /** Continues the wall below `height`. */
  getInset(height: number): number;
}

const SLOPE_SPAN_WIDTHS = 0.1;
const MIN_SLOPE = 0.12;
const MAX_SLOPE = 1.2;
/** Such walls curve inwards towards their foot. */
const CURVATURE_PER_WIDTH = 2.2;
const MIN_FOOT_FRACTION = 0.5;

export function findUndercut(body: Body, upperProfile: Float32Array): Undercut | null {
  const getSlope = (height: number): number =>
    (getWallInset(body, height) - getWallInset(body, height + SLOPE_SPAN_WIDTHS)) /
    SLOPE_SPAN_WIDTHS;
  const topHeight = max(upperProfile)!;
  const heights = range(body.footprint.height, topHeight - SLOPE_SPAN_WIDTHS, PROFILE_STEP_WIDTHS);
  const neckHeight = greatest(heights, getSlope);
  if (neckHeight === undefined || getSlope(neckHeight) < MIN_SLOPE) return null;
  const slope = Math.min(MAX_SLOPE, getSlope(neckHeight));
  const neckInset = getWallInset(body, neckHeight);
  const maxTaper = (1 - MIN_FOOT_FRACTION) * (body.footprint.maxInset - neckInset);
  return {
    height: neckHeight,
    topHeight,
    getInset(height) {
      const drop = neckHeight - height;
      return neckInset + Math.min(maxTaper, slope * drop + CURVATURE_PER_WIDTH * drop * drop);
    },
  };
}
