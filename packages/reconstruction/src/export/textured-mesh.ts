import type { UnwrappedMesh } from "../mesh/triangle-mesh";

/** A finished model in metres, +Y up, resting on y = 0. */
export interface TexturedMesh {
  mesh: UnwrappedMesh;
  /** The sRGB base colour. */
  textureJpeg: Uint8Array;
}

/** The photos already contain highlights, so the viewer's lights should add only a soft sheen. */
export const MATERIAL_ROUGHNESS = 0.8;
