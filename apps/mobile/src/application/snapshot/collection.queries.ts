import type { MenuSnapshot } from "@cloche/domain";
import type { Collection, CollectionName, Records, VenueData } from "./collection.types";

const NO_IDS: string[] = [];

const PARENT_ID_GETTERS: { [Name in CollectionName]: (record: Records[Name]) => string } = {
  menus: (menu) => menu.venueId,
  designs: (design) => design.id,
  categories: (category) => category.menuId,
  products: (product) => product.categoryId,
  media: (media) => media.productId,
  campaigns: (campaign) => campaign.menuId,
  tables: (table) => table.venueId,
};

export function getParentId<Name extends CollectionName>(
  name: Name,
  record: Records[Name],
): string {
  return PARENT_ID_GETTERS[name](record);
}

function resolveRecord<Item>(
  base: Collection<Item>,
  changes: Collection<Item | null>,
  id: string,
): Item | undefined {
  const changed = changes.byId[id];
  return changed === null ? undefined : (changed ?? base.byId[id]);
}

export function resolveChildIds(
  base: Record<string, string[]>,
  changes: Record<string, string[]>,
  parentId: string,
): string[] {
  return changes[parentId] ?? base[parentId] ?? NO_IDS;
}

export function resolveChildren<Item>(
  base: Collection<Item>,
  changes: Collection<Item | null>,
  parentId: string,
): Item[] {
  return resolveChildIds(base.idsByParent, changes.idsByParent, parentId)
    .map((id) => resolveRecord(base, changes, id))
    .filter((record) => record !== undefined);
}

export function findRecord<Name extends CollectionName>(
  data: VenueData,
  name: Name,
  id: string,
): Records[Name] | undefined {
  return resolveRecord<Records[Name]>(data.snapshot[name], data.overlay[name], id);
}

export function listChildIds(data: VenueData, name: CollectionName, parentId: string): string[] {
  return resolveChildIds(data.snapshot[name].idsByParent, data.overlay[name].idsByParent, parentId);
}

export function listChildren<Name extends CollectionName>(
  data: VenueData,
  name: Name,
  parentId: string,
): Records[Name][] {
  return resolveChildren<Records[Name]>(data.snapshot[name], data.overlay[name], parentId);
}

function assignPositions<Item extends { position: number }>(siblings: Item[]): Item[] {
  return siblings.map((item, position) =>
    item.position === position ? item : { ...item, position },
  );
}

/** Returns a menu with all of its records, in the shape of `GET /menus/:id`. */
export function buildMenuSnapshot(data: VenueData, menuId: string): MenuSnapshot | undefined {
  const menu = findRecord(data, "menus", menuId);
  const design = menu && findRecord(data, "designs", menu.designId);
  if (!menu || !design) return undefined;
  const categories = assignPositions(listChildren(data, "categories", menuId));
  const products = categories.flatMap(({ id }) =>
    assignPositions(listChildren(data, "products", id)),
  );
  const media = products.flatMap(({ id }) => assignPositions(listChildren(data, "media", id)));
  const campaigns = listChildren(data, "campaigns", menuId);
  return { menu, design, categories, products, media, campaigns };
}
