import { getRayDirection, type Camera } from "../geometry/camera";
import { getDotProduct, subtractVectors, type Vector3 } from "../geometry/vector";
import type { FramedView } from "./frame-view";

const WINDOW_RADIUS_PX = 2;
const WINDOW_SIZE_PX = 2 * WINDOW_RADIUS_PX + 1;
const SAMPLE_COUNT = WINDOW_SIZE_PX * WINDOW_SIZE_PX;
/** A sample that differs from the window's centre by this much is probably on another surface. */
const COLOR_FALLOFF_LEVELS = 80;
const WEIGHT_BY_DIFFERENCE = Float64Array.from({ length: 3 * 256 }, (_, difference) =>
  Math.exp(-difference / COLOR_FALLOFF_LEVELS),
);
/** Variance of sensor noise over three channels. It keeps featureless patches from matching. */
const NOISE_VARIANCE_LEVELS = 3;
const MIN_FACING_COSINE = 0.12;
export const MAX_COST = 2;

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

/**
 * Scores slanted planes through one pixel by weighted normalised cross-correlation. This is the
 * innermost loop of a job, so it works on scalars and reuses its buffers.
 */
export class PatchMatcher {
  /**
   * Maps reference pixel (x, y) at inverse depth w to `x * perX + y * perY + w * perW + offset`.
   */
  private readonly warp: Record<"perX" | "perY" | "perW" | "offset", Vector3>;
  private readonly baseline: Vector3;
  private readonly sampleOffsets: Int32Array;
  /** Sum to 1. */
  private readonly weights = new Float64Array(SAMPLE_COUNT);
  /** The reference colours less their mean, times their weight. */
  private readonly deviations = new Float64Array(3 * SAMPLE_COUNT);
  private variance = NaN;
  private x = NaN;
  private y = NaN;
  private ray: Vector3 = [NaN, NaN, NaN];

  constructor(
    private readonly reference: FramedView,
    private readonly source: Pick<FramedView, "camera" | "image">,
  ) {
    const { right, down, position, focalLengthPx, width } = reference.camera;
    this.baseline = subtractVectors(source.camera.position, position);
    this.warp = {
      perX: projectDirection(source.camera, right, 1 / focalLengthPx),
      perY: projectDirection(source.camera, down, 1 / focalLengthPx),
      perW: projectDirection(source.camera, this.baseline, -1),
      offset: projectDirection(source.camera, getRayDirection(reference.camera, 0, 0), 1),
    };
    this.sampleOffsets = Int32Array.from({ length: SAMPLE_COUNT }, (_, sample) => {
      const row = Math.floor(sample / WINDOW_SIZE_PX) - WINDOW_RADIUS_PX;
      return 3 * (row * width + (sample % WINDOW_SIZE_PX) - WINDOW_RADIUS_PX);
    });
  }

  /** Loads the reference patch around `pixel`, and returns whether it has enough contrast. */
  selectPixel(pixel: number): boolean {
    const { weights, sampleOffsets } = this;
    const { width, data } = this.reference.image;
    const center = 3 * pixel;
    let weightSum = 0;
    for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
      const index = center + sampleOffsets[sample]!;
      if (index < 0 || index >= data.length) return false;
      const difference =
        Math.abs(data[index]! - data[center]!) +
        Math.abs(data[index + 1]! - data[center + 1]!) +
        Math.abs(data[index + 2]! - data[center + 2]!);
      weights[sample] = WEIGHT_BY_DIFFERENCE[difference]!;
      weightSum += weights[sample]!;
    }
    for (let sample = 0; sample < SAMPLE_COUNT; sample++) weights[sample]! /= weightSum;
    this.variance = this.loadDeviations(center);
    this.x = (pixel % width) + 0.5;
    this.y = Math.floor(pixel / width) + 0.5;
    this.ray = getRayDirection(this.reference.camera, this.x, this.y);
    return this.variance > NOISE_VARIANCE_LEVELS;
  }

  /** Returns 0 for a perfect match of the selected patch, and 1 for no correlation. */
  computeCost(depth: number, normal: Vector3): number {
    const { right, down, focalLengthPx } = this.reference.camera;
    const facing = -getDotProduct(normal, this.ray);
    const sourceFacing = facing + getDotProduct(normal, this.baseline) / depth;
    if (Math.min(facing, sourceFacing) < MIN_FACING_COSINE) return MAX_COST;
    // On a plane, inverse depth is linear in the pixel coordinates.
    const scale = -1 / (focalLengthPx * facing * depth);
    return (
      1 -
      this.correlatePatch(
        1 / depth,
        scale * getDotProduct(normal, right),
        scale * getDotProduct(normal, down),
      )
    );
  }

  /** Fills `deviations`, and returns the sum of the channels' variances. */
  private loadDeviations(center: number): number {
    const { weights, deviations, sampleOffsets } = this;
    const { data } = this.reference.image;
    let meanRed = 0;
    let meanGreen = 0;
    let meanBlue = 0;
    for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
      const index = center + sampleOffsets[sample]!;
      const weight = weights[sample]!;
      meanRed += weight * data[index]!;
      meanGreen += weight * data[index + 1]!;
      meanBlue += weight * data[index + 2]!;
    }
    let redVariance = 0;
    let greenVariance = 0;
    let blueVariance = 0;
    for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
      const index = center + sampleOffsets[sample]!;
      const weight = weights[sample]!;
      const red = data[index]! - meanRed;
      const green = data[index + 1]! - meanGreen;
      const blue = data[index + 2]! - meanBlue;
      deviations[3 * sample] = weight * red;
      deviations[3 * sample + 1] = weight * green;
      deviations[3 * sample + 2] = weight * blue;
      redVariance += weight * red * red;
      greenVariance += weight * green * green;
      blueVariance += weight * blue * blue;
    }
    return redVariance + greenVariance + blueVariance;
  }

  private correlatePatch(inverseDepth: number, slopeX: number, slopeY: number): number {
    const { weights, deviations } = this;
    const { perX, perY, perW, offset } = this.warp;
    const { width, height, data } = this.source.image;
    // The window is small enough for the warp to be affine.
    const z = this.x * perX[2] + this.y * perY[2] + inverseDepth * perW[2] + offset[2];
    const x = (this.x * perX[0] + this.y * perY[0] + inverseDepth * perW[0] + offset[0]) / z;
    const y = (this.x * perX[1] + this.y * perY[1] + inverseDepth * perW[1] + offset[1]) / z;
    const xPerColumn = (perX[0] + slopeX * perW[0] - x * (perX[2] + slopeX * perW[2])) / z;
    const yPerColumn = (perX[1] + slopeX * perW[1] - y * (perX[2] + slopeX * perW[2])) / z;
    const xPerRow = (perY[0] + slopeY * perW[0] - x * (perY[2] + slopeY * perW[2])) / z;
    const yPerRow = (perY[1] + slopeY * perW[1] - y * (perY[2] + slopeY * perW[2])) / z;
    const reachX = WINDOW_RADIUS_PX * (Math.abs(xPerColumn) + Math.abs(xPerRow));
    const reachY = WINDOW_RADIUS_PX * (Math.abs(yPerColumn) + Math.abs(yPerRow));
    if (!(x > reachX && y > reachY && x + reachX < width - 1 && y + reachY < height - 1)) return 0;

    let meanRed = 0;
    let meanGreen = 0;
    let meanBlue = 0;
    let meanSquare = 0;
    let covariance = 0;
    for (let row = -WINDOW_RADIUS_PX, sample = 0; row <= WINDOW_RADIUS_PX; row++) {
      for (let column = -WINDOW_RADIUS_PX; column <= WINDOW_RADIUS_PX; column++, sample++) {
        const sourceX = x + column * xPerColumn + row * xPerRow;
        const sourceY = y + column * yPerColumn + row * yPerRow;
        const index = 3 * (((sourceY + 0.5) | 0) * width + ((sourceX + 0.5) | 0));
        const red = data[index]!;
        const green = data[index + 1]!;
        const blue = data[index + 2]!;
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
