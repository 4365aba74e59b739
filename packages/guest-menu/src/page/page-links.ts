import { QUERY_PARAMETERS } from "./page-contract";

type PageQuery = Partial<Record<keyof typeof QUERY_PARAMETERS, string>>;

/** Returns a query-only URL, so one cached page serves the venue's URL and every table's. */
export function createPageLink(query: PageQuery): string {
  const pairs = Object.entries(query).map(
    ([key, value]) => `${QUERY_PARAMETERS[key as keyof PageQuery]}=${encodeURIComponent(value)}`,
  );
  return `?${pairs.join("&")}`;
}
