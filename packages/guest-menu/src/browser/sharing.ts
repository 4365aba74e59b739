import { QUERY_PARAMETERS } from "../page/page-contract";
import { delegateEvent, setText } from "./dom";
import { getPageData } from "./page-data";
import { addPageListener } from "./page-events";
import { addQueryParameter } from "./page-url";
import { findOpenProduct, getProductName } from "./product-view";

/** Shares the venue's URL, not the table's, and leaves the language to the recipient's browser. */
async function shareProduct(product: HTMLElement): Promise<void> {
  const { venueUrl, messages } = getPageData();
  const url = addQueryParameter(venueUrl, QUERY_PARAMETERS.productId, product.id).href;
  if ("share" in Navigator.prototype) {
    await navigator.share({ title: getProductName(product), url });
    return;
  }
  try {
    await navigator.clipboard.writeText(url);
    setText("#share span", messages.linkCopied);
  } catch {
    // Plain HTTP has no clipboard API, and some web views deny it.
    prompt(messages.share, url);
  }
}

export function startSharing(): void {
  addPageListener("productOpened", () => {
    setText("#share span", getPageData().messages.share);
  });
  delegateEvent("click", "#share", () => {
    const product = findOpenProduct();
    // Dismissing the share sheet rejects the promise.
    if (product) shareProduct(product).catch(() => undefined);
  });
}
