import { mat2 } from "gl-matrix";
import { inverse, Matrix } from "ml-matrix";
import {
  composeHomographies,
  invertHomography,
  linearizeHomography,
  type Homography,
} from "../geometry/homography";
import { sumProducts } from "../geometry/sum-products";
import type { Vector2 } from "../geometry/vector";
import type { FloatImage } from "../image/raster";
import { samplePatch } from "./warp-image";

// Lengths are in patch samples unless their name says otherwise.
export const PATCH_RADIUS = 8;
const PATCH_SIZE = 2 * PATCH_RADIUS + 1;
const SAMPLE_COUNT = PATCH_SIZE ** 2;
const SAMPLE_XS = Float32Array.from(
  { length: SAMPLE_COUNT },
  (_, index) => (index % PATCH_SIZE) - PATCH_RADIUS,
);
const SAMPLE_YS = SAMPLE_XS.map((_, index) => Math.floor(index / PATCH_SIZE) - PATCH_RADIUS);
const RAMP_ENERGY = sumProducts(SAMPLE_XS, SAMPLE_XS);

const MAX_ITERATION_COUNT = 8;
const CONVERGED_STEP = 0.02;
const MAX_SHIFT = 3;
const MIN_CORRELATION = 0.8;
/** Added to the Hessian, so that translation and deformation stay bounded along an edge. */
const REGULARIZATION = Matrix.diag([1e-4, 1e-4, 0.2, 0.2, 0.2, 0.2]);
/** Neighbouring samples are correlated, so a patch holds fewer measurements than samples. */
const INDEPENDENT_SAMPLE_COUNT = 30;
const MIN_POSITION_SIGMA = 0.12;

type Matrix2 = [number, number, number, number];

export interface PatchMatch {
  pixel: Vector2;
  /** Rows of the matrix that converts an error in `pixel` to standard deviations. */
  whitening: [Vector2, Vector2];
}

/** Subtracts the best-fitting plane in place, since exposure and sheen differ between photos. */
function removeRamp(values: Float32Array): void {
  let sum = 0;
  let momentX = 0;
  let momentY = 0;
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    sum += values[index]!;
    momentX += values[index]! * SAMPLE_XS[index]!;
    momentY += values[index]! * SAMPLE_YS[index]!;
  }
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const ramp = (momentX * SAMPLE_XS[index]! + momentY * SAMPLE_YS[index]!) / RAMP_ENERGY;
    values[index]! -= sum / SAMPLE_COUNT + ramp;
  }
}

function sampleNormalizedPatch(image: FloatImage, toImage: Homography): Float32Array {
  const { data } = samplePatch(image, toImage, PATCH_SIZE);
  removeRamp(data);
  const norm = Math.sqrt(sumProducts(data, data));
  for (let index = 0; index < SAMPLE_COUNT; index++) data[index]! /= norm;
  return data;
}

/** Returns the derivatives of `template` by translation (2) and linear deformation (4). */
function computeWarpDerivatives(template: Float32Array): Float32Array[] {
  const derivatives = Array.from({ length: 6 }, () => new Float32Array(SAMPLE_COUNT));
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const x = SAMPLE_XS[index]!;
    const y = SAMPLE_YS[index]!;
    if (Math.abs(x) === PATCH_RADIUS || Math.abs(y) === PATCH_RADIUS) continue;
    for (let axis = 0; axis < 2; axis++) {
      const stride = axis === 0 ? 1 : PATCH_SIZE;
      const gradient = (template[index + stride]! - template[index - stride]!) / 2;
      derivatives[axis]![index] = gradient;
      derivatives[2 + axis]![index] = gradient * x;
      derivatives[4 + axis]![index] = gradient * y;
    }
  }
  derivatives.forEach(removeRamp);
  return derivatives;
}

/** Converts the covariance of the patch's translation to the target photo's pixels. */
function createMatch(
  toTarget: Homography,
  inverseHessian: Matrix,
  correlation: number,
): PatchMatch {
  const noiseVariance = (2 * (1 - correlation)) / INDEPENDENT_SAMPLE_COUNT;
  const sigmaX = Math.sqrt(noiseVariance * inverseHessian.get(0, 0) + MIN_POSITION_SIGMA ** 2);
  const shear = (noiseVariance * inverseHessian.get(0, 1)) / sigmaX;
  const varianceY = noiseVariance * inverseHessian.get(1, 1) + MIN_POSITION_SIGMA ** 2;
  const choleskyFactor: Matrix2 = [sigmaX, shear, 0, Math.sqrt(varianceY - shear ** 2)];
  const [xx, xy, , yx, yy, , x, y] = linearizeHomography(toTarget);
  const matrix: Matrix2 = [xx, xy, yx, yy];
  mat2.invert(matrix, mat2.multiply(matrix, matrix, choleskyFactor));
  return {
    pixel: [x, y],
    whitening: [
      [matrix[0], matrix[2]],
      [matrix[1], matrix[3]],
    ],
  };
}

/**
 * Refines a match by inverse compositional Lucas-Kanade with an affine warp. Both homographies
 * take centred patch coordinates. Returns null if the patches do not correlate.
 */
export function alignPatch(
  source: FloatImage,
  toSource: Homography,
  target: FloatImage,
  initialToTarget: Homography,
): PatchMatch | null {
  const template = sampleNormalizedPatch(source, toSource);
  const derivatives = computeWarpDerivatives(template);
  const hessian = new Matrix(derivatives.map((a) => derivatives.map((b) => sumProducts(a, b))));
  const inverseHessian = inverse(hessian.add(REGULARIZATION));
  const templateMoments = derivatives.map((derivative) => sumProducts(derivative, template));
  const solverRows = inverseHessian.to2DArray();

  let toTarget = initialToTarget;
  let correlation = 0;
  let shift = 0;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT && shift < MAX_SHIFT; iteration++) {
    const patch = sampleNormalizedPatch(target, toTarget);
    correlation = sumProducts(template, patch);
    const errors = derivatives.map(
      (derivative, index) => sumProducts(derivative, patch) - correlation * templateMoments[index]!,
    );
    const step = solverRows.map((row) => sumProducts(row, errors));
    const [x = 0, y = 0, xx = 0, xy = 0, yx = 0, yy = 0] = step;
    toTarget = composeHomographies(
      toTarget,
      invertHomography([1 + xx, xy, 0, yx, 1 + yy, 0, x, y, 1]),
    );
    shift += Math.hypot(x, y);
    if (Math.hypot(...step) < CONVERGED_STEP) break;
  }
  const isAligned = correlation >= MIN_CORRELATION && shift < MAX_SHIFT;
  return isAligned ? createMatch(toTarget, inverseHessian, correlation) : null;
}
