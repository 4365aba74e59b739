import { IMPORT_LIMITS, LIMITS, type ImportDraft } from "@cloche/domain";
import { parseCsvMenu } from "./csv/parse-csv-menu";
import { parseHtmlMenu } from "./html/parse-html-menu";
import { assertWithinLimit, MenuImportError } from "./menu-import-error";
import { parsePdfMenu } from "./pdf/parse-pdf-menu";

export interface MenuSource {
  bytes: Uint8Array;
  /** Where the bytes were fetched from, after redirects. Without it they are a PDF or CSV file. */
  url?: string;
  /** The `Content-Type` header. */
  contentType?: string;
  /** Settles symbols that several currencies share, such as `$`. */
  venueCurrency?: string;
}

/** A PDF's signature may follow up to this many bytes of other data. */
const PDF_SIGNATURE_RANGE = 1024;

async function parseSource({
  bytes,
  url,
  contentType = "",
  venueCurrency,
}: MenuSource): Promise<ImportDraft> {
  assertWithinLimit("Size in bytes", bytes.length, IMPORT_LIMITS.fileBytes);
  // Servers often send a PDF as application/octet-stream, so its signature decides.
  if (Buffer.from(bytes.subarray(0, PDF_SIGNATURE_RANGE)).includes("%PDF-")) {
    return parsePdfMenu(bytes, { venueCurrency });
  }
  if (contentType.startsWith("image/"))
    throw new MenuImportError("image", `Content-Type is ${contentType}`);
  if (!url || contentType.includes("csv") || /\.csv(?:$|[?#])/i.test(url)) {
    return parseCsvMenu(bytes, { venueCurrency });
  }
  assertWithinLimit("HTML size in bytes", bytes.length, IMPORT_LIMITS.htmlBytes);
  const charset = /charset="?([\w-]+)/i.exec(contentType)?.[1];
  return parseHtmlMenu(bytes, { url, charset, venueCurrency });
}

/** Reads the menu in a web page, PDF or CSV file. Rejects with `MenuImportError` if it has none. */
export async function parseMenu(source: MenuSource): Promise<ImportDraft> {
  const draft = await parseSource(source);
  const productCount = draft.categories.reduce((sum, category) => sum + category.items.length, 0);
  assertWithinLimit("Product count", productCount, LIMITS.productsPerMenu);
  assertWithinLimit("Category count", draft.categories.length, LIMITS.categoriesPerMenu);
  return draft;
}
