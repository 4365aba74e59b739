import type { OutdatedTranslations, Translations } from "@cloche/domain";
import { index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../infrastructure/columns";
import { categories } from "../categories/categories.table";
import { menus } from "../menus/menus.table";
import { uploads } from "../uploads/uploads.table";
import { venueColumns } from "../venues/venues.table";

export const campaigns = pgTable(
  "campaigns",
  {
    id: uuid().primaryKey(),
    ...venueColumns,
    menuId: uuid()
      .notNull()
      .references(() => menus.id, { onDelete: "cascade" }),
    title: text().notNull(),
    titleTranslations: jsonb().$type<Translations>().notNull(),
    outdatedTranslations: jsonb().$type<OutdatedTranslations>().notNull(),
    uploadId: uuid().references(() => uploads.id),
    endsAt: timestamptz().notNull(),
    categoryId: uuid().references(() => categories.id, { onDelete: "set null" }),
  },
  (table) => [
    index().on(table.venueId),
    index().on(table.menuId),
    index().on(table.uploadId),
    index().on(table.categoryId),
  ],
);

export type CampaignRow = typeof campaigns.$inferSelect;
