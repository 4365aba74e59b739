import type { OutdatedTranslations, Schedule, Translations } from "@cloche/domain";
import { index, integer, jsonb, pgTable, uuid } from "drizzle-orm/pg-core";
import { menus } from "../menus/menus.table";
import { venueColumns } from "../venues/venues.table";

export const categories = pgTable(
  "categories",
  {
    id: uuid().primaryKey(),
    ...venueColumns,
    menuId: uuid()
      .notNull()
      .references(() => menus.id, { onDelete: "cascade" }),
    names: jsonb().$type<Translations>().notNull(),
    outdatedTranslations: jsonb().$type<OutdatedTranslations>().notNull(),
    schedule: jsonb().$type<Schedule>(),
    position: integer().notNull(),
  },
  (table) => [index().on(table.venueId), index().on(table.menuId)],
);

export type CategoryRow = typeof categories.$inferSelect;
