/** The app's live preview: the guest page's own renderer with embedded fonts and no requests. */
import type { Language, MenuSnapshot } from "@cloche/domain";
import fonts from "../generated/fonts.json";
import { VIEWER_URL } from "./asset-urls";
import type { ColorScheme } from "./design/theme";
import type { AssetUrls, GuestVenue } from "./page/page-context";
import { renderGuestPage } from "./render-guest-page";

export interface PreviewOptions {
  venue: GuestVenue;
  snapshot: MenuSnapshot;
  language: Language;
  now: Date;
  colorScheme: ColorScheme;
  /** Maps a media URL to a data URL, for offline use. By default the URL is loaded as it is. */
  getMediaUrl?: AssetUrls["getMediaUrl"];
}

/** The JSON that the page passes to the WebView's `onMessage` when a language link is tapped. */
export interface PreviewMessage {
  lang: Language;
}

const FONT_FILES: Record<string, string> = fonts;

/** Renders `snapshot` as guests would see it at `now` if it were published. */
export function renderPreviewPage(options: PreviewOptions): string {
  const { snapshot, colorScheme, getMediaUrl = (url: string): string => url } = options;
  return renderGuestPage({
    ...options,
    snapshot: { ...snapshot, menu: { ...snapshot.menu, published: true } },
    preview: { colorScheme },
    assets: {
      viewerUrl: VIEWER_URL,
      getFontUrl: (fileName) => `data:font/woff2;base64,${FONT_FILES[fileName]}`,
      getMediaUrl,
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
