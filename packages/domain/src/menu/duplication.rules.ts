import { v5 as createNameBasedUuid } from "uuid";
import type { Media } from "../media/media.entity";
import type { MenuSnapshot } from "./menu.entity";

/** Derives the ID of a copied record, so that an offline phone and the server choose the same. */
function deriveCopyId(sourceId: string, copyRootId: string): string {
  return createNameBasedUuid(sourceId, copyRootId);
}

/** Copies the ready entries of one product's `media` to the product `productId`. */
export function duplicateProductMedia(media: Media[], productId: string): Media[] {
  return media
    .filter(({ status }) => status === "ready")
    .map((source, position) => ({
      ...source,
      id: deriveCopyId(source.id, productId),
      productId,
      position,
      jobId: null,
    }));
}

/** Returns an unpublished copy of `source` under the menu ID `copy.id`. */
export function duplicateMenuSnapshot(
  source: MenuSnapshot,
  copy: { id: string; name: string; position: number },
): MenuSnapshot {
  const menuId = copy.id;
  const mediaByProductId = new Map<string, Media[]>(source.products.map(({ id }) => [id, []]));
  for (const media of source.media) mediaByProductId.get(media.productId)?.push(media);
  return {
    menu: {
      ...source.menu,
      ...copy,
      designId: menuId,
      nameTranslations: {},
      outdatedTranslations: {},
      published: false,
    },
    design: { ...source.design, id: menuId },
    categories: source.categories.map((category) => ({
      ...category,
      id: deriveCopyId(category.id, menuId),
      menuId,
    })),
    products: source.products.map((product) => ({
      ...product,
      id: deriveCopyId(product.id, menuId),
      categoryId: deriveCopyId(product.categoryId, menuId),
    })),
    media: [...mediaByProductId].flatMap(([productId, media]) =>
      duplicateProductMedia(media, deriveCopyId(productId, menuId)),
    ),
    campaigns: source.campaigns.map((campaign) => ({
      ...campaign,
      id: deriveCopyId(campaign.id, menuId),
      menuId,
      categoryId: campaign.categoryId && deriveCopyId(campaign.categoryId, menuId),
    })),
  };
}
