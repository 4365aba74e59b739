import { cross, max, maxIndex, range, sum } from "d3-array";
import { normalizeVector, subtractVectors, type Vector3 } from "../geometry/vector";
import type { DistanceField } from "../grid/volume";
import type { FramedView } from "../stereo/frame-view";
import { getWallInset, type Body } from "./body";
import type { Undercut } from "./find-undercut";
import { traceRay } from "./trace-ray";
import { getHullDistance } from "./visual-hull";

/** A point beside the cup, and the number of photos that show dish there but not the cup. */
interface Probe {
  radius: number;
  height: number;
  voteCount: number;
}

const AZIMUTH_COUNT = 120;
const PROBE_SPACING_WIDTHS = 0.012;
const MAX_REACH_WIDTHS = 0.3;
const MIN_VOTE_COUNT = 25;
/** A handle is thin: this many azimuth steps to either side, under half of its votes remain. */
const SIDE_STEP_COUNT = 8;
const TUBE_RADIUS_WIDTHS = 0.02;
/** The loop's radius as a share of how far it reaches from the cup. */
const LOOP_FRACTION = 0.62;

function listProbes(
  views: FramedView[],
  body: Body,
  undercut: Undercut,
  cup: DistanceField,
  azimuth: number,
): Probe[] {
  const { center, maxInset } = body.footprint;
  const heights = range(undercut.height, undercut.topHeight, PROBE_SPACING_WIDTHS);
  const reaches = range(PROBE_SPACING_WIDTHS, MAX_REACH_WIDTHS, PROBE_SPACING_WIDTHS);
  return cross(heights, reaches, (height, reach) => {
    const radius = maxInset - getWallInset(body, height) + reach;
    const point: Vector3 = [
      center[0] + radius * Math.cos(azimuth),
      height,
      center[1] + radius * Math.sin(azimuth),
    ];
    const missesCup = ({ camera: { position } }: FramedView): boolean =>
      !traceRay(cup, position, normalizeVector(subtractVectors(point, position)));
    return {
      radius,
      height,
      voteCount: getHullDistance(views, point) > 0 ? views.filter(missesCup).length : 0,
    };
  }).filter(({ voteCount }) => voteCount > 0);
}

/** Returns a D-shaped handle if the outlines show something thin that stands out from the cup. */
export function fitHandle(
  views: FramedView[],
  body: Body,
  undercut: Undercut,
  cup: DistanceField,
): DistanceField | null {
  const azimuths = range(AZIMUTH_COUNT).map((step) => (2 * Math.PI * step) / AZIMUTH_COUNT);
  const probeLists = azimuths.map((azimuth) => listProbes(views, body, undercut, cup, azimuth));
  const votes = probeLists.map((probes) => sum(probes, ({ voteCount }) => voteCount));
  const best = maxIndex(votes);
  const sideVotes = Math.max(
    votes.at(best - SIDE_STEP_COUNT)!,
    votes[(best + SIDE_STEP_COUNT) % AZIMUTH_COUNT]!,
  );
  if (votes[best]! < Math.max(MIN_VOTE_COUNT, 2 * sideVotes)) return null;

  const { center, maxInset } = body.footprint;
  const outerRadius = max(probeLists[best]!, ({ radius }) => radius)! + PROBE_SPACING_WIDTHS / 2;
  const loopRadius = LOOP_FRACTION * (outerRadius - maxInset + getWallInset(body, undercut.height));
  const loopHeight = max(probeLists[best]!, ({ height }) => height)! - loopRadius;
  const cosine = Math.cos(azimuths[best]!);
  const sine = Math.sin(azimuths[best]!);
  return (point) => {
    const radius = (point[0] - center[0]) * cosine + (point[2] - center[1]) * sine;
    const sideways = (point[2] - center[1]) * cosine - (point[0] - center[0]) * sine;
    const fromLoopCenter = Math.sqrt(
      Math.max(0, radius - outerRadius + loopRadius) ** 2 + (point[1] - loopHeight) ** 2,
    );
    const fromTubeAxis = Math.sqrt(
      (fromLoopCenter - loopRadius + TUBE_RADIUS_WIDTHS) ** 2 + sideways ** 2,
    );
    // The arms end just inside the cup's wall.
    const wallRadius = maxInset - undercut.getInset(Math.min(point[1], undercut.height));
    return Math.min(
      TUBE_RADIUS_WIDTHS - fromTubeAxis,
      radius - wallRadius + TUBE_RADIUS_WIDTHS / 2,
    );
  };
}
