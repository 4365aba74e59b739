import { CanvasTexture, MeshStandardMaterial, SRGBColorSpace, type Color } from "three";

export interface Texel {
  color: Color;
  roughness: number;
  /** Height of detail that is too fine for the mesh, from -1 to 1. */
  bump?: number;
}

function createTexture(pixels: ImageData): CanvasTexture<OffscreenCanvas> {
  const canvas = new OffscreenCanvas(pixels.width, pixels.height);
  canvas.getContext("2d")?.putImageData(pixels, 0, 0);
  const texture = new CanvasTexture(canvas);
  texture.flipY = false;
  texture.anisotropy = 4;
  texture.userData = { mimeType: "image/jpeg" };
  return texture;
}

/** Bakes `getTexel` over the unit square into textures of `size` by `size` pixels. */
export function bakeMaterial(
  size: number,
  getTexel: (u: number, v: number) => Texel,
): MeshStandardMaterial {
  const colorPixels = new ImageData(size, size);
  const detailPixels = new ImageData(size, size);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const { color, roughness, bump = 0 } = getTexel((column + 0.5) / size, (row + 0.5) / size);
      const { r, g, b } = color.convertLinearToSRGB();
      const offset = (row * size + column) * 4;
      colorPixels.data.set([r * 255, g * 255, b * 255, 255], offset);
      // three.js reads bump from the red channel and roughness from the green channel.
      detailPixels.data.set([128 + bump * 127, roughness * 255, 0, 255], offset);
    }
  }
  const map = createTexture(colorPixels);
  map.colorSpace = SRGBColorSpace;
  const detailMap = createTexture(detailPixels);
  return new MeshStandardMaterial({
    map,
    roughnessMap: detailMap,
    bumpMap: detailMap,
    bumpScale: 4,
  });
}
