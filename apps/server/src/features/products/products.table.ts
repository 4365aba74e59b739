import type {
  Allergen,
  OutdatedTranslations,
  Schedule,
  Translations,
  Variant,
} from "@cloche/domain";
import { boolean, index, integer, jsonb, numeric, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../infrastructure/columns";
import { categories } from "../categories/categories.table";
import { menus } from "../menus/menus.table";
import { venueColumns } from "../venues/venues.table";

export const products = pgTable(
  "products",
  {
    id: uuid().primaryKey(),
    ...venueColumns,
    /** Always the category's menu. */
    menuId: uuid()
      .notNull()
      .references(() => menus.id, { onDelete: "cascade" }),
    categoryId: uuid()
      .notNull()
      .references(() => categories.id, { onDelete: "cascade" }),
    names: jsonb().$type<Translations>().notNull(),
    descriptions: jsonb().$type<Translations>().notNull(),
    portion: text().notNull(),
    portionTranslations: jsonb().$type<Translations>().notNull(),
    outdatedTranslations: jsonb().$type<OutdatedTranslations>().notNull(),
    price: numeric({ precision: 13, scale: 3 }),
    marketPrice: boolean().notNull(),
    variants: jsonb().$type<Variant[]>().notNull(),
    discountPct: integer().notNull(),
    calories: integer(),
    prepMin: integer(),
    allergens: jsonb().$type<Allergen[]>(),
    vegan: boolean().notNull(),
    glutenFree: boolean().notNull(),
    chefPick: boolean().notNull(),
    isNew: boolean().notNull(),
    containsAlcohol: boolean().notNull(),
    hidden: boolean().notNull(),
    soldOut: boolean().notNull(),
    soldOutUntil: timestamptz(),
    flagged: boolean().notNull(),
    schedule: jsonb().$type<Schedule>(),
    position: integer().notNull(),
  },
  (table) => [index().on(table.venueId), index().on(table.menuId), index().on(table.categoryId)],
);

export type ProductRow = typeof products.$inferSelect;
