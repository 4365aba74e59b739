/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { ALLERGENS, type Language } from "@cloche/domain";
import type { VNode } from "preact";
import { formatMessage } from "../locales/format-message";
import type { ListedProduct } from "../page/menu-content";
import type { PageContext } from "../page/page-context";
import { createPageLink } from "../page/page-links";
import { addDefaultText, getText } from "../page/venue-text";
import { Price } from "./Price";
import { VenueText } from "./VenueText";

export interface ProductProps {
  context: PageContext;
  product: ListedProduct;
}

/** Hermes has no `Intl.ListFormat`. */
const LIST_SEPARATORS: Partial<Record<Language, string>> = {
  ar: "، ",
  fa: "، ",
  ja: "、",
  "zh-Hans": "、",
  "zh-Hant": "、",
};

function ProductPrice({ context, product }: ProductProps): VNode | null {
  if (product.marketPrice) {
    return (
      <p class="price">
        <b>{context.messages.product.marketPrice}</b>
      </p>
    );
  }
  if (product.price === null || product.variants.length > 0) return null;
  return <Price context={context} product={product} price={product.price} />;
}

function Variants({ context, product }: ProductProps): VNode | null {
  if (product.marketPrice || product.variants.length === 0) return null;
  return (
    <ul class="variants">
      {product.variants.map(({ names, price }) => (
        <li class="priced">
          <span>
            <VenueText context={context} translations={names} />
          </span>
          <Price context={context} product={product} price={price} />
        </li>
      ))}
    </ul>
  );
}

function Badges({ context, product }: ProductProps): VNode | null {
  const messages = context.messages.product;
  const labels = [
    product.media.some(({ kind }) => kind === "model") && "3D",
    product.chefPick && messages.chefPick,
    product.isNew && messages.isNew,
    product.vegan && messages.vegan,
    product.glutenFree && messages.glutenFree,
  ].filter(Boolean);
  if (labels.length === 0 && !product.isSoldOut) return null;
  return (
    <p class="badges">
      {product.isSoldOut && <strong>{messages.soldOut}</strong>}
      {labels.map((label) => (
        <span>{label}</span>
      ))}
    </p>
  );
}

function Facts({ context, product }: ProductProps): VNode | null {
  const { calories, prepTime } = context.messages.product;
  const formatQuantity = (template: string, value: number | null): string | null =>
    value === null
      ? null
      : formatMessage(template, { value: context.numberFormat.format(value) }).replace(
          " ",
          "\u00a0",
        );
  const portions = addDefaultText(product.portionTranslations, product.portion, context);
  const facts = [
    product.portion && <VenueText context={context} translations={portions} />,
    formatQuantity(calories, product.calories),
    formatQuantity(prepTime, product.prepMin),
  ].filter(Boolean);
  if (facts.length === 0) return null;
  return <p class="facts">{facts.map((fact, index) => [index > 0 && " · ", fact])}</p>;
}

function Allergens({ context, product: { allergens } }: ProductProps): VNode {
  const { allergenStatus, allergens: allergenNames } = context.messages;
  if (allergens === null) return <p class="allergens is-status">{allergenStatus.undeclared}</p>;
  const names = ALLERGENS.filter((allergen) => allergens.includes(allergen))
    .map((allergen) => allergenNames[allergen])
    .join(LIST_SEPARATORS[context.language] ?? ", ");
  return (
    <p class={names ? "allergens" : "allergens is-status"}>
      {formatMessage(allergenStatus.declared, { list: names || allergenStatus.none })}
    </p>
  );
}

/** All of a product's text. The browser script copies it into the product view. */
export function ProductDetails(props: ProductProps): VNode {
  const { context, product } = props;
  return (
    <div class="details">
      <div class="priced">
        <h3>
          <a href={createPageLink({ language: context.language, productId: product.id })}>
            <VenueText context={context} translations={product.names} />
          </a>
        </h3>
        <ProductPrice {...props} />
      </div>
      {getText(product.descriptions, context) && (
        <p class="description">
          <VenueText context={context} translations={product.descriptions} />
        </p>
      )}
      <Variants {...props} />
      <Badges {...props} />
      <Facts {...props} />
      <Allergens {...props} />
    </div>
  );
}
