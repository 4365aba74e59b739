import { createSharpPipeline } from "../image/convert-image";
import type { RgbImage } from "../image/raster";
import type { UnwrappedMesh } from "../mesh/triangle-mesh";
import { encodeGlb } from "./encode-glb";
import { encodeUsdz } from "./encode-usdz";

export const MAX_GLB_BYTES = 1_000_000;
const JPEG_QUALITIES = [88, 80, 70, 55, 35, 15];

/** Encodes the model with the best texture quality that keeps its GLB within `MAX_GLB_BYTES`. */
export async function exportModel({
  mesh,
  texture,
}: {
  mesh: UnwrappedMesh;
  texture: RgbImage;
}): Promise<{ glb: Uint8Array; usdz: Uint8Array }> {
  for (const quality of JPEG_QUALITIES) {
    const textureJpeg = await createSharpPipeline(texture).jpeg({ quality }).toBuffer();
    const glb = await encodeGlb({ mesh, textureJpeg });
    if (glb.byteLength <= MAX_GLB_BYTES) return { glb, usdz: encodeUsdz({ mesh, textureJpeg }) };
  }
  throw new Error(
    `A mesh of ${mesh.indices.length / 3} triangles exceeds ${MAX_GLB_BYTES} bytes as GLB`,
  );
}
