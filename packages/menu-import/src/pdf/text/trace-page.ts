import {
  IDENTITY,
  intersectBounds,
  isAxisAligned,
  multiplyMatrices,
  padBounds,
  transformBounds,
  translateMatrix,
  type Bounds,
  type Matrix,
} from "./geometry";
import { positionGlyphs, type Glyph, type TextOperand } from "./glyphs";
import { isOpaque, type Font, type GraphicsState } from "./graphics-state";

/** An area in which something other than text is painted. */
export interface Shape {
  bounds: Bounds;
  /** Set if the shape fills all of `bounds` with one opaque colour. */
  color: string | null;
  /** The number of glyphs that were drawn before it. */
  glyphCount: number;
}

export interface PageResources {
  operatorNames: ReadonlyMap<number, string>;
  getFont: (id: string) => Font;
  isLayerVisible: (layer: unknown) => boolean;
}

/** What a page draws, in drawing order. */
export interface PageDrawing {
  glyphs: Glyph[];
  shapes: Shape[];
  /** The number of glyphs that were drawn before an image that fills the page. */
  coveredGlyphCount: number;
}

interface Trace extends PageDrawing, PageResources {
  initialState: GraphicsState;
  state: GraphicsState;
  savedStates: GraphicsState[];
  /** The visibility of each open marked-content sequence. */
  visibilityStack: boolean[];
  isClipPending: boolean;
}

const UNIT_SQUARE: Bounds = [0, 0, 1, 1];
/** In points. */
const MIN_SHAPE_SIZE = 3;
const LINE_TO_COMMAND = 1;

/** Whether `path`, a list of commands and their coordinates, only joins the corners of `bounds`. */
function isRectangle(path: Float32Array, [minX, minY, maxX, maxY]: Bounds): boolean {
  const corners = new Set<string>();
  for (let index = 0; index < path.length - 1; index += 3) {
    const x = path[index + 1];
    const y = path[index + 2];
    if (index > 0 && path[index] !== LINE_TO_COMMAND) return false;
    if ((x !== minX && x !== maxX) || (y !== minY && y !== maxY)) return false;
    corners.add(`${x === minX} ${y === minY}`);
  }
  return corners.size === 4;
}

function addShape(trace: Trace, pageBounds: Bounds, color: string | null): void {
  const bounds = intersectBounds(pageBounds, trace.state.clipBounds);
  const size = Math.min(bounds[2] - bounds[0], bounds[3] - bounds[1]);
  if (size >= MIN_SHAPE_SIZE && !trace.visibilityStack.includes(false))
    trace.shapes.push({ bounds, color, glyphCount: trace.glyphs.length });
}

function saveState({ state, savedStates }: Trace): void {
  savedStates.push({ ...state });
}

function restoreState(trace: Trace): void {
  trace.state = trace.savedStates.pop() ?? trace.state;
}

function applyMatrix(trace: Trace, matrix: Matrix): void {
  trace.state.matrix = multiplyMatrices(trace.state.matrix, matrix);
  // Undecoded images are absent from the operator list, but any image fills this unit square.
  const imageBounds = transformBounds(UNIT_SQUARE, trace.state.matrix);
  addShape(trace, imageBounds, null);
  const fillsPage = trace.initialState.clipBounds.every(
    (edge, index) => Math.abs(edge - (imageBounds[index] ?? 0)) < MIN_SHAPE_SIZE,
  );
  if (fillsPage) trace.coveredGlyphCount = trace.glyphs.length;
}

function clipToBounds({ state }: Trace, bounds: Bounds): void {
  state.clipBounds = intersectBounds(state.clipBounds, transformBounds(bounds, state.matrix));
}

function paintPath(
  trace: Trace,
  operator: number,
  [path]: [Float32Array],
  bounds: Bounds | null,
): void {
  const { state, isClipPending } = trace;
  trace.isClipPending = false;
  if (!bounds) return;
  const operatorName = trace.operatorNames.get(operator) ?? "";
  const fillsBounds =
    state.isClipRectangular && isAxisAligned(state.matrix) && isRectangle(path, bounds);
  if (/fill/i.test(operatorName)) {
    const color = fillsBounds && isOpaque(state) ? state.fillColor : null;
    addShape(trace, transformBounds(bounds, state.matrix), color);
  } else if (/stroke/i.test(operatorName)) {
    addShape(trace, transformBounds(padBounds(bounds, state.lineWidth / 2), state.matrix), null);
  }
  if (isClipPending) {
    clipToBounds(trace, bounds);
    state.isClipRectangular = fillsBounds;
  }
}

function setFont({ state, getFont }: Trace, id: string, size: number): void {
  state.font = getFont(id);
  state.fontSize = size;
}

function setStateParameters(trace: Trace, parameters: [key: string, value: unknown][]): void {
  const { state } = trace;
  for (const [key, value] of parameters) {
    if (key === "ca") state.fillAlpha = Number(value);
    else if (key === "CA") state.strokeAlpha = Number(value);
    else if (key === "LW") state.lineWidth = Number(value);
    else if (key === "BM") state.hasBlendMode = value !== "source-over";
    else if (key === "SMask") state.hasSoftMask = Boolean(value);
    else if (key === "Font") setFont(trace, ...(value as [string, number]));
  }
}

function startTextLine({ state }: Trace, matrix: Matrix): void {
  state.lineMatrix = matrix;
  state.textMatrix = matrix;
}

function moveText(trace: Trace, x: number, y: number): void {
  startTextLine(trace, translateMatrix(trace.state.lineMatrix, x, y));
}

/** Handlers by the operator's name in PDF.js's `OPS`. */
const HANDLERS: Record<string, (trace: Trace, ...operands: never[]) => void> = {
  save: saveState,
  restore: restoreState,
  transform: (trace, ...matrix: Matrix) => applyMatrix(trace, matrix),
  setGState: setStateParameters,
  setLineWidth: ({ state }, width: number) => (state.lineWidth = width),
  setFillRGBColor: ({ state }, color: string) => (state.fillColor = color),
  setFillColorN: ({ state }) => (state.fillColor = null),
  setFillTransparent: ({ state }) => (state.fillColor = null),

  clip: (trace) => (trace.isClipPending = true),
  eoClip: (trace) => (trace.isClipPending = true),
  constructPath: paintPath,
  shadingFill: (trace) => addShape(trace, trace.state.clipBounds, null),

  setFont,
  setCharSpacing: ({ state }, spacing: number) => (state.characterSpacing = spacing),
  setWordSpacing: ({ state }, spacing: number) => (state.wordSpacing = spacing),
  setHScale: ({ state }, percentage: number) => (state.horizontalScale = percentage / 100),
  setLeading: ({ state }, leading: number) => (state.leading = leading),
  setTextRise: ({ state }, rise: number) => (state.textRise = rise),
  setTextRenderingMode: ({ state }, mode: number) => (state.renderMode = mode),
  beginText: (trace) => startTextLine(trace, IDENTITY),
  setTextMatrix: startTextLine,
  moveText,
  nextLine: (trace) => moveText(trace, 0, -trace.state.leading),
  setLeadingMoveText(trace, x: number, y: number) {
    trace.state.leading = -y;
    moveText(trace, x, y);
  },
  showText(trace, operands: TextOperand[]) {
    const glyphs = positionGlyphs(operands, trace.state);
    if (trace.visibilityStack.includes(false)) return;
    for (const glyph of glyphs) trace.glyphs.push(glyph);
  },

  beginMarkedContent: ({ visibilityStack }) => visibilityStack.push(true),
  beginMarkedContentProps: ({ visibilityStack, isLayerVisible }, tag: string, layer: unknown) =>
    visibilityStack.push(tag !== "OC" || isLayerVisible(layer)),
  endMarkedContent: ({ visibilityStack }) => visibilityStack.pop(),

  paintFormXObjectBegin(trace, matrix: Matrix | null, bounds: Bounds | null) {
    saveState(trace);
    if (matrix) applyMatrix(trace, matrix);
    if (bounds) clipToBounds(trace, bounds);
  },
  paintFormXObjectEnd: restoreState,
  beginGroup(trace, group: { matrix: Matrix | null; bbox: Bounds | null; smask: unknown }) {
    saveState(trace);
    if (group.bbox) clipToBounds(trace, transformBounds(group.bbox, group.matrix ?? IDENTITY));
    trace.state.groupAlpha *= trace.state.fillAlpha;
    trace.state.isGroupOpaque = isOpaque(trace.state) && !group.smask;
  },
  endGroup: restoreState,
  beginAnnotation(trace, _id: string, bounds: Bounds, placement: Matrix, matrix: Matrix) {
    trace.state = { ...trace.initialState };
    clipToBounds(trace, bounds);
    applyMatrix(trace, multiplyMatrices(placement, matrix));
  },
};

/**
 * Runs a page's PDF.js operator list without rendering it. PDF.js's own `getTextContent` would not
 * do: it returns hidden text like any other, and omits annotations, colours and font names.
 */
export function tracePage(
  { fnArray, argsArray }: { fnArray: number[]; argsArray: unknown[] },
  initialState: GraphicsState,
  resources: PageResources,
): PageDrawing {
  const trace: Trace = {
    ...resources,
    glyphs: [],
    shapes: [],
    coveredGlyphCount: 0,
    initialState,
    state: { ...initialState },
    savedStates: [],
    visibilityStack: [],
    isClipPending: false,
  };
  fnArray.forEach((operator, index) => {
    const operands = (argsArray[index] ?? []) as never[];
    HANDLERS[resources.operatorNames.get(operator) ?? ""]?.(trace, ...operands);
  });
  return trace;
}
