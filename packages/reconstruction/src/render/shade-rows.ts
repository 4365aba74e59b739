import type { Camera } from "../geometry/camera";
import { getDotProduct, normalizeVector } from "../geometry/vector";
import { sampleColor, sampleFloat } from "../grid/sample-grid";
import type { FloatImage, RgbImage } from "../image/raster";
import { getVector, type UnwrappedMesh } from "../mesh/triangle-mesh";
import { interpolateAttribute, rasterizeMesh } from "./rasterize";

/** The texture already contains the photos' lighting, so this light only adds a little relief. */
const LIGHT_DIRECTION = normalizeVector([-0.3, 1, 0.6]);
const AMBIENT_LIGHT = 0.9;
const DIRECT_LIGHT = 0.17;

export interface ShadingTask {
  mesh: UnwrappedMesh;
  texture: RgbImage;
  camera: Camera;
  /** The shadow's opacity over the camera's whole image, at any resolution. */
  shadow: FloatImage;
  firstRow: number;
  rowCount: number;
}

/** Returns RGBA rows of the model and its shadow, on a transparent background. */
export function shadeRows({
  mesh,
  texture,
  camera,
  shadow,
  firstRow,
  rowCount,
}: ShadingTask): Uint8Array {
  const fragments = rasterizeMesh(mesh, camera, firstRow, rowCount);
  const uvs = interpolateAttribute(fragments, mesh.uvs, 2);
  const normals = interpolateAttribute(fragments, mesh.normals, 3);
  const shadowScale = shadow.width / camera.width;
  const pixels = new Uint8ClampedArray(4 * camera.width * rowCount);
  for (let pixel = 0; pixel < camera.width * rowCount; pixel++) {
    if (fragments.depth.data[pixel] === Infinity) {
      const row = firstRow + Math.floor(pixel / camera.width);
      pixels[4 * pixel + 3] =
        255 * sampleFloat(shadow, (pixel % camera.width) * shadowScale, row * shadowScale);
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
  return new Uint8Array(pixels.buffer);
}
