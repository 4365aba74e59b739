import { getLocalizedText, type BulkAction, type Product } from "@cloche/domain";
import type { ReactElement } from "react";
import { shallowEqual } from "react-redux";
import { applyBulkAction, duplicateProduct, selectProductById } from "@/application/products";
import { useServices } from "@/application/services/useServices";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import {
  ActionSheet,
  confirmAction,
  type SheetAction,
  type SheetProps,
} from "@/presentation/components";
import { useDisclosure, useDispatchWithToast, useErrorToast } from "@/presentation/hooks";
import { useCapacityGuard } from "@/presentation/screens/menus/useCapacityGuard";
import { useSameNameOffer } from "@/presentation/screens/product/useSameNameOffer";
import { useCurrentMinute } from "@/presentation/screens/schedules/useCurrentMinute";
import { formatProductCount } from "@/presentation/text/count.text";
import { MoveProductsSheet } from "./MoveProductsSheet";
import { PriceChangeSheet } from "./PriceChangeSheet";
import { PRODUCT_UPDATES } from "./product-updates";

interface ProductActionSheetProps extends SheetProps {
  menuId: string;
  productIds: string[];
  onApplied: () => void;
}

/** The actions on one product or on a selection. */
export function ProductActionSheet({
  menuId,
  productIds,
  onApplied,
  ...sheetProps
}: ProductActionSheetProps): ReactElement | null {
  const dispatchWithToast = useDispatchWithToast();
  const showError = useErrorToast();
  const offerChange = useSameNameOffer();
  const requireCapacity = useCapacityGuard();
  const now = useCurrentMinute();
  const { createId } = useServices();
  const { defaultLang } = useCurrentVenue();
  const moveSheet = useDisclosure();
  const priceSheet = useDisclosure();
  const products = useAppSelector(
    (state) => productIds.flatMap((id) => selectProductById(state, id) ?? []),
    shallowEqual,
  );
  if (products.length === 0) return null;

  const onlyProduct = products.length === 1 ? products[0] : undefined;
  const title = onlyProduct
    ? getLocalizedText(onlyProduct.names, defaultLang)
    : formatProductCount(products.length);

  async function applyAction(
    action: BulkAction,
    resultText: string,
    targets = products,
  ): Promise<boolean> {
    const thunk = applyBulkAction(
      targets.map(({ id }) => id),
      action,
    );
    const isSaved = await dispatchWithToast(
      thunk,
      `${formatProductCount(targets.length)} ${resultText}`,
    );
    if (isSaved) onApplied();
    return isSaved;
  }

  async function copyProduct({ id }: Product): Promise<void> {
    if (!requireCapacity("products", menuId)) return;
    if (await dispatchWithToast(duplicateProduct(id, createId()), "Item duplicated")) onApplied();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${title}?`,
      message: `${onlyProduct ? "Its" : "Their"} photos, 3D models and translations are deleted too. This can't be undone.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) await applyAction({ type: "delete" }, "deleted");
  }

  const actions = PRODUCT_UPDATES.flatMap(
    ({ patch, resultText, appliesTo, ...display }): SheetAction[] => {
      const targets = products.filter((product) => appliesTo(product, now));
      async function applyUpdate(): Promise<void> {
        const isSaved = await applyAction({ type: "update", patch }, resultText, targets);
        const { soldOut } = patch;
        if (!isSaved || soldOut === undefined) return;
        await offerChange(targets, { soldOut }).catch(showError);
      }
      return targets.length > 0 ? [{ ...display, onPress: applyUpdate }] : [];
    },
  );
  actions.push(
    { label: "Move to a category", icon: "arrow-redo-outline", onPress: moveSheet.open },
    { label: "Change prices by a percentage", icon: "pricetag-outline", onPress: priceSheet.open },
  );
  if (onlyProduct) {
    actions.push({
      label: "Duplicate",
      icon: "copy-outline",
      onPress: () => copyProduct(onlyProduct),
    });
  }
  actions.push({
    label: "Delete",
    icon: "trash-outline",
    isDestructive: true,
    onPress: confirmDeletion,
  });

  return (
    <>
      <ActionSheet title={title} actions={actions} {...sheetProps} />
      <MoveProductsSheet
        menuId={menuId}
        products={products}
        isOpen={moveSheet.isOpen}
        onClose={moveSheet.close}
        onSelect={(categoryId) => applyAction({ type: "update", patch: { categoryId } }, "moved")}
      />
      {priceSheet.isOpen && (
        <PriceChangeSheet
          products={products}
          onClose={priceSheet.close}
          onApply={(percent, targets) =>
            applyAction({ type: "adjustPrices", percent }, "repriced", targets)
          }
        />
      )}
    </>
  );
}
