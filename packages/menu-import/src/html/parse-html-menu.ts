import type { ImportDraft } from "@cloche/domain";
import { groupBy } from "../collections";
import { createDraft } from "../create-draft";
import { extractMenu } from "../layout/extract-menu";
import { HEADING_PROMINENCE, type TextRun } from "../layout/text-run";
import { MENU_WORD } from "../layout/vocabulary";
import { MenuImportError } from "../menu-import-error";
import { appendProduct, listProducts, type ParsedCategory } from "../parsed-menu";
import { extractEmbeddedMenu } from "../structured/embedded-data";
import { readMicrodata } from "../structured/microdata";
import { extractSchemaOrgMenu } from "../structured/schema-org";
import { readEmbeddedData, readJsonLd } from "../structured/script-data";
import { resolveWebUrl } from "../web-url";
import { getText, loadDocument, type HtmlDocument } from "./dom";
import { flattenHtml } from "./flatten-html";
import { suggestUrls } from "./suggest-urls";
import { isMenu } from "../is-menu";

export interface HtmlMenuOptions {
  /** The page's address after redirects. */
  url: string;
  /** The charset in the `Content-Type` header. */
  charset?: string;
  venueCurrency?: string;
}

/** With fewer priced products than this in its markup, a page may hold the rest as data. */
const SPARSE_MARKUP_PRODUCT_COUNT = 15;
/** A page with scripts and less text than this is built by them. */
const SCRIPTED_PAGE_TEXT_LENGTH = 200;

function countPriced(categories: readonly ParsedCategory[]): number {
  return listProducts(categories).filter((product) => product.prices.length > 0).length;
}

/** Adds what the markup shows and structured data omits: photos, descriptions and subcategories. */
function fillFromMarkup(
  structured: readonly ParsedCategory[],
  markup: readonly ParsedCategory[],
): ParsedCategory[] {
  const shownByName = groupBy(
    markup.flatMap(({ name, products }) =>
      products.map((product, index) => ({ ...product, heading: index === 0 ? name : "" })),
    ),
    (product) => product.name,
  );
  const categories: ParsedCategory[] = [];
  for (const section of structured) {
    let categoryName = section.name;
    for (const product of section.products) {
      const shown = shownByName.get(product.name)?.shift();
      if (shown?.heading && (markup.length > 1 || !categoryName)) categoryName = shown.heading;
      appendProduct(categories, categoryName, {
        ...product,
        description: product.description || (shown?.description ?? ""),
        prices: product.prices.length > 0 ? product.prices : (shown?.prices ?? []),
        imageUrl: product.imageUrl ?? shown?.imageUrl ?? null,
      });
    }
  }
  return categories;
}

/** Prefers structured data, unless it lists only a selection of what the markup shows. */
function selectMenu(
  { root, elements }: HtmlDocument,
  markup: ParsedCategory[],
  isTitledMenu: boolean,
): ParsedCategory[] {
  const scripts = elements.filter((element) => element.name === "script");
  const shownCount = new Set(listProducts(markup).map((product) => product.name)).size;
  const isComplete = (categories: ParsedCategory[]): boolean =>
    listProducts(categories).length > shownCount * 0.85;

  const jsonLd = extractSchemaOrgMenu(readJsonLd(scripts));
  if (isComplete(jsonLd)) return fillFromMarkup(jsonLd, markup);
  const microdata = extractSchemaOrgMenu([readMicrodata(root)]);
  if (isComplete(microdata)) return fillFromMarkup(microdata, markup);
  if (countPriced(markup) >= SPARSE_MARKUP_PRODUCT_COUNT) return markup;
  const embedded = extractEmbeddedMenu(readEmbeddedData(scripts));
  return countPriced(embedded) > countPriced(markup) * 2 && isMenu(embedded, isTitledMenu)
    ? embedded
    : markup;
}

function hasMenuTitle(title: string, pageUrl: URL, runs: readonly TextRun[]): boolean {
  const headings = runs.filter((run) => run.prominence >= HEADING_PROMINENCE).slice(0, 2);
  return MENU_WORD.test([title, pageUrl.pathname, ...headings.map((run) => run.text)].join(" "));
}

/** Reads the menu in a web page without running its scripts. Throws `MenuImportError` if it has none. */
export function parseHtmlMenu(bytes: Uint8Array, options: HtmlMenuOptions): ImportDraft {
  const document = loadDocument(bytes, options.charset);
  const [html, title, base, script] = ["html", "title", "base", "script"].map((name) =>
    document.elements.find((element) => element.name === name),
  );
  const pageUrl = new URL(options.url);
  const baseUrl = resolveWebUrl(base?.attribs.href ?? "", pageUrl) ?? pageUrl;
  const suggestedUrls = suggestUrls(document.elements, pageUrl, baseUrl);

  const runs = flattenHtml(document);
  const isTitledMenu = hasMenuTitle(title ? getText(title) : "", pageUrl, runs);
  const categories = selectMenu(document, extractMenu(runs, isTitledMenu), isTitledMenu);
  const draft = createDraft(categories, {
    baseUrl,
    languageTag: html?.attribs.lang,
    venueCurrency: options.venueCurrency,
  });
  if (draft.categories.length > 0) return { ...draft, suggestedUrls };

  const textLength = runs.reduce((sum, run) => sum + run.text.length, 0);
  const isScripted = script && textLength < SCRIPTED_PAGE_TEXT_LENGTH && suggestedUrls.length === 0;
  throw new MenuImportError(
    isScripted ? "script_rendered" : "no_items",
    "The page lists no products",
    { suggestedUrls },
  );
}
