import type { Menu } from "@cloche/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { SPACING } from "@/config/theme";
import { Badge, Button, Notice } from "@/presentation/components";
import { selectMenuReview } from "@/presentation/screens/menus/menu-review.selectors";
import { MenuStatusBadge } from "@/presentation/screens/menus/MenuStatusBadge";
import { useMenuNavigation } from "@/presentation/screens/menus/useMenuNavigation";
import { useCurrentMinute } from "@/presentation/screens/schedules/useCurrentMinute";
import { formatProductCount } from "@/presentation/text/count.text";
import { createScheduleBadge } from "./schedule-badge";
import type { IdSet } from "./useIdSet";
import { FLAGGED_SCOPE, type MenuFilter } from "./useMenuFilter";

interface MenuSummaryProps {
  menu: Menu;
  filter: MenuFilter;
  collapsed: IdSet;
  /** Absent while the editor is selecting. */
  onStartSelection: (() => void) | undefined;
}

function ReviewNotices({ menu, filter }: Pick<MenuSummaryProps, "menu" | "filter">): ReactElement {
  const { openUndeclaredAllergens } = useMenuNavigation();
  const undeclaredCount = useAppSelector(
    (state) => selectMenuReview(state, menu.id).undeclaredCount,
  );
  return (
    <>
      {filter.flaggedCount > 0 && (
        <Notice
          tone="warning"
          icon="flag-outline"
          message={`${formatProductCount(filter.flaggedCount)} withheld until you check the price`}
          action={{ label: "Review", onPress: () => filter.setScope(FLAGGED_SCOPE) }}
          style={styles.notice}
        />
      )}
      {undeclaredCount > 0 && (
        <Notice
          tone="warning"
          message={`Allergens not declared for ${formatProductCount(undeclaredCount)}`}
          action={{ label: "Declare", onPress: () => openUndeclaredAllergens(menu.id) }}
          style={styles.notice}
        />
      )}
    </>
  );
}

/** The top of the editor's list: the menu's state, what needs attention, and the list's tools. */
export function MenuSummary({
  menu,
  filter,
  collapsed,
  onStartSelection,
}: MenuSummaryProps): ReactElement {
  const now = useCurrentMinute();
  const { timeZone } = useCurrentVenue();
  const categoryIds = filter.visibleTree.map(({ categoryId }) => categoryId);
  return (
    <View>
      <View style={styles.toolbar}>
        <View style={styles.badges}>
          <MenuStatusBadge menu={menu} />
          {menu.schedule && <Badge {...createScheduleBadge(menu.schedule, now, timeZone)} />}
        </View>
        {!filter.isPartial && (
          <Button
            variant="plain"
            size="compact"
            label={categoryIds.every((id) => collapsed.ids.has(id)) ? "Expand all" : "Collapse all"}
            onPress={() => collapsed.toggleIds(categoryIds)}
          />
        )}
        {onStartSelection && (
          <Button variant="plain" size="compact" label="Select" onPress={onStartSelection} />
        )}
      </View>
      {!filter.isPartial && <ReviewNotices menu={menu} filter={filter} />}
      {filter.scope === FLAGGED_SCOPE && (
        <Notice
          message="The import couldn't read these prices. Open an item to enter its price, or select several to confirm them without one."
          style={styles.notice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingStart: SPACING.screen,
    paddingEnd: SPACING.sm,
  },
  badges: { flexGrow: 1, flexShrink: 1, flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
  notice: { marginHorizontal: SPACING.screen, marginBottom: SPACING.sm },
});
