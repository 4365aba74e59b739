import type { PurchaseEntry, Sku, Store } from "@cloche/domain";
import {
  boolean,
  index,
  integer,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { timestamptz } from "../../infrastructure/columns";
import { venueColumns } from "../venues/venues.table";

/** Every charge and refund that a store has confirmed. Rows are never changed. */
export const purchaseLedger = pgTable(
  "purchase_ledger",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...venueColumns,
    store: text().$type<Store>().notNull(),
    transactionId: text().notNull(),
    /** Counts one transaction's rows from 0, which is its charge. */
    sequence: integer().notNull(),
    kind: text().$type<PurchaseEntry["kind"]>().notNull(),
    sku: text().$type<Sku>().notNull(),
    creditChange: integer().notNull(),
    price: numeric(),
    currency: text(),
    isTest: boolean().notNull().default(false),
    /** When the store was asked for the state that this row records. */
    checkedAt: timestamptz().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.store, table.transactionId, table.sequence),
    index().on(table.venueId, table.createdAt),
  ],
);

export type PurchaseLedgerRow = typeof purchaseLedger.$inferSelect;
