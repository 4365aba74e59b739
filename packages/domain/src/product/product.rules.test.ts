import { describe, expect, test } from "vitest";
import { isFreeOfAllergens } from "./allergen.rules";
import {
  applyProductPatch,
  createEmptyProduct,
  createPriceAdjustmentPatch,
  hasGlutenConflict,
} from "./product.rules";
import { isSoldOut } from "./visibility.rules";

const venue = { defaultLang: "en", timeZone: "Europe/Berlin", currency: "EUR" };
const glass = { id: "glass", names: { en: "Glass", de: "Glas" }, price: "5.00" };
const soldOutUntil = "2027-01-09T03:00:00Z";

function applyPatches(...patches) {
  const product = createEmptyProduct({
    id: "product",
    categoryId: "category",
    currency: "EUR",
    position: 0,
  });
  return patches.reduce((current, patch) => applyProductPatch(current, patch, venue), product);
}

describe("merging", () => {
  test("a price patch keeps allergens and availability", () => {
    const product = applyPatches({ allergens: ["milk"], soldOut: true }, { price: "9.50" });
    expect(product).toMatchObject({ allergens: ["milk"], soldOut: true, price: "9.50" });
  });

  test("translations merge by language", () => {
    const product = applyPatches({ names: { en: "Soup" } }, { names: { de: "Suppe" } });
    expect(product.names).toEqual({ en: "Soup", de: "Suppe" });
  });

  test("an empty translation removes its language", () => {
    const product = applyPatches({ names: { en: "Soup", de: "Suppe" } }, { names: { de: "" } });
    expect(product.names).toEqual({ en: "Soup" });
  });

  test("a variant keeps translations that the patch lacks", () => {
    const product = applyPatches(
      { variants: [glass] },
      { variants: [{ ...glass, names: {}, price: "6.00" }] },
    );
    expect(product.variants).toEqual([{ ...glass, price: "6.00" }]);
  });

  test("variantPrices changes one variant and keeps the others", () => {
    const bottle = { id: "bottle", names: { en: "Bottle" }, price: "29.00" };
    const product = applyPatches(
      { variants: [glass, bottle] },
      { variantPrices: { glass: "6.00" } },
    );
    expect(product.variants).toEqual([{ ...glass, price: "6.00" }, bottle]);
  });

  test("variantNames does not restore a deleted variant", () => {
    const product = applyPatches(
      { variants: [glass] },
      { variants: [] },
      { variantNames: { glass: { fr: "Verre" } } },
    );
    expect(product.variants).toEqual([]);
  });
});

describe("outdated translations", () => {
  const renamePatches = [{ names: { en: "Soup", de: "Suppe" } }, { names: { en: "Leek soup" } }];

  test("changing the default text outdates its translations", () => {
    expect(applyPatches(...renamePatches).outdatedTranslations).toEqual({ names: ["de"] });
  });

  test("sending a translation marks it as current", () => {
    expect(applyPatches(...renamePatches, { names: { de: "Suppe" } }).outdatedTranslations).toEqual(
      {},
    );
  });

  test("a patch of another field keeps the mark", () => {
    expect(applyPatches(...renamePatches, { vegan: true }).outdatedTranslations).toEqual({
      names: ["de"],
    });
  });
});

describe("allergens", () => {
  test("adding gluten clears glutenFree", () => {
    expect(applyPatches({ glutenFree: true }, { allergens: ["gluten"] }).glutenFree).toBe(false);
  });

  test("setting glutenFree on a product with gluten is a conflict", () => {
    expect(hasGlutenConflict({ allergens: ["gluten"] }, { glutenFree: true })).toBe(true);
  });

  test("an undeclared product never passes an allergen filter", () => {
    expect(isFreeOfAllergens(null, ["milk"])).toBe(false);
  });
});

describe("availability", () => {
  test("a product is available from soldOutUntil", () => {
    expect(isSoldOut({ soldOut: true, soldOutUntil }, new Date(soldOutUntil))).toBe(false);
  });

  test("soldOut without an end clears an earlier soldOutUntil", () => {
    expect(
      applyPatches({ soldOut: true, soldOutUntil }, { soldOut: true }).soldOutUntil,
    ).toBeNull();
  });
});

describe("a flagged product", () => {
  const imported = { flagged: true, price: "0.00" };

  test("is confirmed by a price", () => {
    expect(applyPatches(imported, { price: "7.00" })).toMatchObject({
      flagged: false,
      price: "7.00",
    });
  });

  test("has no price when confirmed without one", () => {
    expect(applyPatches(imported, { flagged: false })).toMatchObject({
      flagged: false,
      price: null,
    });
  });

  test("stays flagged after a price adjustment", () => {
    const adjustment = createPriceAdjustmentPatch(applyPatches(imported), 10);
    expect(applyPatches(imported, adjustment).flagged).toBe(true);
  });
});
