import {
  IMPORT_LIMITS,
  importFailureSchema,
  LIMITS,
  type ImportFailureReason,
} from "@cloche/domain";
import { isRequestFailure } from "@/domain/api/request.error";
import { formatProductCount } from "@/presentation/text/count.text";
import { getErrorMessage } from "@/presentation/text/error.text";

export type SourceKind = "link" | "file";

export interface FailureText {
  title: string;
  advice: string;
  suggestedUrls: string[];
}

const NO_MENU_TITLES = { link: "No menu found at this link", file: "No menu found in this file" };

const ADVICE_BY_REASON: Record<ImportFailureReason, string> = {
  invalid_url: "This is not a web address. Copy it from your browser's address bar.",
  unreachable: "The site could not be reached. Check that the link opens in your browser.",
  not_found: "The page does not exist. Check that the link opens in your browser.",
  access_denied:
    "The site needs a sign-in, or keeps readers like Cloche out. Save the page as a PDF and choose that file.",
  timeout: "The site took too long to answer. Try again in a moment.",
  too_large: `It is too large to read. Import it in parts of at most ${IMPORT_LIMITS.fileBytes / 2 ** 20} MB, ${IMPORT_LIMITS.pdfPageCount} pages and ${formatProductCount(LIMITS.productsPerMenu)}.`,
  no_items: "It lists no dishes or drinks. Try the page or PDF that shows them with their prices.",
  script_rendered:
    "The page is built by scripts, which Cloche does not run. Save it as a PDF from your browser and choose that file.",
  scanned_pdf:
    "This PDF is a scan or a picture, with no text in it. Try the original PDF, or a spreadsheet.",
  image: "The link leads to a picture. Try a page or PDF with text, or a spreadsheet.",
  unreadable_file: "The PDF is damaged or has a password. Save a new copy and try that.",
  not_utf8: "Cloche reads PDF and CSV files. In your spreadsheet app, save it as “CSV UTF-8”.",
  missing_header: "The spreadsheet needs a row of headings, such as Category, Name and Price.",
  malformed_row: "A row has an extra comma, as in 9,50, or a stray quotation mark.",
};

/** Returns the user's words for a failure to read a link or file. */
export function getFailureText(error: unknown, sourceKind: SourceKind): FailureText {
  const failure = isRequestFailure(error) ? error : undefined;
  const details =
    failure?.code === "payload_too_large"
      ? { reason: "too_large", suggestedUrls: [] }
      : failure?.details;
  const { data } = importFailureSchema.safeParse(details);
  if (!data)
    return {
      title: `Couldn't read this ${sourceKind}`,
      advice: getErrorMessage(error),
      suggestedUrls: [],
    };

  const { reason, suggestedUrls, line } = data;
  const cause = ADVICE_BY_REASON[reason] + (line ? ` See line ${line}.` : "");
  const advice =
    suggestedUrls.length > 0 ? "The menu may be on a page that this one links to." : cause;
  return { title: NO_MENU_TITLES[sourceKind], advice, suggestedUrls };
}
