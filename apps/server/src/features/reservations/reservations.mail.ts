import { isEmailContact, type Reservation } from "@cloche/domain";
import { composeAnswer, formatVisitTime } from "@cloche/guest-menu/reservation-text";
import { and, eq, inArray } from "drizzle-orm";
import type { Queue } from "../../infrastructure/queue";
import { users } from "../auth/users.table";
import { enqueueMail } from "../mail/mail.queue";
import type { MailContent } from "../mail/mail.template";
import { members } from "../venues/members.table";
import { inVenue } from "../venues/records.repository";
import type { VenueScope } from "../venues/venue-scope";

async function mailOwnersAndManagers(
  queue: Queue,
  scope: VenueScope,
  content: Omit<MailContent, "to">,
): Promise<void> {
  const isRecipient = and(
    inArray(members.role, ["owner", "manager"]),
    eq(members.status, "active"),
  );
  const recipients = await scope.transaction
    .select({ email: users.email })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(inVenue(scope, members, isRecipient));
  for (const { email } of recipients) {
    await enqueueMail(queue, scope.transaction, { ...content, to: email });
  }
}

function describeReservation(
  { venue }: VenueScope,
  { name, partySize, at, contact, note, tableLabel }: Reservation,
): { summary: string; details: string } {
  const { date, time } = formatVisitTime(at, venue.timeZone, "en-GB");
  const lines = [
    `Name: ${name}`,
    `Guests: ${partySize}`,
    `When: ${date}, ${time}`,
    `Contact: ${contact}`,
    tableLabel && `Sent from table: ${tableLabel}`,
    note && `Note: ${note}`,
  ];
  return {
    summary: `${name}, party of ${partySize}, ${date}, ${time}`,
    details: lines.filter(Boolean).join("\n"),
  };
}

export function sendRequestMail(
  queue: Queue,
  scope: VenueScope,
  reservation: Reservation,
): Promise<void> {
  const { summary, details } = describeReservation(scope, reservation);
  return mailOwnersAndManagers(queue, scope, {
    subject: `Table request: ${summary}`,
    blocks: [
      `A guest asks for a table at ${scope.venue.name}.`,
      details,
      "Accept or decline it under Reservations in the Cloche app.",
    ],
  });
}

export function sendCorrectionMail(
  queue: Queue,
  scope: VenueScope,
  previous: Reservation,
  reservation: Reservation,
): Promise<void> {
  const { summary, details } = describeReservation(scope, reservation);
  return mailOwnersAndManagers(queue, scope, {
    subject: `Changed request: ${summary}`,
    blocks: [
      `A guest has changed their request for a table at ${scope.venue.name}.`,
      details,
      `It replaces: ${describeReservation(scope, previous).summary}.`,
    ],
  });
}

export function sendCancellationMail(
  queue: Queue,
  scope: VenueScope,
  reservation: Reservation,
): Promise<void> {
  const { summary, details } = describeReservation(scope, reservation);
  return mailOwnersAndManagers(queue, scope, {
    subject: `Cancelled: ${summary}`,
    blocks: [`A guest has cancelled their table at ${scope.venue.name}.`, details],
  });
}

/** Sends nothing to a guest who gave a phone number. */
export async function sendAnswerMail(
  queue: Queue,
  { transaction, venue }: VenueScope,
  reservation: Reservation,
): Promise<void> {
  const { contact, lang } = reservation;
  if (!isEmailContact(contact)) return;
  const { subject, paragraphs, link } = composeAnswer(reservation, venue);
  await enqueueMail(queue, transaction, {
    to: contact,
    lang,
    subject,
    blocks: [...paragraphs, link],
  });
}
