import type { Language } from "@cloche/domain";
import { useCallback, useState } from "react";
import { useAppDispatch } from "@/application/store/hooks";
import {
  getTranslationStatus,
  saveTranslations,
  type TranslatableText,
  type TranslationDraft,
} from "@/application/translations";

interface TranslationDrafts {
  /** The unsaved translations of every language. */
  drafts: TranslationDraft[];
  getDraftValue: (text: TranslatableText, language: Language) => string | undefined;
  changeDraft: (draft: TranslationDraft) => void;
  saveDrafts: () => Promise<void>;
}

export function getTranslationKey(text: TranslatableText, language: Language): string {
  return `${text.recordId}:${text.field}:${language}`;
}

/** An outdated translation is saved even with the same value, which confirms it. */
function needsSaving({ text, language, value }: TranslationDraft): boolean {
  const savedValue = text.translations[language] ?? "";
  return value !== savedValue || getTranslationStatus(text, language) === "outdated";
}

/** A menu has up to hundreds of thousands of translations, so only the edited ones are state. */
export function useTranslationDrafts(): TranslationDrafts {
  const dispatch = useAppDispatch();
  const [draftsByKey, setDraftsByKey] = useState(new Map<string, TranslationDraft>());
  const drafts = [...draftsByKey.values()];

  const changeDraft = useCallback((draft: TranslationDraft) => {
    const key = getTranslationKey(draft.text, draft.language);
    setDraftsByKey((current) => {
      const next = new Map(current);
      if (needsSaving(draft)) next.set(key, draft);
      else next.delete(key);
      return next;
    });
  }, []);

  async function saveDrafts(): Promise<void> {
    await dispatch(saveTranslations(drafts));
    // Keeps what was typed during the write.
    setDraftsByKey(
      (current) => new Map([...current].filter(([key, draft]) => draft !== draftsByKey.get(key))),
    );
  }

  return {
    drafts,
    getDraftValue: (text, language) => draftsByKey.get(getTranslationKey(text, language))?.value,
    changeDraft,
    saveDrafts,
  };
}
