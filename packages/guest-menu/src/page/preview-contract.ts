import type { Language } from "@cloche/domain";

/** The JSON that the preview page passes to the WebView's `onMessage`. */
export type PreviewMessage =
  | { type: "ready" }
  | { type: "languageSelected"; lang: Language }
  | { type: "imageRequested"; url: string };
