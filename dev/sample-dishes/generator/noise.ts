import { Color, MathUtils, type ColorRepresentation, type Vector3Like } from "three";
import { ImprovedNoise } from "three/addons/math/ImprovedNoise.js";

const perlin = new ImprovedNoise();

/** Returns fractal Perlin noise, mostly within ±0.7. `frequency` is in cycles per centimetre. */
export function sampleNoise(point: Vector3Like, frequency: number, octaveCount = 1): number {
  let sum = 0;
  for (let octave = 0; octave < octaveCount; octave++) {
    const scale = frequency * 2.1 ** octave;
    const offset = 17.3 * scale;
    sum +=
      perlin.noise(point.x * scale + offset, point.y * scale + offset, point.z * scale - offset) *
      0.55 ** octave;
  }
  return sum;
}

/** Maps `value` smoothly from 0 at `start` to 1 at `end`. `end` may be less than `start`. */
export function getRamp(value: number, start: number, end: number): number {
  return MathUtils.smoothstep((value - start) / (end - start), 0, 1);
}

/** Blends each layer over `base`, in order. */
export function blendColors(
  base: ColorRepresentation,
  ...layers: [color: ColorRepresentation, opacity: number][]
): Color {
  const result = new Color(base);
  for (const [color, opacity] of layers) result.lerp(new Color(color), opacity);
  return result;
}
