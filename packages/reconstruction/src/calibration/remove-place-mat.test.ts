import { expect, test } from "vitest";
import { createCameras, createPriors, TABLE_HEIGHT } from "../cameras/test/plate-scene";
import { projectPoint } from "../geometry/camera";
import { isInsideMask } from "../image/raster";
import { INLINE_POOL } from "../test/inline-pool";
import { TOP } from "./calibration";
import { removePlaceMat } from "./remove-place-mat";

const cameras = createCameras();
const plate = { photos: [{}, {}, {}], priors: createPriors(cameras) };

function removeBase(thickness: number) {
  const scene = { cameras, tableHeight: TABLE_HEIGHT, rimHeight: TABLE_HEIGHT + thickness };
  return removePlaceMat(plate, { scene }, INLINE_POOL);
}

test("limits the top mask to the plate that stands on a mat", async () => {
  const { mask } = (await removeBase(0.003))![TOP];
  const isInside = (x: number) => {
    const [column, row] = projectPoint(cameras[TOP], [x, 0, 0]);
    return isInsideMask(mask, column, row);
  };
  expect([isInside(0.48), isInside(0.52)]).toEqual([true, false]);
});

test("keeps a thick board under a plate", async () => {
  expect(await removeBase(0.05)).toBeNull();
});
