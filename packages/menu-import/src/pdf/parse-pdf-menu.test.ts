import { IMPORT_LIMITS } from "@cloche/domain";
import { describe, expect, it } from "vitest";
import { parseMenu } from "../parse-menu";
import { createPdf, type PdfText } from "../test/create-pdf";
import { summarizeDraft } from "../test/summarize-draft";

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

it("reads two columns section by section when their headings span both", async () => {
  const layOutSection = (name: string, top: number) => [
    ...layOutCategory({ ...STARTERS, name }, 50, top),
    ...layOutCategory(GRILL, 320, top).slice(1),
  ];
  const items = [...STARTERS.items, ...GRILL.items];
  expect(
    await parsePages([...layOutSection("Weekdays", 100), ...layOutSection("Weekends", 250)]),
  ).toMatchObject({
    categories: [
      { name: "Weekdays", items },
      { name: "Weekends", items },
    ],
  });
});

it("keeps the prices of a full-width section below two columns with their names", async () => {
  const wideSection = layOutCategory(STARTERS, 50, 300)
    .slice(1)
    .map((text) => (text.x > 50 ? { ...text, x: 510 } : text));
  const draft = await parsePages([
    ...layOutCategory(STARTERS, 50, 100),
    ...layOutCategory(GRILL, 320, 100),
    { text: "Served until midnight", x: 200, y: 280, size: 16, isBold: true },
    ...wideSection,
  ]);
  expect(draft.categories.at(-1)?.items).toMatchObject(STARTERS.items);
});

it("ignores a title written downwards", async () => {
  const letters = [..."CAFE"].map((text, index) => ({
    text,
    x: 20,
    y: 150 + index * 30,
    size: 20,
  }));
  expect(await parsePages([...layOutCategory(STARTERS, 50, 100), ...letters])).toMatchObject({
    categories: [STARTERS],
  });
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

describe("a menu priced in plain numbers", () => {
  const names = [
    "Tomato soup",
    "Garlic bread",
    "Fish cakes",
    "Rib-eye steak",
    "Half chicken",
    "Sea bream",
    "Lamb chops",
  ];
  const prices = [6, 4, 9, 27, 16, 21, 24];
  const menu = [
    { text: "Kitchen", x: 50, y: 70, size: 16 },
    ...names.flatMap((text, index) => [
      { text, x: 50, y: 100 + index * 40, isBold: true },
      { text: String(prices[index]), x: 240, y: 100 + index * 40 },
    ]),
  ];

  it.each([
    ["a page number", [{ text: "12", x: 290, y: 800 }]],
    [
      "the numbers on photos",
      [31, 45, 38].map((number, index) => ({
        text: String(number),
        x: 400,
        y: 120 + index * 80,
        size: 20,
      })),
    ],
    ["the weights of a dish and its side", [{ text: "150/50 g", x: 160, y: 100 }]],
  ])("does not take %s for a price", async (_kind, texts) => {
    const draft = await parsePages([...menu, ...texts]);
    expect(draft.categories[0]?.items).toMatchObject(
      names.map((name, index) => ({ name, price: `${prices[index]}.00`, variants: [] })),
    );
  });

  it.each([
    ["a surcharge above it", ["Substitute Fries $2", "House Salad"]],
    [
      "a remark above it",
      [
        "(Served with Rice)",
        "House Salad (our own mixed leaves tossed in a warm honey dressing with toasted walnuts and herbs)",
      ],
    ],
  ])("does not name a product after %s", async (_kind, lines) => {
    const draft = await parsePages([
      ...menu,
      ...[...lines, "10"].map((text, index) => ({
        text,
        x: 50,
        y: 380 + index * 12,
        isBold: true,
      })),
    ]);
    expect(summarizeDraft(draft)).toContain("Kitchen: House Salad 10.00");
  });

  it("does not take a name from above a heading", async () => {
    const draft = await parsePages([
      ...menu,
      { text: "Side Salad", x: 50, y: 380, isBold: true },
      { text: "Cellar", x: 50, y: 420, size: 16 },
      { text: "cava, brut, catalonia", x: 50, y: 450, isBold: true },
      { text: "10", x: 240, y: 450 },
    ]);
    expect(summarizeDraft(draft)).toContain("Cellar: cava, brut, catalonia 10.00");
  });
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
