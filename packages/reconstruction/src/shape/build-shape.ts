import type { Volume } from "../grid/volume";
import type { FramedView } from "../stereo/frame-view";
import type { SurfacePoint } from "../stereo/select-points";
import { fitBody, getHeightRange } from "./body";
import { fitFoodHeights } from "./fit-food-heights";
import { fitFootprint } from "./fit-footprint";
import { fitUpperProfile, WALL_THICKNESS_WIDTHS } from "./fit-upper-profile";
import { fuseVolume } from "./fuse-volume";
import { CELL_SIZE_WIDTHS, createGroundGrid } from "./ground-grid";
import { labelFood, learnFoodColors } from "./label-food";
import { projectHeights } from "./project-heights";
import { surveyView } from "./survey-view";
import type { DistanceField } from "./trace-ray";
import { createVesselField, hasRim } from "./vessel";
import { getHullDistance, getTopView, listHeights } from "./visual-hull";

export function buildShape(views: FramedView[], points: SurfacePoint[]): Volume {
  const { footprint, isRound } = fitFootprint(views);
  const body = fitBody(views, footprint, isRound ? 0.9 : 0.8);
  const isHollow = hasRim(body);
  let vessel: DistanceField | null = null;
  if (isHollow || isRound) {
    const swept = createVesselField(body, fitUpperProfile(body, points, isHollow));
    vessel = isRound
      ? swept
      : (point) => Math.min(swept(point), getHullDistance(views, point) + 0.006);
  }
  const survey = surveyView(views, views.indexOf(getTopView(views)), points, vessel);
  const labels = vessel && labelFood(survey, vessel, learnFoodColors(survey, footprint, vessel));
  const samples = survey.samples.filter(({ pixel }) => !labels || labels.data[pixel]! > 0);
  const heights = fitFoodHeights({ ...survey, samples }, footprint.height);
  const tops = projectHeights(survey.view.camera, heights);
  const bottoms = createGroundGrid((x, z, cell) => {
    const top = tops.data[cell]!;
    if (!Number.isFinite(top)) return 0;
    const [underside] = getHeightRange(body, footprint.getInset(x, z));
    return vessel
      ? Math.min(underside + WALL_THICKNESS_WIDTHS / 2, top - WALL_THICKNESS_WIDTHS)
      : Math.min(underside, top - 0.05);
  });
  const limit: DistanceField = (point) => getHullDistance(views, point) + 0.001;
  return fuseVolume({ tops, bottoms, limit }, vessel, listHeights(views, CELL_SIZE_WIDTHS).length);
}
