import { expect, test } from "vitest";
import {
  createCameras,
  createPriors,
  createScene,
  createTracks,
  FOOD_POINTS,
} from "../cameras/test/plate-scene";
import { orbitCamera, translateCamera } from "../cameras/transform-camera";
import { createNoiseTexture } from "../features/test/noise-texture";
import { createFloatImage } from "../image/raster";
import { ReconstructionError } from "../reconstruction-error";
import { mapPhotos } from "./calibration";
import {
  checkEstimate,
  checkMasksSupported,
  checkSameDish,
  checkViewpointsDiffer,
} from "./check-estimate";
import type { CaptureEstimate } from "./capture-estimate";

const SIZE_PX = 500;

function createDiscPhoto(color: number[], radiusPx = 220) {
  const size = { width: SIZE_PX, height: SIZE_PX };
  const isInside = new Uint8Array(SIZE_PX ** 2).map((_, pixel) =>
    Number(Math.hypot((pixel % SIZE_PX) - SIZE_PX / 2, pixel / SIZE_PX - SIZE_PX / 2) < radiusPx),
  );
  return {
    image: {
      ...size,
      data: new Uint8Array(3 * SIZE_PX ** 2).map((_, offset) => color[offset % 3]!),
    },
    mask: { ...size, data: isInside },
    intensity: createFloatImage(SIZE_PX, SIZE_PX),
  };
}

function getErrorCode(runCheck: () => void) {
  try {
    runCheck();
    return null;
  } catch (error) {
    return error instanceof ReconstructionError ? error.code : error;
  }
}

const RED = [200, 70, 40];
const soup = createDiscPhoto(RED);
const cameras = createCameras();
const [front, oblique, top] = cameras;
const matched: CaptureEstimate = {
  photos: [soup, soup, soup],
  priors: createPriors(cameras),
  scene: { ...createScene(cameras), rimHeight: 0 },
  tracks: createTracks(cameras, FOOD_POINTS, "dish"),
};

function checkCapture(overrides: Partial<CaptureEstimate>) {
  const estimate = { ...matched, ...overrides };
  return getErrorCode(() => {
    checkViewpointsDiffer(estimate);
    checkSameDish(estimate);
    checkEstimate(estimate);
  });
}

test("accepts a matched capture", () => {
  expect(checkCapture({})).toBeNull();
});

test("accepts a smooth soup with a rim, no matches and a darker top photo", () => {
  expect(
    checkCapture({ tracks: [], photos: [soup, soup, createDiscPhoto([170, 60, 34])] }),
  ).toBeNull();
});

test("refuses unmatched dishes of different colours", () => {
  expect(checkCapture({ tracks: [], photos: [soup, soup, createDiscPhoto([80, 160, 50])] })).toBe(
    "different_dishes",
  );
});

test("accepts a bowl whose outside differs in colour from its contents", () => {
  expect(
    checkCapture({ tracks: [], photos: [createDiscPhoto([180, 70, 45]), soup, soup] }),
  ).toBeNull();
});

test("refuses a front photo of another colour if the dish has no rim", () => {
  expect(
    checkCapture({
      tracks: [],
      scene: createScene(cameras),
      photos: [createDiscPhoto([180, 70, 45]), soup, soup],
    }),
  ).toBe("different_dishes");
});

test("refuses textured dishes of one colour that do not match", () => {
  const texture = createNoiseTexture(SIZE_PX, 0.2);
  const stew = { ...soup, intensity: { ...texture, data: texture.data.map((value) => 2 * value) } };
  expect(checkCapture({ tracks: [], photos: [soup, stew, soup] })).toBe("different_dishes");
});

test("refuses two photos from nearly the same position", () => {
  expect(
    checkCapture({ scene: createScene([orbitCamera(oblique, [0, 0.03, 0]), oblique, top]) }),
  ).toBe("duplicate_photos");
});

test("refuses a dish that is cut off by the frame", () => {
  expect(checkCapture({ photos: [soup, soup, createDiscPhoto(RED, 280)] })).toBe("dish_cut_off");
});

test("refuses a dish with neither matches nor a rim", () => {
  expect(checkCapture({ tracks: [], scene: createScene(cameras) })).toBe("cameras_not_recovered");
});

test("refuses cameras under which the outlines disagree", () => {
  expect(
    checkCapture({ scene: createScene([translateCamera(front, [0.1, 0, 0]), oblique, top]) }),
  ).toBe("cameras_not_recovered");
});

test("refuses upside-down cameras, which photos in reverse order give", () => {
  const inverted = mapPhotos(cameras, (camera) => orbitCamera(camera, [0, 0, Math.PI]));
  expect(checkCapture({ scene: createScene(inverted) })).toBe("cameras_not_recovered");
});

test("refuses cameras that rule out most of a mask", () => {
  const trimmed = createDiscPhoto(RED, 120);
  expect(
    getErrorCode(() => {
      checkMasksSupported([soup, soup, soup], [soup, soup, trimmed]);
    }),
  ).toBe("cameras_not_recovered");
});

test("accepts trimming a large protrusion off the top mask", () => {
  const trimmed = createDiscPhoto(RED, 100);
  const data = trimmed.mask.data.slice().fill(1, 220 * SIZE_PX, 280 * SIZE_PX);
  const striped = { ...trimmed, mask: { ...trimmed.mask, data } };
  expect(
    getErrorCode(() => {
      checkMasksSupported([soup, soup, striped], [soup, soup, trimmed]);
    }),
  ).toBeNull();
});
