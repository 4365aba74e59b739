import { containsPoint, multiplyMatrices, translateMatrix } from "./geometry";
import type { GraphicsState } from "./graphics-state";

/** An operand of PDF.js's `showText`: a glyph, or kerning in thousandths of the font size. */
export type TextOperand = number | { unicode: string; width: number; isSpace: boolean };

/** A drawn character. Its centre is in points from the top left of the page. */
export interface Glyph {
  text: string;
  centerX: number;
  centerY: number;
  width: number;
  /** The writing direction, in clockwise quarter turns from 0 to 3. */
  quarterTurns: number;
  fontName: string;
  fontSize: number;
  /** `null` unless the glyph is painted in one plain colour. */
  color: string | null;
  isTransparent: boolean;
}

/** The height of a glyph's centre above its baseline, as a fraction of the font size. */
export const CENTER_HEIGHT = 0.35;

const MIN_ITALIC_SLANT = 0.1;
const RENDER_MODE = { fill: 0, stroke: 1, fillAndStroke: 2, invisible: 3 };

function getTextAlpha({ renderMode, fillAlpha, strokeAlpha }: GraphicsState): number {
  if (renderMode === RENDER_MODE.invisible) return 0;
  if (renderMode === RENDER_MODE.fill) return fillAlpha;
  return renderMode === RENDER_MODE.stroke ? strokeAlpha : Math.max(fillAlpha, strokeAlpha);
}

/** Word processors imitate a bold font by stroking the text, and an italic one by slanting it. */
function getFontName({ font, renderMode }: GraphicsState, slant: number): string {
  const weight = renderMode === RENDER_MODE.fillAndStroke ? ",Bold" : "";
  return font.name + weight + (Math.abs(slant) > MIN_ITALIC_SLANT ? ",Italic" : "");
}

/** Returns the glyphs of `operands` that lie inside the clip, and advances `state.textMatrix`. */
export function positionGlyphs(operands: readonly TextOperand[], state: GraphicsState): Glyph[] {
  const [a, b, c, d, e, f] = multiplyMatrices(state.matrix, state.textMatrix);
  const em = state.fontSize * state.horizontalScale;
  const y = state.textRise + state.fontSize * CENTER_HEIGHT;
  const scale = Math.hypot(a, b);
  // The determinant gives the height without the slant of a synthetic italic.
  const fontSize = Math.round(Math.abs((state.fontSize * (a * d - b * c)) / scale) * 2) / 2;
  const quarterTurns = (Math.round(Math.atan2(b * em, a * em) / (Math.PI / 2)) + 4) % 4;
  const fontName = getFontName(state, (a * c + b * d) / (a * d - b * c));
  const isTransparent = getTextAlpha(state) * state.groupAlpha === 0;

  const glyphs: Glyph[] = [];
  let offset = 0;
  for (const operand of operands) {
    if (typeof operand === "number") {
      offset -= (operand / 1000) * em;
      continue;
    }
    const width = operand.width * state.font.widthScale * em;
    const x = offset + width / 2;
    const centerX = a * x + c * y + e;
    const centerY = b * x + d * y + f;
    const spacing = state.characterSpacing + (operand.isSpace ? state.wordSpacing : 0);
    offset += width + spacing * state.horizontalScale;
    if (fontSize > 0 && containsPoint(state.clipBounds, centerX, centerY)) {
      glyphs.push({
        text: operand.unicode,
        centerX,
        centerY,
        width: Math.abs(width * scale),
        quarterTurns,
        fontName,
        fontSize,
        color: state.renderMode === RENDER_MODE.fill ? state.fillColor : null,
        isTransparent,
      });
    }
  }
  state.textMatrix = translateMatrix(state.textMatrix, offset, 0);
  return glyphs;
}
