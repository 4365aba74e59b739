/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { MenuSnapshot } from "@cloche/domain";
import type { VNode } from "preact";
import type { PageContext } from "../page/page-context";
import { createPageLink } from "../page/page-links";
import { describeServingTimes } from "../page/schedule-text";
import { addDefaultText } from "../page/venue-text";
import { VenueText } from "./VenueText";

export interface MenuTab {
  snapshot: MenuSnapshot;
  /** Whether the menu has a product on now. */
  isServed: boolean;
}

interface MenuTabsProps {
  context: PageContext;
  tabs: MenuTab[];
  currentMenuId: string;
}

export function MenuTabs({ context, tabs, currentMenuId }: MenuTabsProps): VNode | null {
  const renderTab = ({ snapshot, isServed }: MenuTab): VNode[] => {
    const { id, name, nameTranslations } = snapshot.menu;
    const label = (
      <VenueText context={context} translations={addDefaultText(nameTranslations, name, context)} />
    );
    if (isServed) {
      const href = createPageLink({ menuId: id, language: context.language });
      return [
        <a href={href} aria-current={id === currentMenuId || undefined} data-switch="">
          {label}
        </a>,
      ];
    }
    const servingTimes = describeServingTimes(snapshot, context);
    if (!servingTimes) return [];
    return [
      <span>
        {label} <small>{servingTimes}</small>
      </span>,
    ];
  };

  const items = tabs.flatMap(renderTab);
  if (items.length < 2) return null;
  return (
    <nav
      class="menus scroller"
      id="menus"
      aria-label={context.messages.page.menus}
      tabindex={tabs.some(({ isServed }) => isServed) ? undefined : 0}
    >
      {items}
    </nav>
  );
}
