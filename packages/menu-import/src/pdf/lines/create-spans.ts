import { getRatio } from "../../collections";
import { scanPrices, type PriceMatch } from "../../layout/scan-prices";
import { isSizeText, UNIT_SUFFIX } from "../../layout/vocabulary";
import { MIN_GAP_WITH_SPACE, type TextBox } from "../text/words";
import { normalizeText } from "./normalize-text";
import { groupIntoLines, type Span } from "./text-lines";

interface ScannedBox {
  box: TextBox;
  matches: PriceMatch[];
  hasWords: boolean;
  isProductNumber: boolean;
}

// Gaps are in multiples of the font size.
const MIN_WORD_GAP = 0.12;
const MAX_WORD_GAP = 0.9;
const MAX_GAP_BEFORE_NUMBER = 0.65;
/** A single letter may be an allergen code. */
const UNIT = new RegExp(`^(?= ?\\p{L}{2})${UNIT_SUFFIX.source}$`, "iu");
const NUMBERED_NAME = /^\d{1,3}[.)] \p{L}{3}/u;
const WORD = /\p{L}{3}|\p{Lo}{2}/u;

/** Whether `word` is a unit such as `am` or `oz`, without which an integer would read as a price. */
function isUnitOfInteger(textBefore: string, word: string): boolean {
  return /^\d+$/.test(textBefore) && UNIT.test(word);
}

function continuesBox(previous: TextBox, word: TextBox, gap: number): boolean {
  const hasSameFont = previous.fontName === word.fontName;
  const hasSameSize = previous.fontSize === word.fontSize;
  if (hasSameFont && hasSameSize)
    return gap < MAX_GAP_BEFORE_NUMBER || (gap < MAX_WORD_GAP && !/\d/.test(word.text));
  if (isUnitOfInteger(previous.text, word.text)) return gap < MAX_WORD_GAP;
  // A PDF editor sets retyped characters, such as part of a price, in a substitute font.
  return gap < MIN_WORD_GAP && (hasSameFont || (hasSameSize && /^[\d.,'’\p{Ll}]/u.test(word.text)));
}

function joinWords(line: readonly TextBox[]): TextBox[] {
  const boxes: TextBox[] = [];
  for (const word of line) {
    const previous = boxes.at(-1);
    const gap = previous ? (word.left - previous.right) / word.fontSize : Infinity;
    const text = word.text.trimStart();
    if (previous && continuesBox(previous, word, gap)) {
      const minGap = text === word.text ? MIN_WORD_GAP : MIN_GAP_WITH_SPACE;
      previous.text += gap > minGap ? ` ${text}` : text;
      previous.right = Math.max(previous.right, word.right);
    } else boxes.push({ ...word });
  }
  return boxes.map((box) => ({ ...box, text: normalizeText(box.text) }));
}

function scanLine(words: readonly TextBox[]): ScannedBox[] {
  return joinWords(words).map((box, index, boxes) => {
    const previousText = boxes[index - 1]?.text ?? "";
    const nextText = boxes[index + 1]?.text ?? "";
    const matches = scanPrices(box.text, nextText);
    const starts = [0, ...matches.map(({ end }) => end)];
    const text = starts
      .map((start, position) => box.text.slice(start, matches[position]?.start))
      .filter((part) => !isSizeText(part))
      .join(" ");
    // "V60" or "J&B" is a name if only a number shares its line.
    const isShortName =
      /\p{Lu}\S|\S\p{Lu}/u.test(text) && /\d/.test(nextText) && !WORD.test(previousText + nextText);
    return {
      box,
      matches,
      hasWords: WORD.test(text) || isShortName || NUMBERED_NAME.test(box.text),
      isProductNumber: index === 0 && /^\d+$/.test(box.text) && WORD.test(nextText),
    };
  });
}

/** Whether plain integers are prices, which they are not if most numbers have cents or a currency. */
function usesBarePrices(boxes: readonly ScannedBox[]): boolean {
  const matches = boxes.flatMap((box) => (box.isProductNumber ? [] : box.matches));
  return (
    getRatio(matches, ({ evidence }) => evidence === "currency") < 0.3 &&
    getRatio(matches, ({ evidence }) => evidence === "bare") > 0.3
  );
}

/** Joins each page's words into spans. */
export function createSpans(pages: readonly TextBox[][]): Span[][] {
  const scannedPages = pages.map((words) => groupIntoLines(words).flatMap(scanLine));
  const acceptsBare = usesBarePrices(scannedPages.flat());
  return scannedPages.map((page, pageIndex) =>
    page.map(({ box, matches, hasWords }) => ({
      pageIndex,
      wrapHeight: 0,
      prominence: 0,
      roleHint: null,
      hasPrice: matches.some(({ evidence }) => acceptsBare || evidence !== "bare"),
      hasWords,
      ...box,
    })),
  );
}
