import { IMPORT_LIMITS } from "@cloche/domain";
import { getDocumentProxy } from "unpdf";
import { assertWithinLimit, MenuImportError } from "../menu-import-error";

/** A piece of text on a page. Coordinates are in points from the top left; `y` is the baseline. */
export interface TextBox {
  text: string;
  left: number;
  right: number;
  y: number;
  fontName: string;
  fontSize: number;
}

export interface PdfText {
  pages: TextBox[][];
  languageTag: string | undefined;
}

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;

async function readPage(pdf: PdfDocument, pageNumber: number): Promise<TextBox[]> {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return items.flatMap((item) => {
    if (!("str" in item) || item.str.trim() === "") return [];
    const [, , skew = 0, scale = 0, x = 0, baseline = 0] = item.transform as number[];
    const [left = 0, y = 0] = viewport.convertToViewportPoint(x, baseline) as number[];
    const fontSize = Math.round(Math.hypot(skew, scale) * 2) / 2;
    return { text: item.str, left, right: left + item.width, y, fontName: item.fontName, fontSize };
  });
}

async function readDocument(pdf: PdfDocument): Promise<PdfText> {
  assertWithinLimit("PDF page count", pdf.numPages, IMPORT_LIMITS.pdfPageCount);
  const pages: TextBox[][] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++)
    pages.push(await readPage(pdf, pageNumber));
  const { info } = await pdf.getMetadata();
  return { pages, languageTag: (info as { Language?: string | null }).Language ?? undefined };
}

/** Reads the text layer of a PDF. */
export async function readPdfText(bytes: Uint8Array): Promise<PdfText> {
  let pdf: PdfDocument | undefined;
  try {
    // PDF.js detaches the buffer that it is given, so it gets a copy.
    pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
    return await readDocument(pdf);
  } catch (error) {
    if (error instanceof MenuImportError) throw error;
    throw new MenuImportError("unreadable_file", `The PDF cannot be read: ${String(error)}`);
  } finally {
    await pdf?.loadingTask.destroy();
  }
}
