import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, afterEach, describe, expect, test } from "vitest";
import { FakeS3Server } from "../../../../dev/fakes/fake-s3-server";
import { openStorage } from "./open-storage";
import { createS3Storage } from "./s3-storage";
import { ServiceUnavailableError } from "./service-unavailable.error";

const BYTES = Buffer.from([0, 255, 10, 13]);

const s3Server = new FakeS3Server();
const s3Variables = await s3Server.startListening();
const directoryVariables = { STORAGE_DIRECTORY: await mkdtemp(join(tmpdir(), "cloche-storage-")) };
afterEach(() => {
  s3Server.state = "available";
});
afterAll(async () => {
  s3Server.close();
  await rm(directoryVariables.STORAGE_DIRECTORY, { recursive: true });
});

describe.each([
  ["a directory", await openStorage(directoryVariables)],
  ["a bucket", await openStorage(s3Variables)],
])("%s", (_, storage) => {
  test("returns the bytes that were written", async () => {
    await storage.writeFile("a/model.glb", BYTES);
    expect(await storage.readFile("a/model.glb")).toEqual(BYTES);
  });

  test("returns null for a missing file", async () => {
    expect(await storage.readFile("missing/model.glb")).toBeNull();
  });

  test("deletes one directory, and not another that starts with its name", async () => {
    const paths = ["b/1", "b/2", "bb/1"];
    for (const path of paths) await storage.writeFile(path, BYTES);
    await storage.deleteDirectory("b");
    const files = await Promise.all(paths.map((path) => storage.readFile(path)));
    expect(files).toEqual([null, null, BYTES]);
  });
});

test.each([
  ["no storage", {}, /STORAGE_DIRECTORY or S3_ENDPOINT/],
  ["both kinds", { ...s3Variables, ...directoryVariables }, /either STORAGE_DIRECTORY or/],
  ["a file as the directory", { STORAGE_DIRECTORY: import.meta.filename }, /STORAGE_DIRECTORY/],
  ["no endpoint", { ...s3Variables, S3_ENDPOINT: "" }, /S3_ENDPOINT is not set/],
  ["no secret key", { ...s3Variables, S3_SECRET_ACCESS_KEY: "" }, /SECRET_ACCESS_KEY is not set/],
  ["an unknown key", { ...s3Variables, S3_ACCESS_KEY_ID: "other" }, /InvalidAccessKeyId/],
  ["an unknown bucket", { ...s3Variables, S3_BUCKET: "other" }, /NoSuchBucket: check S3_BUCKET/],
])("%s stops the start", async (_, variables, expectedMessage) => {
  await expect(openStorage(variables)).rejects.toThrow(expectedMessage);
});

test("a process starts during an S3 outage, in which no file reads as missing", async () => {
  s3Server.state = "failing";
  const storage = await openStorage(s3Variables);
  await expect(storage.readFile("a/model.glb")).rejects.toThrow(ServiceUnavailableError);
});

test("a write to an unresponsive S3 server times out", async () => {
  s3Server.state = "unresponsive";
  const storage = createS3Storage({
    endpoint: s3Variables.S3_ENDPOINT,
    region: "us-east-1",
    bucket: s3Variables.S3_BUCKET,
    accessKeyId: s3Variables.S3_ACCESS_KEY_ID,
    secretAccessKey: s3Variables.S3_SECRET_ACCESS_KEY,
    timeoutMs: 50,
  });
  await expect(storage.writeFile("c/1", BYTES)).rejects.toThrow(ServiceUnavailableError);
});
