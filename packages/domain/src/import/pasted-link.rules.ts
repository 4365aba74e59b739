const URL_WITH_SCHEME = /https?:\/{1,2}([^\s<>"“”]+)/i;
const OTHER_SCHEME = /^[a-z][a-z\d+.-]*:(?:\/|[^\d\s])/i;
/** A host with a dot, then an optional port and path. An e-mail address does not match. */
const URL_WITHOUT_SCHEME =
  /^[^\s./:@]+(?:\.[^\s./:@]+)*\.(?:[^\s./:@\d]{2,}|xn--\w+|\d+\.\d+\.\d+)(?::\d+)?(?:[/?#].*)?$/;

/** Removes the punctuation of the sentence around a link, keeping brackets that belong to it. */
function trimPunctuation(word: string): string {
  const link = word.replace(/^[(<["'“‘«]+/, "");
  return link.replace(link.includes("(") ? /[.,;:!?>"'”’»]+$/ : /[.,;:!?>"'”’»)\]]+$/, "");
}

/**
 * Finds the link in pasted text. Returns the URLs to try in order: one if it has a scheme, HTTPS
 * and then HTTP if it has none, and none if the text holds no web link.
 */
export function listPastedUrls(text: string): string[] {
  // A file name may contain spaces, which elsewhere end the link.
  const trimmedText = text
    .trim()
    .replace(/\/[^/:]+\.pdf$/i, (fileName) => fileName.replace(/ /g, "%20"));
  const [url, address] = URL_WITH_SCHEME.exec(trimmedText) ?? [];
  if (url && address)
    return [`${/^https/i.test(url) ? "https" : "http"}://${trimPunctuation(address)}`];

  const link = trimmedText
    .split(/\s+/)
    .map(trimPunctuation)
    .find((word) => URL_WITHOUT_SCHEME.test(word) && !OTHER_SCHEME.test(word));
  return link ? [`https://${link}`, `http://${link}`] : [];
}
