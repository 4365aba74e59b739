import { groupBy } from "../../collections";
import { getMedian } from "../lists";
import { CENTER_HEIGHT, type Glyph } from "./glyphs";

/** A piece of text on a page, in points. `y` is the baseline and grows downwards. */
export interface TextBox {
  text: string;
  left: number;
  right: number;
  y: number;
  fontName: string;
  fontSize: number;
  color: string | null;
}

// Gaps and offsets are in multiples of the font size.
const MAX_BASELINE_STEP = 0.25;
const MAX_KERNING = 0.5;
const MAX_LETTER_SPACING = 0.9;
const MIN_CELL_GAP = 0.45;
export const MIN_GAP_WITH_SPACE = 0.04;
const MIN_GAP_WITHOUT_SPACE = 0.15;
const MAX_SHADOW_OFFSET = 0.15;
const MIN_LETTER_SPACED_LENGTH = 4;
/** Less text than this in one direction is a side title or a margin note. */
const MIN_DIRECTION_RATIO = 0.25;

/** Returns the box of `glyph` on a page that is turned to make it upright. */
function createUprightBox(glyph: Glyph): TextBox {
  const { text, width, fontName, fontSize, color } = glyph;
  let { centerX: x, centerY: y } = glyph;
  for (let turn = 0; turn < glyph.quarterTurns; turn++) [x, y] = [y, -x];
  y += fontSize * CENTER_HEIGHT;
  return { text, left: x - width / 2, right: x + width / 2, y, fontName, fontSize, color };
}

function getGap(previous: TextBox, box: TextBox): number {
  return (box.left - previous.right) / box.fontSize;
}

function continuesPhrase(previous: TextBox, letter: TextBox): boolean {
  const gap = getGap(previous, letter);
  return (
    previous.fontName === letter.fontName &&
    previous.fontSize === letter.fontSize &&
    Math.abs(previous.y - letter.y) < letter.fontSize * MAX_BASELINE_STEP &&
    gap > -MAX_KERNING &&
    gap < MAX_LETTER_SPACING
  );
}

/** Whether two boxes are one text drawn twice, for an outline, a shadow or a bolder look. */
export function isCopy(a: TextBox, b: TextBox): boolean {
  const maxOffset = Math.min(a.fontSize * MAX_SHADOW_OFFSET, (a.right - a.left) / 2);
  return (
    Math.abs(a.left - b.left) < maxOffset &&
    Math.abs(a.y - b.y) < maxOffset &&
    a.text.trim() === b.text.trim()
  );
}

/** Groups the letters that are drawn side by side. A space becomes the next letter's prefix. */
function groupIntoPhrases(glyphs: readonly Glyph[]): TextBox[][] {
  const phrases: TextBox[][] = [];
  let phrase: TextBox[] = [];
  let followsSpace = false;
  for (const glyph of glyphs) {
    if (glyph.text.trim() === "") {
      followsSpace = true;
      continue;
    }
    const letter = createUprightBox(glyph);
    const previous = phrase.at(-1);
    if (previous && isCopy(previous, letter)) continue;
    if (previous && continuesPhrase(previous, letter)) {
      if (followsSpace) letter.text = ` ${letter.text}`;
      phrase.push(letter);
    } else {
      phrase = [letter];
      phrases.push(phrase);
    }
    followsSpace = false;
  }
  return phrases;
}

/** Returns the usual gap inside the words of `phrase`, which is wide in `S T A R T E R S`. */
function getLetterSpacing(phrase: readonly TextBox[]): number {
  const gaps: number[] = [];
  phrase.forEach((letter, index) => {
    const next = phrase[index + 1];
    if (next && !next.text.startsWith(" ")) gaps.push(getGap(letter, next));
  });
  const wideGaps = gaps.filter((gap) => gap > MIN_GAP_WITH_SPACE);
  const medianGap = getMedian(wideGaps);
  // Digits or a few letters that stand far apart are the cells of a table.
  const isText =
    phrase.length >= MIN_LETTER_SPACED_LENGTH && phrase.some(({ text }) => /\D/.test(text));
  return wideGaps.length > gaps.length * 0.7 && (isText || medianGap < MIN_CELL_GAP)
    ? medianGap
    : 0;
}

function splitIntoWords(phrase: readonly TextBox[]): TextBox[] {
  const letterSpacing = getLetterSpacing(phrase);
  const words: TextBox[] = [];
  for (const letter of phrase) {
    const word = words.at(-1);
    const minGap = letter.text.startsWith(" ") ? MIN_GAP_WITH_SPACE : MIN_GAP_WITHOUT_SPACE;
    if (word && getGap(word, letter) < letterSpacing + minGap) {
      word.text += letter.text.trimStart();
      word.right = Math.max(word.right, letter.right);
    } else words.push(letter);
  }
  for (const word of words.slice(0, -1)) word.right += letterSpacing * word.fontSize;
  return words;
}

/**
 * Joins a page's glyphs into words, in drawing order, with one list for each main writing direction.
 * A word that follows a space character starts with one.
 */
export function createWordLists(glyphs: readonly Glyph[]): TextBox[][] {
  return [...groupBy(glyphs, (glyph) => glyph.quarterTurns).values()]
    .filter((sameDirection) => sameDirection.length >= glyphs.length * MIN_DIRECTION_RATIO)
    .map((sameDirection) => groupIntoPhrases(sameDirection).flatMap(splitIntoWords));
}

export function countCharacters(boxes: readonly TextBox[]): number {
  return boxes.reduce((sum, box) => sum + box.text.length, 0);
}
