import { timestamp } from "drizzle-orm/pg-core";
import type { PgTimestampBuilderInitial } from "drizzle-orm/pg-core";

/** A `timestamptz` column, read as a `Date`. */
export function timestamptz(): PgTimestampBuilderInitial<""> {
  return timestamp({ withTimezone: true, mode: "date", precision: 3 });
}
