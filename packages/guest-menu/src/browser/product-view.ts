import type { GalleryItem } from "../page/page-contract";
import { isAgeRestricted } from "./age-gate";
import { createElement, delegateEvent, findElement } from "./dom";
import { createGallery } from "./gallery";
import { getPageData } from "./page-data";
import { addPageListener, emitPageEvent } from "./page-events";
import { closeSheet, openSheet } from "./sheets";
import { hideToast, showToast } from "./toasts";

const SHEET_ID = "product-view";
const TOAST_DURATION_MS = 6_000;

let openProductId: string | undefined;

export function findProduct(productId: string): HTMLElement | undefined {
  const element = document.getElementById(productId);
  return element?.matches(".product") ? element : undefined;
}

export function findOpenProduct(): HTMLElement | undefined {
  return openProductId ? findProduct(openProductId) : undefined;
}

export function getProductName(product: HTMLElement): string {
  return findElement("h3", product)?.textContent ?? "";
}

/** Copies the product's text from the list, so the view needs no request. */
function renderDetails(product: HTMLElement): void {
  const details = findElement(".details", product.cloneNode(true) as HTMLElement);
  if (!details) return;
  const nameNodes = findElement("h3 a", details)?.childNodes ?? [];
  findElement("h3", details)?.replaceWith(
    createElement("h2", { id: `${SHEET_ID}-title` }, ...nameNodes),
  );
  findElement("#product-details")?.replaceChildren(details);
}

/** Rebuilds the gallery only if its media changed, so a poll does not reset the 3D viewer. */
function renderGallery(product: HTMLElement | undefined): void {
  const gallery = findElement("#gallery");
  const media = product?.dataset.media ?? "";
  if (!gallery || gallery.dataset.media === media) return;
  gallery.dataset.media = media;
  gallery.replaceChildren();
  if (!product || !media) return;
  const thumbUrl = findElement(".photo", product)?.getAttribute("src");
  const items = (JSON.parse(media) as Partial<GalleryItem>[]).map(
    (item) => ({ thumbUrl, ...item }) as GalleryItem,
  );
  gallery.append(...createGallery(items, { id: product.id, name: getProductName(product) }));
}

/** Returns false if the product is not on the page or the age gate covers it. */
function renderProduct(productId: string): boolean {
  const product = findProduct(productId);
  if (!product || isAgeRestricted(product)) return false;
  renderDetails(product);
  renderGallery(product);
  return true;
}

/** Opens the product's view, and returns whether it could. */
export function openProductView(productId: string): boolean {
  if (productId === openProductId) return true;
  if (!renderProduct(productId)) return false;
  openProductId = productId;
  openSheet(SHEET_ID);
  emitPageEvent("productOpened", { productId });
  return true;
}

export function closeProductView(): void {
  if (!openProductId) return;
  openProductId = undefined;
  closeSheet(SHEET_ID);
  renderGallery(undefined);
  emitPageEvent("productClosed");
}

export function reportUnavailableProduct(): void {
  showToast("unavailable", getPageData().messages.unavailable);
  setTimeout(hideToast, TOAST_DURATION_MS, "unavailable");
}

export function startProductView(): void {
  delegateEvent("click", ".product", (product, event) => {
    event.preventDefault();
    openProductView(product.id);
  });
  delegateEvent("close", `#${SHEET_ID}:not([open])`, closeProductView);
  addPageListener("pageRendered", () => {
    if (!openProductId || renderProduct(openProductId)) return;
    closeProductView();
    reportUnavailableProduct();
  });
}
