import { expect, test } from "vitest";
import { frameView } from "../stereo/frame-view";
import {
  BALL,
  renderViews,
  TALL_CAKE,
  TAPERED_CAKE,
  type SyntheticDish,
} from "../test/synthetic-dish";
import { findVessel } from "./find-vessel";

const PLATE = { isRound: true, height: expect.closeTo(0.03, 1), maxInset: expect.closeTo(0.5, 1) };

function findFootprint(dish: SyntheticDish) {
  return findVessel(renderViews(dish).map(frameView))?.footprint;
}

test("finds the plate that a tall cake hides in the top photo", () => {
  expect(findFootprint(TALL_CAKE)).toMatchObject(PLATE);
});

test("finds the board under a cake that is almost as wide", () => {
  expect(findFootprint(TAPERED_CAKE)).toMatchObject(PLATE);
});

test("finds no vessel in a ball", () => {
  expect(findFootprint(BALL)).toBeUndefined();
});
