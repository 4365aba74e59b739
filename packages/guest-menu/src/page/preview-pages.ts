import type { MenuSnapshot } from "@cloche/domain";
import { listCategories } from "./menu-content";

/** Rendering blocks the app's JavaScript thread, so a longer menu is previewed a page at a time. */
export const PREVIEW_PAGE_SIZE = 150;

export interface PreviewPage {
  snapshot: MenuSnapshot;
  pageIndex: number;
  /** The listed products of all pages. */
  productCount: number;
}

interface PageRequest {
  now: Date;
  timeZone: string;
  /** Defaults to the page that lists `productId`, or else the first. */
  pageIndex?: number;
  productId?: string;
}

export function getPreviewPage(snapshot: MenuSnapshot, request: PageRequest): PreviewPage {
  const published = { ...snapshot, menu: { ...snapshot.menu, published: true } };
  const products = listCategories(published, request.now, request.timeZone).flatMap(
    (category) => category.products,
  );
  const productCount = products.length;
  if (productCount <= PREVIEW_PAGE_SIZE) return { snapshot, pageIndex: 0, productCount };

  const productIndex = products.findIndex(({ id }) => id === request.productId);
  const defaultPageIndex = Math.floor(Math.max(productIndex, 0) / PREVIEW_PAGE_SIZE);
  const lastPageIndex = Math.ceil(productCount / PREVIEW_PAGE_SIZE) - 1;
  const pageIndex = Math.min(request.pageIndex ?? defaultPageIndex, lastPageIndex);
  const startIndex = pageIndex * PREVIEW_PAGE_SIZE;
  const pageProducts = products.slice(startIndex, startIndex + PREVIEW_PAGE_SIZE);
  return { snapshot: { ...snapshot, products: pageProducts }, pageIndex, productCount };
}
