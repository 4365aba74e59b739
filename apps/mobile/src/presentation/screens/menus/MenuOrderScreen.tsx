import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { reorderMenus, selectMenuIds, selectMenus } from "@/application/menus";
import { useAppSelector } from "@/application/store/hooks";
import { SPACING } from "@/config/theme";
import {
  IconButton,
  ListRow,
  ScreenContainer,
  ScreenHeader,
  Text,
} from "@/presentation/components";
import { useColors, useDispatchWithToast } from "@/presentation/hooks";
import { createMoveActions, moveByOffset, type MoveOffset } from "./move.actions";
import { useReorderableRows } from "./useReorderableRows";

export function MenuOrderScreen(): ReactElement {
  const colors = useColors();
  const dispatchWithToast = useDispatchWithToast();
  const menus = useAppSelector(selectMenus);
  const menuIds = useAppSelector(selectMenuIds);
  const { listProps } = useReorderableRows(menus, ({ data }) =>
    dispatchWithToast(reorderMenus(data.map(({ id }) => id))),
  );

  async function moveMenu(menuId: string, offset: MoveOffset): Promise<void> {
    const orderedIds = moveByOffset(menuIds, menuId, offset);
    if (orderedIds) await dispatchWithToast(reorderMenus(orderedIds));
  }

  return (
    <ScreenContainer layout="fill">
      <ScreenHeader title="Reorder menus" />
      <DraggableFlatList
        {...listProps}
        keyExtractor={({ id }) => id}
        containerStyle={styles.list}
        ListHeaderComponent={
          <Text color="textMuted" style={styles.hint}>
            Guests see your menus in this order. Hold one to drag it, or use the arrows.
          </Text>
        }
        renderItem={({ item: { id, name }, drag, isActive }) => (
          <ListRow
            icon="reorder-three-outline"
            title={name}
            onLongPress={drag}
            style={[styles.row, isActive && { backgroundColor: colors.primarySoft }]}
            accessory={
              <>
                <IconButton
                  icon="arrow-up"
                  label={`Move ${name} up`}
                  color="primary"
                  disabled={id === menuIds[0]}
                  onPress={() => moveMenu(id, -1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={`Move ${name} down`}
                  color="primary"
                  disabled={id === menuIds.at(-1)}
                  onPress={() => moveMenu(id, 1)}
                />
              </>
            }
            {...createMoveActions((offset) => moveMenu(id, offset))}
          />
        )}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  hint: { padding: SPACING.screen },
  row: { paddingStart: SPACING.screen, paddingEnd: SPACING.sm },
});
