import { randomUUID } from "node:crypto";
import { jobApi, mediaApi, productApi, sessionApi, venueApi } from "@cloche/domain";
import { getTableName, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { describe, expect, onTestFinished, test } from "vitest";
import { enqueueDueJobs } from "../../infrastructure/queue-schedule";
import { CAPTURE_PHOTO, SMALL_PHOTO } from "../../test/photos";
import { setUpServer } from "../../test/set-up-server";
import { runDailyMaintenance, runHourlyMaintenance } from "./maintenance.jobs";
import { dailyMaintenanceQueue } from "./maintenance.queue";
import { UPLOAD_REFERENCES } from "./unreferenced-uploads.service";

const POLL_OPTIONS = { timeout: 30_000 };

const server = await setUpServer();
const { database, rateLimiter } = server.services;

async function startWorker() {
  const worker = await server.startWorker();
  onTestFinished(() => worker.close());
}

function runMaintenanceAfterDays(dayCount) {
  server.clock.setTime(new Date(Date.now() + dayCount * 86_400_000).toISOString());
  return runDailyMaintenance(server.services);
}

async function countRows(tableName, venue) {
  const query = sql`select from ${sql.identifier(tableName)} where venue_id = ${venue.id}`;
  return (await database.execute(query)).rowCount;
}

describe("an upload", () => {
  async function createUpload() {
    const venue = await server.createVenue();
    const { product } = await venue.createMenuTree();
    const { url } = await venue.owner.uploadImage(SMALL_PHOTO);
    const attachPhoto = () =>
      venue.owner.callEndpoint(mediaApi.attachPhoto, {
        params: { id: randomUUID() },
        body: { productId: product.id, url },
      });
    return { venue, url, attachPhoto };
  }

  test("is deleted with its files after 30 days with no reference", async () => {
    const { venue, url } = await createUpload();
    await runMaintenanceAfterDays(0);
    await runMaintenanceAfterDays(29);
    expect(await countRows("uploads", venue)).toBe(1);
    await runMaintenanceAfterDays(30);
    expect(await countRows("uploads", venue)).toBe(0);
    await startWorker();
    await expect.poll(async () => (await fetch(url)).status, POLL_OPTIONS).toBe(404);
  });

  test("is kept at any age while a product shows it", async () => {
    const { venue, attachPhoto } = await createUpload();
    await attachPhoto();
    await runMaintenanceAfterDays(0);
    await runMaintenanceAfterDays(400);
    expect(await countRows("uploads", venue)).toBe(1);
  });

  test("gets 30 new days after a reference that lasted only between two runs", async () => {
    const { venue, attachPhoto } = await createUpload();
    await runMaintenanceAfterDays(0);
    await runMaintenanceAfterDays(29);
    await venue.owner.callEndpoint(mediaApi.deleteMedia, { params: await attachPhoto() });
    await runMaintenanceAfterDays(30);
    await runMaintenanceAfterDays(59);
    expect(await countRows("uploads", venue)).toBe(1);
  });

  test("has no foreign key that UPLOAD_REFERENCES lacks", async () => {
    const { rows } = await database.execute(`
      select conrelid::regclass || '.' || attname as name from pg_constraint
      join pg_attribute on attrelid = conrelid and attnum = any(conkey)
      where confrelid = 'uploads'::regclass`);
    const listedNames = UPLOAD_REFERENCES.map(
      ({ table, name }) => `${getTableName(table)}.${toSnakeCase(name)}`,
    );
    expect(listedNames.sort()).toEqual(rows.map(({ name }) => name).sort());
  });
});

describe("idempotency keys", () => {
  async function sendWrites(client, writeCount) {
    for (let index = 0; index < writeCount; index++) {
      server.clock.setTime(new Date(Date.now() + index * 1000).toISOString());
      await client.requestEndpoint(
        venueApi.updateVenue,
        { body: {} },
        { "idempotency-key": randomUUID() },
      );
    }
  }

  test("are deleted after 30 days, except a session's last 20", async () => {
    const venue = await server.createVenue();
    await sendWrites(venue.owner, 25);
    await runMaintenanceAfterDays(29);
    expect(await countRows("idempotency_keys", venue)).toBe(25);
    await runMaintenanceAfterDays(31);
    expect(await countRows("idempotency_keys", venue)).toBe(20);
  });

  test("still stop the replay of a phone that was offline for two years", async () => {
    const venue = await server.createVenue();
    const { menu, product } = await venue.createMenuTree({ price: "10.00" });
    const body = { productIds: [product.id], action: { type: "adjustPrices", percent: 10 } };
    const headers = { "idempotency-key": randomUUID() };
    await venue.manager.requestEndpoint(productApi.applyBulkAction, { body }, headers);
    await sendWrites(venue.owner, 25);
    await runMaintenanceAfterDays(730);
    await venue.manager.requestEndpoint(productApi.applyBulkAction, { body }, headers);
    expect((await venue.getSnapshot(menu.id)).products[0].price).toBe("11.00");
  });
});

describe("hourly maintenance", () => {
  test("deletes an expired session and keeps a valid one", async () => {
    const venue = await server.createVenue();
    const isStaff = sql`user_id = ${venue.logins.staff.userId}`;
    await database.execute(sql`update sessions set expires_at = '2020-01-01' where ${isStaff}`);
    await runHourlyMaintenance(server.services);
    expect((await database.execute(sql`select from sessions where ${isStaff}`)).rowCount).toBe(0);
    expect((await venue.owner.requestEndpoint(sessionApi.getCurrentUser)).status).toBe(200);
  });

  test("deletes an ended rate limit and keeps a running one", async () => {
    await rateLimiter.consumeQuota({ name: "running", maxCount: 1, windowSeconds: 3600 }, "key");
    await database.execute(
      sql`insert into rate_limits values ('ended', 1, ${Date.now() - 60_000})`,
    );
    await runHourlyMaintenance(server.services);
    const { rows } = await database.execute(
      "select key from rate_limits where key ~ '^(ended|running)'",
    );
    expect(rows).toEqual([{ key: expect.stringMatching(/^running/) }]);
  });

  test("is started by a worker that finds its schedule overdue", async () => {
    await database.execute("insert into rate_limits values ('overdue', 1, 0)");
    await database.execute(`
      insert into queue_schedules values ('hourly-maintenance', '2020-01-01')
      on conflict (queue_name) do update set last_due_at = excluded.last_due_at`);
    await startWorker();
    const countOverdueRows = async () =>
      (await database.execute("select from rate_limits where key = 'overdue'")).rowCount;
    await expect.poll(countOverdueRows, POLL_OPTIONS).toBe(0);
  });

  test("refunds the 3D job that no queue holds, and not the one that is queued", async () => {
    const venue = await server.createVenue();
    const { product } = await venue.createMenuTree();
    const { url } = await venue.owner.uploadImage(CAPTURE_PHOTO);
    const [abandonedId, queuedId] = [randomUUID(), randomUUID()];
    for (const id of [abandonedId, queuedId]) {
      const body = { id, productId: product.id, photoUrls: [url, url, url] };
      await venue.owner.callEndpoint(jobApi.createJob, { body });
    }
    await database.execute(sql`delete from pgboss.job where data ->> 'jobId' = ${abandonedId}`);
    await database.execute("update pgboss.job set start_after = 'infinity' where name = 'model'");

    await runHourlyMaintenance(server.services);
    const { rows } = await database.execute(
      "select data from pgboss.job where name = 'failed-model'",
    );
    expect(rows).toEqual([{ data: { venueId: venue.id, jobId: abandonedId } }]);
    await startWorker();
    await expect.poll(() => venue.getVenue(), POLL_OPTIONS).toMatchObject({ genUsed: 1 });
  });
});

describe("a daily schedule at 04:50", () => {
  /** Returns how many jobs three workers enqueue, when all check the schedule at each of `times`. */
  async function countEnqueuedJobs(times) {
    const definitions = [{ ...dailyMaintenanceQueue, name: randomUUID() }];
    let jobCount = 0;
    const queue = { enqueueJob: async () => void jobCount++ };
    for (const time of times) {
      const now = new Date(time);
      await Promise.all([1, 2, 3].map(() => enqueueDueJobs(database, queue, definitions, now)));
    }
    return jobCount;
  }

  test.each([
    ["enqueues nothing before its time", ["2030-01-01T12:00Z", "2030-01-02T04:49Z"], 0],
    ["enqueues once", ["2030-01-02T04:49Z", "2030-01-02T04:51Z", "2030-01-02T04:52Z"], 1],
    ["makes up once for days without a worker", ["2030-01-01T12:00Z", "2030-01-05T12:00Z"], 1],
  ])("%s", async (_, times, expectedCount) => {
    expect(await countEnqueuedJobs(times)).toBe(expectedCount);
  });
});
