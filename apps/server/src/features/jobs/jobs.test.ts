import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { jobApi, mediaApi, menuApi, productApi } from "@cloche/domain";
import { and, eq, sql } from "drizzle-orm";
import { afterEach, describe, expect, test, vi } from "vitest";
import { createLogger } from "../../infrastructure/logger";
import { CAPTURE_PHOTO, createPhoto } from "../../test/photos";
import { setUpServer } from "../../test/set-up-server";
import { uploads } from "../uploads/uploads.table";
import { generationLedger } from "./ledger.table";
import { runModelJob } from "./model.jobs";

const server = await setUpServer({ services: { logger: createLogger("silent") } });
const { database } = server.services;
await server.startWorker({ pollingIntervalMs: 50, maintenanceIntervalSeconds: 1 });
afterEach(() => vi.restoreAllMocks());

async function setUpCapture(venueFields = {}) {
  const venue = await server.createVenue(venueFields);
  const { menu, product } = await venue.createMenuTree();
  const { url } = await venue.owner.uploadImage(CAPTURE_PHOTO);
  const createBody = (fields = {}) => ({
    id: randomUUID(),
    productId: product.id,
    photoUrls: [url, url, url],
    ...fields,
  });
  const getJob = (job) => venue.owner.callEndpoint(jobApi.getJob, { params: job });
  return {
    venue,
    menu,
    product,
    url,
    getJob,
    sendJob: (fields?) =>
      venue.owner.requestEndpoint(jobApi.createJob, { body: createBody(fields) }),
    createJob: (fields?) =>
      venue.owner.callEndpoint(jobApi.createJob, { body: createBody(fields) }),
    finishJob: (job, result?) => {
      server.modelGenerator.finishJob(job.id, result);
      return getJob(job);
    },
    attachPhoto: () =>
      venue.owner.requestEndpoint(mediaApi.attachPhoto, {
        params: { id: randomUUID() },
        body: { productId: product.id, url },
      }),
    getMedia: async () => (await venue.getSnapshot(menu.id)).media,
  };
}

async function listLedgerKinds(jobId) {
  const rows = await database
    .select()
    .from(generationLedger)
    .where(eq(generationLedger.jobId, jobId));
  return rows.map(({ kind }) => kind).sort();
}

async function getQueueState(jobId) {
  const { rows } = await database.execute(
    sql`select state from pgboss.job where name = 'model' and data->>'jobId' = ${jobId}`,
  );
  return rows[0]?.state;
}

describe("submitting", () => {
  test("spends the allowance before credits, then refuses", async () => {
    const { venue, createJob, sendJob } = await setUpCapture({ genUsed: 5, credits: 1 });
    expect(await createJob()).toMatchObject({ status: "pending", source: "allowance" });
    expect(await createJob()).toMatchObject({ source: "credit" });
    expect(await sendJob()).toMatchObject({ status: 402, body: { code: "no_generations_left" } });
    expect(await venue.getVenue()).toMatchObject({ genUsed: 6, credits: 0 });
  });

  test("credits are unusable without Premium", async () => {
    const { sendJob } = await setUpCapture({ plan: "free", credits: 3 });
    expect((await sendJob()).body).toMatchObject({
      code: "premium_required",
      details: { feature: "generation" },
    });
  });

  test("a repeated id charges once", async () => {
    const { venue, createJob } = await setUpCapture();
    const id = randomUUID();
    const jobs = await Promise.all([createJob({ id }), createJob({ id }), createJob({ id })]);
    expect(new Set(jobs.map(({ mediaId }) => mediaId)).size).toBe(1);
    expect(await venue.getVenue()).toMatchObject({ genUsed: 1 });
  });

  test("twenty simultaneous submissions with one generation left start one job", async () => {
    const { venue, sendJob, getMedia } = await setUpCapture({ genUsed: 5 });
    const responses = await Promise.all(Array.from({ length: 20 }, () => sendJob()));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(402)]);
    expect(await getMedia()).toHaveLength(1);
    expect(await venue.getVenue()).toMatchObject({ genUsed: 6 });
  });

  test.each([
    ["photo_too_small", { width: 1400, height: 1023 }],
    ["photo_blurry", { isBlurry: true }],
  ])("refuses with %s, names the angle and charges nothing", async (code, photoOptions) => {
    const { venue, url, sendJob } = await setUpCapture();
    const badPhoto = await venue.owner.uploadImage(await createPhoto(photoOptions).toBuffer());
    const response = await sendJob({ photoUrls: [url, badPhoto.url, url] });
    expect(response).toMatchObject({ status: 422, body: { code, details: { angle: "oblique" } } });
    expect(await venue.getVenue()).toMatchObject({ genUsed: 0 });
  });

  test("a pending model holds its media slot", async () => {
    const { venue, createJob, sendJob, attachPhoto } = await setUpCapture();
    await Promise.all([attachPhoto(), attachPhoto(), createJob()]);
    expect((await attachPhoto()).body).toMatchObject({ code: "media_limit_exceeded" });
    expect((await sendJob()).body).toMatchObject({ code: "media_limit_exceeded" });
    expect(await venue.getVenue()).toMatchObject({ genUsed: 1 });
  });

  test("a retry takes the position of the failed slot", async () => {
    const { createJob, finishJob, attachPhoto, getMedia } = await setUpCapture();
    const failedJob = await finishJob(await createJob(), "generation_failed");
    await Promise.all([attachPhoto(), attachPhoto()]);
    const job = await createJob({
      replacesMediaId: failedJob.mediaId,
      photoUrls: failedJob.photoUrls,
    });
    expect(await getMedia()).toMatchObject([
      { id: job.mediaId, position: 0 },
      { kind: "photo" },
      { kind: "photo" },
    ]);
  });

  test("a retry cannot replace a slot that has not failed", async () => {
    const { sendJob, attachPhoto } = await setUpCapture();
    const photo = await attachPhoto();
    expect((await sendJob({ replacesMediaId: photo.body.id })).status).toBe(409);
  });
});

describe("running", () => {
  test("the fake generator is ready after 2 polls", async () => {
    const { createJob, getJob } = await setUpCapture();
    const job = await createJob();
    const polls = [await getJob(job), await getJob(job), await getJob(job)];
    expect(polls.map(({ status }) => status === "ready")).toEqual([false, false, true]);
  });

  test("reports the stage and progress", async () => {
    const { createJob, getJob } = await setUpCapture();
    vi.spyOn(server.modelGenerator, "recordPoll").mockReturnValue();
    const job = await createJob();
    await expect
      .poll(() => getJob(job))
      .toMatchObject({ status: "processing", stage: "shape", progress: 0.5 });
  });

  test("a finished job serves a GLB, a USDZ and a poster", async () => {
    const { createJob, finishJob, getMedia } = await setUpCapture();
    const job = await finishJob(await createJob({ capture: { dishWidthCm: 27 } }));
    const [model] = await getMedia();
    expect(model).toMatchObject({ status: "ready", url: job.modelUrl, isTrueSize: true });
    const responses = await Promise.all(
      [model.url, model.usdzUrl, model.thumbUrl].map((url) => fetch(url)),
    );
    expect(responses.map(({ headers }) => headers.get("content-type"))).toEqual([
      "model/gltf-binary",
      "model/vnd.usdz+zip",
      "image/webp",
    ]);
  });

  test("the worker's result raises the venue's revision", async () => {
    const { venue, createJob, finishJob, getMedia } = await setUpCapture();
    const job = await createJob();
    await expect.poll(getMedia).toMatchObject([{ status: "processing" }]);
    const { revision } = await venue.getVenue();
    await finishJob(job);
    expect(await venue.getVenue()).toMatchObject({ revision: revision + 1 });
  });

  test("an attempt that never reports back, as after a killed worker, is retried", async () => {
    const { createJob, finishJob } = await setUpCapture();
    const generateModel = vi.spyOn(server.modelGenerator, "generateModel");
    const id = randomUUID();
    generateModel.mockReturnValue(new Promise(() => {}));
    const job = await createJob({ id });
    await expect.poll(() => generateModel.mock.calls.map(([{ jobId }]) => jobId)).toContain(id);
    generateModel.mockRestore();

    await database.execute(
      sql`update pgboss.job set started_on = started_on - expire_in where data->>'jobId' = ${id}`,
    );
    expect(await finishJob(job)).toMatchObject({ status: "ready" });
    expect(await listLedgerKinds(id)).toEqual(["charge"]);
  });

  test("attempts that run side by side store one model", async () => {
    const { venue, createJob, finishJob } = await setUpCapture();
    const job = await createJob();
    const reference = { venueId: venue.id, jobId: job.id };
    await Promise.all([
      runModelJob(server.services, reference),
      runModelJob(server.services, reference),
      finishJob(job),
    ]);
    await expect.poll(() => getQueueState(job.id)).toBe("completed");
    expect(
      await database.$count(uploads, and(eq(uploads.venueId, venue.id), eq(uploads.kind, "model"))),
    ).toBe(1);
  });
});

describe("failing", () => {
  test.each([
    ["allowance", { genUsed: 2, credits: 1 }],
    ["credit", { genUsed: 6, credits: 1 }],
  ])("refunds to the %s that was charged", async (source, balance) => {
    const { venue, createJob, finishJob } = await setUpCapture(balance);
    const job = await finishJob(await createJob(), "no_dish_found");
    expect(job).toMatchObject({ source, status: "failed", error: "no_dish_found" });
    expect(await venue.getVenue()).toMatchObject(balance);
  });

  test("the product keeps its photos, and the slot has the reason", async () => {
    const { createJob, finishJob, attachPhoto, getMedia } = await setUpCapture();
    await attachPhoto();
    await finishJob(await createJob(), "dish_cut_off");
    expect(await getMedia()).toMatchObject([
      { kind: "photo", status: "ready" },
      { status: "failed", error: "dish_cut_off" },
    ]);
  });

  test("attempts that fail side by side refund once", async () => {
    const { venue, createJob, finishJob } = await setUpCapture({ genUsed: 3 });
    const job = await createJob();
    const reference = { venueId: venue.id, jobId: job.id };
    await Promise.all([
      runModelJob(server.services, reference),
      runModelJob(server.services, reference),
      finishJob(job, "model_mismatch"),
    ]);
    expect(await listLedgerKinds(job.id)).toEqual(["charge", "refund"]);
    expect(await venue.getVenue()).toMatchObject({ genUsed: 3 });
  });

  test("a refund for an earlier period adds nothing to the current one", async () => {
    server.clock.setTime("2027-01-01T12:00:00Z");
    const { venue, createJob, finishJob } = await setUpCapture({ genUsed: 5 });
    const earlierJob = await createJob();
    server.clock.setTime("2027-02-01T12:00:00Z");
    await createJob();
    await finishJob(earlierJob, "no_dish_found");
    expect(await venue.getVenue()).toMatchObject({
      genUsed: 1,
      genPeriodStart: "2027-01-31T12:00:00.000Z",
    });
  });

  test("a job whose every attempt crashes is failed and refunded", async () => {
    const { venue, createJob, finishJob } = await setUpCapture();
    expect(await finishJob(await createJob(), "crash")).toMatchObject({
      status: "failed",
      error: "generation_failed",
    });
    expect(await venue.getVenue()).toMatchObject({ genUsed: 0 });
  });
});

test.each([
  ["slot", mediaApi.deleteMedia, ({ job }) => job.mediaId],
  ["product", productApi.deleteProduct, ({ job }) => job.productId],
  ["menu", menuApi.deleteMenu, ({ menu }) => menu.id],
])(
  "deleting the %s during the job refunds it and leaves no job or model",
  async (_, endpoint, getId) => {
    const { venue, menu, createJob, sendJob, getMedia } = await setUpCapture();
    const job = await createJob();
    await expect.poll(getMedia).toMatchObject([{ status: "processing" }]);
    const directoriesBefore = await readdir(server.storageDirectory);

    await venue.owner.callEndpoint(endpoint, { params: { id: getId({ job, menu }) } });
    server.modelGenerator.finishJob(job.id);
    await expect.poll(() => getQueueState(job.id)).toBe("completed");

    expect((await sendJob({ id: job.id })).status).toBe(410);
    expect(await venue.getVenue()).toMatchObject({ genUsed: 0 });
    expect(await database.$count(uploads, eq(uploads.venueId, venue.id))).toBe(1);
    expect(await readdir(server.storageDirectory)).toEqual(directoriesBefore);
  },
);
