import { greatest, range } from "d3-array";
import { projectPoint } from "../geometry/camera";
import type { Vector3 } from "../geometry/vector";
import { sampleFloat } from "../grid/sample-grid";
import type { FramedView } from "../stereo/frame-view";
import { traceRay } from "./trace-ray";

const MAX_HEIGHT_WIDTHS = 2.5;
const PROBE_SPACING_WIDTHS = 0.04;

/** Signed distance from `point` to the cone of rays through a silhouette, positive inside. */
export function getSilhouetteDistance({ camera, silhouette }: FramedView, point: Vector3): number {
  const projection = projectPoint(camera, point);
  const x = projection[0];
  const y = projection[1];
  const outsideFramePx = Math.max(0, -x, -y, x - camera.width, y - camera.height);
  const distancePx = sampleFloat(silhouette, x, y) - outsideFramePx;
  return (distancePx * Math.abs(projection[2])) / camera.focalLengthPx;
}

/** Signed distance to the visual hull: the largest solid that fits inside every silhouette. */
export function getHullDistance(views: FramedView[], point: Vector3): number {
  let distance = Infinity;
  for (const view of views) distance = Math.min(distance, getSilhouetteDistance(view, point));
  return distance;
}

/** Returns a function that clips a ray of one view to the hull, enlarged by `margin`. */
export function createHullTracer(
  views: FramedView[],
  viewIndex: number,
  margin: number,
): (ray: Vector3) => [entry: number, exit: number] | null {
  const others = views.toSpliced(viewIndex, 1);
  const getPaddedDistance = (point: Vector3): number => getHullDistance(others, point) + margin;
  return (ray) => traceRay(getPaddedDistance, views[viewIndex]!.camera.position, ray);
}

/** Returns the view that looks down most steeply. */
export function getTopView(views: FramedView[]): FramedView {
  return greatest(views, ({ camera }) => -camera.forward[1])!;
}

function isHullAtHeight(views: FramedView[], height: number): boolean {
  for (let x = -0.5; x <= 0.5; x += PROBE_SPACING_WIDTHS) {
    for (let z = -0.5; z <= 0.5; z += PROBE_SPACING_WIDTHS) {
      if (getHullDistance(views, [x, height, z]) > -PROBE_SPACING_WIDTHS / 2) return true;
    }
  }
  return false;
}

/** Returns a height just above the visual hull. */
export function measureHullHeight(views: FramedView[]): number {
  let height = MAX_HEIGHT_WIDTHS;
  while (
    height > 2 * PROBE_SPACING_WIDTHS &&
    !isHullAtHeight(views, height - PROBE_SPACING_WIDTHS)
  ) {
    height -= PROBE_SPACING_WIDTHS;
  }
  return height;
}

/** Returns the centres of layers of thickness `step`, from the table to just above the hull. */
export function listHeights(views: FramedView[], step: number): number[] {
  return range(step / 2, measureHullHeight(views), step);
}
