import type { Volume } from "../grid/volume";
import type { FramedView } from "../stereo/frame-view";
import type { StereoPair } from "../stereo/measure-depth";
import { selectPoints } from "../stereo/select-points";
import type { Body } from "./body";
import { fitLooseFood } from "./fit-loose-food";
import { fitPlatedFood } from "./fit-plated-food";
import { fitVessel } from "./fit-vessel";
import { fuseVolume } from "./fuse-volume";

export interface ShapeTask {
  views: FramedView[];
  stereoPairs: StereoPair[];
  vesselBody: Body | null;
}

// A heap of food is matched in small pieces. On a fruit or a bun, small pieces are its highlights.
const MIN_PLATED_ISLAND_PX = 12;
const MIN_LOOSE_ISLAND_PX = 200;

export function buildShape({ views, stereoPairs, vesselBody }: ShapeTask): Volume {
  const minIslandAreaPx = vesselBody ? MIN_PLATED_ISLAND_PX : MIN_LOOSE_ISLAND_PX;
  const points = stereoPairs.flatMap((pair) => selectPoints(pair, minIslandAreaPx));
  if (!vesselBody) return fitLooseFood(views, points);
  const vessel = fitVessel(views, vesselBody, points);
  return fuseVolume(views, fitPlatedFood(views, vessel, points), vessel.field);
}
