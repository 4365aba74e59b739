import type { Element } from "domhandler";
import { getRatio, splitBefore } from "../collections";
import { getFoodRatio } from "../is-menu";
import { HEADING_PROMINENCE, type TextRun } from "../layout/text-run";
import { CATEGORY_WORD, MENU_WORD, OTHER_PAGE_TITLE } from "../layout/vocabulary";
import { listProducts, type ParsedCategory, type ParsedProduct } from "../parsed-menu";
import { getRawText, getShortText } from "./dom";
import { TITLE_PROMINENCE } from "./presentation";

/** What a page shows and says of itself, besides its products. */
export interface PageOutline {
  title: string;
  url: URL;
  runs: readonly TextRun[];
  elements: readonly Element[];
  linksToMenu: boolean;
}

const TITLE_SEPARATOR = / [-–—·&] |[|:/]/;
const MAX_TITLE_WORD_COUNT = 4;
const ARTICLE_TYPE = /"@type" ?: ?\[?\s*"(?:\w*Article|BlogPosting|Recipe)"/;
const MIN_PARAGRAPH_LENGTH = 150;
const MAX_PARAGRAPH_RATIO = 0.35;
const MAX_TEXT_LENGTH_PER_PRODUCT = 200;
const MAX_TEASER_PRODUCT_COUNT = 5;
const MIN_TEASER_PAGE_LENGTH = 1500;
const FULL_MENU_PRODUCT_COUNT = 25;
const MIN_OTHER_PURPOSE_SCORE = 2;

export function getTextLength(runs: readonly TextRun[]): number {
  return runs.reduce((sum, run) => sum + run.text.length, 0);
}

function splitTitles(titles: readonly string[]): string[] {
  return titles.flatMap((title) => title.split(TITLE_SEPARATOR)).map((part) => part.trim());
}

/** Lists the parts of the page's title, path and first headings that name a menu or a category. */
export function listMenuTitles({ title, url, runs }: PageOutline): string[] {
  const headings = runs.filter((run) => run.prominence >= HEADING_PROMINENCE).slice(0, 2);
  return splitTitles([title, url.pathname, ...headings.map((run) => run.text)]).filter(
    (part) => MENU_WORD.test(part) || CATEGORY_WORD.test(part),
  );
}

function isMostlyProse(runs: readonly TextRun[], productCount: number): boolean {
  const lineLengths = splitBefore(runs, (run) => run.startsLine).map(getTextLength);
  const paragraphLength = lineLengths.reduce(
    (sum, length) => (length > MIN_PARAGRAPH_LENGTH ? sum + length : sum),
    0,
  );
  const textLength = getTextLength(runs);
  return (
    textLength > productCount * MAX_TEXT_LENGTH_PER_PRODUCT ||
    paragraphLength > textLength * MAX_PARAGRAPH_RATIO
  );
}

/** Whether the amounts differ more than a menu's prices do, as ratings and counts would. */
function hasScatteredAmounts(categories: readonly ParsedCategory[]): boolean {
  const digitCounts = listProducts(categories)
    .flatMap(({ prices }) => prices[0]?.amountText?.replace(/[.,]\d\d?$|\D/g, "").length ?? [])
    .sort((left, right) => left - right);
  const outlierCount = Math.floor(digitCounts.length * 0.15);
  return (digitCounts.at(-1 - outlierCount) ?? 0) - (digitCounts[outlierCount] ?? 0) > 2;
}

function declaresArticle(element: Element): boolean {
  return element.name === "script" && ARTICLE_TYPE.test(getRawText(element));
}

function isInSidebar(
  { elements, runs }: PageOutline,
  categories: readonly ParsedCategory[],
): boolean {
  // A class such as `has-sidebar` is on an element that holds the whole page.
  const maxLength = getTextLength(runs) * 0.6;
  const sidebarText = elements
    .filter(
      ({ name, attribs }) => name === "aside" || /sidebar/i.test(`${attribs.class} ${attribs.id}`),
    )
    .map((element) => getShortText(element, maxLength))
    .join();
  return getRatio(listProducts(categories), ({ name }) => sidebarText.includes(name)) > 0.7;
}

function hasEvidentPrice({ prices: [price] }: ParsedProduct): boolean {
  return !!price?.currencySymbol || /[.,]\d\d/.test(price?.amountText ?? "");
}

/** Whether a page is an article, a cart or a home page that only mentions the products found in it. */
export function hasOtherPurpose(
  outline: PageOutline,
  categories: readonly ParsedCategory[],
): boolean {
  // "Dinner menu" says what a page is; "Ten ideas for a romantic dinner" does not.
  const hasMenuTitle = listMenuTitles(outline).some(
    (part) => part.split(/[ -]/).length <= MAX_TITLE_WORD_COUNT,
  );
  const { title, runs, elements, linksToMenu } = outline;
  const mainHeadings = runs
    .filter((run) => run.prominence === TITLE_PROMINENCE)
    .map((run) => run.text);
  // A one-page site can have "About us" as one of several `h1` elements.
  const pageTitles = splitTitles(mainHeadings.length === 1 ? [title, ...mainHeadings] : [title]);
  const hasOtherTitle = pageTitles.some((part) => OTHER_PAGE_TITLE.test(part));
  if (hasMenuTitle && !hasOtherTitle) return false;

  const productCount = listProducts(categories).length;
  const pricedCount = listProducts(categories).filter(hasEvidentPrice).length;
  const foodRatio = getFoodRatio(categories);
  const isTeaser =
    linksToMenu &&
    productCount <= MAX_TEASER_PRODUCT_COUNT &&
    getTextLength(runs) > MIN_TEASER_PAGE_LENGTH;
  const score =
    (hasOtherTitle ? 2 : 0) +
    (elements.some(declaresArticle) ? 1 : 0) +
    (isInSidebar(outline, categories) ? 2 : 0) +
    (isMostlyProse(runs, productCount) ? 1 : 0) +
    (pricedCount === 0 ? 1 : 0) +
    (isTeaser ? 1 : 0) +
    (hasScatteredAmounts(categories) ? 2 : 0) +
    (foodRatio < 0.15 ? 1 : 0) +
    (pricedCount >= FULL_MENU_PRODUCT_COUNT && foodRatio > 0.5 ? -1 : 0);
  return score >= MIN_OTHER_PURPOSE_SCORE;
}
