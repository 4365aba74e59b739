import { strToU8, zipSync, type Zippable } from "fflate";
import { getBounds, type UnwrappedMesh } from "../mesh/triangle-mesh";
import { MATERIAL_ROUGHNESS, type TexturedMesh } from "./textured-mesh";

const SCENE_FILE_NAME = "dish.usda";
const TEXTURE_FILE_NAME = "dish.jpg";

// USDZ is an uncompressed zip whose files start at multiples of 64 bytes. An extra field in each
// local header supplies the padding.
const FILE_ALIGNMENT_BYTES = 64;
const LOCAL_HEADER_BYTES = 30;
const EXTRA_FIELD_HEADER_BYTES = 4;
const PADDING_FIELD_ID = 0x1986;

/** Writes the model for iOS Quick Look. */
export function encodeUsdz({ mesh, textureJpeg }: TexturedMesh): Uint8Array {
  // The scene must be the first file.
  const files = { [SCENE_FILE_NAME]: strToU8(formatScene(mesh)), [TEXTURE_FILE_NAME]: textureJpeg };
  const archive: Zippable = {};
  let offset = 0;
  for (const [name, bytes] of Object.entries(files)) {
    const headerEnd = offset + LOCAL_HEADER_BYTES + name.length + EXTRA_FIELD_HEADER_BYTES;
    const fileStart = Math.ceil(headerEnd / FILE_ALIGNMENT_BYTES) * FILE_ALIGNMENT_BYTES;
    const padding = new Uint8Array(fileStart - headerEnd);
    archive[name] = [bytes, { extra: { [PADDING_FIELD_ID]: padding } }];
    offset = fileStart + bytes.length;
  }
  return zipSync(archive, { level: 0 });
}

function formatTuples(values: Iterable<number>, size: number, decimalCount: number): string {
  const rounded = Array.from(values, (value) => Number(value.toFixed(decimalCount)));
  return Array.from(
    { length: rounded.length / size },
    (_, index) => `(${rounded.slice(index * size, (index + 1) * size).join(",")})`,
  ).join(",");
}

function formatScene({ positions, normals, uvs, indices }: UnwrappedMesh): string {
  const { min, max } = getBounds(positions);
  // USD's texture origin is the bottom left.
  const flippedUvs = uvs.map((value, index) => (index % 2 === 0 ? value : 1 - value));
  return `#usda 1.0
(
    defaultPrim = "Dish"
    metersPerUnit = 1
    upAxis = "Y"
)

def Xform "Dish" (kind = "component")
{
    def Mesh "Geometry" (prepend apiSchemas = ["MaterialBindingAPI"])
    {
        float3[] extent = [${formatTuples([...min, ...max], 3, 5)}]
        int[] faceVertexCounts = [${new Uint8Array(indices.length / 3).fill(3).join(",")}]
        int[] faceVertexIndices = [${indices.join(",")}]
        point3f[] points = [${formatTuples(positions, 3, 5)}]
        normal3f[] normals = [${formatTuples(normals, 3, 3)}] (interpolation = "vertex")
        texCoord2f[] primvars:st = [${formatTuples(flippedUvs, 2, 4)}] (interpolation = "vertex")
        uniform token subdivisionScheme = "none"
        rel material:binding = </Dish/Material>
    }

    def Material "Material"
    {
        token outputs:surface.connect = </Dish/Material/Surface.outputs:surface>

        def Shader "Surface"
        {
            uniform token info:id = "UsdPreviewSurface"
            color3f inputs:diffuseColor.connect = </Dish/Material/Texture.outputs:rgb>
            float inputs:metallic = 0
            float inputs:roughness = ${MATERIAL_ROUGHNESS}
            token outputs:surface
        }

        def Shader "Coordinates"
        {
            uniform token info:id = "UsdPrimvarReader_float2"
            string inputs:varname = "st"
            float2 outputs:result
        }

        def Shader "Texture"
        {
            uniform token info:id = "UsdUVTexture"
            asset inputs:file = @${TEXTURE_FILE_NAME}@
            token inputs:sourceColorSpace = "sRGB"
            float2 inputs:st.connect = </Dish/Material/Coordinates.outputs:result>
            token inputs:wrapS = "clamp"
            token inputs:wrapT = "clamp"
            float3 outputs:rgb
        }
    }
}
`;
}
