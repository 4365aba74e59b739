import { randomUUID } from "node:crypto";
import { menuApi, productApi } from "@cloche/domain";
import pg from "pg";
import { describe, expect, test, vi } from "vitest";
import { setUpServer } from "../../test/set-up-server";

const server = await setUpServer();

async function setUpProduct(fields?) {
  const venue = await server.createVenue();
  const tree = await venue.createMenuTree(fields);
  return {
    ...tree,
    venue,
    updateProduct: (body, headers?) =>
      venue.owner.requestEndpoint(productApi.putProduct, { params: tree.product, body }, headers),
    readProduct: async () => (await venue.getSnapshot(tree.menu.id)).products[0],
  };
}

/** Creates a category for each string, with a product named after each of its characters. */
async function setUpLayout(...layout) {
  const venue = await server.createVenue();
  const menu = await venue.createMenu();
  const categoryIds = [];
  const ids = {};
  for (const names of layout) {
    categoryIds.push((await venue.createCategory(menu.id)).id);
    for (const name of names)
      ids[name] = (await venue.createProduct(categoryIds.at(-1), { names: { en: name } })).id;
  }
  async function readLayout() {
    const { products } = await venue.getSnapshot(menu.id);
    return categoryIds.map((id) =>
      products
        .filter(({ categoryId }) => categoryId === id)
        .map(({ position, names }) => position + names.en)
        .join(" "),
    );
  }
  const applyAction = (productIds, action) =>
    venue.owner.requestEndpoint(productApi.applyBulkAction, { body: { productIds, action } });
  return { venue, menu, categoryIds, ids, readLayout, applyAction };
}

describe("saving", () => {
  test("every field is stored", async () => {
    const fields = {
      names: { en: "Pinot noir", ja: "ピノ・ノワール 🍷" },
      descriptions: { en: `"Dry" \\ red'); --` },
      portion: "150 ml",
      portionTranslations: { de: "0,15 l" },
      price: "9999999999.995",
      variants: [{ id: randomUUID(), names: { en: "Bottle" }, price: "38.00" }],
      discountPct: 15,
      calories: 120,
      prepMin: 0,
      allergens: [],
      vegan: true,
      glutenFree: true,
      chefPick: true,
      isNew: true,
      containsAlcohol: true,
      hidden: true,
      marketPrice: true,
      soldOut: true,
      soldOutUntil: "2030-01-01T03:00:00.000Z",
      schedule: { days: [5], from: "22:00", to: "02:00" },
    };
    const { product, readProduct } = await setUpProduct(fields);
    expect(product).toMatchObject({ ...fields, currency: "EUR" });
    expect(await readProduct()).toEqual(product);
  });

  test("an update merges by field and by language", async () => {
    const { updateProduct, readProduct } = await setUpProduct({
      names: { en: "Soup", fr: "Soupe" },
      calories: 90,
    });
    await Promise.all([
      updateProduct({ allergens: ["milk"] }),
      updateProduct({ price: 9.5 }),
      updateProduct({ names: { de: "Suppe" } }),
      updateProduct({ names: { fr: "" } }),
      updateProduct({ calories: null }),
    ]);
    const product = await readProduct();
    expect(product).toMatchObject({ allergens: ["milk"], price: "9.50", calories: null });
    expect(product.names).toEqual({ en: "Soup", de: "Suppe" });
  });

  test.each([
    ["gluten_conflict", { glutenFree: true }],
    ["validation_failed", { names: { en: " " } }],
    ["validation_failed", { discountPct: 91 }],
    ["not_found", { categoryId: randomUUID() }],
  ])("refuses with %s and changes nothing (%#)", async (code, fields) => {
    const { product, updateProduct, readProduct } = await setUpProduct({ allergens: ["gluten"] });
    expect((await updateProduct({ price: "1.00", ...fields })).body.code).toBe(code);
    expect(await readProduct()).toEqual(product);
  });

  test("a creation that lacks a field names it", async () => {
    const venue = await server.createVenue();
    const response = await venue.owner.requestEndpoint(productApi.putProduct, {
      params: { id: randomUUID() },
      body: { names: { en: "Soup" } },
    });
    expect(response).toMatchObject({
      status: 422,
      body: { details: { issues: [{ path: "categoryId" }] } },
    });
  });

  test("staff change availability and nothing else", async () => {
    const { venue, product, readProduct } = await setUpProduct();
    await venue.staff.callEndpoint(productApi.setAvailability, {
      params: product,
      body: { soldOut: true, price: "0.01", hidden: true },
    });
    expect(await readProduct()).toEqual({ ...product, soldOut: true });
  });
});

describe("Idempotency-Key", () => {
  test("a late replay gets the first response and keeps the newer write", async () => {
    const { updateProduct, readProduct } = await setUpProduct();
    const headers = { "idempotency-key": randomUUID() };
    const first = await updateProduct({ price: "11.00" }, headers);
    await updateProduct({ price: "12.00" });
    expect((await updateProduct({ price: "11.00" }, headers)).body).toEqual(first.body);
    expect(await readProduct()).toMatchObject({ price: "12.00" });
  });

  test("simultaneous replays apply a bulk action once, and raise the revision by 1", async () => {
    const { venue, product, readProduct } = await setUpProduct();
    const { revision } = await venue.getVenue();
    const body = { productIds: [product.id], action: { type: "adjustPrices", percent: 10 } };
    const headers = { "idempotency-key": randomUUID() };
    const responses = await Promise.all(
      Array.from({ length: 5 }, () =>
        venue.owner.requestEndpoint(productApi.applyBulkAction, { body }, headers),
      ),
    );
    expect(responses).toMatchObject(Array(5).fill({ status: 204 }));
    expect(responses.flatMap((response) => response.headers["x-venue-revision"] ?? [])).toEqual([
      `${revision + 1}`,
    ]);
    expect(await readProduct()).toMatchObject({ price: "11.00" });
    expect(await venue.getVenue()).toMatchObject({ revision: revision + 1 });
  });

  test("a refused request does not spend its key", async () => {
    const { updateProduct, readProduct } = await setUpProduct({ allergens: ["gluten"] });
    const headers = { "idempotency-key": randomUUID() };
    await updateProduct({ glutenFree: true }, headers);
    await updateProduct({ allergens: [] });
    await updateProduct({ glutenFree: true }, headers);
    expect(await readProduct()).toMatchObject({ glutenFree: true });
  });
});

describe("positions", () => {
  test("a moved product goes last, and its old siblings move up", async () => {
    const { venue, ids, categoryIds, readLayout } = await setUpLayout("ab", "c");
    await venue.owner.callEndpoint(productApi.putProduct, {
      params: { id: ids.a },
      body: { categoryId: categoryIds[1] },
    });
    expect(await readLayout()).toEqual(["0b", "0c 1a"]);
  });

  test("a product moves to another menu", async () => {
    const { venue, product, updateProduct, readProduct } = await setUpProduct();
    const other = await venue.createMenuTree();
    await updateProduct({ categoryId: other.category.id });
    expect(await readProduct()).toBeUndefined();
    expect((await venue.getSnapshot(other.menu.id)).products).toMatchObject([
      { id: other.product.id },
      { id: product.id },
    ]);
  });

  test("a reorder ignores products of another category", async () => {
    const { venue, ids, categoryIds, readLayout } = await setUpLayout("abc", "de");
    await venue.owner.callEndpoint(productApi.reorderProducts, {
      params: { id: categoryIds[0] },
      body: { ids: [ids.e, ids.c, ids.a] },
    });
    expect(await readLayout()).toEqual(["0c 1a 2b", "0d 1e"]);
  });

  test("a duplicate follows its source", async () => {
    const { venue, ids, readLayout } = await setUpLayout("ab");
    await venue.owner.callEndpoint(productApi.duplicateProduct, {
      params: { id: ids.a },
      body: { id: randomUUID() },
    });
    expect(await readLayout()).toEqual(["0a 1a 2b"]);
  });

  test("a deletion moves the rest up", async () => {
    const { venue, ids, readLayout } = await setUpLayout("abc");
    await venue.owner.callEndpoint(productApi.deleteProduct, { params: { id: ids.a } });
    expect(await readLayout()).toEqual(["0b 1c"]);
  });
});

describe("bulk actions", () => {
  test("a move appends in the order sent", async () => {
    const { ids, categoryIds, applyAction, readLayout } = await setUpLayout("abc", "d");
    await applyAction([ids.c, ids.d, ids.a], {
      type: "update",
      patch: { categoryId: categoryIds[1] },
    });
    expect(await readLayout()).toEqual(["0b", "0d 1c 2a"]);
  });

  test("a deletion skips unknown and deleted IDs", async () => {
    const { ids, applyAction, readLayout } = await setUpLayout("ab", "cd");
    await applyAction([ids.a, ids.c, randomUUID()], { type: "delete" });
    expect((await applyAction([ids.a], { type: "delete" })).status).toBe(204);
    expect(await readLayout()).toEqual(["0b", "0d"]);
  });

  test("a price change rounds half up, covers variants, and counts a repeated ID once", async () => {
    const { venue, product, readProduct } = await setUpProduct({
      price: "9.50",
      variants: [{ id: randomUUID(), names: { en: "Large" }, price: "20" }],
    });
    await venue.owner.callEndpoint(productApi.applyBulkAction, {
      body: {
        productIds: [product.id, product.id],
        action: { type: "adjustPrices", percent: -15 },
      },
    });
    expect(await readProduct()).toMatchObject({
      price: "8.08",
      variants: [{ names: { en: "Large" }, price: "17.00" }],
    });
  });

  test("a price change past the largest price is refused", async () => {
    const { venue, product } = await setUpProduct({
      variants: [{ id: randomUUID(), names: {}, price: "9999999999" }],
    });
    const body = { productIds: [product.id], action: { type: "adjustPrices", percent: 50 } };
    expect((await venue.owner.requestEndpoint(productApi.applyBulkAction, { body })).status).toBe(
      422,
    );
  });
});

test("query counts do not depend on the menu's size", async () => {
  async function countQueries(...layout) {
    const { venue, menu, ids, categoryIds, applyAction } = await setUpLayout(...layout);
    const productIds = Object.values(ids);
    const query = vi.spyOn(pg.Client.prototype, "query");
    await venue.getSnapshot(menu.id);
    await venue.owner.callEndpoint(menuApi.duplicateMenu, {
      params: menu,
      body: { id: randomUUID(), name: "Copy" },
    });
    await applyAction(productIds, { type: "adjustPrices", percent: 5 });
    await applyAction(productIds, { type: "update", patch: { categoryId: categoryIds[0] } });
    await venue.owner.callEndpoint(productApi.reorderProducts, {
      params: { id: categoryIds[0] },
      body: { ids: productIds.toReversed() },
    });
    await venue.owner.callEndpoint(menuApi.deleteMenu, { params: menu });
    const queryCount = query.mock.calls.length;
    query.mockRestore();
    return queryCount;
  }
  const smallMenuQueryCount = await countQueries("a", "b");
  expect(smallMenuQueryCount).toBeGreaterThan(0);
  expect(await countQueries("abcde", "fghij", "klmno", "pqrst")).toBe(smallMenuQueryCount);
});
