import { LIMITS } from "@cloche/domain";

const DECORATION = " \u200d*•·●■◆★~_|/:;：,=–—-";
const LEADING_DECORATION = `${DECORATION}.>»`;
const TRAILING_DECORATION = `${DECORATION}(†`;
const IRREGULAR_WHITESPACE = /[\s\u200b]{2,}|[^\S ]|\u200b/g;
const PICTOGRAPH = /(?![©®™])\p{Extended_Pictographic}|\p{Regional_Indicator}|\ufe0f/gu;
const UNSTORABLE = /[\0\p{Surrogate}]/gu;
/** Text without these needs neither of the two slower patterns above. */
const RARE_CHARACTER = /[\0\u2030-\uffff]/;
/** Diet marks and allergen codes after a name: `(V)`, `[GF/VG]`, `(a,c,g)`, `(1,3,7)`. */
const BRACKETED_CODES =
  /(?: ?[([](?:(?:v|vg|ve|gf|gfo|df)(?:\/\w{1,3})*|(?!0)\w{1,2}(?: ?, ?\w{1,2})+)[)\]])+$/i;
/** `Naan a,c,g` or `Naan GF`. Codes that start with a number could be a quantity, as in `Cola 0,3`. */
const UNBRACKETED_CODES =
  / (?:[a-zA-Z](?:, ?(?:[a-zA-Z]|\d\d?))+|(?:V,? )?(?:GF|VG|DF)(?:,? (?:GF|VG?|DF))*)$/;

export function collapseWhitespace(text: string): string {
  return text.trim().replace(IRREGULAR_WHITESPACE, " ").trim();
}

/** Makes `text` storable: valid Unicode without NUL, trimmed, and at most `maxLength` long. */
export function limitText(text: string, maxLength: number): string {
  const limitedText = text.trim().slice(0, maxLength);
  return (
    RARE_CHARACTER.test(limitedText) ? limitedText.replace(UNSTORABLE, "") : limitedText
  ).trim();
}

function trimDecoration(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && LEADING_DECORATION.includes(text.charAt(start))) start++;
  while (start < end && TRAILING_DECORATION.includes(text.charAt(end - 1))) end--;
  return text.slice(start, end);
}

export function cleanName(text: string): string {
  const plainText = RARE_CHARACTER.test(text) ? text.replace(PICTOGRAPH, "") : text;
  const name = trimDecoration(collapseWhitespace(limitText(plainText, LIMITS.nameLength)));
  return name.replace(/[)\]]$/.test(name) ? BRACKETED_CODES : UNBRACKETED_CODES, "");
}

export function cleanDescription(text: string): string {
  return trimDecoration(limitText(text, LIMITS.descriptionLength));
}
