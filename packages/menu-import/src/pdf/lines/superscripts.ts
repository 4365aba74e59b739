import type { TextBox } from "../text/words";

const MAX_SUPERSCRIPT_SCALE = 0.85;
/** Allergen and additive codes: `12,18`, `a, g`, `2)5)`. */
const CODES = /^ ?\(?(?:(?:\d{1,2}|[a-z]\d?)(?:[,)/-]+|$))+$/i;
const CENTS = /^ ?[.,]?(\d\d\p{Sc}?)$/u;

function isSuperscript(word: TextBox, base: TextBox): boolean {
  const rise = (base.y - word.y) / base.fontSize;
  const gap = (word.left - base.right) / base.fontSize;
  return (
    word.fontSize < base.fontSize * MAX_SUPERSCRIPT_SCALE &&
    rise > 0.15 &&
    rise < 0.7 &&
    Math.abs(gap) < 1
  );
}

/** Joins raised cents to their price, and removes the raised codes that would read as prices. */
export function resolveSuperscripts(words: readonly TextBox[]): TextBox[] {
  const baseWords: TextBox[] = [];
  for (const word of words) {
    const base = baseWords.at(-1);
    if (!base || !isSuperscript(word, base) || !(CODES.test(word.text) || CENTS.test(word.text))) {
      baseWords.push(word);
      continue;
    }
    const cents = CENTS.exec(word.text)?.[1];
    const text = cents ? base.text.replace(/(?<=\d)[.,]?$/, `.${cents}`) : base.text;
    baseWords[baseWords.length - 1] = { ...base, text, right: word.right };
  }
  return baseWords;
}
