import { randomUUID } from "node:crypto";
import { importApi, LIMITS, menuApi, productApi } from "@cloche/domain";
import { afterAll, describe, expect, it } from "vitest";
import { startLoopbackSite } from "../../../../../dev/testing/loopback-site";
import { SMALL_PHOTO } from "../../test/photos";
import { setUpServer } from "../../test/set-up-server";
import { copyPhotos } from "./photo-copy.jobs";

const server = await setUpServer();
const site = await startLoopbackSite({
  "/soup.jpg": SMALL_PHOTO,
  "/salad-300x200.jpg": SMALL_PHOTO,
  "/text.jpg": "not an image",
  "/overloaded.jpg": (response) => response.writeHead(503).end(),
});
afterAll(() => site.close());

const SOUP = { names: { en: "Soup" }, price: "6.50" };

function createConfirmation(products: object[], fields = {}) {
  const categories = [
    { names: { en: "Mains" }, products: products.map((product) => ({ ...SOUP, ...product })) },
  ];
  return { id: randomUUID(), menuId: randomUUID(), newMenuName: "Imported", categories, ...fields };
}

describe("POST /import/confirm", () => {
  it("creates an unpublished menu with the products in order and allergens undeclared", async () => {
    const venue = await server.createVenue();
    const body = createConfirmation([
      SOUP,
      { names: { en: "Wine" }, price: "0", flagged: true, containsAlcohol: true },
    ]);
    await venue.owner.callEndpoint(importApi.confirmImport, { body });
    expect(await venue.getSnapshot(body.menuId)).toMatchObject({
      menu: { name: "Imported", published: false },
      products: [
        { ...SOUP, position: 0, flagged: false, allergens: null },
        { price: "0.00", position: 1, flagged: true, containsAlcohol: true },
      ],
    });
  });

  it("appends to the menu's category of the same name", async () => {
    const venue = await server.createVenue();
    const { menu, category } = await venue.createMenuTree();
    await venue.owner.callEndpoint(importApi.confirmImport, {
      body: createConfirmation([SOUP], { menuId: menu.id, newMenuName: undefined }),
    });
    expect(await venue.getSnapshot(menu.id)).toMatchObject({
      categories: [category],
      products: [{}, { ...SOUP, position: 1 }],
    });
  });

  it("adds the imported language to the menu", async () => {
    const venue = await server.createVenue();
    const body = createConfirmation([{ names: { de: "Suppe" } }]);
    await venue.owner.callEndpoint(importApi.confirmImport, { body });
    expect((await venue.getSnapshot(body.menuId)).menu.languages).toEqual(["en", "de"]);
  });

  it("writes once when sent twice at the same time", async () => {
    const venue = await server.createVenue();
    const body = createConfirmation([SOUP]);
    await Promise.all(
      [1, 2].map(() => venue.owner.callEndpoint(importApi.confirmImport, { body })),
    );
    expect((await venue.getSnapshot(body.menuId)).products).toHaveLength(1);
  });

  it("writes nothing when an update names another menu's product", async () => {
    const venue = await server.createVenue();
    const { menu, product } = await venue.createMenuTree();
    const body = createConfirmation([SOUP], {
      updates: [{ id: product.id, patch: { price: "1.00" } }],
    });
    expect(await venue.owner.requestEndpoint(importApi.confirmImport, { body })).toMatchObject({
      status: 404,
    });
    expect(await venue.owner.callEndpoint(menuApi.listMenus)).toEqual({ menus: [menu] });
  });

  it("refuses to grow a menu past its product limit", async () => {
    const venue = await server.createVenue();
    const { menu } = await venue.createMenuTree();
    const body = createConfirmation(Array(LIMITS.productsPerMenu).fill(SOUP), { menuId: menu.id });
    expect(await venue.owner.requestEndpoint(importApi.confirmImport, { body })).toMatchObject({
      body: { code: "limit_exceeded" },
    });
  });

  it("updates a price and keeps allergens and sold out", async () => {
    const venue = await server.createVenue();
    const { menu, product } = await venue.createMenuTree({ allergens: ["gluten"], soldOut: true });
    const updates = [{ id: product.id, patch: { price: "12.00", allergens: [], soldOut: false } }];
    await venue.owner.callEndpoint(importApi.confirmImport, {
      body: { id: randomUUID(), menuId: menu.id, categories: [], updates },
    });
    expect((await venue.getSnapshot(menu.id)).products).toEqual([{ ...product, price: "12.00" }]);
  });

  it("updates the translations of a category", async () => {
    const venue = await server.createVenue();
    const { menu } = await venue.createMenuTree();
    const names = { en: "Mains", de: "Hauptgerichte" };
    await venue.owner.callEndpoint(importApi.confirmImport, {
      body: { id: randomUUID(), menuId: menu.id, categories: [{ names, products: [] }] },
    });
    expect((await venue.getSnapshot(menu.id)).categories).toMatchObject([{ names }]);
  });

  it("refuses a free venue", async () => {
    const venue = await server.createVenue({ plan: "free" });
    expect(
      await venue.owner.requestEndpoint(importApi.confirmImport, {
        body: createConfirmation([SOUP]),
      }),
    ).toMatchObject({ status: 402 });
  });
});

describe("the photo copy", () => {
  async function setUpPhotoCopy(path: string) {
    const venue = await server.createVenue();
    const { menu, product } = await venue.createMenuTree();
    const photo = { mediaId: randomUUID(), productId: product.id, imageUrl: site.url + path };
    return {
      runJob: () => copyPhotos(server.services, venue.id, [photo]),
      listMedia: async () => (await venue.getSnapshot(menu.id)).media,
      deleteProduct: () =>
        venue.owner.callEndpoint(productApi.deleteProduct, { params: { id: product.id } }),
    };
  }

  it("stores the photos that exist, after missing and undecodable ones", async () => {
    const venue = await server.createVenue();
    const body = createConfirmation(
      ["/missing.jpg", "/text.jpg", "/soup.jpg"].map((path) => ({ imageUrl: site.url + path })),
    );
    await venue.owner.callEndpoint(importApi.confirmImport, { body });
    const { products } = await venue.getSnapshot(body.menuId);
    await server.startWorker();
    await expect
      .poll(async () => (await venue.getSnapshot(body.menuId)).media)
      .toMatchObject([{ productId: products[2]?.id, url: expect.stringContaining(server.url) }]);
  });

  it("prefers the original of a resized photo", async () => {
    const { runJob, listMedia } = await setUpPhotoCopy("/soup-150x150.jpg");
    await runJob();
    expect(await listMedia()).toHaveLength(1);
    expect(site.requestedPaths).not.toContain("/soup-150x150.jpg");
  });

  it("takes the resized photo when the site has no original", async () => {
    const { runJob, listMedia } = await setUpPhotoCopy("/salad-300x200.jpg");
    await runJob();
    expect(await listMedia()).toHaveLength(1);
  });

  it("adds one photo when its job runs twice", async () => {
    const { runJob, listMedia } = await setUpPhotoCopy("/soup.jpg");
    await runJob();
    await runJob();
    expect(await listMedia()).toHaveLength(1);
  });

  it("skips a deleted product", async () => {
    const { runJob, deleteProduct } = await setUpPhotoCopy("/deleted.jpg");
    await deleteProduct();
    await runJob();
    expect(site.requestedPaths).not.toContain("/deleted.jpg");
  });

  it("fails for a retry while the site is unavailable", async () => {
    const { runJob } = await setUpPhotoCopy("/overloaded.jpg");
    await expect(runJob()).rejects.toThrow("1 of 1 photos were not copied");
  });
});
