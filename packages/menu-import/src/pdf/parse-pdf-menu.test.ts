import { IMPORT_LIMITS } from "@cloche/domain";
import { describe, expect, it } from "vitest";
import { parseMenu } from "../parse-menu";
import { createPdf, createRectangle, type PdfContent, type PdfText } from "../test/create-pdf";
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

function parsePages(...pages: PdfContent[][]) {
  return parseMenu({ bytes: createPdf(pages) });
}

/** Lays out rows of cells 120 points apart. A cell that starts with `#` is bold. */
function layOutRows(rows: string[][], top: number, rowHeight = 20): PdfText[] {
  return rows.flatMap((cells, rowIndex) =>
    cells.map((cell, columnIndex) => ({
      text: cell.replace(/^#/, ""),
      isBold: cell.startsWith("#"),
      x: 50 + columnIndex * 120,
      y: top + rowIndex * rowHeight,
    })),
  );
}

/** Returns the products that `contents` adds below the starters, as `name: size price, size price`. */
async function parseSection(contents: PdfContent[], heading = "Specials") {
  const { categories } = await parsePages([
    ...layOutCategory(STARTERS, 50, 100),
    { text: heading, x: 50, y: 270, size: 16, isBold: true },
    ...contents,
  ]);
  const items = categories.flatMap((category) => category.items).slice(STARTERS.items.length);
  return items.map(({ name, portion, price, variants, flagged }) => {
    const prices = variants.length > 0 ? variants : [{ name: portion, price }];
    const priceText = prices.map((variant) => `${variant.name} ${variant.price}`.trim()).join(", ");
    return `${name}: ${flagged ? "flagged" : priceText}`;
  });
}

function parseRows(...rows: string[][]) {
  return parseSection(layOutRows(rows, 300));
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

describe("hidden text", () => {
  const menu = layOutCategory(STARTERS, 50, 100);
  const oldPrice = { text: "5,00 €", x: 200, y: 130 };
  const newPrice = { text: "7,50 €", x: 280, y: 130 };
  const priceArea = createRectangle(235, 120, 40, 14);

  it.each([
    ["in the invisible render mode", [{ ...oldPrice, state: "3 Tr" }]],
    ["that is transparent", [{ ...oldPrice, state: "/Transparent gs" }]],
    ["in a hidden layer", ["/OC /HiddenLayer BDC", oldPrice, "EMC"]],
    ["off the page", [{ ...oldPrice, x: 600 }]],
    ["outside the clip", [{ ...oldPrice, state: `${createRectangle(0, 0, 100, 100)} W n` }]],
    ["in white on the paper", [{ ...oldPrice, state: "1 g" }]],
    [
      "in the colour of its background",
      [{ ...oldPrice, state: `1 0 0 rg ${createRectangle(195, 120, 40, 14)} f` }],
    ],
  ])("ignores a price %s", async (_kind, contents) => {
    const { categories } = await parsePages([...menu, ...contents]);
    expect(categories[0]?.items[0]).toMatchObject({ price: "6.50", variants: [] });
  });

  it.each([
    ["covered by a box", [`q 1 g ${priceArea} f Q`, newPrice]],
    ["overprinted", [{ ...newPrice, x: 242 }]],
  ])("reads the new price where the old one is %s", async (_kind, contents) => {
    const { categories } = await parsePages([...menu, ...contents]);
    expect(categories[0]?.items[0]).toMatchObject({ price: "7.50", variants: [] });
  });

  it("reads a price that an annotation corrects", async () => {
    const bytes = createPdf([menu], [`q 1 g ${priceArea} f Q`, newPrice]);
    const { categories } = await parseMenu({ bytes });
    expect(categories[0]?.items[0]).toMatchObject({ price: "7.50", variants: [] });
  });

  it("flags a product whose price is covered", async () => {
    const { categories } = await parsePages([...menu, `1 g ${priceArea} f`]);
    expect(categories[0]?.items[0]).toMatchObject({ name: "Tomato soup", flagged: true });
  });

  it.each([
    ["under a translucent box", [...menu, `/Translucent gs ${priceArea} f`]],
    [
      "inside a frame",
      [...menu, `${createRectangle(10, 10, 500, 500)} ${createRectangle(20, 20, 480, 480)} f*`],
    ],
    ["under a box in a hidden layer", [...menu, `/OC /HiddenLayer BDC ${priceArea} f EMC`]],
    [
      "in white on an image",
      ["q 595 0 0 842 0 0 cm BI /W 1 /H 1 /BPC 8 /CS /G ID 0 EI Q 1 g", ...menu],
    ],
    ["that is drawn twice", [...menu, ...menu.map((text) => ({ ...text, x: text.x + 0.5 }))]],
    ["in the OCR layer of a scan", ["3 Tr", ...menu]],
  ])("reads text %s", async (_kind, contents) => {
    expect(await parsePages(contents)).toMatchObject({ categories: [STARTERS] });
  });
});

describe("typography", () => {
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

  it("joins a scan's words although their estimated sizes differ", async () => {
    const word = { text: "special", x: 115, y: 130, size: 11, isBold: true };
    const { categories } = await parsePages(["3 Tr", ...menu, word]);
    expect(categories[0]?.items[0]?.name).toBe("Tomato soup special");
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
});

describe("a price grid", () => {
  it("names variants after the titles above their columns", async () => {
    expect(
      await parseRows(
        ["", "Chicken", "Lamb"],
        ["#Korma", "9.50", "9.50"],
        ["#Madras", "9.00", "10.50"],
      ),
    ).toEqual(["Korma: Chicken 9.50, Lamb 9.50", "Madras: Chicken 9.00, Lamb 10.50"]);
  });

  it("keeps each price in its column where cells are empty", async () => {
    expect(
      await parseRows(
        ["", "Glass", "Carafe", "Bottle"],
        ["#Rioja", "6.50", "", "28.00"],
        ["#Barolo", "", "", "54.00"],
      ),
    ).toEqual(["Rioja: Glass 6.50, Bottle 28.00", "Barolo: Bottle 54.00"]);
  });

  it("keeps rows with dashes for empty cells apart from two columns below", async () => {
    const rows = [
      ["#Lemonade", "", "-", "4.00"],
      ["#Cola", "", "3.00", "-"],
      ["#Ricard", "3.90", "#Cognac", "6.40"],
      ["#Porto", "5.40", "#Calvados", "7.60"],
    ];
    expect((await parseRows(...rows)).slice(0, 2)).toEqual(["Lemonade: 4.00", "Cola: 3.00"]);
  });

  it("does not take the captions below prices for a column of names", async () => {
    const rows = [
      ["#Gin", "", "", "6.50"],
      ["#Whisky", "", "", "7.50"],
      ["#Rum", "", "", "7.90"],
      ["#Ricard", "3.90", "#Cognac", "6.40"],
      ["#Porto", "5.40", "#Calvados", "7.60"],
    ];
    const captions = ["Tanqueray", "Talisker", "Zacapa"].map((text, index) => ({
      text,
      x: 400,
      y: 308 + index * 20,
      size: 6,
    }));
    const items = await parseSection([...layOutRows(rows, 300), ...captions]);
    expect(items.slice(0, 3)).toEqual(["Gin: 6.50", "Whisky: 7.50", "Rum: 7.90"]);
  });

  it("does not label the single prices of the next section", async () => {
    const rows = [
      ["", "Small", "Large"],
      ["Fries", "4.00", "6.00"],
      ["#Drinks"],
      ["Soda", "", "1.50"],
    ];
    expect(await parseRows(...rows)).toContain("Soda: 1.50");
  });

  it("joins titles that take two lines", async () => {
    expect(
      await parseRows(["", "Small", "Large"], ["", "26 cm", "32 cm"], ["#Funghi", "8.00", "11.00"]),
    ).toEqual(["Funghi: Small 26 cm 8.00, Large 32 cm 11.00"]);
  });

  it("divides a title among the prices in one cell", async () => {
    expect(await parseRows(["", "Glass / Bottle"], ["#Rioja", "€6.50 / €28.00"])).toEqual([
      "Rioja: Glass 6.50, Bottle 28.00",
    ]);
  });

  it("reads columns as products where the rows are sizes", async () => {
    expect(
      await parseRows(
        ["", "#Margherita", "#Diavola"],
        ["Small", "7.00", "8.50"],
        ["Large", "10.00", "12.50"],
      ),
    ).toEqual(["Margherita: Small 7.00, Large 10.00", "Diavola: Small 8.50, Large 12.50"]);
  });

  it("reads a row of names above a row of prices", async () => {
    expect(await parseRows(["#Espresso", "#Cortado", "#Mocha"], ["2.00", "2.50", "3.50"])).toEqual([
      "Espresso: 2.00",
      "Cortado: 2.50",
      "Mocha: 3.50",
    ]);
  });

  it("does not take a table's descriptions for a second column", async () => {
    expect(
      await parseRows(
        ["Funghi", "Mushrooms", "9.00"],
        ["Diavola", "Spicy salami", "9.50"],
        ["Napoli", "Anchovies", "8.50"],
      ),
    ).toEqual(["Funghi: 9.00", "Diavola: 9.50", "Napoli: 8.50"]);
  });
});

describe("a shared price", () => {
  const sides = ["Fries", "Coleslaw", "Green beans", "Onion rings"];
  const layOutNames = (names: string[], top = 300) =>
    layOutRows(
      names.map((name) => [`#${name}`]),
      top,
    );

  it("goes from a heading to each product", async () => {
    expect(await parseSection(layOutNames(sides), "Sides 4,00 €")).toEqual(
      sides.map((name) => `${name}: 4.00`),
    );
  });

  it("goes from a remark below a heading to each product", async () => {
    const remark = { text: "All 4,00 € each", x: 50, y: 285 };
    expect(await parseSection([remark, ...layOutNames(sides, 310)])).toEqual(
      sides.map((name) => `${name}: 4.00`),
    );
  });

  it("does not replace a product's own price", async () => {
    const ownPrice = { text: "5,50 €", x: 240, y: 360 };
    expect(await parseSection([...layOutNames(sides), ownPrice], "Sides 4,00 €")).toContain(
      "Onion rings: 5.50",
    );
  });

  it("does not go from a set menu to its dishes", async () => {
    expect(await parseSection(layOutNames(sides), "Tasting menu 45,00 €")).toEqual(
      sides.map((name) => `${name}: flagged`),
    );
  });

  it.each([2, 3, 4])("goes to each of %i names that it is centred beside", async (count) => {
    const names = sides.slice(0, count);
    const price = { text: "4,00 €", x: 240, y: 290 + count * 10 };
    expect(await parseSection([...layOutNames(names), price])).toEqual(
      names.map((name) => `${name}: 4.00`),
    );
  });

  it.each([0, 3])("beside the name at index %i leaves the others flagged", async (pricedIndex) => {
    const price = { text: "4,00 €", x: 240, y: 300 + pricedIndex * 20 };
    expect(await parseSection([...layOutNames(sides), price])).toEqual(
      sides.map((name, index) => `${name}: ${index === pricedIndex ? "4.00" : "flagged"}`),
    );
  });

  it("below a list of names leaves all but the last flagged", async () => {
    expect(await parseSection([...layOutNames(sides), { text: "4,00 €", x: 50, y: 380 }])).toEqual([
      "Fries: flagged",
      "Coleslaw: flagged",
      "Green beans: flagged",
      "Onion rings: 4.00",
    ]);
  });

  it("leaves the other names flagged even if most names have no price", async () => {
    const rows = [["Cola", "3.00"], ["Tonic"], ["Lemonade"], ["Ginger ale"]];
    expect(await parseRows(...rows)).toEqual([
      "Cola: 3.00",
      "Tonic: flagged",
      "Lemonade: flagged",
      "Ginger ale: flagged",
    ]);
  });
});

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

it("reads a column of prose apart from the menu beside it", async () => {
  const prose = Array.from({ length: 12 }, (_, index) => ({
    text: "our family has cooked here for years,",
    x: 30,
    y: 106 + index * 15,
  }));
  expect(await parsePages([...prose, ...layOutCategory(STARTERS, 300, 100)])).toMatchObject({
    categories: [STARTERS],
  });
});

it("reports a PDF without a text layer as scanned", async () => {
  await expect(parsePages([])).rejects.toMatchObject({ failure: { reason: "scanned_pdf" } });
});

it("refuses a PDF past the page limit", async () => {
  await expect(parsePages(...Array(IMPORT_LIMITS.pdfPageCount + 1).fill([]))).rejects.toMatchObject(
    { failure: { reason: "too_large" } },
  );
});
