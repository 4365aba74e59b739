import type { Element } from "domhandler";
import { getShortText } from "./dom";

const CART_WORD = /cart(?![aeo])|basket|checkout|warenkorb|panier|carrito|carrinho|carrello/i;
const ORDER_TOTAL = /total|check ?out|summe|gesamt|totaal|итого|tổng/i;
/** An element with more text than this may hold the menu beside the cart. */
const MAX_CART_TEXT_LENGTH = 400;

/** Finds the shopping carts, whose sample or saved products are not the page's menu. */
export function findShoppingCarts(elements: readonly Element[]): Element[] {
  return elements.filter(
    (element) =>
      (CART_WORD.test(element.attribs.class ?? "") || CART_WORD.test(element.attribs.id ?? "")) &&
      ORDER_TOTAL.test(getShortText(element, MAX_CART_TEXT_LENGTH)),
  );
}
