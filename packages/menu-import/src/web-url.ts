import { LIMITS } from "@cloche/domain";

/** Resolves `reference` against `baseUrl`. Returns `null` unless the result is HTTP or HTTPS. */
export function resolveWebUrl(reference: string, baseUrl?: URL): URL | null {
  const url = URL.parse(reference, baseUrl?.href);
  return url && /^https?:$/.test(url.protocol) && url.href.length <= LIMITS.urlLength ? url : null;
}
