/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";
import type { ListedCategory } from "../page/menu-content";
import type { PageContext } from "../page/page-context";
import { describeSection } from "../page/structured-data";
import { JsonScript } from "./JsonScript";

interface CategoryDataProps {
  context: PageContext;
  /** From `describeMenu`. */
  menuData: object;
  category: ListedCategory;
}

/**
 * A category's schema.org data. It follows the category's markup, because gzip finds repeated text
 * only within 32 kB. Age-gated products are plain JSON: menu import reads it, search engines do not.
 */
export function CategoryData({ context, menuData, category }: CategoryDataProps): VNode {
  const section = describeSection(category, context, { isAgeGated: false });
  const ageGatedSection = describeSection(category, context, { isAgeGated: true });
  return (
    <>
      <JsonScript
        type="application/ld+json"
        value={section && { ...menuData, hasMenuSection: [section] }}
      />
      <JsonScript type="application/json" value={ageGatedSection} />
    </>
  );
}
