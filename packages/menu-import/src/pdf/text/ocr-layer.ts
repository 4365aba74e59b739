import { getMedian } from "../lists";
import type { PageDrawing } from "./trace-page";
import type { TextBox } from "./words";

/** A scan may show a stamp, a footer or a corrected price as text. */
const MAX_SHOWN_RATIO = 0.2;
const MIN_HEADING_SCALE = 1.4;
// In multiples of the font size.
const WORD_GAP = 0.3;
const MAX_WORD_GAP = 1.5;

/** Whether a page's text is recognised text, which is transparent or lies under the scanned image. */
export function hasOcrLayer({ glyphs, coveredGlyphCount }: PageDrawing): boolean {
  const shownGlyphs = glyphs.slice(coveredGlyphCount).filter((glyph) => !glyph.isTransparent);
  return shownGlyphs.length <= glyphs.length * MAX_SHOWN_RATIO;
}

/** Gives the words of each phrase one font size and even gaps, which recognition only estimates. */
export function normalizeOcrWords(words: readonly TextBox[]): TextBox[] {
  const bodySize = getMedian(words.map(({ fontSize }) => fontSize));
  const headingSize = bodySize * MIN_HEADING_SCALE;
  return words.map((word, index) => {
    const fontSize = word.fontSize < headingSize ? bodySize : headingSize;
    const nextLeft = words[index + 1]?.left ?? Infinity;
    const gap = (nextLeft - word.right) / fontSize;
    const right = gap > 0 && gap < MAX_WORD_GAP ? nextLeft - fontSize * WORD_GAP : word.right;
    return { ...word, fontSize, right };
  });
}
