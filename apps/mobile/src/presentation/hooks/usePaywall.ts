import { isWithinPlanLimit, type PremiumFeature } from "@cloche/domain";
import { useMemo } from "react";
import { useCurrentVenue } from "@/application/session";
import { useAppStore } from "@/application/store/hooks";
import { selectPlanUsage } from "@/application/venue";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";

export interface Paywall {
  openPaywall: (feature?: PremiumFeature) => void;
  /**
   * Returns whether the plan allows `feature`, or one more record of a limited resource. If it does
   * not, the paywall opens.
   */
  requireFeature: (feature: PremiumFeature) => boolean;
}

export function usePaywall(): Paywall {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const { plan } = useCurrentVenue();

  return useMemo(() => {
    function openPaywall(feature?: PremiumFeature): void {
      navigation.navigate("Paywall", { feature });
    }

    function requireFeature(feature: PremiumFeature): boolean {
      const isAllowed =
        feature === "menus" || feature === "categories" || feature === "products"
          ? isWithinPlanLimit(plan, feature, selectPlanUsage(store.getState())[feature] + 1)
          : plan === "premium";
      if (!isAllowed) openPaywall(feature);
      return isAllowed;
    }

    return { openPaywall, requireFeature };
  }, [navigation, store, plan]);
}
