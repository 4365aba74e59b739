import { LRUCache } from "lru-cache";
import type { Services } from "../../services";
import {
  findVenueId,
  type PublishedVenue,
  readPublishedVenue,
  readRevisions,
  type VenueAddress,
} from "./published-venue.repository";

const REFRESH_INTERVAL_MS = 1_000;
const WARNING_INTERVAL_MS = 60_000;
const MAX_ADDRESS_COUNT = 100_000;

/** The heap that a venue's or menu's own fields take, and that an entry of a lookup map takes. */
const BYTES_PER_RECORD = 2000;
const BYTES_PER_MAP_ENTRY = 100;

/**
 * A reload is a dozen queries in sequence, each of which waits behind a busy process's polls, so
 * one reload at a time falls behind. This many leave half of the default pool free.
 */
const CONCURRENT_RELOAD_COUNT = 5;

/** Slugs and codes have no other characters, so other values need no query. */
const ADDRESS_PATTERN = /^[a-z0-9-]+$/;

/**
 * Holds the venues that guests have opened. Only a venue's first request reads the database;
 * later changes are loaded in the background, and a failed load keeps the previous data.
 */
export class PublishedVenueCache {
  readonly #services: Services;
  /** A slug or code never moves to another venue, so these entries need no refresh. */
  readonly #venueIds: LRUCache<string, string, VenueAddress>;
  readonly #venues: LRUCache<string, PublishedVenue>;
  readonly #timer: NodeJS.Timeout;
  #pendingRefresh: Promise<void> | undefined;
  #lastWarningMs = -Infinity;

  constructor(services: Services) {
    this.#services = services;
    this.#venueIds = new LRUCache<string, string, VenueAddress>({
      max: MAX_ADDRESS_COUNT,
      ignoreFetchAbort: true,
      fetchMethod: (_key, _stale, { context }) => findVenueId(services.database, context),
    });
    this.#venues = new LRUCache<string, PublishedVenue>({
      maxSize: services.menuCacheBytes,
      sizeCalculation: estimateByteCount,
      ignoreFetchAbort: true,
      fetchMethod: (venueId) => this.#readVenueIfExists(venueId),
    });
    this.#timer = setInterval(() => {
      this.#pendingRefresh ??= this.#refreshVenues()
        .catch((error: unknown) => this.#logRefreshFailure(error))
        .finally(() => {
          this.#pendingRefresh = undefined;
        });
    }, REFRESH_INTERVAL_MS).unref();
  }

  /** Several times cheaper than `findVenue`, which matters to polls. */
  findCachedVenue(address: VenueAddress): PublishedVenue | undefined {
    const venueId = this.#venueIds.get(getAddressKey(address));
    return venueId === undefined ? undefined : this.#venues.get(venueId);
  }

  async findVenue(address: VenueAddress): Promise<PublishedVenue | undefined> {
    if (!ADDRESS_PATTERN.test(address.value)) return undefined;
    const key = getAddressKey(address);
    const venueId = await this.#venueIds.fetch(key, { context: address });
    const published = venueId === undefined ? undefined : await this.#venues.fetch(venueId);
    // A deleted venue frees its slug.
    if (!published) this.#venueIds.delete(key);
    return published;
  }

  findVenueById(venueId: string): Promise<PublishedVenue | undefined> {
    return this.#venues.fetch(venueId);
  }

  async close(): Promise<void> {
    clearInterval(this.#timer);
    await this.#pendingRefresh;
  }

  async #readVenueIfExists(venueId: string): Promise<PublishedVenue | undefined> {
    const revisions = await readRevisions(this.#services.database, [venueId]);
    return revisions.has(venueId) ? this.#readVenue(venueId) : undefined;
  }

  /** Also records the venue's addresses, so each of its tables opens while the database is down. */
  async #readVenue(venueId: string): Promise<PublishedVenue> {
    const published = await readPublishedVenue(this.#services, venueId);
    this.#venueIds.set(getAddressKey({ kind: "slug", value: published.venue.slug }), venueId);
    for (const value of published.menuIdByTableCode.keys()) {
      this.#venueIds.set(getAddressKey({ kind: "code", value }), venueId);
    }
    return published;
  }

  async #refreshVenues(): Promise<void> {
    const cachedVenues = [...this.#venues.values()].map(({ venue }) => venue);
    if (cachedVenues.length === 0) return;
    const revisions = await readRevisions(
      this.#services.database,
      cachedVenues.map(({ id }) => id),
    );
    const changedIds: string[] = [];
    for (const { id, revision } of cachedVenues) {
      if (!revisions.has(id)) this.#venues.delete(id);
      else if (revisions.get(id) !== revision) changedIds.push(id);
    }
    const pendingIds = changedIds.values();
    await Promise.all(
      Array.from({ length: CONCURRENT_RELOAD_COUNT }, () => this.#reloadVenues(pendingIds)),
    );
  }

  /** Concurrent calls share `pendingIds`, so each venue is read once. */
  async #reloadVenues(pendingIds: IterableIterator<string>): Promise<void> {
    for (const id of pendingIds) {
      try {
        this.#venues.set(id, await this.#readVenue(id));
      } catch (error) {
        this.#logRefreshFailure(error);
      }
    }
  }

  #logRefreshFailure(error: unknown): void {
    if (performance.now() - this.#lastWarningMs < WARNING_INTERVAL_MS) return;
    this.#lastWarningMs = performance.now();
    this.#services.logger.warn({ err: error }, "Cannot refresh venues; serving cached pages");
  }
}

function getAddressKey({ kind, value }: VenueAddress): string {
  return `${kind}:${value}`;
}

function estimateByteCount({
  menus,
  menuIdByProductId,
  menuIdByTableCode,
}: PublishedVenue): number {
  const entryCount = menuIdByProductId.size + menuIdByTableCode.size;
  return menus.reduce(
    (sum, { byteCount }) => sum + BYTES_PER_RECORD + byteCount,
    BYTES_PER_RECORD + entryCount * BYTES_PER_MAP_ENTRY,
  );
}
