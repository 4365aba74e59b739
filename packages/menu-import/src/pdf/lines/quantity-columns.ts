import { getRatio } from "../../collections";
import { QUANTITY_TITLE } from "../../layout/vocabulary";
import { takeWhile } from "../lists";
import { groupIntoLines, isPriced, type Span, type TextLine } from "./text-lines";

const UNIT_TITLE = /^(?:cl|ml|gr?|oz|cal|мл|гр?|ккал|abv|ibu|(?:vol|alc)\.? ?%?|%(?: ?vol\.?)?)$/i;
const PLAIN_NUMBERS = /^\d[\d.,/ ]*$/;
const MAX_CELL_LENGTH = 25;

function isQuantityTitle({ text, left, fontSize }: Span, previous: Span | undefined): boolean {
  const isUnitOfNumber = previous && /\d$/.test(previous.text) && left - previous.right < fontSize;
  return !isUnitOfNumber && (UNIT_TITLE.test(text) || QUANTITY_TITLE.test(text));
}

/** Lists the numbers that stand under `title`, if prices follow most of them. */
function listQuantities(title: Span, linesBelow: readonly TextLine[]): Span[] {
  const cells = linesBelow.flatMap((line) => {
    const span = line.find(({ left, right }) => left < title.right && right > title.left);
    // A long description may run across the column.
    if (!span || (span.hasWords && span.text.length > MAX_CELL_LENGTH)) return [];
    return { span, precedesPrice: isPriced(line.slice(line.indexOf(span) + 1)) };
  });
  const column = takeWhile(cells, ({ span }) => PLAIN_NUMBERS.test(span.text));
  return getRatio(column, (cell) => cell.precedesPrice) >= 0.5
    ? column.map(({ span }) => span)
    : [];
}

/** Removes the numbers in columns with a title such as `cl` or `kcal`, which would read as prices. */
export function removeQuantityColumns(page: readonly Span[]): Span[] {
  const quantities = new Set(
    groupIntoLines(page).flatMap((line, index, lines) =>
      line
        .filter((span, position) => isQuantityTitle(span, line[position - 1]))
        .flatMap((title) => listQuantities(title, lines.slice(index + 1))),
    ),
  );
  return page.filter((span) => !quantities.has(span));
}
