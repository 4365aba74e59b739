import { buildShape } from "../shape/build-shape";
import type { DepthMap } from "../stereo/estimate-depth";
import type { FramedView } from "../stereo/frame-view";
import { selectPoints } from "../stereo/select-points";
import { extractSurface } from "./extract-surface";
import { simplifyMesh } from "./simplify-mesh";
import { smoothMesh } from "./smooth-mesh";
import type { UnwrappedMesh } from "./triangle-mesh";
import { unwrapMesh } from "./unwrap-mesh";

const SMOOTHING_ITERATION_COUNT = 4;
const TRIANGLE_COUNT = 14_000;

/** Returns the dish's closed surface in dish widths, with a UV atlas. */
export async function buildMesh({
  views,
  depthMaps,
}: {
  views: FramedView[];
  depthMaps: DepthMap[][];
}): Promise<UnwrappedMesh> {
  const volume = buildShape(views, selectPoints(depthMaps.map((levels) => levels.at(-1)!)));
  const surface = smoothMesh(extractSurface(volume), SMOOTHING_ITERATION_COUNT);
  return unwrapMesh(await simplifyMesh(surface, TRIANGLE_COUNT));
}
