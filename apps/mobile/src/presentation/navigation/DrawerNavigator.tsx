import { hasPermission } from "@cloche/domain";
import { createDrawerNavigator } from "@react-navigation/drawer";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useCurrentVenue } from "@/application/session";
import { IconButton } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";
import { DRAWER_ENTRIES } from "./drawer.entries";
import { DrawerContent } from "./DrawerContent";
import type { DrawerParams } from "./routes";
import { HEADER_OPTIONS } from "./screen.options";

const Drawer = createDrawerNavigator<DrawerParams>();

export function DrawerNavigator(): ReactElement {
  const colors = useColors();
  const { role } = useCurrentVenue();
  const entries = DRAWER_ENTRIES.filter(
    ({ permission }) => permission === undefined || hasPermission(role, permission),
  );
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerContent entries={entries} {...props} />}
      screenOptions={({ navigation }) => ({
        ...HEADER_OPTIONS,
        headerStyle: { backgroundColor: colors.background },
        headerLeft: () => (
          <IconButton
            icon="menu-outline"
            label="Open navigation"
            size={26}
            style={styles.toggle}
            onPress={() => navigation.openDrawer()}
          />
        ),
        drawerType: "front",
        drawerStyle: [styles.drawer, { backgroundColor: colors.background }],
        overlayColor: colors.backdrop,
      })}
    >
      {entries.map(({ name, title, component }) => (
        <Drawer.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  toggle: { marginStart: 10 },
  drawer: { width: 288, overflow: "hidden" },
});
