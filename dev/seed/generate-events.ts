import { type Language, parseLocalDateTime } from "@cloche/domain";
import type { TimedEvent } from "@cloche/server";

/** Lunch and dinner, as the relative number of visits in each hour from midnight. */
const HOUR_WEIGHTS = [0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 1, 3, 9, 10, 5, 2, 3, 5, 10, 15, 12, 7, 3, 1];
const VISIT_HOURS = HOUR_WEIGHTS.flatMap((weight, hour) => Array<number>(weight).fill(hour));

const MAX_PRODUCTS_PER_VISIT = 5;
const SEARCH_PROBABILITY = 0.2;
const AR_PROBABILITY = 0.3;

/** Each list starts with its most frequent element. */
export interface TrafficModel {
  venueId: string;
  menuId: string;
  timeZone: string;
  languages: readonly Language[];
  products: { id: string; menuId: string; hasModel: boolean }[];
  searches: { query: string; resultCount: number }[];
}

/** Picks an element with a probability that falls with its index, as in Zipf's law. */
function pickByRank<Element>(elements: readonly Element[]): Element | undefined {
  return elements[Math.floor((elements.length + 1) ** Math.random()) - 1];
}

function generateVisit(model: TrafficModel, at: Date): TimedEvent[] {
  const visit = {
    venueId: model.venueId,
    menuId: model.menuId,
    lang: pickByRank(model.languages) ?? "en",
    at,
  };
  const events: TimedEvent[] = [{ type: "view", ...visit }];

  const search = Math.random() < SEARCH_PROBABILITY && pickByRank(model.searches);
  if (search) events.push({ type: "search", ...visit, ...search });

  const length = Math.round(Math.random() * MAX_PRODUCTS_PER_VISIT);
  for (const product of new Set(Array.from({ length }, () => pickByRank(model.products)))) {
    if (!product) continue;
    const fields = { productId: product.id, ...visit, menuId: product.menuId };
    events.push({ type: "item_view", ...fields });
    if (!product.hasModel) continue;
    events.push({ type: "model_view", ...fields });
    if (Math.random() < AR_PROBABILITY) events.push({ type: "ar_view", ...fields });
  }
  return events;
}

/** Generates `eventCount` events of random visits on `date`. */
export function generateEvents(
  model: TrafficModel,
  date: string,
  eventCount: number,
): TimedEvent[] {
  const visitTimes = VISIT_HOURS.map((hour) =>
    parseLocalDateTime(`${date}T${String(hour).padStart(2, "0")}:00`, model.timeZone),
  );
  const events: TimedEvent[] = [];
  while (events.length < eventCount) {
    const at = visitTimes[Math.floor(Math.random() * visitTimes.length)];
    if (at) events.push(...generateVisit(model, at));
  }
  return events.slice(0, eventCount);
}
