/** Letters that guests type in another form and that Unicode does not decompose. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  ة: "ه",
  ى: "ي",
  ی: "ي",
  ک: "ك",
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_EQUIVALENTS).join("")}]`, "g");

/**
 * Accents, Hebrew points, Arabic vowel marks and hamza, the Devanagari nukta and Thai tone marks.
 * Devanagari and Thai vowel signs and Japanese voicing marks distinguish words, so they stay.
 */
const OPTIONAL_MARKS = /(?=\p{M})[\u0300-\u06ff]|\u093c|[\u0e48-\u0e4b]/gu;

/** Apostrophes, the Arabic tatweel and the Persian zero-width non-joiner. */
const OPTIONAL_CHARACTERS = /['’\u0640]|\u200c/g;

const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

/** Reduces `text` to a form in which substring comparison ignores case, accents and width. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(OPTIONAL_MARKS, "")
    .replace(OPTIONAL_CHARACTERS, "")
    .replace(REPLACED_LETTERS, (letter) => LETTER_EQUIVALENTS[letter] ?? letter)
    .replace(KATAKANA, (letter) =>
      String.fromCharCode(letter.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

/** Returns the normalized words of `query`. A match contains all of them. */
export function splitQueryWords(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
