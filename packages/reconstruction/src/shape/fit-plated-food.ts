import type { FramedView } from "../stereo/frame-view";
import type { SurfacePoint } from "../stereo/select-points";
import { getHeightRange } from "./body";
import { discountReflections } from "./discount-reflections";
import { fitFoodHeights } from "./fit-food-heights";
import { WALL_THICKNESS_WIDTHS } from "./fit-upper-profile";
import type { Vessel } from "./fit-vessel";
import { getInset } from "./footprint";
import type { FoodColumns } from "./fuse-volume";
import { createGroundGrid } from "./ground-grid";
import { labelFood } from "./label-food";
import { projectHeights } from "./project-heights";
import { surveyTopView } from "./survey-top-view";

/** What stands out from a cup, such as its handle, ends this far below the cup's visible wall. */
const HANDLE_DROP_WIDTHS = 0.06;

function getColumnBottom({ body, undercut }: Vessel, inset: number, top: number): number {
  if (undercut && top > undercut.height) return undercut.height - HANDLE_DROP_WIDTHS;
  // A column ends inside the vessel's wall. Where it overhangs the rim, it is at least a sheet.
  const [underside] = getHeightRange(body, inset - WALL_THICKNESS_WIDTHS / 2);
  return Math.min(underside + WALL_THICKNESS_WIDTHS / 2, top - WALL_THICKNESS_WIDTHS);
}

/** Models the food on a vessel as columns under the surface that the top photo shows. */
export function fitPlatedFood(
  views: FramedView[],
  vessel: Vessel,
  points: SurfacePoint[],
): FoodColumns {
  const { footprint } = vessel.body;
  const survey = surveyTopView(views, vessel, points);
  const labels = labelFood(footprint.isRound ? discountReflections(survey) : survey);
  const heights = fitFoodHeights(survey, labels, footprint.height);
  const tops = projectHeights(survey.view.camera, heights);
  const bottoms = createGroundGrid((x, z, cell) => {
    const top = tops.data[cell]!;
    return Number.isFinite(top) ? getColumnBottom(vessel, getInset(footprint, x, z), top) : 0;
  });
  return { tops, bottoms };
}
