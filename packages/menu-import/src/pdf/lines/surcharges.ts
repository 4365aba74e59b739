import { SURCHARGE_PREFIX } from "../../layout/vocabulary";
import type { TextBlock } from "./text-lines";

/** Makes one span of a line such as `Add bacon` and `$2`, whose amount alone would read as a price. */
export function joinSurcharges(block: TextBlock): TextBlock {
  return block.map((line) => {
    if (SURCHARGE_PREFIX.exec(line[0].text.replace(/:|\p{Sc}?\d.*/gu, ""))?.index !== 0)
      return line;
    return [
      {
        ...line[0],
        text: line.map(({ text }) => text).join(" "),
        hasPrice: false,
        roleHint: "description",
      },
    ];
  });
}
