import { glMatrix, vec3 } from "gl-matrix";
import { getSilhouetteErrors } from "../cameras/adjust-bundle";
import { isTargetMatched, selectDishTracks, TARGET_INDICES } from "../cameras/scene";
import { countStrongFeatures } from "../features/select-seeds";
import { ReconstructionError } from "../reconstruction-error";
import { countMaskPixels, measureSolidity } from "../segmentation/measure-mask";
import { FRONT, OBLIQUE, TOP, type PerPhoto, type SegmentedPhoto } from "./calibration";
import { checkMaskInFrame } from "./check-photos";
import { getColorSimilarity } from "./compare-colors";
import type { CaptureEstimate } from "./capture-estimate";

const MIN_VIEW_SEPARATION_DEG = 5;
/** An upright camera has a negative value, and one held sideways has 0. */
const MAX_DOWN_AXIS_Y = 0.3;
const MIN_COLOR_SIMILARITY = 0.75;
/** The front photo of a deep bowl shows none of the food. */
const MIN_BOWL_FRONT_COLOR_SIMILARITY = 0.3;
/** A dish with more strong features than this always matches between the oblique and top photos. */
const MAX_SMOOTH_DISH_FEATURE_COUNT = 60;
/** A table with more tracks than this matches in every photo that was taken of it. */
const MAX_PLAIN_TABLE_TRACK_COUNT = 150;
/** In dish widths. */
const MAX_SILHOUETTE_ERROR = 0.04;
// How much of a mask must remain after trimming: little if it held clutter, as a front mask often does.
const MIN_CLUTTERED_FRACTION = 0.4;
const MIN_SUPPORTED_FRACTIONS: PerPhoto<number> = [MIN_CLUTTERED_FRACTION, 0.8, 0.85];
/** Trimming that makes a mask this much more convex removed clutter, not a part of the vessel. */
const MIN_SOLIDITY_GAIN = 0.03;

/** Refuses photos taken from nearly the same position. */
export function checkViewpointsDiffer({ scene: { cameras }, tracks }: CaptureEstimate): void {
  for (const index of TARGET_INDICES) {
    const angleDeg = glMatrix.toDegree(
      vec3.angle(cameras[index].position, cameras[OBLIQUE].position),
    );
    if (isTargetMatched(tracks, index) && angleDeg < MIN_VIEW_SEPARATION_DEG) {
      throw new ReconstructionError(
        "duplicate_photos",
        `Camera ${index} is ${angleDeg.toFixed(1)} degrees from the oblique camera`,
      );
    }
  }
}

/** Matched features prove that a dish is the same. A smooth dish has none, and colour must do. */
export function checkSameDish({ photos, scene, tracks }: CaptureEstimate): void {
  for (const index of TARGET_INDICES) {
    if (isTargetMatched(selectDishTracks(tracks), index)) continue;
    const similarity = getColorSimilarity(photos[index], photos[OBLIQUE]);
    const mayBeBowlFront = index === FRONT && scene.rimHeight !== null;
    if (similarity < (mayBeBowlFront ? MIN_BOWL_FRONT_COLOR_SIMILARITY : MIN_COLOR_SIMILARITY)) {
      throw new ReconstructionError(
        "different_dishes",
        `Photo ${index} has a colour similarity of ${similarity.toFixed(2)} to the oblique photo`,
      );
    }
  }
  if (isTargetMatched(selectDishTracks(tracks), TOP)) return;
  const featureCount = Math.max(
    countStrongFeatures(photos[OBLIQUE]),
    countStrongFeatures(photos[TOP]),
  );
  if (featureCount > MAX_SMOOTH_DISH_FEATURE_COUNT) {
    throw new ReconstructionError(
      "different_dishes",
      `The oblique and top photos do not match, although one has ${featureCount} strong features`,
    );
  }
}

function checkCamerasDetermined({ priors, scene, tracks }: CaptureEstimate): void {
  const isTableTextured =
    tracks.filter(({ surface }) => surface === "table").length > MAX_PLAIN_TABLE_TRACK_COUNT;
  for (const index of TARGET_INDICES) {
    const canOutlinePlaceCamera =
      scene.rimHeight !== null || (index === FRONT && priors[FRONT].isTiltMeasured);
    if (!isTargetMatched(tracks, index) && (isTableTextured || !canOutlinePlaceCamera)) {
      throw new ReconstructionError(
        "cameras_not_recovered",
        `Photo ${index} has too few matches with the oblique photo`,
      );
    }
  }
}

/** Photos in reverse order match as well, but only with the cameras upside down. */
function checkCamerasUpright({ scene: { cameras } }: CaptureEstimate): void {
  for (const index of [FRONT, OBLIQUE] as const) {
    const downY = cameras[index].down[1];
    if (downY > MAX_DOWN_AXIS_Y) {
      throw new ReconstructionError(
        "cameras_not_recovered",
        `Camera ${index} is upside down: its down axis has y = ${downY.toFixed(2)}`,
      );
    }
  }
}

function checkOutlinesAgree({ priors, scene, tracks }: CaptureEstimate): void {
  const errors = getSilhouetteErrors({ priors, targetIndices: TARGET_INDICES, tracks }, scene);
  if (!errors.every((error) => Math.abs(error) <= MAX_SILHOUETTE_ERROR)) {
    throw new ReconstructionError(
      "cameras_not_recovered",
      `The outlines' tangents disagree by ${errors.map((error) => error.toFixed(3)).join(", ")} dish widths`,
    );
  }
}

/** Refuses cameras under which the masks rule out most of each other. */
export function checkMasksSupported(
  photos: PerPhoto<SegmentedPhoto>,
  trimmedPhotos: PerPhoto<SegmentedPhoto>,
): void {
  for (const [index, { mask }] of photos.entries()) {
    const trimmedMask = trimmedPhotos[index]!.mask;
    const fraction = countMaskPixels(trimmedMask) / countMaskPixels(mask);
    const hadProtrusion = measureSolidity(trimmedMask) - measureSolidity(mask) > MIN_SOLIDITY_GAIN;
    if (fraction < (hadProtrusion ? MIN_CLUTTERED_FRACTION : MIN_SUPPORTED_FRACTIONS[index]!)) {
      throw new ReconstructionError(
        "cameras_not_recovered",
        `The other photos support ${fraction.toFixed(2)} of mask ${index}`,
      );
    }
  }
}

/** Refuses an estimate that would give a wrong model. The more specific reasons come first. */
export function checkEstimate(estimate: CaptureEstimate): void {
  for (const { mask } of estimate.photos) checkMaskInFrame(mask);
  checkCamerasDetermined(estimate);
  checkCamerasUpright(estimate);
  checkOutlinesAgree(estimate);
}
