/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";
import type { ListedCategory } from "../page/menu-content";
import type { PageContext } from "../page/page-context";
import { CategoryData } from "./CategoryData";
import { ProductItem } from "./ProductItem";
import { VenueText } from "./VenueText";

interface CategoryListProps {
  context: PageContext;
  categories: ListedCategory[];
  /** From `describeMenu`. */
  menuData: object;
  isExcerpt?: boolean;
}

export function CategoryList({
  context,
  categories,
  menuData,
  isExcerpt,
}: CategoryListProps): VNode {
  return (
    <div class={isExcerpt ? "menu is-excerpt" : "menu"} id="menu" tabindex={-1}>
      {categories.map((category) => (
        <section
          class="category"
          id={category.id}
          tabindex={-1}
          hidden={category.isAgeGated}
          style={`--product-count:${category.products.length}`}
        >
          <h2>
            <VenueText context={context} translations={category.names} />
          </h2>
          <ul class="products">
            {category.products.map((product) => (
              <ProductItem context={context} product={product} />
            ))}
          </ul>
          <CategoryData context={context} menuData={menuData} category={category} />
        </section>
      ))}
    </div>
  );
}
