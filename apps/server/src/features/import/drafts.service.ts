import { ApiError, IMPORT_LIMITS, type ImportDraft, listPastedUrls } from "@cloche/domain";
import type { MenuSource } from "@cloche/menu-import";
import { MenuImportError } from "@cloche/menu-import/error";
import type { RateLimit } from "../../infrastructure/rate-limiter";
import type { Services } from "../../services";
import { assertPremium } from "../venues/limits.service";
import { readVenue } from "../venues/venue-scope";
import type { FetchedResource, Fetcher } from "./fetcher";
import type { MenuParserPool } from "./menu-parser.pool";

const READ_LIMIT: RateLimit = {
  name: "import-read",
  maxCount: IMPORT_LIMITS.readsPerHour,
  windowSeconds: 3600,
};

/** Fetches the link in pasted `text`. Without a scheme, HTTP is tried if HTTPS is unreachable. */
export async function fetchPastedLink(fetcher: Fetcher, text: string): Promise<FetchedResource> {
  const [url = "", fallbackUrl] = listPastedUrls(text);
  try {
    return await fetcher.fetchResource(url, IMPORT_LIMITS.fileBytes);
  } catch (error) {
    const isUnreachable =
      error instanceof MenuImportError && error.failure.reason === "unreachable";
    if (!fallbackUrl || !isUnreachable) throw error;
    return fetcher.fetchResource(fallbackUrl, IMPORT_LIMITS.fileBytes);
  }
}

/** Parses what `loadSource` returns. It is called only for a Premium venue within its rate limit. */
export async function readDraft(
  services: Services,
  parserPool: MenuParserPool,
  venueId: string,
  loadSource: () => Promise<MenuSource>,
): Promise<ImportDraft> {
  const venue = await readVenue(services, venueId, (scope) => Promise.resolve(scope.venue));
  assertPremium(venue, "import");
  await services.rateLimiter.consumeQuota(READ_LIMIT, venueId);
  try {
    return await parserPool.parseMenu({ ...(await loadSource()), venueCurrency: venue.currency });
  } catch (error) {
    if (!(error instanceof MenuImportError)) throw error;
    throw new ApiError("no_menu_found", error.message, error.failure);
  }
}
