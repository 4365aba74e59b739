import type { StackNavigationOptions } from "@react-navigation/stack";
import { TYPOGRAPHY } from "@/config/theme";

export const HEADER_OPTIONS = {
  headerShadowVisible: false,
  headerTitleAlign: "left",
  headerTitleStyle: TYPOGRAPHY.heading,
} as const;

/** `screenOptions` of every stack navigator. */
export function getStackOptions({
  theme,
}: {
  theme: ReactNavigation.Theme;
}): StackNavigationOptions {
  return {
    ...HEADER_OPTIONS,
    headerMode: "screen",
    headerBackButtonDisplayMode: "minimal",
    headerBackAccessibilityLabel: "Back",
    headerTintColor: theme.colors.text,
    headerStyle: { backgroundColor: theme.colors.background },
    // The title yields to the buttons at the right, however many there are.
    headerTitleContainerStyle: { flexShrink: 1 },
    headerRightContainerStyle: { flexBasis: "auto" },
    cardStyle: { flex: 1 },
  };
}
