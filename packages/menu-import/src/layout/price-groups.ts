import type { ParsedPrice } from "../parsed-menu";
import { getCommonDepth, type Token } from "./text-run";
import { ENERGY_VALUE, isPriceQualifier } from "./vocabulary";

/** Consecutive prices with only sizes or calories between them: `Small 4.50 / Large 6`. */
export interface PriceGroup {
  first: Token;
  last: Token;
  prices: ParsedPrice[];
}

/** Returns the size written directly before or after the price at `index`. */
function findSizeLabel(tokens: readonly Token[], index: number, direction: 1 | -1): string {
  const token = tokens[index + direction];
  if (token?.kind !== "size") return "";
  const label = token.text
    .replace(/^[\s/|,:–—•·-]+|[\s/|,:–—•·=-]+$/g, "")
    .replace(/^\((.*)\)$/, "$1");
  return isPriceQualifier(label) ? "" : label;
}

/** Whether two groups are one price shown twice in a card, as in a caption and a price tag. */
function isRepeatedPrice(
  tokens: readonly Token[],
  groups: readonly PriceGroup[],
  index: number,
): boolean {
  const left = groups[index];
  const right = groups[index + 1];
  if (!left || !right || left.first.style === right.first.style) return false;
  if (left.prices[0]?.amountText !== right.prices[0]?.amountText) return false;
  const depth = getCommonDepth(tokens, left.last.index, right.first.index);
  return (
    depth > getCommonDepth(tokens, groups[index - 1]?.last.index ?? -1, left.first.index) &&
    depth >
      getCommonDepth(tokens, right.last.index, groups[index + 2]?.first.index ?? tokens.length)
  );
}

/** Whether the price `token` lies further from `group` than from the text on both sides of them. */
function startsCard(tokens: readonly Token[], group: PriceGroup, token: Token): boolean {
  const depth = getCommonDepth(tokens, group.last.index, token.index);
  const isNearerToText = (start: number, direction: 1 | -1): boolean => {
    let index = start;
    while (tokens[index] && getCommonDepth(tokens, index, index + direction) > depth) {
      index += direction;
      if (tokens[index]?.kind === "text") return true;
    }
    return false;
  };
  return isNearerToText(token.index, 1) && isNearerToText(group.first.index, -1);
}

function endsPriceGroup({ kind, text, startsLine }: Token): boolean {
  return kind === "image" || (kind === "text" && (startsLine || !ENERGY_VALUE.test(text)));
}

export function findPriceGroups(tokens: readonly Token[]): PriceGroup[] {
  const groups: PriceGroup[] = [];
  let openGroup: PriceGroup | null = null;
  for (const token of tokens) {
    if (endsPriceGroup(token)) openGroup = null;
    if (!token.price) continue;
    if (!openGroup || startsCard(tokens, openGroup, token)) {
      openGroup = { first: token, last: token, prices: [] };
      groups.push(openGroup);
    }
    const labelsPrecede = tokens[openGroup.first.index - 1]?.kind === "size";
    const label = token.price.label || findSizeLabel(tokens, token.index, labelsPrecede ? -1 : 1);
    openGroup.last = token;
    openGroup.prices.push({ ...token.price, label });
  }
  return groups.filter((_group, index) => !isRepeatedPrice(tokens, groups, index));
}
