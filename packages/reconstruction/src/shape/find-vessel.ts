import { mean, range } from "d3-array";
import type { FramedView } from "../stereo/frame-view";
import { fitBody, getHeightRange, getWallInset, PROFILE_STEP_WIDTHS, type Body } from "./body";
import {
  createOutlineProjector,
  findFreeRim,
  findHiddenRim,
  findRimCircle,
  scoreContact,
} from "./find-rim";
import { createRoundFootprint, getInset, type Footprint } from "./footprint";

/** The share of a vessel's wall that must be inside the visual hull; masks have dents. */
const WALL_INSIDE_FRACTION = 0.95;
/**
 * A small camera error shaves a thin rim off the hull, so the rim is put back at this thickness.
 */
const MIN_RIM_THICKNESS_WIDTHS = 0.012;
const ROUNDNESS_TOLERANCE_WIDTHS = 0.01;
const MIN_ROUND_FRACTION = 0.7;
/** A rim is all of the top photo's outline (1), and its far half is on each other outline (0.5). */
const MIN_RIM_CONTACT = 1.6;
/** Less is enough for an outline that is round, or that lies on the table as a board does. */
const MIN_LIKELY_RIM_CONTACT = 1.45;
const MAX_BOARD_HEIGHT_WIDTHS = 0.04;
// Above a rim the hull narrows at once. Above the widest part of a bun or a fruit it narrows
// slowly.
const RIM_INSET_WIDTHS = 0.015;
const RIM_PROBE_HEIGHT_WIDTHS = 0.04;
const MIN_RIM_NARROWING_WIDTHS = 0.045;

function fitVesselBody(views: FramedView[], footprint: Footprint): Body {
  const wallInsets = fitBody(views, footprint, WALL_INSIDE_FRACTION).wallInsets.map(
    (inset, layer) => {
      const isRim =
        Math.abs((layer + 0.5) * PROFILE_STEP_WIDTHS - footprint.height) <
        MIN_RIM_THICKNESS_WIDTHS / 2;
      return isRim ? Math.min(0, inset) : inset;
    },
  );
  return { footprint, wallInsets };
}

/** Returns the fraction of the top photo's outline that is the outline of `body`. */
function measureOutlineFit(views: FramedView[], body: Body): number {
  const heights = range(
    PROFILE_STEP_WIDTHS / 2,
    body.wallInsets.length * PROFILE_STEP_WIDTHS,
    2 * PROFILE_STEP_WIDTHS,
  );
  const outlines = heights.map(createOutlineProjector(views));
  const isExplained = (index: number): boolean =>
    outlines.some((outline) => {
      const [x, y, z] = outline[index]!;
      return (
        Math.abs(getInset(body.footprint, x, z) - getWallInset(body, y)) <
        ROUNDNESS_TOLERANCE_WIDTHS
      );
    });
  return mean(outlines[0]!, (_, index) => Number(isExplained(index))) ?? 0;
}

function measureNarrowing(body: Body): number {
  const rimHeight = getHeightRange(body, RIM_INSET_WIDTHS)[1];
  return getWallInset(body, rimHeight + RIM_PROBE_HEIGHT_WIDTHS) - RIM_INSET_WIDTHS;
}

function measureContact(views: FramedView[], { outline, height }: Footprint): number {
  return scoreContact(
    views,
    outline.map(({ position }) => [position[0], height, position[1]]),
  );
}

/**
 * Returns the outside of the dish's plate, bowl or board, exactly round if it is nearly so, or null
 * if the dish has no level rim.
 */
export function findVessel(views: FramedView[]): Body | null {
  const freeRim = findFreeRim(views);
  const hiddenRim = findHiddenRim(views, freeRim);
  if (hiddenRim) return fitVesselBody(views, createRoundFootprint(hiddenRim));
  const roundBody = fitVesselBody(views, createRoundFootprint(findRimCircle(views, freeRim)));
  const contact = measureContact(views, freeRim);
  if (measureOutlineFit(views, roundBody) >= MIN_ROUND_FRACTION) {
    const hasRim =
      contact >= MIN_LIKELY_RIM_CONTACT || measureNarrowing(roundBody) >= MIN_RIM_NARROWING_WIDTHS;
    return hasRim ? roundBody : null;
  }
  const minContact =
    freeRim.height < MAX_BOARD_HEIGHT_WIDTHS ? MIN_LIKELY_RIM_CONTACT : MIN_RIM_CONTACT;
  return contact >= minContact ? fitVesselBody(views, freeRim) : null;
}
