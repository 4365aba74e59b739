import type { TextBox } from "../text/words";
import { splitAdjacentNames } from "./adjacent-names";
import { createSpans } from "./create-spans";
import { attachOffsetPrices, moveLeadingPrices } from "./offset-prices";
import { resolvePriceGrids } from "./price-grids";
import { assignProminence } from "./prominence";
import { removeQuantityColumns } from "./quantity-columns";
import { orderBlocks } from "./reading-order";
import { shareSectionPrices } from "./section-prices";
import { markSizesUsedAsNames } from "./size-names";
import {
  removeAllergenNumbers,
  removeCaptionNumbers,
  removeDetachedNumbers,
  removeRunningLines,
} from "./stray-text";
import { resolveSuperscripts } from "./superscripts";
import { markSurcharges } from "./surcharges";
import type { TextLine } from "./text-lines";
import { joinWrappedLines } from "./wrapped-lines";

/** Turns each page's words into lines in reading order, with every price after its product's name. */
export function createLines(pages: readonly TextBox[][]): TextLine[] {
  const spanPages = createSpans(pages.map(resolveSuperscripts));
  const blocks = removeCaptionNumbers(removeRunningLines(spanPages))
    .map(removeQuantityColumns)
    .map(assignProminence)
    .map(markSizesUsedAsNames)
    .flatMap(orderBlocks)
    .map(removeAllergenNumbers)
    .map(markSurcharges)
    .map(resolvePriceGrids)
    .map(attachOffsetPrices);
  const lines = removeDetachedNumbers(moveLeadingPrices(splitAdjacentNames(blocks))).flatMap(
    joinWrappedLines,
  );
  return shareSectionPrices(lines);
}
