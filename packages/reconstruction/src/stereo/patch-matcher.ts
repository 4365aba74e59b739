import { getRayDirection, type Camera } from "../geometry/camera";
import { getDotProduct, subtractVectors, type Vector3 } from "../geometry/vector";
import { sampleColor } from "../grid/sample-grid";
import type { RgbImage } from "../image/raster";
import type { FramedView } from "./frame-view";

const WINDOW_SIZE = 5;
const SAMPLE_COUNT = WINDOW_SIZE * WINDOW_SIZE;
const SAMPLE_SPACING_PX = 2;
const WINDOW_RADIUS_PX = (SAMPLE_SPACING_PX * (WINDOW_SIZE - 1)) / 2;
/** A sample that differs from the window's centre by this much is probably on another surface. */
const COLOR_FALLOFF_LEVELS = 80;
/** Variance of sensor noise over three channels. It keeps featureless patches from matching. */
const NOISE_VARIANCE_LEVELS = 3;
const MIN_FACING_COSINE = 0.12;
/** A patch may be occluded in one of two source photos, so the worse match counts for less. */
const WORSE_MATCH_WEIGHT = 0.25;
const OCCLUDED_COST = 0.6;
export const MAX_COST = 2;

/** Maps reference pixel (x, y) at inverse depth w to `x * perX + y * perY + w * perW + offset`. */
interface SourceWarp {
  image: RgbImage;
  /** From the reference camera to the source camera. */
  baseline: Vector3;
  perX: Vector3;
  perY: Vector3;
  perW: Vector3;
  offset: Vector3;
}

/** Returns homogeneous coordinates in which pixel centres are integers. */
function projectDirection(camera: Camera, direction: Vector3, scale: number): Vector3 {
  const depth = scale * getDotProduct(camera.forward, direction);
  const focalLength = scale * camera.focalLengthPx;
  return [
    focalLength * getDotProduct(camera.right, direction) + (depth * (camera.width - 1)) / 2,
    focalLength * getDotProduct(camera.down, direction) + (depth * (camera.height - 1)) / 2,
    depth,
  ];
}

function createSourceWarp(reference: Camera, { camera, image }: FramedView): SourceWarp {
  const baseline = subtractVectors(camera.position, reference.position);
  return {
    image,
    baseline,
    perX: projectDirection(camera, reference.right, 1 / reference.focalLengthPx),
    perY: projectDirection(camera, reference.down, 1 / reference.focalLengthPx),
    perW: projectDirection(camera, baseline, -1),
    offset: projectDirection(camera, getRayDirection(reference, 0, 0), 1),
  };
}

/**
 * Scores slanted planes through one pixel by weighted normalised cross-correlation. This is the
 * innermost loop of a job, so it works on scalars and reuses its buffers.
 */
export class PatchMatcher {
  private readonly warps: SourceWarp[];
  /** Sum to 1. */
  private readonly weights = new Float64Array(SAMPLE_COUNT);
  /** The reference colours less their mean, times their weight. */
  private readonly deviations = new Float64Array(3 * SAMPLE_COUNT);
  private variance = NaN;
  private x = NaN;
  private y = NaN;
  private ray: Vector3 = [0, 0, 0];

  constructor(
    private readonly reference: FramedView,
    sources: FramedView[],
  ) {
    this.warps = sources.map((source) => createSourceWarp(reference.camera, source));
  }

  /** Loads the reference patch around (`x`, `y`). */
  selectPixel(x: number, y: number): void {
    const { weights, deviations, reference } = this;
    const center = sampleColor(reference.image, x, y);
    let weightSum = 0;
    for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
      const color = sampleColor(
        reference.image,
        x - WINDOW_RADIUS_PX + SAMPLE_SPACING_PX * (sample % WINDOW_SIZE),
        y - WINDOW_RADIUS_PX + SAMPLE_SPACING_PX * Math.floor(sample / WINDOW_SIZE),
      );
      const difference =
        Math.abs(color[0] - center[0]) +
        Math.abs(color[1] - center[1]) +
        Math.abs(color[2] - center[2]);
      deviations[3 * sample] = color[0];
      deviations[3 * sample + 1] = color[1];
      deviations[3 * sample + 2] = color[2];
      weights[sample] = Math.exp(-difference / COLOR_FALLOFF_LEVELS);
      weightSum += weights[sample]!;
    }
    for (let sample = 0; sample < SAMPLE_COUNT; sample++) weights[sample]! /= weightSum;
    this.variance = this.centerChannel(0) + this.centerChannel(1) + this.centerChannel(2);
    this.x = x;
    this.y = y;
    this.ray = getRayDirection(reference.camera, x, y);
  }

  /** Whether the selected patch has enough contrast to be matched at all. */
  hasTexture(): boolean {
    return this.variance > NOISE_VARIANCE_LEVELS;
  }

  /** Returns 0 for a perfect match of the selected patch, and 1 for no correlation. */
  computeCost(depth: number, normal: Vector3): number {
    const { ray } = this;
    const { right, down, focalLengthPx } = this.reference.camera;
    const facing = getDotProduct(normal, ray);
    if (-facing < MIN_FACING_COSINE) return MAX_COST;
    // On a plane, inverse depth is linear in the pixel coordinates.
    const slopeX = getDotProduct(normal, right) / (focalLengthPx * facing * depth);
    const slopeY = getDotProduct(normal, down) / (focalLengthPx * facing * depth);
    let bestCost = MAX_COST;
    let worstCost = 0;
    for (const warp of this.warps) {
      const sourceFacing = getDotProduct(normal, warp.baseline) / depth - facing;
      const cost =
        sourceFacing < MIN_FACING_COSINE
          ? 1
          : 1 - this.correlatePatch(warp, 1 / depth, slopeX, slopeY);
      bestCost = Math.min(bestCost, cost);
      worstCost = Math.max(worstCost, cost);
    }
    return (
      bestCost + WORSE_MATCH_WEIGHT * Math.max(0, Math.min(worstCost, OCCLUDED_COST) - bestCost)
    );
  }

  /** Turns one channel of `deviations` from colours into deviations, and returns its variance. */
  private centerChannel(channel: number): number {
    const { weights, deviations } = this;
    let mean = 0;
    let variance = 0;
    for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
      mean += weights[sample]! * deviations[3 * sample + channel]!;
    }
    for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
      const deviation = deviations[3 * sample + channel]! - mean;
      deviations[3 * sample + channel] = weights[sample]! * deviation;
      variance += weights[sample]! * deviation * deviation;
    }
    return variance;
  }

  private correlatePatch(
    { image, perX, perY, perW, offset }: SourceWarp,
    inverseDepth: number,
    slopeX: number,
    slopeY: number,
  ): number {
    const { weights, deviations } = this;
    const { width, height, data } = image;
    const left = this.x - WINDOW_RADIUS_PX;
    const stepX = SAMPLE_SPACING_PX * (perX[0] + slopeX * perW[0]);
    const stepY = SAMPLE_SPACING_PX * (perX[1] + slopeX * perW[1]);
    const stepZ = SAMPLE_SPACING_PX * (perX[2] + slopeX * perW[2]);
    let meanRed = 0;
    let meanGreen = 0;
    let meanBlue = 0;
    let meanSquare = 0;
    let covariance = 0;
    for (let windowRow = 0, sample = 0; windowRow < WINDOW_SIZE; windowRow++) {
      const offsetY = SAMPLE_SPACING_PX * windowRow - WINDOW_RADIUS_PX;
      const w = inverseDepth - slopeX * WINDOW_RADIUS_PX + slopeY * offsetY;
      let x = left * perX[0] + (this.y + offsetY) * perY[0] + w * perW[0] + offset[0];
      let y = left * perX[1] + (this.y + offsetY) * perY[1] + w * perW[1] + offset[1];
      let z = left * perX[2] + (this.y + offsetY) * perY[2] + w * perW[2] + offset[2];
      for (let step = 0; step < WINDOW_SIZE; step++, sample++, x += stepX, y += stepY, z += stepZ) {
        const column = x / z;
        const row = y / z;
        if (!(column >= 0 && row >= 0 && column < width - 1 && row < height - 1)) return 0;
        const upper = 3 * ((row | 0) * width + (column | 0));
        const lower = upper + 3 * width;
        const d = (column - (column | 0)) * (row - (row | 0));
        const b = column - (column | 0) - d;
        const c = row - (row | 0) - d;
        const a = 1 - b - c - d;
        const red =
          a * data[upper]! + b * data[upper + 3]! + c * data[lower]! + d * data[lower + 3]!;
        const green =
          a * data[upper + 1]! + b * data[upper + 4]! + c * data[lower + 1]! + d * data[lower + 4]!;
        const blue =
          a * data[upper + 2]! + b * data[upper + 5]! + c * data[lower + 2]! + d * data[lower + 5]!;
        const weight = weights[sample]!;
        meanRed += weight * red;
        meanGreen += weight * green;
        meanBlue += weight * blue;
        meanSquare += weight * (red * red + green * green + blue * blue);
        covariance +=
          deviations[3 * sample]! * red +
          deviations[3 * sample + 1]! * green +
          deviations[3 * sample + 2]! * blue;
      }
    }
    const variance = meanSquare - meanRed * meanRed - meanGreen * meanGreen - meanBlue * meanBlue;
    return (
      covariance /
      Math.sqrt((this.variance + NOISE_VARIANCE_LEVELS) * (variance + NOISE_VARIANCE_LEVELS))
    );
  }
}
