import type { CalibratedView } from "../calibration/calibration";
import { projectPoint } from "../geometry/camera";
import { getDotProduct, subtractVectors, type Vector3 } from "../geometry/vector";
import { sampleColor, sampleFloat, smoothStep } from "../grid/sample-grid";
import { computeSignedDistance } from "../grid/signed-distance";
import type { FloatImage } from "../image/raster";
import type { TriangleMesh } from "../mesh/triangle-mesh";
import { rasterizeMesh } from "../render/rasterize";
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
const SILHOUETTE_FADE_PX = [1, 6] as const;
const OCCLUSION_FADE_PX = [1, 8] as const;
const MIN_OCCLUSION_TRUST = 0.1;
const MIN_FACING_COSINE = 0.1;
const DEPTH_TOLERANCE_WIDTHS = 0.015;

export function createProjector({
  mesh,
  photo,
  view,
}: { mesh: TriangleMesh } & Pick<Projector, "photo" | "view">): Projector {
  const { depth } = rasterizeMesh(mesh, view.camera);
  const isContinuous = depth.data.map((value, pixel) =>
    Number(
      Math.abs(depth.data[pixel + 1]! - value) < OCCLUSION_STEP_WIDTHS &&
        Math.abs(depth.data[pixel + depth.width]! - value) < OCCLUSION_STEP_WIDTHS,
    ),
  );
  const trust = computeSignedDistance({ ...depth, data: isContinuous });
  trust.data.forEach((distance, pixel) => {
    trust.data[pixel] =
      Math.max(MIN_OCCLUSION_TRUST, smoothStep(...OCCLUSION_FADE_PX, distance)) *
      smoothStep(...SILHOUETTE_FADE_PX, view.silhouette.data[pixel]!);
  });
  return { photo, view, depth, trust, gain: [1, 1, 1] };
}

/** Returns how well the photo shows a surfel: 0 if it is hidden, and 1 if it faces the camera. */
export function getVisibility(
  { view, depth, trust }: Projector,
  { position, normal }: Surfel,
  depthTolerance: number = DEPTH_TOLERANCE_WIDTHS,
): number {
  const toCamera = subtractVectors(view.camera.position, position);
  const facing = getDotProduct(normal, toCamera) / Math.sqrt(getDotProduct(toCamera, toCamera));
  if (facing <= MIN_FACING_COSINE) return 0;
  const projection = projectPoint(view.camera, position);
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
