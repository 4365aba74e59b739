import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import {
  embedEtag,
  type NoticePageOptions,
  renderGuestPageInSteps,
  renderNoticePage,
} from "@cloche/guest-menu";
import type { Venue } from "@cloche/domain";
import { LRUCache } from "lru-cache";
import type { Services } from "../../services";
import { ASSET_URLS } from "./asset-urls";
import { encodeBody, type EncodedBody, type Encoding, selectEncoding } from "./compression";
import { createEtag } from "./guest-headers";
import type { GuestRequest } from "./guest-request";
import { type PageSelection, selectLanguage, selectPage } from "./page-selection.service";
import type { PublishedVenueCache } from "./published-venue.cache";
import type { PublishedVenue } from "./published-venue.repository";
import { createServingPeriod, isInPeriod } from "./serving-period";

/** The size of the page cache, relative to `menuCacheBytes`. */
const CACHE_SIZE_FACTOR = 0.25;
const MAX_ETAG_COUNT = 100_000;

export interface GuestPage {
  status: number;
  /** A hash of the content, so a write that does not change this page costs guests no download. */
  etag: string;
  /** Absent if the request already has this `etag`. */
  body?: EncodedBody;
}

type RenderedPage = Required<Omit<GuestPage, "status">>;

interface RenderTask {
  renderPage: () => string | Promise<string>;
  encoding: Encoding;
}

async function renderMenuPage(
  { currentMenu, visibleMenus, servedMenuIds, ...options }: PageSelection,
  venue: Venue,
  now: Date,
): Promise<string> {
  const [snapshot, ...menuTabs] = await Promise.all([
    currentMenu.readSnapshot(),
    ...visibleMenus.map(async (visibleMenu) => ({
      snapshot: await visibleMenu.readSnapshot(),
      isServed: servedMenuIds.includes(visibleMenu.menu.id),
    })),
  ]);
  const steps = renderGuestPageInSteps({
    ...options,
    snapshot,
    menuTabs,
    venue,
    now,
    assets: ASSET_URLS,
  });
  let step = steps.next();
  while (!step.done) {
    await yieldToEventLoop();
    step = steps.next();
  }
  return step.value;
}

async function runRenderTask({ renderPage, encoding }: RenderTask): Promise<RenderedPage> {
  const html = await renderPage();
  const etag = createEtag(html);
  return { etag, body: await encodeBody(embedEtag(html, etag), encoding) };
}

/** Renders and compresses each guest page once, and keeps it in an LRU cache bounded in bytes. */
export class GuestPageService {
  readonly #services: Services;
  readonly #venues: PublishedVenueCache;
  /** By cache key and encoding. */
  readonly #pages: LRUCache<string, RenderedPage, RenderTask>;
  /** Outlives `#pages`, so that a poll never has to render an evicted page again. */
  readonly #etags = new LRUCache<string, string>({ max: MAX_ETAG_COUNT });

  constructor(services: Services, venues: PublishedVenueCache) {
    this.#services = services;
    this.#pages = new LRUCache<string, RenderedPage, RenderTask>({
      maxSize: services.menuCacheBytes * CACHE_SIZE_FACTOR,
      sizeCalculation: ({ body }) => body.bytes.length,
      ignoreFetchAbort: true,
      fetchMethod: (_key, _stale, { context }) => runRenderTask(context),
    });
    this.#venues = venues;
  }

  /** A failure becomes a notice page with status 503. */
  async getPage(request: GuestRequest): Promise<GuestPage> {
    try {
      const { address } = request;
      const published =
        this.#venues.findCachedVenue(address) ?? (await this.#venues.findVenue(address));
      if (!published) return await this.#getNoticePage(request, 404, "unknown");

      const { venue, menus } = published;
      const now = this.#services.clock.now();
      if (!isInPeriod(published.period, now)) {
        const snapshots = await Promise.all(menus.map((menu) => menu.readSnapshot()));
        published.period = createServingPeriod(snapshots, now, venue.timeZone);
      }
      const selection = selectPage(published, request);
      if (!selection) return await this.#getNoticePage(request, 200, "unavailable", published);
      return await this.#getCachedPage(request, selection.cacheKey, 200, () =>
        renderMenuPage(selection, venue, now),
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
    { loadId, venue }: Partial<PublishedVenue> = {},
  ): Promise<GuestPage> {
    const language = selectLanguage(request, venue ? [venue.defaultLang] : []);
    const cacheKey = [reason, loadId, language].join();
    const now = this.#services.clock.now();
    return this.#getCachedPage(request, cacheKey, status, () =>
      renderNoticePage({ reason, venue, language, now, assets: ASSET_URLS }),
    );
  }

  async #getCachedPage(
    { ifNoneMatch, acceptEncoding }: GuestRequest,
    cacheKey: string,
    status: number,
    renderPage: RenderTask["renderPage"],
  ): Promise<GuestPage> {
    const knownEtag = this.#etags.get(cacheKey);
    if (knownEtag && ifNoneMatch?.includes(knownEtag)) return { status, etag: knownEtag };

    const encoding = selectEncoding(acceptEncoding);
    const page = await this.#pages.forceFetch(`${cacheKey},${encoding}`, {
      context: { renderPage, encoding },
    });
    this.#etags.set(cacheKey, page.etag);
    return { status, ...page };
  }
}
