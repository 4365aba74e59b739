import {
  LANGUAGE_NAMES,
  LANGUAGES,
  LIMITS,
  menuNameSchema,
  type ImportDraft,
  type Language,
} from "@cloche/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { selectMenus } from "@/application/menus";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { SPACING } from "@/config/theme";
import { LabeledInput, Notice, SelectRow } from "@/presentation/components";
import { formatCount } from "@/presentation/text/count.text";

export interface ImportSettings {
  /** `null` imports into a new menu. */
  menuId: string | null;
  newMenuName: string;
  language: Language;
}

interface ReviewSettingsProps {
  settings: ImportSettings;
  drafts: ImportDraft[];
  unchangedCount: number;
  duplicateCount: number;
  onChange: (settings: ImportSettings) => void;
  onShowMorePages: () => void;
}

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value].english,
  subtitle: LANGUAGE_NAMES[value].native,
}));

export function getMenuNameError({ menuId, newMenuName }: ImportSettings): string | undefined {
  return menuId ? undefined : menuNameSchema.safeParse(newMenuName).error?.issues[0]?.message;
}

export function ReviewSettings({
  settings,
  drafts,
  unchangedCount,
  duplicateCount,
  onChange,
  onShowMorePages,
}: ReviewSettingsProps): ReactElement {
  const { currency } = useCurrentVenue();
  const menus = useAppSelector(selectMenus);
  const otherCurrency = drafts
    .flatMap((draft) => draft.currency ?? [])
    .find((code) => code !== currency);
  const ignoredColumns = drafts.flatMap((draft) => draft.ignoredColumns);
  return (
    <View style={styles.settings}>
      <View>
        <SelectRow
          icon="language-outline"
          title="Written in"
          options={LANGUAGE_OPTIONS}
          value={settings.language}
          onChange={(language) => onChange({ ...settings, language })}
        />
        <SelectRow
          icon="book-outline"
          title="Import into"
          options={[
            { value: null, label: "A new menu" },
            ...menus.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={settings.menuId}
          onChange={(menuId) => onChange({ ...settings, menuId })}
        />
      </View>
      {settings.menuId === null && (
        <LabeledInput
          label="Menu name"
          value={settings.newMenuName}
          maxLength={LIMITS.nameLength}
          error={getMenuNameError(settings)}
          returnKeyType="done"
          onChangeText={(newMenuName) => onChange({ ...settings, newMenuName })}
        />
      )}
      {otherCurrency !== undefined && (
        <Notice
          tone="warning"
          message={`These prices are in ${otherCurrency}, and your venue uses ${currency}. The amounts are not converted.`}
        />
      )}
      {menus.find(({ id }) => id === settings.menuId)?.published && (
        <Notice message="This menu is published, so guests see the changes at once." />
      )}
      {ignoredColumns.length > 0 && (
        <Notice message={`These columns are not imported: ${ignoredColumns.join(", ")}.`} />
      )}
      {duplicateCount > 0 && (
        <Notice
          icon="copy-outline"
          message={`${formatCount(duplicateCount, "likely duplicate starts", "likely duplicates start")} unticked.`}
        />
      )}
      {drafts.length === 1 && drafts.some(({ suggestedUrls }) => suggestedUrls.length > 0) && (
        <Notice
          icon="link-outline"
          message="This site has other menu pages."
          action={{ label: "Show", onPress: onShowMorePages }}
        />
      )}
      {unchangedCount > 0 && (
        <Notice
          tone="success"
          message={`${formatCount(unchangedCount, "item is", "items are")} unchanged.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  settings: { gap: SPACING.md },
});
