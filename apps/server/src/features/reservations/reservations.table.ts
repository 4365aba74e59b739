import type { Language, ReservationStatus } from "@cloche/domain";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../infrastructure/columns";
import { tables } from "../tables/tables.table";
import { venueColumns } from "../venues/venues.table";

export const reservations = pgTable(
  "reservations",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...venueColumns,
    tableId: uuid().references(() => tables.id, { onDelete: "set null" }),
    /** Not hashed, because each answer repeats the private link. It opens only this row. */
    token: text().notNull().unique(),
    name: text().notNull(),
    contact: text().notNull(),
    partySize: integer().notNull(),
    at: timestamptz().notNull(),
    note: text().notNull().default(""),
    lang: text().$type<Language>().notNull(),
    status: text().$type<ReservationStatus>().notNull().default("new"),
    message: text().notNull().default(""),
    createdAt: timestamptz().notNull().defaultNow(),
    updatedAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.venueId, table.at, table.id),
    index().on(table.venueId, table.status, table.at, table.id),
    index().on(table.venueId, table.updatedAt),
    index().on(table.tableId),
    index().on(table.at),
  ],
);

export type ReservationRow = typeof reservations.$inferSelect;
export type NewReservationRow = typeof reservations.$inferInsert;
