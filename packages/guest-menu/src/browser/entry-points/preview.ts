/** The script of the app's live preview: it neither polls, sends events nor navigates. */
import type { Language } from "@cloche/domain";
import { setCurrentTime } from "../clock";
import { delegateEvent } from "../dom";
import { getPageData } from "../page-data";
import { addPageListener } from "../page-events";
import { parsePage, updatePage } from "../page-update";
import { addImage, resolveImages, startPreviewImages } from "../preview-images";
import { postPreviewMessage } from "../preview-messages";
import { openProductView } from "../product-view";
import { startMenu } from "../start-menu";
import { disableStorage } from "../storage";

function updatePreview(html: string): void {
  const nextPage = parsePage(html);
  resolveImages(nextPage);
  updatePage(nextPage);
}

function preventNavigation(_element: HTMLElement, event: Event): void {
  event.preventDefault();
}

// Called by the scripts of preview.ts at the package root.
Object.assign(window, {
  clochePreview: { update: updatePreview, openProduct: openProductView, addImage },
});

disableStorage();
addPageListener("pageRendered", () => {
  setCurrentTime(getPageData().previewTime ?? Date.now());
});
// Android's WebView allows a navigation that a busy app has not refused within 250 ms.
delegateEvent("click", "a[href]", preventNavigation);
delegateEvent("submit", "form:not([method=dialog])", preventNavigation);
delegateEvent("click", "[data-switch][lang]", (link) => {
  postPreviewMessage({ type: "languageSelected", lang: link.lang as Language });
});
startMenu();
startPreviewImages();
postPreviewMessage({ type: "ready" });
