import type { GalleryItem, GalleryPhoto } from "../page/page-contract";
import { centerInScroller, createElement, markCurrent } from "./dom";
import { createModelSlide, type ProductLabel } from "./model-slide";
import { getPageData } from "./page-data";

function setBackgroundImage(element: HTMLElement, url: string): void {
  element.style.backgroundImage = `url(${JSON.stringify(url)})`;
}

/** The cached thumbnail shows until the full photo has loaded, and without a connection. */
function createPhotoSlide(photo: GalleryPhoto, product: ProductLabel): HTMLElement {
  const image = createElement("img", { loading: "lazy", src: photo.url, alt: product.name });
  image.onerror = () => {
    image.remove();
  };
  const slide = createElement("figure", {}, image);
  setBackgroundImage(slide, photo.thumbUrl);
  return slide;
}

function createThumbnail(item: GalleryItem, label: string): HTMLElement {
  const thumbnail =
    "modelUrl" in item
      ? createElement("button", {}, createElement("span", { class: "count" }, "3D"))
      : createElement("button", { "aria-label": label });
  setBackgroundImage(thumbnail, item.thumbUrl);
  return thumbnail;
}

/** Returns the slides for `items`, followed by their thumbnails if there are several. */
export function createGallery(items: GalleryItem[], product: ProductLabel): HTMLElement[] {
  const scroller = createElement("div", {
    class: "slides scroller",
    role: "group",
    "aria-label": getPageData().messages.gallery,
  });
  const thumbnails = items.map((item, index) => {
    const slide =
      "modelUrl" in item ? createModelSlide(item, product) : createPhotoSlide(item, product);
    scroller.append(slide);
    const thumbnail = createThumbnail(item, `${product.name} ${String(index + 1)}`);
    thumbnail.onclick = () => {
      centerInScroller(slide);
    };
    return thumbnail;
  });
  if (items.length === 1) return [scroller];

  scroller.tabIndex = 0;
  scroller.onscroll = () => {
    const index = Math.round(Math.abs(scroller.scrollLeft) / scroller.clientWidth);
    markCurrent(thumbnails, thumbnails[index]);
  };
  markCurrent(thumbnails, thumbnails[0]);
  return [scroller, createElement("div", { class: "thumbnails" }, ...thumbnails)];
}
