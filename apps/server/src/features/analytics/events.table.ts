import type { GuestEvent, Language } from "@cloche/domain";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../infrastructure/columns";
import { venueColumns } from "../venues/venues.table";

/** No column identifies a guest or a visit. An event outlives its menu and its product. */
export const events = pgTable(
  "events",
  {
    ...venueColumns,
    menuId: uuid().notNull(),
    type: text().$type<GuestEvent["type"]>().notNull(),
    productId: uuid(),
    query: text(),
    resultCount: integer(),
    lang: text().$type<Language>().notNull(),
    at: timestamptz().notNull(),
  },
  (table) => [index().on(table.venueId), index().on(table.at)],
);

export type TimedEvent = GuestEvent & { at: Date };
