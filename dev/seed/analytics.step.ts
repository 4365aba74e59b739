import { getLocalDate, getRangeEndingOn, listDates } from "@cloche/domain";
import {
  listMenus,
  readMenuSnapshot,
  readVenue,
  recordEvents,
  type Services,
  type VenueScope,
} from "@cloche/server";
import { generateEvents, type TrafficModel } from "./generate-events";

const DAY_COUNT = 60;
const DAILY_GROWTH = 0.012;
/** On the first day's scale, from Sunday. */
const EVENTS_BY_WEEKDAY = [260, 130, 150, 170, 210, 320, 360];
/** No guest opens every tenth product. */
const UNOPENED_PRODUCT_INTERVAL = 10;

const SEARCHES = Object.entries({
  vegan: 6,
  pizza: 1,
  "oat milk": 0,
  wine: 3,
  schnitzel: 0,
  soup: 1,
  matcha: 0,
  currywurst: 0,
  halal: 0,
  oysters: 0,
  sushi: 0,
}).map(([query, resultCount]) => ({ query, resultCount }));

async function readTrafficModel(scope: VenueScope): Promise<TrafficModel> {
  const menus = await listMenus(scope);
  if (!menus[0]) throw new Error("The demo venue has no menu");
  const products: TrafficModel["products"] = [];
  for (const { id: menuId } of menus) {
    const snapshot = await readMenuSnapshot(scope, menuId);
    for (const { id } of snapshot.products) {
      const hasModel = snapshot.media.some(
        ({ productId, kind }) => productId === id && kind === "model",
      );
      products.push({ id, menuId, hasModel });
    }
  }
  return {
    venueId: scope.venue.id,
    menuId: menus[0].id,
    timeZone: scope.venue.timeZone,
    languages: ["de", "en", "es", "fr", "it", "tr", "ja", "ar"],
    products: products
      .sort((left, right) => Number(right.hasModel) - Number(left.hasModel))
      .filter((_, index) => (index + 1) % UNOPENED_PRODUCT_INTERVAL !== 0),
    searches: SEARCHES,
  };
}

/** Gives the demo venue slowly growing traffic with busy weekends. */
export async function seedAnalytics(services: Services, venueId: string): Promise<void> {
  const now = services.clock.now();
  const model = await readVenue(services, venueId, readTrafficModel);
  const { timeZone } = model;
  const events = listDates(getRangeEndingOn(getLocalDate(now, timeZone), DAY_COUNT))
    .flatMap((date, index) => {
      const scale = (1 + index * DAILY_GROWTH) * (0.85 + 0.3 * Math.random());
      const baseCount = EVENTS_BY_WEEKDAY[new Date(date).getUTCDay()] ?? 0;
      return generateEvents(model, date, Math.round(baseCount * scale));
    })
    .filter(({ at }) => at <= now);
  await recordEvents(services.database, { id: venueId, timeZone }, events);
}
