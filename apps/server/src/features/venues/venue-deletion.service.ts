import { getRenewalWarning, MANAGE_SUBSCRIPTION_URLS, getRenewingStore } from "@cloche/domain";
import { eq } from "drizzle-orm";
import { findCurrentSubscription } from "../billing/subscriptions.service";
import { enqueueMail } from "../mail/mail.queue";
import type { MailBlock } from "../mail/mail.template";
import { listActiveMembers } from "../team/members.service";
import { fileDeletionQueue } from "../uploads/file-deletion.queue";
import { uploads } from "../uploads/uploads.table";
import { inVenue } from "./records.repository";
import { retiredSlugs } from "./retired-slugs.table";
import type { VenueWrite } from "./venue-scope";
import { venues } from "./venues.table";

const UPLOADS_PER_JOB = 200;
/** Lets an upload that already has its row finish writing its files. */
const FILE_DELETION_DELAY_MS = 60_000;

async function notifyMembers(write: VenueWrite): Promise<void> {
  const { name } = write.venue;
  const store = getRenewingStore(await findCurrentSubscription(write));
  for (const { invitedEmail, role } of await listActiveMembers(write)) {
    const blocks: MailBlock[] = [
      `An owner deleted ${name} from Cloche. Its printed QR codes no longer work.`,
    ];
    if (store && role === "owner") {
      const url = MANAGE_SUBSCRIPTION_URLS[store];
      blocks.push(getRenewalWarning(store), { label: "Cancel the subscription", url });
    }
    const content = { to: invitedEmail, subject: `${name} was deleted`, blocks };
    await enqueueMail(write.queue, write.transaction, content);
  }
}

async function enqueueFileDeletion(write: VenueWrite): Promise<void> {
  const { transaction, queue, now } = write;
  const startAfter = new Date(now.getTime() + FILE_DELETION_DELAY_MS);
  const rows = await transaction
    .select({ id: uploads.id })
    .from(uploads)
    .where(inVenue(write, uploads));
  for (let offset = 0; offset < rows.length; offset += UPLOADS_PER_JOB) {
    const uploadIds = rows.slice(offset, offset + UPLOADS_PER_JOB).map(({ id }) => id);
    await queue.enqueueJob(transaction, fileDeletionQueue, { uploadIds }, { startAfter });
  }
}

/** The venue's rows go by cascade. Its files go in jobs, which outlast a storage outage. */
export async function deleteVenue(write: VenueWrite): Promise<void> {
  const { transaction, venue } = write;
  const isVenue = eq(venues.id, venue.id);
  // Unlike a write's lock, this one also blocks the insertion of an upload.
  await transaction.select({ id: venues.id }).from(venues).where(isVenue).for("update");
  await enqueueFileDeletion(write);
  await notifyMembers(write);
  await transaction.insert(retiredSlugs).values({ slug: venue.slug }).onConflictDoNothing();
  await transaction.delete(venues).where(isVenue);
}
