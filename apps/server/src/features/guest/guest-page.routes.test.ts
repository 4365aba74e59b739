import { randomUUID } from "node:crypto";
import { brotliDecompressSync, gunzipSync } from "node:zlib";
import { menuApi, tableApi } from "@cloche/domain";
import { eq } from "drizzle-orm";
import pg from "pg";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { runTransaction } from "../../infrastructure/database";
import { ITEMS_PER_SLICE } from "../../infrastructure/iterate-slices";
import { refuseConnections } from "../../test/refuse-connections";
import { setUpServer } from "../../test/set-up-server";
import { insertProducts } from "../products/products.repository";
import { products } from "../products/products.table";
import { writeVenue } from "../venues/venue-scope";
import { updateVenueRow } from "../venues/venues.service";
import { venues } from "../venues/venues.table";

const server = await setUpServer();

const BREAKFAST = { days: [0, 1, 2, 3, 4, 5, 6], from: "07:00", to: "11:00" };

const getPage = (url, headers = {}) => server.app.inject({ url, headers });

/** The page's `<main>`, without the messages that its script carries. */
const getContent = async (url) => /<main.*<\/main>/s.exec((await getPage(url)).body)[0];

const getLanguage = async (url, acceptLanguage) =>
  /<html lang="([^"]+)"/.exec((await getPage(url, { "accept-language": acceptLanguage })).body)[1];

function publishMenu(venue, productName, menuFields = {}, productFields = {}) {
  return venue.createMenuTree(
    { names: { en: productName }, ...productFields },
    { published: true, ...menuFields },
  );
}

async function createPublishedVenue(menuFields = {}, productFields = {}) {
  const venue = await server.createVenue();
  return {
    venue,
    url: `/m/${venue.slug}`,
    ...(await publishMenu(venue, "Risotto", menuFields, productFields)),
  };
}

describe("menu selection", () => {
  test("a table's code opens its own menu", async () => {
    const { venue } = await createPublishedVenue();
    const { menu } = await publishMenu(venue, "Negroni");
    const { code } = await venue.createTable(menu.id);
    expect(await getContent(`/t/${code}`)).toContain("Negroni");
  });

  test("a code typed in capitals opens the menu", async () => {
    const { venue, menu } = await createPublishedVenue();
    const { code } = await venue.createTable(menu.id);
    expect(await getContent(`/t/${code.toUpperCase()}`)).toContain("Risotto");
  });

  test("a table's page equals the venue's, so it holds no table's identity", async () => {
    const { venue, menu, url } = await createPublishedVenue();
    const { code } = await venue.createTable(menu.id);
    expect((await getPage(`/t/${code}`)).body).toBe((await getPage(url)).body);
  });

  test("a deleted table's code opens the venue's first menu", async () => {
    const { venue } = await createPublishedVenue();
    const table = await venue.createTable((await publishMenu(venue, "Negroni")).menu.id);
    await venue.owner.callEndpoint(tableApi.deleteTable, { params: { id: table.id } });
    expect(await getContent(`/t/${table.code}`)).toContain("Risotto");
  });

  test("a cached code follows its table to another menu", async () => {
    const { venue, menu } = await createPublishedVenue();
    const table = await venue.createTable(menu.id);
    await getPage(`/t/${table.code}`);
    const body = { menuId: (await publishMenu(venue, "Negroni")).menu.id };
    await venue.owner.callEndpoint(tableApi.putTable, { params: { id: table.id }, body });
    await expect.poll(() => getContent(`/t/${table.code}`)).toContain("Negroni");
  });

  test("a menu with nothing on gives way to one that has, and its tab says when it is served", async () => {
    const { venue, menu } = await createPublishedVenue({ schedule: BREAKFAST });
    await publishMenu(venue, "Negroni");
    const { code } = await venue.createTable(menu.id);
    server.clock.setTime("2027-01-08T19:00:00+01:00");
    const content = await getContent(`/t/${code}?lang=de`);
    expect(content).toContain("Negroni");
    expect(content).toMatch(/Serviert 0?7:00–11:00/);
  });

  test("an unlisted menu has a tab on its own tables only", async () => {
    const { venue, menu, url } = await createPublishedVenue();
    const unlisted = await publishMenu(venue, "Club sandwich", {
      name: "Room service",
      unlisted: true,
    });
    const { code } = await venue.createTable(unlisted.menu.id);
    expect(await getContent(`/t/${code}?menu=${menu.id}`)).toContain("Room service");
    expect(await getContent(url)).not.toContain("Room service");
  });

  test("the IDs of an unpublished menu and its product reveal nothing", async () => {
    const { venue, url } = await createPublishedVenue();
    const draft = await publishMenu(venue, "Truffle pasta", { published: false });
    const { body } = await getPage(`${url}?menu=${draft.menu.id}&dish=${draft.product.id}`);
    expect(body).not.toContain("Truffle pasta");
  });

  test("a product's URL finds its menu and describes the product to link previews", async () => {
    const { venue, url } = await createPublishedVenue();
    const { product } = await publishMenu(venue, "Tiramisu");
    const { body } = await getPage(`${url}?dish=${product.id}`);
    expect(body).toContain('<meta property="og:title" content="Tiramisu · Test Kitchen"');
  });

  test("malformed query parameters are ignored", async () => {
    const { url } = await createPublishedVenue();
    expect(await getContent(`${url}?lang=xx&lang=%00&menu=&dish=__proto__`)).toContain("Risotto");
  });
});

describe("language", async () => {
  const { url } = await createPublishedVenue({ languages: ["en", "de"] });

  test.each([
    ["the browser's", "", "de-AT,de;q=0.9", "de"],
    ["the browser's most preferred", "", "en;q=0.5,de;q=0.8", "de"],
    ["one that the menu is translated into", "", "ja,de;q=0.5", "de"],
    ["any supported browser language", "", "zh-TW", "zh-Hant"],
    ["the venue's, for an unsupported browser language", "", "sw", "en"],
    ["the lang parameter", "?lang=ar", "de", "ar"],
  ])("is %s", async (_title, query, acceptLanguage, expected) => {
    expect(await getLanguage(url + query, acceptLanguage)).toBe(expected);
  });

  test("a browser language that the menu lacks keeps its link after a switch", async () => {
    await getPage(`${url}?lang=en`);
    const { body } = await getPage(`${url}?lang=en`, { "accept-language": "ja" });
    expect(body).toContain('hreflang="ja"');
  });
});

describe("notices", () => {
  test.each(["/t/zzzzzzzzzz", "/m/nowhere", "/t/%00"])(
    "%s gets a page with status 404",
    async (url) => {
      const { statusCode, body } = await getPage(url);
      expect(statusCode).toBe(404);
      expect(body).toContain("We can’t find this menu");
    },
  );

  test("unpublishing replaces a cached menu with a notice", async () => {
    const { venue, menu, url } = await createPublishedVenue();
    await getPage(url);
    await venue.owner.callEndpoint(menuApi.putMenu, {
      params: { id: menu.id },
      body: { published: false },
    });
    await expect.poll(() => getContent(url)).toContain("The menu isn’t available");
  });

  test("an expired plan shows the venue's name and no product", async () => {
    const { venue, url } = await createPublishedVenue();
    await writeVenue(server.services, venue.id, (write) => updateVenueRow(write, { plan: "free" }));
    const { body } = await getPage(url);
    expect(body).toContain("Test Kitchen");
    expect(body).not.toContain("Risotto");
  });

  test("a deleted venue leaves the cache", async () => {
    const { venue, url } = await createPublishedVenue();
    await getPage(url);
    await server.services.database.delete(venues).where(eq(venues.id, venue.id));
    await expect.poll(async () => (await getPage(url)).statusCode).toBe(404);
  });
});

describe("cache", () => {
  test("a menu of several slices keeps every product, in order", async () => {
    const { venue, menu, product, url } = await createPublishedVenue();
    const copies = Array.from({ length: 2 * ITEMS_PER_SLICE }, (_, index) => ({
      ...product,
      id: randomUUID(),
      position: index + 1,
    }));
    await writeVenue(server.services, venue.id, (write) => insertProducts(write, menu.id, copies));
    const listedIds = (await getContent(url)).match(/(?<=class="product" id=")[^"]+/g);
    expect(listedIds).toEqual([product, ...copies].map(({ id }) => id));
  });

  test("a page expires at a schedule boundary", async () => {
    const { url } = await createPublishedVenue({}, { schedule: BREAKFAST });
    server.clock.setTime("2027-01-08T10:59:59+01:00");
    expect(await getContent(url)).toContain("Risotto");
    server.clock.setTime("2027-01-08T11:00:00+01:00");
    expect(await getContent(url)).toContain("Nothing is being served right now");
  });

  test("a page expires at soldOutUntil", async () => {
    const soldOutUntil = "2027-01-09T04:00:00+01:00";
    server.clock.setTime("2027-01-09T03:59:59+01:00");
    const { url } = await createPublishedVenue({}, { soldOut: true, soldOutUntil });
    expect(await getContent(url)).toContain("Sold out");
    server.clock.setTime(soldOutUntil);
    expect(await getContent(url)).not.toContain("Sold out");
  });

  test("a page expires at a campaign's endsAt", async () => {
    server.clock.setTime("2027-01-08T17:59:59Z");
    const { venue, menu, url } = await createPublishedVenue();
    const endsAt = "2027-01-08T18:00:00Z";
    await venue.createCampaign(menu.id, { title: "Happy hour", endsAt });
    expect(await getContent(url)).toContain("Happy hour");
    server.clock.setTime(endsAt);
    expect(await getContent(url)).not.toContain("Happy hour");
  });

  test("a revision that a failover lost and a later write reuses gets its own page", async () => {
    const { venue, product, url } = await createPublishedVenue();
    const { revision } = await venue.getVenue();
    async function renameAtRevision(name, newRevision) {
      await runTransaction(server.services.database, async (transaction) => {
        await transaction
          .update(products)
          .set({ names: { en: name } })
          .where(eq(products.id, product.id));
        await transaction
          .update(venues)
          .set({ revision: newRevision })
          .where(eq(venues.id, venue.id));
      });
    }
    await getPage(url);
    await renameAtRevision("Gnocchi", revision - 1);
    await expect.poll(() => getContent(url)).toContain("Gnocchi");
    await renameAtRevision("Polenta", revision);
    await expect.poll(() => getContent(url)).toContain("Polenta");
  });

  test("a poll gets 304 after a write that does not change the page", async () => {
    const { venue, menu, url } = await createPublishedVenue();
    const { etag } = (await getPage(url)).headers;
    const unlisted = await publishMenu(venue, "Negroni", { unlisted: true });
    await expect.poll(() => getContent(`${url}?menu=${unlisted.menu.id}`)).toContain("Negroni");
    expect((await getPage(`${url}?menu=${menu.id}`, { "if-none-match": etag })).statusCode).toBe(
      304,
    );
  });

  test("pages of a cached venue run no query besides the revision check", async () => {
    const { venue, menu, url } = await createPublishedVenue();
    const { code } = await venue.createTable(menu.id);
    await getPage(url);
    const query = vi.spyOn(pg.Client.prototype, "query");
    onTestFinished(() => query.mockRestore());
    await Promise.all([url, `${url}?lang=fr`, `/t/${code}`].map((path) => getPage(path)));
    expect(
      query.mock.calls.filter(([{ text }]) => !text.startsWith('select "id", "revision"')),
    ).toEqual([]);
  });

  test.each([
    ["gzip, deflate, br", brotliDecompressSync],
    ["gzip, br;q=0", gunzipSync],
  ])("Accept-Encoding %s gets the same page compressed", async (acceptEncoding, decompress) => {
    const { url } = await createPublishedVenue();
    const { rawPayload } = await getPage(url, { "accept-encoding": acceptEncoding });
    expect(decompress(rawPayload).toString()).toBe((await getPage(url)).body);
  });
});

describe("while the database is down", () => {
  async function blockDatabase() {
    const { logger } = server.services;
    const { level } = logger;
    logger.level = "silent";
    const allowConnections = await refuseConnections(server.databaseUrl);
    onTestFinished(async () => {
      await allowConnections();
      logger.level = level;
    });
  }

  test("a cached venue serves a table and a language that nobody has opened", async () => {
    const { venue, menu, url } = await createPublishedVenue();
    const { code } = await venue.createTable(menu.id);
    await getPage(url);
    await blockDatabase();
    expect(await getContent(`/t/${code}?lang=fr`)).toContain("Risotto");
  });

  test("an uncached venue gets a notice with status 503", async () => {
    const { url } = await createPublishedVenue();
    await blockDatabase();
    const { statusCode, body } = await getPage(url);
    expect(statusCode).toBe(503);
    expect(body).toContain("The menu isn’t available");
  });
});
