import type { DrawerContentComponentProps } from "@react-navigation/drawer";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { CONTROL_HEIGHT, RADIUS, SPACING } from "@/config/theme";
import { CountPill, Icon, Text, Touchable } from "@/presentation/components";
import { useColors, usePaywall, usePermission } from "@/presentation/hooks";
import type { DrawerEntry } from "./drawer.entries";
import { DrawerAccount } from "./DrawerAccount";

interface DrawerContentProps extends DrawerContentComponentProps {
  entries: DrawerEntry[];
}

interface EntryRowProps {
  entry: DrawerEntry;
  isActive: boolean;
  onPress: () => void;
}

function EntryRow({ entry, isActive, onPress }: EntryRowProps): ReactElement {
  const colors = useColors();
  const count = useAppSelector((state) => entry.selectCount?.(state) ?? 0);
  return (
    <Touchable
      role="menuitem"
      aria-label={entry.title}
      aria-valuetext={count > 0 ? String(count) : undefined}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.entry, isActive && { backgroundColor: colors.primarySoft }]}
    >
      <Icon name={entry.icon} color={isActive ? "primary" : "textMuted"} />
      <Text
        variant={isActive ? "bodyStrong" : "body"}
        color={isActive ? "primary" : "text"}
        style={styles.fill}
      >
        {entry.title}
      </Text>
      <CountPill count={count} />
    </Touchable>
  );
}

export function DrawerContent({ entries, state, navigation }: DrawerContentProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { plan } = useCurrentVenue();
  const canManageBilling = usePermission("billing:manage");
  const { openPaywall } = usePaywall();
  return (
    <View style={[styles.fill, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <DrawerAccount onPress={() => navigation.navigate("Profile")} />
        <View style={styles.entries}>
          {entries.map((entry) => (
            <EntryRow
              key={entry.name}
              entry={entry}
              isActive={entry.name === state.routeNames[state.index]}
              onPress={() => navigation.navigate(entry.name)}
            />
          ))}
        </View>
      </ScrollView>
      {plan === "free" && canManageBilling && (
        <Touchable
          onPress={() => openPaywall()}
          style={[
            styles.upgrade,
            { backgroundColor: colors.primaryFill, paddingBottom: insets.bottom + SPACING.screen },
          ]}
        >
          <View style={styles.fill}>
            <Text variant="heading" color="onFill">
              Upgrade to Premium
            </Text>
            <Text variant="caption" color="onFill">
              Publish, and show dishes in 3D
            </Text>
          </View>
          <Icon name="chevron-forward" color="onFill" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  entries: { padding: SPACING.sm },
  entry: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  upgrade: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.screen },
});
