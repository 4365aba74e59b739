import { getMenuLanguages, LANGUAGE_NAMES, LANGUAGES, type Menu } from "@cloche/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useCurrentVenue } from "@/application/session";
import { SPACING } from "@/config/theme";
import { Chip, ChipGroup, SelectSheet } from "@/presentation/components";
import { useDisclosure } from "@/presentation/hooks";
import { formatInstant } from "@/presentation/screens/schedules/wall-clock";
import { PreviewTimeSheet } from "./PreviewTimeSheet";
import type { PreviewSettings } from "./usePreviewSettings";

interface PreviewToolbarProps {
  menu: Menu;
  settings: PreviewSettings;
}

export function PreviewToolbar({ menu, settings }: PreviewToolbarProps): ReactElement {
  const { defaultLang, timeZone } = useCurrentVenue();
  const languageSheet = useDisclosure();
  const timeSheet = useDisclosure();
  const isDark = settings.colorScheme === "dark";
  const menuLanguages = getMenuLanguages(menu, defaultLang);
  const languageOptions = [...new Set([...menuLanguages, ...LANGUAGES])].map((language) => ({
    value: language,
    label: LANGUAGE_NAMES[language].english,
    subtitle: menuLanguages.includes(language)
      ? LANGUAGE_NAMES[language].native
      : "Buttons and allergens only",
  }));

  return (
    <View style={styles.toolbar}>
      <ChipGroup layout="scroll">
        <Chip
          icon="language-outline"
          label={LANGUAGE_NAMES[settings.language].english}
          accessibilityHint="Changes the preview's language"
          isSelected={settings.language !== defaultLang}
          onPress={languageSheet.open}
        />
        <Chip
          icon="time-outline"
          label={settings.isCurrentTime ? "Now" : formatInstant(settings.now, timeZone)}
          accessibilityHint="Changes the preview's day and time"
          isSelected={!settings.isCurrentTime}
          onPress={timeSheet.open}
        />
        <Chip
          role="checkbox"
          icon="moon-outline"
          label="Dark mode"
          isSelected={isDark}
          onPress={() => settings.setColorScheme(isDark ? "light" : "dark")}
        />
      </ChipGroup>
      <SelectSheet
        title="Preview language"
        isOpen={languageSheet.isOpen}
        onClose={languageSheet.close}
        options={languageOptions}
        value={settings.language}
        onSelect={settings.setLanguage}
      />
      <PreviewTimeSheet isOpen={timeSheet.isOpen} onClose={timeSheet.close} settings={settings} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingVertical: SPACING.xs },
});
