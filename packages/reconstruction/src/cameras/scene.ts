import { FRONT, TOP, type PerPhoto } from "../calibration/calibration";
import type { Camera } from "../geometry/camera";
import type { Vector2 } from "../geometry/vector";

/** The oblique photo overlaps both others, so it is the reference and they are the targets. */
export type TargetIndex = typeof FRONT | typeof TOP;
export const TARGET_INDICES: TargetIndex[] = [FRONT, TOP];

/**
 * The unknowns of camera estimation. Until `normalizeScene`, the origin is near the centre of the
 * dish and the unit of length is about one dish width.
 */
export interface Scene {
  cameras: PerPhoto<Camera>;
  /** Height of the level plane that holds the top photo's outline; null if it is not planar. */
  rimHeight: number | null;
  /** Null until the table has been located. */
  tableHeight: number | null;
}

/** A point of the oblique photo and its matches in one or both targets. */
export interface Track {
  pixel: Vector2;
  /** `table` points are held on the table plane; `background` is any other point off the dish. */
  surface: "dish" | "table" | "background";
  observations: Observation[];
}

export interface Observation {
  targetIndex: TargetIndex;
  pixel: Vector2;
  /** Rows of the matrix that converts an error in `pixel` to standard deviations. */
  whitening: [Vector2, Vector2];
}

/** A scene and the tracks that agree with it. */
export interface SceneEstimate {
  scene: Scene;
  tracks: Track[];
}
