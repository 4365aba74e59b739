import { findPriceGroups, type PriceGroup } from "../../layout/price-groups";
import type { Token } from "../../layout/text-run";
import { estimateAmount, type ParsedPrice } from "../../parsed-menu";
import { LABEL_SEPARATOR } from "../lines/price-grids";

const MAX_OPTION_LENGTH = 40;
/** A further price below this share of the first is for an extra, not for a variant. */
const MAX_SURCHARGE_RATIO = 0.6;
const OPEN_BRACKET = /\([^)]*$/;

/** Returns the text that is alone on a line with the prices of `group`, as in `with prawns 18.90`. */
function findOptionLabel(tokens: readonly Token[], { first, last }: PriceGroup): Token | undefined {
  const label = tokens[first.index - 1];
  const endsLine = tokens[last.index + 1]?.startsLine ?? true;
  const isLabel =
    label?.kind === "text" && label.startsLine && label.text.length <= MAX_OPTION_LENGTH;
  return isLabel && endsLine && !first.startsLine ? label : undefined;
}

function getAmount({ prices: [price] }: PriceGroup): number {
  return price ? estimateAmount(price) : NaN;
}

/** Divides a column's title among the prices in one of its cells. */
function splitSharedLabel(prices: ParsedPrice[]): ParsedPrice[] {
  const label = prices[0]?.label;
  if (!label || prices.some((price) => price.label !== label)) return prices;
  const parts = label.split(LABEL_SEPARATOR);
  const labels = parts.length === prices.length ? parts : [];
  return prices.map((price, index) => ({ ...price, label: labels[index] ?? "" }));
}

/**
 * Finds a product's own prices and those of its options, leaving out the amounts that its text
 * mentions. An option's group starts at its label.
 */
export function findProductPrices(tokens: readonly Token[], name: Token): PriceGroup[] {
  const groups = findPriceGroups(tokens).filter(({ first }) => first.roleHint !== "description");
  const isInBrackets = ({ first }: PriceGroup): boolean =>
    OPEN_BRACKET.test(tokens[first.index - 1]?.text ?? "");
  const isProductNumber = ({ first }: PriceGroup): boolean =>
    first.index < name.index && /^\d+$/.test(first.text);
  const main = groups.find((group) => !isInBrackets(group) && !isProductNumber(group)) ?? groups[0];
  if (!main) return [];

  const isOption = (group: PriceGroup): boolean =>
    !!findOptionLabel(tokens, group) && getAmount(group) > getAmount(main) * MAX_SURCHARGE_RATIO;
  const ownGroups = groups.filter(
    (group) => group === main || group.prices[0]?.label || isOption(group),
  );
  return ownGroups.map((group) => {
    const prices = splitSharedLabel(group.prices);
    const label = ownGroups.length > 1 ? findOptionLabel(tokens, group) : undefined;
    if (!label || label === name) return { ...group, prices };
    const labelledPrices = prices.map((price) => ({
      ...price,
      label: `${label.text} ${price.label}`,
    }));
    return { ...group, first: label, prices: labelledPrices };
  });
}
