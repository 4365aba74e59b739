import { LANGUAGE_NAMES, type Language } from "@cloche/domain";
import { useMemo, useState, type ReactElement } from "react";
import { selectMenuSnapshot } from "@/application/menus";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import {
  DeletedRecordScreen,
  EmptyState,
  ScreenContainer,
  ScreenHeader,
} from "@/presentation/components";
import type { DesignStackParams, FeatureScreenProps } from "@/presentation/navigation/routes";
import { TranslationEditor } from "./TranslationEditor";

export function TranslationsScreen({
  route,
  navigation,
}: FeatureScreenProps<DesignStackParams, "Translations">): ReactElement {
  const { menuId } = route.params;
  const { defaultLang } = useCurrentVenue();
  const snapshot = useAppSelector((state) => selectMenuSnapshot(state, menuId));
  const [selectedLanguage, setSelectedLanguage] = useState<Language>();
  const menuLanguages = snapshot?.menu.languages;
  const languages = useMemo(
    () => menuLanguages?.filter((language) => language !== defaultLang) ?? [],
    [menuLanguages, defaultLang],
  );
  const language = languages.find((candidate) => candidate === selectedLanguage) ?? languages[0];

  function openMenuSettings(): void {
    navigation.push("MenuStack", { screen: "MenuForm", params: { menuId } });
  }

  if (!snapshot) return <DeletedRecordScreen noun="menu" />;
  if (!language) {
    return (
      <ScreenContainer>
        <ScreenHeader title="Translations" />
        <EmptyState
          icon="language-outline"
          title={`Only in ${LANGUAGE_NAMES[defaultLang].english} so far`}
          message="Add the languages that your guests read, then translate the menu here."
          action={{ label: "Add languages", onPress: openMenuSettings }}
        />
      </ScreenContainer>
    );
  }
  return (
    <TranslationEditor
      snapshot={snapshot}
      languages={languages}
      language={language}
      onSelectLanguage={setSelectedLanguage}
      onAddLanguage={openMenuSettings}
      onPreview={() => navigation.navigate("Preview", { menuId, language })}
    />
  );
}
