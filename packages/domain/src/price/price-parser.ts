import Big from "big.js";
import { CURRENCY_SYMBOL_PATTERN } from "./currency-symbols";

export interface PriceParseOptions {
  /** Digits of the currency's minor unit: 2 for euros (the default), 0 for yen, 3 for dinars. */
  fractionDigits?: number;
  /** The source's decimal separator, when it is known. It settles input such as `1.234`. */
  decimalSeparator?: "." | ",";
}

export type PriceParseResult =
  /** `price` is a decimal string with exactly `fractionDigits` decimals. */
  | { status: "valid"; price: string }
  /** `candidates` holds the thousands reading, then the decimal reading. */
  | { status: "ambiguous"; candidates: [string, string] }
  | { status: "invalid" };

/** Code points of zero in Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];
const NON_ASCII_NUMERAL = /[٠-٩۰-۹०-९০-৯๐-๙０-９٫٬．，]/g;
const ASCII_SEPARATORS: Record<string, string> = { "٫": ".", "٬": "'", "．": ".", "，": "," };
const DIRECTION_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\u061c]/g;
const CURRENCY_PREFIX = new RegExp(`^(?:${CURRENCY_SYMBOL_PATTERN})`, "i");
const CURRENCY_SUFFIX = new RegExp(`(?:${CURRENCY_SYMBOL_PATTERN})\\.?$`, "i");
/** Groups of three, or the Indian grouping `1,23,456`, with one separator throughout. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

/** Replaces other scripts' digits and separators with ASCII. The length of `text` is unchanged. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_NUMERAL, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? (ASCII_SEPARATORS[character] ?? "") : String(codePoint - zero);
  });
}

/** Reduces `€ 9,50`, `Rs. 250`, `9€50` or `12,-` to its digits and separators. */
function removeCurrency(text: string): string {
  return text
    .replace(/^[A-Z]{3}\s*(?=\d)|(\d)\s*[A-Z]{3}$/g, "$1")
    .replace(/^(\d+)[€$£](\d{2})$/, "$1.$2")
    .replace(/^([a-z/]+)\./i, "$1")
    .replace(CURRENCY_PREFIX, "")
    .replace(CURRENCY_SUFFIX, "")
    .trim()
    .replace(/[.,][-–—]{0,2}$/, "");
}

function extractNumberText(text: string): string {
  // An import parses thousands of amounts that need no cleaning.
  if (/^[\d.,]*\d$/.test(text)) return text;
  const normalizedText = normalizeDigits(text)
    .replace(DIRECTION_MARKS, "")
    .replace(/\s+/g, " ")
    .replace(/’/g, "'");
  return removeCurrency(normalizedText.trim());
}

function parseInteger(text: string): string | null {
  return /^\d+$/.test(text) || GROUPED_INTEGER.test(text) ? text.replace(/\D/g, "") : null;
}

function parseDecimal(text: string): string | null {
  const [, integerText = "", separator, fraction = ""] = /^(.*)([.,])(\d+)$/.exec(text) ?? [];
  if (!separator || integerText.includes(separator)) return null;
  const integer = parseInteger(integerText || "0");
  return integer === null ? null : `${integer}.${fraction}`;
}

function createResult(amount: Big, fractionDigits: number): PriceParseResult {
  const price = amount.toFixed(fractionDigits);
  return amount.eq(price) ? { status: "valid", price } : { status: "invalid" };
}

/**
 * Parses one price as people write it: `9,50`, ` €9.50 `, `1.234,50`, `٩٫٥٠`, `115:-`, `25k`.
 * Empty text, negative amounts and more decimals than `fractionDigits` are invalid.
 */
export function parsePrice(text: string, options: PriceParseOptions = {}): PriceParseResult {
  const { fractionDigits = 2, decimalSeparator } = options;
  const numberText = extractNumberText(text);

  const thousands = /^(\d+(?:[.,]\d{1,2})?) ?k$/i.exec(numberText)?.[1];
  if (thousands) return createResult(Big(thousands.replace(",", ".")).times(1000), fractionDigits);

  const integer = parseInteger(numberText);
  const decimal = parseDecimal(numberText);
  if (integer === null || decimal === null) {
    const amount = integer ?? decimal;
    return amount === null ? { status: "invalid" } : createResult(Big(amount), fractionDigits);
  }

  // One separator before exactly three digits, as in `1.234`, has both readings.
  if (decimalSeparator) {
    const amount = numberText.includes(decimalSeparator) ? decimal : integer;
    return createResult(Big(amount), fractionDigits);
  }
  if (fractionDigits === 0) return createResult(Big(integer), fractionDigits);
  if (fractionDigits === 3 && numberText.includes(".")) return createResult(Big(decimal), 3);
  return {
    status: "ambiguous",
    candidates: [Big(integer).toFixed(fractionDigits), Big(decimal).toFixed(fractionDigits)],
  };
}
