import { isTag, type Element } from "domhandler";
import { findMaxBy } from "../collections";
import { listElements } from "./dom";

/** Lazy loaders keep the real address in such an attribute, and a placeholder in `src`. */
const LAZY_SOURCE_ATTRIBUTE =
  /^(?!.*(?:hover|fallback|error|default|srcset)).*-(?:src(?:lazy)?|original|lazy(?:load)?)$/;
const LAZY_BACKGROUND_ATTRIBUTE =
  /^data-.*(?:bg|background)|^data-(?:original|src|image|img|photo)$/;
const BACKGROUND_URL = /(?:background|--)[^;]*?url\(\s*(?:"([^"]+)"|'([^']+)'|([^)]+))/;
const PHOTO_FILE = /\.(?:jpe?g|png|webp|avif)(?:$|\?)/i;
const NON_PHOTO_URL =
  /^data:|\.svg(?:$|\?)|(?:^|[/_.-])(?:icons?|logo|spacer|blank|placeholder|no[-_]?(?:image|photo)|coming[-_]?soon|divider|(?:pre)?loader)[/_.\d-]/i;
const MAX_ICON_SIZE = 40;

function findSrcset({ attribs }: Element): string | undefined {
  return findLazyPhoto(attribs, /-srcset/) ?? findLazyPhoto(attribs, /^srcset$/);
}

/** Returns the largest candidate in the `srcset` of `element`, or of its `picture`. */
function findLargestCandidate(element: Element): string | undefined {
  const { parent } = element;
  const sources = parent && isTag(parent) && parent.name === "picture" ? listElements(parent) : [];
  const srcset = findSrcset(element) ?? sources.map(findSrcset).findLast(Boolean);
  const candidates = srcset
    ?.split(/(?<=\d[wx]),|, /)
    .map((candidate) => candidate.trim().split(/\s+/));
  return findMaxBy(candidates ?? [], ([, descriptor = "1x"]) => parseFloat(descriptor))?.[0];
}

/** Returns the address of the full-size photo that a thumbnail links to. */
function findLinkedPhoto(element: Element): string | undefined {
  const link = [element, element.parent, element.parent?.parent].find(
    (node): node is Element => !!node && isTag(node) && node.name === "a",
  );
  const href = link?.attribs.href;
  return href && PHOTO_FILE.test(href) ? href : undefined;
}

function findLazyPhoto(attribs: Element["attribs"], namePattern: RegExp): string | undefined {
  for (const name in attribs) {
    if (namePattern.test(name) && /^(?!data:).*\.[a-z]/i.test(attribs[name] ?? ""))
      return attribs[name];
  }
  return undefined;
}

function findDisplayedImage(element: Element): string | undefined {
  const { name, attribs } = element;
  if (name !== "img") {
    const match = attribs.style?.includes("url(") ? BACKGROUND_URL.exec(attribs.style) : null;
    if (match) return match[1] ?? match[2] ?? match[3];
    return findLazyPhoto(attribs, LAZY_BACKGROUND_ATTRIBUTE);
  }
  if (Number(attribs.width || NaN) <= MAX_ICON_SIZE) return undefined;
  const sources = [attribs["data-src"], findLazyPhoto(attribs, LAZY_SOURCE_ATTRIBUTE), attribs.src];
  return sources.find((url) => url && !NON_PHOTO_URL.test(url)) ?? findLargestCandidate(element);
}

/** Returns the address of the photo that `element` shows, as written in the page. */
export function findPhotoUrl(element: Element): string | null {
  const url = findDisplayedImage(element)?.trim();
  return url && !NON_PHOTO_URL.test(url) ? url : null;
}

/** Maps each displayed photo to the larger rendition that the page links to or lists in `srcset`. */
export function indexLargeRenditions(elements: readonly Element[]): Map<string, string> {
  const largeUrls = new Map<string, string>();
  for (const element of elements) {
    const url = findPhotoUrl(element);
    const largeUrl = url && (findLinkedPhoto(element) ?? findLargestCandidate(element));
    if (largeUrl) largeUrls.set(url, largeUrl);
  }
  return largeUrls;
}
