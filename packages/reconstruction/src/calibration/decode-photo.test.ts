import sharp from "sharp";
import { expect, test } from "vitest";
import { decodePhoto } from "./decode-photo";
import { readFocalLength } from "./read-focal-length";

function createPhoto() {
  return sharp({ create: { width: 400, height: 300, channels: 3, background: "#808080" } });
}

test("applies the EXIF orientation and resizes to the working size", async () => {
  const photo = await createPhoto().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { width, height } = await decodePhoto(photo);
  expect([width, height]).toEqual([1200, 1600]);
});

test.each([
  ["greyscale", createPhoto().toColourspace("b-w").jpeg()],
  ["16-bit", createPhoto().toColourspace("rgb16").png()],
  ["RGBA", createPhoto().ensureAlpha().png()],
])("decodes a %s photo to three bytes per pixel", async (_, pipeline) => {
  const { data } = await decodePhoto(await pipeline.toBuffer());
  expect([...data.subarray(-3)]).toEqual([128, 128, 128]);
});

test.each([
  ["52", 52],
  ["0", null],
])("reads the EXIF focal length %s as %s", async (value, expected) => {
  const photo = await createPhoto()
    .withExif({ IFD2: { FocalLengthIn35mmFilm: value } })
    .jpeg()
    .toBuffer();
  expect(await readFocalLength(photo)).toBe(expected);
});

test("reads no focal length from a photo without EXIF data", async () => {
  expect(await readFocalLength(await createPhoto().jpeg().toBuffer())).toBeNull();
});
