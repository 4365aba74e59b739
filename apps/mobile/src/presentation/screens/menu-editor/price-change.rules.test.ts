import { createEmptyProduct } from "@cloche/domain";
import { listPriceChanges, parsePercent } from "./price-change.rules";

function createProduct(fields) {
  const product = createEmptyProduct({
    id: "wine",
    categoryId: "bar",
    currency: "EUR",
    position: 0,
  });
  return { ...product, names: { en: "Riesling" }, ...fields };
}

describe("parsePercent", () => {
  it.each([
    ["10", "raise", 10],
    [" 7,5 % ", "raise", 7.5],
    ["١٥", "lower", -15],
    ["-5", "lower", -5],
    ["-5", "raise", -5],
  ])("reads %j with direction %s as %d", (text, direction, expected) => {
    expect(parsePercent(text, direction).data).toBe(expected);
  });

  it.each(["", "ten", "1e2", "1,000", "95"])("refuses to lower by %j", (text) => {
    expect(parsePercent(text, "lower").success).toBe(false);
  });
});

describe("listPriceChanges", () => {
  it("lists each variant instead of the unused base price", () => {
    const variants = [{ id: "glass", names: { en: "Glass" }, price: "6.00" }];

    expect(listPriceChanges([createProduct({ price: "9.00", variants })], 10, "en")).toMatchObject([
      { name: "Riesling · Glass", oldPrice: "6.00", newPrice: "6.60" },
    ]);
  });

  it.each([
    { price: null },
    { price: "9.00", marketPrice: true },
    { price: "0.00", flagged: true },
  ])("skips a product with %j", (fields) => {
    expect(listPriceChanges([createProduct(fields)], 10, "en")).toEqual([]);
  });
});
