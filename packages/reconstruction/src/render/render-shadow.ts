import { resizeCamera, type Camera } from "../geometry/camera";
import { blurImage } from "../grid/blur-grid";
import { replaceData, type FloatImage } from "../image/raster";
import { measureWidth } from "../mesh/scale-mesh";
import type { TriangleMesh } from "../mesh/triangle-mesh";
import { rasterizeMesh } from "./rasterize";

const SHADOW_SIZE_PX = 128;
const SHADOW_BLUR_PX = 2.5;
/** Light reaches under raised parts: one width up, their shadow is this much smaller. */
const SHADOW_SHRINK_FACTOR = 4;
const SHADOW_OPACITY = 0.3;

/** Returns the opacity of the shadow that a broad light overhead casts on the table. */
export function renderShadow({ mesh, camera }: { mesh: TriangleMesh; camera: Camera }): FloatImage {
  const width = measureWidth(mesh.positions);
  const positions = mesh.positions.map((value, index) => {
    const height = mesh.positions[index - (index % 3) + 1]!;
    return index % 3 === 1 ? 0 : value / SHADOW_SHRINK_FACTOR ** (height / width);
  });
  const { depth } = rasterizeMesh(
    { ...mesh, positions },
    resizeCamera(camera, SHADOW_SIZE_PX, SHADOW_SIZE_PX),
  );
  const data = depth.data.map((value) => (value < Infinity ? SHADOW_OPACITY : 0));
  return blurImage(replaceData(depth, data), SHADOW_BLUR_PX);
}
