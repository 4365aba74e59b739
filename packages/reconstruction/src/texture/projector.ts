import type { CalibratedView } from "../calibration/calibration";
import { projectPoint } from "../geometry/camera";
import { getDotProduct, subtractVectors, type Vector3 } from "../geometry/vector";
import { sampleColor, sampleFloat, smoothStep } from "../grid/sample-grid";
import { computeSignedDistance } from "../grid/signed-distance";
import type { FloatImage } from "../image/raster";
import type { TriangleMesh } from "../mesh/triangle-mesh";
import { rasterizeMesh } from "../render/rasterize";
import { getSilhouetteDistance } from "../shape/visual-hull";
import type { FramedView } from "../stereo/frame-view";
import type { Surfel } from "./surfel";

/** A photo that is ready to be projected onto the mesh. */
export interface Projector {
  photo: CalibratedView;
  view: FramedView;
  /** The mesh's depth at each pixel of `view`. */
  depth: FloatImage;
  /** From 0 on outlines, where a small error would paint the table or another surface, to 1. */
  trust: FloatImage;
  /** Factors that match the photo's exposure and white balance to the others'. */
  gain: Vector3;
}

const OCCLUSION_STEP_WIDTHS = 0.05;
const SILHOUETTE_FADE_PX = 6;
const OCCLUSION_MARGIN_PX = 2.5;
const OCCLUSION_FADE_PX = 10;
const MIN_OCCLUSION_TRUST = 0.01;
// Leaves and edges that stick out of tall food are not in the mesh, and would be painted on the
// plate far behind them.
const SIDE_FRINGE_OFFSETS_PX = [-32, -16, 16, 32];
const TOP_FRINGE_OFFSETS_PX = [-18, 18];
const FRINGE_DEPTH_WIDTHS = 0.2;
const MAX_SIDE_VIEW_SINE = 0.82;
const MIN_FACING_COSINE = 0.1;
// Where a surface curves out of sight, it is stretched and mirrors the table and the room.
const GRAZING_COSINES = [0.4, 0.7] as const;
const GRAZING_BAND_WIDTHS = [0.1, 0.2] as const;
const DEPTH_TOLERANCE_WIDTHS = 0.015;

/** Returns 0 on and beside occluding edges and outside the mesh, and 1 elsewhere. */
function findContinuousPixels(
  { width, height, data }: FloatImage,
  fringeOffsets: number[],
): FloatImage {
  const flags = new Float32Array(data.length);
  for (let pixel = 0; pixel < data.length - width; pixel++) {
    const step = Math.max(
      Math.abs(data[pixel + 1]! - data[pixel]!),
      Math.abs(data[pixel + width]! - data[pixel]!),
    );
    if (!(step < OCCLUSION_STEP_WIDTHS)) continue;
    flags[pixel] = 1;
    for (const offset of fringeOffsets) {
      if (data[pixel]! - data[pixel + offset]! > FRINGE_DEPTH_WIDTHS) flags[pixel] = 0;
    }
  }
  return { width, height, data: flags };
}

export function createProjector({
  mesh,
  photo,
  view,
}: { mesh: TriangleMesh } & Pick<Projector, "photo" | "view">): Projector {
  const { depth } = rasterizeMesh(mesh, view.camera);
  const fringeOffsets =
    -view.camera.forward[1] < MAX_SIDE_VIEW_SINE
      ? SIDE_FRINGE_OFFSETS_PX
      : TOP_FRINGE_OFFSETS_PX.flatMap((offset) => [offset, offset * depth.width]);
  const trust = computeSignedDistance(findContinuousPixels(depth, fringeOffsets));
  for (let pixel = 0; pixel < trust.data.length; pixel++) {
    trust.data[pixel] =
      Math.max(
        MIN_OCCLUSION_TRUST,
        smoothStep(OCCLUSION_MARGIN_PX, OCCLUSION_FADE_PX, trust.data[pixel]!),
      ) * smoothStep(1, SILHOUETTE_FADE_PX, view.silhouette.data[pixel]!);
  }
  return { photo, view, depth, trust, gain: [1, 1, 1] };
}

function getFacingCosine({ camera }: FramedView, { position, normal }: Surfel): number {
  const toCamera = subtractVectors(camera.position, position);
  return getDotProduct(normal, toCamera) / Math.sqrt(getDotProduct(toCamera, toCamera));
}

/** Returns 0 for a surfel that is seen at a grazing angle near the dish's outline, and up to 1. */
export function getDirectness({ view }: Projector, surfel: Surfel): number {
  const directness = smoothStep(
    GRAZING_COSINES[0],
    GRAZING_COSINES[1],
    getFacingCosine(view, surfel),
  );
  if (directness === 1) return 1;
  const outlineDistance = getSilhouetteDistance(view, surfel.position);
  return Math.max(
    directness,
    smoothStep(GRAZING_BAND_WIDTHS[0], GRAZING_BAND_WIDTHS[1], outlineDistance),
  );
}

/** Returns how well the photo shows a surfel: 0 if it is hidden, and 1 if it faces the camera. */
export function getVisibility(
  { view, depth, trust }: Projector,
  surfel: Surfel,
  depthTolerance: number = DEPTH_TOLERANCE_WIDTHS,
): number {
  const facing = getFacingCosine(view, surfel);
  if (facing <= MIN_FACING_COSINE) return 0;
  const projection = projectPoint(view.camera, surfel.position);
  const nearestDepth =
    depth.data[(projection[1] | 0) * depth.width + (projection[0] | 0)] ?? Infinity;
  return (
    ((facing - MIN_FACING_COSINE) / (1 - MIN_FACING_COSINE)) *
    smoothStep(depthTolerance, depthTolerance / 3, Math.abs(projection[2] - nearestDepth)) *
    sampleFloat(trust, projection[0], projection[1])
  );
}

export function getProjectedColor({ photo, gain }: Projector, position: Vector3): Vector3 {
  const projection = projectPoint(photo.camera, position);
  const color = sampleColor(photo.image, projection[0], projection[1]);
  return [color[0] * gain[0], color[1] * gain[1], color[2] * gain[2]];
}
