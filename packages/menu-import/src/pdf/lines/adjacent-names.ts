import { createCounter, splitBefore } from "../../collections";
import { getLead, isLine, isPriced, type Span, type TextBlock, type TextLine } from "./text-lines";

/** In multiples of the font size. */
const MIN_NAME_GAP = 3;
/** If more of the priced lines have a second name, it is a cell of a table, such as a translation. */
const MAX_SECOND_NAME_RATIO = 0.25;

function findSecondName(
  line: TextLine,
  countLeads: (fontName: string) => number,
): Span | undefined {
  const lead = getLead(line);
  const next = line[line.indexOf(lead) + 1];
  if (lead.hasPrice || !next?.hasWords || next.prominence === 0) return undefined;
  const isApart = next.left - lead.right > lead.fontSize * MIN_NAME_GAP;
  return isApart && countLeads(next.fontName) >= countLeads(lead.fontName) ? next : undefined;
}

/** Splits a line with text from two columns, so that the first does not take the second's price. */
export function splitAdjacentNames(blocks: readonly TextBlock[]): readonly TextBlock[] {
  const pricedLines = blocks.flat().filter(isPriced);
  const countLeads = createCounter(pricedLines.map((line) => getLead(line).fontName));
  const secondNames = new Set(
    pricedLines.flatMap((line) => findSecondName(line, countLeads) ?? []),
  );
  if (secondNames.size > pricedLines.length * MAX_SECOND_NAME_RATIO) return blocks;
  return blocks.map((block) =>
    block.flatMap((line) => splitBefore(line, (span) => secondNames.has(span))).filter(isLine),
  );
}
