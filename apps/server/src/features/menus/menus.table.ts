import type { Language, OutdatedTranslations, Schedule, Translations } from "@cloche/domain";
import { boolean, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { venueColumns } from "../venues/venues.table";

export const menus = pgTable(
  "menus",
  {
    id: uuid().primaryKey(),
    ...venueColumns,
    name: text().notNull(),
    nameTranslations: jsonb().$type<Translations>().notNull(),
    outdatedTranslations: jsonb().$type<OutdatedTranslations>().notNull(),
    languages: jsonb().$type<Language[]>().notNull(),
    ageGate: boolean().notNull(),
    /** Takes effect only on Premium, so expiry unpublishes the menu and renewal republishes it. */
    published: boolean().notNull(),
    unlisted: boolean().notNull(),
    schedule: jsonb().$type<Schedule>(),
    position: integer().notNull(),
  },
  (table) => [index().on(table.venueId)],
);

export type MenuRow = typeof menus.$inferSelect;
