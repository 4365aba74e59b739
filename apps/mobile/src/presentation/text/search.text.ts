import { normalizeSearchText, splitQueryWords } from "@cloche/guest-menu/search";

/** Returns a test for text that contains every word of `query`, ignoring case and accents. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = splitQueryWords(query);
  if (words.length === 0) return () => true;
  return (text) => {
    const normalizedText = normalizeSearchText(text);
    return words.every((word) => normalizedText.includes(word));
  };
}
