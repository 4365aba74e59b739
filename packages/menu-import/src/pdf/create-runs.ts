import type { PanelLabel, TextRun } from "../layout/text-run";
import { getStyle, type Span } from "./lines/text-lines";

export function createRuns(
  lines: readonly Span[][],
  panelLabel: PanelLabel | null = null,
): TextRun[] {
  return lines.flatMap((line) =>
    line.map((span, index) => ({
      text: span.text,
      imageUrl: null,
      style: getStyle(span),
      prominence: span.prominence,
      roleHint: span.roleHint,
      priceLabel: span.priceLabel,
      isControl: false,
      startsLine: index === 0,
      depth: 1,
      boundaryDepth: index === 0 ? 1 : 1.5,
      panelLabel,
    })),
  );
}
