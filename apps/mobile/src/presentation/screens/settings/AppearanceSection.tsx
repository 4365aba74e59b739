import { useTheme } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  accentChanged,
  selectAccent,
  selectThemeMode,
  themeModeChanged,
} from "@/application/preferences";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import { ACCENT_NAMES, createTheme, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/config/theme";
import type { AccentName, ThemeMode } from "@/config/theme";
import { Chip, ChipGroup, Icon, SectionHeader, Touchable } from "@/presentation/components";
import type { IconName } from "@/presentation/components";

const MODE_OPTIONS: { mode: ThemeMode; label: string; icon: IconName }[] = [
  { mode: "system", label: "Automatic", icon: "contrast-outline" },
  { mode: "light", label: "Light", icon: "sunny-outline" },
  { mode: "dark", label: "Dark", icon: "moon-outline" },
];

const ACCENT_LABELS: Record<AccentName, string> = {
  plum: "Plum",
  ocean: "Ocean",
  amber: "Amber",
  basil: "Basil",
  violet: "Violet",
  teal: "Teal",
};

function AccentSwatch({ accent }: { accent: AccentName }): ReactElement {
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector(selectAccent) === accent;
  const { colors } = createTheme(useTheme().dark ? "dark" : "light", accent);
  return (
    <Touchable
      role="radio"
      aria-label={`${ACCENT_LABELS[accent]} accent`}
      aria-checked={isSelected}
      onPress={() => dispatch(accentChanged(accent))}
      style={[styles.swatch, { backgroundColor: colors.primaryFill }]}
    >
      {isSelected && <Icon name="checkmark" color="onFill" />}
    </Touchable>
  );
}

export function AppearanceSection(): ReactElement {
  const dispatch = useAppDispatch();
  const themeMode = useAppSelector(selectThemeMode);
  return (
    <View style={styles.section}>
      <SectionHeader title="Appearance" />
      <ChipGroup>
        {MODE_OPTIONS.map(({ mode, label, icon }) => (
          <Chip
            key={mode}
            role="radio"
            label={label}
            icon={icon}
            isSelected={mode === themeMode}
            style={styles.mode}
            onPress={() => dispatch(themeModeChanged(mode))}
          />
        ))}
      </ChipGroup>
      <View style={styles.swatches}>
        {ACCENT_NAMES.map((accent) => (
          <AccentSwatch key={accent} accent={accent} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  mode: { flexGrow: 1 },
  swatches: { flexDirection: "row", justifyContent: "space-between" },
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
