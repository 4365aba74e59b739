import { FRONT, TOP, type PerPhoto } from "../calibration/calibration";
import type { Camera } from "../geometry/camera";
import type { Vector2 } from "../geometry/vector";

/** The oblique photo overlaps both others, so it is the reference and they are the targets. */
export type TargetIndex = typeof FRONT | typeof TOP;
export const TARGET_INDICES: TargetIndex[] = [FRONT, TOP];

/** Guided search finds fewer tracks than this by chance, even around a wrong camera. */
const MIN_MATCHED_TRACK_COUNT = 20;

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

export function findObservation(track: Track, targetIndex: TargetIndex): Observation | undefined {
  return track.observations.find((observation) => observation.targetIndex === targetIndex);
}

/** Whether enough of `tracks` are seen in the target to determine its camera. */
export function isTargetMatched(tracks: Track[], targetIndex: TargetIndex): boolean {
  const observed = tracks.filter((track) => findObservation(track, targetIndex) !== undefined);
  return observed.length >= MIN_MATCHED_TRACK_COUNT;
}

/** Whether the tracks on the table determine every camera. */
export function isTableMatched(tracks: Track[]): boolean {
  const tableTracks = tracks.filter(({ surface }) => surface === "table");
  return TARGET_INDICES.every((index) => isTargetMatched(tableTracks, index));
}

export function selectDishTracks<Item extends Track>(tracks: Item[]): Item[] {
  return tracks.filter(({ surface }) => surface === "dish");
}

/** Includes the background, which is not told from the table until the cameras are known. */
export function selectOffDishTracks<Item extends Track>(tracks: Item[]): Item[] {
  return tracks.filter(({ surface }) => surface !== "dish");
}

/** Returns at most `maxCount` evenly spaced elements of `tracks`. */
export function subsampleTracks(tracks: Track[], maxCount: number): Track[] {
  const stride = Math.ceil(tracks.length / maxCount);
  return tracks.filter((_, index) => index % stride === 0);
}
