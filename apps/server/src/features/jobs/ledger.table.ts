import type { GenerationSource } from "@cloche/domain";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../infrastructure/columns";
import { venueColumns } from "../venues/venues.table";

/** Every charge and refund of one generation. Rows are never changed, and outlive their jobs. */
export const generationLedger = pgTable(
  "generation_ledger",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...venueColumns,
    jobId: uuid().notNull(),
    kind: text().$type<"charge" | "refund">().notNull(),
    source: text().$type<GenerationSource>().notNull(),
    /** The start of the allowance period in which the job was charged. */
    periodStart: timestamptz().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.jobId, table.kind),
    index().on(table.venueId, table.createdAt),
  ],
);
