import { QUERY_PARAMETERS } from "../page/page-contract";

/** The URL of the menu on screen. It differs from `location` while a product view is open. */
let menuUrl = new URL(location.href);
menuUrl.hash = "";
menuUrl.searchParams.delete(QUERY_PARAMETERS.productId);

export function getMenuUrl(): URL {
  return menuUrl;
}

/** Also updates the address bar, unless that shows a product view's URL. */
export function setMenuUrl(url: URL): void {
  menuUrl = url;
  if (!getQueryParameter(QUERY_PARAMETERS.productId)) showMenuUrl();
}

export function showMenuUrl(): void {
  history.replaceState(null, "", menuUrl);
}

export function getQueryParameter(name: string): string | null {
  return new URLSearchParams(location.search).get(name);
}

export function addQueryParameter(baseUrl: URL | string, name: string, value: string): URL {
  const url = new URL(baseUrl);
  url.searchParams.set(name, value);
  return url;
}
