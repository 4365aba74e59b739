import { QUERY_PARAMETERS } from "../page/page-contract";

/** Returns the current URL without the open product. */
export function getMenuUrl(): URL {
  const url = new URL(location.href);
  url.searchParams.delete(QUERY_PARAMETERS.productId);
  url.hash = "";
  return url;
}

export function getQueryParameter(name: string): string | null {
  return new URLSearchParams(location.search).get(name);
}

export function addQueryParameter(baseUrl: URL | string, name: string, value: string): URL {
  const url = new URL(baseUrl);
  url.searchParams.set(name, value);
  return url;
}
