import { isTag, type Element } from "domhandler";
import { findMaxBy } from "../collections";
import { listElements } from "./dom";

/** Lazy loaders keep the real address in such an attribute, and a placeholder in `src`. */
const LAZY_ATTRIBUTE =
  /^(?!.*(?:hover|fallback|error|default)).+-(?:src(?:lazy)?|original|lazy(?:load)?|url)$/;
const LAZY_BACKGROUND_ATTRIBUTE =
  /^data-.*(?:bg|background)|^data-(?:original|src|image|img|photo)$/;
const BACKGROUND_URL = /(?:background|--)[^;]*?url\(\s*(?:"([^"]+)"|'([^']+)'|([^)]+))/;
const PHOTO_FILE = /\.(?:jpe?g|png|webp|avif)(?:$|\?)/i;
const NON_PHOTO_URL =
  /^data:|\.svg(?:$|\?)|\b(?:icons?|placeholder)\/|(?:^|[/_.-])(?:icons?|logo|spacer|blank|placeholder|no[-_]?(?:image|photo)|coming[-_]?soon|divider|(?:pre)?loader)[_.\d-][^/]*$/i;
const MAX_ICON_SIZE = 40;

/** Returns the largest candidate in a `srcset`, or a plain address unchanged. */
function getLargestCandidate(srcset: string): string {
  const candidates = srcset
    .split(/(?<=\d[wx]),|, /)
    .map((candidate) => candidate.trim().split(/\s+(?=[\d.]+[wx]$)/));
  return findMaxBy(candidates, ([, descriptor = "1x"]) => parseFloat(descriptor))?.[0] ?? "";
}

function findInAttributes({ attribs }: Element, namePattern: RegExp): string | undefined {
  for (const name in attribs) {
    const value = namePattern.test(name) ? (attribs[name] ?? "") : "";
    if (/\/|\.[a-z]/i.test(value) && !NON_PHOTO_URL.test(value))
      return name.includes("set") ? getLargestCandidate(value) : value.trim();
  }
  return undefined;
}

/** Returns the largest candidate in the `srcset` of `element`, or of its `picture`. */
function findInSrcset(element: Element): string | undefined {
  const { parent } = element;
  const sources =
    parent && isTag(parent) && parent.name === "picture" ? listElements(parent) : [element];
  return sources.map((source) => findInAttributes(source, /srcset/)).findLast(Boolean);
}

/** Returns the address of the full-size photo that `element`, or a link around it, opens. */
function findLinkedPhoto(element: Element): string | undefined {
  const link = [element, element.parent, element.parent?.parent].find(
    (node): node is Element => !!node && isTag(node) && node.name === "a",
  );
  const href = link?.attribs.href;
  return href && PHOTO_FILE.test(href) ? href : undefined;
}

/** Returns the address of the photo that `element` shows or, without a thumbnail, links to. */
export function findPhotoUrl(element: Element): string | undefined {
  const { name, attribs } = element;
  if (name === "img") {
    if (Number(attribs.width || NaN) <= MAX_ICON_SIZE) return undefined;
    return (
      findInAttributes(element, /^data-src$/) ??
      findInAttributes(element, LAZY_ATTRIBUTE) ??
      findInAttributes(element, /^src$/) ??
      findInSrcset(element)
    );
  }
  const match = attribs.style?.includes("url(") ? BACKGROUND_URL.exec(attribs.style) : null;
  const background = (match?.[1] ?? match?.[2] ?? match?.[3])?.trim();
  if (background && !NON_PHOTO_URL.test(background)) return background;
  const linkedPhoto = name === "a" && findLinkedPhoto(element);
  if (
    linkedPhoto &&
    !listElements(element).some((child) => child.name !== "a" && findPhotoUrl(child))
  )
    return linkedPhoto;
  return findInAttributes(element, LAZY_BACKGROUND_ATTRIBUTE);
}

/** Maps each displayed photo to the larger rendition that the page links to or lists in `srcset`. */
export function indexLargeRenditions(elements: readonly Element[]): Map<string, string> {
  const largeUrls = new Map<string, string>();
  for (const element of elements) {
    const url = findPhotoUrl(element);
    const largeUrl =
      url &&
      (findLinkedPhoto(element) ??
        findInSrcset(element) ??
        findInAttributes(element, /^data-(?:original|large|full|zoom)/));
    if (largeUrl) largeUrls.set(url, largeUrl);
  }
  return largeUrls;
}
