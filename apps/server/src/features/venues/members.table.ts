import type { Role } from "@cloche/domain";
import { pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../infrastructure/columns";
import { users } from "../auth/users.table";
import { venueColumns } from "./venues.table";

export const members = pgTable(
  "members",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...venueColumns,
    /** `null` until the invitation is accepted. */
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    role: text().$type<Role>().notNull(),
    invitedEmail: text().notNull(),
    status: text().$type<"invited" | "active">().notNull(),
    createdAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.venueId),
    uniqueIndex().on(table.venueId, table.invitedEmail),
  ],
);
