import { concatLists, getRatio, groupBy } from "../collections";
import { isMenu } from "../is-menu";
import { appendProduct, listProducts, type ParsedCategory, type ParsedPrice } from "../parsed-menu";
import { getCardText } from "./card-content";
import { createCards, type Card } from "./cards";
import { findCategoryNames } from "./category-names";
import { findCategoryPrices, isSetMenu } from "./category-prices";
import { findEntries } from "./entries";
import { findHeadings } from "./headings";
import { bindLeadingPrices } from "./leading-prices";
import { interleaveParallelColumns } from "./parallel-columns";
import { findPhotoUrls } from "./photos";
import type { StyleProfiles } from "./style-profiles";
import type { TextRun, Token } from "./text-run";
import { splitNameAndDescription } from "./text-shape";
import { tokenizeRuns } from "./tokenize";
import { isPriceQualifier } from "./vocabulary";

const NAME_SAMPLE_SIZE = 40;
const PRICE_SAMPLE_SIZE = 200;

/** Labels a row of several prices with the sizes that head their columns. */
function applyColumnLabels(prices: ParsedPrice[], labels: readonly string[]): ParsedPrice[] {
  if (prices.length < 2 || prices.length !== labels.length) return prices;
  return prices.map((price, index) => ({ ...price, label: price.label || (labels[index] ?? "") }));
}

function createCategories(
  tokens: readonly Token[],
  cards: readonly Card[],
  profiles: StyleProfiles,
): ParsedCategory[] {
  const headings = findHeadings(tokens, cards, profiles);
  const photoUrls = findPhotoUrls(tokens, cards, headings);
  const { names, isInterleaved } = findCategoryNames(tokens, cards, headings);
  const usesInlineDescriptions =
    getRatio(
      cards.slice(0, NAME_SAMPLE_SIZE),
      ({ name }) => splitNameAndDescription(name.text)[1] !== "",
    ) > 0.3;
  const categories: ParsedCategory[] = [];
  const ownPrices = concatLists(cards.map(({ prices }) => prices)).slice(0, PRICE_SAMPLE_SIZE);
  let categoryPrices: ParsedPrice[] = [];
  let columnLabels: string[] = [];

  cards.forEach((card, index) => {
    const previous = cards[index - 1];
    const next = cards[index + 1];
    const heading = headings.get(card);
    const gap = tokens.slice(heading?.index ?? (previous?.end ?? -1) + 1, card.start);
    if (heading) categoryPrices = findCategoryPrices(gap, ownPrices);
    if (heading && card.prices.length === 0 && isSetMenu(gap, ownPrices)) {
      const name = names[index] ?? "";
      appendProduct(categories, name, {
        name,
        description: "",
        prices: categoryPrices,
        imageUrl: null,
      });
      categoryPrices = [];
    }
    // Among dishes with their own prices, one without is unpriced, whatever the heading says.
    if (!heading && card.prices[0] && previous?.prices[0]) categoryPrices = [];
    const sizes = gap.filter((token) => token.kind === "size" && !isPriceQualifier(token.text));
    if (heading || sizes.length > 1) columnLabels = sizes.map((token) => token.text);

    const endIndex = next ? (headings.get(next)?.index ?? next.start) : card.end + 2;
    const { name, description } = getCardText(tokens, card, endIndex, usesInlineDescriptions);
    // Spreading the card's text would give each product its own hidden class in V8, which is slow.
    appendProduct(categories, names[index] ?? "", {
      name,
      description,
      prices:
        card.prices.length > 0 ? applyColumnLabels(card.prices, columnLabels) : categoryPrices,
      imageUrl: photoUrls[index] ?? null,
    });
  });
  if (!isInterleaved) return categories;
  return [...groupBy(categories, (category) => category.name)].map(([name, parts]) => ({
    name,
    products: listProducts(parts),
  }));
}

/**
 * Recognises a menu in laid-out text: finds the prices, the text that names each, and the headings
 * between them. `isTitledMenu` says that the document calls itself a menu, without which a list
 * with no prices is not taken for one.
 */
export function extractMenu(runs: readonly TextRun[], isTitledMenu: boolean): ParsedCategory[] {
  const tokens = tokenizeRuns(runs);
  interleaveParallelColumns(tokens);
  bindLeadingPrices(tokens);
  const { entries, profiles } = findEntries(tokens, isTitledMenu);
  const categories = createCategories(tokens, createCards(tokens, entries, profiles), profiles);
  return isMenu(categories, isTitledMenu) ? categories : [];
}
