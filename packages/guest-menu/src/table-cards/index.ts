export { CARD_CAPTIONS } from "./captions";
export { getCardColors } from "./card-colors";
export { formatShortUrl, getFontScale } from "./card-text";
export { type CodeCard, renderCardSheets } from "./render-card-sheets";
export {
  getRegionalPaperName,
  PAPER_SIZES,
  type PaperName,
  SHEET_LAYOUTS,
  type SheetLayoutName,
} from "./sheet-layouts";
