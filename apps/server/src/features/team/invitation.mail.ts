import { type Member, ROLE_DESCRIPTIONS, ROLE_NAMES, type User } from "@cloche/domain";
import { type AppLinksConfig, listStoreLinks } from "../app-links/app-links.config";
import { enqueueMail } from "../mail/mail.queue";
import type { VenueWrite } from "../venues/venue-scope";

export function enqueueInvitationMail(
  { queue, transaction, venue }: VenueWrite,
  { invitedEmail, role }: Member,
  sender: User,
  appLinks: AppLinksConfig,
): Promise<void> {
  return enqueueMail(queue, transaction, {
    to: invitedEmail,
    subject: `Join ${venue.name} on Cloche`,
    blocks: [
      `${sender.displayName} (${sender.email}) invited you to the team of ${venue.name}.`,
      `Your role: ${ROLE_NAMES[role]}. ${ROLE_DESCRIPTIONS[role]}.`,
      [
        "1. Install Cloche from the App Store or Google Play.",
        `2. Create an account with ${invitedEmail}. The invitation works only for this address.`,
        "3. Tap Join.",
      ].join("\n"),
      ...listStoreLinks(appLinks),
      "Already use Cloche? Open it, and the invitation is at the top of Home.",
    ],
  });
}
