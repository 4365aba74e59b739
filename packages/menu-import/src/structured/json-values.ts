import { decodeHTMLStrict } from "entities";

export type JsonObject = Record<string, unknown>;

/** Deeper values are not searched, which bounds recursion. */
export const MAX_JSON_DEPTH = 64;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Returns the objects in `value`, which may be one object or an array. */
export function listObjects(value: unknown): JsonObject[] {
  return [value].flat().filter(isJsonObject);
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

/** Returns the address in an image value: a string, an object with a URL, or an array of either. */
export function getImageUrl(value: unknown): string | null {
  const [image] = [value].flat();
  const url = isJsonObject(image) ? (image.contentUrl ?? image.url ?? image.src) : image;
  return typeof url === "string" && /[./]/.test(url) ? url.replaceAll("&amp;", "&") : null;
}
