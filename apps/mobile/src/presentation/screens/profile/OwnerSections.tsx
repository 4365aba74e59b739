import { MANAGE_SUBSCRIPTION_URLS, STORE_NAMES } from "@cloche/domain";
import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Linking, View } from "react-native";
import { refreshBilling, useGetBillingOverviewQuery } from "@/application/billing";
import { useServices } from "@/application/services/useServices";
import { useCurrentVenue } from "@/application/session";
import { useAppDispatch } from "@/application/store/hooks";
import { Button, ChevronRow, ConnectionNotice, ListRow, Notice } from "@/presentation/components";
import { useErrorToast, usePaywall } from "@/presentation/hooks";
import { usePurchaseFlow } from "@/presentation/screens/paywall/usePurchaseFlow";
import { HistorySection } from "./HistorySection";
import { PeriodChangeRow } from "./PeriodChangeRow";
import { PlanSection } from "./PlanSection";
import { describePaymentProblem } from "./profile.text";

/** The plan with its purchases and history. */
export function OwnerSections(): ReactElement {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const { plan } = useCurrentVenue();
  const { billing } = useServices();
  const { openPaywall } = usePaywall();
  const flow = usePurchaseFlow();
  // The drawer keeps this screen mounted, so each return to it reloads.
  const { data } = useGetBillingOverviewQuery({}, { skip: !useIsFocused() });
  const subscription = data?.subscription;
  const store = subscription?.store ?? billing.store;
  const paymentProblem = subscription && describePaymentProblem(subscription);
  const canChangePeriod =
    subscription?.status === "active" && store === "google" && billing.store === "google";

  async function manageSubscription(): Promise<void> {
    if (store === billing.store) await billing.openSubscriptionSettings();
    else await Linking.openURL(MANAGE_SUBSCRIPTION_URLS[store]);
    await dispatch(refreshBilling());
  }

  return (
    <>
      {paymentProblem && <Notice tone="warning" message={paymentProblem} />}
      <PlanSection subscription={subscription} />
      <Button
        label={plan === "premium" ? "Buy credits" : "Buy Premium"}
        onPress={() => openPaywall()}
      />
      <View>
        <ChevronRow
          icon="card-outline"
          title="Manage subscription"
          subtitle={`In your ${STORE_NAMES[store]} account`}
          onPress={() => manageSubscription().catch(showError)}
        />
        {canChangePeriod && <PeriodChangeRow currentSku={subscription.sku} flow={flow} />}
        <ListRow
          icon="refresh-outline"
          title={flow.isPending ? "Checking with the store…" : "Restore purchases"}
          disabled={flow.isDisabled}
          onPress={flow.restorePurchases}
        />
      </View>
      <ConnectionNotice subject="Restoring" />
      {flow.notice && <Notice {...flow.notice} />}
      <HistorySection />
    </>
  );
}
