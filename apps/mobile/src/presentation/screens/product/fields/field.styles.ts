import { StyleSheet } from "react-native";
import { SPACING } from "@/config/theme";

export const fieldStyles = StyleSheet.create({
  group: { gap: SPACING.sm },
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
  column: { flex: 1 },
});
