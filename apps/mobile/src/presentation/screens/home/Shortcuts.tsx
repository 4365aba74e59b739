import { getLocalizedText, LIMITS, type Language } from "@cloche/domain";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { selectMediaSlots } from "@/application/media";
import { selectMenus } from "@/application/menus";
import { selectMenuProducts } from "@/application/products";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector, useAppStore } from "@/application/store/hooks";
import type { RootState } from "@/application/store/store.types";
import { selectIsOnline } from "@/application/sync";
import { SPACING } from "@/config/theme";
import { SelectSheet, useToast, type SelectOption } from "@/presentation/components";
import { useDisclosure, usePaywall } from "@/presentation/hooks";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { useMenuNavigation } from "@/presentation/screens/menus/useMenuNavigation";
import { ReservationsShortcut } from "./ReservationsShortcut";
import { ShortcutTile } from "./ShortcutTile";

function listCaptureOptions(state: RootState, language: Language): SelectOption<string>[] {
  return selectMenus(state).flatMap((menu) =>
    selectMenuProducts(state, menu.id).map(({ id, names }) => {
      const isFull = selectMediaSlots(state, id).length >= LIMITS.mediaPerProduct;
      return {
        value: id,
        label: getLocalizedText(names, language),
        subtitle: isFull ? `${menu.name} · no room for another picture` : menu.name,
        disabled: isFull,
      };
    }),
  );
}

export function Shortcuts(): ReactElement {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const showToast = useToast();
  const { defaultLang } = useCurrentVenue();
  const { runWithFeature } = usePaywall();
  const { openNewMenu, openNewProduct } = useMenuNavigation();
  const menus = useAppSelector(selectMenus);
  const menuSheet = useDisclosure();
  const captureSheet = useDisclosure();
  const [captureOptions, setCaptureOptions] = useState<SelectOption<string>[]>([]);

  function startNewProduct(): void {
    const [firstMenu] = menus;
    if (!firstMenu) openNewMenu();
    else if (menus.length === 1) openNewProduct(firstMenu.id);
    else runWithFeature("products", menuSheet.open);
  }

  function startCapture(): void {
    if (!selectIsOnline(store.getState())) {
      showToast("Capture needs a connection.");
      return;
    }
    const options = listCaptureOptions(store.getState(), defaultLang);
    setCaptureOptions(options);
    if (options.length > 0) captureSheet.open();
    else showToast("Add the dish to a menu first.", { label: "Add", onPress: startNewProduct });
  }

  return (
    <View style={styles.grid}>
      <ShortcutTile icon="add-circle-outline" label="New item" onPress={startNewProduct} />
      <ShortcutTile
        icon="cube-outline"
        label="Capture 3D"
        onPress={() => runWithFeature("generation", startCapture)}
      />
      <ShortcutTile
        icon="qr-code-outline"
        label="QR codes"
        onPress={() => navigation.navigate("Drawer", { screen: "Tables" })}
      />
      <ReservationsShortcut />
      <SelectSheet
        title="Add an item to which menu?"
        isOpen={menuSheet.isOpen}
        onClose={menuSheet.close}
        options={menus.map(({ id, name }) => ({ value: id, label: name }))}
        onSelect={(menuId) => openNewProduct(menuId)}
      />
      <SelectSheet
        title="Which dish is in front of you?"
        isOpen={captureSheet.isOpen}
        onClose={captureSheet.close}
        options={captureOptions}
        onSelect={(productId) =>
          navigation.navigate("CaptureStack", { screen: "GuidedCapture", params: { productId } })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
