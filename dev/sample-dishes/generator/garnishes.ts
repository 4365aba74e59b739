import {
  Group,
  Mesh,
  MeshStandardMaterial,
  SphereGeometry,
  type Object3D,
  type Vector3Tuple,
} from "three";
import { blendColors, getRamp, sampleNoise } from "./noise";
import { createRevolvedMesh } from "./revolved-mesh";

export const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Returns a copy of `source` at `position`, tilted and then turned around the Y axis (radians). */
export function cloneObject(source: Object3D, position: Vector3Tuple, yaw = 0, tilt = 0): Object3D {
  const clone = source.clone();
  clone.position.set(...position);
  clone.rotation.set(tilt, yaw, 0, "YXZ");
  return clone;
}

/** Creates a veined herb leaf that starts at the origin and points along +Z. */
export function createLeaf(length: number): Mesh {
  return createRevolvedMesh({
    profile: [
      [0, 0],
      [0.9, 0],
      [1, 0.01],
      [0.8, 0.02],
      [0.55, 0.02],
      [0.3, 0.02],
      [0, 0.02],
    ],
    segmentCount: 72,
    textureSize: 256,
    sampleSurface: ({ position }) => {
      const midribDistance = Math.abs(position.x);
      const sideVein = Math.cos((position.z - midribDistance * 0.6) * 17);
      const vein = Math.max(getRamp(midribDistance, 0.06, 0), getRamp(sideVein, 0.85, 1) * 0.5);
      return {
        color: blendColors(
          0x22591a,
          [0x47862a, getRamp(sampleNoise(position, 1.5, 3), -0.4, 0.5)],
          [0x86b455, vein * 0.6],
        ),
        roughness: 0.4,
        displacement: -vein * 0.012,
        bump: sampleNoise(position, 12) * 0.15,
      };
    },
    deform: ({ position }) => {
      const { x, y, z } = position;
      const arch =
        0.22 * (1 - z * z) + 0.12 * Math.sin(Math.abs(x) * 3.2) + sampleNoise(position, 2) * 0.06;
      const taper = 0.56 * (1 - z * 0.25) * (1 - z ** 4 * 0.5);
      position.set(x * taper, y + arch, z + 1).multiplyScalar(length / 2);
    },
  });
}

export function createBlueberry(): Mesh {
  return createRevolvedMesh({
    profile: [
      [0, -0.6],
      [0.45, -0.5],
      [0.73, -0.05],
      [0.58, 0.4],
      [0.28, 0.56],
      [0.2, 0.6],
      [0.12, 0.48],
      [0, 0.47],
    ],
    segmentCount: 32,
    textureSize: 128,
    sampleSurface: ({ position, radius, azimuth }) => {
      const calyx = position.y > 0 ? getRamp(radius, 0.3, 0.18) : 0;
      return {
        color: blendColors(
          0x1c1f42,
          [0x51628f, getRamp(sampleNoise(position, 1.8, 4), -0.5, 0.6)],
          [0x17111f, calyx],
        ),
        roughness: 0.55,
        displacement: calyx * Math.sin(azimuth * 5) * 0.03,
      };
    },
  });
}

export function createRaspberry(): Group {
  const drupeletCount = 70;
  const drupelet = new Mesh(
    new SphereGeometry(0.24, 10, 6),
    new MeshStandardMaterial({ color: 0xb8122e, roughness: 0.38 }),
  );
  drupelet.castShadow = true;
  drupelet.receiveShadow = true;
  const raspberry = new Group();
  for (let index = 0; index < drupeletCount; index++) {
    const height = 1 - (1.85 * index) / drupeletCount;
    const clone = drupelet.clone();
    clone.position.setFromCylindricalCoords(
      Math.sqrt(1 - height ** 2) * (0.72 - height * 0.1),
      index * GOLDEN_ANGLE,
      height * 0.85,
    );
    clone.scale.setScalar(1 + sampleNoise(clone.position, 5) * 0.3);
    raspberry.add(clone);
  }
  return raspberry;
}
