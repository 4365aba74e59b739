import { IMPORT_LIMITS } from "@cloche/domain";
import type { Element } from "domhandler";
import { CATEGORY_WORD, MENU_WORD } from "../layout/vocabulary";
import { resolveWebUrl } from "../web-url";
import { getShortText } from "./dom";

const LINK_ATTRIBUTES = new Map([
  ["a", "href"],
  ["iframe", "src"],
  ["frame", "src"],
  ["embed", "src"],
  ["object", "data"],
]);
const OTHER_FILE = /\.(?:jpe?g|png|gif|webp|svg|docx?|zip|mp4)$/i;
const PAGE_NUMBER = /(?:\bpage\/|[?&-]paged?=)(?!1\b)\d+\/?$/;
const MAX_LINK_TEXT_LENGTH = 40;

/** Returns the address that a `meta` element redirects to. */
function findRefreshTarget({ attribs }: Element): string | undefined {
  if (attribs["http-equiv"]?.toLowerCase() !== "refresh") return undefined;
  return /url ?= ?['"]?([^'"]+)/i.exec(attribs.content ?? "")?.[1];
}

function getPageKey(url: URL): string {
  return url.pathname.replace(/\/(?:index\.\w+)?$/, "") + url.search;
}

function isSameSite(url: URL, pageUrl: URL): boolean {
  return `.${url.hostname}`.endsWith(`.${pageUrl.hostname.replace(/^www\./, "")}`);
}

/**
 * Lists the site's other menu pages, this list's further pages, the page that this one redirects to,
 * and menu PDFs on any host, since builders serve files from a CDN.
 */
export function suggestUrls(elements: readonly Element[], pageUrl: URL, baseUrl: URL): string[] {
  const urlsByKey = new Map<string, string>();
  for (const element of elements) {
    const attribute = LINK_ATTRIBUTES.get(element.name);
    const href = attribute ? element.attribs[attribute] : findRefreshTarget(element);
    if (!href || href.startsWith("#") || element.attribs.hreflang) continue;
    const text = getShortText(element, MAX_LINK_TEXT_LENGTH);
    const fileName = /([^/?#]*)\/?(?:[?#]|$)/.exec(href.slice(0, 300))?.[1] ?? "";
    const isPdf = /\.pdf$/i.test(fileName);
    const namesMenu =
      MENU_WORD.test(`${text} ${fileName.replaceAll("_", " ")}`) || CATEGORY_WORD.test(text);
    const url =
      !attribute || namesMenu || isPdf || PAGE_NUMBER.test(href)
        ? resolveWebUrl(href, baseUrl)
        : null;
    if (!url || OTHER_FILE.test(url.pathname)) continue;
    if (!isSameSite(url, pageUrl) && !(isPdf && namesMenu)) continue;
    url.hash = "";
    urlsByKey.set(getPageKey(url), url.href);
  }
  urlsByKey.delete(getPageKey(pageUrl));
  return [...urlsByKey.values()].slice(0, IMPORT_LIMITS.suggestedUrlCount);
}
