import {
  ApiError,
  type Table,
  TABLE_CODE_LENGTH,
  type TablePatch,
  mergeFields,
} from "@cloche/domain";
import { eq } from "drizzle-orm";
import { insertRows } from "../../infrastructure/bulk-queries";
import { getOnlyRow, type Queryable } from "../../infrastructure/database";
import { menus } from "../menus/menus.table";
import { assertWithinLimit } from "../venues/limits.service";
import { generateRandomCode } from "../venues/random-code";
import {
  countRecords,
  deleteRecord,
  findDeletedIds,
  findUndeletedRecord,
  getRecord,
  inVenue,
} from "../venues/records.repository";
import { requireField } from "../venues/required-fields";
import type { VenueScope, VenueWrite } from "../venues/venue-scope";
import { tableCodes, type TableRow, tables } from "./tables.table";

/** What a printed code opens. `tableId` and `menuId` are `null` once its table is deleted. */
export interface TableCodeTarget {
  venueId: string;
  tableId: string | null;
  menuId: string | null;
}

const labelCollator = new Intl.Collator("en", { numeric: true });

function toTable({ publicUrl }: VenueScope, row: TableRow): Table {
  return { ...row, url: `${publicUrl}/t/${row.code}` };
}

export async function listTables(scope: VenueScope): Promise<Table[]> {
  const rows = await scope.transaction
    .select()
    .from(tables)
    .where(inVenue(scope, tables))
    .orderBy(tables.id);
  return rows
    .map((row) => toTable(scope, row))
    .sort((first, second) => labelCollator.compare(first.label, second.label));
}

/** A code matches in any case, because guests also type it from the printed card. */
export async function findTableCodeTarget(
  database: Queryable,
  code: string,
): Promise<TableCodeTarget | undefined> {
  const [target] = await database
    .select({ venueId: tableCodes.venueId, tableId: tables.id, menuId: tables.menuId })
    .from(tableCodes)
    .leftJoin(tables, eq(tables.code, tableCodes.code))
    .where(eq(tableCodes.code, code.toLowerCase()));
  return target;
}

export async function createTables(
  write: VenueWrite,
  menuId: string | null,
  newTables: Pick<Table, "id" | "label">[],
): Promise<Table[]> {
  const [deletedId] = await findDeletedIds(
    write,
    newTables.map(({ id }) => id),
  );
  if (deletedId) throw new ApiError("deleted", `Table ${deletedId} was deleted`, { id: deletedId });
  if (menuId) await getRecord(write, menus, menuId);
  assertWithinLimit("tablesPerVenue", (await countRecords(write, tables)) + newTables.length);

  const rows = newTables.map(({ id, label }) => ({
    id,
    venueId: write.venue.id,
    menuId,
    label,
    code: generateRandomCode(TABLE_CODE_LENGTH),
  }));
  await insertRows(write.transaction, tableCodes, rows);
  await insertRows(write.transaction, tables, rows);
  return rows.map((row) => toTable(write, row));
}

export async function saveTable(write: VenueWrite, id: string, patch: TablePatch): Promise<Table> {
  const current = await findUndeletedRecord(write, tables, id);
  if (!current) {
    const label = requireField(patch, "label");
    return getOnlyRow(await createTables(write, patch.menuId ?? null, [{ id, label }]));
  }

  if (patch.menuId) await getRecord(write, menus, patch.menuId);
  const row = mergeFields(current, patch);
  await write.transaction.update(tables).set(row).where(eq(tables.id, id));
  return toTable(write, row);
}

export function deleteTable(write: VenueWrite, id: string): Promise<void> {
  return deleteRecord(write, tables, id);
}

export async function redirectTables(
  write: VenueWrite,
  menuId: string,
  replacementMenuId: string | null,
): Promise<void> {
  await write.transaction
    .update(tables)
    .set({ menuId: replacementMenuId })
    .where(inVenue(write, tables, eq(tables.menuId, menuId)));
}
