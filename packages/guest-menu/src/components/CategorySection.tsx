/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";
import type { ListedCategory } from "../page/menu-content";
import type { PageContext } from "../page/page-context";
import { CategoryData } from "./CategoryData";
import { VenueText } from "./VenueText";

interface CategorySectionProps {
  context: PageContext;
  category: ListedCategory;
  /** From `describeMenu`. */
  menuData: object;
  /** The rendered `ProductItem` of each product. */
  productsHtml: string;
}

export function CategorySection({
  context,
  category,
  menuData,
  productsHtml,
}: CategorySectionProps): VNode {
  return (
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
      <ul class="products" dangerouslySetInnerHTML={{ __html: productsHtml }} />
      <CategoryData context={context} menuData={menuData} category={category} />
    </section>
  );
}
