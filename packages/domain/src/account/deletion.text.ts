// The app and the account deletion page give the same warnings.
import { type Store, STORE_NAMES } from "../billing/billing.rules";

/** The server cannot tell which of several owners holds the store account. */
export const SUBSCRIBER_WARNING =
  "If you pay for Premium, the App Store or Google Play bills you until you cancel the subscription there.";

export const ACCOUNT_DELETION_WARNING = `Your name, e-mail address and password are deleted for good, and you leave every team. ${SUBSCRIBER_WARNING}`;

export const VENUE_DELETION_WARNING =
  "Its printed QR codes stop working. Its menus, photos, 3D dishes, reservations and credits are deleted for good.";

export function getRenewalWarning(store: Store): string {
  return `Deleting doesn't cancel Premium. The ${STORE_NAMES[store]} account that bought it is billed until you cancel the subscription there.`;
}
