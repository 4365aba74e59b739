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
): string {
  const colors = getCardColors(design);
  const topMarginMm = (paper.heightMm - layout.rowCount * layout.heightMm) / 2;
  return `
@page { size: ${paper.widthMm}mm ${paper.heightMm}mm; margin: 0 }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact }
body { color: ${colors.ink}; font-family: ${getSystemFontStack("sans-serif", language)} }
.definitions { position: absolute; width: 0; height: 0 }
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
.logo { flex: none; width: 3.2em; height: 3.2em }
.venue, .label {
  font-family: ${getSystemFontStack(GUEST_FONTS[design.font].fontClass, language)}; font-weight: 700;
}
.venue {
  display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden;
  font-size: 1.25em;
}
.label { max-width: 94%; color: ${colors.accent}; line-height: 1.1 }
.code { flex: none; width: ${layout.codeMm}mm; height: ${layout.codeMm}mm; fill: ${colors.ink} }
.caption { font-weight: 600 }
.url { margin-top: 0.2em; font-size: max(0.72em, 2mm) }`;
}
