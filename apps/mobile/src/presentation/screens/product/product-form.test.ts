import { createEmptyProduct } from "@cloche/domain";
import { createProductPatch } from "./product-form.patch";
import { rebaseProductPatch } from "./product-form.rebase";
import { createProductFormSchema } from "./product-form.schema";
import { createFormValues } from "./product-form.values";

const CATEGORY_ID = "00000000-0000-4000-8000-000000000001";
const GLASS = {
  id: "00000000-0000-4000-8000-000000000002",
  names: { en: "Glass", de: "Glas" },
  price: "7.00",
};
const BOTTLE = {
  id: "00000000-0000-4000-8000-000000000003",
  names: { en: "Bottle" },
  price: "29.00",
};
const VENUE = { defaultLang: "en", currency: "EUR", timeZone: "Europe/Berlin" };
const NOW = new Date("2030-05-10T12:00:00Z");

function createValues(fields = {}, venue = VENUE) {
  const product = createEmptyProduct({
    id: "soup",
    categoryId: CATEGORY_ID,
    currency: venue.currency,
    position: 0,
  });
  return createFormValues(
    { ...product, names: { en: "Soup", de: "Suppe" }, price: "6.00", ...fields },
    venue,
    NOW,
  );
}

function createPatch(typedValues, productFields = {}) {
  const savedValues = createValues(productFields);
  return createProductPatch(savedValues, { ...savedValues, ...typedValues }, "EUR");
}

function listErrors(typedValues) {
  const { error } = createProductFormSchema(VENUE, [CATEGORY_ID]).safeParse({
    ...createValues(),
    ...typedValues,
  });
  return error?.issues.map(({ path, message }) => `${path.join(".")}: ${message}`) ?? [];
}

describe("createFormValues", () => {
  test("shows an expired sold-out state as in stock", () => {
    expect(createValues({ soldOut: true, soldOutUntil: "2030-05-10T02:00:00Z" }).soldOut).toBe(
      false,
    );
  });

  test("leaves the placeholder price of a flagged import empty", () => {
    expect(createValues({ flagged: true, price: "0.00" }).price).toBe("");
  });

  test("shows yen without decimals", () => {
    expect(createValues({ price: "950.00" }, { ...VENUE, currency: "JPY" }).price).toBe("950");
  });

  test("starts a missing default name as the one that guests see", () => {
    expect(createValues({ names: { de: "Suppe" } }).names.en).toBe("Suppe");
  });
});

describe("createProductPatch", () => {
  test("is empty when nothing changed", () => {
    expect(createPatch({})).toEqual({});
  });

  test.each([
    ["9,50", "9.50"],
    ["9.5", "9.50"],
    [" €9.50 ", "9.50"],
    ["1.234,50", "1234.50"],
    ["٩٫٥٠", "9.50"],
    ["", null],
  ])("reads the price %j as %s", (price, expectedPrice) => {
    expect(createPatch({ price })).toEqual({ price: expectedPrice });
  });

  test("reads Arabic-Indic digits in a count", () => {
    expect(createPatch({ calories: "٤٥٠" })).toEqual({ calories: 450 });
  });

  test("holds only the languages that changed", () => {
    expect(createPatch({ names: { en: "Soup", de: "", fr: "Soupe" } })).toEqual({
      names: { de: "", fr: "Soupe" },
    });
  });

  test("tells no allergens from undeclared allergens", () => {
    expect(createPatch({ allergens: [] })).toEqual({ allergens: [] });
  });

  test("removes the price when a market price is chosen", () => {
    expect(createPatch({ pricing: "market" })).toMatchObject({ marketPrice: true, price: null });
  });

  test("clears a price that was stored behind a market price", () => {
    const patch = createPatch({ pricing: "single", price: "" }, { marketPrice: true });
    expect(patch).toMatchObject({ marketPrice: false, price: null });
  });

  test("renames a variant without sending its price", () => {
    const variants = [{ ...GLASS, names: { ...GLASS.names, fr: "Verre" } }];
    expect(createPatch({ variants }, { variants: [GLASS] })).toEqual({
      variantNames: { [GLASS.id]: { fr: "Verre" } },
    });
  });

  test("reprices a variant without sending the other variants", () => {
    const variants = [{ ...GLASS, price: "7,5" }, BOTTLE];
    expect(createPatch({ variants }, { variants: [GLASS, BOTTLE] })).toEqual({
      variantPrices: { [GLASS.id]: "7.50" },
    });
  });
});

describe("rebaseProductPatch", () => {
  const base = { allergens: ["milk"], variants: [GLASS] };
  const bottlePatch = { variants: [{ ...GLASS, names: {} }, BOTTLE] };

  test("keeps an allergen that someone else added", () => {
    const latest = { ...base, allergens: ["milk", "nuts"] };
    expect(rebaseProductPatch({ allergens: ["eggs"] }, base, latest)).toEqual({
      allergens: ["eggs", "nuts"],
    });
  });

  test("keeps a variant's price that someone else changed", () => {
    const latest = { ...base, variants: [{ ...GLASS, price: "8.00" }] };
    expect(rebaseProductPatch(bottlePatch, base, latest).variants).toMatchObject([
      { price: "8.00" },
      BOTTLE,
    ]);
  });

  test("does not restore a variant that someone else deleted", () => {
    expect(rebaseProductPatch(bottlePatch, base, { ...base, variants: [] }).variants).toEqual([
      BOTTLE,
    ]);
  });
});

describe("createProductFormSchema", () => {
  test.each([
    [{ names: { en: " " } }, "names.en: Enter a name"],
    [{ names: { en: "Soup", de: "x".repeat(201) } }, "names.de: Use at most 200 characters"],
    [{ categoryId: GLASS.id }, "categoryId: Choose a category"],
    [{ price: "nine" }, "price: Enter a price, like 9.50"],
    [{ price: "1.250" }, "price: Enter a price, like 9.50"],
    [{ discountPct: "91" }, "discountPct: Enter a whole number from 0 to 90"],
    [{ prepMin: "1e3" }, "prepMin: Enter a whole number from 0 to 2880"],
    [
      { pricing: "variants", variants: [{ ...GLASS, names: {} }] },
      "variants.0.names.en: Enter a name",
    ],
  ])("rejects invalid values %#", (typedValues, expectedError) => {
    expect(listErrors(typedValues)).toEqual([expectedError]);
  });

  test("accepts a displayed text field that was never typed in", () => {
    expect(listErrors({ descriptions: { en: undefined } })).toEqual([]);
  });

  test("ignores the fields of a pricing that is not selected", () => {
    expect(
      listErrors({ pricing: "market", price: "nine", variants: [{ ...GLASS, price: "" }] }),
    ).toEqual([]);
  });
});
