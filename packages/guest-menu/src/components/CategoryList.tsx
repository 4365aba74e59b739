/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";
import type { ListedCategory } from "../page/menu-content";
import type { PageContext } from "../page/page-context";
import { ProductItem } from "./ProductItem";
import { VenueText } from "./VenueText";

interface CategoryListProps {
  context: PageContext;
  categories: ListedCategory[];
  isExcerpt?: boolean;
}

export function CategoryList({ context, categories, isExcerpt }: CategoryListProps): VNode {
  return (
    <div class={isExcerpt ? "menu is-excerpt" : "menu"} id="menu" tabindex={-1}>
      {categories.map(({ id, names, products, isAgeGated }) => (
        <section
          class="category"
          id={id}
          tabindex={-1}
          hidden={isAgeGated}
          style={`--product-count:${products.length}`}
        >
          <h2>
            <VenueText context={context} translations={names} />
          </h2>
          <ul class="products">
            {products.map((product) => (
              <ProductItem context={context} product={product} />
            ))}
          </ul>
        </section>
      ))}
    </div>
  );
}
