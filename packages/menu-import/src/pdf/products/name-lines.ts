import { CATEGORY_WORD, CONTINUATION } from "../../layout/vocabulary";
import { isBold, MIN_PARAGRAPH_SPACING } from "../lines/text-lines";
import {
  createStyleCounter,
  isAttached,
  isFragment,
  isSubordinate,
  type OutlineLine,
} from "./outline";
import { findNamesAbove, listTitles } from "./titles";

/** A style with a smaller share of names among its lines is one of descriptions. */
const MIN_NAME_RATIO = 0.4;
const WORDS_AFTER_AMOUNT = /(?:\p{Sc} ?\d[\d.,]*|\d[.,]\d\d(?: ?\p{Sc})?) \p{L}{3}/u;

/** Whether a line is presented as a product of the same rank as `name`. */
function isPeer({ lead, style, isNumbered }: OutlineLine, name: OutlineLine): boolean {
  return (
    lead.hasWords && (isNumbered || style === name.style || (isBold(lead) && !isBold(name.lead)))
  );
}

/** Finds the names of the priced lines. Options and remarks that state an amount have none. */
function findPricedNames(
  outline: readonly OutlineLine[],
  namesAbove: ReadonlyMap<OutlineLine, OutlineLine>,
): Set<OutlineLine> {
  const names = new Set(namesAbove.values());
  const candidates = new Set(outline.filter((line) => line.isPriced && !namesAbove.has(line)));
  const countNames = createStyleCounter([...names, ...candidates]);
  const countLines = createStyleCounter(outline);

  function isOptionOrRemark(line: OutlineLine, name: OutlineLine | undefined): boolean {
    const hasDescriptionStyle = countNames(line.style) < countLines(line.style) * MIN_NAME_RATIO;
    const isProse =
      (line.sentenceScore > 2 && (line.lead.hasPrice || !line.followsPrice)) ||
      WORDS_AFTER_AMOUNT.test(line.lead.text);
    if (isProse && (hasDescriptionStyle || countNames(line.style) <= 2)) return true;
    if (!name || isPeer(line, name)) return false;
    return isSubordinate(line, name) && (isFragment(line) || hasDescriptionStyle);
  }

  let currentName: OutlineLine | undefined;
  for (const line of outline) {
    const continuesProduct =
      currentName &&
      isAttached(line, currentName) &&
      (line.isPriced || isSubordinate(line, currentName));
    if (!continuesProduct) currentName = undefined;
    if (candidates.has(line) && !isOptionOrRemark(line, currentName)) names.add(line);
    if (names.has(line)) currentName = line;
  }
  return names;
}

/** Finds the lines without a price that are presented like the `pricedNames`. */
function findUnpricedNames(
  outline: readonly OutlineLine[],
  pricedNames: ReadonlySet<OutlineLine>,
): OutlineLine[] {
  const countNames = createStyleCounter([...pricedNames]);
  const countLines = createStyleCounter(outline);
  return outline.filter((line, index) => {
    const { lead, style } = line;
    if (line.isPriced || !lead.hasWords || lead.roleHint === "description") return false;
    if (line.sentenceScore >= 1 || CATEGORY_WORD.test(lead.text) || CONTINUATION.test(lead.text))
      return false;
    const next = outline[index + 1];
    const endsProduct =
      line.followsPrice &&
      next &&
      pricedNames.has(next) &&
      next.spaceAbove > line.spaceAbove * MIN_PARAGRAPH_SPACING;
    return (
      !endsProduct &&
      countNames(style) >= Math.max(2, countLines(style) * (lead.prominence > 0 ? 0.5 : 0.7))
    );
  });
}

/** Finds the lines that start a product. */
export function findNameLines(outline: readonly OutlineLine[]): Set<OutlineLine> {
  const titles = listTitles(outline);
  const pricedNames = findPricedNames(outline, findNamesAbove(outline, titles));
  const titleLines = new Set(titles.map(({ line }) => line));
  const unpricedNames = findUnpricedNames(outline, pricedNames).filter(
    (line) => !titleLines.has(line),
  );
  return new Set([...pricedNames, ...unpricedNames]);
}
