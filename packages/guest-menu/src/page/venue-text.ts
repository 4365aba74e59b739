import { getLocalizedText, type Translations } from "@cloche/domain";
import type { PageContext } from "./page-context";

export function getText(translations: Translations, context: PageContext): string {
  return getLocalizedText(translations, context.language, context.defaultLanguage);
}

/** For fields that store the default language's `text` apart from its `translations`. */
export function addDefaultText(
  translations: Translations,
  text: string,
  context: PageContext,
): Translations {
  return { ...translations, [context.defaultLanguage]: text };
}
