import {
  getLocalizedText,
  isSoldOut,
  type Allergen,
  type Availability,
  type Language,
  type Product,
} from "@cloche/domain";
import { useCallback } from "react";
import { selectMenus } from "@/application/menus";
import { saveProduct, selectMenuProducts, setProductAvailability } from "@/application/products";
import { useCurrentVenue } from "@/application/session";
import { useAppStore } from "@/application/store/hooks";
import type { RootState } from "@/application/store/store.types";
import { confirmAction } from "@/presentation/components";
import { formatAllergens } from "@/presentation/screens/allergens/allergen.text";

export type SharedChange = Availability | { allergens: Allergen[] };

interface SameNameMatch {
  menuName: string;
  product: Product;
}

function getComparableName({ names }: Product, language: Language): string {
  return getLocalizedText(names, language).normalize().toLowerCase().replace(/\s+/g, " ");
}

function findMatchesInOtherMenus(
  state: RootState,
  source: Product,
  language: Language,
): SameNameMatch[] {
  const name = getComparableName(source, language);
  return selectMenus(state).flatMap((menu) => {
    const products = selectMenuProducts(state, menu.id);
    if (products.some(({ id }) => id === source.id)) return [];
    return products
      .filter((product) => getComparableName(product, language) === name)
      .map((product) => ({ menuName: menu.name, product }));
  });
}

function isChangeApplied(product: Product, change: SharedChange): boolean {
  if ("allergens" in change) return product.allergens?.join() === change.allergens.join();
  if (!isSoldOut(product, new Date())) return !change.soldOut;
  return change.soldOut && product.soldOutUntil === (change.soldOutUntil ?? null);
}

function formatQuestion(change: SharedChange): string {
  if ("allergens" in change)
    return `Set its allergens there to “${formatAllergens(change.allergens)}” too?`;
  return `Mark it ${change.soldOut ? "sold out" : "available"} there too?`;
}

/**
 * Returns a function to call after saving `change` to `product`. If other menus have products of
 * the same name that differ, it asks, and on confirmation saves `change` to them as well.
 */
export function useSameNameOffer(): (product: Product, change: SharedChange) => Promise<void> {
  const store = useAppStore();
  const { defaultLang } = useCurrentVenue();

  return useCallback(
    async (product, change) => {
      const matches = findMatchesInOtherMenus(store.getState(), product, defaultLang).filter(
        (match) => !isChangeApplied(match.product, change),
      );
      if (matches.length === 0) return;

      const menuNames = [...new Set(matches.map(({ menuName }) => menuName))].join(", ");
      const isConfirmed = await confirmAction({
        title: `“${getLocalizedText(product.names, defaultLang)}” is also on ${menuNames}`,
        message: formatQuestion(change),
        confirmLabel: "Apply there too",
        cancelLabel: "Only here",
      });
      if (!isConfirmed) return;

      await Promise.all(
        matches.map(({ product: { id } }) =>
          store.dispatch(
            "allergens" in change ? saveProduct(id, change) : setProductAvailability(id, change),
          ),
        ),
      );
    },
    [store, defaultLang],
  );
}
