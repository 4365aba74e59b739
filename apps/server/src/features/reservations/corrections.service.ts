import { randomUUID } from "node:crypto";
import { ApiError, HOUR_MS } from "@cloche/domain";
import { eq, sql } from "drizzle-orm";
import type { Queue } from "../../infrastructure/queue";
import { inVenue } from "../venues/records.repository";
import type { VenueScope } from "../venues/venue-scope";
import { sendCorrectionMail } from "./reservations.mail";
import { readReservation } from "./reservations.repository";
import { type NewReservationRow, type ReservationRow, reservations } from "./reservations.table";

/** Lunch and dinner on one day are further apart than this. */
const MAX_TIME_CORRECTION_HOURS = 2;

function isSameVisit(stored: ReservationRow, row: NewReservationRow): boolean {
  return stored.at.getTime() === row.at.getTime() && stored.partySize === row.partySize;
}

export function isSameRequest(stored: ReservationRow, row: NewReservationRow): boolean {
  const textFields = ["venueId", "name", "contact", "note"] as const;
  return isSameVisit(stored, row) && textFields.every((field) => stored[field] === row[field]);
}

/** Rejects what may be another guest's or another meal's request, and changes to an answered visit. */
function assertCorrectable(stored: ReservationRow, row: NewReservationRow): void {
  if (stored.name !== row.name || stored.contact !== row.contact) {
    throw new ApiError("conflict", "token belongs to a request with another name or contact");
  }
  if (Math.abs(stored.at.getTime() - row.at.getTime()) > MAX_TIME_CORRECTION_HOURS * HOUR_MS) {
    const message = `token belongs to a request more than ${MAX_TIME_CORRECTION_HOURS} hours from at`;
    throw new ApiError("conflict", message);
  }
  if (stored.status !== "new" && !isSameVisit(stored, row)) {
    const message = `at and partySize cannot change in a request with status "${stored.status}"`;
    throw new ApiError("conflict", message);
  }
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
  assertCorrectable(stored, row);

  // With a new ID, a phone that still shows the previous visit cannot accept this one.
  const id = isSameVisit(stored, row) ? stored.id : randomUUID();
  const previous = await readReservation(scope, stored.id);
  await transaction
    .update(reservations)
    .set({ ...row, id, updatedAt: sql`now()` })
    .where(where);
  await sendCorrectionMail(queue, scope, previous, await readReservation(scope, id));
  return true;
}
