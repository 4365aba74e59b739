/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { isRightToLeft } from "@cloche/domain";
import type { VNode } from "preact";
import { renderToString } from "preact-render-to-string";
import generated from "../../generated/page.json";
import versions from "../../generated/versions.json";
import { Head } from "../components/Head";
import { JsonScript } from "../components/JsonScript";
import { Overlay } from "../components/Overlay";
import { selectBrowserMessages } from "./browser-messages";
import type { GuestVenue, PageContext } from "./page-context";
import type { PageData } from "./page-contract";
import type { PageMetadata } from "./page-metadata";

interface DocumentOptions {
  context: PageContext;
  metadata: PageMetadata;
  venue?: GuestVenue;
  menuId?: string;
  isExcerpt?: boolean;
}

/** Wraps `content` in a document with its CSS and script inline, so a page is one request. */
export function renderDocument(options: DocumentOptions, content: VNode): string {
  const { context, metadata, venue } = options;
  const pageData: PageData = {
    scriptVersion: versions.scripts,
    venueId: venue?.id ?? null,
    menuId: options.menuId ?? null,
    venueLanguage: context.defaultLanguage,
    isExcerpt: options.isExcerpt ?? false,
    venueUrl: venue?.url ?? "",
    viewerUrl: context.assets.viewerUrl,
    previewTime: context.preview && context.now.getTime(),
    messages: selectBrowserMessages(context.messages),
  };
  const script = context.preview ? generated.scripts.preview : generated.scripts.guest;
  const html = renderToString(
    <html lang={context.language} dir={isRightToLeft(context.language) ? "rtl" : "ltr"}>
      <Head context={context} metadata={metadata} />
      <body class={`layout-${context.design.layout}`}>
        {content}
        <Overlay context={context} />
        <JsonScript id="page-data" type="application/json" value={pageData} />
        <script id="page-script" dangerouslySetInnerHTML={{ __html: script }} />
      </body>
    </html>,
  );
  return `<!doctype html>${html}`;
}

/** Adds the `etag` that the page's polls send. It is a hash of `html`, so it comes afterwards. */
export function embedEtag(html: string, etag: string): string {
  return html.replace("<body", `<body data-etag='${etag}'`);
}
