import { least, mean, range } from "d3-array";
import { FRONT, mapPhotos, OBLIQUE, TOP, type PerPhoto } from "../calibration/calibration";
import type { FeatureView } from "../features/feature-view";
import type { MatchingPlane } from "../features/match-on-plane";
import type { TaskPool } from "../workers/task-pool";
import { adjustBundle, getBundleCost, GRADUATED_LOSS_SCALES, type Bundle } from "./adjust-bundle";
import type { CameraPrior } from "./camera-prior";
import { createInitialScene, type PairEstimate } from "./estimate-pair";
import { getTableHeightRange } from "./measure-dish";
import { TARGET_INDICES, type Scene, type TargetIndex, type Track } from "./scene";
import { transferCamera } from "./transform-camera";

async function matchPair(
  views: PerPhoto<FeatureView>,
  priors: PerPhoto<CameraPrior>,
  targetIndex: TargetIndex,
  pool: TaskPool,
): Promise<PairEstimate | null> {
  const cameras = mapPhotos(views, ({ camera }) => camera);
  const { diameterPx } = priors[OBLIQUE].outline;
  const tableHeight = mean(getTableHeightRange(priors, cameras))!;
  const planes: MatchingPlane[] = [
    {
      region: "background",
      height: tableHeight,
      tiltRad: 0,
      sideLength: 1800 / diameterPx,
      sizePx: 800,
    },
    ...(targetIndex === TOP ? [0, 0.5] : [0.1, 0.7]).map((tiltRad): MatchingPlane => ({
      region: "dish",
      height: 0,
      tiltRad,
      sideLength: 1.4,
      sizePx: Math.min(560, Math.round(diameterPx)),
    })),
  ];
  const lists = await Promise.all(
    planes.map((plane) =>
      pool.run("matchOnPlane", {
        oblique: views[OBLIQUE],
        target: views[targetIndex],
        targetIndex,
        plane,
      }),
    ),
  );
  const estimate = await pool.run("estimatePair", { priors, targetIndex, matches: lists.flat() });
  return estimate;
}

export async function estimateCameras(
  photos: PerPhoto<Omit<FeatureView, "camera">>,
  priors: PerPhoto<CameraPrior>,
  pool: TaskPool,
): Promise<{ scene: Scene; tracks: Track[] }> {
  const bundle: Bundle = { priors, targetIndices: TARGET_INDICES, tracks: [] };
  const initial = createInitialScene(priors);
  const views = mapPhotos(photos, (photo, index) => ({ ...photo, camera: initial.cameras[index] }));
  const [seeds, front, top] = await Promise.all([
    pool.run("selectSeeds", views[OBLIQUE]),
    matchPair(views, priors, FRONT, pool),
    matchPair(views, priors, TOP, pool),
  ]);
  bundle.tracks = [...(front?.inliers ?? []), ...(top?.inliers ?? [])];
  const pairScenes = [front?.scene ?? initial, top?.scene ?? initial] as const;
  const starts = pairScenes.map(({ cameras }) => {
    const oblique = cameras[OBLIQUE];
    const scene: Scene = {
      ...initial,
      cameras: [
        transferCamera(pairScenes[0].cameras[FRONT], pairScenes[0].cameras[OBLIQUE], oblique),
        oblique,
        transferCamera(pairScenes[1].cameras[TOP], pairScenes[1].cameras[OBLIQUE], oblique),
      ],
    };
    return adjustBundle(bundle, scene, GRADUATED_LOSS_SCALES);
  });
  let estimate = await pool.run("refineScene", {
    priors,
    scene: least(starts, (scene) => getBundleCost(bundle, scene))!,
    tracks: bundle.tracks,
  });
  for (const searchMargin of [7, 3]) {
    const { scene } = estimate;
    const lists = await Promise.all(
      range(4).map((part) =>
        pool.run("trackSeeds", {
          views,
          priors,
          scene,
          searchMargin,
          seeds: seeds.filter((_, index) => index % 4 === part),
        }),
      ),
    );
    estimate = await pool.run("refineScene", {
      priors,
      scene,
      tracks: [...lists.flat(), ...bundle.tracks],
    });
  }
  return estimate;
}
