import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "@/config/theme";

interface ChipGroupProps {
  /** "scroll" is one edge-to-edge line that brings the screen padding; "wrap" brings none. */
  layout?: "wrap" | "scroll";
  children: ReactNode;
}

export function ChipGroup({ layout = "wrap", children }: ChipGroupProps): ReactElement {
  if (layout === "wrap") return <View style={styles.wrap}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  scroll: { flexGrow: 0, flexShrink: 0 },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});
