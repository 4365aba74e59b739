/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { findTextLanguage, type Translations } from "@cloche/domain";
import type { ComponentChild } from "preact";
import type { PageContext } from "../page/page-context";

interface VenueTextProps {
  context: PageContext;
  translations: Translations;
}

/** Text that the venue wrote. A fallback keeps its own language and direction. */
export function VenueText({ context, translations }: VenueTextProps): ComponentChild {
  const language = findTextLanguage(translations, context.language, context.defaultLanguage);
  if (!language) return null;
  const text = translations[language];
  return language === context.language ? text : <bdi lang={language}>{text}</bdi>;
}
