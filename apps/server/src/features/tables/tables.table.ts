import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { menus } from "../menus/menus.table";
import { venueColumns } from "../venues/venues.table";

/** Every code that was ever issued. A printed code outlives its table. */
export const tableCodes = pgTable(
  "table_codes",
  { code: text().primaryKey(), ...venueColumns },
  (table) => [index().on(table.venueId)],
);

export const tables = pgTable(
  "tables",
  {
    id: uuid().primaryKey(),
    ...venueColumns,
    menuId: uuid().references(() => menus.id, { onDelete: "set null" }),
    label: text().notNull(),
    code: text()
      .notNull()
      .unique()
      .references(() => tableCodes.code),
  },
  (table) => [index().on(table.venueId), index().on(table.menuId)],
);

export type TableRow = typeof tables.$inferSelect;
