import { normalizeTypedText } from "@cloche/domain";

/** A prefix and two numbers. The prefix may be repeated, as in "T1–T12". */
const RANGE_PATTERN = /^(.*?)(\d{1,9})\s*(?:[-–—−~〜]|\.{2,3}|to)\s*\1?(\d{1,9})$/i;

const labelCollator = new Intl.Collator(undefined, { numeric: true });

export interface LabelRange {
  prefix: string;
  firstNumber: number;
  count: number;
  /** Numbers are padded with zeros to the length of the first. */
  digitCount: number;
}

/** Parses text such as "Terrace 1–24". Returns `null` unless it holds an ascending range. */
export function parseLabelRange(text: string): LabelRange | null {
  const [, prefix = "", first = "", last = ""] = RANGE_PATTERN.exec(normalizeTypedText(text)) ?? [];
  const count = Number(last) - Number(first) + 1;
  return count > 1 ? { prefix, firstNumber: Number(first), count, digitCount: first.length } : null;
}

export function formatRangeLabel(range: LabelRange, index: number): string {
  return range.prefix + String(range.firstNumber + index).padStart(range.digitCount, "0");
}

export function listRangeLabels(range: LabelRange): string[] {
  return Array.from({ length: range.count }, (_, index) => formatRangeLabel(range, index));
}

/** Sorts naturally: "Table 2" comes before "Table 10". */
export function sortByLabel<Labeled extends { label: string }>(records: Labeled[]): Labeled[] {
  return [...records].sort((left, right) => labelCollator.compare(left.label, right.label));
}
