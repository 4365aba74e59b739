import {
  getMenuLanguages,
  type Category,
  type Language,
  type MenuSnapshot,
  type Product,
  type Translations,
  type Variant,
} from "@cloche/domain";
import { type Options, stringify } from "csv-stringify/sync";
import { groupBy } from "../collections";
import { HEADERS_BY_FIELD, type Field } from "./columns";

type Row = Partial<Record<Field, string | Translations>>;

/** Text that import would take for an escaped formula gets one more apostrophe. */
const ESCAPED_FORMULA_LOOKALIKE = /^'+[=+\-@＝＋－＠]/;
const TEXT_FIELDS = ["category", "name", "description", "portion", "variantName"] as const;
const ROWS_PER_CHUNK = 100;

/** Keeps only the text that identifies a record, so that each translation has one cell to edit. */
function omitTranslations(translations: Translations, defaultLang: Language): Translations {
  return translations[defaultLang] ? { [defaultLang]: translations[defaultLang] } : translations;
}

function getPriceText({ marketPrice, flagged, price }: Product): string {
  if (marketPrice) return "Market price";
  return flagged ? "" : (price ?? "");
}

function createProductRows(product: Product, defaultLang: Language): Row[] {
  const variants: (Variant | undefined)[] =
    product.variants.length > 0 ? product.variants : [undefined];
  return variants.map((variant, index) => ({
    id: product.id,
    name: index === 0 ? product.names : omitTranslations(product.names, defaultLang),
    description: index === 0 ? product.descriptions : {},
    portion: index === 0 ? { ...product.portionTranslations, [defaultLang]: product.portion } : {},
    variantId: variant?.id,
    variantName: variant?.names,
    price: variant?.price ?? getPriceText(product),
    currency: product.currency,
  }));
}

function createCategoryRows(
  { names }: Category,
  products: readonly Product[],
  defaultLang: Language,
): Row[] {
  return products
    .flatMap((product) => createProductRows(product, defaultLang))
    .map((row, index) => ({
      ...row,
      category: index === 0 ? names : omitTranslations(names, defaultLang),
    }));
}

/**
 * Writes a menu as CSV that `parseCsvMenu` reads back: one row for each product or size. It yields
 * the text in chunks, between which a server can answer other requests.
 */
export function* exportCsvMenu(
  { menu, categories, products }: Pick<MenuSnapshot, "menu" | "categories" | "products">,
  defaultLang: Language,
): Generator<string> {
  const [, ...otherLanguages] = getMenuLanguages(menu, defaultLang);
  const listTextColumns = (language: Language): [Field, Language][] =>
    TEXT_FIELDS.map((field) => [field, language]);
  const columns: [Field, Language?][] = [
    ["id"],
    ...listTextColumns(defaultLang),
    ["price"],
    ["currency"],
    ...otherLanguages.flatMap(listTextColumns),
    ["variantId"],
  ];
  // Where decimals take a comma, spreadsheets expect semicolons and would read 9.50 as a date.
  const usesDecimalComma = (0.5).toLocaleString(defaultLang).includes(",");

  const productsByCategory = groupBy(products, (product) => product.categoryId);
  const rows = categories.flatMap((category) =>
    createCategoryRows(category, productsByCategory.get(category.id) ?? [], defaultLang),
  );
  const headers = columns.map(
    ([field, language]) => HEADERS_BY_FIELD[field][0] + (language ? ` (${language})` : ""),
  );
  const listCells = (row: Row): (string | undefined)[] =>
    columns.map(([field, language = defaultLang]) => {
      const value = row[field];
      if (typeof value === "object")
        return value[language]?.replace(ESCAPED_FORMULA_LOOKALIKE, "'$&");
      return field === "price" && usesDecimalComma ? value?.replace(".", ",") : value;
    });
  const options: Options = {
    delimiter: usesDecimalComma ? ";" : ",",
    record_delimiter: "\r\n",
    escape_formulas: true,
    quoted_match: /[,;\t\r\n]/,
  };
  yield stringify([headers], { ...options, bom: true });
  for (let start = 0; start < rows.length; start += ROWS_PER_CHUNK) {
    yield stringify(rows.slice(start, start + ROWS_PER_CHUNK).map(listCells), options);
  }
}
