const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u05ea\u0620-\u064a\u066e-\u06d3\ufb20-\ufdff\ufe70-\ufefc]/
  .source;
const RIGHT_TO_LEFT_PHRASE = new RegExp(
  `${RIGHT_TO_LEFT_LETTER}(?: ?${RIGHT_TO_LEFT_LETTER})+`,
  "g",
);
/** Ligatures, Arabic presentation forms, and the radicals that some fonts give for ideographs. */
const PRESENTATION_FORMS = /[\u2f00-\u2fd5\ufb00-\ufdff\ufe70-\ufefc]+/g;
/** Dots or dashes that lead from a name to its price. */
const LEADER = /(?:\. ){3,}\.?|[._·…-]{4,}|……+/g;
/** As in `£7. 95`. */
const SPACE_BEFORE_CENTS = / (?=\d[059](?: ?\p{Sc})?$)(?<=(?:^|\p{Sc} ?)\d+[.,] )/u;
/** Two of the 14 allergen numbers, such as `(5,11)`, look like a price with cents. */
const ALLERGEN_PAIR = /\(\d{1,2},1[0-4]\)/g;

/** Converts glyphs in their order on the page to the text that a reader sees. A leader becomes `…`. */
export function normalizeText(text: string): string {
  return text
    .replace(RIGHT_TO_LEFT_PHRASE, (phrase) => [...phrase].reverse().join(""))
    .replace(PRESENTATION_FORMS, (forms) => forms.normalize("NFKC"))
    .replace(LEADER, " … ")
    .replace(SPACE_BEFORE_CENTS, "")
    .replace(ALLERGEN_PAIR, "")
    .trim();
}
