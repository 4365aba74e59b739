import type { PanelLabel, TextRun } from "../layout/text-run";
import { getStyle, type Span } from "./lines/text-lines";

const SEPARATOR_ONLY = /^[–—·•-]?$/;

/** Splits `span` at its leaders, and leaves out the parts that only separate others. */
function splitIntoCells(span: Span): Span[] {
  return span.text
    .split("…")
    .map((text) => ({ ...span, text: text.trim() }))
    .filter(({ text }) => !SEPARATOR_ONLY.test(text));
}

/** An integer that ends a line is no product number, even where such numbers count up. */
function markLastPrice(span: Span, index: number, line: readonly Span[]): Span {
  const endsLine = index > 0 && index === line.length - 1;
  return endsLine && span.hasPrice && /^\d+$/.test(span.text)
    ? { ...span, roleHint: "price" }
    : span;
}

export function createRuns(
  lines: readonly Span[][],
  panelLabel: PanelLabel | null = null,
): TextRun[] {
  return lines.flatMap((line) =>
    line
      .map(markLastPrice)
      .flatMap(splitIntoCells)
      .map((span, index) => ({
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
