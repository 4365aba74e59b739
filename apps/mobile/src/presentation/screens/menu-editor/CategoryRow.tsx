import { getLocalizedText } from "@cloche/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { selectCategoryById } from "@/application/categories";
import { selectProductIds } from "@/application/products";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { MIN_TOUCH_SIZE, SPACING } from "@/config/theme";
import { CheckboxIcon, Icon, IconButton, Text, Touchable } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";
import { createMoveActions } from "@/presentation/screens/menus/move.actions";
import { useMenuNavigation } from "@/presentation/screens/menus/useMenuNavigation";
import { formatProductCount } from "@/presentation/text/count.text";
import { createScheduleBadge } from "./schedule-badge";
import type { TreeRowProps } from "./tree-row.types";

interface CategoryRowProps extends TreeRowProps {
  isCollapsed: boolean;
  onCheck: (id: string) => void;
}

export const CategoryRow = memo(function CategoryRow({
  id,
  now,
  checkedState,
  isCollapsed,
  isDragged,
  onDragStart,
  onPress,
  onCheck,
  onMove,
  onOpenActions,
}: CategoryRowProps): ReactElement | null {
  const colors = useColors();
  const { defaultLang, timeZone } = useCurrentVenue();
  const { openNewProduct } = useMenuNavigation();
  const category = useAppSelector((state) => selectCategoryById(state, id));
  const productCount = useAppSelector((state) => selectProductIds(state, id).length);
  if (!category) return null;

  const name = getLocalizedText(category.names, defaultLang);
  const details = [formatProductCount(productCount)];
  if (category.schedule) details.push(createScheduleBadge(category.schedule, now, timeZone).label);
  return (
    <View
      style={[
        styles.row,
        {
          borderBottomColor: colors.border,
          backgroundColor: isDragged ? colors.primarySoft : colors.card,
        },
      ]}
    >
      {checkedState !== undefined && (
        <Touchable
          role="checkbox"
          aria-label={`All of ${name}`}
          aria-checked={checkedState}
          onPress={() => onCheck(id)}
          style={styles.checkbox}
        >
          <CheckboxIcon value={checkedState} />
        </Touchable>
      )}
      <Touchable
        aria-expanded={!isCollapsed}
        onPress={() => onPress(id)}
        onLongPress={onDragStart}
        style={styles.content}
        {...(onDragStart && createMoveActions((offset) => onMove(id, offset)))}
      >
        <Icon name={isCollapsed ? "chevron-forward" : "chevron-down"} size={18} color="textMuted" />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2} style={styles.text}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted" style={styles.text}>
            {details.join(" · ")}
          </Text>
        </View>
      </Touchable>
      {checkedState === undefined && (
        <>
          <IconButton
            icon="add"
            label={`Add an item to ${name}`}
            color="primary"
            onPress={() => openNewProduct(category.menuId, id)}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={`Actions for ${name}`}
            size={20}
            color="textMuted"
            onPress={() => onOpenActions(id)}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingStart: SPACING.screen,
    paddingEnd: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    marginStart: -10,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: 48,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
