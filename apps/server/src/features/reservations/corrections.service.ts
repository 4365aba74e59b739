import { randomUUID } from "node:crypto";
import { ApiError } from "@cloche/domain";
import { eq, sql } from "drizzle-orm";
import type { Queue } from "../../infrastructure/queue";
import { inVenue } from "../venues/records.repository";
import type { VenueScope } from "../venues/venue-scope";
import { sendCorrectionMail } from "./reservations.mail";
import { readReservation } from "./reservations.repository";
import { type NewReservationRow, type ReservationRow, reservations } from "./reservations.table";

function isSameVisit(stored: ReservationRow, row: NewReservationRow): boolean {
  return stored.at.getTime() === row.at.getTime() && stored.partySize === row.partySize;
}

export function isSameRequest(stored: ReservationRow, row: NewReservationRow): boolean {
  const textFields = ["venueId", "name", "contact", "note"] as const;
  return isSameVisit(stored, row) && textFields.every((field) => stored[field] === row[field]);
}

/**
 * Writes `row` over the reservation that has its token: the guest lost the first response, and has
 * edited the form since. Resolves to false if nothing differs.
 */
export async function correctReservation(
  queue: Queue,
  scope: VenueScope,
  row: NewReservationRow,
): Promise<boolean> {
  const { transaction } = scope;
  const where = inVenue(scope, reservations, eq(reservations.token, row.token));
  const [stored] = await transaction.select().from(reservations).where(where).for("update");
  if (!stored) throw new ApiError("conflict", "token belongs to a request with another venueId");
  if (isSameRequest(stored, row)) return false;

  const isNewVisit = !isSameVisit(stored, row);
  const { status } = stored;
  if (isNewVisit && status !== "new") {
    const message = `at and partySize cannot change in a reservation with status "${status}"`;
    throw new ApiError("already_answered", message, { status });
  }
  // With a new ID, a phone that still shows the previous visit cannot accept this one.
  const id = isNewVisit ? randomUUID() : stored.id;
  const previous = await readReservation(scope, stored.id);
  await transaction
    .update(reservations)
    .set({ ...row, id, updatedAt: sql`now()` })
    .where(where);
  await sendCorrectionMail(queue, scope, previous, await readReservation(scope, id));
  return true;
}
