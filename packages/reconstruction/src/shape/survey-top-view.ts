import { addScaledVector, type Vector3 } from "../geometry/vector";
import { findPixel, getPixelRay, halveView, type FramedView } from "../stereo/frame-view";
import type { SurfacePoint } from "../stereo/select-points";
import type { Vessel } from "./fit-vessel";
import { getInset } from "./footprint";
import { listOutlineRays } from "./outline-rays";
import { traceRay } from "./trace-ray";
import { createHullTracer, getTopView } from "./visual-hull";

/** What is known along the ray of one pixel of the dish. */
export interface RaySample {
  pixel: number;
  /** The heights between which the surface lies: in the hull, and not below any measured point. */
  minHeight: number;
  maxHeight: number;
  /** The height at which the ray would meet the empty vessel. */
  vesselHeight: number | null;
  isOnRim: boolean;
  /** The point that the top photo shows at this pixel. */
  measured: SurfacePoint | undefined;
  /** The distance from the vessel to the highest point that any photo measured on this ray. */
  clearance: number | null;
}

/** The top photo at the resolution of its depth map. */
export interface Survey {
  view: FramedView;
  samples: RaySample[];
  /** Outline rays of the other photos that pass well above the vessel, and so touch food. */
  foodRays: Vector3[][];
}

const HULL_MARGIN_WIDTHS = 0.004;
/** Food seldom covers this band along the rim. */
const RIM_BAND_WIDTHS = 0.04;
/** Points on a rim are measured less exactly, and a bump there is conspicuous. */
const RIM_ALLOWANCE_WIDTHS = 0.012;
const MIN_CLEARANCE_WIDTHS = 0.03;
const POINT_ERROR_WIDTHS = 0.015;

export function surveyTopView(
  views: FramedView[],
  { body, field }: Vessel,
  points: SurfacePoint[],
): Survey {
  const topIndex = views.indexOf(getTopView(views));
  const view = halveView(views[topIndex]!);
  const { camera } = view;
  const ownPoints = new Map<number, SurfacePoint>();
  const highestPoints = new Map<number, Vector3>();
  for (const point of points) {
    const pixel = findPixel(camera, point.position);
    if (point.viewIndex === topIndex) ownPoints.set(pixel, point);
    // Another photo may see the vessel under food that overhangs it, so only raised points count.
    const isHighest = point.position[1] > (highestPoints.get(pixel)?.[1] ?? 0);
    if (isHighest && -field(point.position) > MIN_CLEARANCE_WIDTHS)
      highestPoints.set(pixel, point.position);
  }

  const isOnRim = (point: Vector3): boolean =>
    getInset(body.footprint, point[0], point[2]) < RIM_BAND_WIDTHS;
  const traceHull = createHullTracer(views, topIndex, HULL_MARGIN_WIDTHS);
  const samples: RaySample[] = [];
  for (let pixel = 0; pixel < camera.width * camera.height; pixel++) {
    const ray = getPixelRay(camera, pixel);
    const hullRange = view.silhouette.data[pixel]! > 0 && traceHull(ray);
    if (!hullRange) continue;
    const vesselRange = traceRay(field, camera.position, ray);
    const vesselHit = vesselRange && addScaledVector(camera.position, ray, vesselRange[0]);
    const measured = ownPoints.get(pixel);
    const highest = measured?.position ?? highestPoints.get(pixel);
    const maxHeight = camera.position[1] + hullRange[0] * ray[1];
    const exitHeight = camera.position[1] + hullRange[1] * ray[1];
    samples.push({
      pixel,
      minHeight: Math.min(
        maxHeight,
        Math.max(exitHeight, (measured ? 0 : (highest?.[1] ?? 0)) - POINT_ERROR_WIDTHS),
      ),
      maxHeight,
      vesselHeight: vesselHit && vesselHit[1],
      isOnRim: vesselHit !== null && isOnRim(vesselHit),
      measured,
      clearance: highest ? -field(highest) - (isOnRim(highest) ? RIM_ALLOWANCE_WIDTHS : 0) : null,
    });
  }
  const foodRays = views
    .flatMap((_, index) => (index === topIndex ? [] : listOutlineRays(views, index)))
    .filter((ray) => ray.every((point) => -field(point) > MIN_CLEARANCE_WIDTHS));
  return { view, samples, foodRays };
}
