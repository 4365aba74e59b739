import { ApiError, type Reservation, type ReservationAnswer } from "@cloche/domain";
import { and, eq, notInArray, sql } from "drizzle-orm";
import type { Queue } from "../../infrastructure/queue";
import { getRecord, inVenue } from "../venues/records.repository";
import type { VenueScope } from "../venues/venue-scope";
import { sendAnswerMail, sendCancellationMail } from "./reservations.mail";
import { readReservation } from "./reservations.repository";
import { type ReservationRow, reservations } from "./reservations.table";

/** Of concurrent answers, one updates the row and sends mail. The others reject with 409. */
export async function answerReservation(
  queue: Queue,
  scope: VenueScope,
  id: string,
  { status, message, expectedStatus }: ReservationAnswer,
): Promise<Reservation> {
  const isAnswerable = and(
    eq(reservations.id, id),
    eq(reservations.status, expectedStatus),
    notInArray(reservations.status, [status, "cancelled"]),
  );
  const { rowCount } = await scope.transaction
    .update(reservations)
    .set({ status, message, updatedAt: sql`now()` })
    .where(inVenue(scope, reservations, isAnswerable));
  if (rowCount === 0) {
    const current = await getRecord(scope, reservations, id);
    throw new ApiError("already_answered", `Reservation ${id} has status "${current.status}"`, {
      status: current.status,
    });
  }
  const reservation = await readReservation(scope, id);
  await sendAnswerMail(queue, scope, reservation);
  return reservation;
}

export function isCancellable({ status, at }: ReservationRow, now: Date): boolean {
  return (status === "new" || status === "accepted") && at > now;
}

/** Does nothing unless the reservation is cancellable. */
export async function cancelReservation(
  queue: Queue,
  scope: VenueScope,
  id: string,
): Promise<void> {
  const { transaction, now } = scope;
  const where = inVenue(scope, reservations, eq(reservations.id, id));
  const [row] = await transaction.select().from(reservations).where(where).for("update");
  if (!row || !isCancellable(row, now)) return;

  await transaction
    .update(reservations)
    .set({ status: "cancelled", updatedAt: sql`now()` })
    .where(where);
  if (row.status === "accepted") {
    await sendCancellationMail(queue, scope, await readReservation(scope, id));
  }
}
