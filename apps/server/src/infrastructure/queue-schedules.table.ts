import { pgTable, text } from "drizzle-orm/pg-core";
import { timestamptz } from "./columns";

export const queueSchedules = pgTable("queue_schedules", {
  queueName: text().primaryKey(),
  /** The latest time of the queue's `cron` that has been handled. */
  lastDueAt: timestamptz().notNull(),
});
