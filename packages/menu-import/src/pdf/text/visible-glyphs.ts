import { memoize } from "../../collections";
import { containsPoint } from "./geometry";
import type { Glyph } from "./glyphs";
import type { PageDrawing, Shape } from "./trace-page";

const PAPER_COLOR = "#ffffff";

/**
 * Leaves out the glyphs that are transparent, under an opaque box, or in their background's colour.
 * On a scanned page the transparent glyphs are the recognised text, and are kept.
 */
export function findVisibleGlyphs({ glyphs, shapes }: PageDrawing, isScan: boolean): Glyph[] {
  const getShapesInRow = memoize((y: number) =>
    shapes.filter(({ bounds }) => bounds[1] <= y + 1 && bounds[3] >= y),
  );
  return glyphs.filter(({ centerX, centerY, color, isTransparent }, index) => {
    let background: Shape | undefined;
    for (const shape of getShapesInRow(Math.floor(centerY))) {
      if (!containsPoint(shape.bounds, centerX, centerY)) continue;
      if (shape.glyphCount <= index) background = shape;
      else if (shape.color) return false;
    }
    if (isTransparent) return isScan;
    return color === null || color !== (background ? background.color : PAPER_COLOR);
  });
}
