import {
  getLocalizedText,
  type Language,
  type MenuSnapshot,
  type Product,
  type Translations,
} from "@cloche/domain";

export type TextKind =
  | "menuName"
  | "campaignTitle"
  | "categoryName"
  | "productName"
  | "description"
  | "portion"
  | "variantName";

export type TranslationStatus = "missing" | "outdated" | "current";

/** One text that guests read, with its translations. */
export interface TranslatableText {
  kind: TextKind;
  recordId: string;
  /** The text's key in the record's `outdatedTranslations`: a field name, or a variant's ID. */
  field: string;
  sourceText: string;
  /** The name of the category or product that the text belongs to. */
  parentName?: string;
  translations: Translations;
  outdatedLanguages: Language[];
  /** False if guests understand `sourceText` untranslated. */
  needsTranslation: boolean;
}

/** A text such as "180 g" or "0,5 l". */
const METRIC_QUANTITY = /^[\d.,\s]+(k?g|[mcd]?l|cm)?$/i;

type TextFields = Omit<TranslatableText, "recordId" | "outdatedLanguages" | "needsTranslation">;

function createText(
  record: Pick<Product, "id" | "outdatedTranslations">,
  fields: TextFields,
): TranslatableText {
  const outdatedLanguages = record.outdatedTranslations[fields.field] ?? [];
  const needsTranslation = !METRIC_QUANTITY.test(fields.sourceText);
  return { ...fields, recordId: record.id, outdatedLanguages, needsTranslation };
}

function listProductTexts(
  product: Product,
  categoryName: string,
  defaultLang: Language,
): TranslatableText[] {
  const productName = getLocalizedText(product.names, defaultLang);
  return [
    createText(product, {
      kind: "productName",
      field: "names",
      sourceText: productName,
      parentName: categoryName,
      translations: product.names,
    }),
    createText(product, {
      kind: "description",
      field: "descriptions",
      sourceText: getLocalizedText(product.descriptions, defaultLang),
      parentName: productName,
      translations: product.descriptions,
    }),
    createText(product, {
      kind: "portion",
      field: "portionTranslations",
      sourceText: product.portion,
      parentName: productName,
      translations: product.portionTranslations,
    }),
    ...product.variants.map(({ id, names }) =>
      createText(product, {
        kind: "variantName",
        field: id,
        sourceText: getLocalizedText(names, defaultLang),
        parentName: productName,
        translations: names,
      }),
    ),
  ];
}

/** Returns every non-empty text of `snapshot`, in the order of the guest page. */
export function listTranslatableTexts(
  { menu, campaigns, categories, products }: MenuSnapshot,
  defaultLang: Language,
): TranslatableText[] {
  const productsByCategoryId = new Map(categories.map(({ id }): [string, Product[]] => [id, []]));
  for (const product of products) productsByCategoryId.get(product.categoryId)?.push(product);

  const menuText = createText(menu, {
    kind: "menuName",
    field: "nameTranslations",
    sourceText: menu.name,
    translations: menu.nameTranslations,
  });
  const campaignTexts = campaigns.map((campaign) =>
    createText(campaign, {
      kind: "campaignTitle",
      field: "titleTranslations",
      sourceText: campaign.title,
      translations: campaign.titleTranslations,
    }),
  );
  const categoryTexts = categories.flatMap((category) => {
    const categoryName = getLocalizedText(category.names, defaultLang);
    const categoryProducts = productsByCategoryId.get(category.id) ?? [];
    return [
      createText(category, {
        kind: "categoryName",
        field: "names",
        sourceText: categoryName,
        translations: category.names,
      }),
      ...categoryProducts.flatMap((product) =>
        listProductTexts(product, categoryName, defaultLang),
      ),
    ];
  });
  return [menuText, ...campaignTexts, ...categoryTexts].filter(({ sourceText }) => sourceText);
}

export function getTranslationStatus(
  text: TranslatableText,
  language: Language,
): TranslationStatus {
  if (!text.translations[language]) return text.needsTranslation ? "missing" : "current";
  return text.outdatedLanguages.includes(language) ? "outdated" : "current";
}

export function countStatuses(
  texts: TranslatableText[],
  language: Language,
): Record<TranslationStatus, number> {
  const counts = { missing: 0, outdated: 0, current: 0 };
  for (const text of texts) counts[getTranslationStatus(text, language)]++;
  return counts;
}
