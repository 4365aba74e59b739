import type { RgbImage } from "../image/raster";

/** How strongly each pixel is tied to its right and lower neighbours. */
export interface Affinities {
  width: number;
  right: Float32Array;
  down: Float32Array;
}

/** Weighted observations of a value at each pixel. */
export interface Observations {
  weights: Float32Array;
  weightedSums: Float32Array;
}

const EDGE_FALLOFF_LEVELS = 18;

/** Keeps the system definite for a pixel with no observation and no neighbour. */
const MIN_DIAGONAL = 1e-7;

export function createObservations(pixelCount: number): Observations {
  return { weights: new Float32Array(pixelCount), weightedSums: new Float32Array(pixelCount) };
}

export function addObservation(
  observations: Observations,
  pixel: number,
  value: number,
  weight: number,
): void {
  observations.weights[pixel]! += weight;
  observations.weightedSums[pixel]! += weight * value;
}

/** `getTie` receives the similarity of two neighbours' colours, from 0 to 1. */
export function computeAffinities(
  { width, height, data }: RgbImage,
  getTie: (similarity: number, pixel: number, neighbor: number) => number,
): Affinities {
  function getAffinity(pixel: number, neighbor: number): number {
    let difference = 0;
    for (let channel = 0; channel < 3; channel++) {
      difference += Math.abs(data[3 * pixel + channel]! - data[3 * neighbor + channel]!);
    }
    return getTie(Math.exp(-difference / EDGE_FALLOFF_LEVELS), pixel, neighbor);
  }
  const right = new Float32Array(width * height);
  const down = new Float32Array(width * height);
  for (let pixel = 0; pixel < width * (height - 1); pixel++) {
    if ((pixel + 1) % width !== 0) right[pixel] = getAffinity(pixel, pixel + 1);
    down[pixel] = getAffinity(pixel, pixel + width);
  }
  return { width, right, down };
}

/** Sets `product` to the system's matrix times `vector`, and returns its dot product with `vector`. */
function multiplySystem(
  { width, right, down }: Affinities,
  diagonal: Float64Array,
  vector: Float64Array,
  product: Float64Array,
): number {
  let dotProduct = 0;
  for (let pixel = 0; pixel < vector.length; pixel++) {
    const above = pixel - width;
    const below = pixel + width;
    let sum = diagonal[pixel]! * vector[pixel]!;
    if (above >= 0) sum -= down[above]! * vector[above]!;
    if (pixel > 0) sum -= right[pixel - 1]! * vector[pixel - 1]!;
    if (below < vector.length)
      sum -= right[pixel]! * vector[pixel + 1]! + down[pixel]! * vector[below]!;
    dotProduct += vector[pixel]! * sum;
    product[pixel] = sum;
  }
  return dotProduct;
}

/** Sets `result` to `base + scale * offset`. */
function addScaledArray(
  result: Float64Array,
  base: Float64Array,
  offset: Float64Array,
  scale: number,
): void {
  for (let pixel = 0; pixel < result.length; pixel++) {
    result[pixel] = base[pixel]! + scale * offset[pixel]!;
  }
}

/** Sets `result` to `residual / diagonal`, and returns its dot product with `residual`. */
function preconditionResidual(
  residual: Float64Array,
  diagonal: Float64Array,
  result: Float64Array,
): number {
  let dotProduct = 0;
  for (let pixel = 0; pixel < result.length; pixel++) {
    const value = residual[pixel]! / diagonal[pixel]!;
    dotProduct += residual[pixel]! * value;
    result[pixel] = value;
  }
  return dotProduct;
}

/**
 * Returns the least-squares compromise between `observations` and equality of tied neighbours.
 * The system has one unknown per pixel, too many for a dense solver, so this runs preconditioned
 * conjugate gradients from `initialValues` without forming the matrix.
 */
export function interpolateGuided(
  affinities: Affinities,
  { weights, weightedSums }: Observations,
  initialValues: Float32Array,
  iterationCount: number,
): Float32Array {
  const { width, right, down } = affinities;
  const diagonal = new Float64Array(weights).map(
    (weight, pixel) =>
      MIN_DIAGONAL +
      weight +
      right[pixel]! +
      down[pixel]! +
      (right[pixel - 1] ?? 0) +
      (down[pixel - width] ?? 0),
  );
  const values = new Float64Array(initialValues);
  const product = new Float64Array(values.length);
  multiplySystem(affinities, diagonal, values, product);
  const residual = product.map((value, pixel) => weightedSums[pixel]! - value);
  const direction = new Float64Array(values.length);
  let error = preconditionResidual(residual, diagonal, direction);
  for (let iteration = 0; iteration < iterationCount && error > Number.EPSILON; iteration++) {
    const step = error / multiplySystem(affinities, diagonal, direction, product);
    addScaledArray(values, values, direction, step);
    addScaledArray(residual, residual, product, -step);
    const nextError = preconditionResidual(residual, diagonal, product);
    addScaledArray(direction, product, direction, nextError / error);
    error = nextError;
  }
  return new Float32Array(values);
}
