import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { LIMITS, mediaApi, productApi } from "@cloche/domain";
import { eq } from "drizzle-orm";
import sharp from "sharp";
import { describe, expect, test, vi } from "vitest";
import { createLogger } from "../../infrastructure/logger";
import { ServiceUnavailableError } from "../../infrastructure/service-unavailable.error";
import { CAPTURE_PHOTO, createPhoto, SMALL_PHOTO } from "../../test/photos";
import { setUpServer } from "../../test/set-up-server";
import { uploads } from "../uploads/uploads.table";

const IMAGE_FILE_NAMES = ["thumb.webp", "medium.webp", "large.webp", "source.jpg"];

const server = await setUpServer({ services: { logger: createLogger("silent") } });
const venue = await server.createVenue();

async function readRenditions(bytes) {
  const { url } = await venue.owner.uploadImage(bytes);
  return Promise.all(
    IMAGE_FILE_NAMES.map(async (fileName) =>
      sharp(await (await fetch(new URL(fileName, url))).arrayBuffer()).metadata(),
    ),
  );
}

/** Rewrites the size in a JPEG's frame header, which is all that the pixel limit reads. */
function declareJpegSize(jpeg, sidePx) {
  const bytes = Buffer.from(jpeg);
  const frameOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(sidePx, frameOffset + 5);
  bytes.writeUInt16BE(sidePx, frameOffset + 7);
  return bytes;
}

describe("uploads", () => {
  test("renditions are sized, and never enlarged", async () => {
    const renditions = await readRenditions(
      await createPhoto({ width: 1600, height: 400 }).toBuffer(),
    );
    expect(renditions.map(({ width }) => width)).toEqual([400, 800, 1400, 1600]);
  });

  test("orientation is applied and metadata is stripped", async () => {
    const photo = await sharp(SMALL_PHOTO)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 31/1 0/1" } })
      .toBuffer();
    for (const { width, height, exif, orientation } of await readRenditions(photo)) {
      expect({ width, height, exif, orientation }).toEqual({ width: 40, height: 60 });
    }
  });

  test("a logo keeps its transparency", async () => {
    const [thumbnail] = await readRenditions(
      await sharp(SMALL_PHOTO).ensureAlpha(0.5).png().toBuffer(),
    );
    expect(thumbnail.hasAlpha).toBe(true);
  });

  test.each([
    ["a CMYK JPEG", (image) => image.toColourspace("cmyk").jpeg()],
    [
      "a 16-bit grey PNG with alpha",
      (image) => image.ensureAlpha(0.5).toColourspace("grey16").png(),
    ],
    ["a WebP", (image) => image.webp()],
    ["an AVIF", (image) => image.avif({ effort: 0 })],
    ["a GIF", (image) => image.gif()],
    ["an image 1 px high", (image) => image.resize(5000, 1, { fit: "fill" }).png()],
  ])("accepts %s", async (_, encode) => {
    const [thumbnail] = await readRenditions(await encode(sharp(SMALL_PHOTO)).toBuffer());
    expect(thumbnail).toMatchObject({ format: "webp", space: "srgb" });
  });

  test.each([
    ["an empty file", 415, () => Buffer.alloc(0)],
    ["text", 415, () => Buffer.from("not an image")],
    [
      "an SVG",
      415,
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ["a truncated JPEG", 415, () => CAPTURE_PHOTO.subarray(0, CAPTURE_PHOTO.length / 2)],
    ["too many pixels", 413, () => declareJpegSize(SMALL_PHOTO, 9000)],
    ["too many bytes", 413, () => Buffer.alloc(LIMITS.uploadBytes + 1)],
  ])("refuses %s with %i", async (_, status, createBytes) => {
    expect((await venue.owner.sendFile(mediaApi.uploadImage, createBytes())).status).toBe(status);
  });

  test.each([
    ["application/json", "{}", 415],
    ["multipart/form-data", "no boundary", 400],
    [
      "multipart/form-data; boundary=x",
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
      400,
    ],
    [
      "multipart/form-data; boundary=x",
      '--x\r\nContent-Disposition: form-data; name="other"\r\n\r\n1\r\n--x--',
      422,
    ],
  ])("refuses a malformed %s body (%#)", async (contentType, data, status) => {
    const response = await venue.owner.sendRequest({
      method: "POST",
      url: "/media",
      data,
      headers: { "content-type": contentType },
    });
    expect(response.status).toBe(status);
  });

  test("files are public and immutable", async () => {
    const { thumbUrl } = await venue.owner.uploadImage(SMALL_PHOTO);
    expect((await fetch(thumbUrl)).headers.get("cache-control")).toBe(
      "public, max-age=31536000, immutable",
    );
  });

  test("a storage failure gets 503 and leaves nothing half written", async () => {
    const { id, owner } = await server.createVenue();
    const directoriesBefore = await readdir(server.storageDirectory);
    vi.spyOn(server.services.storage, "writeFile").mockRejectedValueOnce(
      new ServiceUnavailableError("File storage", "ENOSPC"),
    );
    expect((await owner.sendFile(mediaApi.uploadImage, SMALL_PHOTO)).status).toBe(503);
    expect(await readdir(server.storageDirectory)).toEqual(directoriesBefore);
    expect(await server.services.database.$count(uploads, eq(uploads.venueId, id))).toBe(0);
  });
});

describe("slots", () => {
  async function setUpSlots() {
    const { menu, product } = await venue.createMenuTree();
    const upload = await venue.owner.uploadImage(SMALL_PHOTO);
    return {
      product,
      upload,
      attachPhoto: (url = upload.url, id = randomUUID()) =>
        venue.owner.requestEndpoint(mediaApi.attachPhoto, {
          params: { id },
          body: { productId: product.id, url },
        }),
      readMedia: async () => (await venue.getSnapshot(menu.id)).media,
    };
  }

  test("simultaneous requests cannot add a fourth media item", async () => {
    const { attachPhoto, readMedia } = await setUpSlots();
    const responses = await Promise.all(Array.from({ length: 6 }, () => attachPhoto()));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409, 409, 409]);
    expect((await readMedia()).map(({ position }) => position)).toEqual([0, 1, 2]);
  });

  test("a repeated request adds one photo", async () => {
    const { upload, attachPhoto, readMedia } = await setUpSlots();
    const { body } = await attachPhoto();
    await attachPhoto(upload.url, body.id);
    expect(await readMedia()).toMatchObject([upload]);
  });

  test("a URL that is not an upload gets 422", async () => {
    const { attachPhoto } = await setUpSlots();
    expect(await attachPhoto(`${server.url}/health`)).toMatchObject({
      status: 422,
      body: { code: "unknown_upload" },
    });
  });

  test("a deletion moves the rest up in their chosen order", async () => {
    const { product, attachPhoto, readMedia } = await setUpSlots();
    const [first, second, third] = [
      (await attachPhoto()).body.id,
      (await attachPhoto()).body.id,
      (await attachPhoto()).body.id,
    ];
    await venue.owner.callEndpoint(mediaApi.reorderMedia, {
      params: product,
      body: { ids: [third, second, first] },
    });
    await venue.owner.callEndpoint(mediaApi.deleteMedia, { params: { id: third } });
    expect(await readMedia()).toMatchObject([
      { id: second, position: 0 },
      { id: first, position: 1 },
    ]);
  });

  test("a duplicated product keeps its photo after the source is deleted", async () => {
    const { product, upload, attachPhoto, readMedia } = await setUpSlots();
    await attachPhoto();
    const copy = await venue.owner.callEndpoint(productApi.duplicateProduct, {
      params: product,
      body: { id: randomUUID() },
    });
    await venue.owner.callEndpoint(productApi.deleteProduct, { params: product });
    expect(await readMedia()).toMatchObject([{ productId: copy.id, ...upload }]);
    expect((await fetch(upload.url)).status).toBe(200);
  });
});
