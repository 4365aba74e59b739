import { index, integer, pgTable, real, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../infrastructure/columns";
import { venueColumns } from "../venues/venues.table";

/** A set of immutable files, in the storage directory named `id`. */
export const uploads = pgTable(
  "uploads",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...venueColumns,
    /** A model's image files show its poster. */
    kind: text().$type<"image" | "model">().notNull(),
    /** Of the image as it was received, after orientation. */
    widthPx: integer().notNull(),
    heightPx: integer().notNull(),
    /** The result of `measureSharpness`. */
    sharpness: real().notNull(),
    createdAt: timestamptz().notNull(),
    /** When the daily maintenance job first found no record that refers to it. */
    unreferencedSince: timestamptz(),
  },
  (table) => [index().on(table.venueId)],
);

export type UploadRow = typeof uploads.$inferSelect;
