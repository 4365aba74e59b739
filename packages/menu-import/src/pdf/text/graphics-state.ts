import { IDENTITY, type Bounds, type Matrix } from "./geometry";

export interface Font {
  /** Equal for all embedded subsets of one typeface. */
  name: string;
  /** Converts a glyph's width to a fraction of the font size. */
  widthScale: number;
}

/** The parameters of ISO 32000-1, 8.4 and 9.3, that decide where text is and whether it shows. */
export interface GraphicsState {
  /** Maps user space to points from the top left of the page. */
  matrix: Matrix;
  clipBounds: Bounds;
  isClipRectangular: boolean;
  /** `null` for a gradient or pattern. */
  fillColor: string | null;
  fillAlpha: number;
  strokeAlpha: number;
  lineWidth: number;
  hasBlendMode: boolean;
  hasSoftMask: boolean;
  /** The product of the alpha values of the enclosing transparency groups. */
  groupAlpha: number;
  isGroupOpaque: boolean;
  font: Font;
  fontSize: number;
  characterSpacing: number;
  wordSpacing: number;
  horizontalScale: number;
  leading: number;
  textRise: number;
  renderMode: number;
  textMatrix: Matrix;
  lineMatrix: Matrix;
}

export function createGraphicsState(matrix: Matrix, clipBounds: Bounds): GraphicsState {
  return {
    matrix,
    clipBounds,
    isClipRectangular: true,
    fillColor: "#000000",
    fillAlpha: 1,
    strokeAlpha: 1,
    lineWidth: 1,
    hasBlendMode: false,
    hasSoftMask: false,
    groupAlpha: 1,
    isGroupOpaque: true,
    font: { name: "", widthScale: 0 },
    fontSize: 0,
    characterSpacing: 0,
    wordSpacing: 0,
    horizontalScale: 1,
    leading: 0,
    textRise: 0,
    renderMode: 0,
    textMatrix: IDENTITY,
    lineMatrix: IDENTITY,
  };
}

/** Whether a fill in `state` hides what was painted before it. */
export function isOpaque(state: GraphicsState): boolean {
  return state.fillAlpha === 1 && state.isGroupOpaque && !state.hasBlendMode && !state.hasSoftMask;
}
