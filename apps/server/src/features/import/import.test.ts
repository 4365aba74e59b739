import { randomUUID } from "node:crypto";
import { IMPORT_LIMITS, importApi } from "@cloche/domain";
import { afterAll, describe, expect, it } from "vitest";
import { startLoopbackSite } from "../../../../../dev/testing/loopback-site";
import { createPdf } from "../../../../../packages/menu-import/src/test/create-pdf";
import { SMALL_PHOTO } from "../../test/photos";
import { setUpServer } from "../../test/set-up-server";
import { createMenuParserPool } from "./menu-parser.pool";
import { MENU_PAGE, redirectTo } from "./test/site-resources";

const server = await setUpServer();
const site = await startLoopbackSite({
  "/": `<h1>Welcome</h1><a href="/karte/">Our menu</a>`,
  "/karte/": MENU_PAGE,
  "/moved": redirectTo("/karte/"),
  "/latin1": (response) =>
    response
      .writeHead(200, { "content-type": "text/html; charset=ISO-8859-1" })
      .end(Buffer.from(MENU_PAGE, "latin1")),
});
afterAll(() => site.close());

async function readLink(url: string) {
  const venue = await server.createVenue();
  return venue.manager.requestEndpoint(importApi.readLink, { body: { url } });
}

describe("POST /import", () => {
  it("returns the draft, with URLs resolved against the page after redirects", async () => {
    const { body } = await readLink(`${site.url}/moved`);
    expect(body).toMatchObject({
      currency: "EUR",
      language: "de",
      suggestedUrls: [`${site.url}/karte/getraenke.pdf`],
      categories: [
        {
          name: "Pizza",
          items: [
            { name: "Margherita", price: "9.50", imageUrl: `${site.url}/karte/margherita.jpg` },
            {},
            {},
          ],
        },
      ],
    });
  });

  it("reads a link without a scheme inside a sentence", async () => {
    const { status } = await readLink(` Our menu: restaurant.test:${site.port}/karte/. Enjoy! `);
    expect(status).toBe(200);
  });

  it("decodes a page by the charset in its Content-Type", async () => {
    const { body } = await readLink(`${site.url}/latin1`);
    expect(body).toHaveProperty("categories.0.items.2.name", "Gemüse");
  });

  it("answers 422 with the menu's link for a home page", async () => {
    expect(await readLink(site.url)).toMatchObject({
      status: 422,
      body: {
        code: "no_menu_found",
        details: { reason: "no_items", suggestedUrls: [`${site.url}/karte/`] },
      },
    });
  });

  it.each([
    ["http://unknown.test/", "unreachable"],
    ["our menu", "invalid_url"],
  ])("answers 422 for %j", async (url, reason) => {
    expect(await readLink(url)).toMatchObject({ status: 422, body: { details: { reason } } });
  });

  it("refuses a free venue before fetching", async () => {
    const venue = await server.createVenue({ plan: "free" });
    const { status } = await venue.owner.requestEndpoint(importApi.readLink, {
      body: { url: `${site.url}/free` },
    });
    expect(status).toBe(402);
    expect(site.requestedPaths).not.toContain("/free");
  });

  it("answers 429 past the venue's hourly limit", async () => {
    const venue = await server.createVenue();
    const sendRequest = () =>
      venue.owner.requestEndpoint(importApi.readLink, { body: { url: "no link" } });
    const responses = await Promise.all(
      Array.from({ length: IMPORT_LIMITS.readsPerHour + 1 }, sendRequest),
    );
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});

describe("a published Cloche menu", () => {
  it.each([false, true])(
    "imports back with every name, price and photo (ageGate: %s)",
    async (ageGate) => {
      const venue = await server.createVenue();
      const { category, product } = await venue.createMenuTree(
        { names: { en: "Fish & chips (GF) 🐟" }, price: "14.50" },
        { published: true, ageGate },
      );
      const { url } = await venue.owner.uploadImage(SMALL_PHOTO);
      await venue.attachPhoto(product.id, url);
      await venue.createProduct(category.id, {
        names: { en: "Lobster" },
        price: null,
        marketPrice: true,
      });
      await venue.createProduct(category.id, {
        names: { en: "Rioja 2019" },
        containsAlcohol: true,
        variants: [
          { id: randomUUID(), names: { en: "Glass" }, price: "6.00" },
          { id: randomUUID(), names: { en: "Magnum" }, price: "1250.00" },
        ],
      });

      const draft = await venue.owner.callEndpoint(importApi.readLink, {
        body: { url: `${server.url}/m/${venue.slug}` },
      });

      expect(draft.categories).toMatchObject([
        {
          name: "Mains",
          items: [
            { name: "Fish & chips (GF) 🐟", price: "14.50", imageUrl: url },
            { name: "Lobster", marketPrice: true },
            {
              name: "Rioja 2019",
              variants: [
                { name: "Glass", price: "6.00" },
                { name: "Magnum", price: "1250.00" },
              ],
            },
          ],
        },
      ]);
    },
  );
});

describe("files", () => {
  it("reads an exported CSV file back with its IDs and translations", async () => {
    const venue = await server.createVenue();
    const { menu, product } = await venue.createMenuTree(
      { names: { en: "Soup", de: "Suppe" } },
      { languages: ["en", "de"] },
    );
    const { csv } = await venue.owner.callEndpoint(importApi.exportCsv, {
      params: { id: menu.id },
    });
    const { body } = await venue.owner.sendFile(importApi.readFile, Buffer.from(csv));
    expect(body).toMatchObject({
      categories: [
        {
          items: [
            { id: product.id, name: "Soup", nameTranslations: { de: "Suppe" }, price: "10.00" },
          ],
        },
      ],
    });
  });

  it("exports a free venue's menu", async () => {
    const venue = await server.createVenue({ plan: "free" });
    const { menu } = await venue.createMenuTree();
    const { csv } = await venue.owner.callEndpoint(importApi.exportCsv, {
      params: { id: menu.id },
    });
    expect(csv).toContain("Risotto");
  });

  it("reads a PDF", async () => {
    const names = ["Margherita", "Salami", "Funghi"];
    const texts = names.flatMap((text, index) => [
      { text, x: 50, y: 100 + index * 30 },
      { text: "9,50 €", x: 300, y: 100 + index * 30 },
    ]);
    const venue = await server.createVenue();
    const { body } = await venue.owner.sendFile(importApi.readFile, createPdf([texts]));
    expect(body).toMatchObject({
      categories: [{ items: names.map((name) => ({ name, price: "9.50" })) }],
    });
  });

  it("answers 422 with the cause for a damaged PDF", async () => {
    const venue = await server.createVenue();
    const response = await venue.owner.sendFile(
      importApi.readFile,
      Buffer.from("%PDF-1.7 truncated"),
    );
    expect(response).toMatchObject({
      status: 422,
      body: { details: { reason: "unreadable_file" } },
    });
  });
});

it("stops parsing at the time limit", async () => {
  const parserPool = createMenuParserPool();
  const result = parserPool.parseMenu({ bytes: Buffer.from(MENU_PAGE), url: site.url }, 0);
  await expect(result).rejects.toMatchObject({ failure: { reason: "too_large" } });
  await parserPool.close();
});
