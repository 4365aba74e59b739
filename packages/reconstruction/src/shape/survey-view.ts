import { projectPoint } from "../geometry/camera";
import { addScaledVector, type Vector3 } from "../geometry/vector";

import { getPixelRay, halveView, type FramedView } from "../stereo/frame-view";
import type { SurfacePoint } from "../stereo/select-points";
import type { DistanceField } from "../grid/volume";
import { traceRay } from "./trace-ray";
import { createHullTracer } from "./visual-hull";

/** What is known along the ray of one pixel of the dish. */
export interface RaySample {
  pixel: number;
  /** Where the ray enters and leaves the visual hull. */
  hullEntry: Vector3;
  hullExit: Vector3;
  /** Where it would meet the empty vessel. */
  vesselHit: Vector3 | null;
  measured: SurfacePoint | undefined;
}

/** A photo at the resolution of its depth map. */
export interface Survey {
  view: FramedView;
  samples: RaySample[];
}

const HULL_MARGIN_WIDTHS = 0.004;

export function surveyView(
  views: FramedView[],
  viewIndex: number,
  points: SurfacePoint[],
  vessel: DistanceField,
): Survey {
  const view = halveView(views[viewIndex]!);
  const { camera } = view;
  const pointsByPixel = new Map<number, SurfacePoint>();
  for (const point of points.filter((candidate) => candidate.viewIndex === viewIndex)) {
    const [x, y] = projectPoint(camera, point.position);
    pointsByPixel.set(Math.floor(y) * camera.width + Math.floor(x), point);
  }
  const traceHull = createHullTracer(views, viewIndex, HULL_MARGIN_WIDTHS);
  const samples: RaySample[] = [];
  view.silhouette.data.forEach((distance, pixel) => {
    if (distance <= 0) return;
    const ray = getPixelRay(camera, pixel);
    const hullRange = traceHull(ray);
    if (!hullRange) return;
    const vesselRange = traceRay(vessel, camera.position, ray);
    samples.push({
      pixel,
      hullEntry: addScaledVector(camera.position, ray, hullRange[0]),
      hullExit: addScaledVector(camera.position, ray, hullRange[1]),
      vesselHit: vesselRange && addScaledVector(camera.position, ray, vesselRange[0]),
      measured: pointsByPixel.get(pixel),
    });
  });
  return { view, samples };
}
