import type { Capture, GenerationSource, JobErrorCode, JobStage, JobStatus } from "@cloche/domain";
import { inArray } from "drizzle-orm";
import { index, jsonb, pgTable, real, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../infrastructure/columns";
import { media } from "../media/media.table";
import { uploads } from "../uploads/uploads.table";
import { venueColumns } from "../venues/venues.table";

export const modelJobs = pgTable(
  "jobs",
  {
    id: uuid().primaryKey(),
    ...venueColumns,
    mediaId: uuid()
      .notNull()
      .references(() => media.id, { onDelete: "cascade" }),
    frontUploadId: uuid()
      .notNull()
      .references(() => uploads.id),
    obliqueUploadId: uuid()
      .notNull()
      .references(() => uploads.id),
    topUploadId: uuid()
      .notNull()
      .references(() => uploads.id),
    capture: jsonb().$type<Capture>().notNull(),
    source: text().$type<GenerationSource>().notNull(),
    status: text().$type<JobStatus>().notNull().default("pending"),
    stage: text().$type<JobStage>(),
    progress: real().notNull().default(0),
    error: text().$type<JobErrorCode>(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    index().on(table.venueId),
    index().on(table.mediaId),
    index().on(table.frontUploadId),
    index().on(table.obliqueUploadId),
    index().on(table.topUploadId),
  ],
);

export type ModelJobRow = typeof modelJobs.$inferSelect;

export const IS_UNFINISHED_JOB = inArray(modelJobs.status, ["pending", "processing"]);
