import { ApiError } from "@cloche/domain";
import { eq, getTableName, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { isAnyId } from "../../infrastructure/bulk-queries";
import { tombstones } from "./tombstones.table";
import type { VenueScope, VenueWrite } from "./venue-scope";

export type VenueTable = PgTable & { id: PgColumn; venueId: PgColumn };

/** The `where` clause of every query on a venue's records. */
export function inVenue({ venue }: VenueScope, table: VenueTable, condition?: SQL): SQL {
  const isOwned = eq(table.venueId, venue.id);
  return condition ? sql`(${isOwned} and (${condition}))` : isOwned;
}

export async function findRecord<Table extends VenueTable>(
  scope: VenueScope,
  table: Table,
  id: string,
): Promise<Table["$inferSelect"] | undefined> {
  const [row] = await scope.transaction
    .select()
    .from<PgTable>(table)
    .where(inVenue(scope, table, eq(table.id, id)));
  return row;
}

export async function findDeletedIds(scope: VenueScope, ids: string[]): Promise<string[]> {
  const rows = await scope.transaction
    .select()
    .from(tombstones)
    .where(inVenue(scope, tombstones, isAnyId(tombstones.id, ids)));
  return rows.map(({ id }) => id);
}

async function isDeleted(scope: VenueScope, id: string): Promise<boolean> {
  return (await findDeletedIds(scope, [id])).length > 0;
}

/** As `findRecord`, but a deleted ID rejects with 410: `undefined` means that `id` can be created. */
export async function findUndeletedRecord<Table extends VenueTable>(
  scope: VenueScope,
  table: Table,
  id: string,
): Promise<Table["$inferSelect"] | undefined> {
  const row = await findRecord(scope, table, id);
  if (!row && (await isDeleted(scope, id))) {
    throw new ApiError("deleted", `ID ${id} was deleted from ${getTableName(table)}`, { id });
  }
  return row;
}

function createNotFoundError(table: VenueTable, id: string): ApiError {
  return new ApiError("not_found", `The venue has no ID ${id} in ${getTableName(table)}`, { id });
}

/** Rejects with 410 for a deleted ID, and with 404 for an unknown one or another venue's. */
export async function getRecord<Table extends VenueTable>(
  scope: VenueScope,
  table: Table,
  id: string,
): Promise<Table["$inferSelect"]> {
  const row = await findUndeletedRecord(scope, table, id);
  if (!row) throw createNotFoundError(table, id);
  return row;
}

/** As `getRecord`, but a deleted ID resolves to `null`, so that a repeated DELETE succeeds. */
export async function getRecordUnlessDeleted<Table extends VenueTable>(
  scope: VenueScope,
  table: Table,
  id: string,
): Promise<Table["$inferSelect"] | null> {
  const row = await findRecord(scope, table, id);
  if (!row && !(await isDeleted(scope, id))) throw createNotFoundError(table, id);
  return row ?? null;
}

export async function countRecords(
  scope: VenueScope,
  table: VenueTable,
  condition?: SQL,
): Promise<number> {
  return await scope.transaction.$count(table, inVenue(scope, table, condition));
}

/** A subquery for `inArray`. */
export function selectIds(scope: VenueScope, table: VenueTable, condition: SQL): SQL {
  return sql`(select ${table.id} from ${table} where ${inVenue(scope, table, condition)})`;
}

/** Deletes the matching records and keeps their IDs as tombstones. */
export async function deleteRecords(
  write: VenueWrite,
  table: VenueTable,
  condition: SQL,
): Promise<void> {
  await write.transaction.execute(sql`
    with deleted as (delete from ${table} where ${inVenue(write, table, condition)} returning venue_id, id)
    insert into ${tombstones} (venue_id, id) select venue_id, id from deleted
    on conflict do nothing`);
}

/** For a record without children or a position. Repeating it succeeds. */
export async function deleteRecord(
  write: VenueWrite,
  table: VenueTable,
  id: string,
): Promise<void> {
  if (!(await getRecordUnlessDeleted(write, table, id))) return;
  await deleteRecords(write, table, eq(table.id, id));
}
