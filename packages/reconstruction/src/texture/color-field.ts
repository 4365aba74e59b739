import type { Vector3 } from "../geometry/vector";
import { blurAxis } from "../grid/blur-grid";
import { clamp, smoothStep } from "../grid/sample-grid";
import { getBounds } from "../mesh/triangle-mesh";
import type { Paint } from "./blend-photos";
import { liftSurfel, type Surfel } from "./surfel";

/** Colours on a coarse grid in space, and so continuous across the atlas's seams. */
export interface ColorField {
  origin: Vector3;
  size: Vector3;
  /** For each cell, red, green and blue times opacity, and then opacity. */
  cells: Float32Array;
}

const CELL_SIZE_WIDTHS = 0.03;
const CHANNEL_COUNT = 4;
/** Each wider blur shows only where the narrower ones have almost no paint. */
const WIDER_BLUR_WEIGHT = 0.002;
const NEARBY_OPACITY_RANGE = [0.002, 0.02] as const;

function getCoordinate({ origin, size }: ColorField, point: Vector3, axis: 0 | 1 | 2): number {
  return clamp((point[axis] - origin[axis]) / CELL_SIZE_WIDTHS, 0, size[axis] - 2);
}

function getCellOffset({ size }: ColorField, column: number, layer: number, row: number): number {
  return CHANNEL_COUNT * ((row * size[1] + layer) * size[0] + column);
}

/** Blurs `paints` by the first of `blursCells`, and fills the gaps from the later, wider blurs. */
export function createColorField(
  surfels: Surfel[],
  paints: Paint[],
  blursCells: number[],
): ColorField {
  const points = surfels.map(liftSurfel);
  const { min: origin, max } = getBounds(new Float32Array(points.flat()));
  const size = max.map(
    (value, axis) => Math.ceil((value - origin[axis]!) / CELL_SIZE_WIDTHS) + 2,
  ) as Vector3;
  const field = {
    origin,
    size,
    cells: new Float32Array(CHANNEL_COUNT * size[0] * size[1] * size[2]),
  };
  const splats = new Float32Array(field.cells.length);
  for (const [index, { color, opacity }] of paints.entries()) {
    const offset = getCellOffset(
      field,
      Math.round(getCoordinate(field, points[index]!, 0)),
      Math.round(getCoordinate(field, points[index]!, 1)),
      Math.round(getCoordinate(field, points[index]!, 2)),
    );
    for (let channel = 0; channel < CHANNEL_COUNT; channel++)
      splats[offset + channel]! += opacity * (color[channel] ?? 1);
  }
  for (const [rank, sigmaCells] of blursCells.entries()) {
    blurAxis(splats, size[0], getCellOffset(field, 1, 0, 0), sigmaCells);
    blurAxis(splats, size[1], getCellOffset(field, 0, 1, 0), sigmaCells);
    blurAxis(splats, size[2], getCellOffset(field, 0, 0, 1), sigmaCells);
    const weight = WIDER_BLUR_WEIGHT ** rank;
    for (let index = 0; index < splats.length; index++)
      field.cells[index]! += weight * splats[index]!;
  }
  return field;
}

/** The opacity is 0 where only the wider blurs reach. */
export function sampleColorField(field: ColorField, surfel: Surfel): Paint {
  const point = liftSurfel(surfel);
  const x = getCoordinate(field, point, 0);
  const y = getCoordinate(field, point, 1);
  const z = getCoordinate(field, point, 2);
  let red = 0;
  let green = 0;
  let blue = 0;
  let opacity = 0;
  for (let corner = 0; corner < 8; corner++) {
    const column = (x | 0) + (corner & 1);
    const layer = (y | 0) + ((corner >> 1) & 1);
    const row = (z | 0) + (corner >> 2);
    const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - layer)) * (1 - Math.abs(z - row));
    const offset = getCellOffset(field, column, layer, row);
    red += weight * field.cells[offset]!;
    green += weight * field.cells[offset + 1]!;
    blue += weight * field.cells[offset + 2]!;
    opacity += weight * field.cells[offset + 3]!;
  }
  const scale = opacity > 0 ? 1 / opacity : 0;
  return {
    color: [scale * red, scale * green, scale * blue],
    opacity: smoothStep(NEARBY_OPACITY_RANGE[0], NEARBY_OPACITY_RANGE[1], opacity),
  };
}
