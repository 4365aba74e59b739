import { MANAGE_SUBSCRIPTION_URLS, STORE_NAMES } from "@cloche/domain";
import { and, eq } from "drizzle-orm";
import { users } from "../auth/users.table";
import { enqueueMail } from "../mail/mail.queue";
import type { MailContent } from "../mail/mail.template";
import { members } from "../venues/members.table";
import type { VenueWrite } from "../venues/venue-scope";
import type { SubscriptionRow } from "./subscriptions.table";

async function mailOwners(
  { transaction, queue, venue }: VenueWrite,
  { store }: SubscriptionRow,
  { subject, blocks }: Omit<MailContent, "to">,
): Promise<void> {
  const owners = await transaction
    .select({ email: users.email })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(
      and(eq(members.venueId, venue.id), eq(members.role, "owner"), eq(members.status, "active")),
    );
  const link = { label: "Manage subscription", url: MANAGE_SUBSCRIPTION_URLS[store] };
  for (const { email } of owners) {
    await enqueueMail(queue, transaction, { to: email, subject, blocks: [...blocks, link] });
  }
}

export function sendExpiryWarning(write: VenueWrite, subscription: SubscriptionRow): Promise<void> {
  const { name, timeZone } = write.venue;
  const date = subscription.expiresAt.toLocaleDateString("en-GB", { dateStyle: "long", timeZone });
  const account = `your ${STORE_NAMES[subscription.store]} account`;
  return mailOwners(write, subscription, {
    subject: `Premium for ${name} ends on ${date}`,
    blocks: [
      subscription.status === "grace"
        ? `The payment for Cloche Premium didn't go through. To keep it, update the payment method in ${account}.`
        : `Cloche Premium is set not to renew. To keep it, turn renewal back on in ${account}.`,
      `Otherwise, from ${date}, guests who scan a QR code at ${name} will no longer see your menu. Your menus, photos, 3D dishes and credits will be kept.`,
    ],
  });
}

export function sendExpiryNotice(write: VenueWrite, subscription: SubscriptionRow): Promise<void> {
  const { name } = write.venue;
  const remedy =
    subscription.status === "on_hold"
      ? `Check the subscription and its payment method in your ${STORE_NAMES[subscription.store]} account`
      : "Subscribe again under Profile in the Cloche app";
  return mailOwners(write, subscription, {
    subject: `Premium for ${name} has ended`,
    blocks: [
      `Guests who scan a QR code at ${name} no longer see your menu. Your menus, photos, 3D dishes and credits are kept.`,
      `${remedy}, and your menus are published again at once, behind the same printed codes.`,
    ],
  });
}
