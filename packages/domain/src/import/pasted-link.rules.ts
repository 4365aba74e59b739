/** The invisible characters of copied text, except the non-joiner that Persian words contain. */
const FORMAT_CHARACTERS = /(?!\u200c)\p{Cf}/gu;
/** What ends a link: spaces, quotation marks, CJK punctuation, emoji and the middle of `[text](url)`. */
const WORD_SEPARATOR = /[\s<>"“”„«»。，、：！？（）「」【】\p{Extended_Pictographic}]|\]\(/gu;
/** Pasting after a typed `https://` repeats the scheme; the last one counts. */
const URL_WITH_SCHEME = /(?:(https?)(?::\/\/?|\/\/))+([^/].*)/i;
/** A host with a dot, then an optional port and path. An e-mail address does not match. */
const URL_WITHOUT_SCHEME =
  /^[^\s./:@]+(?:\.[^\s./:@]+)*\.(?:[^\s./:@\d]{2,}|xn--\w+|\d+\.\d+\.\d+)(?::\d+)?(?:[/?#].*)?$/;

/** Removes the label and punctuation around a link, keeping brackets that belong to it. */
function trimPunctuation(word: string): string {
  const link = word.replace(/^[(['‘*]+|^\p{L}+:(?=www\.)/iu, "");
  return link.replace(link.includes("(") ? /[.,;:!?'’*]+$/ : /[.,;:!?'’*)\]]+$/, "");
}

/**
 * Finds the link in pasted text. Returns the URLs to try in order: one if it has a scheme, HTTPS
 * and then HTTP if it has none, and none if the text holds no web link.
 */
export function listPastedUrls(text: string): string[] {
  const words = text
    .replace(FORMAT_CHARACTERS, "")
    .trim()
    // A file name may contain spaces and punctuation, which elsewhere end the link.
    .replace(/\/[^/:]+\.pdf$/i, (fileName) => fileName.replace(WORD_SEPARATOR, encodeURI))
    .split(WORD_SEPARATOR);
  for (const word of words) {
    const [, scheme, address] = URL_WITH_SCHEME.exec(word) ?? [];
    if (scheme && address) return [`${scheme.toLowerCase()}://${trimPunctuation(address)}`];
  }

  const links = words.map(trimPunctuation).filter((word) => URL_WITHOUT_SCHEME.test(word));
  // An abbreviation such as "St.Pauli" looks like a bare host.
  const link = links.find((candidate) => /^www\.|\//i.test(candidate)) ?? links[0];
  return link ? [`https://${link}`, `http://${link}`] : [];
}
