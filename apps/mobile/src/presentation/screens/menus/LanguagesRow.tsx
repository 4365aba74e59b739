import { getMenuLanguages, LANGUAGE_NAMES, LANGUAGES, type Language } from "@cloche/domain";
import { useState, type ReactElement } from "react";
import { useCurrentVenue } from "@/application/session";
import { ChevronRow, MultiSelectSheet } from "@/presentation/components";
import { useDisclosure } from "@/presentation/hooks";

const SORTED_LANGUAGES = [...LANGUAGES].sort((first, second) =>
  LANGUAGE_NAMES[first].english < LANGUAGE_NAMES[second].english ? -1 : 1,
);

interface LanguagesRowProps {
  value: Language[];
  onChange: (languages: Language[]) => void;
}

export function LanguagesRow({ value, onChange }: LanguagesRowProps): ReactElement {
  const { defaultLang } = useCurrentVenue();
  const sheet = useDisclosure();
  const languages = getMenuLanguages({ languages: value }, defaultLang);
  // The saved languages lead the list. A row does not move when it is checked.
  const [orderedLanguages] = useState([...new Set([...languages, ...SORTED_LANGUAGES])]);
  const options = orderedLanguages.map((language) => ({
    value: language,
    label: LANGUAGE_NAMES[language].english,
    subtitle: language === defaultLang ? "Your venue's language" : LANGUAGE_NAMES[language].native,
    disabled: language === defaultLang,
  }));
  return (
    <>
      <ChevronRow
        title="Languages"
        subtitle={languages.map((language) => LANGUAGE_NAMES[language].english).join(", ")}
        onPress={sheet.open}
      />
      <MultiSelectSheet
        title="Languages"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={options}
        values={languages}
        onChange={onChange}
      />
    </>
  );
}
