/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";
import { createPageCss } from "../design/page-css";
import type { PageContext } from "../page/page-context";
import type { PageMetadata } from "../page/page-metadata";

interface HeadProps {
  context: PageContext;
  metadata: PageMetadata;
}

export function Head({ context, metadata }: HeadProps): VNode {
  const { title, description, url, imageUrl } = metadata;
  const { logoUrl } = context.design;
  return (
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width,initial-scale=1" />
      <title>{title}</title>
      {/* An empty icon stops the browser from requesting /favicon.ico. */}
      <link rel="icon" href={logoUrl ? context.assets.getMediaUrl(logoUrl, "narrow") : "data:,"} />
      {!metadata.isIndexed && <meta name="robots" content="noindex" />}
      {description && <meta name="description" content={description} />}
      <meta property="og:type" content="website" />
      <meta property="og:title" content={title} />
      {description && <meta property="og:description" content={description} />}
      {url && <meta property="og:url" content={url} />}
      {imageUrl && <meta property="og:image" content={imageUrl} />}
      <style id="page-css" dangerouslySetInnerHTML={{ __html: createPageCss(context) }} />
      <noscript>
        <style>{".needs-script{display:none}"}</style>
      </noscript>
    </head>
  );
}
