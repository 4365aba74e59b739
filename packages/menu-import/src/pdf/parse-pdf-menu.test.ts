import { IMPORT_LIMITS } from "@cloche/domain";
import { expect, it } from "vitest";
import { parseMenu } from "../parse-menu";
import { createPdf, type PdfText } from "../test/create-pdf";

const STARTERS = {
  name: "Starters",
  items: [
    { name: "Tomato soup", description: "with basil and croutons", price: "6.50" },
    { name: "Garlic bread", description: "baked to order", price: "4.00" },
    { name: "Pâté", description: "with pickles and toast", price: "9.00" },
  ],
};
const GRILL = {
  name: "From the grill",
  items: [
    { name: "Rib-eye steak", description: "with fries and salad", price: "27.00" },
    { name: "Half chicken", description: "marinated in paprika", price: "16.50" },
    { name: "Sea bream", description: "served whole", price: "21.00" },
  ],
};

function layOutCategory({ name, items }: typeof STARTERS, x: number, top: number): PdfText[] {
  return [
    { text: name, x, y: top, size: 16, isBold: true },
    ...items.flatMap((item, index) => {
      const y = top + 30 * (index + 1);
      return [
        { text: item.name, x, y, isBold: true },
        { text: `${item.price.replace(".", ",")} €`, x: x + 190, y },
        { text: item.description, x, y: y + 12 },
      ];
    }),
  ];
}

function parsePages(...pages: PdfText[][]) {
  return parseMenu({ bytes: createPdf(pages) });
}

const title = { text: "The Harbour Restaurant", x: 170, y: 50, size: 24 };

it.each([
  ["one column", [[...layOutCategory(STARTERS, 50, 100), ...layOutCategory(GRILL, 50, 300)]]],
  [
    "two columns under a title",
    [[title, ...layOutCategory(STARTERS, 50, 100), ...layOutCategory(GRILL, 320, 100)]],
  ],
  [
    "two columns with offset lines, drawn right to left",
    [[...layOutCategory(GRILL, 320, 107), ...layOutCategory(STARTERS, 50, 100)]],
  ],
  ["two pages", [layOutCategory(STARTERS, 50, 100), layOutCategory(GRILL, 50, 100)]],
])("reads %s", async (_layout, pages) => {
  expect(await parsePages(...pages)).toMatchObject({
    currency: "EUR",
    language: "en",
    categories: [STARTERS, GRILL],
  });
});

it("reads a section in two columns below wide lines", async () => {
  const notes = Array.from({ length: 8 }, (_, index) => ({
    text: "please ask us about today's catch ".repeat(3),
    x: 50,
    y: 50 + index * 12,
  }));
  expect(
    await parsePages([
      ...notes,
      ...layOutCategory(STARTERS, 50, 200),
      ...layOutCategory(GRILL, 320, 200),
    ]),
  ).toMatchObject({ categories: [STARTERS, GRILL] });
});

it("joins a price whose digits are in two fonts", async () => {
  const { categories } = await parsePages([
    ...layOutCategory(STARTERS, 50, 100),
    { text: "1", x: 234.4, y: 130, isBold: true },
  ]);
  expect(categories[0]?.items[0]).toMatchObject({ price: "16.50", variants: [] });
});

it("names variants after the sizes above their columns", async () => {
  const rows = [
    ["Wine", "Glass", "Bottle"],
    ["Rioja", "6.50", "28.00"],
    ["Soave", "5.50", "24.00"],
    ["Douro", "7.00", "31.00"],
  ];
  const texts = rows.flatMap((cells, row) =>
    cells.map((text, column) => ({
      text,
      x: 50 + column * 150,
      y: 100 + row * 20,
      size: text === "Wine" ? 16 : 10,
    })),
  );
  const { categories } = await parsePages(texts);
  expect(categories[0]?.items[0]?.variants).toEqual([
    { name: "Glass", price: "6.50" },
    { name: "Bottle", price: "28.00" },
  ]);
});

it("reports a PDF without a text layer as scanned", async () => {
  await expect(parsePages([])).rejects.toMatchObject({ failure: { reason: "scanned_pdf" } });
});

it("refuses a PDF past the page limit", async () => {
  await expect(parsePages(...Array(IMPORT_LIMITS.pdfPageCount + 1).fill([]))).rejects.toMatchObject(
    { failure: { reason: "too_large" } },
  );
});
