/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";
import type { ListedCategory } from "../page/menu-content";
import type { PageContext } from "../page/page-context";
import { Icon } from "./Icon";
import { VenueText } from "./VenueText";

const MAX_QUERY_LENGTH = 80;

interface MenuNavigationProps {
  context: PageContext;
  categories: ListedCategory[];
}

/** The sticky toolbar: the search field, the category links and the filter button. */
export function MenuNavigation({ context, categories }: MenuNavigationProps): VNode {
  const { search, filters, page } = context.messages;
  return (
    <>
      <div class="toolbar" id="toolbar">
        <form class="search needs-script" id="search" role="search">
          <Icon name="search" />
          <input
            id="query"
            type="search"
            aria-label={search.label}
            placeholder={search.label}
            maxlength={MAX_QUERY_LENGTH}
            autocomplete="off"
          />
        </form>
        <nav class="categories scroller" aria-label={page.categories}>
          {categories.map(({ id, names, isAgeGated }) => (
            <a id={`link-${id}`} href={`#${id}`} hidden={isAgeGated}>
              <span>
                <VenueText context={context} translations={names} />
              </span>
            </a>
          ))}
        </nav>
        <button class="filter-button needs-script" data-open-sheet="filters">
          <Icon name="filter" />
          {filters.title} <span class="count filter-count" />
        </button>
      </div>
      <p class="search-status" id="search-status" role="status" data-preserve="" />
    </>
  );
}
