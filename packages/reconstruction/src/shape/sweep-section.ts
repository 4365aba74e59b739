import { blurImage } from "../grid/blur-grid";
import { clamp, sampleFloat } from "../grid/sample-grid";
import { computeSignedDistance } from "../grid/signed-distance";
import type { DistanceField } from "../grid/volume";
import { createFloatImage } from "../image/raster";
import { PROFILE_STEP_WIDTHS, type Body } from "./body";
import { getInset } from "./footprint";

const MARGIN_STEPS = 48;
const SECTION_BLUR_STEPS = 1.8;

function getStepCenter(index: number): number {
  return (index + 0.5 - MARGIN_STEPS) * PROFILE_STEP_WIDTHS;
}

/** Sweeps a vertical section, where `getDepth` is positive, around the body's footprint. */
export function sweepSection(
  { footprint, wallInsets }: Body,
  getDepth: (inset: number, height: number) => number,
): DistanceField {
  const coverage = createFloatImage(
    Math.floor(footprint.maxInset / PROFILE_STEP_WIDTHS) + MARGIN_STEPS,
    wallInsets.length + 2 * MARGIN_STEPS,
  );
  for (let pixel = 0; pixel < coverage.data.length; pixel++) {
    const depth = getDepth(
      getStepCenter(pixel % coverage.width),
      getStepCenter(Math.floor(pixel / coverage.width)),
    );
    coverage.data[pixel] = clamp(0.5 + depth / PROFILE_STEP_WIDTHS, 0, 1);
  }
  const section = blurImage(computeSignedDistance(coverage), SECTION_BLUR_STEPS);
  return (point) => {
    const x = getInset(footprint, point[0], point[2]) / PROFILE_STEP_WIDTHS + MARGIN_STEPS;
    const y = point[1] / PROFILE_STEP_WIDTHS + MARGIN_STEPS;
    return (
      (sampleFloat(section, x, y) + Math.min(0, x, section.height - y) / 2) * PROFILE_STEP_WIDTHS
    );
  };
}
