import { json, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { venueColumns } from "../features/venues/venues.table";
import { timestamptz } from "../infrastructure/columns";

export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    ...venueColumns,
    key: uuid().notNull(),
    operation: text().notNull(),
    /** Identifies the outbox that sent the key. No foreign key: the outbox outlives the session. */
    sessionId: uuid(),
    response: json(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.venueId, table.key, table.operation] })],
);
