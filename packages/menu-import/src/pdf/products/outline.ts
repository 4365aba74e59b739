import { createCounter, groupBy } from "../../collections";
import { getSentenceScore, splitNameAndDescription } from "../../layout/text-shape";
import { CONTINUATION } from "../../layout/vocabulary";
import {
  getLead,
  getStyle,
  isBold,
  isHeading,
  isItalic,
  isPriced,
  MIN_PARAGRAPH_SPACING,
  type Span,
  type TextLine,
} from "../lines/text-lines";

/** A line, with what tells a heading, a name and a description apart. */
export interface OutlineLine {
  spans: TextLine;
  lead: Span;
  /** The lead's font, colour and letter case. */
  style: string;
  /** How much the style stands out. One unit equals 10% of font size. */
  emphasis: number;
  sentenceScore: number;
  isNumbered: boolean;
  startsMidSentence: boolean;
  isPriced: boolean;
  followsPrice: boolean;
  /** The distance from the line above in points, or `Infinity` at the top of a column. */
  spaceAbove: number;
}

export const MIN_EMPHASIS_DIFFERENCE = 0.5;
// In multiples of the font size.
const MIN_COLUMN_WIDTH = 10;
const MAX_LINE_SPACING = 3.5;
const PRODUCT_NUMBER = /^[A-Z]?\.?\d{1,3}[a-f]?(?:\.?$|\. )/;
const BULLET_OR_LEADER = /^[-–*•· ]+| *(?:…|\.\.).*/g;

function isMostlyUppercase(text: string): boolean {
  const countLetters = (otherCharacters: RegExp): number =>
    text.replace(otherCharacters, "").length;
  return /\p{Lu}{2}/u.test(text) && countLetters(/\P{Lu}+/gu) > countLetters(/\P{Ll}+/gu) * 2;
}

function getFontEmphasis(span: Span): number {
  return Math.log(span.fontSize) * 10 + (isBold(span) ? 2 : 0) - (isItalic(span) ? 0.7 : 0);
}

function getSpaceAbove(lead: Span, above: Span | undefined): number {
  if (above?.pageIndex !== lead.pageIndex || above.y > lead.y) return Infinity;
  // The text below two columns does not continue a name at the end of the right one.
  const isName = above.hasWords && above.prominence > lead.prominence && !isHeading(above);
  const isFarRight =
    above.left - lead.left > lead.fontSize * MIN_COLUMN_WIDTH &&
    above.left > lead.right - lead.fontSize;
  return isName && isFarRight ? Infinity : lead.y - above.y - above.wrapHeight;
}

function describeLine(spans: TextLine, lineAbove: readonly Span[]): OutlineLine {
  const lead = getLead(spans);
  const [title] = splitNameAndDescription(lead.text.replace(BULLET_OR_LEADER, ""));
  const isNumbered = PRODUCT_NUMBER.test(spans[0].text);
  const isUppercase = isMostlyUppercase(title);
  return {
    spans,
    lead,
    style: `${getStyle(lead)} ${lead.color} ${isUppercase}`,
    emphasis: getFontEmphasis(lead) + (isUppercase ? 1 : 0),
    sentenceScore: getSentenceScore(title),
    isNumbered,
    startsMidSentence: !isNumbered && (/^\p{Ll}/u.test(title) || CONTINUATION.test(title)),
    isPriced: isPriced(spans),
    followsPrice: isPriced(lineAbove),
    spaceAbove: getSpaceAbove(lead, lineAbove[0]),
  };
}

export function createOutline(lines: readonly TextLine[]): OutlineLine[] {
  const outline = lines.map((line, index) => describeLine(line, lines[index - 1] ?? []));
  // A style that is used for sentences is one of descriptions, however large it is.
  const wordedLines = outline.filter(({ lead }) => lead.hasWords);
  for (const sameStyle of groupBy(wordedLines, ({ style }) => style).values()) {
    const totalScore = sameStyle.reduce((sum, line) => sum + line.sentenceScore, 0);
    for (const line of sameStyle) line.emphasis -= totalScore / sameStyle.length;
  }
  return outline;
}

/** Returns a function that gives the number of `lines` with words in a style. */
export function createStyleCounter(lines: readonly OutlineLine[]): (style: string) => number {
  return createCounter(lines.filter(({ lead }) => lead.hasWords).map(({ style }) => style));
}

/** Whether `line` cannot name a product by itself, like `Large 9.50` or `with prawns`. */
export function isFragment(line: OutlineLine): boolean {
  return !line.lead.hasWords || line.startsMidSentence;
}

/** Whether `line` is close enough to the line above it to continue the text under `title`. */
export function isAttached(line: OutlineLine, title: OutlineLine): boolean {
  return line.spaceAbove < Math.max(title.lead.fontSize, line.lead.fontSize) * MAX_LINE_SPACING;
}

/** Whether `line` is presented as less important than the `title` above it. */
export function isSubordinate(line: OutlineLine, title: OutlineLine): boolean {
  if (!line.lead.hasWords || line.lead.roleHint === "description") return true;
  if (line.lead.roleHint === "name") return false;
  const difference = title.emphasis - line.emphasis;
  if (Math.abs(difference) > MIN_EMPHASIS_DIFFERENCE) return difference > 0;
  if (line.startsMidSentence && !title.startsMidSentence) return true;
  return (
    title.spaceAbove > line.spaceAbove * MIN_PARAGRAPH_SPACING &&
    !(title.isPriced && line.isPriced) &&
    line.sentenceScore > title.sentenceScore
  );
}
