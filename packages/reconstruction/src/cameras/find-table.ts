import { OBLIQUE, type PerPhoto } from "../calibration/calibration";
import { UP, type Vector3 } from "../geometry/vector";
import type { CameraPrior } from "./camera-prior";
import { findPlane, isOnPlane, levelCameras } from "./find-plane";
import { selectDishTracks, selectOffDishTracks, type Scene, type Track } from "./scene";
import { triangulateTrack } from "./triangulate-track";

const MIN_POINT_COUNT = 12;
/** Fewer points are enough to keep a table that was found before. */
const MIN_CONFIRMING_POINT_COUNT = 7;
/** In standard deviations of the prior. */
const MAX_TABLE_TILT = 4;
const MAX_FLAT_TOP_TILT = 1;
/** In dish widths. The origin is only roughly at the centre of a dish, and may be under a flat one. */
const MAX_TABLE_HEIGHT = 0.25;
const MIN_FLAT_TOP_FRACTION = 0.6;

function triangulateFreely(scene: Scene, track: Track): Vector3 {
  return triangulateTrack(scene, { ...track, surface: "background" });
}

/**
 * Looks for a roughly level plane among the tracks off the dish. Returns the scene turned so that
 * the plane is level, or with a null `tableHeight` if there is no such plane.
 */
export function findTable(priors: PerPhoto<CameraPrior>, scene: Scene, tracks: Track[]): Scene {
  const points = selectOffDishTracks(tracks).map((track) => triangulateFreely(scene, track));
  const minPointCount = scene.tableHeight === null ? MIN_POINT_COUNT : MIN_CONFIRMING_POINT_COUNT;
  const table = findPlane(
    points,
    MAX_TABLE_TILT * priors[OBLIQUE].elevationSigmaRad,
    minPointCount,
  );
  if (table === null || table.offset > MAX_TABLE_HEIGHT) return { ...scene, tableHeight: null };
  return { ...scene, cameras: levelCameras(scene.cameras, table), tableHeight: table.offset };
}

/** Levels the scene by the dish's top if that is flat, as a cake's is. */
export function levelFlatTop(priors: PerPhoto<CameraPrior>, scene: Scene, tracks: Track[]): Scene {
  const points = selectDishTracks(tracks).map((track) => triangulateTrack(scene, track));
  const minPointCount = Math.max(MIN_POINT_COUNT, MIN_FLAT_TOP_FRACTION * points.length);
  const top = findPlane(
    points,
    MAX_FLAT_TOP_TILT * priors[OBLIQUE].elevationSigmaRad,
    minPointCount,
  );
  return top === null ? scene : { ...scene, cameras: levelCameras(scene.cameras, top) };
}

/** Marks each track off the dish as `table` or `background` by its triangulated height. */
export function labelTableTracks(scene: Scene, tracks: Track[]): Track[] {
  const { tableHeight } = scene;
  return tracks.map((track) => {
    if (track.surface === "dish") return track;
    const isOnTable =
      tableHeight !== null &&
      isOnPlane({ normal: UP, offset: tableHeight }, triangulateFreely(scene, track));
    return { ...track, surface: isOnTable ? "table" : "background" };
  });
}
