/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";
import type { SheetLayout } from "./sheet-layouts";

const GAP_MM = 2;
const LENGTH_MM = 4;
const MARGIN_MM = GAP_MM + LENGTH_MM;

function listEdges(count: number, sizeMm: number): number[] {
  return Array.from({ length: count + 1 }, (_, index) => index * sizeMm);
}

/** Marks both ends of every cut, in the margin around the grid. */
export function CutMarks({ layout }: { layout: SheetLayout }): VNode {
  const gridWidthMm = layout.columnCount * layout.widthMm;
  const gridHeightMm = layout.rowCount * layout.heightMm;
  const columnMarks = listEdges(layout.columnCount, layout.widthMm).map(
    (x) => `M${x} ${-MARGIN_MM}v${LENGTH_MM}M${x} ${gridHeightMm + GAP_MM}v${LENGTH_MM}`,
  );
  const rowMarks = listEdges(layout.rowCount, layout.heightMm).map(
    (y) => `M${-MARGIN_MM} ${y}h${LENGTH_MM}M${gridWidthMm + GAP_MM} ${y}h${LENGTH_MM}`,
  );
  const widthMm = gridWidthMm + 2 * MARGIN_MM;
  const heightMm = gridHeightMm + 2 * MARGIN_MM;
  return (
    <svg
      width={`${widthMm}mm`}
      height={`${heightMm}mm`}
      viewBox={`${-MARGIN_MM} ${-MARGIN_MM} ${widthMm} ${heightMm}`}
      style={{ position: "absolute", top: `${-MARGIN_MM}mm`, left: `${-MARGIN_MM}mm` }}
    >
      <path d={[...columnMarks, ...rowMarks].join("")} stroke="black" stroke-width="0.15" />
    </svg>
  );
}
