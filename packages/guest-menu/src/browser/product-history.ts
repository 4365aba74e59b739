import { QUERY_PARAMETERS } from "../page/page-contract";
import { isAgeAnswered } from "./age-gate";
import { findElement } from "./dom";
import { getPageData } from "./page-data";
import { addPageListener } from "./page-events";
import {
  addQueryParameter,
  getMenuUrl,
  getQueryParameter,
  setMenuUrl,
  showMenuUrl,
} from "./page-url";
import {
  closeProductView,
  findProduct,
  openProductView,
  reportUnavailableProduct,
} from "./product-view";

/** The product of a direct link, until it opens or is found to be unavailable. */
let linkedProductId: string | null = null;

function getUrlProductId(): string | null {
  return getQueryParameter(QUERY_PARAMETERS.productId);
}

function openLinkedProduct(): void {
  if (!linkedProductId) return;
  if (!openProductView(linkedProductId)) {
    if (findProduct(linkedProductId) && !isAgeAnswered()) return;
    reportUnavailableProduct();
  }
  linkedProductId = null;
}

/** Replaces a direct link's history entry with its menu, so Back closes the product view. */
function followDirectLink(): void {
  linkedProductId = getUrlProductId();
  if (!linkedProductId) return;
  const { menuId } = getPageData();
  if (menuId) setMenuUrl(addQueryParameter(getMenuUrl(), QUERY_PARAMETERS.menuId, menuId));
  showMenuUrl();
  findElement("#age-gate")?.scrollIntoView({ block: "nearest" });
  addPageListener("criteriaChanged", openLinkedProduct);
  openLinkedProduct();
}

/** Gives the product view its own URL and history entry. */
export function startProductHistory(): void {
  addPageListener("productOpened", ({ productId }) => {
    if (getUrlProductId() === productId) return;
    const url = addQueryParameter(getMenuUrl(), QUERY_PARAMETERS.productId, productId);
    // Products above can change height while the view is open, so the offset that the browser
    // would restore on Back is stale.
    history.scrollRestoration = "manual";
    history.pushState(null, "", url);
  });
  addPageListener("productClosed", () => {
    if (getUrlProductId()) history.back();
  });
  addEventListener("popstate", () => {
    const productId = getUrlProductId();
    if (productId) {
      openProductView(productId);
    } else {
      closeProductView();
      showMenuUrl();
      // Deferred until this traversal has ended. A later reload restores its offset as usual.
      setTimeout(() => (history.scrollRestoration = "auto"));
    }
  });
  followDirectLink();
}
