import { useTheme } from "@react-navigation/native";
import type { AppTheme, ThemeColors } from "@/config/theme";

export function useColors(): ThemeColors {
  return (useTheme() as AppTheme).colors;
}
