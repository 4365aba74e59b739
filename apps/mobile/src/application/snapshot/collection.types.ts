import type {
  Campaign,
  Category,
  Design,
  Media,
  Menu,
  Product,
  Table,
  VenuePatch,
} from "@cloche/domain";

/** `code` and `url` are `null` until the server has received the table. */
export interface LocalTable extends Omit<Table, "code" | "url"> {
  code: string | null;
  url: string | null;
}

export interface Records {
  menus: Menu;
  designs: Design;
  categories: Category;
  products: Product;
  media: Media;
  campaigns: Campaign;
  tables: LocalTable;
}

export type CollectionName = keyof Records;

export interface Collection<Item> {
  byId: Record<string, Item>;
  /** The order of siblings. A record's `position` is not updated by a local reorder. */
  idsByParent: Record<string, string[]>;
}

export type Snapshot = { [Name in CollectionName]: Collection<Records[Name]> };

/** `null` marks a deleted record. */
export type OverlayCollections = { [Name in CollectionName]: Collection<Records[Name] | null> };

/**
 * The difference that the outbox makes to the snapshot. A mutation copies only this, so its cost
 * does not depend on the size of the menu.
 */
export interface Overlay extends OverlayCollections {
  venue: VenuePatch;
}

/** What screens show: `overlay` on top of `snapshot`. */
export interface VenueData {
  snapshot: Snapshot;
  overlay: OverlayCollections;
}
