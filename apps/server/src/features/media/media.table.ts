import type { JobErrorCode, JobStatus, Media } from "@cloche/domain";
import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { products } from "../products/products.table";
import { uploads } from "../uploads/uploads.table";
import { venueColumns } from "../venues/venues.table";

export const media = pgTable(
  "media",
  {
    id: uuid().primaryKey(),
    ...venueColumns,
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: "cascade" }),
    kind: text().$type<Media["kind"]>().notNull(),
    /** `null` until a model is ready. */
    uploadId: uuid().references(() => uploads.id),
    status: text().$type<JobStatus>().notNull(),
    position: integer().notNull(),
    isTrueSize: boolean().notNull().default(false),
    jobId: uuid(),
    error: text().$type<JobErrorCode>(),
  },
  (table) => [index().on(table.venueId), index().on(table.productId), index().on(table.uploadId)],
);

export type MediaRow = typeof media.$inferSelect;
