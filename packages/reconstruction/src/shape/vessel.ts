import { blurImage } from "../grid/blur-grid";
import { clamp, sampleFloat } from "../grid/sample-grid";
import { computeSignedDistance } from "../grid/signed-distance";
import { createFloatImage } from "../image/raster";
import { getHeightRange, getWallInset, PROFILE_STEP_WIDTHS, type Body } from "./body";
import { RING_WIDTH_WIDTHS } from "./fit-upper-profile";
import type { DistanceField } from "./trace-ray";

const SECTION_MARGIN_STEPS = 24;
const SECTION_BLUR_STEPS = 1.8;

// Above a rim the hull narrows at once. Above the widest part of a bun or a fruit it narrows slowly.
const RIM_INSET_WIDTHS = 0.015;
const RIM_PROBE_HEIGHT_WIDTHS = 0.04;
const MIN_RIM_NARROWING_WIDTHS = 0.04;

export function hasRim(body: Body): boolean {
  const rimHeight = getHeightRange(body, RIM_INSET_WIDTHS)[1];
  const narrowing = getWallInset(body, rimHeight + RIM_PROBE_HEIGHT_WIDTHS) - RIM_INSET_WIDTHS;
  return narrowing >= MIN_RIM_NARROWING_WIDTHS;
}

function interpolateProfile(profile: Float32Array, inset: number): number {
  const position = clamp(inset / RING_WIDTH_WIDTHS - 0.5, 0, profile.length - 1);
  const outer = profile[Math.floor(position)]!;
  return outer + (position % 1) * (profile[Math.ceil(position)]! - outer);
}

/** Sweeps the section between the body's wall and `upperProfile` around the body's footprint. */
export function createVesselField(body: Body, upperProfile: Float32Array): DistanceField {
  const { footprint, wallInsets } = body;
  const coverage = createFloatImage(
    Math.floor(footprint.maxInset / PROFILE_STEP_WIDTHS) + SECTION_MARGIN_STEPS,
    wallInsets.length + 2 * SECTION_MARGIN_STEPS,
  );
  const getCoordinate = (index: number): number =>
    (index + 0.5 - SECTION_MARGIN_STEPS) * PROFILE_STEP_WIDTHS;
  for (let pixel = 0; pixel < coverage.data.length; pixel++) {
    const inset = getCoordinate(pixel % coverage.width);
    const height = getCoordinate(Math.floor(pixel / coverage.width));
    const depth = Math.min(
      inset - getWallInset(body, height),
      interpolateProfile(upperProfile, inset) - height,
    );
    coverage.data[pixel] = clamp(0.5 + depth / PROFILE_STEP_WIDTHS, 0, 1);
  }
  const section = blurImage(computeSignedDistance(coverage), SECTION_BLUR_STEPS);
  return (point) => {
    const x = footprint.getInset(point[0], point[2]) / PROFILE_STEP_WIDTHS + SECTION_MARGIN_STEPS;
    const y = point[1] / PROFILE_STEP_WIDTHS + SECTION_MARGIN_STEPS;
    return Math.min(sampleFloat(section, x, y), x, section.height - y) * PROFILE_STEP_WIDTHS;
  };
}
