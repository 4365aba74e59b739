import { pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { venueColumns } from "./venues.table";

/** The IDs of deleted records, so that a late offline mutation cannot create one again. */
export const tombstones = pgTable(
  "tombstones",
  { ...venueColumns, id: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.venueId, table.id] })],
);
