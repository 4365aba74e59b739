import { findMostFrequent } from "../collections";
import type { ParsedPrice } from "../parsed-menu";

/** What the markup says a run is for. It is a hint: position and repetition can overrule it. */
export type RoleHint = "name" | "description" | "price" | "heading" | "badge" | "control";

export const BOLD_PROMINENCE = 1;
export const HEADING_PROMINENCE = 1.5;
export const BLANK_LINE_DEPTH = 0.25;

/** A tab, filter or accordion button, which names the content that it shows. */
export interface PanelLabel {
  text: string;
}

/** Uniformly styled text on one line, or an image. HTML and PDF are both reduced to these. */
export interface TextRun {
  text: string;
  imageUrl: string | null;
  /** Equal for runs that are presented alike. */
  style: string;
  /** 0 for body text, `BOLD_PROMINENCE` for bold, `HEADING_PROMINENCE` to 3 for headings. */
  prominence: number;
  roleHint: RoleHint | null;
  isControl: boolean;
  startsLine: boolean;
  /** Depth of the run's element in the document tree. */
  depth: number;
  /**
   * Depth of the nearest ancestor shared with the previous run: plus 0.5 on a shared line, and
   * minus `BLANK_LINE_DEPTH` after a blank line.
   */
  boundaryDepth: number;
  panelLabel: PanelLabel | null;
  /** The title of the table column that holds this run's price. */
  priceLabel?: string;
}

/** A run, or the part of one before, between or after its prices. */
export interface Token extends TextRun {
  kind: "text" | "size" | "price" | "image";
  /** Position in the document's token list. */
  index: number;
  price: ParsedPrice | null;
}

/** Returns the depth of the nearest ancestor shared by the runs at two indexes. */
export function getCommonDepth(runs: readonly TextRun[], indexA: number, indexB: number): number {
  let depth = Infinity;
  for (let index = Math.min(indexA, indexB) + 1; index <= Math.max(indexA, indexB); index++) {
    depth = Math.min(depth, getBoundaryDepth(runs, index));
  }
  return depth;
}

/** Returns the `boundaryDepth` before `index`, which is 0 at both ends of the document. */
export function getBoundaryDepth(runs: readonly TextRun[], index: number): number {
  return index === 0 ? 0 : (runs[index]?.boundaryDepth ?? 0);
}

const MAX_SIBLING_DISTANCE = 100;

/**
 * Returns the number of levels from each of the runs at `indexes` up to the element that lists
 * them, or `null` if no two of them are near each other.
 */
export function findListHeight(
  runs: readonly TextRun[],
  indexes: readonly number[],
): number | null {
  const heights: number[] = [];
  indexes.forEach((index, position) => {
    const nextIndex = indexes[position + 1] ?? Infinity;
    if (nextIndex - index > MAX_SIBLING_DISTANCE) return;
    heights.push((runs[index]?.depth ?? 0) - getCommonDepth(runs, index, nextIndex));
  });
  // Greater heights cross a grid row or a category, so the lower half is the list itself.
  const lowerHalf = heights.sort((a, b) => a - b).slice(0, Math.ceil(heights.length / 2));
  return findMostFrequent(lowerHalf) ?? null;
}
