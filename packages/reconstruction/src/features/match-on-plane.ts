import { mat2 } from "gl-matrix";
import { OBLIQUE, type PerPhoto } from "../calibration/calibration";
import type { TargetIndex, Track } from "../cameras/scene";
import type { Camera } from "../geometry/camera";
import { applyHomography, getPlaneHomography, type PlaneFrame } from "../geometry/homography";
import { addScaledVector, addVectors, type Vector3 } from "../geometry/vector";
import { alignPatch, type PatchMatch } from "./align-patch";
import { extractFeatures } from "./extract-features";
import type { FeatureImage, Region } from "./feature-image";
import { matchDescriptors } from "./match-descriptors";

/** A vaguer match, on a shadow or a reflection, agrees with almost any pose. */
const MAX_UNCERTAINTY_AREA_PX = 3;

/** A square, centred on the Y axis, onto which both photos are rectified. */
export interface MatchingPlane {
  region: Region;
  height: number;
  /** 0 is level; a positive angle faces the plane towards +Z. */
  tiltRad: number;
  sideLength: number;
  sizePx: number;
}

export interface PlaneMatchingTask {
  images: PerPhoto<FeatureImage>;
  cameras: PerPhoto<Camera>;
  targetIndex: TargetIndex;
  plane: MatchingPlane;
}

/** A track with one observation, found without knowing the cameras. */
export interface FeatureMatch extends Track {
  /** The target camera's azimuth, as the rotation between the two features suggests it. */
  azimuthRad: number;
}

/** Returns the product of the standard deviations of a match's position. */
function getUncertaintyArea({ whitening }: PatchMatch): number {
  return 1 / Math.abs(mat2.determinant([...whitening[0], ...whitening[1]]));
}

function getPlaneFrame({ height, tiltRad, sideLength, sizePx }: MatchingPlane): PlaneFrame {
  const pixelLength = sideLength / sizePx;
  const uAxis: Vector3 = [pixelLength, 0, 0];
  const vAxis: Vector3 = [0, -pixelLength * Math.sin(tiltRad), pixelLength * Math.cos(tiltRad)];
  return {
    origin: addScaledVector([0, height, 0], addVectors(uAxis, vAxis), -sizePx / 2),
    uAxis,
    vAxis,
  };
}

/** Matches the features of surfaces that are roughly parallel to `plane`, at any azimuth. */
export function matchOnPlane({
  images,
  cameras,
  targetIndex,
  plane,
}: PlaneMatchingTask): FeatureMatch[] {
  const frame = getPlaneFrame(plane);
  const [sources = [], targets = []] = [OBLIQUE, targetIndex].map((index) =>
    extractFeatures(
      images[index]!,
      plane.region,
      getPlaneHomography(cameras[index]!, frame),
      plane.sizePx,
    ),
  );
  return matchDescriptors(sources, targets).flatMap(({ source, target }) => {
    const match = alignPatch(
      images[OBLIQUE].intensity,
      source.toPhoto,
      images[targetIndex].intensity,
      target.toPhoto,
    );
    if (match === null || getUncertaintyArea(match) > MAX_UNCERTAINTY_AREA_PX) return [];
    return {
      pixel: applyHomography(source.toPhoto, 0, 0),
      surface: plane.region === "dish" ? "dish" : "table",
      observations: [{ targetIndex, ...match }],
      azimuthRad: target.angleRad - source.angleRad,
    };
  });
}
