import {
  FLAGGED_PRICE,
  getCurrencyDecimalCount,
  getNameKey,
  LIMITS,
  normalizeDigits,
  type DraftProduct,
  type ImportDraft,
  type Language,
  type PriceParseOptions,
  type Translations,
} from "@cloche/domain";
import { limitText } from "../clean-text";
import { groupBy } from "../collections";
import { scanPrices } from "../layout/scan-prices";
import { isUppercase } from "../layout/text-shape";
import { MARKET_PRICE } from "../layout/vocabulary";
import { assertWithinLimit, MenuImportError } from "../menu-import-error";
import { detectCurrency, readPrice } from "../price-reader";
import { resolveWebUrl } from "../web-url";
import type { Column, Field } from "./columns";
import { readTable } from "./read-table";

/** A text in the file's main language, and in its other languages. */
type TranslatedText = [text: string, translations: Translations];

interface CsvRecord
  extends
    Record<"id" | "variantId" | "price" | "currency" | "imageUrl", string>,
    Record<"category" | "name" | "description" | "portion" | "variantName", TranslatedText> {}

function hasText([text, translations]: TranslatedText): boolean {
  return text !== "" || Object.keys(translations).length > 0;
}

function getTextKey([text, translations]: TranslatedText): string {
  return getNameKey(text || (Object.values(translations)[0] ?? ""));
}

function readRecords(
  rows: readonly string[][],
  columns: readonly Column[],
  mainLanguage: Language | undefined,
): CsvRecord[] {
  const columnsByField = groupBy(columns, (column) => column.field);
  const priceColumns = columnsByField.get("price") ?? [];
  return rows.flatMap((cells) => {
    const readCell = (field: Field): string =>
      limitText(cells[columnsByField.get(field)?.[0]?.index ?? -1] ?? "", LIMITS.urlLength);
    const readText = (field: Field, maxLength: number): TranslatedText => {
      const result: TranslatedText = ["", {}];
      for (const { index, language } of columnsByField.get(field) ?? []) {
        const text = limitText(cells[index] ?? "", maxLength);
        if (!language || language === mainLanguage) result[0] ||= text;
        else if (text) result[1][language] = text;
      }
      return result;
    };
    const record: CsvRecord = {
      id: readCell("id").toLowerCase(),
      variantId: readCell("variantId").toLowerCase(),
      price: readCell("price"),
      currency: readCell("currency"),
      imageUrl: readCell("imageUrl"),
      category: readText("category", LIMITS.nameLength),
      name: readText("name", LIMITS.nameLength),
      description: readText("description", LIMITS.descriptionLength),
      portion: readText("portion", LIMITS.portionLength),
      variantName: readText("variantName", LIMITS.nameLength),
    };
    const filledColumns = priceColumns.filter(({ index }) => cells[index]);
    if (priceColumns.length < 2 || filledColumns.length === 0) return record;
    return filledColumns.map(({ index, qualifier }): CsvRecord => ({
      ...record,
      price: limitText(cells[index] ?? "", LIMITS.urlLength),
      variantName: [qualifier, {}],
    }));
  });
}

/** In a sheet that starts with a row such as `STARTERS` alone, such rows name the categories. */
function convertHeadingRows(records: CsvRecord[]): void {
  const headings = records.filter(
    ({ id, price, description }, index) =>
      !id && !price && !hasText(description) && records[index + 1]?.price,
  );
  const [first] = headings;
  if (!first || first !== records[0] || records.some(({ category }) => hasText(category))) return;
  const usesUppercase = isUppercase(first.name[0]);
  for (const heading of headings.filter(({ name }) => isUppercase(name[0]) === usesUppercase)) {
    heading.category = heading.name;
    heading.name = ["", {}];
  }
}

/** Fills the cells that people leave empty below the first: the category, and the name of a size's product. */
function fillDown(records: CsvRecord[]): void {
  records.forEach((record, index) => {
    const previous = records[index - 1];
    if (!previous) return;
    if (!hasText(record.category)) record.category = previous.category;
    if (!record.id && !hasText(record.name) && hasText(record.variantName)) {
      record.id = previous.id;
      record.name = previous.name;
    }
  });
}

/** Returns the decimal separator if every price with decimals agrees on it. */
function findDecimalSeparator(records: readonly CsvRecord[]): "." | "," | undefined {
  const prices = records.map((record) => normalizeDigits(record.price));
  const usesPoint = prices.some((price) => /\.\d\d?(?![\d.,])/.test(price));
  const usesComma = prices.some((price) => /,\d\d?(?![\d.,])/.test(price));
  if (usesPoint === usesComma) return undefined;
  return usesPoint ? "." : ",";
}

function isVariant(record: CsvRecord): boolean {
  return record.variantId !== "" || hasText(record.variantName);
}

/** Merges a product's rows. Sorting a sheet can put the row that has a text after the others. */
function mergeTexts(texts: readonly TranslatedText[]): TranslatedText {
  return texts.reduce(([text, translations], next) => [
    text || next[0],
    { ...next[1], ...translations },
  ]);
}

function createProduct(records: readonly CsvRecord[], options: PriceParseOptions): DraftProduct {
  const [name, nameTranslations] = mergeTexts(records.map((record) => record.name));
  const [description, descriptionTranslations] = mergeTexts(
    records.map((record) => record.description),
  );
  const [portion, portionTranslations] = mergeTexts(records.map((record) => record.portion));
  const prices = records.map((record) => readPrice(record.price, options));
  const marketPrice = records.length === 1 && MARKET_PRICE.test(records[0]?.price ?? "");
  const flagged = !marketPrice && prices.includes(null);
  return {
    id: records[0]?.id || undefined,
    name,
    nameTranslations,
    description,
    descriptionTranslations,
    portion,
    portionTranslations,
    price: flagged ? FLAGGED_PRICE : (prices[0] ?? null),
    marketPrice,
    flagged,
    unparsedPrice: records.find(
      (record, index) => flagged && record.price && prices[index] === null,
    )?.price,
    variants: records.flatMap((record, index) =>
      isVariant(record)
        ? {
            id: record.variantId || undefined,
            name: record.variantName[0],
            nameTranslations: record.variantName[1],
            price: prices[index] ?? null,
          }
        : [],
    ),
    imageUrl: resolveWebUrl(records[0]?.imageUrl ?? "")?.href ?? null,
  };
}

/** Reads a menu from CSV, one row for each product or size. Throws `MenuImportError` if it has none. */
export function parseCsvMenu(
  bytes: Uint8Array,
  options: { venueCurrency?: string } = {},
): ImportDraft {
  const { columns, ignoredHeaders, rows } = readTable(bytes);
  assertWithinLimit("Row count", rows.length, LIMITS.productsPerMenu * LIMITS.variantsPerProduct);
  const nameColumns = columns.filter((column) => column.field === "name");
  const language = nameColumns.every((column) => column.language)
    ? nameColumns[0]?.language
    : undefined;
  // A note below an exported table is in the ID column.
  const idIndex = columns.find((column) => column.field === "id")?.index;
  const dataRows = rows.filter((cells) => cells.some((cell, index) => cell && index !== idIndex));
  const allRecords = readRecords(dataRows, columns, language);
  convertHeadingRows(allRecords);
  fillDown(allRecords);
  const records = allRecords.filter((record) => record.id || hasText(record.name));
  if (records.length === 0)
    throw new MenuImportError("no_items", "The file has no rows with a name or ID");

  const headerSymbol = columns.find((column) => column.field === "price")?.qualifier ?? "";
  const symbols = records.map(
    (record) => record.currency || scanPrices(record.price)[0]?.currencySymbol || headerSymbol,
  );
  const currency = detectCurrency(symbols, options);
  const priceOptions = {
    fractionDigits: getCurrencyDecimalCount(currency ?? options.venueCurrency ?? ""),
    decimalSeparator: findDecimalSeparator(records),
  };
  const productRecords = groupBy(records, (record) =>
    isVariant(record)
      ? record.id || `${getTextKey(record.category)}\n${getTextKey(record.name)}`
      : record,
  );
  const categoryRecords = groupBy(
    [...productRecords.values()],
    ([record]) => record && getTextKey(record.category),
  );
  return {
    currency,
    language: language ?? null,
    categories: [...categoryRecords.values()].map((products) => {
      const [name, nameTranslations] = mergeTexts(products.flat().map((record) => record.category));
      return {
        name,
        nameTranslations,
        items: products.map((product) => createProduct(product, priceOptions)),
      };
    }),
    suggestedUrls: [],
    ignoredColumns: ignoredHeaders.map((header) => limitText(header, LIMITS.nameLength)),
  };
}
