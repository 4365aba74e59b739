import type { Menu } from "@cloche/domain";
import { findImageUrl, type ListedCategory, type ListedProduct } from "./menu-content";
import type { GuestVenue, PageContext } from "./page-context";
import { createPageLink } from "./page-links";
import { addDefaultText, getText } from "./venue-text";

/** What search engines and link previews read. URLs are absolute. */
export interface PageMetadata {
  title: string;
  isIndexed: boolean;
  description?: string;
  url?: string;
  imageUrl?: string | null;
}

export function createMenuMetadata(
  venue: GuestVenue,
  menu: Menu,
  categories: ListedCategory[],
  context: PageContext,
): PageMetadata {
  const menuName = getText(addDefaultText(menu.nameTranslations, menu.name, context), context);
  return {
    title: `${venue.name} · ${menuName}`,
    isIndexed: !menu.unlisted,
    description: categories
      .filter(({ isAgeGated }) => !isAgeGated)
      .map(({ names }) => getText(names, context))
      .join(" · "),
    url: venue.url + createPageLink({ menuId: menu.id }),
    imageUrl: context.design.coverUrl ?? context.design.logoUrl,
  };
}

export function createProductMetadata(
  venue: GuestVenue,
  product: ListedProduct,
  context: PageContext,
): Partial<PageMetadata> {
  return {
    title: `${getText(product.names, context)} · ${venue.name}`,
    description: getText(product.descriptions, context),
    url: venue.url + createPageLink({ productId: product.id }),
    imageUrl: findImageUrl(product) ?? context.design.coverUrl,
  };
}
