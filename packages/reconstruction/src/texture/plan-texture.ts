import { addScaledVector, scaleVector, subtractVectors, type Vector3 } from "../geometry/vector";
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

/** Blends that differ by more show different things, not the same thing in different light. */
const MAX_LIGHTING_DIFFERENCE_LEVELS = [40, 80] as const;

function applyPaint({ color, opacity }: Paint, background: Vector3): Vector3 {
  return addScaledVector(background, subtractVectors(color, background), opacity);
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
    const base = applyPaint(photoPaint, sampleColorField(background, surfel));
    return applyPaint(
      { color: patchPaint.color, opacity: patchPaint.opacity * (1 - photoPaint.quality) },
      base,
    );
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
    const difference = subtractVectors(paintSoft(surfel), paintSharp(surfel));
    const excess = smoothStep(...MAX_LIGHTING_DIFFERENCE_LEVELS, Math.hypot(...difference));
    return { color: scaleVector(difference, 1 - excess), opacity: 1 };
  });
  return { ...layers, correction: createColorField(surfels, differences, CORRECTION_BLURS_CELLS) };
}
