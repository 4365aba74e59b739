import type { ImportFailure, ImportFailureReason } from "@cloche/domain";

/** The input holds no menu that can be read. */
export class MenuImportError extends Error {
  override readonly name = "MenuImportError";
  readonly failure: ImportFailure;

  constructor(reason: ImportFailureReason, message: string, details: Partial<ImportFailure> = {}) {
    super(message);
    this.failure = { reason, suggestedUrls: [], ...details };
  }
}

export function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit)
    throw new MenuImportError("too_large", `${name} is ${value}; the limit is ${limit}`);
}
