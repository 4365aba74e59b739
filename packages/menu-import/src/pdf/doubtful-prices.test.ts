import { describe, expect, it } from "vitest";
import { layOutCategory, parsePages, parseRows, STARTERS } from "./test/sample-menu";

const menu = layOutCategory(STARTERS, 50, 100);

describe("a scan", () => {
  const image = "q 595 0 0 842 0 0 cm BI /W 1 /H 1 /BPC 8 /CS /G ID 0 EI Q";

  it.each([
    ["transparent", [image, "3 Tr", ...menu]],
    ["under the image", [...menu, image]],
  ])("whose text is %s has every price flagged", async (_position, contents) => {
    const { categories } = await parsePages(contents);
    expect(categories[0]?.items).toMatchObject(
      STARTERS.items.map(({ name, price }) => ({
        name,
        price: "0.00",
        flagged: true,
        unparsedPrice: price,
      })),
    );
  });

  it("gives no variant a price", async () => {
    const { categories } = await parsePages(["3 Tr", ...menu, { text: "9,50 €", x: 300, y: 130 }]);
    expect(categories[0]?.items[0]).toMatchObject({ variants: [], unparsedPrice: "6.50 / 9.50" });
  });

  it("has its words joined although their estimated sizes differ", async () => {
    const word = { text: "special", x: 115, y: 130, size: 11, isBold: true };
    const { categories } = await parsePages(["3 Tr", ...menu, word]);
    expect(categories[0]?.items[0]?.name).toBe("Tomato soup special");
  });
});

it.each([
  ["a price far above the others", "€30339"],
  ["unnamed prices that are far apart", "€4 / €180"],
  ["many unnamed prices", "€4 / €9 / €6 / €12 / €8"],
])("flags a product with %s", async (_kind, prices) => {
  expect(await parseRows(["#Lamb", prices])).toEqual(["Lamb: flagged"]);
});

it("keeps prices that are far apart if each has a size", async () => {
  expect(await parseRows(["#Vodka", "Shot €4 / Bottle €80"])).toEqual([
    "Vodka: Shot 4.00, Bottle 80.00",
  ]);
});
