import { dishWidthFormSchema } from "./dish-width.rules";
import { computeTilt, getPhotoTilt, getTiltAdvice, smoothGravity } from "./tilt.rules";

describe("tilt", () => {
  it.each([
    ["upright", { x: 0, y: -9.8, z: 0 }, 0],
    ["half way down", { x: 0, y: -1, z: -1 }, 45],
    ["flat above the table", { x: 0, y: 0, z: -1 }, 90],
  ])("computes the elevation of a phone held %s", (_name, gravity, expected) => {
    expect(computeTilt(gravity).elevationDeg).toBeCloseTo(expected);
  });

  it("computes a positive roll when the right edge is lower", () => {
    expect(computeTilt({ x: 1, y: -1, z: 0 }).rollDeg).toBeCloseTo(45);
  });

  it.each([
    ["oblique", 30, 0, "steeper"],
    ["oblique", 60, 0, "shallower"],
    ["oblique", 45, 20, "straighten"],
    ["oblique", 48, 3, "aligned"],
    ["top", 86, 120, "aligned"],
  ])("advises for %s at elevation %d and roll %d: %s", (angle, elevationDeg, rollDeg, expected) => {
    expect(getTiltAdvice({ elevationDeg, rollDeg }, angle)).toBe(expected);
  });

  it("stays aligned through one jolt of 10 degrees", () => {
    const gravity = smoothGravity({ x: 0, y: -0.71, z: -0.71 }, { x: 0, y: -0.57, z: -0.82 });
    expect(getTiltAdvice(computeTilt(gravity), "oblique")).toBe("aligned");
  });

  it("records the roll of a landscape photo relative to that photo", () => {
    const tilt = getPhotoTilt({ elevationDeg: 15, rollDeg: -87 }, "front", { width: 4, height: 3 });
    expect(tilt.rollDeg).toBe(3);
  });
});

describe("dish width", () => {
  it.each([
    ["26,5", "cm", 26.5],
    [" 27 cm ", "in", 27],
    ["10", "in", 25.4],
    ['10"', "cm", 25.4],
    ["٢٦", "cm", 26],
    ["", "cm", null],
  ])("reads %p with the unit %s", (width, unit, expected) => {
    expect(dishWidthFormSchema.parse({ width, unit }).widthCm).toBe(expected);
  });

  it.each(["large", "260", "0"])("states the range beside the field for %p", (width) => {
    expect(dishWidthFormSchema.safeParse({ width, unit: "cm" }).error.issues).toMatchObject([
      { path: ["width"], message: expect.stringContaining("3 to 120 cm") },
    ]);
  });
});
