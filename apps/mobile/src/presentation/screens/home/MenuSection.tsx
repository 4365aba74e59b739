import type { Menu } from "@cloche/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { selectProductThumbnailUrl } from "@/application/media";
import { selectMenus } from "@/application/menus";
import { selectMenuProductCount, selectMenuTree } from "@/application/products";
import { useAppSelector } from "@/application/store/hooks";
import type { RootState } from "@/application/store/store.types";
import { SPACING } from "@/config/theme";
import {
  Button,
  EmptyState,
  IconButton,
  SectionHeader,
  Text,
  Thumbnail,
  Touchable,
} from "@/presentation/components";
import { useColors, useDisclosure } from "@/presentation/hooks";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { MenuActionSheet } from "@/presentation/screens/menus/MenuActionSheet";
import { MenuStatusBadge } from "@/presentation/screens/menus/MenuStatusBadge";
import { useMenuNavigation } from "@/presentation/screens/menus/useMenuNavigation";
import { formatSchedule } from "@/presentation/screens/schedules/schedule.text";
import { formatCount, formatProductCount } from "@/presentation/text/count.text";

/** A menu's picture is its first product's. */
function selectMenuThumbnailUrl(state: RootState, menuId: string): string | undefined {
  const productId = selectMenuTree(state, menuId)[0]?.productIds[0];
  return productId && selectProductThumbnailUrl(state, productId);
}

function MenuRow({ menu }: { menu: Menu }): ReactElement {
  const colors = useColors();
  const { openEditor } = useMenuNavigation();
  const actionSheet = useDisclosure();
  const productCount = useAppSelector((state) => selectMenuProductCount(state, menu.id));
  const thumbnailUrl = useAppSelector((state) => selectMenuThumbnailUrl(state, menu.id));
  const detail = menu.schedule
    ? formatSchedule(menu.schedule)
    : formatCount(menu.languages.length, "language");
  return (
    <View style={[styles.row, { borderBottomColor: colors.border }]}>
      <Touchable
        aria-label={menu.name}
        aria-valuetext={menu.published ? "Published" : "Draft"}
        onPress={() => openEditor(menu.id)}
        style={styles.rowContent}
      >
        <Thumbnail uri={thumbnailUrl} size={64} icon="book-outline" />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {menu.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {`${formatProductCount(productCount)} · ${detail}`}
          </Text>
          <MenuStatusBadge menu={menu} />
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Actions for ${menu.name}`}
        color="textMuted"
        style={styles.trailingControl}
        onPress={actionSheet.open}
      />
      <MenuActionSheet menu={menu} isOpen={actionSheet.isOpen} onClose={actionSheet.close} />
    </View>
  );
}

export function MenuSection(): ReactElement {
  const navigation = useAppNavigation();
  const { openNewMenu, openImport } = useMenuNavigation();
  const menus = useAppSelector(selectMenus);

  if (menus.length === 0) {
    return (
      <View style={styles.emptyState}>
        <EmptyState
          icon="book-outline"
          title="No menus yet"
          message="Type your first menu, or bring the one that is already on your website."
          action={{ label: "Create menu", onPress: openNewMenu }}
          secondaryAction={{ label: "Import from link", onPress: openImport }}
        />
      </View>
    );
  }
  return (
    <View>
      <SectionHeader
        title="Menus"
        trailing={
          menus.length > 1 && (
            <Button
              variant="plain"
              size="compact"
              label="Reorder"
              style={styles.trailingControl}
              onPress={() => navigation.navigate("MenuStack", { screen: "MenuOrder" })}
            />
          )
        }
      />
      {menus.map((menu) => (
        <MenuRow key={menu.id} menu={menu} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderBottomWidth: StyleSheet.hairlineWidth },
  rowContent: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  trailingControl: { marginEnd: -SPACING.md },
  emptyState: { marginHorizontal: -SPACING.screen, marginVertical: -SPACING.md },
});
