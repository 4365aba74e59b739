import { isUppercase } from "../../layout/text-shape";
import { CONTINUATION } from "../../layout/vocabulary";
import {
  getLead,
  isPriced,
  isStyledAlike,
  MIN_PARAGRAPH_SPACING,
  type Span,
  type TextBlock,
  type TextLine,
} from "./text-lines";

/** In multiples of the font size. */
const MAX_LEADING = 1.6;
const TRAILING_HYPHEN = /\S-$/;
const TRAILING_CONNECTIVE =
  /(?:[&+]| (?:and|with|or|of|in|und|mit|oder|vom|et|avec|aux?|de|du|y|con|com|al|alla|di|met|en))$/i;
const BRACKETED_REMARK = /^\(.*\)$/;
const LOWERCASE_START = /^[\p{Ll}&+]/u;
const SHORT_ENDING = /^\p{Ll}[^,]{0,20}$/u;

function findLastWords(line: TextLine): Span | undefined {
  return line.findLast((span) => span.hasWords);
}

function canContinue(start: Span, rest: Span): boolean {
  return (
    !start.hasPrice &&
    !BRACKETED_REMARK.test(start.text) &&
    rest.hasWords &&
    !rest.roleHint &&
    isStyledAlike(start, rest) &&
    rest.y - start.y <= rest.fontSize * MAX_LEADING &&
    rest.left < start.right
  );
}

/** Whether the line at `index` starts with the rest of a phrase from the line above. */
function continuesLineAbove(block: TextBlock, index: number): boolean {
  const [before, above, line, after] = [-2, -1, 0, 1].map((offset) => block[index + offset]);
  const start = above && findLastWords(above);
  if (!start || !line) return false;
  const [rest] = line;
  if (!canContinue(start, rest) || rest.right < above[0].left) return false;
  if (TRAILING_CONNECTIVE.test(start.text) || TRAILING_HYPHEN.test(start.text)) return true;
  const isDescription = start.text.endsWith(",") || getLead(above).prominence > start.prominence;
  if (isDescription) return LOWERCASE_START.test(rest.text) || !isPriced(line);
  // In body text, a second line is more likely a description than the rest of a name.
  if (start.prominence === 0 && !isUppercase(start.text + rest.text))
    return !isPriced(above) && isPriced(line) && SHORT_ENDING.test(rest.text);

  const isSibling = (other: TextLine | undefined): other is TextLine =>
    !!other && isStyledAlike(getLead(other), rest);
  const isApart = (other: TextLine | undefined, { y }: Span): boolean =>
    !isSibling(other) || Math.abs(other[0].y - y) > (rest.y - start.y) * MIN_PARAGRAPH_SPACING;
  if (isPriced(above))
    return isSibling(after) ? isApart(after, rest) : LOWERCASE_START.test(rest.text);
  if (CONTINUATION.test(rest.text)) return !CONTINUATION.test(after?.[0].text ?? "");
  return isApart(before, start) && isApart(after, rest);
}

/** Joins the names, headings and descriptions that wrap, so that no fragment is taken for a name. */
export function joinWrappedLines(block: TextBlock): TextBlock {
  const lines: TextLine[] = [];
  block.forEach((line, index) => {
    const previous = lines.at(-1);
    const start = previous && findLastWords(previous);
    if (!start || (isPriced(previous) && isPriced(line)) || !continuesLineAbove(block, index)) {
      lines.push([...line]);
      return;
    }
    const [rest, ...otherSpans] = line;
    const text = [start.text, rest.text].join(TRAILING_HYPHEN.test(start.text) ? "" : " ");
    const joinedSpan = { ...start, text, hasPrice: rest.hasPrice };
    previous.splice(previous.indexOf(start), 1, joinedSpan, ...otherSpans);
    previous[0] = { ...previous[0], wrapHeight: rest.y - previous[0].y };
  });
  return lines;
}
