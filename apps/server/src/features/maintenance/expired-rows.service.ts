import { lte, type SQL, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Database } from "../../infrastructure/database";
import { rateLimits } from "../../infrastructure/rate-limits.table";
import { sessions } from "../auth/sessions.table";
import { verifications } from "../auth/verifications.table";

const ROWS_PER_STATEMENT = 50_000;

/** Rows that no request can use any more. */
const EXPIRED_ROWS: { table: PgTable; isExpired: SQL }[] = [
  { table: sessions, isExpired: lte(sessions.expiresAt, sql`now()`) },
  { table: verifications, isExpired: lte(verifications.expiresAt, sql`now()`) },
  { table: rateLimits, isExpired: lte(rateLimits.expire, sql`extract(epoch from now()) * 1000`) },
];

export async function deleteExpiredRows(database: Database): Promise<void> {
  for (const { table, isExpired } of EXPIRED_ROWS) {
    let rowCount: number | null;
    do {
      ({ rowCount } = await database.execute(sql`
        delete from ${table} where ${isExpired} and ctid = any(array(
          select ctid from ${table} where ${isExpired} limit ${ROWS_PER_STATEMENT}))`));
    } while (rowCount === ROWS_PER_STATEMENT);
  }
}
