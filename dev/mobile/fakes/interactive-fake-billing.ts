import type { Receipt, Sku } from "@cloche/domain";
import { Alert } from "react-native";
import type { PurchaseResult } from "@/domain/billing/billing.interface";
import type { FakeStoreEvent } from "../../fakes/fake-store.api";
import { FakeBilling, type FakePaymentStatus } from "./fake-billing";

const TITLE = "Fake store";
const APPROVAL_DELAY_MS = 15_000;
/** Android's limit. */
const MAX_ALERT_BUTTON_COUNT = 3;

function askForOption<Value>(message: string, options: [string, Value][]): Promise<Value> {
  return new Promise((resolve) => {
    const buttons = options.map(([text, value]) => ({ text, onPress: () => resolve(value) }));
    if (buttons.length > MAX_ALERT_BUTTON_COUNT) {
      const shownCount = MAX_ALERT_BUTTON_COUNT - 1;
      const onPress = (): void => resolve(askForOption(message, options.slice(shownCount)));
      buttons.splice(shownCount, Infinity, { text: "More…", onPress });
    }
    Alert.alert(TITLE, message, buttons);
  });
}

/** Asks the developer what the store does, where a real store would show its own sheet. */
export class InteractiveFakeBilling extends FakeBilling {
  override async purchase(
    sku: Sku,
    venueId: string,
    replacedReceipt?: Receipt,
  ): Promise<PurchaseResult> {
    this.paymentStatus = await askForOption<FakePaymentStatus>(`Pay for ${sku}? No money moves.`, [
      ["Pay", "purchased"],
      ["Cancel", "cancelled"],
      ["Refuse", "refused"],
      ["Stay pending", "pending"],
    ]);
    const result = await super.purchase(sku, venueId, replacedReceipt);
    if (result.status === "pending") {
      setTimeout(() => void this.approvePendingPurchases(), APPROVAL_DELAY_MS);
    }
    return result;
  }

  override async openSubscriptionSettings(): Promise<void> {
    if (!(await this.findSubscription())) {
      Alert.alert(TITLE, "No subscription was bought on this phone.");
      return;
    }
    const event = await askForOption<FakeStoreEvent | null>("Change the subscription?", [
      ["Close", null],
      ["Expire", "expire"],
      ["Renew", "renew"],
      ["Stop renewal", "cancel"],
      ["Fail a payment", "fail_payment"],
      ["Put on hold", "hold"],
      ["Refund", "refund"],
    ]);
    if (event) await this.changeSubscription(event);
  }
}
