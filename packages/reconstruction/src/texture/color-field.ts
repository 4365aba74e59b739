import type { Vector3 } from "../geometry/vector";
import { blurAxis } from "../grid/blur-grid";
import { clamp } from "../grid/sample-grid";
import { getBounds } from "../mesh/triangle-mesh";
import type { Paint } from "./blend-photos";
import { liftSurfel, type Surfel } from "./texels";

const CELL_SIZE_WIDTHS = 0.025;
/** Red, green and blue times opacity, and opacity. */
const CHANNEL_COUNT = 4;
/** Each wider blur shows only where the narrower ones have almost no paint. */
const BLURS = [
  { sigmaCells: 0.8, weight: 1 },
  { sigmaCells: 3, weight: 1e-2 },
  { sigmaCells: 10, weight: 1e-4 },
];

/** Blurs `paints` in space, so across the atlas's seams too, and spreads them where there are none. */
export function createColorField(surfels: Surfel[], paints: Paint[]): (surfel: Surfel) => Vector3 {
  const { min, max } = getBounds(new Float32Array(surfels.flatMap(liftSurfel)));
  const size = max.map((value, axis) => Math.ceil((value - min[axis]!) / CELL_SIZE_WIDTHS) + 2);
  const strides = [1, size[0]!, size[0]! * size[1]!].map((stride) => CHANNEL_COUNT * stride);
  const getCoordinate = (point: Vector3, axis: number): number =>
    clamp((point[axis]! - min[axis]!) / CELL_SIZE_WIDTHS, 0, size[axis]! - 2);

  const splats = new Float32Array(strides[2]! * size[2]!);
  paints.forEach(({ color, opacity }, index) => {
    const point = liftSurfel(surfels[index]!);
    const cell = strides.reduce(
      (sum, stride, axis) => sum + stride * Math.round(getCoordinate(point, axis)),
      0,
    );
    [...color, 1].forEach((value, channel) => (splats[cell + channel]! += opacity * value));
  });
  const cells = new Float32Array(splats.length);
  for (const { sigmaCells, weight } of BLURS) {
    strides.forEach((stride, axis) => {
      blurAxis(splats, size[axis]!, stride, sigmaCells);
    });
    splats.forEach((value, index) => (cells[index]! += weight * value));
  }

  return (surfel) => {
    const point = liftSurfel(surfel);
    const x = getCoordinate(point, 0);
    const y = getCoordinate(point, 1);
    const z = getCoordinate(point, 2);
    let red = 0;
    let green = 0;
    let blue = 0;
    let opacity = Number.MIN_VALUE;
    for (let corner = 0; corner < 8; corner++) {
      const column = (x | 0) + (corner & 1);
      const layer = (y | 0) + ((corner >> 1) & 1);
      const row = (z | 0) + (corner >> 2);
      const weight =
        (1 - Math.abs(x - column)) * (1 - Math.abs(y - layer)) * (1 - Math.abs(z - row));
      const cell = column * strides[0]! + layer * strides[1]! + row * strides[2]!;
      red += weight * cells[cell]!;
      green += weight * cells[cell + 1]!;
      blue += weight * cells[cell + 2]!;
      opacity += weight * cells[cell + 3]!;
    }
    return [red / opacity, green / opacity, blue / opacity];
  };
}
