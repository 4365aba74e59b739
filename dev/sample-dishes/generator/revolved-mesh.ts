import { Mesh, SplineCurve, Vector2, Vector3, PlaneGeometry } from "three";
import { bakeMaterial, type Texel } from "./material";

export interface SurfacePoint {
  position: Vector3;
  radius: number;
  /** Angle around the Y axis, in radians. */
  azimuth: number;
}

export interface SurfaceSample extends Texel {
  /** Distance to move the point along the profile's normal. */
  displacement?: number;
}

interface RevolvedMeshOptions {
  /** Control points from the bottom centre, outwards and up, to the top centre. */
  profile: [radius: number, height: number][];
  segmentCount: number;
  textureSize: number;
  sampleSurface: (point: SurfacePoint) => SurfaceSample;
  /** Moves `point.position` in place, after displacement. */
  deform?: (point: SurfacePoint) => void;
}

function revolvePoint({ x: radius, y: height }: Vector2, u: number): SurfacePoint {
  const azimuth = u * Math.PI * 2;
  const position = new Vector3().setFromCylindricalCoords(radius, azimuth, height);
  return { position, radius, azimuth };
}

/** Revolves a profile around the Y axis into a textured mesh. All lengths are in centimetres. */
export function createRevolvedMesh(options: RevolvedMeshOptions): Mesh {
  const { segmentCount, textureSize, sampleSurface, deform } = options;
  const profile = new SplineCurve(options.profile.map((point) => new Vector2(...point)));
  const geometry = new PlaneGeometry(1, 1, segmentCount, Math.ceil(segmentCount * 0.6));
  const positions = geometry.getAttribute("position");
  const uvs = geometry.getAttribute("uv");

  for (let index = 0; index < positions.count; index++) {
    const u = uvs.getX(index);
    const v = uvs.getY(index);
    const profilePoint = profile.getPoint(v);
    const tangent = profile.getTangent(v);
    const { displacement = 0 } = sampleSurface(revolvePoint(profilePoint, u));
    profilePoint.addScaledVector(new Vector2(tangent.y, -tangent.x), displacement);
    const point = revolvePoint(profilePoint, u);
    deform?.(point);
    positions.setXYZ(index, ...point.position.toArray());
  }
  geometry.computeVertexNormals();

  const material = bakeMaterial(textureSize, (u, v) =>
    sampleSurface(revolvePoint(profile.getPoint(v), u)),
  );
  const mesh = new Mesh(geometry, material);
  mesh.castShadow = true;
  mesh.receiveShadow = true;
  return mesh;
}
