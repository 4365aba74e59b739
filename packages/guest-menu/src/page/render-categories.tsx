/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { renderToString } from "preact-render-to-string";
import { CategorySection } from "../components/CategorySection";
import { ProductItem } from "../components/ProductItem";
import type { ListedCategory } from "./menu-content";
import type { PageContext } from "./page-context";

/** Yields between the steps of a rendering, and returns its HTML. */
export type RenderSteps = Generator<undefined, string>;

const PRODUCTS_PER_STEP = 200;

/** `menuData` is from `describeMenu`. */
export function* renderCategories(
  context: PageContext,
  categories: ListedCategory[],
  menuData: object,
): RenderSteps {
  let html = "";
  let productCount = 0;
  for (const category of categories) {
    let productsHtml = "";
    for (const product of category.products) {
      productsHtml += renderToString(<ProductItem context={context} product={product} />);
      productCount++;
      if (productCount % PRODUCTS_PER_STEP === 0) yield;
    }
    html += renderToString(
      <CategorySection
        context={context}
        category={category}
        menuData={menuData}
        productsHtml={productsHtml}
      />,
    );
  }
  return html;
}
