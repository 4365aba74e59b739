import type { ImportDraft } from "@cloche/domain";
import { getRatio } from "../collections";
import { createDraft } from "../create-draft";
import { isMenu } from "../is-menu";
import { extractMenu } from "../layout/extract-menu";
import { MenuImportError } from "../menu-import-error";
import type { ParsedCategory } from "../parsed-menu";
import { createRuns } from "./create-runs";
import { createLines } from "./lines/create-lines";
import { isPriced, type TextLine } from "./lines/text-lines";
import { groupIntoProducts } from "./products/product-lines";
import { readProducts } from "./products/read-products";
import { readPdfText } from "./text/read-pdf-text";
import { countCharacters } from "./text/words";

/** A scan may still carry a page number or a watermark as text. */
const MIN_TEXT_LAYER_LENGTH = 20;
const MIN_PRICED_LINE_RATIO = 0.08;

function readCategories(lines: readonly TextLine[]): ParsedCategory[] {
  // Without prices to divide the lines, dishes are recognised by their words, as on a web page.
  if (getRatio(lines, isPriced) < MIN_PRICED_LINE_RATIO)
    return extractMenu(createRuns(lines), true);
  const categories = readProducts(groupIntoProducts(lines));
  return isMenu(categories, true) ? categories : [];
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
  return draft;
}
