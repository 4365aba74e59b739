import type { AuthPurpose } from "@cloche/domain";
import { index, integer, pgTable, text } from "drizzle-orm/pg-core";
import { timestamptz } from "../../infrastructure/columns";

export type VerificationPurpose = AuthPurpose | "delete_account";

/** One row for each mailed link with its code. Using either deletes the row. */
export const verifications = pgTable(
  "verifications",
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    purpose: text().$type<VerificationPurpose>().notNull(),
    /** The digest of `email` and the client's `requestId`, without which the code is useless. */
    requesterHash: text().notNull(),
    codeHash: text().notNull(),
    codeAttemptCount: integer().notNull().default(0),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.requesterHash), index().on(table.email)],
);

export type VerificationRow = typeof verifications.$inferSelect;
