import { createRequire } from "node:module";
import { dirname } from "node:path";
import { IMPORT_LIMITS } from "@cloche/domain";
import type { PDFDocumentProxy, PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import { memoize } from "../../collections";
import { assertWithinLimit, MenuImportError } from "../../menu-import-error";
import type { Matrix } from "./geometry";
import { createGraphicsState, type Font } from "./graphics-state";
import { hasOcrLayer, normalizeOcrWords } from "./ocr-layer";
import { removeOverprintedWords } from "./overprinted-words";
import { tracePage, type PageDrawing, type PageResources } from "./trace-page";
import { findVisibleGlyphs } from "./visible-glyphs";
import { createWordLists, type TextBox } from "./words";

/** The text of a page, or of its part in one writing direction. */
export interface PageText {
  /** The visible words, in drawing order. */
  words: TextBox[];
  /** Whether the words were recognised in a scan. */
  isScan: boolean;
}

export interface PdfText {
  pages: PageText[];
  languageTag: string | undefined;
}

const MAX_OPERATOR_COUNT = 1_000_000;
/** Finding a page's columns takes quadratic time. */
const MAX_PAGE_WORD_COUNT = 5000;
const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve("pdfjs-dist/package.json"));
const SUBSET_PREFIX = /^[A-Z]{6}\+/;
const DEFAULT_WIDTH_SCALE = 0.001;

function readFont(page: PDFPageProxy, id: string): Font {
  const { name, fontMatrix } = page.commonObjs.get(id) as { name?: string; fontMatrix?: Matrix };
  return {
    name: name?.replace(SUBSET_PREFIX, "") ?? id,
    widthScale: fontMatrix?.[0] ?? DEFAULT_WIDTH_SCALE,
  };
}

function readWords(drawing: PageDrawing): PageText[] {
  const isScan = hasOcrLayer(drawing);
  return createWordLists(findVisibleGlyphs(drawing, isScan)).map((drawnWords) => {
    assertWithinLimit("Word count of a PDF page", drawnWords.length, MAX_PAGE_WORD_COUNT);
    const words = removeOverprintedWords(drawnWords);
    return { words: isScan ? normalizeOcrWords(words) : words, isScan };
  });
}

async function readDocument(
  pdf: PDFDocumentProxy,
  operatorNames: PageResources["operatorNames"],
): Promise<PdfText> {
  assertWithinLimit("PDF page count", pdf.numPages, IMPORT_LIMITS.pdfPageCount);
  const layers = await pdf.getOptionalContentConfig();
  const isLayerVisible = (layer: unknown): boolean => Boolean(layers.isVisible(layer));
  const pages: PageText[] = [];
  let operatorCount = 0;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const operatorList = await page.getOperatorList();
    operatorCount += operatorList.fnArray.length;
    assertWithinLimit("PDF operator count", operatorCount, MAX_OPERATOR_COUNT);
    const { transform, width, height } = page.getViewport({ scale: 1 });
    const drawing = tracePage(
      operatorList,
      createGraphicsState(transform as unknown as Matrix, [0, 0, width, height]),
      { operatorNames, isLayerVisible, getFont: memoize((id) => readFont(page, id)) },
    );
    pages.push(...readWords(drawing));
    page.cleanup();
  }
  const { info } = await pdf.getMetadata();
  return { pages, languageTag: (info as { Language?: string | null }).Language ?? undefined };
}

/** PDF.js would read a truncated file as a part of the menu, or as an earlier revision of it. */
function assertComplete(bytes: Uint8Array): void {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (buffer.lastIndexOf("%%EOF") < buffer.lastIndexOf(" 0 obj"))
    throw new MenuImportError("unreadable_file", "The PDF has no %%EOF after its last object");
}

/** Reads the text that a viewer shows of a PDF. */
export async function readPdfText(bytes: Uint8Array): Promise<PdfText> {
  assertComplete(bytes);
  // This is PDF.js's build for Node. It is slow to load, so it is imported on first use.
  const { getDocument, OPS } = await import("pdfjs-dist/legacy/build/pdf.mjs");
  const operatorNames = new Map(Object.entries(OPS).map(([name, operator]) => [operator, name]));
  const loadingTask = getDocument({
    // PDF.js detaches the buffer that it is given, so it gets a copy.
    data: new Uint8Array(bytes),
    // Text in a Chinese, Japanese or Korean font needs these character maps.
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    // No image is decoded.
    maxImageSize: 0,
    isEvalSupported: false,
    verbosity: 0,
  });
  try {
    return await readDocument(await loadingTask.promise, operatorNames);
  } catch (error) {
    if (error instanceof MenuImportError) throw error;
    throw new MenuImportError("unreadable_file", `The PDF cannot be read: ${String(error)}`);
  } finally {
    await loadingTask.destroy();
  }
}
