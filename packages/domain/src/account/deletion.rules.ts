import type { Subscription } from "../billing/billing.entity";
import type { Store } from "../billing/billing.rules";

/** Returns the store that would go on charging for `subscription` after its venue is deleted. */
export function getRenewingStore(
  subscription: Pick<Subscription, "store" | "status" | "willRenew"> | null | undefined,
): Store | null {
  return subscription?.willRenew && subscription.status !== "expired" ? subscription.store : null;
}
