import { FLAGGED_PRICE, priceSchema, type DraftProduct } from "@cloche/domain";
import { parseTypedPrice } from "@/presentation/screens/product/product-form.patch";
import { acceptDoubtfulPrices } from "./doubtful-price.rules";
import type { CategoryRow, ChildRow } from "./review.rows";

/** What the user changed in one row. An absent field keeps the draft's value. */
export interface RowEdit {
  isSelected?: boolean;
  name?: string;
  containsAlcohol?: boolean;
  /** Whether the user has confirmed the prices that the import read but flagged. */
  isPriceAccepted?: boolean;
  /** By variant index; a product without variants has its price at 0. */
  priceTexts?: Partial<Record<number, string>>;
  variantNames?: Partial<Record<number, string>>;
}

export type ReviewEdits = Partial<Record<string, RowEdit>>;
export type EditRows = (keys: string[], edit: RowEdit) => void;

const UNTITLED_CATEGORY_NAME = "Menu";

export function isRowSelected(row: ChildRow, edit: RowEdit | undefined): boolean {
  return edit?.isSelected ?? row.isSelectedByDefault;
}

export function getCategoryName({ draft }: CategoryRow, edit: RowEdit | undefined): string {
  const hasName = draft.name !== "" || Object.keys(draft.nameTranslations ?? {}).length > 0;
  return edit?.name ?? (hasName ? draft.name : UNTITLED_CATEGORY_NAME);
}

export function getNameError(edit: RowEdit | undefined): string | undefined {
  return edit?.name?.trim() === "" ? "Enter a name" : undefined;
}

/** An empty price is valid: it flags the product, or leaves out the variant. */
export function getPriceError(text: string | undefined, currency: string): string | undefined {
  if (!text?.trim()) return undefined;
  const result = parseTypedPrice(text, currency);
  if (result.status === "ambiguous") return `Type ${result.candidates.map(Number).join(" or ")}`;
  return priceSchema.safeParse(result.status === "valid" ? result.price : "").error?.issues[0]
    ?.message;
}

export function getRowError(edit: RowEdit | undefined, currency: string): string | undefined {
  const priceErrors = Object.values(edit?.priceTexts ?? {}).map((text) =>
    getPriceError(text, currency),
  );
  return getNameError(edit) ?? priceErrors.find(Boolean);
}

/** Returns `draft`, with its doubtful prices if the user has accepted them. */
export function applyPriceAcceptance(
  draft: DraftProduct,
  edit: RowEdit | undefined,
  currency: string,
): DraftProduct {
  return edit?.isPriceAccepted ? (acceptDoubtfulPrices(draft, currency) ?? draft) : draft;
}

/** Returns `importedDraft` with the user's names and prices. A price with an error counts as empty. */
export function applyProductEdit(
  importedDraft: DraftProduct,
  edit: RowEdit | undefined,
  currency: string,
): DraftProduct {
  const draft = applyPriceAcceptance(importedDraft, edit, currency);

  function getPrice(index: number, draftPrice: string | null): string | null {
    const text = edit?.priceTexts?.[index];
    if (text === undefined) return draftPrice;
    const result = parseTypedPrice(text, currency);
    return result.status === "valid" ? result.price : null;
  }

  const variants = draft.variants.map((variant, index) => ({
    ...variant,
    name: edit?.variantNames?.[index] ?? variant.name,
    price: getPrice(index, variant.price),
  }));
  const price =
    variants.length > 0
      ? (variants.find((variant) => variant.price)?.price ?? null)
      : getPrice(0, draft.flagged ? null : draft.price);
  const marketPrice = draft.marketPrice && price === null;
  const flagged = price === null && !marketPrice;
  return {
    ...draft,
    name: edit?.name ?? draft.name,
    variants,
    price: flagged ? FLAGGED_PRICE : price,
    marketPrice,
    flagged,
  };
}
