import { getRatio } from "../../collections";
import type { Glyph } from "./glyphs";
import type { TextBox } from "./words";

/** The rest may be a stamp, a footer or a corrected price. */
const MIN_TRANSPARENT_RATIO = 0.8;
const MIN_HEADING_SCALE = 1.4;
// In multiples of the font size.
const WORD_GAP = 0.3;
const MAX_WORD_GAP = 1.5;

/** Whether `glyphs` are the transparent text that character recognition lays over a scan. */
export function isOcrLayer(glyphs: readonly Glyph[]): boolean {
  return getRatio(glyphs, (glyph) => glyph.isTransparent) >= MIN_TRANSPARENT_RATIO;
}

/** Gives the words of each phrase one font size and even gaps, which recognition only estimates. */
export function normalizeOcrWords(words: readonly TextBox[]): TextBox[] {
  const sizes = words.map(({ fontSize }) => fontSize).sort((a, b) => a - b);
  const bodySize = sizes[Math.floor(sizes.length / 2)] ?? 0;
  const headingSize = bodySize * MIN_HEADING_SCALE;
  return words.map((word, index) => {
    const fontSize = word.fontSize < headingSize ? bodySize : headingSize;
    const nextLeft = words[index + 1]?.left ?? Infinity;
    const gap = (nextLeft - word.right) / fontSize;
    const right = gap > 0 && gap < MAX_WORD_GAP ? nextLeft - fontSize * WORD_GAP : word.right;
    return { ...word, fontSize, right };
  });
}
