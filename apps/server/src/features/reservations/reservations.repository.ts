import type { Reservation } from "@cloche/domain";
import { eq, getTableColumns, type SQL } from "drizzle-orm";
import { getOnlyRow, type Queryable } from "../../infrastructure/database";
import { tables } from "../tables/tables.table";
import { inVenue } from "../venues/records.repository";
import type { VenueScope } from "../venues/venue-scope";
import { type ReservationRow, reservations } from "./reservations.table";

export function getStatusUrl(publicUrl: string, token: string): string {
  return `${publicUrl}/r/${token}`;
}

export async function findReservationByToken(
  database: Queryable,
  token: string,
): Promise<ReservationRow | undefined> {
  const [row] = await database.select().from(reservations).where(eq(reservations.token, token));
  return row;
}

export async function selectReservations(
  scope: VenueScope,
  { where, orderBy = [], limit }: { where: SQL | undefined; orderBy?: SQL[]; limit: number },
): Promise<Reservation[]> {
  const rows = await scope.transaction
    .select({ ...getTableColumns(reservations), tableLabel: tables.label })
    .from(reservations)
    .leftJoin(tables, eq(tables.id, reservations.tableId))
    .where(inVenue(scope, reservations, where))
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map((row) => ({
    ...row,
    at: row.at.toISOString(),
    createdAt: row.createdAt.toISOString(),
    statusUrl: getStatusUrl(scope.publicUrl, row.token),
  }));
}

/** Reads a reservation that is known to exist. */
export async function readReservation(scope: VenueScope, id: string): Promise<Reservation> {
  return getOnlyRow(await selectReservations(scope, { where: eq(reservations.id, id), limit: 1 }));
}
