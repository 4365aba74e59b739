import { mergeOrder } from "@cloche/domain";
import { type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { isAnyId } from "../../infrastructure/bulk-queries";
import { inVenue, type VenueTable } from "./records.repository";
import type { VenueWrite } from "./venue-scope";

// Siblings always hold the positions 0 to count - 1, so a new record's position is their count.

type OrderedTable = VenueTable & { position: PgColumn };

/** Reorders the records that match `isSibling` by `mergeOrder`. */
export async function reorderRecords(
  write: VenueWrite,
  table: OrderedTable,
  requestedIds: string[],
  isSibling?: SQL,
): Promise<void> {
  const siblings = await write.transaction
    .select({ id: sql<string>`${table.id}` })
    .from(table)
    .where(inVenue(write, table, isSibling))
    .orderBy(table.position);
  const orderedIds = mergeOrder(
    siblings.map(({ id }) => id),
    requestedIds,
  );
  await write.transaction.execute(sql`
    update ${table} set position = ordered.ordinal - 1
    from unnest(${sql.param(orderedIds)}::uuid[]) with ordinality as ordered (id, ordinal)
    where ${table.id} = ordered.id and ${table.position} <> ordered.ordinal - 1`);
}

/** Renumbers the children of `parentIds` after some were deleted or moved away. */
export async function compactPositions(
  write: VenueWrite,
  table: OrderedTable,
  parentColumn: PgColumn,
  parentIds: string[],
): Promise<void> {
  await write.transaction.execute(sql`
    update ${table} set position = ordered.ordinal - 1
    from (
      select id, row_number() over (partition by ${parentColumn} order by position) as ordinal
      from ${table} where ${inVenue(write, table, isAnyId(parentColumn, parentIds))}
    ) as ordered
    where ${table.id} = ordered.id and ${table.position} <> ordered.ordinal - 1`);
}
