import { expect, test } from "vitest";
import { parseDishArguments } from "./dish-arguments";

const PHOTOS = ["a.jpg", "b.jpg", "/photos/c.jpg"];

test("resolves photo paths against the working directory", () => {
  const { photoPaths } = parseDishArguments([...PHOTOS, "--width-cm", "26"], "/home");
  expect(photoPaths).toEqual(["/home/a.jpg", "/home/b.jpg", "/photos/c.jpg"]);
});

test("reads a width with a decimal comma", () => {
  expect(parseDishArguments([...PHOTOS, "--width-cm=26,5"], "/").dishWidthCm).toBe(26.5);
});

test.each([
  [["a.jpg", "--width-cm", "26"], "Expected 3 photo paths, got 1"],
  [PHOTOS, "--width-cm must be a number from 3 to 120"],
  [[...PHOTOS, "--width-cm", "260"], 'got "260"'],
  [[...PHOTOS, "--width", "26"], "Unknown option '--width'"],
])("names what is wrong with %j", (args, expectedMessage) => {
  expect(() => parseDishArguments(args, "/")).toThrow(expectedMessage);
});
