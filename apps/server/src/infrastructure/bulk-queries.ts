import { getTableColumns, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Queryable, Transaction } from "./database";
import { iterateSlices } from "./iterate-slices";

// Each of these sends one parameter for any row count. A statement takes at most 65,535.

export function isAnyId(column: PgColumn, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

function listColumns(keys: string[], prefix = sql``): SQL {
  return sql.join(
    keys.map((key) => sql`${prefix}${sql.identifier(toSnakeCase(key))}`),
    sql`, `,
  );
}

function toRecordset(table: PgTable, rows: Record<string, unknown>[], keys: string[]): SQL {
  const columns = keys.map((key) => ({ key, name: toSnakeCase(key) }));
  const records = rows.map((row) =>
    Object.fromEntries(columns.map(({ key, name }) => [name, row[key]])),
  );
  return sql`jsonb_populate_recordset(null::${table}, ${JSON.stringify(records)}::jsonb)`;
}

/** Inserts complete rows; column defaults do not apply. */
export async function insertRows<Table extends PgTable>(
  transaction: Transaction,
  table: Table,
  rows: Table["$inferSelect"][],
): Promise<void> {
  const keys = Object.keys(getTableColumns(table));
  for await (const slice of iterateSlices(rows)) {
    await transaction.execute(sql`
      insert into ${table} (${listColumns(keys)})
      select ${listColumns(keys)} from ${toRecordset(table, slice, keys)}`);
  }
}

/** Sets the columns `keys` of the rows with the same `id`. Pass only rows of the caller's venue. */
export async function updateRows<Table extends PgTable & { id: PgColumn }>(
  database: Queryable,
  table: Table,
  rows: (Table["$inferSelect"] & { id: string })[],
  keys: (keyof Table["$inferSelect"] & string)[],
): Promise<void> {
  if (keys.length === 0) return;
  const ids = rows.map(({ id }) => id);
  await database.execute(sql`
    update ${table} set (${listColumns(keys)}) = row(${listColumns(keys, sql`source.`)})
    from ${toRecordset(table, rows, ["id", ...keys])} as source
    where ${table.id} = source.id and ${isAnyId(table.id, ids)}`);
}
