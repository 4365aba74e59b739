import type { ImportDraft } from "@cloche/domain";
import { groupBy } from "../collections";
import { createDraft } from "../create-draft";
import { isMenu } from "../is-menu";
import { extractMenu } from "../layout/extract-menu";
import type { TextRun } from "../layout/text-run";
import { MenuImportError } from "../menu-import-error";
import { countPriced, type ParsedCategory } from "../parsed-menu";
import { extractEmbeddedMenu } from "../structured/embedded-data";
import { readMicrodata } from "../structured/microdata";
import { extractSchemaOrgMenu } from "../structured/schema-org";
import { readEmbeddedData, readSchemaOrgData } from "../structured/script-data";
import { resolveWebUrl } from "../web-url";
import { getText, loadDocument, type HtmlDocument } from "./dom";
import { flattenHtml } from "./flatten-html";
import { indexLargeRenditions } from "./images";
import { removeMenuCopies } from "./menu-copies";
import { mergeMenus } from "./merge-menus";
import { getTextLength, hasOtherPurpose, listMenuTitles } from "./page-purpose";
import { suggestUrls } from "./suggest-urls";

export interface HtmlMenuOptions {
  /** The page's address after redirects. */
  url: string;
  /** The charset in the `Content-Type` header. */
  charset?: string;
  venueCurrency?: string;
}

/** With fewer priced products than this in its markup, a page may hold the rest as data. */
const SPARSE_MARKUP_PRODUCT_COUNT = 15;
const MAX_EXTRA_COUNT = 5;
/** A page with scripts and less text than this is built by them. */
const SCRIPTED_PAGE_TEXT_LENGTH = 200;

function selectMenu(
  { root, elements }: HtmlDocument,
  runs: readonly TextRun[],
  isTitledMenu: boolean,
  venueCurrency: string | undefined,
): ParsedCategory[] {
  const markup = extractMenu(runs, isTitledMenu);
  const scripts = elements.filter((element) => element.name === "script");
  const jsonLd = extractSchemaOrgMenu(readSchemaOrgData(scripts));
  const hasMicrodata = elements.some((element) => element.attribs.itemtype?.endsWith("MenuItem"));
  const structured =
    jsonLd.length > 0 || !hasMicrodata ? jsonLd : extractSchemaOrgMenu([readMicrodata(root)]);
  const categories = structured.length > 0 ? mergeMenus(structured, markup) : markup;
  const pricedCount = countPriced(categories);
  if (pricedCount >= SPARSE_MARKUP_PRODUCT_COUNT) return categories;
  const embedded = extractEmbeddedMenu(readEmbeddedData(elements), venueCurrency);
  // A few products in the data of a page with its own content are a cart's extras or offers.
  const minCount = getTextLength(runs) > SCRIPTED_PAGE_TEXT_LENGTH ? MAX_EXTRA_COUNT : 0;
  return countPriced(embedded) > Math.max(minCount, pricedCount * 2) &&
    isMenu(embedded, isTitledMenu)
    ? embedded
    : categories;
}

/** Reads the menu in a web page without running its scripts. Throws `MenuImportError` if it has none. */
export function parseHtmlMenu(bytes: Uint8Array, options: HtmlMenuOptions): ImportDraft {
  const document = loadDocument(bytes, options.charset);
  const elementsByTag = groupBy(document.elements, (element) => element.name);
  const [html, title, base] = ["html", "title", "base"].map((tag) => elementsByTag.get(tag)?.[0]);
  const scripts = elementsByTag.get("script") ?? [];
  const pageUrl = new URL(options.url);
  const baseUrl = resolveWebUrl(base?.attribs.href ?? "", pageUrl) ?? pageUrl;
  const suggestedUrls = suggestUrls(document.elements, pageUrl, baseUrl);

  const runs = flattenHtml(document);
  const outline = {
    title: title ? getText(title) : "",
    url: pageUrl,
    runs,
    elements: document.elements,
    linksToMenu: suggestedUrls.length > 0,
  };
  const isTitledMenu = listMenuTitles(outline).length > 0;
  const categories = selectMenu(document, runs, isTitledMenu, options.venueCurrency);
  const draft = createDraft(categories, {
    baseUrl,
    largeImageUrls: indexLargeRenditions(document.elements),
    languageTag: html?.attribs.lang,
    venueCurrency: options.venueCurrency,
  });
  if (draft.categories.length > 0 && !hasOtherPurpose(outline, categories))
    return { ...draft, categories: removeMenuCopies(draft.categories), suggestedUrls };

  const isScripted =
    scripts.length > 0 && getTextLength(runs) < SCRIPTED_PAGE_TEXT_LENGTH && !outline.linksToMenu;
  throw new MenuImportError(
    isScripted ? "script_rendered" : "no_items",
    "The page lists no products",
    { suggestedUrls },
  );
}
