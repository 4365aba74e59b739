import sharp from "sharp";
import { getCameraAxes, projectPoint, resizeCamera, type Camera } from "../geometry/camera";
import { addScaledVector, getDistance, getDotProduct, normalizeVector } from "../geometry/vector";
import { blurImage } from "../grid/blur-grid";
import { sampleColor, sampleFloat } from "../grid/sample-grid";
import type { FloatImage, RgbImage } from "../image/raster";
import { measureWidth } from "../mesh/scale-mesh";
import { getBounds, getVector, type UnwrappedMesh } from "../mesh/triangle-mesh";
import { interpolateAttribute, rasterizeMesh } from "./rasterize";

const POSTER_SIZE_PX = 1024;
/** Rendered larger and then reduced, which smooths the outline. */
const RENDER_SIZE_PX = 1536;
const WEBP_QUALITY = 82;
const CAMERA_ELEVATION_RAD = (35 * Math.PI) / 180;
const CAMERA_DISTANCE_DIAGONALS = 2;
const FRAME_FILL_FRACTION = 0.88;
/** The texture already contains the photos' lighting, so this light only adds a little relief. */
const LIGHT_DIRECTION = normalizeVector([-0.3, 1, 0.6]);
const AMBIENT_LIGHT = 0.9;
const DIRECT_LIGHT = 0.17;
const SHADOW_SIZE_PX = 128;
const SHADOW_BLUR_PX = 2.5;
/** Light reaches under raised parts: one width up, their shadow is this much smaller. */
const SHADOW_SHRINK_FACTOR = 4;
const SHADOW_OPACITY = 0.3;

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

/** Returns the opacity of the shadow that a broad light overhead casts on the table. */
function renderShadow(mesh: UnwrappedMesh, camera: Camera): FloatImage {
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
  return blurImage({ ...depth, data }, SHADOW_BLUR_PX);
}

/** Returns a square WebP of the model seen from the front, on a transparent background. */
export async function renderPoster({
  mesh,
  texture,
}: {
  mesh: UnwrappedMesh;
  texture: RgbImage;
}): Promise<Uint8Array> {
  const camera = createPosterCamera(mesh);
  const fragments = rasterizeMesh(mesh, camera);
  const uvs = interpolateAttribute(fragments, mesh.uvs, 2);
  const normals = interpolateAttribute(fragments, mesh.normals, 3);
  const shadow = renderShadow(mesh, camera);
  const shadowScale = SHADOW_SIZE_PX / RENDER_SIZE_PX;
  const pixels = new Uint8ClampedArray(4 * RENDER_SIZE_PX ** 2);
  for (let pixel = 0; pixel < RENDER_SIZE_PX ** 2; pixel++) {
    if (fragments.depth.data[pixel] === Infinity) {
      const row = Math.floor(pixel / RENDER_SIZE_PX);
      pixels[4 * pixel + 3] =
        255 * sampleFloat(shadow, (pixel % RENDER_SIZE_PX) * shadowScale, row * shadowScale);
      continue;
    }
    const color = sampleColor(
      texture,
      uvs[2 * pixel]! * texture.width,
      uvs[2 * pixel + 1]! * texture.height,
    );
    const light =
      AMBIENT_LIGHT + DIRECT_LIGHT * getDotProduct(getVector(normals, pixel), LIGHT_DIRECTION);
    for (let channel = 0; channel < 3; channel++)
      pixels[4 * pixel + channel] = light * color[channel]!;
    pixels[4 * pixel + 3] = 255;
  }
  return sharp(pixels, { raw: { width: RENDER_SIZE_PX, height: RENDER_SIZE_PX, channels: 4 } })
    .resize(POSTER_SIZE_PX)
    .webp({ quality: WEBP_QUALITY, effort: 2 })
    .toBuffer();
}
