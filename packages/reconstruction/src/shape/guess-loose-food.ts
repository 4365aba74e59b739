import { least, sum } from "d3-array";
import { quat, vec3 } from "gl-matrix";
import { intersectLevelPlane } from "../geometry/camera";
import { addVectors, getCrossProduct, subtractVectors, type Vector3 } from "../geometry/vector";
import type { DistanceField } from "../grid/volume";
import type { FramedView } from "../stereo/frame-view";
import { fitBody, getWallInset } from "./body";
import { createFreeFootprint } from "./footprint";
import { sweepSection } from "./sweep-section";
import { getSilhouetteDistance, getTopView, listHeights } from "./visual-hull";

const HEIGHT_STEP_WIDTHS = 0.01;
/** Food is irregular, so part of the guess may lie outside the visual hull, which then trims it. */
const LOOSE_INSIDE_FRACTION = 0.62;

/** Returns the point on the top camera's axis that is closest to the other cameras' axes. */
function findCenter(views: FramedView[]): Vector3 {
  const { camera: top } = getTopView(views);
  const axisPoints = listHeights(views, HEIGHT_STEP_WIDTHS).map(
    (height) => intersectLevelPlane(top, top.width / 2, top.height / 2, height) ?? top.position,
  );
  return least(axisPoints, (point) =>
    sum(views, ({ camera }) =>
      vec3.squaredLength(getCrossProduct(camera.forward, subtractVectors(point, camera.position))),
    ),
  )!;
}

/**
 * Returns a first shape for food without a plate: the top photo's outline, taken as the view from
 * straight above, with the same profile on every side.
 */
export function guessLooseFood(views: FramedView[]): DistanceField {
  const topView = getTopView(views);
  const center = findCenter(views);
  const tilt = quat.create();
  quat.rotationTo(tilt, [0, -1, 0], topView.camera.forward);
  const footprint = createFreeFootprint(center[1], (x, z) => {
    const offset: Vector3 = [x - center[0], 0, z - center[2]];
    vec3.transformQuat(offset, offset, tilt);
    return getSilhouetteDistance(topView, addVectors(center, offset));
  });
  const body = fitBody(views, footprint, LOOSE_INSIDE_FRACTION);
  return sweepSection(body, (inset, height) => inset - getWallInset(body, height));
}
