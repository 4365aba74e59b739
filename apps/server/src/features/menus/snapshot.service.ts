import { hash } from "node:crypto";
import { ApiError, duplicateMenuSnapshot, type Menu, type MenuSnapshot } from "@cloche/domain";
import { eq, inArray, type SQL, sql } from "drizzle-orm";
import { insertRows } from "../../infrastructure/bulk-queries";
import { insertCampaigns, listCampaigns } from "../campaigns/campaigns.service";
import { campaigns } from "../campaigns/campaigns.table";
import { listCategories } from "../categories/categories.service";
import { categories } from "../categories/categories.table";
import { createDesign, getDesign } from "../designs/designs.service";
import { designs } from "../designs/designs.table";
import { insertMediaCopies, listMedia } from "../media/media.service";
import { media } from "../media/media.table";
import { insertProducts, listProducts } from "../products/products.repository";
import { products } from "../products/products.table";
import { findUndeletedRecord, getRecord, selectIds } from "../venues/records.repository";
import type { VenueScope, VenueWrite } from "../venues/venue-scope";
import { listMenusForInsert, toMenu } from "./menus.service";
import { menus } from "./menus.table";

function isMediaOfMenu(scope: VenueScope, menuId: string): SQL {
  return inArray(media.productId, selectIds(scope, products, eq(products.menuId, menuId)));
}

/** Six queries, whatever the menu's size. */
export async function readMenuSnapshot(scope: VenueScope, menuId: string): Promise<MenuSnapshot> {
  return {
    menu: toMenu(scope, await getRecord(scope, menus, menuId)),
    design: await getDesign(scope, menuId),
    categories: await listCategories(scope, menuId),
    products: await listProducts(scope, menuId),
    media: await listMedia(scope, isMediaOfMenu(scope, menuId)),
    campaigns: await listCampaigns(scope, menuId),
  };
}

/**
 * Changes when this menu's snapshot does, and not with the venue's other writes. `xmin` is the ID
 * of the transaction that last wrote a row, so no writer has to maintain a version.
 */
export async function getMenuEtag(scope: VenueScope, menuId: string): Promise<string> {
  await getRecord(scope, menus, menuId);
  const { rows } = await scope.transaction.execute(sql`
    select sum(hashtextextended(id::text || xmin::text, 0)) as checksum from (
      select id, xmin from ${menus} where id = ${menuId}
      union all select id, xmin from ${designs} where id = ${menuId}
      union all select id, xmin from ${categories} where menu_id = ${menuId}
      union all select id, xmin from ${products} where menu_id = ${menuId}
      union all select id, xmin from ${campaigns} where menu_id = ${menuId}
      union all select id, xmin from ${media} where ${isMediaOfMenu(scope, menuId)}
    ) as versions`);
  const inputs = [rows, scope.venue.plan, scope.venue.currency, scope.publicUrl];
  return `W/"${hash("sha1", JSON.stringify(inputs), "base64url")}"`;
}

export async function duplicateMenu(
  write: VenueWrite,
  sourceId: string,
  { id, name }: Pick<Menu, "id" | "name">,
): Promise<Menu> {
  const source = await readMenuSnapshot(write, sourceId);
  if (await findUndeletedRecord(write, menus, id))
    throw new ApiError("conflict", `Menu ${id} already exists`);
  const { length: position } = await listMenusForInsert(write);
  // A free venue that has room for a menu has none to copy, so the contents need no plan check.
  const copy = duplicateMenuSnapshot(source, { id, name, position });

  const venueId = write.venue.id;
  await write.transaction.insert(menus).values(copy.menu);
  await createDesign(write, id, source.design.id);
  await insertRows(
    write.transaction,
    categories,
    copy.categories.map((category) => ({ ...category, venueId })),
  );
  await insertProducts(write, id, copy.products);
  await insertMediaCopies(write, copy.media);
  await insertCampaigns(write, copy.campaigns);
  return copy.menu;
}
