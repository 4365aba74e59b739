import { useHeaderHeight } from "@react-navigation/elements";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import type { ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "@/config/theme";
import { useColors } from "@/presentation/hooks/useColors";
import { ConnectionBanner } from "../feedback/ConnectionBanner";

interface ScreenContainerProps {
  /** "scroll" pads, spaces and scrolls `children`; "fill" is for a screen with its own list. */
  layout?: "scroll" | "fill";
  /** Pinned above the home indicator and the keyboard. */
  footer?: ReactNode;
  refreshControl?: ScrollViewProps["refreshControl"];
  children: ReactNode;
}

/** The root of every screen: connection banner, keyboard avoidance and the bottom safe area. */
export function ScreenContainer({
  layout = "scroll",
  footer,
  refreshControl,
  children,
}: ScreenContainerProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the content below already reserves.
      keyboardVerticalOffset={headerHeight - insets.bottom}
      style={styles.fill}
    >
      <ConnectionBanner />
      <View style={[styles.fill, { marginBottom: insets.bottom }]}>
        {layout === "scroll" ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { borderTopColor: colors.border }]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.screen },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
