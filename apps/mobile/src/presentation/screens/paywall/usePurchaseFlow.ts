import type { Sku, SubscriptionSku } from "@cloche/domain";
import { useState } from "react";
import {
  buyProduct,
  changeSubscriptionPeriod,
  restorePurchases,
  type PurchaseFlowResult,
} from "@/application/billing";
import { useServices } from "@/application/services/useServices";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import type { AppThunk } from "@/application/store/store";
import { selectIsOnline } from "@/application/sync";
import { useToast } from "@/presentation/components";
import { useAsyncAction } from "@/presentation/hooks";
import { describePurchaseResult, type PurchaseNotice } from "./billing.text";

export interface PurchaseFlow {
  buyProduct: (sku: Sku) => Promise<void>;
  changePeriod: (sku: SubscriptionSku) => Promise<void>;
  restorePurchases: () => Promise<void>;
  isPending: boolean;
  isDisabled: boolean;
  /** Why the last attempt granted nothing. */
  notice: PurchaseNotice | null;
}

/** Runs one purchase or restoration at a time. */
export function usePurchaseFlow(): PurchaseFlow {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { store } = useServices().billing;
  const isOnline = useAppSelector(selectIsOnline);
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  const { run, isPending, errorMessage } = useAsyncAction(
    async (thunk: AppThunk<Promise<PurchaseFlowResult>>, successMessage?: string) => {
      setNotice(null);
      const result = await dispatch(thunk);
      setNotice(describePurchaseResult(result, store));
      if (result.status === "granted" && successMessage) showToast(successMessage);
    },
  );

  return {
    buyProduct: (sku) => run(buyProduct(sku)),
    changePeriod: (sku) => run(changeSubscriptionPeriod(sku), "Your plan is changed"),
    restorePurchases: () => run(restorePurchases(), "Purchases restored"),
    isPending,
    isDisabled: isPending || !isOnline,
    notice: errorMessage ? { tone: "danger", message: errorMessage } : notice,
  };
}
