/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { h } from "preact";
import { renderToString } from "preact-render-to-string";
import { VIEWER_URL } from "./asset-urls";
import { VIEWER_ATTRIBUTES } from "./page/viewer-attributes";

export interface ModelPageOptions {
  modelUrl: string;
  /** Read by screen readers. */
  label: string;
}

/** What the page passes to the WebView's `onMessage`. */
export type ModelPageMessage = "loaded" | "failed";

const PAGE_CSS = "html,body,model-viewer{width:100%;height:100%;margin:0;background:none}";

const PAGE_SCRIPT = `
const postStatus = (message) => window.ReactNativeWebView.postMessage(message);
const viewer = document.querySelector("model-viewer");
viewer.addEventListener("load", () => postStatus("loaded"));
viewer.addEventListener("error", () => postStatus("failed"));
if (!document.createElement("canvas").getContext("webgl2")) postStatus("failed");
else import(${JSON.stringify(VIEWER_URL)}).catch(() => postStatus("failed"));`;

/**
 * Returns a transparent page with one rotatable model, for the app's WebView. Its `baseUrl` must
 * be the origin of `modelUrl`, which also serves the viewer's script.
 */
export function renderModelPage({ modelUrl, label }: ModelPageOptions): string {
  const html = renderToString(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <style>{PAGE_CSS}</style>
      </head>
      <body>
        {h("model-viewer", { ...VIEWER_ATTRIBUTES, src: modelUrl, alt: label })}
        <script type="module" dangerouslySetInnerHTML={{ __html: PAGE_SCRIPT }} />
      </body>
    </html>,
  );
  return `<!doctype html>${html}`;
}
