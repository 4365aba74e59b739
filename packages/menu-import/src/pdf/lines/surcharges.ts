import { SURCHARGE_NAME, SURCHARGE_PREFIX } from "../../layout/vocabulary";
import { isPriceTag, type Span, type TextBlock, type TextLine } from "./text-lines";

const COLON_OR_AMOUNT = /:|\p{Sc}?\d.*/gu;

function joinText(spans: readonly Span[]): string {
  return spans.map((span) => span.text).join(" ");
}

function createDescription(span: Span, text = span.text): Span {
  return { ...span, text, hasPrice: false, roleHint: "description" };
}

function isSurchargeLine([{ text }]: TextLine): boolean {
  const label = text.replace(COLON_OR_AMOUNT, "");
  return SURCHARGE_NAME.test(label) || SURCHARGE_PREFIX.exec(label)?.index === 0;
}

/** Whether `amount` completes a phrase such as `add bacon`, in another font or on the next line. */
function completesSurcharge(amount: Span, line: TextLine, lineAbove: readonly Span[]): boolean {
  const index = line.indexOf(amount);
  const phrase = index > 0 ? line.slice(0, index) : lineAbove;
  const expectedLeft = index > 0 ? phrase.at(-1)?.right : phrase[0]?.left;
  if (Math.abs(amount.left - (expectedLeft ?? Infinity)) > amount.fontSize) return false;
  const [prefix] = SURCHARGE_PREFIX.exec(joinText(phrase).replaceAll(":", " ")) ?? [];
  return prefix !== undefined && !/[\d)]/.test(prefix);
}

/** Makes descriptions of the surcharges, whose amounts would read as prices. */
export function markSurcharges(block: TextBlock): TextBlock {
  return block.map((line, index) => {
    if (isSurchargeLine(line)) return [createDescription(line[0], joinText(line))];
    const markAmount = (span: Span): Span =>
      isPriceTag(span) && completesSurcharge(span, line, block[index - 1] ?? [])
        ? createDescription(span)
        : span;
    return [markAmount(line[0]), ...line.slice(1).map(markAmount)];
  });
}
