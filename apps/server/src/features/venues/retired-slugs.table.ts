import { pgTable, text } from "drizzle-orm/pg-core";

/** The slugs of deleted venues, so that a printed code never opens another venue's menu. */
export const retiredSlugs = pgTable("retired_slugs", { slug: text().primaryKey() });
