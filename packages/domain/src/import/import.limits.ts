const MEBIBYTE = 1024 * 1024;

/** Limits of menu import. Sizes count bytes after decompression. */
export const IMPORT_LIMITS = {
  /** A PDF or CSV file, and any download. */
  fileBytes: 25 * MEBIBYTE,
  htmlBytes: 10 * MEBIBYTE,
  pdfPageCount: 60,
  nestingDepth: 512,
  redirectCount: 5,
  fetchTimeoutMs: 15_000,
  parseTimeoutMs: 20_000,
  parseMemoryBytes: 1024 * MEBIBYTE,
  /** Links and files that one venue can read. */
  readsPerHour: 60,
  confirmationsPerHour: 30,
  suggestedUrlCount: 12,
} as const;
