/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { MenuSnapshot } from "@cloche/domain";
import type { VNode } from "preact";
import { listCampaigns, type ListedCategory } from "../page/menu-content";
import type { PageContext } from "../page/page-context";
import { createPageLink } from "../page/page-links";
import { describeServingTimes } from "../page/schedule-text";
import { AgeGate } from "./AgeGate";
import { Banners } from "./Banners";
import { MenuNavigation } from "./MenuNavigation";
import { Notice } from "./Notice";

interface MenuContentProps {
  context: PageContext;
  snapshot: MenuSnapshot;
  categories: ListedCategory[];
  /** From `renderCategories`. */
  categoriesHtml: string;
  isExcerpt: boolean;
}

export function MenuContent({
  context,
  snapshot,
  categories,
  categoriesHtml,
  isExcerpt,
}: MenuContentProps): VNode {
  const { notice, page } = context.messages;
  if (categories.length === 0) {
    const paragraphs = [describeServingTimes(snapshot, context), notice.askStaff];
    return <Notice title={notice.nothingServedTitle} paragraphs={paragraphs} headingTag="h2" />;
  }
  const categoryList = (
    <div
      class={isExcerpt ? "menu is-excerpt" : "menu"}
      id="menu"
      tabindex={-1}
      dangerouslySetInnerHTML={{ __html: categoriesHtml }}
    />
  );
  if (isExcerpt) {
    return (
      <>
        {categoryList}
        <a
          class="button"
          href={createPageLink({ menuId: snapshot.menu.id, language: context.language })}
        >
          {page.fullMenu}
        </a>
      </>
    );
  }

  const campaigns = listCampaigns(snapshot, categories, context.now);
  const products = categories.flatMap((category) => category.products);
  const hasAgeGate = [...campaigns, ...products].some(({ isAgeGated }) => isAgeGated);
  return (
    <>
      <Banners context={context} campaigns={campaigns} />
      <MenuNavigation context={context} categories={categories} />
      {hasAgeGate && <AgeGate context={context} />}
      {categoryList}
    </>
  );
}
