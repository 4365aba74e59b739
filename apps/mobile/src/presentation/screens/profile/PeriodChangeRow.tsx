import type { SubscriptionSku } from "@cloche/domain";
import type { ReactElement } from "react";
import { useGetStoreProductsQuery } from "@/application/billing";
import { ChevronRow } from "@/presentation/components";
import { formatBilledPrice } from "@/presentation/screens/paywall/billing.text";
import type { PurchaseFlow } from "@/presentation/screens/paywall/usePurchaseFlow";

interface PeriodChangeRowProps {
  currentSku: SubscriptionSku;
  flow: PurchaseFlow;
}

const CHANGE_BY_CURRENT_SKU: Record<SubscriptionSku, { sku: SubscriptionSku; title: string }> = {
  premium_monthly: { sku: "premium_yearly", title: "Switch to yearly" },
  premium_yearly: { sku: "premium_monthly", title: "Switch to monthly" },
};

/** For Google Play, whose subscription settings, unlike the App Store's, offer no other period. */
export function PeriodChangeRow({ currentSku, flow }: PeriodChangeRowProps): ReactElement | null {
  const { sku, title } = CHANGE_BY_CURRENT_SKU[currentSku];
  const product = useGetStoreProductsQuery().data?.find((candidate) => candidate.sku === sku);
  if (!product) return null;
  return (
    <ChevronRow
      icon="calendar-outline"
      title={title}
      subtitle={`${formatBilledPrice(product)}, until you cancel. What you already paid counts towards it.`}
      disabled={flow.isDisabled}
      onPress={() => flow.changePeriod(sku)}
    />
  );
}
