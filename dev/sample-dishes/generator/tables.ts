import { Mesh, MirroredRepeatWrapping, PlaneGeometry, Vector3 } from "three";
import { bakeMaterial, type Texel } from "./material";
import { blendColors, getRamp, sampleNoise } from "./noise";

const TILE_SIZE = 72;
const TILE_COUNT = 9;
const PLANK_WIDTH = 14.4;

function createTable(getTexel: (position: Vector3) => Texel): Mesh {
  const material = bakeMaterial(1536, (u, v) =>
    getTexel(new Vector3(u * TILE_SIZE, 0, v * TILE_SIZE)),
  );
  for (const texture of [material.map, material.bumpMap]) {
    if (!texture) continue;
    texture.wrapS = MirroredRepeatWrapping;
    texture.wrapT = MirroredRepeatWrapping;
    texture.repeat.setScalar(TILE_COUNT);
  }
  const size = TILE_SIZE * TILE_COUNT;
  const table = new Mesh(
    new PlaneGeometry(size, size).rotateX(-Math.PI / 2).rotateY(0.3),
    material,
  );
  table.receiveShadow = true;
  return table;
}

export function createWoodTable(lightColor: number, darkColor: number): Mesh {
  return createTable(({ x, z }) => {
    const plankIndex = Math.floor(z / PLANK_WIDTH);
    const point = { x: x * 0.07, y: plankIndex * 7.7, z };
    const figure = sampleNoise(point, 0.22, 3);
    const fibre = sampleNoise(point, 7, 2);
    const joint = getRamp(z % PLANK_WIDTH, 0.18, 0.05);
    return {
      color: blendColors(
        lightColor,
        [
          darkColor,
          getRamp(Math.sin(figure * 34 + z * 2) * 0.2 + fibre * 0.7 + figure * 0.6, -0.7, 0.8),
        ],
        [0x1d120a, joint * 0.85],
      ),
      roughness: 0.62,
      bump: fibre * 0.12 - joint * 0.5,
    };
  });
}

export function createSlateTable(): Mesh {
  return createTable((position) => {
    const grain = sampleNoise(position, 4, 2);
    const cloud = sampleNoise(position, 0.1, 6);
    return {
      color: blendColors(
        0x39474a,
        [0x647372, getRamp(cloud + grain * 0.45, -0.6, 0.9)],
        [0xa9b2ad, getRamp(Math.abs(cloud), 0.025, 0) * 0.2],
      ),
      roughness: 0.7,
      bump: grain * 0.15,
    };
  });
}
