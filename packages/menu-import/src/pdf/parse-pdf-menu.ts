import type { ImportDraft } from "@cloche/domain";
import { findMaxBy, groupBy } from "../collections";
import { createDraft } from "../create-draft";
import { extractMenu } from "../layout/extract-menu";
import type { TextRun } from "../layout/text-run";
import { MenuImportError } from "../menu-import-error";
import { readPdfText, type TextBox } from "./read-pdf-text";
import { orderLines } from "./reading-order";
import { removeCaptionNumbers, removeDetachedNumbers, removeVerticalTitles } from "./stray-text";
import { getStyle, type TextLine } from "./text-lines";

/** A scan may still carry a page number or a watermark as text. */
const MIN_TEXT_LAYER_LENGTH = 20;
/** Text 30% larger than the body counts as a heading. */
const PROMINENCE_PER_SIZE_RATIO = 5;

function countCharacters(boxes: readonly TextBox[]): number {
  return boxes.reduce((sum, box) => sum + box.text.length, 0);
}

function createRuns(lines: readonly TextLine[]): TextRun[] {
  const boxesBySize = groupBy(lines.flat(), (box) => box.fontSize);
  const [bodySize = 1] = findMaxBy([...boxesBySize], ([, boxes]) => countCharacters(boxes)) ?? [];
  return lines.flatMap((line) =>
    line.map((box, index) => ({
      text: box.text.replace(/\s+/g, " ").trim(),
      imageUrl: null,
      style: getStyle(box),
      prominence: Math.max(0, (box.fontSize / bodySize - 1) * PROMINENCE_PER_SIZE_RATIO),
      roleHint: null,
      isControl: false,
      startsLine: index === 0,
      depth: 1,
      boundaryDepth: index === 0 ? 1 : 1.5,
      panelLabel: null,
    })),
  );
}

/** Reads the menu in a PDF's text layer. Throws `MenuImportError` if it has none. */
export async function parsePdfMenu(
  bytes: Uint8Array,
  options: { venueCurrency?: string } = {},
): Promise<ImportDraft> {
  const { pages, languageTag } = await readPdfText(bytes);
  if (countCharacters(pages.flat()) < MIN_TEXT_LAYER_LENGTH) {
    throw new MenuImportError("scanned_pdf", "The PDF has no text layer");
  }
  const menuPages = removeCaptionNumbers(pages).map(removeVerticalTitles);
  const lines = removeDetachedNumbers(menuPages.flatMap(orderLines));
  const categories = extractMenu(createRuns(lines), true);
  const draft = createDraft(categories, { languageTag, venueCurrency: options.venueCurrency });
  if (draft.categories.length === 0)
    throw new MenuImportError("no_items", "The PDF lists no products");
  return draft;
}
