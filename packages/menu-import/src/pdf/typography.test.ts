import { expect, it } from "vitest";
import { summarizeDraft } from "../test/summarize-draft";
import {
  layOutCategory,
  layOutRows,
  parsePages,
  parseRows,
  parseSection,
  STARTERS,
} from "./test/sample-menu";

const menu = layOutCategory(STARTERS, 50, 100);

it.each([
  ["letter-spaced text", ["2.5 Tc", ...menu]],
  ["a page that is drawn sideways", ["0 1 -1 0 842 0 cm", ...menu]],
  [
    "a page with a sideways margin note",
    [...menu, { text: "Est. 19,50", x: 0, y: 842, state: "0 1 -1 0 300 700 cm" }],
  ],
  ["raised allergen numbers", menu.toSpliced(2, 0, { text: "2,18", x: 114, y: 126, size: 6 })],
  ["allergen numbers in small print", [...menu, { text: "2,18", x: 180, y: 130, size: 7 }]],
  ["allergen numbers in brackets", [...menu, { text: "(5,10)", x: 180, y: 130 }]],
])("reads %s", async (_kind, contents) => {
  expect(await parsePages(contents)).toMatchObject({ categories: [STARTERS] });
});

it("reads a font that needs a predefined character map", async () => {
  const name = "BT /Japanese 10 Tf 50 542 Td <5bff53f8> Tj ET";
  expect(await parseSection([name, { text: "9,00 €", x: 240, y: 300 }])).toEqual(["寿司: 9.00"]);
});

it("tells slanted text from the upright name before it", async () => {
  const translation = "BT /Regular 10 Tf 1 0 0.3 1 78 542 Tm (Agnello) Tj ET";
  expect(await parseSection([...layOutRows([["Lamb", "19.00"]], 300), translation])).toEqual([
    "Lamb: 19.00",
  ]);
});

it("joins raised cents to their price", async () => {
  const cents = { text: "50", x: 187, y: 297, size: 6 };
  expect(await parseSection([...layOutRows([["#Lamb", "€19"]], 300), cents])).toEqual([
    "Lamb: 19.50",
  ]);
});

it("reads a price with a space before its cents", async () => {
  expect(await parseRows(["#Lamb", "€7. 95"])).toEqual(["Lamb: 7.95"]);
});

it("ignores a footer that every page repeats", async () => {
  const page = [...menu, { text: "Harbour Restaurant", x: 50, y: 800, isBold: true }];
  expect(summarizeDraft(await parsePages(page, page, page))).toHaveLength(9);
});

it("joins a price whose digits are in two fonts", async () => {
  const { categories } = await parsePages([
    ...layOutCategory(STARTERS, 50, 100),
    { text: "1", x: 234.4, y: 130, isBold: true },
  ]);
  expect(categories[0]?.items[0]).toMatchObject({ price: "16.50", variants: [] });
});

it("reads a price whose digits are drawn out of order", async () => {
  const { categories } = await parsePages([
    ...layOutCategory(STARTERS, 50, 100).map((text) =>
      text.text === "6,50 €" ? { ...text, text: "6, 0 €" } : text,
    ),
    { text: "5", x: 248, y: 130 },
  ]);
  expect(categories).toMatchObject([STARTERS]);
});

it.each(["......", ". . . . ", "------"])(
  "reads the prices after the leader %j",
  async (leader) => {
    expect(await parseRows([`#Lamb${leader}9.50${leader}18.00`])).toEqual(["Lamb: 9.50, 18.00"]);
  },
);
