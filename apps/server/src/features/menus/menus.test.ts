import { randomUUID } from "node:crypto";
import {
  campaignApi,
  categoryApi,
  designApi,
  duplicateMenuSnapshot,
  LIMITS,
  mediaApi,
  menuApi,
  productApi,
  tableApi,
  venueApi,
} from "@cloche/domain";
import { describe, expect, test } from "vitest";
import { SMALL_PHOTO } from "../../test/photos";
import { setUpServer } from "../../test/set-up-server";
import { findTableCodeTarget } from "../tables/tables.service";
import { writeVenue } from "../venues/venue-scope";
import { updateVenueRow } from "../venues/venues.service";

const server = await setUpServer();

function setPlan(venue, plan) {
  return writeVenue(server.services, venue.id, (write) => updateVenueRow(write, { plan }));
}

async function listMenus(venue) {
  return (await venue.staff.callEndpoint(menuApi.listMenus)).menus;
}

async function createFullMenu() {
  const venue = await server.createVenue();
  const { menu, category, product } = await venue.createMenuTree(
    {},
    { published: true, languages: ["de"] },
  );
  const { url } = await venue.owner.uploadImage(SMALL_PHOTO);
  const putRecord = (endpoint, body, id = randomUUID()) =>
    venue.owner.callEndpoint(endpoint, { params: { id }, body });
  return {
    venue,
    url,
    menu,
    category,
    product,
    design: await putRecord(designApi.updateDesign, { layout: "grid", logoUrl: url }, menu.id),
    photo: await putRecord(mediaApi.attachPhoto, { productId: product.id, url }),
    campaign: await putRecord(campaignApi.putCampaign, {
      menuId: menu.id,
      title: "Happy hour",
      endsAt: "2030-01-01T20:00:00+01:00",
      categoryId: category.id,
      imageUrl: url,
    }),
  };
}

describe("plans", () => {
  test("simultaneous requests cannot pass the free plan's limits", async () => {
    const venue = await server.createVenue({ plan: "free" });
    async function createSimultaneously(endpoint, body, feature) {
      const responses = await Promise.all(
        Array.from({ length: 8 }, () =>
          venue.owner.requestEndpoint(endpoint, { params: { id: randomUUID() }, body }),
        ),
      );
      const [created, ...refused] = responses.sort((first, second) => first.status - second.status);
      expect(refused).toMatchObject(Array(7).fill({ status: 402, body: { details: { feature } } }));
      return created.body.id;
    }
    const menuId = await createSimultaneously(menuApi.putMenu, { name: "Lunch" }, "menus");
    const categoryId = await createSimultaneously(
      categoryApi.putCategory,
      { menuId, names: { en: "Soups" } },
      "categories",
    );
    await createSimultaneously(
      productApi.putProduct,
      { categoryId, names: { en: "Pho" } },
      "products",
    );
    expect((await venue.getSnapshot(menuId)).products).toHaveLength(1);
  });

  test("duplication counts against the free plan's limits", async () => {
    const venue = await server.createVenue({ plan: "free" });
    const { menu, product } = await venue.createMenuTree();
    const body = { id: randomUUID(), name: "Copy" };
    expect(
      (await venue.owner.requestEndpoint(menuApi.duplicateMenu, { params: menu, body })).status,
    ).toBe(402);
    expect(
      (await venue.owner.requestEndpoint(productApi.duplicateProduct, { params: product, body }))
        .status,
    ).toBe(402);
  });

  test("the free plan cannot publish", async () => {
    const venue = await server.createVenue({ plan: "free" });
    const response = await venue.owner.requestEndpoint(menuApi.putMenu, {
      params: await venue.createMenu(),
      body: { published: true },
    });
    expect(response.body).toMatchObject({
      code: "premium_required",
      details: { feature: "publishing" },
    });
  });

  test("expiry unpublishes and keeps menus editable, and renewal republishes", async () => {
    const venue = await server.createVenue();
    const menu = await venue.createMenu({ published: true });
    await venue.createMenu();
    await setPlan(venue, "free");
    expect(
      await venue.owner.callEndpoint(menuApi.putMenu, { params: menu, body: { name: "Late" } }),
    ).toMatchObject({ name: "Late", published: false });
    await setPlan(venue, "premium");
    expect(await listMenus(venue)).toMatchObject([{ published: true }, { published: false }]);
  });
});

describe("menus", () => {
  test("a new menu starts with the first menu's design and languages", async () => {
    const { venue, design } = await createFullMenu();
    const { id } = await venue.createMenu();
    expect(await venue.getSnapshot(id)).toMatchObject({
      menu: { languages: ["en", "de"], position: 1 },
      design: { ...design, id },
    });
  });

  test("a duplicate equals the copy that a phone derives offline", async () => {
    const { venue, menu } = await createFullMenu();
    const body = { id: randomUUID(), name: "Copy" };
    await venue.owner.callEndpoint(menuApi.duplicateMenu, { params: menu, body });
    expect(await venue.getSnapshot(body.id)).toEqual(
      duplicateMenuSnapshot(await venue.getSnapshot(menu.id), { ...body, position: 1 }),
    );
  });

  test("a reorder ignores deleted IDs and keeps missing menus at the end", async () => {
    const venue = await server.createVenue();
    const ids = [];
    for (const name of ["A", "B", "C", "D"]) ids.push((await venue.createMenu({ name })).id);
    await venue.owner.callEndpoint(menuApi.deleteMenu, { params: { id: ids[1] } });
    await venue.owner.callEndpoint(menuApi.reorderMenus, {
      body: { ids: [ids[3], ids[1], ids[2]] },
    });
    expect((await listMenus(venue)).map(({ position, name }) => position + name)).toEqual([
      "0D",
      "1C",
      "2A",
    ]);
  });

  test("after a menu's deletion, each of its records gets 410 for PUT and 204 for DELETE", async () => {
    const { venue, url, menu, category, product, photo, campaign } = await createFullMenu();
    await venue.owner.callEndpoint(menuApi.deleteMenu, { params: menu });
    for (const [params, putEndpoint, deleteEndpoint] of [
      [menu, menuApi.putMenu, menuApi.deleteMenu],
      [category, categoryApi.putCategory, categoryApi.deleteCategory],
      [product, productApi.putProduct, productApi.deleteProduct],
      [photo, mediaApi.attachPhoto, mediaApi.deleteMedia],
      [campaign, campaignApi.putCampaign, campaignApi.deleteCampaign],
    ]) {
      expect(
        (
          await venue.owner.requestEndpoint(putEndpoint, {
            params,
            body: { productId: product.id, url },
          })
        ).status,
      ).toBe(410);
      expect((await venue.owner.requestEndpoint(deleteEndpoint, { params })).status).toBe(204);
    }
  });
});

describe("a menu's ETag", () => {
  async function getStatusAfter(mutate) {
    const records = await createFullMenu();
    const { venue, menu } = records;
    const { headers } = await venue.owner.requestEndpoint(menuApi.getMenu, { params: menu });
    await mutate(records);
    return (
      await venue.owner.requestEndpoint(
        menuApi.getMenu,
        { params: menu },
        { "if-none-match": headers.etag },
      )
    ).status;
  }

  test("survives writes to another menu", async () => {
    expect(await getStatusAfter(({ venue }) => venue.createMenuTree())).toBe(304);
  });

  test.each([
    ["menu", menuApi.putMenu, { ageGate: true }],
    ["design", designApi.updateDesign, { layout: "cards" }],
    ["category", categoryApi.putCategory, { names: { de: "Hauptgerichte" } }],
    ["product", productApi.setAvailability, { soldOut: true }],
    ["photo", mediaApi.deleteMedia, undefined],
    ["campaign", campaignApi.deleteCampaign, undefined],
    ["venue", venueApi.updateVenue, { currency: "CHF" }],
  ])("changes with its %s", async (recordName, endpoint, body) => {
    expect(
      await getStatusAfter((records) =>
        records.venue.owner.callEndpoint(endpoint, { params: records[recordName], body }),
      ),
    ).toBe(200);
  });
});

describe("designs and campaigns", () => {
  test("a design update keeps the fields not sent, and null removes an image", async () => {
    const { venue, design, url } = await createFullMenu();
    expect(
      await venue.owner.callEndpoint(designApi.updateDesign, {
        params: design,
        body: { logoUrl: null, coverUrl: url },
      }),
    ).toEqual({ ...design, logoUrl: null, coverUrl: url });
  });

  test("a design applies to all menus", async () => {
    const { venue, menu, url } = await createFullMenu();
    const design = await venue.owner.callEndpoint(designApi.updateDesign, {
      params: await venue.createMenu(),
      body: { layout: "cards", logoUrl: null, darkBgUrl: url },
    });
    await venue.owner.callEndpoint(designApi.applyDesignToAllMenus, { params: design });
    expect((await venue.getSnapshot(menu.id)).design).toEqual({ ...design, id: menu.id });
  });

  test("a campaign cannot target a category of another menu", async () => {
    const { venue, campaign } = await createFullMenu();
    const { category } = await venue.createMenuTree();
    expect(
      (
        await venue.owner.requestEndpoint(campaignApi.putCampaign, {
          params: campaign,
          body: { categoryId: category.id },
        })
      ).status,
    ).toBe(422);
  });

  test("a campaign outlives its target category", async () => {
    const { venue, menu, category, campaign } = await createFullMenu();
    await venue.owner.callEndpoint(categoryApi.deleteCategory, { params: category });
    expect(await venue.getSnapshot(menu.id)).toMatchObject({
      products: [],
      campaigns: [{ ...campaign, endsAt: "2030-01-01T19:00:00.000Z", categoryId: null }],
    });
  });
});

describe("a menu's tables", () => {
  const { database } = server.services;

  test("a table keeps its code when it is renamed and pointed at another menu", async () => {
    const venue = await server.createVenue();
    const table = await venue.createTable(null);
    const body = { label: "Terrace", menuId: (await venue.createMenu()).id };
    expect(await venue.owner.callEndpoint(tableApi.putTable, { params: table, body })).toEqual({
      ...table,
      ...body,
    });
  });

  test("a table's URL comes from PUBLIC_URL, not from the Host header", async () => {
    const venue = await server.createVenue();
    const { code } = await venue.createTable(null);
    const { body } = await venue.owner.requestEndpoint(
      tableApi.listTables,
      {},
      { host: "other.invalid" },
    );
    expect(body.tables[0].url).toBe(`${server.url}/t/${code}`);
  });

  test("tables are listed in natural order", async () => {
    const venue = await server.createVenue();
    const tables = ["Table 10", "Bar", "Table 2"].map((label) => ({ id: randomUUID(), label }));
    await venue.owner.callEndpoint(tableApi.createTables, { body: { menuId: null, tables } });
    expect(
      (await venue.owner.callEndpoint(tableApi.listTables)).tables.map(({ label }) => label),
    ).toEqual(["Bar", "Table 2", "Table 10"]);
  });

  test("a range that passes the limit creates no table", async () => {
    const venue = await server.createVenue();
    await venue.createTable(null);
    const tables = Array.from({ length: LIMITS.tablesPerVenue }, (_, index) => ({
      id: randomUUID(),
      label: `${index}`,
    }));
    expect(
      (await venue.owner.requestEndpoint(tableApi.createTables, { body: { menuId: null, tables } }))
        .body.code,
    ).toBe("limit_exceeded");
    expect((await venue.owner.callEndpoint(tableApi.listTables)).tables).toHaveLength(1);
  });

  test("a deleted table's code still resolves to its venue", async () => {
    const venue = await server.createVenue();
    const table = await venue.createTable((await venue.createMenu()).id);
    await venue.owner.callEndpoint(tableApi.deleteTable, { params: table });
    expect(await findTableCodeTarget(database, table.code.toUpperCase())).toEqual({
      venueId: venue.id,
      tableId: null,
      menuId: null,
    });
  });

  test("deleting a menu points its tables at the replacement, or else at the venue", async () => {
    const venue = await server.createVenue();
    const [menu, replacement] = [await venue.createMenu(), await venue.createMenu()];
    const { id, code } = await venue.createTable(menu.id);
    await venue.owner.callEndpoint(menuApi.deleteMenu, {
      params: menu,
      query: { replacementMenuId: replacement.id },
    });
    expect(await findTableCodeTarget(database, code)).toMatchObject({
      tableId: id,
      menuId: replacement.id,
    });
    await venue.owner.callEndpoint(menuApi.deleteMenu, { params: replacement });
    expect(await findTableCodeTarget(database, code)).toMatchObject({ tableId: id, menuId: null });
  });
});
