import type { ImportDraft } from "@cloche/domain";
import { createDraft } from "../create-draft";
import { scanPrices } from "../layout/scan-prices";
import { MenuImportError } from "../menu-import-error";
import { flagDoubtfulPrices } from "./doubtful-prices";
import { createLines } from "./lines/create-lines";
import { readCategories } from "./read-categories";
import { readPdfText, type PageText } from "./text/read-pdf-text";
import { countCharacters } from "./text/words";

/** A scan may still carry a page number or a watermark as text. */
const MIN_TEXT_LAYER_LENGTH = 20;

function hasScannedPrice({ isScan, words }: PageText): boolean {
  return isScan && words.some(({ text }) => scanPrices(text).length > 0);
}

/** Reads the menu in a PDF's text layer. Throws `MenuImportError` if it has none. */
export async function parsePdfMenu(
  bytes: Uint8Array,
  options: { venueCurrency?: string } = {},
): Promise<ImportDraft> {
  const { pages, languageTag } = await readPdfText(bytes);
  const wordLists = pages.map(({ words }) => words);
  if (countCharacters(wordLists.flat()) < MIN_TEXT_LAYER_LENGTH) {
    throw new MenuImportError("scanned_pdf", "The PDF has no text layer");
  }
  const categories = readCategories(createLines(wordLists));
  const draft = createDraft(categories, { languageTag, venueCurrency: options.venueCurrency });
  if (draft.categories.length === 0)
    throw new MenuImportError("no_items", "The PDF lists no products");
  return {
    ...draft,
    categories: flagDoubtfulPrices(draft.categories, pages.some(hasScannedPrice)),
  };
}
