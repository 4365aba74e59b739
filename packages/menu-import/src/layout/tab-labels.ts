import { getRatio, groupBy, splitBefore } from "../collections";
import type { Card } from "./cards";
import { FOOD_WORD } from "./food-words";
import { getCommonDepth, HEADING_PROMINENCE, type Token } from "./text-run";
import { isCategoryName } from "./vocabulary";

const MAX_LABEL_LENGTH = 35;
const MAX_SINGLE_CARD_PANEL_RATIO = 0.4;
/** So few texts can equal the number of panels by chance. */
const MAX_AMBIGUOUS_ROW_LENGTH = 3;

function namesFood({ text }: Token): boolean {
  return isCategoryName(text) || FOOD_WORD.test(text);
}

/** Whether `labels` are short, and in an element of their own with no heading before `card`. */
function isLabelRow(tokens: readonly Token[], labels: readonly Token[], card: Card): boolean {
  const [first] = labels;
  const last = labels.at(-1);
  if (!first || !last || first === last) return false;
  return (
    getCommonDepth(tokens, first.index, last.index) >
      getCommonDepth(tokens, last.index, card.start) &&
    labels.every(({ text }) => text.length <= MAX_LABEL_LENGTH && /\p{L}/u.test(text)) &&
    (labels.length > MAX_AMBIGUOUS_ROW_LENGTH || labels.some(namesFood)) &&
    tokens
      .slice(last.index + 1, card.start)
      .every(({ prominence }) => prominence < HEADING_PROMINENCE)
  );
}

/** Splits `cards` by the children of their nearest common ancestor. */
function splitIntoPanels(tokens: readonly Token[], cards: readonly Card[]): Card[][] {
  const depths = new Map(
    cards.map((card, index) => [
      card,
      getCommonDepth(tokens, cards[index - 1]?.end ?? card.start, card.start),
    ]),
  );
  const panelDepth = Math.min(...new Set(depths.values()));
  return splitBefore(cards, (card) => depths.get(card) === panelDepth);
}

/**
 * Where `gap` holds a row of labels and as many panels of `cards` follow it, returns the label of
 * each panel by its first card.
 */
export function findTabLabels(
  tokens: readonly Token[],
  gap: readonly Token[],
  cards: readonly Card[],
): Map<Card, string> {
  const [firstCard] = cards;
  const texts = gap.filter(({ kind }) => kind === "text" || kind === "size");
  if (!firstCard || texts.length < 2) return new Map();
  const panels = splitIntoPanels(tokens, cards);
  if (getRatio(panels, ({ length }) => length === 1) > MAX_SINGLE_CARD_PANEL_RATIO)
    return new Map();
  const rows = [
    ...groupBy(texts, ({ prominence, depth }) => `${prominence} ${depth}`).values(),
    ...groupBy(
      texts.filter(({ roleHint }) => roleHint),
      ({ roleHint }) => roleHint,
    ).values(),
  ];
  const labels = rows.findLast(
    (row) => row.length === panels.length && isLabelRow(tokens, row, firstCard),
  );
  return new Map(labels?.map(({ text }, index) => [panels[index]?.[0] ?? firstCard, text]));
}
