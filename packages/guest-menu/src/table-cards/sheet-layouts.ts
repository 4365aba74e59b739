export interface SizeMm {
  widthMm: number;
  heightMm: number;
}

export const PAPER_SIZES = {
  a4: { widthMm: 210, heightMm: 297 },
  letter: { widthMm: 215.9, heightMm: 279.4 },
} satisfies Record<string, SizeMm>;

export type PaperName = keyof typeof PAPER_SIZES;

export interface SheetLayout extends SizeMm {
  columnCount: number;
  rowCount: number;
  /** The side of the code with its quiet zone. */
  codeMm: number;
  /** The caption's font size. Other text and spacing are proportional to it. */
  fontMm: number;
}

/** `widthMm` and `heightMm` are those of one card. Each grid fits both paper sizes. */
export const SHEET_LAYOUTS = {
  cards: { widthMm: 92, heightMm: 126, columnCount: 2, rowCount: 2, codeMm: 58, fontMm: 4.2 },
  stickers: { widthMm: 60, heightMm: 63, columnCount: 3, rowCount: 4, codeMm: 29, fontMm: 2.2 },
} satisfies Record<string, SheetLayout>;

export type SheetLayoutName = keyof typeof SHEET_LAYOUTS;

// prettier-ignore
const LETTER_REGIONS = [
  "BZ", "CA", "CL", "CO", "CR", "GT", "MX", "NI", "PA", "PH", "PR", "SV", "US", "VE",
];

/** `regionCode` is an ISO 3166-1 code. */
export function getRegionalPaperName(regionCode: string | null): PaperName {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? "letter" : "a4";
}
