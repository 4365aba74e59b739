import {
  embedEtag,
  type NoticePageOptions,
  renderGuestPage,
  renderNoticePage,
} from "@cloche/guest-menu";
import type { Venue } from "@cloche/domain";
import { LRUCache } from "lru-cache";
import type { Services } from "../../services";
import { ASSET_URLS } from "./asset-urls";
import { CompressedBody } from "./compressed-body";
import { createEtag } from "./guest-headers";
import type { GuestRequest } from "./guest-request";
import { selectLanguage, selectPage } from "./page-selection.service";
import type { PublishedVenueCache } from "./published-venue.cache";

/** The size of the page cache, relative to `menuCacheBytes`. */
const CACHE_SIZE_FACTOR = 0.25;
const MAX_ETAG_COUNT = 100_000;

/** A page's bytes with its Brotli and gzip copies, relative to the page alone. */
const STORED_SIZE_FACTOR = 1.5;

export interface GuestPage {
  status: number;
  /** A hash of the content, so a write that does not change this page costs guests no download. */
  etag: string;
  /** Absent if the request already has this `etag`. */
  body?: CompressedBody;
}

/** Renders each guest page once, and keeps it in an LRU cache bounded in bytes. */
export class GuestPageService {
  readonly #services: Services;
  readonly #venues: PublishedVenueCache;
  readonly #pages: LRUCache<string, Required<GuestPage>>;
  /** Outlives `#pages`, so that a poll never has to render an evicted page again. */
  readonly #etags = new LRUCache<string, string>({ max: MAX_ETAG_COUNT });

  constructor(services: Services, venues: PublishedVenueCache) {
    this.#services = services;
    this.#pages = new LRUCache<string, Required<GuestPage>>({
      maxSize: services.menuCacheBytes * CACHE_SIZE_FACTOR,
      sizeCalculation: ({ body }) => Math.ceil(body.bytes.length * STORED_SIZE_FACTOR),
    });
    this.#venues = venues;
  }

  /** Never rejects: a failure becomes a notice page with status 503. */
  async getPage(request: GuestRequest): Promise<GuestPage> {
    try {
      const published = await this.#venues.findVenue(request.address);
      if (!published) return this.#getNoticePage(request, 404, "unknown");

      const { venue } = published;
      const now = this.#services.clock.now();
      const selection = selectPage(published, request, now);
      if (!selection) return this.#getNoticePage(request, 200, "unavailable", venue);
      return this.#getCachedPage(request, selection.cacheKey, 200, () =>
        renderGuestPage({ ...selection, venue, now, assets: ASSET_URLS }),
      );
    } catch (error) {
      this.#services.logger.error({ err: error }, "Guest page failed");
      return this.#getNoticePage(request, 503, "unavailable");
    }
  }

  #getNoticePage(
    request: GuestRequest,
    status: number,
    reason: NoticePageOptions["reason"],
    venue?: Venue,
  ): GuestPage {
    const language = selectLanguage(request, venue ? [venue.defaultLang] : []);
    const cacheKey = [reason, venue?.id, venue?.revision, language].join();
    const now = this.#services.clock.now();
    return this.#getCachedPage(request, cacheKey, status, () =>
      renderNoticePage({ reason, venue, language, now, assets: ASSET_URLS }),
    );
  }

  #getCachedPage(
    { ifNoneMatch }: GuestRequest,
    cacheKey: string,
    status: number,
    renderPage: () => string,
  ): GuestPage {
    const knownEtag = this.#etags.get(cacheKey);
    if (knownEtag && ifNoneMatch?.includes(knownEtag)) return { status, etag: knownEtag };

    let page = this.#pages.get(cacheKey);
    if (!page) {
      const html = renderPage();
      const etag = createEtag(html);
      page = { status, etag, body: new CompressedBody(embedEtag(html, etag)) };
      this.#pages.set(cacheKey, page);
      this.#etags.set(cacheKey, etag);
    }
    return page;
  }
}
