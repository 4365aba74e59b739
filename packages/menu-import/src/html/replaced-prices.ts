import type { Element } from "domhandler";
import { DomUtils } from "htmlparser2";
import { getShortText } from "./dom";

const SALE_PRICE_CLASS =
  /(?:sale|special|discount(?:ed)?|offer)[-_]?price|price[-_]+(?:sale|special)/i;
const REGULAR_PRICE_CLASS = /(?:regular|normal)[-_]?price|price[-_]+(?:regular|normal)/i;
const MAX_PRICE_TEXT_LENGTH = 40;

function isSalePrice(element: Element | null): boolean {
  return (
    !!element &&
    SALE_PRICE_CLASS.test(element.attribs.class ?? "") &&
    /\d/.test(getShortText(element, MAX_PRICE_TEXT_LENGTH))
  );
}

/** Finds the regular prices beside a sale price, which a style sheet strikes out. */
export function findReplacedPrices(elements: readonly Element[]): Element[] {
  return elements.filter(
    (element) =>
      REGULAR_PRICE_CLASS.test(element.attribs.class ?? "") &&
      (isSalePrice(DomUtils.prevElementSibling(element)) ||
        isSalePrice(DomUtils.nextElementSibling(element))),
  );
}
