import {
  formatPrice,
  getLocalizedText,
  LANGUAGE_NAMES,
  LANGUAGES,
  type ImportedFields,
  type Language,
  type Product,
  type Translations,
} from "@cloche/domain";

export interface ChangeText {
  label: string;
  /** Empty for a value that is new. */
  oldValue: string;
  newValue: string;
}

export function listTextChanges(
  label: string,
  stored: Translations,
  changed: Translations | undefined,
  defaultLang: Language,
): ChangeText[] {
  return LANGUAGES.filter((language) => changed?.[language]).map((language) => ({
    label: language === defaultLang ? label : `${label} in ${LANGUAGE_NAMES[language].english}`,
    oldValue: stored[language] ?? "",
    newValue: changed?.[language] ?? "",
  }));
}

/** Lists the old and new value of everything that `patch` changes in `product`. */
export function listProductChanges(
  product: Product,
  patch: ImportedFields,
  defaultLang: Language,
): ChangeText[] {
  function formatPricing({
    price,
    marketPrice,
  }: Pick<ImportedFields, "price" | "marketPrice"> = {}): string {
    if (marketPrice) return "Market price";
    return price ? formatPrice(price, product.currency, defaultLang) : "";
  }

  const variantChanges = (patch.variants ?? []).flatMap((variant) => {
    const stored = product.variants.find(({ id }) => id === variant.id);
    const name = getLocalizedText(stored?.names ?? variant.names, defaultLang);
    return [
      ...listTextChanges("Size", stored?.names ?? {}, variant.names, defaultLang),
      { label: name || "Price", oldValue: formatPricing(stored), newValue: formatPricing(variant) },
    ];
  });
  return [
    ...listTextChanges("Name", product.names, patch.names, defaultLang),
    {
      label: "Price",
      oldValue: product.flagged ? "" : formatPricing(product),
      newValue: formatPricing(patch),
    },
    ...variantChanges,
    ...listTextChanges("Description", product.descriptions, patch.descriptions, defaultLang),
    ...listTextChanges(
      "Portion",
      { ...product.portionTranslations, [defaultLang]: product.portion },
      { ...patch.portionTranslations, [defaultLang]: patch.portion },
      defaultLang,
    ),
  ].filter(({ oldValue, newValue }) => newValue !== "" && newValue !== oldValue);
}
