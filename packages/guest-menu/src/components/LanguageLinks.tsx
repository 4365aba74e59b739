/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { getMenuLanguages, type Language, LANGUAGE_NAMES, type Menu } from "@cloche/domain";
import type { VNode } from "preact";
import type { PageContext } from "../page/page-context";
import { createPageLink } from "../page/page-links";
import { Icon } from "./Icon";

interface LanguageLinksProps {
  context: PageContext;
  menu: Menu;
  extraLanguage?: Language;
}

export function LanguageLinks({
  context,
  menu,
  extraLanguage = context.language,
}: LanguageLinksProps): VNode | null {
  // The interface and the allergens can be in a language that the menu is not translated into.
  const languages = [
    ...new Set([
      ...getMenuLanguages(menu, context.defaultLanguage),
      extraLanguage,
      context.language,
    ]),
  ];
  if (languages.length === 1) return null;
  return (
    <nav class="languages scroller" id="languages" aria-label={context.messages.page.language}>
      <Icon name="globe" />
      {languages.map((language) => (
        <a
          href={createPageLink({ menuId: menu.id, language })}
          lang={language}
          hreflang={language}
          aria-current={language === context.language || undefined}
          data-switch=""
        >
          {LANGUAGE_NAMES[language].native}
        </a>
      ))}
    </nav>
  );
}
