import { addScaledVector, subtractVectors, type Vector3 } from "../geometry/vector";
import { createRgbImage, type RgbImage } from "../image/raster";
import type { UnwrappedMesh } from "../mesh/triangle-mesh";
import { createPatchBlender } from "./blend-patches";
import { blendPhotos, type BlendMode, type Paint } from "./blend-photos";
import { createColorField } from "./color-field";
import { findPatches } from "./find-patches";
import { matchGains } from "./match-gains";
import { padCharts } from "./pad-charts";
import { createProjector } from "./projector";
import type { CalibratedView } from "../calibration/calibration";
import type { FramedView } from "../stereo/frame-view";
import { getSurfel, listTexels, sampleSurfels, type Surfel } from "./texels";

const TEXTURE_SIZE_PX = 1280;
const SURFEL_COUNT = 30_000;

function applyPaint({ color, opacity }: Paint, background: Vector3): Vector3 {
  return addScaledVector(background, subtractVectors(color, background), opacity);
}

/**
 * Paints the mesh in three layers: the photos, over patches copied to the sides that they do not
 * show, over a blur of the nearest colours.
 */
export function bakeTexture({
  mesh,
  photos,
  views,
}: {
  mesh: UnwrappedMesh;
  photos: CalibratedView[];
  views: FramedView[];
}): RgbImage {
  const texels = listTexels(mesh, TEXTURE_SIZE_PX);
  const surfels = sampleSurfels(texels, SURFEL_COUNT);
  const projectors = matchGains(
    views.map((view, index) => createProjector(mesh, photos[index]!, view)),
    surfels,
  );
  const paints = surfels.map((surfel) => blendPhotos(projectors, surfel, "soft"));
  const patches = findPatches(projectors, surfels, paints);
  const getBackground = createColorField(surfels, paints);

  function createPainter(mode: BlendMode): (surfel: Surfel) => Vector3 {
    const blendPatches = createPatchBlender(patches, mode);
    return (surfel) => {
      const photoPaint = blendPhotos(projectors, surfel, mode);
      if (photoPaint.opacity === 1) return photoPaint.color;
      return applyPaint(photoPaint, applyPaint(blendPatches(surfel), getBackground(surfel)));
    };
  }

  // Two-band blending: detail from the sharp blend, and broad colour from the soft one.
  const paintSharp = createPainter("sharp");
  const paintSoft = createPainter("soft");
  const getCorrection = createColorField(
    surfels,
    surfels.map((surfel) => ({
      color: subtractVectors(paintSoft(surfel), paintSharp(surfel)),
      opacity: 1,
    })),
  );
  const texture = createRgbImage(TEXTURE_SIZE_PX, TEXTURE_SIZE_PX);
  const levels = new Uint8ClampedArray(texture.data.buffer);
  for (const texel of texels.covered) {
    const surfel = getSurfel(texels, texel);
    const color = paintSharp(surfel);
    const correction = getCorrection(surfel);
    for (let channel = 0; channel < 3; channel++)
      levels[3 * texel + channel] = color[channel]! + correction[channel]!;
  }
  padCharts(texture, texels.covered);
  return texture;
}
