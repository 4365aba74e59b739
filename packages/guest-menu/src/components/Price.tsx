/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { applyDiscount, formatPrice, type Product } from "@cloche/domain";
import type { VNode } from "preact";
import type { PageContext } from "../page/page-context";

interface PriceProps {
  context: PageContext;
  product: Pick<Product, "currency" | "discountPct">;
  /** Before the product's discount. */
  price: string;
}

export function Price({ context, product, price }: PriceProps): VNode {
  const { currency, discountPct } = product;
  const { language, messages } = context;
  return (
    <p class="price">
      {discountPct > 0 && (
        <>
          <span class="visually-hidden">{messages.product.previousPrice} </span>
          <s>{formatPrice(price, currency, language)}</s>{" "}
        </>
      )}
      <b>{formatPrice(applyDiscount(price, discountPct, currency), currency, language)}</b>
    </p>
  );
}
