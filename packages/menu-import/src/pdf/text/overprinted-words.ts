import { groupBy } from "../../collections";
import { isCopy, type TextBox } from "./words";

/** In points. Words that overlap lie in the same band or in adjacent ones. */
const BAND_HEIGHT = 8;
const DIGIT = /\d/;

function replacesNumber(word: TextBox, earlierWord: TextBox): boolean {
  const overlap = Math.min(word.right, earlierWord.right) - Math.max(word.left, earlierWord.left);
  const minWidth = Math.min(word.right - word.left, earlierWord.right - earlierWord.left);
  return (
    overlap > minWidth / 2 &&
    Math.abs(word.y - earlierWord.y) < Math.min(word.fontSize, earlierWord.fontSize) / 2 &&
    DIGIT.test(word.text) &&
    DIGIT.test(earlierWord.text)
  );
}

/**
 * Removes the words that are drawn again in the same position, and the numbers with another drawn
 * over them: the image or rounded label that hides an old price is not a known cover.
 */
export function removeOverprintedWords(words: readonly TextBox[]): TextBox[] {
  const entries = words.map((word, index) => ({
    word,
    index,
    band: Math.floor(word.y / BAND_HEIGHT),
  }));
  const entriesByBand = groupBy(entries, ({ band }) => band);
  return entries.flatMap(({ word, index, band }) => {
    const hasLaterWord = (predicate: typeof isCopy): boolean =>
      [band, band - 1, band + 1].some((nearBand) =>
        entriesByBand
          .get(nearBand)
          ?.some((other) => other.index > index && predicate(other.word, word)),
      );
    if (hasLaterWord(isCopy)) return [];
    if (!DIGIT.test(word.text) || !hasLaterWord(replacesNumber)) return word;
    // Dot leaders make one word of a name and its price.
    const [name] = /^.*[.…_]{2}/.exec(word.text) ?? [];
    return name ? { ...word, text: name } : [];
  });
}
