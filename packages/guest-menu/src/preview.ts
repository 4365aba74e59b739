/** The app's live preview: the guest page's own renderer with embedded fonts and no polling. */
import type { Language, MenuSnapshot } from "@cloche/domain";
import fonts from "../generated/fonts.json";
import { VIEWER_URL } from "./asset-urls";
import type { ColorScheme } from "./design/theme";
import type { GuestVenue } from "./page/page-context";
import { renderGuestPage } from "./render-guest-page";

export interface PreviewOptions {
  venue: GuestVenue;
  snapshot: MenuSnapshot;
  language: Language;
  now: Date;
  colorScheme: ColorScheme;
}

export type { PreviewMessage } from "./page/preview-contract";
export { getPreviewPage, PREVIEW_PAGE_SIZE, type PreviewPage } from "./page/preview-pages";

const FONT_FILES: Record<string, string> = fonts;

/** Renders `snapshot` as guests would see it at `now` if it were published. */
export function renderPreviewPage(options: PreviewOptions): string {
  const { snapshot, colorScheme } = options;
  return renderGuestPage({
    ...options,
    snapshot: { ...snapshot, menu: { ...snapshot.menu, published: true } },
    preview: { colorScheme },
    assets: {
      viewerUrl: VIEWER_URL,
      getFontUrl: (fileName) => `data:font/woff2;base64,${FONT_FILES[fileName]}`,
      getMediaUrl: (url) => url,
    },
  });
}

/** Returns a script for `injectJavaScript` that shows `html` and keeps the scroll position. */
export function createPreviewUpdateScript(html: string): string {
  return `window.clochePreview.update(${JSON.stringify(html)}); true;`;
}

/** Returns a script for `injectJavaScript` that opens a product's view. */
export function createOpenProductScript(productId: string): string {
  return `window.clochePreview.openProduct(${JSON.stringify(productId)}); true;`;
}

/** Returns a script for `injectJavaScript` that answers the page's `imageRequested` message. */
export function createAddImageScript(url: string, dataUrl: string): string {
  return `window.clochePreview.addImage(${JSON.stringify(url)}, ${JSON.stringify(dataUrl)}); true;`;
}
