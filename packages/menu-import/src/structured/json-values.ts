import { decodeHTMLStrict } from "entities";

export type JsonObject = Record<string, unknown>;

/** Deeper values are not searched, which bounds recursion. */
export const MAX_JSON_DEPTH = 64;
/** Content management systems wrap a value this deep, as in `{ data: { attributes: { url } } }`. */
const MAX_WRAPPER_DEPTH = 4;
const URL_KEY = /url|src|path|^(?:original|raw|large|full)$/i;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Returns the objects in `value`, which may be one object, an array or an array of arrays. */
export function listObjects(value: unknown): JsonObject[] {
  return [value].flat(2).filter(isJsonObject);
}

/** Returns the first value in `object` that is not empty and whose key matches `keyPattern`. */
export function findValue(object: JsonObject, keyPattern: RegExp): unknown {
  for (const key in object) {
    if (object[key] !== null && object[key] !== "" && keyPattern.test(key)) return object[key];
  }
  return undefined;
}

/** Returns a string or number as plain text. Structured data often carries HTML tags and entities. */
export function getPlainText(value: unknown): string {
  if (Array.isArray(value)) return typeof value[0] === "string" ? getPlainText(value[0]) : "";
  if (typeof value === "number") return String(value);
  return typeof value === "string"
    ? decodeHTMLStrict(
        value.replace(/<\/?(?:p|br|b|i|em|strong|span|div|ul|li)\b[^<>]*>/gi, " "),
      ).trim()
    : "";
}

/** Returns `value` as plain text or, if it is an object, the text that it wraps under `keyPattern`. */
export function findText(value: unknown, keyPattern: RegExp, depth = 0): string {
  const [first] = [value].flat();
  if (!isJsonObject(first) || depth > MAX_WRAPPER_DEPTH) return getPlainText(first);
  const inner = findValue(first, keyPattern) ?? Object.values(first).findLast(isJsonObject);
  return findText(inner ?? first.data, keyPattern, depth + 1);
}

/** Returns the address in an image value: a string, an object with a URL, or an array of either. */
export function getImageUrl(value: unknown): string | null {
  const url = findText(value, URL_KEY);
  return /[./]/.test(url) ? url : null;
}
