import { groupBy, splitBefore } from "../../collections";
import type { Token } from "../../layout/text-run";
import { getSentenceScore, splitNameAndDescription } from "../../layout/text-shape";
import { tokenizeRuns } from "../../layout/tokenize";
import { appendProduct, type ParsedCategory, type ParsedProduct } from "../../parsed-menu";
import { createRuns } from "../create-runs";
import type { ProductLines } from "./product-lines";
import { findProductPrices } from "./product-prices";

const LEADING_PUNCTUATION = /^[^\p{L}\p{N}]+/u;

function findName(tokens: readonly Token[]): Token | undefined {
  return (
    tokens.find(({ kind, roleHint }) => kind === "text" && roleHint === "name") ??
    tokens.find(({ kind, text }) => kind !== "price" && /\p{L}{3}/u.test(text))
  );
}

function createProduct(productTokens: readonly Token[]): ParsedProduct | undefined {
  const tokens = productTokens.map((token, index) => ({ ...token, index }));
  const nameToken = findName(tokens);
  if (!nameToken) return undefined;
  const groups = findProductPrices(tokens, nameToken);
  const isDescription = ({ kind, index }: Token): boolean =>
    (kind === "text" ? index !== nameToken.index : kind === "price" && index > nameToken.index) &&
    groups.every(({ first, last }) => index < first.index || index > last.index);
  const [name, inlineDescription] = splitNameAndDescription(nameToken.text);
  return {
    name,
    description: [inlineDescription, ...tokens.filter(isDescription).map(({ text }) => text)].join(
      " ",
    ),
    prices: groups.flatMap(({ prices }) => prices),
    imageUrl: null,
  };
}

/** Splits a line such as `Cola 2.50 · Tonic 3.00` into its products. */
function splitAtFurtherNames(tokens: readonly Token[]): Token[][] {
  const name = findName(tokens);
  const furtherNames = tokens.filter(
    (token, index) =>
      token.kind === "text" &&
      token !== name &&
      token.style === name?.style &&
      !token.startsLine &&
      tokens[index - 1]?.price &&
      tokens[index + 1]?.price &&
      getSentenceScore(token.text.replace(LEADING_PUNCTUATION, "")) < 1,
  );
  return splitBefore(tokens, (token) => furtherNames.includes(token));
}

/** Reads each product's name, description and prices from its own lines. */
export function readProducts(products: readonly ProductLines[]): ParsedCategory[] {
  // Prices are located across the whole document, so a panel label marks each product's tokens.
  const panelLabels = products.map(({ heading = "" }) => ({ text: heading }));
  const runs = products.flatMap(({ lines }, index) => createRuns(lines, panelLabels[index]));
  const tokensByLabel = groupBy(tokenizeRuns(runs), (token) => token.panelLabel);
  const categories: ParsedCategory[] = [];
  let categoryName = "";
  for (const label of panelLabels) {
    if (label.text) [categoryName] = splitNameAndDescription(label.text);
    for (const product of splitAtFurtherNames(tokensByLabel.get(label) ?? []).map(createProduct)) {
      if (product) appendProduct(categories, categoryName, product);
    }
  }
  return categories;
}
