import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "@/config/theme";
import { CountPill, Icon, Text, Touchable, type IconName } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";

interface ShortcutTileProps {
  icon: IconName;
  label: string;
  pendingCount?: number;
  onPress: () => void;
}

export function ShortcutTile({
  icon,
  label,
  pendingCount = 0,
  onPress,
}: ShortcutTileProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={pendingCount > 0 ? `${pendingCount} pending` : undefined}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.card }]}
    >
      <View>
        <Icon name={icon} size={24} color="primary" />
        <View style={styles.count}>
          <CountPill count={pendingCount} />
        </View>
      </View>
      <Text variant="bodyStrong">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Two tiles share a line unless large text makes one wider than half of it.
  tile: {
    flexGrow: 1,
    minWidth: "48%",
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingStart: 14,
    paddingEnd: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  count: { position: "absolute", bottom: 14, end: -10 },
});
