import { describe, expect, it } from "vitest";
import { parseHtmlMenu } from "../html/parse-html-menu";
import { parsePage } from "../test/render-menu";
import { summarizeDraft } from "../test/summarize-draft";

const EXPECTED_LINES = ["Soups: Tomato 6.00", "Soups: Onion 7.00", "Soups: Fish 9.00"];
const items = [
  { id: 1, name: "Tomato", price: 6 },
  { id: 2, name: "Onion", price: { amount: "7.00" } },
  { id: 3, title: "Fish", priceCents: 900 },
];

function renderJson(data: unknown) {
  return `<script type="application/json">${JSON.stringify(data)}</script>`;
}

/** Parses a menu whose products all have `properties`, and returns the first. */
function parseProduct(properties: object, venueCurrency?: string) {
  const soups = ["Tomato", "Onion", "Fish"].map((name) => ({ name, ...properties }));
  const options = { url: "https://example.com/", venueCurrency };
  return parseHtmlMenu(Buffer.from(renderJson({ soups })), options).categories[0]?.items[0];
}

describe("embedded data", () => {
  const itemsWithCategoryId = items.map((item) => ({ ...item, categoryId: 8 }));
  const categories = [{ id: 8, name: "Soups" }];

  it.each([
    ["nests products in categories", { sections: [{ name: "Soups", items }] }],
    ["wraps each product", { name: "Soups", edges: items.map((node) => ({ node })) }],
    [
      "lists each category's product IDs",
      { items, sections: [{ name: "Soups", itemIds: [1, 2, 3] }] },
    ],
    [
      "refers to products in a normalized cache",
      {
        items,
        "Section:8": { name: "Soups", items: items.map(({ id }) => ({ __ref: `Item:${id}` })) },
      },
    ],
    ["gives products a category ID", { items: itemsWithCategoryId, categories }],
    [
      "gives a tag the ID of a category",
      { items: itemsWithCategoryId, categories, tags: [{ id: 8, name: "Vegan" }] },
    ],
    [
      "names the category before the product",
      items.map((item) => ({ categoryName: "Soups", ...item })),
    ],
  ])("is read when it %s", (_shape, data) => {
    expect(summarizeDraft(parsePage(renderJson(data)))).toEqual(EXPECTED_LINES);
  });

  const json = JSON.stringify({ Soups: items });

  it.each([
    ["an attribute", `<div data-page='${json}'></div>`],
    [
      "an attribute with type tags",
      `<div props='${JSON.stringify({ Soups: [1, items.map((item) => [0, item])] })}'></div>`,
    ],
    ["a quoted string", `<script>state = JSON.parse(${JSON.stringify(json)})</script>`],
    [
      "a literal with an undefined value",
      `<script>state = { user: undefined, menu: ${json} }</script>`,
    ],
    [
      "a row that is streamed in two chunks",
      [`5:${json.slice(0, 30)}`, json.slice(30)]
        .map((chunk) => `<script>self.rows.push([1,${JSON.stringify(chunk)}])</script>`)
        .join(""),
    ],
    [
      "a table of indexed values",
      renderJson([
        { Soups: 1 },
        [2, 5, 8],
        ...[{ name: 3, price: 4 }, "Tomato", 6],
        ...[{ name: 6, price: 7 }, "Onion", 7],
        ...[{ name: 9, price: 10 }, "Fish", 9],
      ]),
    ],
  ])("is read from %s", (_source, html) => {
    expect(summarizeDraft(parsePage(html))).toEqual(EXPECTED_LINES);
  });

  it("is read from a literal without running its script", () => {
    const script = `throw new Error(); const menu = { Soups: [{ name: 'Tomato', price: 6 }, { name: 'Onion', price: 7 }, { name: 'Fish', price: 9 },] };`;
    expect(summarizeDraft(parsePage(`<script>${script}</script>`))).toEqual(EXPECTED_LINES);
  });

  it("is refused when it holds a few extras for a page with other content", () => {
    const html = `<p>${"We deliver daily. ".repeat(20)}</p>${renderJson({ Soups: items })}`;
    expect(() => parsePage(html)).toThrow("The page lists no products");
  });

  it("is refused when its indexes only form a cycle", () => {
    expect(() => parsePage(renderJson([{ name: 1, price: 0, image: 0 }, [1, 0]]))).toThrow(
      "The page lists no products",
    );
  });

  it("leaves out the options that an order can add", () => {
    const modifierGroups = [{ name: "Bread", options: [{ name: "Rye", price: 1 }] }];
    expect(summarizeDraft(parsePage(renderJson({ Soups: items, modifierGroups })))).toEqual(
      EXPECTED_LINES,
    );
  });

  it("leaves out the options in a flat list of products", () => {
    const data = {
      items: [...items, { id: 4, name: "Rye bread", price: 1 }],
      sections: [{ name: "Soups", itemIds: [1, 2, 3] }],
      modifierGroups: [{ name: "Bread", options: [{ id: 4 }] }],
    };
    expect(summarizeDraft(parsePage(renderJson(data)))).toEqual(EXPECTED_LINES);
  });
});

describe("an embedded product", () => {
  it.each([
    [650, "EUR", "6.50"],
    [650, "JPY", "650.00"],
    [650, "INR", "650.00"],
    [65000, "INR", "650.00"],
  ])("priced %d in %s costs %s", (amount, currency, expected) => {
    expect(parseProduct({ price: { amount, currency } })?.price).toBe(expected);
  });

  it("without a currency is priced in the venue's", () => {
    expect(parseProduct({ price: 650 }, "EUR")?.price).toBe("6.50");
  });

  it("costs its sale price", () => {
    expect(parseProduct({ price: 8, salePrice: 6 })?.price).toBe("6.00");
  });

  it("has the variants that include its own price", () => {
    const sizes = [
      { name: "Cup", price: 4 },
      { name: "Bowl", price: 6 },
    ];
    expect(parseProduct({ price: 4, sizes })?.variants).toHaveLength(2);
  });

  it("does not take a surcharge for a variant", () => {
    expect(parseProduct({ price: 4, sizes: [{ name: "Bowl", price: 2 }] })?.price).toBe("4.00");
  });

  it("has the photo that several objects wrap", () => {
    const image = { data: { attributes: { name: "Soup.jpg", url: "/soup.jpg" } } };
    expect(parseProduct({ price: 4, image })?.imageUrl).toBe("https://example.com/soup.jpg");
  });
});
