import type { Store, SubscriptionSku, SubscriptionStatus } from "@cloche/domain";
import { boolean, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../infrastructure/columns";
import { venueColumns } from "../venues/venues.table";

/** The last verified state of each store subscription that has paid for a venue. */
export const subscriptions = pgTable(
  "subscriptions",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...venueColumns,
    store: text().$type<Store>().notNull(),
    externalId: text().notNull(),
    replacedExternalId: text(),
    sku: text().$type<SubscriptionSku>().notNull(),
    status: text().$type<SubscriptionStatus>().notNull(),
    expiresAt: timestamptz().notNull(),
    willRenew: boolean().notNull(),
    /** The `expiresAt` about which the owners have had mail. */
    warnedExpiresAt: timestamptz(),
    /** When the store was asked for this state. */
    checkedAt: timestamptz().notNull(),
    /** `null` once the subscription has expired. */
    nextCheckAt: timestamptz(),
  },
  (table) => [
    uniqueIndex().on(table.store, table.externalId, table.venueId),
    index().on(table.store, table.replacedExternalId),
    index().on(table.venueId),
    index().on(table.nextCheckAt),
  ],
);

export type SubscriptionRow = typeof subscriptions.$inferSelect;
