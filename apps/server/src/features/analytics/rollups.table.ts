import type { ProductEventType } from "@cloche/domain";
import { sql } from "drizzle-orm";
import { bigint, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { venueColumns } from "../venues/venues.table";

/**
 * What a row's `key` holds: an event type for `total`, a view's hour or language, a search's query
 * for `no_result`, and otherwise a product's ID.
 */
export type Metric = "total" | "hour" | "language" | "no_result" | ProductEventType;

/** Counts of events. Each event adds to one `period` of every length in periods.ts. */
export const eventRollups = pgTable(
  "event_rollups",
  {
    ...venueColumns,
    metric: text().$type<Metric>().notNull(),
    period: text().notNull(),
    key: text().notNull(),
    menuId: uuid().notNull(),
    count: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.venueId, table.metric, table.period, table.key, table.menuId] }),
    index("event_rollups_top_searches_index")
      .on(table.venueId, table.period, table.count)
      .where(sql`metric = 'no_result'`),
  ],
);
