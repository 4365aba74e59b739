import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/config/theme";
import { useColors } from "@/presentation/hooks/useColors";
import { Text } from "../text/Text";

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing for a count of 0. */
export function CountPill({ count }: { count: number }): ReactElement | null {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View style={[styles.pill, { backgroundColor: colors.primaryFill }]}>
      <Text variant="small" color="onFill" align="center">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { minWidth: 21, paddingHorizontal: 6, paddingVertical: 3, borderRadius: RADIUS.pill },
});
