import type { ImportDraft, ImportFailure } from "@cloche/domain";
import { MenuImportError, type MenuSource, parseMenu } from "@cloche/menu-import";

export type ParseResult = { draft: ImportDraft } | { failure: ImportFailure; message: string };

/** Returns a failure as data, because an error loses its class and fields between threads. */
export async function runParser(source: MenuSource): Promise<ParseResult> {
  try {
    return { draft: await parseMenu(source) };
  } catch (error) {
    if (error instanceof MenuImportError) return { failure: error.failure, message: error.message };
    throw error;
  }
}
