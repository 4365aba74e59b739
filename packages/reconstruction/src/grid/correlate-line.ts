/** Neighbouring sums read almost the same values, so four at a time need a quarter of the reads. */
const BLOCK_LENGTH = 4;

/** Adds to each of the first `count` sums the dot product of `kernel` and `values` from `start + index`. */
export function correlateLine(
  values: Float32Array,
  start: number,
  kernel: Float64Array,
  sums: Float64Array,
  count: number,
): void {
  let index = 0;
  for (; index + BLOCK_LENGTH <= count; index += BLOCK_LENGTH) {
    const offset = start + index;
    let sum0 = sums[index]!;
    let sum1 = sums[index + 1]!;
    let sum2 = sums[index + 2]!;
    let sum3 = sums[index + 3]!;
    let value0 = values[offset]!;
    let value1 = values[offset + 1]!;
    let value2 = values[offset + 2]!;
    for (let tap = 0; tap < kernel.length; tap++) {
      const weight = kernel[tap]!;
      const value3 = values[offset + 3 + tap]!;
      sum0 += weight * value0;
      sum1 += weight * value1;
      sum2 += weight * value2;
      sum3 += weight * value3;
      value0 = value1;
      value1 = value2;
      value2 = value3;
    }
    sums[index] = sum0;
    sums[index + 1] = sum1;
    sums[index + 2] = sum2;
    sums[index + 3] = sum3;
  }
  for (; index < count; index++) {
    let sum = sums[index]!;
    for (let tap = 0; tap < kernel.length; tap++)
      sum += kernel[tap]! * values[start + index + tap]!;
    sums[index] = sum;
  }
}
