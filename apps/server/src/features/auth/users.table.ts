import { pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../infrastructure/columns";

/** A row exists only for a verified address. */
export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  /** As `emailSchema` returns it: trimmed and in lower case. */
  email: text().notNull().unique(),
  displayName: text().notNull(),
  passwordHash: text(),
  createdAt: timestamptz().notNull().defaultNow(),
});

export type UserRow = typeof users.$inferSelect;
