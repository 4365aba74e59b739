import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { parsePrice } from "./price-parser";

describe("parsePrice", () => {
  it.each([
    ["9,50", "9.50"],
    ["9.5", "9.50"],
    ["9", "9.00"],
    ["9.", "9.00"],
    [",5", "0.50"],
    ["0", "0.00"],
    ["0.500", "0.50"],
    [" €9.50 ", "9.50"],
    ["$.75", "0.75"],
    ["9,50\u00a0€", "9.50"],
    ["9€50", "9.50"],
    ["12,- €", "12.00"],
    ["115:-", "115.00"],
    ["Rs. 250/-", "250.00"],
    ["9.50 eur", "9.50"],
    ["UZS 45000", "45000.00"],
    ["1.234,50", "1234.50"],
    ["1,234.50", "1234.50"],
    ["1\u202f234,50", "1234.50"],
    ["CHF 1’234.50", "1234.50"],
    ["1,23,456", "123456.00"],
    ["1.234.567", "1234567.00"],
    ["25k", "25000.00"],
    ["٩٫٥٠", "9.50"],
    ["\u200f١٬٢٣٤ د.إ", "1234.00"],
    ["۱۲۰", "120.00"],
    ["२५०", "250.00"],
    ["９８０円", "980.00"],
  ])("parses %j as %s", (text, price) => {
    expect(parsePrice(text)).toEqual({ status: "valid", price });
  });

  it.each([
    "",
    " ",
    "€",
    "free",
    "-5",
    "12 oz",
    "9,5,0",
    "1.234.5",
    "9.5055",
    "9/12",
    "1e3",
    "9 50",
  ])("rejects %j", (text) => {
    expect(parsePrice(text)).toEqual({ status: "invalid" });
  });

  it("returns both readings of one separator before three digits", () => {
    expect(parsePrice("9.500")).toEqual({ status: "ambiguous", candidates: ["9500.00", "9.50"] });
  });

  it("settles an ambiguous price with decimalSeparator", () => {
    expect(parsePrice("9.500", { decimalSeparator: "," })).toMatchObject({ price: "9500.00" });
    expect(parsePrice("9.500", { decimalSeparator: "." })).toMatchObject({ price: "9.50" });
  });

  it("reads thousands in a currency without a minor unit", () => {
    expect(parsePrice("¥1,200", { fractionDigits: 0 })).toMatchObject({ price: "1200" });
  });

  it("reads decimals in a currency with three fraction digits", () => {
    expect(parsePrice("1.250", { fractionDigits: 3 })).toMatchObject({ price: "1.250" });
  });

  it("reports a comma as ambiguous in a currency with three fraction digits", () => {
    expect(parsePrice("5,000", { fractionDigits: 3 })).toMatchObject({ status: "ambiguous" });
  });

  it("rejects a fraction that the currency cannot hold", () => {
    expect(parsePrice("9.50", { fractionDigits: 0 })).toEqual({ status: "invalid" });
  });

  it("parses what Intl.NumberFormat writes in any locale", () => {
    const locales = fc.constantFrom("en", "de", "de-CH", "fr", "sv", "en-IN", "ar-EG", "fa", "bn");
    fc.assert(
      fc.property(fc.nat(999_999_999), locales, (cents, locale) => {
        const text = (cents / 100).toLocaleString(locale, { style: "currency", currency: "EUR" });
        expect(parsePrice(text)).toEqual({ status: "valid", price: (cents / 100).toFixed(2) });
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});
