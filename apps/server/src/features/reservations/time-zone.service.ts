import { getLocalDateTime, parseLocalDateTime } from "@cloche/domain";
import { updateRows } from "../../infrastructure/bulk-queries";
import { inVenue } from "../venues/records.repository";
import type { VenueWrite } from "../venues/venue-scope";
import { reservations } from "./reservations.table";

/**
 * A guest chose a time on the venue's clock, so each reservation keeps its local time in
 * `timeZone`. Call it before `write.venue` takes that zone.
 */
export async function moveReservationsToTimeZone(
  write: VenueWrite,
  timeZone: string,
): Promise<void> {
  const { transaction, venue, now } = write;
  if (timeZone === venue.timeZone) return;
  const rows = await transaction.select().from(reservations).where(inVenue(write, reservations));
  const movedRows = rows.map((row) => ({
    ...row,
    at: parseLocalDateTime(getLocalDateTime(row.at, venue.timeZone), timeZone),
    updatedAt: now,
  }));
  await updateRows(transaction, reservations, movedRows, ["at", "updatedAt"]);
}
