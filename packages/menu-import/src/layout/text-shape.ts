import { LIMITS } from "@cloche/domain";
import { CONTINUATION } from "./vocabulary";

const UPPERCASE_LETTER = /\p{Lu}/u;
const LOWERCASE_LETTER = /\p{Ll}/u;
const NAME_SEPARATOR =
  /(?: [-–—|•~]|[:–—]|-(?= (?!(?:und|oder|en|och|og|and|&) ))| \/(?<=[A-Z] \/)(?= [a-z]))\s*| (?=\((?:[^)]*,[^)]*,|[^)]{45}))/;
const OPEN_BRACKET = /\([^)]*$/;
const UPPERCASE_NAME = /^([^\p{Ll}]*\p{Lu}{3}[^\p{Ll}( ]*) (?=\p{Lu}?\p{Ll}{2})/u;

export function isUppercase(text: string): boolean {
  return !LOWERCASE_LETTER.test(text) && UPPERCASE_LETTER.test(text);
}

/** Returns 0 for text that reads like a title, and more the more it reads like a sentence. */
export function getSentenceScore(text: string): number {
  const commaCount = text.match(/, |[،、]/g)?.length ?? 0;
  return (
    Math.min(3, Math.max(0, text.length - 35) / 30) +
    Math.min(1.5, commaCount * 0.5) +
    (LOWERCASE_LETTER.test(text.charAt(0)) ? 1.5 : 0) +
    (".!。".includes(text.charAt(text.length - 1)) ? 1 : 0) +
    (text.endsWith("?") ? 2 : 0) +
    (text.endsWith(")") && !text.includes("(") ? 2 : 0) +
    (CONTINUATION.test(text) ? 1.5 : 0)
  );
}

/**
 * Splits text such as `Margherita – tomato, basil` into a name and a description. Unless
 * `expectsDescription` is set, the second part must read like one.
 */
export function splitNameAndDescription(
  text: string,
  expectsDescription = false,
): [name: string, description: string] {
  const separator = NAME_SEPARATOR.exec(text.slice(0, LIMITS.nameLength));
  const title = text.slice(0, separator?.index);
  if (separator && /\p{L}{3}/u.test(title) && !OPEN_BRACKET.test(title)) {
    const description = text.slice(separator.index + separator[0].length);
    // One word, as in "Lemonade – diet", tells products apart.
    if (
      /[ ,，、]/.test(description) &&
      (expectsDescription || getSentenceScore(description) >= 0.5)
    )
      return [title, description];
  }
  const name =
    expectsDescription || text.length > 35
      ? UPPERCASE_NAME.exec(text.slice(0, 80))?.[1]
      : undefined;
  return name && name.length > 4 && (expectsDescription || text.length - name.length > 20)
    ? [name, text.slice(name.length + 1)]
    : [text, ""];
}
