import type { Design } from "@cloche/domain";
import { index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { menus } from "../menus/menus.table";
import { uploads } from "../uploads/uploads.table";
import { venueColumns } from "../venues/venues.table";

export const designs = pgTable(
  "designs",
  {
    id: uuid()
      .primaryKey()
      .references(() => menus.id, { onDelete: "cascade" }),
    ...venueColumns,
    style: text().$type<Design["style"]>().notNull(),
    palette: jsonb().$type<string[]>().notNull(),
    font: text().$type<Design["font"]>().notNull(),
    layout: text().$type<Design["layout"]>().notNull(),
    logoUploadId: uuid().references(() => uploads.id),
    coverUploadId: uuid().references(() => uploads.id),
    darkBgUploadId: uuid().references(() => uploads.id),
  },
  (table) => [
    index().on(table.venueId),
    index().on(table.logoUploadId),
    index().on(table.coverUploadId),
    index().on(table.darkBgUploadId),
  ],
);

export type DesignRow = typeof designs.$inferSelect;
