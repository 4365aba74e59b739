import { range } from "d3-array";
import { getRayDirection } from "../geometry/camera";
import { addScaledVector, type Vector3 } from "../geometry/vector";
import { listOutline } from "../grid/list-outline";
import type { FramedView } from "../stereo/frame-view";
import { createHullTracer } from "./visual-hull";

const RAY_COUNT = 300;
const RAY_STEP_WIDTHS = 0.012;
const HULL_MARGIN_WIDTHS = 0.005;

/**
 * Returns points along rays through a photo's outline, inside the visual hull. The dish touches
 * each ray somewhere.
 */
export function listOutlineRays(views: FramedView[], viewIndex: number): Vector3[][] {
  const { camera, silhouette } = views[viewIndex]!;
  const traceHull = createHullTracer(views, viewIndex, HULL_MARGIN_WIDTHS);
  return listOutline(silhouette, RAY_COUNT)
    .map(({ position }) => {
      const ray = getRayDirection(camera, ...position);
      const [entry, exit] = traceHull(ray) ?? [0, 0];
      return range(entry, exit, RAY_STEP_WIDTHS).map((depth) =>
        addScaledVector(camera.position, ray, depth),
      );
    })
    .filter((points) => points.length > 0);
}
