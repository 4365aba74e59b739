// PDF.js needs this method to list a page's operators, and Node 20 lacks it.
import "core-js/es/array-buffer/transfer-to-fixed-length.js";
import { createRequire } from "node:module";
import { dirname } from "node:path";
import { IMPORT_LIMITS } from "@cloche/domain";
import { getDocumentProxy, getResolvedPDFJS } from "unpdf";
import { memoize } from "../../collections";
import { assertWithinLimit, MenuImportError } from "../../menu-import-error";
import type { Matrix } from "./geometry";
import { createGraphicsState, type Font } from "./graphics-state";
import { isOcrLayer, normalizeOcrWords } from "./ocr-layer";
import { removeOverprintedWords } from "./overprinted-words";
import { tracePage, type PageResources } from "./trace-page";
import { findVisibleGlyphs } from "./visible-glyphs";
import { createWordLists, type TextBox } from "./words";

export interface PdfText {
  /** Each page's visible words, in drawing order. */
  pages: TextBox[][];
  languageTag: string | undefined;
}

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;
type PdfPage = Awaited<ReturnType<PdfDocument["getPage"]>>;

/** PDF.js omits the text in a Chinese, Japanese or Korean font without these, and unpdf lacks them. */
const CMAP_DIRECTORY = `${dirname(createRequire(import.meta.url).resolve("pdfjs-dist/package.json"))}/cmaps/`;
const SUBSET_PREFIX = /^[A-Z]{6}\+/;
const DEFAULT_WIDTH_SCALE = 0.001;

function readFont(page: PdfPage, id: string): Font {
  const { name, fontMatrix } = page.commonObjs.get(id) as { name?: string; fontMatrix?: Matrix };
  return {
    name: name?.replace(SUBSET_PREFIX, "") ?? id,
    widthScale: fontMatrix?.[0] ?? DEFAULT_WIDTH_SCALE,
  };
}

async function readPage(
  page: PdfPage,
  resources: Omit<PageResources, "getFont">,
): Promise<TextBox[][]> {
  const { transform, width, height } = page.getViewport({ scale: 1 });
  const drawing = tracePage(
    await page.getOperatorList(),
    createGraphicsState(transform as unknown as Matrix, [0, 0, width, height]),
    { ...resources, getFont: memoize((id) => readFont(page, id)) },
  );
  const isScan = isOcrLayer(drawing.glyphs);
  const wordLists = createWordLists(findVisibleGlyphs(drawing, isScan)).map(removeOverprintedWords);
  return isScan ? wordLists.map(normalizeOcrWords) : wordLists;
}

async function readDocument(pdf: PdfDocument): Promise<PdfText> {
  assertWithinLimit("PDF page count", pdf.numPages, IMPORT_LIMITS.pdfPageCount);
  const { OPS } = await getResolvedPDFJS();
  const operatorNames = new Map(Object.entries(OPS).map(([name, operator]) => [operator, name]));
  const layers = await pdf.getOptionalContentConfig();
  const isLayerVisible = (layer: unknown): boolean => Boolean(layers.isVisible(layer));
  const pages: TextBox[][] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    pages.push(...(await readPage(page, { operatorNames, isLayerVisible })));
    page.cleanup();
  }
  const { info } = await pdf.getMetadata();
  return { pages, languageTag: (info as { Language?: string | null }).Language ?? undefined };
}

/** Reads the text that a viewer shows of a PDF. */
export async function readPdfText(bytes: Uint8Array): Promise<PdfText> {
  let pdf: PdfDocument | undefined;
  try {
    // PDF.js detaches the buffer that it is given, so it gets a copy. It decodes no image.
    pdf = await getDocumentProxy(new Uint8Array(bytes), {
      verbosity: 0,
      maxImageSize: 0,
      cMapUrl: CMAP_DIRECTORY,
    });
    return await readDocument(pdf);
  } catch (error) {
    if (error instanceof MenuImportError) throw error;
    throw new MenuImportError("unreadable_file", `The PDF cannot be read: ${String(error)}`);
  } finally {
    await pdf?.loadingTask.destroy();
  }
}
