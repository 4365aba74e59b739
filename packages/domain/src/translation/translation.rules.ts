import { LANGUAGES, type Language } from "../language/language.rules";

export type Translations = Partial<Record<Language, string>>;

/**
 * For each translatable field of a record, the languages whose text is older than the default
 * language's. The key is the field's name, or a variant's ID.
 */
export type OutdatedTranslations = Record<string, Language[]>;

export interface TranslationChange {
  field: string;
  current: Translations;
  patch: Translations | undefined;
}

/**
 * Returns the language that a reader of `language` gets: their own, else `defaultLanguage`, else
 * any that has text, which covers a venue that changed its default language.
 */
export function findTextLanguage(
  translations: Translations,
  language: Language,
  defaultLanguage: Language,
): Language | undefined {
  if (translations[language]) return language;
  if (translations[defaultLanguage]) return defaultLanguage;
  return LANGUAGES.find((candidate) => translations[candidate]);
}

export function getLocalizedText(
  translations: Translations,
  language: Language,
  defaultLanguage: Language = language,
): string {
  return translations[findTextLanguage(translations, language, defaultLanguage) ?? language] ?? "";
}

/** Applies `patch` language by language. An empty string removes that language. */
export function mergeTranslations(
  current: Translations,
  patch: Translations | undefined,
): Translations {
  if (!patch) return current;
  const merged: Translations = {};
  for (const language of LANGUAGES) {
    const text = patch[language] ?? current[language];
    if (text) merged[language] = text;
  }
  return merged;
}

/**
 * Changing a field's default text outdates its translations. Sending a translation, changed or
 * not, marks it as current.
 */
export function updateOutdatedTranslations(
  outdated: OutdatedTranslations,
  changes: TranslationChange[],
  defaultLanguage: Language,
): OutdatedTranslations {
  const updated: OutdatedTranslations = {};
  for (const { field, current, patch = {} } of changes) {
    const currentText = current[defaultLanguage];
    const nextText = patch[defaultLanguage] ?? currentText;
    const isDefaultTextChanged = Boolean(currentText) && nextText !== currentText;
    const candidates = isDefaultTextChanged ? LANGUAGES : (outdated[field] ?? []);
    const languages = candidates.filter(
      (language) => current[language] && patch[language] === undefined,
    );
    if (languages.length > 0) updated[field] = languages;
  }
  return updated;
}
