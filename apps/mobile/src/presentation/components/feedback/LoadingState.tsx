import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SPACING } from "@/config/theme";
import { useColors } from "@/presentation/hooks/useColors";
import { Text } from "../text/Text";

export function LoadingState({ message }: { message: string }): ReactElement {
  const colors = useColors();
  return (
    <View aria-busy style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} />
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
