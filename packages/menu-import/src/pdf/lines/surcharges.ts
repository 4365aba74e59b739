import { SURCHARGE_NAME, SURCHARGE_PREFIX } from "../../layout/vocabulary";
import type { TextBlock, TextLine } from "./text-lines";

const COLON_OR_AMOUNT = /:|\p{Sc}?\d.*/gu;

function isSurcharge([{ text }]: TextLine): boolean {
  const label = text.replace(COLON_OR_AMOUNT, "");
  return SURCHARGE_NAME.test(label) || SURCHARGE_PREFIX.exec(label)?.index === 0;
}

/** Makes a description of a line such as `Add bacon` and `$2`, whose amount would read as a price. */
export function joinSurcharges(block: TextBlock): TextBlock {
  return block.map((line) => {
    if (!isSurcharge(line)) return line;
    const text = line.map((span) => span.text).join(" ");
    return [{ ...line[0], text, hasPrice: false, roleHint: "description" }];
  });
}
