import { splitBefore } from "../collections";
import type { Card } from "./cards";
import { getCommonDepth, type Token } from "./text-run";

const MAX_LABEL_COUNT = 30;
const MIN_CONTROL_ROW_LENGTH = 3;

/** Returns `label` with the adjacent tokens that satisfy `isLabel`. */
function getLabelRow(
  tokens: readonly Token[],
  label: Token,
  isLabel: (token?: Token) => boolean,
): Token[] {
  let start = label.index;
  let end = label.index + 1;
  while (isLabel(tokens[start - 1]) && end - start < MAX_LABEL_COUNT) start--;
  while (isLabel(tokens[end]) && end - start < MAX_LABEL_COUNT) end++;
  return tokens.slice(start, end);
}

/** Whether `token` is one of several links or buttons, none of which heads the products after it. */
export function isInControlRow(tokens: readonly Token[], token: Token): boolean {
  const isSibling = (other?: Token): boolean =>
    other?.kind === "text" &&
    other.isControl &&
    other.depth === token.depth &&
    other.prominence === token.prominence;
  return token.isControl && getLabelRow(tokens, token, isSibling).length >= MIN_CONTROL_ROW_LENGTH;
}

/** Where a heading is in a row of labels, and as many panels follow, gives each panel its label. */
export function findTabLabels(
  tokens: readonly Token[],
  cards: readonly Card[],
  headings: ReadonlyMap<Card, Token>,
): Map<Card, Token> {
  const tabLabels = new Map<Card, Token>();
  for (const section of splitBefore(cards, (card) => headings.has(card))) {
    const heading = section[0] && headings.get(section[0]);
    if (!heading) continue;
    const labels = getLabelRow(tokens, heading, (token) => token?.style === heading.style);
    const depths = section
      .slice(1)
      .map((card, index) => getCommonDepth(tokens, section[index]?.end ?? 0, card.start));
    const panelDepth = Math.min(...depths);
    const panelStarts = section.filter(
      (_card, index) => index === 0 || depths[index - 1] === panelDepth,
    );
    if (panelStarts.length !== labels.length || panelStarts.length === section.length) continue;
    panelStarts.forEach((card, index) => tabLabels.set(card, labels[index] ?? heading));
  }
  return tabLabels;
}
