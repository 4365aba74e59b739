import { range } from "d3-array";
import sharp from "sharp";
import { getCameraAxes, projectPoint, type Camera } from "../geometry/camera";
import { addScaledVector, getDistance } from "../geometry/vector";
import type { RgbImage } from "../image/raster";
import { getBounds, getVector, type UnwrappedMesh } from "../mesh/triangle-mesh";
import type { TaskPool } from "../workers/task-pool";

const POSTER_SIZE_PX = 1024;
/** Rendered larger and then reduced, which smooths the outline. */
const RENDER_SIZE_PX = 1536;
const WEBP_QUALITY = 82;
const CAMERA_ELEVATION_RAD = (35 * Math.PI) / 180;
const CAMERA_DISTANCE_DIAGONALS = 2;
const FRAME_FILL_FRACTION = 0.88;
const TASK_ROW_COUNT = 192;

function createPosterCamera({ positions }: UnwrappedMesh): Camera {
  const { min, max } = getBounds(positions);
  const axes = getCameraAxes({ azimuthRad: 0, elevationRad: CAMERA_ELEVATION_RAD, rollRad: 0 });
  const distance = CAMERA_DISTANCE_DIAGONALS * getDistance(min, max);
  const position = addScaledVector([0, max[1] / 2, 0], axes.forward, -distance);
  const unitCamera: Camera = { width: 0, height: 0, focalLengthPx: 1, position, ...axes };
  let extent = 0;
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    const [x, y] = projectPoint(unitCamera, getVector(positions, vertex));
    extent = Math.max(extent, 2 * Math.abs(x), 2 * Math.abs(y));
  }
  const focalLengthPx = (FRAME_FILL_FRACTION * RENDER_SIZE_PX) / extent;
  return { ...unitCamera, width: RENDER_SIZE_PX, height: RENDER_SIZE_PX, focalLengthPx };
}

/** Returns a square WebP of the model seen from the front, on a transparent background. */
export async function renderPoster(
  mesh: UnwrappedMesh,
  texture: RgbImage,
  pool: TaskPool,
): Promise<Uint8Array> {
  const camera = createPosterCamera(mesh);
  const shadow = await pool.run("renderShadow", { mesh, camera });
  const bands = await Promise.all(
    range(0, RENDER_SIZE_PX, TASK_ROW_COUNT).map((firstRow) =>
      pool.run("shadeRows", { mesh, texture, camera, shadow, firstRow, rowCount: TASK_ROW_COUNT }),
    ),
  );
  const pixels = Buffer.concat(bands);
  return sharp(pixels, { raw: { width: RENDER_SIZE_PX, height: RENDER_SIZE_PX, channels: 4 } })
    .resize(POSTER_SIZE_PX)
    .webp({ quality: WEBP_QUALITY, effort: 2 })
    .toBuffer();
}
