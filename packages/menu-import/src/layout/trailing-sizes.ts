import type { Token } from "./text-run";
import { isPriceQualifier, isSizeText } from "./vocabulary";

/** The last word of a text, with a number before it. */
const LAST_WORD = /(?<=\S) ((?:\d[\d.,/]* )?\S+)$/;

/** Whether the prices after `token` have a size between each two, and none after the last. */
function precedesShiftedSizes(tokens: readonly Token[], token: Token): boolean {
  let index = token.index + 1;
  while (tokens[index]?.kind === "price" && tokens[index + 1]?.kind === "size") index += 2;
  return token.kind === "text" && index > token.index + 1 && tokens[index]?.kind === "price";
}

/** Splits the first price's size from the name that ends with it, as in `Chowder cup $4 bowl $6`. */
export function splitTrailingSizes(tokens: readonly Token[]): Token[] {
  const splitTokens: Token[] = [];
  for (const token of tokens) {
    const size = precedesShiftedSizes(tokens, token) ? LAST_WORD.exec(token.text)?.[1] : undefined;
    if (size && /[\p{L}"”]/u.test(size) && isSizeText(size) && !isPriceQualifier(size)) {
      const name = token.text.slice(0, -size.length - 1);
      const boundaryDepth = token.depth + 0.5;
      splitTokens.push(
        { ...token, text: name },
        { ...token, kind: "size", text: size, startsLine: false, boundaryDepth },
      );
    } else splitTokens.push(token);
  }
  splitTokens.forEach((token, index) => (token.index = index));
  return splitTokens;
}
