import type { DesignSettings, Language } from "@cloche/domain";
import { getSystemFontStack } from "../design/font-stacks";
import { GUEST_FONTS } from "../design/fonts";
import { getCardColors } from "./card-colors";
import type { SheetLayout, SizeMm } from "./sheet-layouts";

/**
 * A sheet is as wide as the paper, so that a web view that scales content to the page keeps
 * millimetres true. It is shorter than the paper, so that rounding adds no blank page.
 */
export function createSheetCss(
  paper: SizeMm,
  layout: SheetLayout,
  design: DesignSettings,
  language: Language,
  logoDataUrl: string | null,
): string {
  const colors = getCardColors(design);
  const topMarginMm = (paper.heightMm - layout.rowCount * layout.heightMm) / 2;
  return `
@page { size: ${paper.widthMm}mm ${paper.heightMm}mm; margin: 0 }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact }
body { color: ${colors.ink}; font-family: ${getSystemFontStack("sans-serif", language)} }
.sheet { width: ${paper.widthMm}mm; padding: ${topMarginMm}mm 0 7mm; break-inside: avoid }
.sheet + .sheet { break-before: page }
.grid {
  position: relative; display: grid; width: fit-content; margin: auto;
  grid: repeat(${layout.rowCount}, ${layout.heightMm}mm) / repeat(${layout.columnCount}, ${layout.widthMm}mm);
}
.card {
  display: flex; flex-direction: column; align-items: center; justify-content: space-between;
  margin: 0.9em; padding-bottom: 0.8em; overflow: hidden; overflow-wrap: anywhere;
  border: 0.14em solid ${colors.accent}; border-radius: 0.8em; background: ${colors.paper};
  font-size: ${layout.fontMm}mm; line-height: 1.2; text-align: center;
}
header {
  display: flex; flex: none; gap: 0.6em; align-items: center; justify-content: center;
  width: 100%; height: 4.4em; padding: 0 0.8em;
  background: ${colors.header}; color: ${colors.headerText};
}
.logo {
  content: ${logoDataUrl ? `url("${logoDataUrl}")` : "none"}; object-fit: contain;
  flex: none; max-width: 40%; height: 3.2em; border-radius: 0.3em; background: ${colors.paper};
}
.venue, .label {
  font-family: ${getSystemFontStack(GUEST_FONTS[design.font].fontClass, language)}; font-weight: 700;
  line-height: 1.1;
}
.label { max-width: 94%; color: ${colors.accent} }
.code { flex: none; width: ${layout.codeMm}mm; height: ${layout.codeMm}mm; fill: ${colors.ink} }
footer { padding: 0 0.8em }
.caption { font-weight: 600 }
.url { margin-top: 0.2em; font-size: max(0.72em, 2mm) }`;
}
