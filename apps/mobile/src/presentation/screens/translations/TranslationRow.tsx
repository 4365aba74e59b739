import { isRightToLeft, LANGUAGE_NAMES, type Language } from "@cloche/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  getTranslationStatus,
  type TranslatableText,
  type TranslationDraft,
  type TranslationStatus,
} from "@/application/translations";
import { SPACING, type Tone } from "@/config/theme";
import { Badge, Button, LabeledInput, Text } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";
import { findTextError, TEXT_KINDS } from "./text-kinds";
import { getTranslationKey } from "./useTranslationDrafts";

const BADGES: Partial<Record<TranslationStatus | "unsaved", { label: string; tone: Tone }>> = {
  missing: { label: "Missing", tone: "neutral" },
  outdated: { label: "Out of date", tone: "warning" },
  unsaved: { label: "Not saved", tone: "accent" },
};

interface TranslationRowProps {
  text: TranslatableText;
  language: Language;
  draftValue: string | undefined;
  onChange: (draft: TranslationDraft) => void;
}

export const TranslationRow = memo(function TranslationRow({
  text,
  language,
  draftValue,
  onChange,
}: TranslationRowProps): ReactElement {
  const colors = useColors();
  const status = draftValue === undefined ? getTranslationStatus(text, language) : "unsaved";
  const badge = BADGES[status];
  const value = draftValue ?? text.translations[language] ?? "";
  const languageName = LANGUAGE_NAMES[language].english;
  const isDescription = text.kind === "description";
  return (
    <View style={[styles.row, { borderTopColor: colors.border }]}>
      <View style={styles.source}>
        <Text variant={isDescription ? "body" : "bodyStrong"} selectable style={styles.sourceText}>
          {text.sourceText}
        </Text>
        {badge && <Badge {...badge} />}
      </View>
      <LabeledInput
        // A recycled row must not keep the focus, or typing would go to another text.
        key={getTranslationKey(text, language)}
        label={[TEXT_KINDS[text.kind].label, text.parentName].filter(Boolean).join(" · ")}
        aria-label={`${text.sourceText} in ${languageName}`}
        placeholder={`In ${languageName}`}
        value={value}
        onChangeText={(typedValue) => onChange({ text, language, value: typedValue })}
        error={findTextError(text.kind, value)}
        multiline={isDescription}
        textAlign={isRightToLeft(language) ? "right" : "left"}
        trailing={
          status === "missing" &&
          !isDescription && (
            <Button
              variant="plain"
              size="compact"
              label="Copy"
              aria-label={`Copy ${text.sourceText}`}
              accessibilityHint="Uses the original text as the translation"
              onPress={() => onChange({ text, language, value: text.sourceText })}
            />
          )
        }
      />
      {status === "outdated" && (
        <Button
          variant="plain"
          size="compact"
          icon="checkmark"
          label="Still correct"
          onPress={() => onChange({ text, language, value })}
          style={styles.confirmation}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: SPACING.md, borderTopWidth: StyleSheet.hairlineWidth },
  source: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm },
  sourceText: { flex: 1 },
  confirmation: { alignSelf: "flex-start", marginBottom: -SPACING.sm, paddingHorizontal: 0 },
});
