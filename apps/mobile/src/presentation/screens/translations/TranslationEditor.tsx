import { LANGUAGE_NAMES, type Language, type MenuSnapshot } from "@cloche/domain";
import { FlashList } from "@shopify/flash-list";
import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useCurrentVenue } from "@/application/session";
import {
  countStatuses,
  getTranslationStatus,
  listTranslatableTexts,
  type TranslatableText,
  type TranslationDraft,
} from "@/application/translations";
import { SPACING } from "@/config/theme";
import {
  Button,
  EmptyState,
  Notice,
  ScreenContainer,
  ScreenHeader,
  TabBar,
  useToast,
} from "@/presentation/components";
import { useAsyncAction, useUnsavedChangesGuard } from "@/presentation/hooks";
import { formatCount } from "@/presentation/text/count.text";
import { createSearchMatcher } from "@/presentation/text/search.text";
import { findTextError } from "./text-kinds";
import { STATUS_FILTERS, TranslationListHeader, type StatusFilter } from "./TranslationListHeader";
import { TranslationRow } from "./TranslationRow";
import { getTranslationKey, useTranslationDrafts } from "./useTranslationDrafts";

interface TranslationEditorProps {
  snapshot: MenuSnapshot;
  /** The menu's languages other than the venue's. Must be memoised. */
  languages: Language[];
  language: Language;
  onSelectLanguage: (language: Language) => void;
  onAddLanguage: () => void;
  onPreview: () => void;
}

function filterTexts(
  texts: TranslatableText[],
  language: Language,
  { statuses }: StatusFilter,
  query: string,
): TranslatableText[] {
  const candidates = texts.filter((text) =>
    statuses.includes(getTranslationStatus(text, language)),
  );
  if (!query) return candidates;
  const matchesQuery = createSearchMatcher(query);
  return candidates.filter(({ sourceText, parentName, translations }) =>
    matchesQuery([sourceText, parentName, translations[language]].join(" ")),
  );
}

export function TranslationEditor({
  snapshot,
  languages,
  language,
  onSelectLanguage,
  onAddLanguage,
  onPreview,
}: TranslationEditorProps): ReactElement {
  const showToast = useToast();
  const { defaultLang } = useCurrentVenue();
  const { drafts, getDraftValue, changeDraft, saveDrafts } = useTranslationDrafts();
  const [filter, setFilter] = useState<StatusFilter>(STATUS_FILTERS.pending);
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const hasDrafts = drafts.length > 0;
  const draftCountText = formatCount(drafts.length, "translation");
  useUnsavedChangesGuard(hasDrafts);

  const texts = useMemo(
    () => listTranslatableTexts(snapshot, defaultLang),
    [snapshot, defaultLang],
  );
  const counts = useMemo(() => countStatuses(texts, language), [texts, language]);
  const tabs = useMemo(
    () =>
      languages.map((value) => ({
        value,
        label: LANGUAGE_NAMES[value].english,
        count: texts.length - countStatuses(texts, value).current,
      })),
    [texts, languages],
  );
  const visibleTexts = useMemo(
    () => filterTexts(texts, language, filter, deferredQuery),
    [texts, language, filter, deferredQuery],
  );

  function revealDraft(draft: TranslationDraft): void {
    onSelectLanguage(draft.language);
    setFilter(STATUS_FILTERS.all);
    setQuery([draft.text.sourceText, draft.text.parentName].join(" ").trim());
  }

  const submission = useAsyncAction(async () => {
    const invalidDraft = drafts.find(({ text, value }) => findTextError(text.kind, value));
    if (invalidDraft) {
      revealDraft(invalidDraft);
      showToast("Correct this translation, then save again.");
      return;
    }
    await saveDrafts();
    showToast(`Saved ${draftCountText}`);
  });

  const footer = (
    <>
      {submission.errorMessage !== null && (
        <Notice tone="danger" message={submission.errorMessage} />
      )}
      <Button
        label={hasDrafts ? `Save ${draftCountText}` : "Save"}
        disabled={!hasDrafts}
        isLoading={submission.isPending}
        onPress={submission.run}
      />
    </>
  );
  const emptyState = query ? (
    <EmptyState
      icon="search-outline"
      title="No matching texts"
      message="Try another word, or another filter."
      secondaryAction={{ label: "Clear search", onPress: () => setQuery("") }}
    />
  ) : (
    <EmptyState
      icon="checkmark-done-outline"
      tone="success"
      title={counts.missing > 0 ? "Nothing is out of date" : "Everything is translated"}
      message="When you change a text, its translation shows up here."
      secondaryAction={{ label: "Show all texts", onPress: () => setFilter(STATUS_FILTERS.all) }}
    />
  );

  return (
    <ScreenContainer layout="fill" footer={footer}>
      <ScreenHeader
        title="Translations"
        actions={[
          { label: "Preview", icon: "eye-outline", disabled: hasDrafts, onPress: onPreview },
          { label: "Add a language", icon: "add", onPress: onAddLanguage },
        ]}
      />
      <TabBar tabs={tabs} value={language} onChange={onSelectLanguage} />
      <FlashList
        key={language}
        data={visibleTexts}
        keyExtractor={(text) => getTranslationKey(text, language)}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => (
          <TranslationRow
            text={item}
            language={language}
            draftValue={getDraftValue(item, language)}
            onChange={changeDraft}
          />
        )}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <TranslationListHeader
            counts={counts}
            filter={filter}
            query={query}
            onChangeFilter={setFilter}
            onChangeQuery={setQuery}
          />
        }
        ListEmptyComponent={emptyState}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.screen },
});
