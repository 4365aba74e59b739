import {
  getLocalizedText,
  isSoldOut,
  type Allergen,
  type Availability,
  type Language,
  type Product,
} from "@cloche/domain";
import { useCallback } from "react";
import { selectCategoryById } from "@/application/categories";
import { selectMenus } from "@/application/menus";
import {
  applyBulkAction,
  selectMenuProducts,
  setProductAvailability,
} from "@/application/products";
import { useCurrentVenue } from "@/application/session";
import { useAppStore } from "@/application/store/hooks";
import type { RootState } from "@/application/store/store.types";
import { confirmAction } from "@/presentation/components";
import { formatAllergens } from "@/presentation/screens/allergens/allergen.text";

type SharedChange = Availability | { allergens: Allergen[] };

type SameNameOffer = (changed: Product | Product[], change: SharedChange) => Promise<void>;

interface SameNameMatch {
  menuName: string;
  sourceName: string;
  product: Product;
}

function normalizeName(name: string): string {
  return name.normalize().toLowerCase().replace(/\s+/g, " ");
}

function findMatchesInOtherMenus(
  state: RootState,
  sources: Product[],
  language: Language,
): SameNameMatch[] {
  const sourceMenuIds = new Set(
    sources.map(({ categoryId }) => selectCategoryById(state, categoryId)?.menuId),
  );
  const sourceNames = new Map(
    sources
      .map(({ names }) => getLocalizedText(names, language))
      .map((name) => [normalizeName(name), name]),
  );
  return selectMenus(state).flatMap((menu) => {
    if (sourceMenuIds.has(menu.id)) return [];
    return selectMenuProducts(state, menu.id).flatMap((product) => {
      const sourceName = sourceNames.get(normalizeName(getLocalizedText(product.names, language)));
      return sourceName ? { menuName: menu.name, sourceName, product } : [];
    });
  });
}

function isChangeApplied(product: Product, change: SharedChange): boolean {
  if ("allergens" in change) return product.allergens?.join() === change.allergens.join();
  if (!isSoldOut(product, new Date())) return !change.soldOut;
  return change.soldOut && product.soldOutUntil === (change.soldOutUntil ?? null);
}

function confirmOffer(matches: SameNameMatch[], change: SharedChange): Promise<boolean> {
  const menuNames = [...new Set(matches.map(({ menuName }) => menuName))].join(", ");
  const names = [...new Set(matches.map(({ sourceName }) => sourceName))];
  const subject = names.length === 1 ? `“${names[0]}” is` : `${names.length} of these items are`;
  const pronoun = names.length === 1 ? "it" : "them";
  return confirmAction({
    title: `${subject} also on ${menuNames}`,
    message:
      "allergens" in change
        ? `Set the allergens there to “${formatAllergens(change.allergens)}” too?`
        : `Mark ${pronoun} ${change.soldOut ? "sold out" : "in stock"} there too?`,
    confirmLabel: "Apply there too",
    cancelLabel: "Only here",
  });
}

/**
 * Returns a function to call after saving `change` to products of one menu. If other menus have
 * products of the same name that differ, it offers to save `change` to those as well.
 */
export function useSameNameOffer(): SameNameOffer {
  const store = useAppStore();
  const { defaultLang } = useCurrentVenue();

  return useCallback<SameNameOffer>(
    async (changed, change) => {
      const matches = findMatchesInOtherMenus(
        store.getState(),
        [changed].flat(),
        defaultLang,
      ).filter(({ product }) => !isChangeApplied(product, change));
      if (matches.length === 0 || !(await confirmOffer(matches, change))) return;

      const ids = matches.map(({ product }) => product.id);
      if ("allergens" in change || Array.isArray(changed)) {
        await store.dispatch(applyBulkAction(ids, { type: "update", patch: change }));
      } else {
        // Staff can make this change, and have no access to bulk actions.
        await Promise.all(ids.map((id) => store.dispatch(setProductAvailability(id, change))));
      }
    },
    [store, defaultLang],
  );
}
