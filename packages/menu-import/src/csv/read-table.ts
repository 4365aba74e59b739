import { CsvError, parse, type Options } from "csv-parse/sync";
import { findMaxBy } from "../collections";
import { MenuImportError } from "../menu-import-error";
import { identifyColumns, type Column, type Field } from "./columns";

export interface Table {
  columns: Column[];
  ignoredHeaders: string[];
  /** The rows below the header that have any text. */
  rows: string[][];
}

const DELIMITERS = [",", ";", "\t", "|"];
/** The header is searched for in this many rows, below any title. */
const HEADER_SEARCH_ROW_COUNT = 20;
/** Fields whose value is never a number. */
const WORD_FIELDS: Field[] = ["category", "name", "description", "currency", "imageUrl"];
const PARSE_OPTIONS = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  skip_records_with_empty_values: true,
  trim: true,
} satisfies Options;
/** The apostrophe with which export keeps a cell from running as a formula. */
const FORMULA_ESCAPE = /^'(?='*[=+\-@＝＋－＠])/;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new MenuImportError("not_utf8", "The file is not UTF-8 text");
  }
}

function findHeader(text: string): {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  columns: Column[];
} {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parse(text, {
      ...PARSE_OPTIONS,
      delimiter,
      to: HEADER_SEARCH_ROW_COUNT,
      trim: false,
      ltrim: true,
      skip_records_with_error: true,
    })
      .map((row) => row.map((cell) => cell.trim()))
      .map((cells, rowIndex) => ({ delimiter, rowIndex, cells, columns: identifyColumns(cells) }))
      .filter(
        ({ columns }) =>
          columns.length > 1 && columns.some(({ field }) => field === "name" || field === "id"),
      ),
  );
  const header = findMaxBy(candidates, ({ columns }) => columns.length);
  if (!header)
    throw new MenuImportError(
      "missing_header",
      "No row has a Name or ID header and another known header",
    );
  return header;
}

/** Whether the cents of an unquoted `9,50` fill the text column after the price. */
function splitsPrice(cells: readonly string[], columns: readonly Column[]): boolean {
  const index = columns.findLast(({ field }) => field === "price")?.index ?? Infinity;
  const nextField = columns.find((column) => column.index === index + 1)?.field;
  return (
    nextField !== undefined &&
    WORD_FIELDS.includes(nextField) &&
    /^\D*\d+,\d\d$/.test(cells.slice(index, index + 2).join())
  );
}

/** Reads a CSV file as spreadsheets save it: with any common delimiter, title rows and empty rows. */
export function readTable(bytes: Uint8Array): Table {
  const text = decodeText(bytes);
  const { delimiter, rowIndex, cells: headers, columns } = findHeader(text);

  function cleanRow(cells: string[], { lines }: { lines: number }): string[] | null {
    // An unquoted delimiter, as in 9,50, would shift the cells after it into the wrong columns.
    if (
      cells.slice(headers.length).some(Boolean) ||
      (delimiter === "," && splitsPrice(cells, columns))
    ) {
      throw new MenuImportError(
        "malformed_row",
        `Line ${lines} has an unquoted "${delimiter}" in a cell`,
        {
          line: lines,
        },
      );
    }
    const isRepeatedHeader = columns.every(({ index }) => cells[index] === headers[index]);
    return isRepeatedHeader
      ? null
      : cells.map((cell) => cell.trim().replace(FORMULA_ESCAPE, "").replace(/\r\n?/g, "\n"));
  }

  try {
    return {
      columns,
      ignoredHeaders: headers.filter(
        (header, index) => header && !columns.some((column) => column.index === index),
      ),
      rows: parse(text, { ...PARSE_OPTIONS, delimiter, from: rowIndex + 2, on_record: cleanRow }),
    };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new MenuImportError("malformed_row", error.message, { line: Number(error.lines) });
  }
}
