import { describe, expect, it } from "vitest";
import {
  GRILL,
  layOutCategory,
  layOutRows,
  parsePages,
  parseRows,
  parseSection,
  STARTERS,
} from "../test/sample-menu";

describe("a product's name", () => {
  it("is the bold start of a paragraph that ends with the price", async () => {
    expect(
      await parseSection([
        { text: "Lamb", x: 50, y: 300, size: 11, isBold: true },
        { text: "slowly braised in a sauce of red wine from", x: 82, y: 300 },
        { text: "Rioja Alavesa", x: 50, y: 312 },
        { text: "19,00 €", x: 240, y: 312 },
      ]),
    ).toEqual(["Lamb: 19.00"]);
  });

  it("is not a bold word in its description", async () => {
    const rows = [["#Lamb"], ["slowly braised, on", "#Polenta"], ["and greens", "19.00"]];
    expect(await parseSection(layOutRows(rows, 300, 12))).toEqual(["Lamb: 19.00"]);
  });

  it.each([
    ["first", [["#Slow-roasted shoulder", "19.00"], ["#of lamb"], ["for two"]]],
    ["last", [["#Slow-roasted shoulder"], ["#of lamb", "19.00"], ["for two"]]],
  ])("may wrap, with the price on its %s line", async (_position, rows) => {
    expect(await parseSection(layOutRows(rows, 300, 12))).toEqual([
      "Slow-roasted shoulder of lamb: 19.00",
    ]);
  });

  it("does not continue a remark in brackets", async () => {
    const rows = [["#(Served with rice)"], ["#Korma"], ["mild and creamy"], ["9.50"]];
    expect(await parseSection(layOutRows(rows, 300, 12))).toEqual(["Korma: 9.50"]);
  });

  it("may be too short for a word", async () => {
    expect(await parseRows(["#Jameson", "8.00"], ["#J&B", "9.00"])).toEqual([
      "Jameson: 8.00",
      "J&B: 9.00",
    ]);
  });

  it("may be a word for a size", async () => {
    expect(await parseRows(["#Spritz", "5.00"], ["#Shot", "3.00"])).toEqual([
      "Spritz: 5.00",
      "Shot: 3.00",
    ]);
  });

  it("is not another column's text on the same line", async () => {
    expect(await parseRows(["#Live music", "#Napolitana", "21.00"])).toEqual([
      "Live music: flagged",
      "Napolitana: 21.00",
    ]);
  });

  it("may share its line with another product", async () => {
    expect(await parseRows(["#Cola €2.50 / Tonic €3.00"])).toEqual(["Cola: 2.50", "Tonic: 3.00"]);
  });

  it("may stand below its price", async () => {
    const page = layOutCategory(STARTERS, 50, 100).map((text) =>
      text.x > 50 ? { ...text, x: 50, y: text.y - 7 } : text,
    );
    expect(await parsePages(page.map((text) => ({ ...text, y: text.y * 2 })))).toMatchObject({
      categories: [STARTERS],
    });
  });
});

describe("a further price below a product", () => {
  it("is a variant if it is the price of an option", async () => {
    expect(
      await parseRows(["#Caesar salad"], ["with chicken", "14.00"], ["with prawns", "16.00"]),
    ).toEqual(["Caesar salad: with chicken 14.00, with prawns 16.00"]);
  });

  it.each([
    ["a surcharge", ["Add lobster", "12.00"]],
    ["a small amount for an extra", ["with an egg", "1.50"]],
  ])("is no variant if it is %s", async (_kind, row) => {
    expect(await parseRows(["#Caesar salad", "11.00"], row)).toEqual(["Caesar salad: 11.00"]);
  });

  it("is a product's own if its line has a product number", async () => {
    expect(
      await parseRows(["25", "#Chop suey", "11.00"], ["26", "with peanut sauce", "12.00"]),
    ).toEqual(["Chop suey: 11.00", "with peanut sauce: 12.00"]);
  });

  it("is a product's own if its text is bolder than the name", async () => {
    expect(await parseRows(["Noodles", "9.00"], ["#gazpacho with crab", "12.00"])).toEqual([
      "Noodles: 9.00",
      "gazpacho with crab: 12.00",
    ]);
  });

  it("is a product's own if its text is styled like the names", async () => {
    expect(await parseRows(["#Chop suey", "11.00"], ["#with peanut sauce", "12.00"])).toEqual([
      "Chop suey: 11.00",
      "with peanut sauce: 12.00",
    ]);
  });
});

it("takes text that differs from the names only in colour for a heading", async () => {
  const [heading, ...items] = layOutCategory(GRILL, 50, 240);
  const page = [
    ...layOutCategory(STARTERS, 50, 100),
    { ...heading, size: 10, state: "1 0 0 rg" },
    ...items,
  ];
  expect(await parsePages(page)).toMatchObject({ categories: [STARTERS, GRILL] });
});

it("does not take a surcharge in another font for the price", async () => {
  const amount = { text: "3.00", x: 115, y: 300 };
  const [product] = await parseSection([...layOutRows([["#Lamb......add"]], 300), amount]);
  expect(product).toBe("Lamb: flagged");
});

it("does not take a surcharge that wraps to the next line for a price", async () => {
  const rows = [["#Sauces", "pesto, add a drizzle"], ["#1.00"]];
  expect(await parseSection(layOutRows(rows, 300, 12))).not.toContain("Sauces: 1.00");
});

it("names a product after the bold words that italic ones introduce", async () => {
  const introduction = "BT /Regular 10 Tf 1 0 0.3 1 130 542 Tm (Roasted) Tj ET";
  expect(await parseSection([introduction, ...layOutRows([["", "#Lamb", "19.00"]], 300)])).toEqual([
    "Lamb: 19.00",
  ]);
});
