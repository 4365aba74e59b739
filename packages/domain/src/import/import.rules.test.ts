import { describe, expect, it } from "vitest";
import { createEmptyProduct } from "../product/product.rules";
import type { DraftProduct } from "./import.entity";
import { createImportedProduct, createImportPatch, createNameIndex } from "./import.rules";

const context = { language: "en", defaultLang: "en", createId: () => "new" } as const;
const SOUP = {
  ...createEmptyProduct({ id: "soup", categoryId: "mains", currency: "EUR", position: 0 }),
  names: { en: "Soup", de: "Suppe" },
  descriptions: { en: "With basil" },
  price: "6.50",
};
const CUP = { id: "cup", names: { en: "Cup" }, price: "4.00" };
const BOWL = { id: "bowl", names: { en: "Bowl" }, price: "6.50" };
const DRAFT: DraftProduct = {
  name: "Soup",
  description: "With basil",
  portion: "",
  price: "6.50",
  marketPrice: false,
  flagged: false,
  variants: [],
  imageUrl: null,
};

function createPatch(draftFields: Partial<DraftProduct>, productFields = {}) {
  return createImportPatch({ ...SOUP, ...productFields }, { ...DRAFT, ...draftFields }, context);
}

describe("createImportPatch", () => {
  it("holds only the values that differ", () => {
    expect(createPatch({ price: "7.00", nameTranslations: { de: "Suppe", fr: "Soupe" } })).toEqual({
      price: "7.00",
      names: { fr: "Soupe" },
    });
  });

  it("keeps stored values for empty cells and an unparsed price", () => {
    expect(createPatch({ name: "", description: "", price: "0.00", flagged: true })).toEqual({});
  });

  it("replaces a market price with an amount", () => {
    expect(createPatch({}, { marketPrice: true })).toEqual({ marketPrice: false, price: "6.50" });
  });

  it("updates a variant by ID and keeps one that the draft lacks", () => {
    const { variants } = createPatch(
      { variants: [{ id: "bowl", name: "Pot", price: "8.00" }] },
      { variants: [CUP, BOWL] },
    );
    expect(variants).toEqual([
      { ...CUP, names: {} },
      { id: "bowl", names: { en: "Pot" }, price: "8.00" },
    ]);
  });

  it("adds a variant for a copied row that repeats an ID", () => {
    const rows = [
      { id: "cup", name: "Cup", price: "4.00" },
      { id: "cup", name: "Pot", price: "8.00" },
    ];
    const { variants } = createPatch({ variants: rows }, { variants: [CUP] });
    expect(variants).toEqual([
      { ...CUP, names: {} },
      { id: "new", names: { en: "Pot" }, price: "8.00" },
    ]);
  });
});

it("createImportedProduct stores text under the draft's language", () => {
  const product = createImportedProduct(
    { ...DRAFT, name: "Suppe", portion: "0,3 l" },
    { ...context, language: "de" },
  );
  expect(product).toMatchObject({ names: { de: "Suppe" }, portionTranslations: { de: "0,3 l" } });
});

it("createNameIndex ignores case, accents, punctuation and numbering", () => {
  const dessert = { names: { fr: "Crème brûlée" } };
  expect(createNameIndex([SOUP, dessert])({ en: "12. CREME-BRULEE" })).toBe(dessert);
});
