import { clamp } from "../grid/sample-grid";
import type { DistanceField } from "../grid/volume";
import type { FramedView } from "../stereo/frame-view";
import type { SurfacePoint } from "../stereo/select-points";
import { getWallInset, type Body } from "./body";
import { findUndercut, type Undercut } from "./find-undercut";
import { fitHandle } from "./fit-handle";
import { fitUpperProfile, RING_WIDTH_WIDTHS } from "./fit-upper-profile";
import { sweepSection } from "./sweep-section";
import { getHullDistance } from "./visual-hull";

/** The part of a dish that is the same on every side: its plate or bowl, and a cup or a soup. */
export interface Vessel {
  body: Body;
  undercut: Undercut | null;
  field: DistanceField;
}

const FREE_FORM_MARGIN_WIDTHS = 0.006;

function interpolateProfile(profile: Float32Array, inset: number): number {
  const position = clamp(inset / RING_WIDTH_WIDTHS - 0.5, 0, profile.length - 1);
  const outer = profile[Math.floor(position)]!;
  return outer + (position - Math.floor(position)) * (profile[Math.ceil(position)]! - outer);
}

export function fitVessel(views: FramedView[], body: Body, points: SurfacePoint[]): Vessel {
  const upperProfile = fitUpperProfile(views, body, points);
  const saucerProfile = upperProfile.map((_, ring) =>
    Math.min(...upperProfile.subarray(0, ring + 1)),
  );
  const undercut = findUndercut(body, upperProfile);
  const swept = sweepSection(body, (inset, height) => {
    const depth = Math.min(
      inset - getWallInset(body, height),
      interpolateProfile(upperProfile, inset) - height,
    );
    if (!undercut || height > undercut.height) return depth;
    return Math.min(
      depth,
      Math.max(
        inset - undercut.getInset(height),
        interpolateProfile(saucerProfile, inset) - height,
      ),
    );
  });
  if (!body.footprint.isRound) {
    // Trimming would copy the masks' dents to a round rim. Other shapes fit less well and need it.
    const field: DistanceField = (point) =>
      Math.min(swept(point), getHullDistance(views, point) + FREE_FORM_MARGIN_WIDTHS);
    return { body, undercut, field };
  }
  const handle = undercut && fitHandle(views, body, undercut, swept);
  return {
    body,
    undercut,
    field: handle ? (point) => Math.max(swept(point), handle(point)) : swept,
  };
}
