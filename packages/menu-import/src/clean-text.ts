import { LIMITS } from "@cloche/domain";

const PICTOGRAPH = /(?![©®™])\p{Extended_Pictographic}|\p{Regional_Indicator}|\ufe0f/gu;
const LEADING_DECORATION = /^[\s\u200d*•·●■◆★~_|/:,.>»=–—-]+/;
const TRAILING_DECORATION = /(?<![\s\u200d*•·●■◆★~_|/:：,(†=–—-])[\s\u200d*•·●■◆★~_|/:：,(†=–—-]+$/;
/** Diet marks and allergen codes after a name: `(V)`, `(GF, VG)`, `(a,c,g)`, `(1,3,7)`. */
const TRAILING_CODES = /(?: ?\((?:v|vg|ve|gf|gfo|df|\w{1,2}(?: ?, ?\w{1,2})+)\))+$/i;

/** Makes `text` storable: valid Unicode without NUL, trimmed, and at most `maxLength` long. */
export function limitText(text: string, maxLength: number): string {
  return text
    .trim()
    .slice(0, maxLength)
    .replace(/[\0\p{Surrogate}]/gu, "")
    .trim();
}

function removeDecoration(text: string): string {
  return text
    .replace(LEADING_DECORATION, "")
    .replace(TRAILING_DECORATION, "")
    .replace(/\s{2,}|[^\S ]/g, " ");
}

export function cleanName(text: string): string {
  const name = removeDecoration(limitText(text, LIMITS.nameLength).replace(PICTOGRAPH, ""));
  return name.replace(TRAILING_CODES, "");
}

export function cleanDescription(text: string): string {
  return removeDecoration(limitText(text, LIMITS.descriptionLength));
}
