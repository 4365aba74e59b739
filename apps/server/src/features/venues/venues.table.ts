import type { Language, Plan, VenueType, WeeklyWindow } from "@cloche/domain";
import { sql } from "drizzle-orm";
import { boolean, check, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../infrastructure/columns";
import { users } from "../auth/users.table";

export const venues = pgTable(
  "venues",
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    slug: text().notNull().unique(),
    name: text().notNull(),
    type: text().$type<VenueType>().notNull(),
    defaultLang: text().$type<Language>().notNull(),
    timeZone: text().notNull(),
    currency: text().notNull(),
    address: text().notNull().default(""),
    phone: text().notNull().default(""),
    openingHours: jsonb().$type<WeeklyWindow[]>().notNull().default([]),
    acceptsReservations: boolean().notNull().default(true),
    plan: text().$type<Plan>().notNull().default("free"),
    planRenewsAt: timestamptz(),
    genUsed: integer().notNull().default(0),
    genPeriodStart: timestamptz().notNull(),
    credits: integer().notNull().default(0),
    revision: integer().notNull().default(0),
    createdAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.ownerId),
    check("venues_balance_check", sql`${table.genUsed} >= 0 and ${table.credits} >= 0`),
  ],
);

export type VenueRow = typeof venues.$inferSelect;

/** Spread into every table whose rows belong to a venue. */
export const venueColumns = {
  venueId: uuid()
    .notNull()
    .references(() => venues.id, { onDelete: "cascade" }),
};
