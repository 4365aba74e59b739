import { describe, expect, it } from "vitest";
import { summarizeDraft } from "../test/summarize-draft";
import { layOutRows, parsePages } from "./test/sample-menu";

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

  it("does not take a number for a price if its unit follows in another font", async () => {
    const weight = [
      { text: "12", x: 130, y: 100 },
      { text: "oz", x: 144, y: 100, isBold: true },
    ];
    const { categories } = await parsePages([...menu, ...weight]);
    expect(categories[0]?.items[0]).toMatchObject({ price: "6.00", variants: [] });
  });

  it("reads prices that count up", async () => {
    const rows = names.map((name, index) => [`#${name}`, String(index + 5)]);
    const { categories } = await parsePages(layOutRows(rows, 100));
    expect(categories[0]?.items.map(({ price }) => Number(price))).toEqual([5, 6, 7, 8, 9, 10, 11]);
  });

  it("keeps the number that ends a name before a dash and the price", async () => {
    const draft = await parsePages([...menu, ...layOutRows([["#Chicken 65", "-", "15"]], 380)]);
    expect(summarizeDraft(draft)).toContain("Kitchen: Chicken 65 15.00");
  });
});
