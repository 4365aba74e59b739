import { findMaxBy } from "../collections";
import type { TextBox } from "./read-pdf-text";

/** Boxes on one baseline, from left to right. */
export type TextLine = TextBox[];

// Gaps and offsets are in multiples of the font size.
const BASELINE_TOLERANCE = 0.4;
const MIN_WORD_GAP = 0.12;
const MAX_WORD_GAP = 0.9;
const MAX_NUMBERING_GAP = 3;

export function hasWords(box: TextBox): boolean {
  return /\p{L}{4}|\p{Lo}{2}/u.test(box.text);
}

export function endsWithNumber(box: TextBox): boolean {
  return /\d\D{0,4}$/.test(box.text.slice(-6));
}

export function getStyle({ fontName, fontSize }: TextBox): string {
  return `${fontName} ${fontSize}`;
}

/** Whether `box` is a number such as `12` or `7a.` directly before the words in `name`. */
export function isProductNumber(box: TextBox, name: TextBox): boolean {
  const gap = (name.left - box.right) / name.fontSize;
  return (
    Math.abs(name.y - box.y) < name.fontSize * BASELINE_TOLERANCE &&
    gap >= 0 &&
    gap < MAX_NUMBERING_GAP &&
    /^\d{1,3}[a-z]?\.?$/.test(box.text) &&
    hasWords(name)
  );
}

function continuesBox(previous: TextBox, box: TextBox, gap: number): boolean {
  if (previous.text.endsWith(".") && isProductNumber(previous, box)) return true;
  const hasSameFont = previous.fontName === box.fontName;
  const hasSameSize = previous.fontSize === box.fontSize;
  if (hasSameFont) return gap < (hasSameSize ? MAX_WORD_GAP : MIN_WORD_GAP);
  // A PDF editor sets retyped characters, such as part of a price, in a new copy of the font.
  return (
    hasSameSize && gap < MIN_WORD_GAP && /\S$/.test(previous.text) && /^[\d.,a-z]/.test(box.text)
  );
}

/**
 * Returns the text of `outer` with `inner` in place of the space that it covers, if it covers one.
 * A PDF can draw kerned characters out of order: "4, 0", and then the "5".
 */
function fillSpace(outer: TextBox, inner: TextBox): string | undefined {
  if (inner.text.length > 2 || inner.right >= outer.right) return undefined;
  const offset = ((inner.left - outer.left) / (outer.right - outer.left)) * outer.text.length;
  const space = findMaxBy([...outer.text.matchAll(/ /g)], ({ index }) => -Math.abs(index - offset));
  if (!space || Math.abs(space.index - offset) > 2) return undefined;
  return outer.text.slice(0, space.index) + inner.text + outer.text.slice(space.index + 1);
}

/** Joins the letters and words that a PDF positions one by one. */
function joinAdjacentBoxes(boxes: readonly TextBox[]): TextLine {
  const line: TextLine = [];
  for (const box of boxes.toSorted((a, b) => a.left - b.left)) {
    const previous = line.at(-1);
    const gap = previous ? (box.left - previous.right) / box.fontSize : Infinity;
    // Outlines and shadows draw the same text twice.
    if (previous?.text.endsWith(box.text) && Math.abs(box.right - previous.right) < 1) continue;
    const filledText = previous && fillSpace(previous, box);
    if (previous && filledText) previous.text = filledText;
    else if (previous && continuesBox(previous, box, gap)) {
      previous.text += gap > MIN_WORD_GAP ? ` ${box.text}` : box.text;
      previous.right = box.right;
    } else line.push({ ...box });
  }
  return line;
}

export function groupIntoLines(boxes: readonly TextBox[]): TextLine[] {
  const lines: TextBox[][] = [];
  for (const box of boxes.toSorted((a, b) => a.y - b.y)) {
    const line = lines.at(-1);
    const first = line?.[0];
    if (first && box.y - first.y < Math.min(box.fontSize, first.fontSize) * BASELINE_TOLERANCE)
      line.push(box);
    else lines.push([box]);
  }
  return lines.map(joinAdjacentBoxes);
}
