import { expect, test } from "vitest";
import { estimateWhiteBalance } from "./estimate-white-balance";

const SIZE_PX = 300;
const WOOD = [150, 100, 60];

/** A wooden table, of which a plate covers a tenth. */
function createPhoto(plateColor: number[]) {
  const data = new Uint8Array(3 * SIZE_PX ** 2).map(
    (_, offset) => (offset < 0.3 * SIZE_PX ** 2 ? plateColor : WOOD)[offset % 3]!,
  );
  return { width: SIZE_PX, height: SIZE_PX, data };
}

test("leaves a wooden table in neutral light unchanged", () => {
  expect(estimateWhiteBalance([createPhoto([235, 230, 220])])).toEqual([1, 1, 1]);
});

test("adds blue when even the plate is orange", () => {
  expect(estimateWhiteBalance([createPhoto([200, 160, 120])])[2]).toBeCloseTo(1.35);
});

test("limits the gain when the scene has no blue", () => {
  expect(estimateWhiteBalance([createPhoto([250, 160, 0])])[2]).toBe(1.5);
});
