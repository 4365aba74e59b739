import { expect, test } from "vitest";
import { createOutline } from "../cameras/outline";
import { createCameras, createPriors, createScene } from "../cameras/test/plate-scene";
import { createDiscMask } from "../segmentation/repair-round-mask";
import { addMissingVessels } from "./add-missing-vessels";
import { mapPhotos, TOP } from "./calibration";

const cameras = createCameras();
const platePriors = createPriors(cameras);
const cutOffDisc = createDiscMask({
  circle: { center: [0, 0], radius: 0.9, height: 0 },
  camera: cameras[TOP],
});

/** Every search for a vessel finds `cutOffDisc`. */
function addCutOffDisc(priors: typeof platePriors) {
  const estimate = {
    photos: [{}, {}, {}],
    priors,
    scene: { ...createScene(cameras), rimHeight: 0 },
  };
  return addMissingVessels(
    estimate,
    cutOffDisc,
    { segmentImage: () => null },
    { run: () => cutOffDisc },
  );
}

test("refuses food whose plate runs out of the frame", async () => {
  const foodPriors = mapPhotos(platePriors, (prior) => ({
    ...prior,
    outline: createOutline(prior.outline.vertices.map(([x, y]) => [300 + x / 2, y])),
  }));
  await expect(addCutOffDisc(foodPriors)).rejects.toMatchObject({ code: "dish_cut_off" });
});

test("ignores a round table that runs out of the frame under a plate", async () => {
  expect(await addCutOffDisc(platePriors)).toBeNull();
});
