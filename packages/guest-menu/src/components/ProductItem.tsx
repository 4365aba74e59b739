/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { getLocalizedText } from "@cloche/domain";
import type { VNode } from "preact";
import { findCoverMedia } from "../page/menu-content";
import type { GalleryItem } from "../page/page-contract";
import { getText } from "../page/venue-text";
import { ProductDetails, type ProductProps } from "./ProductDetails";

/** Models come first, so the product view opens on the viewer. */
function listGalleryItems({ context: { assets }, product }: ProductProps): Partial<GalleryItem>[] {
  const { media } = product;
  const coverMedia = findCoverMedia(product);
  const models = media
    .filter(({ kind }) => kind === "model")
    .map((model) => ({
      thumbUrl: assets.getMediaUrl(model.thumbUrl),
      modelUrl: assets.getMediaUrl(model.url),
      usdzUrl: model.usdzUrl && assets.getMediaUrl(model.usdzUrl),
      isTrueSize: model.isTrueSize,
    }));
  const photos = media
    .filter(({ kind }) => kind === "photo")
    .map((photo) => ({
      thumbUrl: photo === coverMedia ? undefined : assets.getMediaUrl(photo.thumbUrl),
      url: assets.getMediaUrl(photo.url),
    }));
  return [...models, ...photos];
}

function Photo({ context: { assets, design }, product }: ProductProps): VNode | null {
  const media = findCoverMedia(product);
  if (!media) return null;
  const isWide = design.layout === "cards" && media.kind === "photo";
  const url = isWide ? assets.getMediaUrl(media.url, "wide") : assets.getMediaUrl(media.thumbUrl);
  return (
    <img
      class={media.kind === "model" ? "photo is-poster" : "photo"}
      loading="lazy"
      alt=""
      src={url}
    />
  );
}

/** The `data-` attributes are all that the browser script knows about a product. */
export function ProductItem(props: ProductProps): VNode {
  const { context, product } = props;
  const galleryItems = listGalleryItems(props);
  const venueName = getLocalizedText(product.names, context.defaultLanguage);
  return (
    <li
      class={product.isSoldOut ? "product is-sold-out" : "product"}
      id={product.id}
      hidden={product.isAgeGated}
      data-age-gated={product.isAgeGated || undefined}
      data-vegan={product.vegan || undefined}
      data-gluten-free={product.glutenFree || undefined}
      data-allergens={product.allergens?.join(" ")}
      data-venue-name={venueName === getText(product.names, context) ? undefined : venueName}
      data-media={galleryItems.length > 0 ? JSON.stringify(galleryItems) : undefined}
    >
      <Photo {...props} />
      <ProductDetails {...props} />
    </li>
  );
}
