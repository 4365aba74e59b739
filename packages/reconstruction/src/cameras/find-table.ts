import { greatest, range } from "d3-array";
import {
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  UP,
  type Vector3,
} from "../geometry/vector";
import { mapPhotos, OBLIQUE, type PerPhoto } from "../calibration/calibration";
import type { CameraPrior } from "./camera-prior";
import { createRandomSampler } from "./random-sampler";
import type { Scene, Track } from "./scene";
import { orbitCamera } from "./transform-camera";
import { triangulateTrack } from "./triangulate-track";

const HYPOTHESIS_COUNT = 300;
const MIN_POINT_COUNT = 12;
/** In dish widths. */
const MAX_PLANE_DISTANCE = 0.008;
/** The origin is only roughly at the centre of the dish, and may be under a flat one. */
const MAX_TABLE_HEIGHT = 0.25;
const MAX_TILT_SIGMAS = 4;

interface Plane {
  normal: Vector3;
  /** Signed distance from the origin along `normal`. */
  offset: number;
}

function createUpwardPlane(a: Vector3, b: Vector3, c: Vector3): Plane {
  const cross = getCrossProduct(subtractVectors(b, a), subtractVectors(c, a));
  const normal = normalizeVector(scaleVector(cross, Math.sign(cross[1])));
  return { normal, offset: getDotProduct(normal, a) };
}

function isOnPlane({ normal, offset }: Plane, point: Vector3): boolean {
  return Math.abs(getDotProduct(normal, point) - offset) < MAX_PLANE_DISTANCE;
}

function triangulateFreely(scene: Scene, track: Track): Vector3 {
  return triangulateTrack(scene, { ...track, surface: "background" });
}

/**
 * Looks for a roughly level plane under the dish among the tracks off the dish. Returns the scene
 * turned so that the plane is level, or with a null `tableHeight` if there is no such plane.
 */
export function findTable(priors: PerPhoto<CameraPrior>, scene: Scene, tracks: Track[]): Scene {
  const points = tracks
    .filter(({ surface }) => surface !== "dish")
    .map((track) => triangulateFreely(scene, track));
  if (points.length < MIN_POINT_COUNT) return { ...scene, tableHeight: null };

  const pickItem = createRandomSampler();
  const countPoints = (plane: Plane): number =>
    points.filter((point) => isOnPlane(plane, point)).length;
  const minNormalY = Math.cos(MAX_TILT_SIGMAS * priors[OBLIQUE].elevationSigmaRad);
  const planes = range(HYPOTHESIS_COUNT)
    .map(() => createUpwardPlane(pickItem(points), pickItem(points), pickItem(points)))
    .filter(({ normal, offset }) => normal[1] > minNormalY && offset < MAX_TABLE_HEIGHT);
  const table = greatest(planes, countPoints);
  if (table === undefined || countPoints(table) < MIN_POINT_COUNT)
    return { ...scene, tableHeight: null };

  const axis = normalizeVector(getCrossProduct(table.normal, UP));
  const leveling = scaleVector(axis, Math.acos(Math.min(table.normal[1], 1)));
  const cameras = mapPhotos(scene.cameras, (camera) => orbitCamera(camera, leveling));
  return { ...scene, cameras, tableHeight: table.offset };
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
