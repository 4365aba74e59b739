import { randomUUID } from "node:crypto";
import { addDays, analyticsApi, EVENT_LIMITS, productApi } from "@cloche/domain";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { beforeEach, describe, expect, test } from "vitest";
import { createLogger } from "../../infrastructure/logger";
import { setUpServer } from "../../test/set-up-server";
import { deleteOldEvents } from "./events.jobs";
import { ADDRESS_LIMIT } from "./events.routes";
import { recordEvents } from "./events.service";
import { events } from "./events.table";

const TODAY = "2030-03-31";

const logLines = [];
const logger = createLogger("info", { write: (line) => logLines.push(line) });
const server = await setUpServer({ services: { logger } });
const { database } = server.services;

let venue, menu, category, product;

beforeEach(async () => {
  server.clock.setTime(`${TODAY}T12:00:34Z`);
  venue = await server.createVenue();
  ({ menu, category, product } = await venue.createMenuTree({}, { published: true }));
});

function createEvent(fields) {
  return { venueId: venue.id, menuId: menu.id, lang: "en", type: "view", ...fields };
}

function sendEvents(...batch) {
  return server.anonymous.requestEndpoint(analyticsApi.sendEvents, {
    body: { events: batch.map(createEvent) },
  });
}

function createSearch(query, resultCount = 0) {
  return { type: "search", query, resultCount };
}

function getReport(query = {}) {
  return venue.manager.callEndpoint(analyticsApi.getReport, {
    query: { from: TODAY, to: TODAY, ...query },
  });
}

function listStoredEvents() {
  return database.select().from(events).where(eq(events.venueId, venue.id));
}

describe("POST /events", () => {
  test("stores only the event's own fields, at the minute of the server's clock", async () => {
    await sendEvents({ at: "2001-01-01T00:00:00Z", visitorId: "abc", query: "stray" });
    expect(await listStoredEvents()).toEqual([
      createEvent({
        productId: null,
        query: null,
        resultCount: null,
        at: new Date(`${TODAY}T12:00Z`),
      }),
    ]);
  });

  test.each([
    ["one event alone", (event) => event],
    ["an array of events", (event) => [event]],
  ])("accepts %s", async (_description, createBody) => {
    const body = createBody(createEvent(createSearch("xyz")));
    await server.anonymous.callEndpoint(analyticsApi.sendEvents, { body });
    expect(await listStoredEvents()).toMatchObject([{ query: "xyz" }]);
  });

  test("logs nothing", async () => {
    await sendEvents({});
    expect(logLines.join()).toContain("/products/:id");
    expect(logLines.join()).not.toContain("/events");
  });

  test.each([
    ["ada@example.com", 0],
    ["ａｄａ＠ｅｘａ", 0],
    ["+49 (30) 231-25 401", 0],
    ["call ٠٣٠٢٣١٢٥", 0],
    ["barolo 2016", 1],
    ["0.75 l", 1],
  ])("counts the query %j %i times", async (query, acceptedCount) => {
    await sendEvents(createSearch(query));
    expect(await listStoredEvents()).toHaveLength(acceptedCount);
  });

  test("drops the events of what the venue has not published, and counts the rest", async () => {
    const foreign = await (await server.createVenue()).createMenuTree({}, { published: true });
    const draft = await venue.createMenu();
    const { body } = await sendEvents(
      { menuId: foreign.menu.id },
      { menuId: draft.id },
      { type: "item_view", productId: foreign.product.id },
      { type: "item_view", productId: product.id },
    );
    expect(body).toEqual({ acceptedCount: 1 });
  });

  test("refuses a batch for two venues", async () => {
    expect((await sendEvents({}, { venueId: randomUUID() })).status).toBe(422);
  });

  test("refuses a batch over the size limit", async () => {
    expect((await sendEvents(...Array(EVENT_LIMITS.batchSize + 1).fill({}))).status).toBe(422);
  });

  test("refuses an address over the rate limit", async () => {
    const body = {
      events: Array(EVENT_LIMITS.batchSize).fill(createEvent({ menuId: randomUUID() })),
    };
    const statuses = [];
    for (let count = 0; count <= ADDRESS_LIMIT.maxCount; count += body.events.length) {
      const request = { method: "POST", url: "/events", body, remoteAddress: "127.0.0.2" };
      statuses.push((await server.app.inject(request)).statusCode);
    }
    expect(statuses.slice(-2)).toEqual([200, 429]);
  });
});

describe("GET /analytics", () => {
  test("counts searches with no result regardless of case and spacing", async () => {
    await sendEvents(createSearch(" Oat  Milk"), createSearch("oat milk"), createSearch("rice", 1));
    expect((await getReport()).noResultSearches).toEqual([{ query: "oat milk", count: 2 }]);
  });

  test("compares with the previous range over completed days only", async () => {
    const batch = [-3, -2, -2, -1, 0].map((dayOffset) =>
      createEvent({ at: new Date(addDays(TODAY, dayOffset)) }),
    );
    await recordEvents(database, await venue.getVenue(), batch);
    expect(await getReport({ from: addDays(TODAY, -1) })).toMatchObject({
      totals: { views: 2 },
      comparableTotals: { views: 1 },
      previous: { totals: { views: 3 }, comparableTotals: { views: 1 } },
    });
  });

  test("finds a frequent search among many rare ones", async () => {
    const queries = ["rare 5", ...Array.from({ length: 500 }, (_, index) => `rare ${index}`)];
    const batch = queries.map((query) =>
      createEvent({ ...createSearch(query), at: server.clock.now() }),
    );
    await recordEvents(database, await venue.getVenue(), batch);
    expect((await getReport()).noResultSearches[0]).toEqual({ query: "rare 5", count: 2 });
  });

  test("lists as unopened only the products that guests can see", async () => {
    await venue.createProduct(category.id, { names: { en: "Soup" } });
    await venue.createProduct(category.id, { hidden: true });
    await venue.createMenuTree();
    await sendEvents({ type: "item_view", productId: product.id });
    expect(await getReport()).toMatchObject({
      unopenedProducts: [{ name: "Soup" }],
      unopenedProductCount: 1,
    });
  });

  test("leaves a deleted product out of the ranking", async () => {
    await sendEvents({ type: "item_view", productId: product.id });
    await venue.owner.callEndpoint(productApi.deleteProduct, { params: { id: product.id } });
    expect(await getReport()).toMatchObject({ totals: { itemViews: 1 }, topProducts: [] });
  });

  test.each([
    ["2030-01-02", "2030-01-01"],
    ["2028-01-01", "2030-01-01"],
    ["2030-02-30", "2030-03-05"],
  ])("refuses the range from %s to %s", async (from, to) => {
    expect(
      (await venue.owner.requestEndpoint(analyticsApi.getReport, { query: { from, to } })).status,
    ).toBe(422);
  });
});

test("deleting events older than 90 days changes no report", async () => {
  await sendEvents({});
  server.clock.setTime(`${addDays(TODAY, 91)}T12:00Z`);
  await sendEvents({ lang: "de" });
  await deleteOldEvents(server.services);
  expect(await listStoredEvents()).toMatchObject([{ lang: "de" }]);
  expect((await getReport()).totals.views).toBe(1);
});

describe.each(["Europe/Berlin", "Asia/Kathmandu"])("in %s", (timeZone) => {
  const toCounts = (rows, keyField, countField = "count") =>
    Object.fromEntries(
      rows.filter((row) => row[countField] > 0).map((row) => [row[keyField], row[countField]]),
    );

  /** Counts stored events with PostgreSQL's own time zone rules. */
  async function countEvents({ from, to, menuId }, key, condition) {
    const { rows } = await database.$client.query(
      `select ${key} as key, count(*)::int from events, timezone($2, at) as local_time
       where venue_id = $1 and local_time::date between $3 and $4
         and menu_id = coalesce($5, menu_id) and ${condition} group by 1`,
      [venue.id, timeZone, from, to, menuId],
    );
    return toCounts(rows, "key");
  }

  async function expectReportToMatchEvents(query) {
    const report = await getReport(query);
    const { views, itemViews, modelViews, arViews, searches } = report.totals;
    expect({
      view: 0,
      item_view: 0,
      model_view: 0,
      ar_view: 0,
      search: 0,
      ...(await countEvents(query, "type", "true")),
    }).toEqual({
      view: views,
      item_view: itemViews,
      model_view: modelViews,
      ar_view: arViews,
      search: searches,
    });

    for (const traffic of [report, report.previous]) {
      const countViews = (key) => countEvents({ ...query, ...traffic }, key, "type = 'view'");
      expect(toCounts(traffic.views, "date")).toEqual(await countViews("local_time::date::text"));
      expect(toCounts(traffic.peakHours, "hour")).toEqual(
        await countViews("extract(hour from local_time)"),
      );
    }
    expect(toCounts(report.languages, "lang")).toEqual(
      await countEvents(query, "lang", "type = 'view'"),
    );
    expect(toCounts(report.noResultSearches, "query")).toEqual(
      await countEvents(query, "query", "result_count = 0"),
    );
    for (const kind of ["item", "model", "ar"]) {
      const counts = await countEvents(query, "product_id", `type = '${kind}_view'`);
      for (const entry of report.topProducts)
        expect(entry[`${kind}Views`]).toBe(counts[entry.productId] ?? 0);
      if (kind === "item") expect(report.topProducts).toHaveLength(Object.keys(counts).length);
    }
  }

  test("the report equals a plain count of the events, after concurrent batches", async () => {
    venue = await server.createVenue({ timeZone });
    const trees = [await venue.createMenuTree(), await venue.createMenuTree()];
    const instant = fc.date({
      min: new Date("2030-02-20"),
      max: new Date("2030-05-10"),
      noInvalidDate: true,
    });
    const event = fc.constantFrom(...trees).chain((tree) => {
      const fields = fc.oneof(
        fc.constant({ type: "view" }),
        fc
          .constantFrom("item_view", "model_view", "ar_view")
          .map((type) => ({ type, productId: tree.product.id })),
        fc
          .tuple(fc.constantFrom("xyz", "view", '{a,"b"}'), fc.nat(1))
          .map((pair) => createSearch(...pair)),
      );
      return fc
        .tuple(fields, instant, fc.constantFrom("en", "de"))
        .map(([rest, at, lang]) => createEvent({ ...rest, at, lang, menuId: tree.menu.id }));
    });
    const query = fc
      .tuple(fc.nat(80), fc.nat(80), fc.constantFrom(undefined, trees[0].menu.id))
      .map(([start, length, menuId]) => {
        const from = addDays("2030-02-15", start);
        return { from, to: addDays(from, length), menuId };
      });
    const batches = fc.array(fc.array(event, { minLength: 8 }), { minLength: 3, maxLength: 3 });

    await fc.assert(
      fc.asyncProperty(batches, query, async (generatedBatches, generatedQuery) => {
        await Promise.all(
          generatedBatches.map((batch) =>
            recordEvents(database, { id: venue.id, timeZone }, batch),
          ),
        );
        await expectReportToMatchEvents(generatedQuery);
      }),
      // Events accumulate from run to run, so a failure cannot be shrunk.
      { seed: 1, numRuns: 20, endOnFailure: true, unbiased: true },
    );
  });
});
