import { concatLists, groupBy, splitBefore } from "../collections";
import type { Card } from "./cards";
import { listGapTokens } from "./heading-candidates";
import { getHeadingText } from "./headings";
import { findTabLabels } from "./tab-labels";
import { getBoundaryDepth, type Token } from "./text-run";
import { isCategoryName, MENU_WORD } from "./vocabulary";

export interface CategoryNames {
  /** The category of each card. */
  names: string[];
  /** Whether filters or labels divide one list, so that a category's cards need not be adjacent. */
  isInterleaved: boolean;
}

const PRODUCT_COUNT = / ?\(\d+\)$/;

/**
 * Returns the category that each card states, or an empty list unless most cards state one and the
 * categories outnumber the page's `sectionCount`.
 */
function findStatedCategories(
  tokens: readonly Token[],
  cards: readonly Card[],
  sectionCount: number,
): (string | undefined)[] {
  const labelLists = cards.map(({ start, end, name }) =>
    tokens.slice(start, end + 1).filter((token) => token !== name && token.kind === "text"),
  );
  function namesCategories(labels: readonly Token[]): boolean {
    const names = [...new Set(labels.map(({ text }) => text))];
    const dividesMenu = names.length > sectionCount && names.length <= cards.length / 2;
    if (!dividesMenu || labels.length <= cards.length * 0.8) return false;
    if (labels[0]?.roleHint === "heading") return true;
    return sectionCount === 1 && labels.length <= cards.length && names.some(isCategoryName);
  }
  const labelsByStyle = groupBy(concatLists(labelLists), ({ style }) => style);
  const categoryLabels = new Set([...labelsByStyle.values()].find(namesCategories));
  if (categoryLabels.size === 0) return [];
  return labelLists.map((labels) => labels.find((label) => categoryLabels.has(label))?.text);
}

function countPanels(cards: readonly Card[]): number {
  return new Set(cards.map(({ name }) => name.panelLabel).filter(Boolean)).size;
}

/** Names each card's category after its own label, else its tab or filter, else its heading. */
export function findCategoryNames(
  tokens: readonly Token[],
  cards: readonly Card[],
  headings: ReadonlyMap<Card, Token>,
): CategoryNames {
  const panelCount = countPanels(cards);
  // Filters that headings outnumber select something else, such as a diet.
  const usesFilters = panelCount > headings.size;
  const names: string[] = [];
  for (const section of splitBefore(cards, (card) => headings.has(card))) {
    const [firstCard] = section;
    if (!firstCard) continue;
    const heading = headings.get(firstCard);
    const labelledCards = section.filter(({ name }) => name.panelLabel);
    const sectionPanelCount = countPanels(labelledCards);
    const isUntitled = !heading || (MENU_WORD.test(heading.text) && firstCard === cards[0]);
    // Links that each lead to one card name no category.
    const hasPanels =
      (isUntitled ? panelCount : sectionPanelCount) > 1 && sectionPanelCount < labelledCards.length;
    const gap = hasPanels ? [] : listGapTokens(tokens, firstCard, cards[names.length - 1]);
    const tabLabels = findTabLabels(tokens, gap, section);
    let name = heading ? getHeadingText(tokens, heading) : "";
    let currentPanel = heading?.panelLabel;
    for (const card of section) {
      const { panelLabel } = card.name;
      const startsList = getBoundaryDepth(tokens, card.start) < card.listDepth;
      if (hasPanels && panelLabel && panelLabel !== currentPanel && (usesFilters || startsList))
        name = panelLabel.text;
      currentPanel = panelLabel;
      name = tabLabels.get(card) ?? name;
      names.push(name.replace(PRODUCT_COUNT, ""));
    }
  }
  const statedNames = findStatedCategories(tokens, cards, new Set(names).size);
  return {
    names: names.map((name, index) => statedNames[index] ?? name),
    isInterleaved: usesFilters || statedNames.length > 0,
  };
}
