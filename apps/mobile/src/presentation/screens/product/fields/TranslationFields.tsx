import {
  isRightToLeft,
  LANGUAGE_NAMES,
  type Language,
  type OutdatedTranslations,
} from "@cloche/domain";
import type { ReactElement } from "react";
import { useFormContext, type FieldPath } from "react-hook-form";
import { View } from "react-native";
import { useCurrentVenue } from "@/application/session";
import { Text, TextField } from "@/presentation/components";
import type { ProductFormValues } from "../product-form.values";

interface TranslationFieldsProps {
  language: Language;
  outdatedTranslations?: OutdatedTranslations;
}

interface TranslationField {
  /** The text's key in `OutdatedTranslations`. */
  key: string;
  name: FieldPath<ProductFormValues>;
  label: string;
  defaultText: string | undefined;
}

function listTranslationFields(
  values: ProductFormValues,
  language: Language,
  defaultLang: Language,
): TranslationField[] {
  const variants = values.pricing === "variants" ? values.variants : [];
  return [
    {
      key: "names",
      name: `names.${language}`,
      label: "Name",
      defaultText: values.names[defaultLang],
    },
    {
      key: "descriptions",
      name: `descriptions.${language}`,
      label: "Description",
      defaultText: values.descriptions[defaultLang],
    },
    {
      key: "portionTranslations",
      name: `portionTranslations.${language}`,
      label: "Portion",
      defaultText: values.portion,
    },
    ...variants.map(({ id, names }, index): TranslationField => ({
      key: id,
      name: `variants.${index}.names.${language}`,
      label: `Size ${index + 1}`,
      defaultText: names[defaultLang],
    })),
  ];
}

export function TranslationFields({
  language,
  outdatedTranslations,
}: TranslationFieldsProps): ReactElement {
  const { defaultLang } = useCurrentVenue();
  const { control, getValues } = useFormContext<ProductFormValues>();
  const defaultLanguageName = LANGUAGE_NAMES[defaultLang].english;
  return (
    <>
      {listTranslationFields(getValues(), language, defaultLang).map(
        ({ key, name, label, defaultText }) => (
          <View key={key}>
            <TextField
              control={control}
              name={name}
              label={`${label} in ${LANGUAGE_NAMES[language].english}`}
              hint={defaultText ? `${defaultLanguageName}: ${defaultText}` : undefined}
              multiline={key === "descriptions"}
              textAlign={isRightToLeft(language) ? "right" : "left"}
            />
            {outdatedTranslations?.[key]?.includes(language) && (
              <Text variant="caption" color="warning">
                The {defaultLanguageName} text has changed since this was translated.
              </Text>
            )}
          </View>
        ),
      )}
      <Text variant="caption" color="textMuted">
        Where you leave a field empty, guests see the {defaultLanguageName} text.
      </Text>
    </>
  );
}
