import {
  EVENT_LIMITS,
  isPersonalQuery,
  normalizeQuery,
  type ProductEventType,
} from "@cloche/domain";
import { delegateEvent, findElements } from "./dom";
import { getPageData } from "./page-data";
import { addPageListener } from "./page-events";
import { postJson } from "./post-json";
import { createQueryMatcher, getQuery } from "./search";

const BATCH_DELAY_MS = 3_000;
const SEARCH_SETTLE_MS = 1_500;

type EventFields =
  | { type: "view" }
  | { type: ProductEventType; productId: string }
  | { type: "search"; query: string; resultCount: number };

const unsentEvents: object[] = [];
/** An event counts once for each visit. Nothing about a visit outlives the page. */
const recordedKeys = new Set<string>();
const recordedQueries: string[] = [];
let searchTimeout: number | undefined;

/** A failed batch is dropped: events have no ID, so a retry could count them twice. */
function sendEvents(): void {
  // The language is read last, by when one remembered from an earlier visit has been applied.
  const { lang } = document.documentElement;
  while (navigator.onLine && unsentEvents.length > 0) {
    const events = unsentEvents
      .splice(0, EVENT_LIMITS.batchSize)
      .map((event) => ({ ...event, lang }));
    postJson("/events", { events }, { keepalive: true }).catch(() => undefined);
  }
}

function recordEvent(fields: EventFields): void {
  const key = JSON.stringify(fields);
  const { venueId, menuId } = getPageData();
  if (!menuId || recordedKeys.has(key)) return;
  recordedKeys.add(key);
  if (unsentEvents.length === 0) setTimeout(sendEvents, BATCH_DELAY_MS);
  unsentEvents.push({ venueId, menuId, ...fields });
}

/** A prerendered page or a background tab counts once the guest sees it. */
function recordView(): void {
  if (!document.hidden) recordEvent({ type: "view" });
}

function recordSearch(): void {
  const query = normalizeQuery(getQuery());
  if (!query || query.length > EVENT_LIMITS.queryLength || isPersonalQuery(query)) return;
  // Deleting a counted query passes through its prefixes.
  if (recordedQueries.some((recordedQuery) => recordedQuery.startsWith(query))) return;
  recordedQueries.push(query);
  // Filters and the age gate are ignored, so that no result means that the menu lacks it.
  const resultCount = findElements(".product").filter(createQueryMatcher(query)).length;
  recordEvent({ type: "search", query, resultCount });
}

function flushEvents(): void {
  recordSearch();
  sendEvents();
}

export function startAnalytics(): void {
  recordView();
  addPageListener("pageRendered", recordView);
  addPageListener("productOpened", ({ productId }) => {
    recordEvent({ type: "item_view", productId });
  });
  addPageListener("modelLoaded", ({ productId }) => {
    recordEvent({ type: "model_view", productId });
  });
  addPageListener("arOpened", ({ productId }) => {
    recordEvent({ type: "ar_view", productId });
  });
  delegateEvent("input", "#query", () => {
    clearTimeout(searchTimeout);
    searchTimeout = window.setTimeout(recordSearch, SEARCH_SETTLE_MS);
  });
  delegateEvent("submit", "#search", recordSearch);
  document.addEventListener("visibilitychange", () => {
    if (document.hidden) flushEvents();
    else recordView();
  });
  addEventListener("pagehide", flushEvents);
  addEventListener("online", sendEvents);
}
