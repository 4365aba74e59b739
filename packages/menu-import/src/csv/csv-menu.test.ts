import {
  createEmptyCategory,
  createEmptyMenu,
  createEmptyProduct,
  createImportPatch,
  type Language,
  type Product,
} from "@cloche/domain";
import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { parseMenu } from "../parse-menu";
import { summarizeDraft } from "../test/summarize-draft";
import { exportCsvMenu } from "./export-csv-menu";

function parseCsv(text: string) {
  return parseMenu({ bytes: Buffer.from(text) });
}

async function parseFirstProduct(text: string) {
  return (await parseCsv(text)).categories[0]!.items[0]!;
}

describe("CSV import", () => {
  it.each([
    ["commas", "Category,Name,Price\nMains,Crème,9.50\nMains,Caviar,1250.00"],
    [
      "semicolons and decimal commas",
      "Category;Name;Price\r\nMains;Crème;9,50 €\r\nMains;Caviar;1.250",
    ],
    ["tabs", "Category\tName\tPrice\nMains\tCrème\t9.5\nMains\tCaviar\t1,250"],
    [
      "a byte-order mark and other header case",
      '\ufeff"CATEGORY", name ,Price (EUR)\nMains,Crème,"9,50"\nMains,Caviar,1250',
    ],
    [
      "a title row and empty rows",
      "Our menu, spring;;\n;;\nCategory;Name;Price\n\nMains;Crème;9,50\n;;\nMains;Caviar;1250\n\n",
    ],
    [
      "German headers in another order",
      "Preis;Gericht;Kategorie\n9,50;Crème;Mains\n1250;Caviar;Mains",
    ],
    ["the category on its first row only", "Category,Name,Price\nMains,Crème,9.50\n,Caviar,1250"],
    ["the category as a row of its own", "Name,Price\nMains,\nCrème,9.50\nCaviar,1250"],
    ["a category typed two ways", "Category,Name,Price\nMains,Crème,9.50\nMAINS.,Caviar,1250"],
    ["full-width brackets", "Category,Name（en）,Price\nMains,Crème,9.50\nMains,Caviar,1250"],
    [
      "a note in the ID column",
      "ID,Category,Name,Price\n1,Mains,Crème,9.50\n2,Mains,Caviar,1250\nPrices include VAT",
    ],
  ])("gives the same result with %s", async (_form, text) => {
    expect(summarizeDraft(await parseCsv(text))).toEqual([
      "Mains: Crème 9.50",
      "Mains: Caviar 1250.00",
    ]);
  });

  it.each(["ask us", "1.250"])("flags the price %j", async (price) => {
    expect(await parseFirstProduct(`Name,Price\nSoup,${price}`)).toMatchObject({
      price: "0.00",
      flagged: true,
      unparsedPrice: price,
    });
  });

  it("joins the rows of a product's sizes", async () => {
    const { variants } = await parseFirstProduct("Name,Size,Price\nRioja,Glass,6\n,Bottle,28");
    expect(variants).toMatchObject([
      { name: "Glass", price: "6.00" },
      { name: "Bottle", price: "28.00" },
    ]);
  });

  it.each(["Glass,Bottle", "Price (Glass),Price (Bottle)"])(
    "reads the columns %s as sizes",
    async (headers) => {
      const { variants } = await parseFirstProduct(`Name,${headers}\nRioja,6,28`);
      expect(variants).toMatchObject([
        { name: "Glass", price: "6.00" },
        { name: "Bottle", price: "28.00" },
      ]);
    },
  );

  it("lists the columns that it does not import", async () => {
    expect(await parseCsv("Name,Price,Allergens\nSoup,6,milk")).toMatchObject({
      ignoredColumns: ["Allergens"],
    });
  });

  it.each([
    [
      "an unquoted decimal comma",
      Buffer.from("Name,Price\nTea,3\nSoup,9,50"),
      { reason: "malformed_row", line: 3 },
    ],
    [
      "an unquoted decimal comma before an empty column",
      Buffer.from("Name,Price,Description\nSoup,9,50"),
      { reason: "malformed_row", line: 2 },
    ],
    ["an unclosed quote", Buffer.from('Name,Price\n"Soup,9'), { reason: "malformed_row" }],
    ["no header", Buffer.from("Soup,9\nTea,3"), { reason: "missing_header" }],
    ["no rows", Buffer.from("Name,Price\n"), { reason: "no_items" }],
    ["Latin-1 text", Buffer.from("Name,Price\nCrème,9", "latin1"), { reason: "not_utf8" }],
  ])("refuses a file with %s", async (_defect, bytes, failure) => {
    await expect(parseMenu({ bytes })).rejects.toMatchObject({ failure });
  });
});

describe("CSV export", () => {
  const emptyProduct = createEmptyProduct({
    id: "p1",
    categoryId: "c1",
    currency: "EUR",
    position: 0,
  });

  function exportProduct(fields: Partial<Product>, defaultLang: Language = "en", productCount = 1) {
    const menu = createEmptyMenu({
      id: "m1",
      venueId: "v1",
      languages: ["en", "de", "id"],
      position: 0,
    });
    const category = {
      ...createEmptyCategory({ id: "c1", menuId: "m1", position: 0 }),
      names: { en: "Mains" },
    };
    const products = Array(productCount).fill({ ...emptyProduct, ...fields });
    return [...exportCsvMenu({ menu, categories: [category], products }, defaultLang)].join("");
  }

  it("writes one header and every row of a menu that takes several chunks", () => {
    const csv = exportProduct({ names: { en: "Soup" } }, "en", 250);
    const names = parse(csv, { bom: true, columns: true }).map((row) => row["Name (en)"]);
    expect(names).toEqual(Array(250).fill("Soup"));
  });

  it.each(["=SUM(A1)", "+1 egg", "-20%", "@home"])("keeps %j from running as a formula", (name) => {
    expect(parse(exportProduct({ names: { en: name } }), { bom: true })[1]).toContain(`'${name}`);
  });

  it("uses semicolons and decimal commas for a language that writes them", () => {
    expect(exportProduct({ names: { de: "Suppe" }, price: "9.50" }, "de")).toContain(';"9,50";');
  });

  it("imports again without changing any product", async () => {
    const text = fc
      .string({ unit: fc.constantFrom(..."aé寿=+-@'\",;|\t\n 9"), minLength: 1 })
      .map((value) => value.trim() || "Soup");
    const names = fc.record({ en: text, de: text, id: text }, { requiredKeys: ["de"] });
    const price = fc.nat(999_999).map((cents) => (cents / 100).toFixed(2));
    const fields = fc.record({
      names,
      descriptions: names,
      portion: text,
      price: fc.option(price),
      marketPrice: fc.boolean(),
      flagged: fc.boolean(),
      variants: fc.array(fc.record({ id: fc.uuid(), names, price }), { maxLength: 3 }),
    });
    await fc.assert(
      fc.asyncProperty(fields, fc.constantFrom("en", "de"), async (productFields, language) => {
        const draft = await parseFirstProduct(exportProduct(productFields, language));
        const context = { language, defaultLang: language, createId: () => "new" };
        expect(createImportPatch({ ...emptyProduct, ...productFields }, draft, context)).toEqual(
          {},
        );
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});
