import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { adjustPrice, applyDiscount, formatPrice } from "./price.rules";
import { priceInputSchema } from "./price.schema";

describe("applyDiscount", () => {
  test.each([
    ["10.00", 20, "EUR", "8.00"],
    ["9.50", 15, "EUR", "8.08"],
    ["1.15", 50, "USD", "0.58"],
    ["985.00", 10, "JPY", "887.00"],
    ["1.255", 10, "KWD", "1.13"],
  ])("%s less %i percent in %s is %s", (price, discountPct, currency, expected) => {
    expect(applyDiscount(price, discountPct, currency)).toBe(expected);
  });

  test("equals half-up rounding in integer cents", () => {
    const property = fc.property(fc.nat(1e9), fc.nat(90), (cents, discountPct) => {
      const expectedCents = Math.floor((cents * (100 - discountPct) + 50) / 100);
      const discounted = applyDiscount((cents / 100).toFixed(2), discountPct, "EUR");
      expect(discounted).toBe((expectedCents / 100).toFixed(2));
    });
    fc.assert(property, { seed: 1 });
  });
});

test("adjustPrice accepts a fractional percentage", () => {
  expect(adjustPrice("12.00", 2.5, "EUR")).toBe("12.30");
});

test.each([
  ["9.50", "EUR", "en", "€9.50"],
  ["1234.50", "EUR", "de", "1.234,50\u00a0€"],
  ["1200.00", "JPY", "en", "¥1,200"],
  ["25000.00", "IDR", "id", "Rp\u00a025.000"],
])("formatPrice writes %s %s in %s as %s", (price, currency, locale, expected) => {
  expect(formatPrice(price, currency, locale)).toBe(expected);
});

describe("priceInputSchema", () => {
  test.each([9.5, "9.5", "9.500"])("normalises %j", (input) => {
    expect(priceInputSchema.parse(input)).toBe("9.50");
  });

  test.each([-1, "", "1.2345", 1e21, "12345678901"])("rejects %j", (input) => {
    expect(priceInputSchema.safeParse(input).success).toBe(false);
  });
});
