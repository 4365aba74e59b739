import { isWithinPlanLimit, type PremiumFeature } from "@cloche/domain";
import { useMemo } from "react";
import { selectCurrentVenue } from "@/application/session";
import { useAppStore } from "@/application/store/hooks";
import type { RootState } from "@/application/store/store.types";
import { selectPlanUsage } from "@/application/venue";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";

export interface Paywall {
  openPaywall: (feature?: PremiumFeature) => void;
  /**
   * Returns whether the plan allows `feature`, or one more record of a limited resource. If it does
   * not, the paywall opens.
   */
  requireFeature: (feature: PremiumFeature) => boolean;
  /** Runs `action` now if the plan allows `feature`, or else after a purchase on the paywall. */
  runWithFeature: (feature: PremiumFeature, action: () => void) => void;
}

function selectIsFeatureAllowed(state: RootState, feature: PremiumFeature): boolean {
  const plan = selectCurrentVenue(state)?.plan ?? "free";
  return feature === "menus" || feature === "categories" || feature === "products"
    ? isWithinPlanLimit(plan, feature, selectPlanUsage(state)[feature] + 1)
    : plan === "premium";
}

export function usePaywall(): Paywall {
  const navigation = useAppNavigation();
  const store = useAppStore();

  return useMemo(() => {
    function openPaywall(feature?: PremiumFeature): void {
      navigation.navigate("Paywall", { feature });
    }

    function requireFeature(feature: PremiumFeature): boolean {
      const isAllowed = selectIsFeatureAllowed(store.getState(), feature);
      if (!isAllowed) openPaywall(feature);
      return isAllowed;
    }

    function runWithFeature(feature: PremiumFeature, action: () => void): void {
      if (requireFeature(feature)) {
        action();
        return;
      }
      const removeListener = navigation.addListener("focus", () => {
        removeListener();
        if (selectIsFeatureAllowed(store.getState(), feature)) action();
      });
    }

    return { openPaywall, requireFeature, runWithFeature };
  }, [navigation, store]);
}
