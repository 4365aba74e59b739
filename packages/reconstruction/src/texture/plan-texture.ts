import {
  addScaledVector,
  getDistance,
  scaleVector,
  subtractVectors,
  type Vector3,
} from "../geometry/vector";
import { smoothStep } from "../grid/sample-grid";
import type { ShadedMesh } from "../mesh/triangle-mesh";
import { createPatchBlender } from "./blend-patches";
import { blendPhotos, type BlendMode, type Paint } from "./blend-photos";
import { createColorField, sampleColorField, type ColorField } from "./color-field";
import { findPatches, type Patch } from "./find-patches";
import { matchGains } from "./match-gains";
import type { Projector } from "./projector";
import { sampleSurfels, type Surfel } from "./surfel";

/** The photos, patches copied to the sides that they miss, and a blur that fills the rest. */
interface Layers {
  projectors: Projector[];
  patches: Patch[];
  background: ColorField;
}

/** Gives the colour of any point of the surface, with no need for UVs. */
export interface TexturePlan extends Layers {
  /** Two-band blending: added to the sharp blend, it gives the soft blend's broad colours. */
  correction: ColorField;
}

const SURFEL_COUNT = 16_000;
const BACKGROUND_BLURS_CELLS = [0.7, 2.5, 10];
const CORRECTION_BLURS_CELLS = [0.7];

/** Colours that differ by more show different things, not the same thing in different light. */
const MISMATCH_LEVELS = [40, 80] as const;

/** Hidden level surfaces are strips of plate beside food, so a patch must not put food on them. */
const LEVEL_NORMAL_Y = [0.8, 0.92] as const;

function applyPaint({ color, opacity }: Paint, background: Vector3): Vector3 {
  return addScaledVector(background, subtractVectors(color, background), opacity);
}

function getMismatch(a: Vector3, b: Vector3): number {
  return smoothStep(MISMATCH_LEVELS[0], MISMATCH_LEVELS[1], getDistance(a, b));
}

export function createPainter(
  { projectors, patches, background }: Layers,
  mode: BlendMode,
): (surfel: Surfel) => Vector3 {
  const blendPatches = createPatchBlender(patches, mode);
  return (surfel) => {
    const photoPaint = blendPhotos(projectors, surfel, mode);
    if (photoPaint.quality === 1) return photoPaint.color;
    const patchPaint = blendPatches(surfel);
    const backgroundPaint = sampleColorField(background, surfel);
    const base = applyPaint(photoPaint, backgroundPaint.color);
    const intrusion =
      backgroundPaint.opacity *
      (1 - photoPaint.opacity) *
      smoothStep(LEVEL_NORMAL_Y[0], LEVEL_NORMAL_Y[1], surfel.normal[1]) *
      getMismatch(patchPaint.color, base);
    const opacity = patchPaint.opacity * (1 - photoPaint.quality) * (1 - intrusion);
    return applyPaint({ color: patchPaint.color, opacity }, base);
  };
}

export function planTexture(task: { mesh: ShadedMesh; projectors: Projector[] }): TexturePlan {
  const surfels = sampleSurfels(task.mesh, SURFEL_COUNT);
  const projectors = matchGains(task.projectors, surfels);
  const paints = surfels.map((surfel) => blendPhotos(projectors, surfel, "soft"));
  const layers = {
    projectors,
    patches: findPatches(projectors, surfels, paints),
    background: createColorField(surfels, paints, BACKGROUND_BLURS_CELLS),
  };
  const paintSharp = createPainter(layers, "sharp");
  const paintSoft = createPainter(layers, "soft");
  const differences = surfels.map((surfel) => {
    const soft = paintSoft(surfel);
    const sharp = paintSharp(surfel);
    return {
      color: scaleVector(subtractVectors(soft, sharp), 1 - getMismatch(soft, sharp)),
      opacity: 1,
    };
  });
  return { ...layers, correction: createColorField(surfels, differences, CORRECTION_BLURS_CELLS) };
}
