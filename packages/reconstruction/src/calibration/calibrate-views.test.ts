import { beforeAll, describe, expect, test, vi } from "vitest";
import { createCameras, getAngleDeg, TABLE_HEIGHT } from "../cameras/test/plate-scene";
import { translateCamera } from "../cameras/transform-camera";
import { projectPoint } from "../geometry/camera";
import { getDistance, scaleVector } from "../geometry/vector";
import { isInsideMask, type RgbImage } from "../image/raster";
import type { Matte } from "../segmentation/segmenter";
import { INLINE_POOL } from "../test/inline-pool";
import { calibrateViews, type CalibrationInput } from "./calibrate-views";
import { FRONT, mapPhotos, TOP, type Calibration } from "./calibration";
import { FOOD_CHANNEL, PLATE_CHANNEL, renderPhoto, selectChannels } from "./test/render-photo";

vi.setConfig({ testTimeout: 300_000, hookTimeout: 300_000 });

const cameras = createCameras([0, 25, -40]);
const photos = await Promise.all(mapPhotos(cameras, (camera) => renderPhoto(camera)));

/** `createMatte` receives the number of the pass: 0 to 2 are the photos, in order. */
function calibrateCapture(
  input: CalibrationInput,
  createMatte: (image: RgbImage, pass: number) => Matte,
) {
  let pass = 0;
  const segmenter = {
    segmentImage: (image: RgbImage) => Promise.resolve(createMatte(image, pass++)),
    dispose: () => Promise.resolve(),
  };
  return calibrateViews(input, { segmenter, pool: INLINE_POOL });
}

function selectDish(image: RgbImage) {
  return selectChannels(image, [FOOD_CHANNEL, PLATE_CHANNEL]);
}

/** Returns the largest error of a camera's position, in dish widths. */
function getPositionError({ views, dishWidthM }: Calibration) {
  const errors = mapPhotos(views, ({ camera }, index) =>
    getDistance(
      scaleVector(camera.position, 1 / dishWidthM),
      translateCamera(cameras[index], [0, -TABLE_HEIGHT, 0]).position,
    ),
  );
  return Math.max(...errors);
}

describe("with no readings, clutter in the front mask and no plate in the top mask", () => {
  const [rimX, rimY] = projectPoint(cameras[FRONT], [0, 0, 0.5]).map(Math.round) as [
    number,
    number,
  ];
  let calibration: Calibration;

  beforeAll(async () => {
    calibration = await calibrateCapture({ photos }, (image, pass) => {
      if (pass === TOP) return selectChannels(image, [FOOD_CHANNEL]);
      const matte = selectDish(image);
      for (let y = rimY - 10; pass === FRONT && y < rimY + 250; y++) {
        matte.data.fill(255, y * matte.width + rimX - 60, y * matte.width + rimX + 60);
      }
      return matte;
    });
  });

  test("recovers the cameras' orientations", () => {
    for (const [index, { camera }] of calibration.views.entries()) {
      expect(getAngleDeg(camera.down, cameras[index]!.down)).toBeLessThan(0.3);
    }
  });

  test("recovers the cameras' positions", () => {
    expect(getPositionError(calibration)).toBeLessThan(0.03);
  });

  test("assumes a width of 26 cm", () => {
    expect(calibration.dishWidthM).toBe(0.26);
  });

  test("restores the plate", () => {
    const [x, y] = projectPoint(cameras[TOP], [0.45, 0, 0]);
    expect(isInsideMask(calibration.views[TOP].mask, x, y)).toBe(true);
  });

  test("removes the clutter up to the rim", () => {
    const { mask } = calibration.views[FRONT];
    expect([isInsideMask(mask, rimX, rimY - 10), isInsideMask(mask, rimX, rimY + 15)]).toEqual([
      true,
      false,
    ]);
  });
});

test("places the cameras above a plain table, at the given width", async () => {
  const plainPhotos = await Promise.all(
    mapPhotos(cameras, (camera) => renderPhoto(camera, "plain")),
  );
  const calibration = await calibrateCapture(
    { photos: plainPhotos, capture: { dishWidthCm: 31.5, photos: [] } },
    selectDish,
  );
  expect(getPositionError({ ...calibration, dishWidthM: 0.315 })).toBeLessThan(0.03);
});

test("scales by the plate when all three masks lack it", async () => {
  const calibration = await calibrateCapture({ photos }, (image, pass) =>
    pass <= TOP ? selectChannels(image, [FOOD_CHANNEL]) : selectDish(image),
  );
  expect(getPositionError(calibration)).toBeLessThan(0.03);
});

test("follows a plate that was turned on the table after the front photo", async () => {
  const front = await renderPhoto(cameras[FRONT], "turned");
  const calibration = await calibrateCapture({ photos: [front, photos[1], photos[2]] }, selectDish);
  expect(getPositionError(calibration)).toBeLessThan(0.03);
});

test("refuses the same photo twice", async () => {
  await expect(
    calibrateCapture({ photos: [photos[0], photos[1], photos[0]] }, selectDish),
  ).rejects.toMatchObject({ code: "duplicate_photos" });
});

test("refuses photos without a dish", async () => {
  await expect(
    calibrateCapture({ photos }, (image) => selectChannels(image, [])),
  ).rejects.toMatchObject({
    code: "no_dish_found",
  });
});
