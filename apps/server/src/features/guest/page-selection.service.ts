import { getMenuLanguages, type Language, matchLanguage, type MenuSnapshot } from "@cloche/domain";
import { getPageExpiry, listCategories, type MenuTab } from "@cloche/guest-menu";
import type { GuestRequest } from "./guest-request";
import type { PublishedVenue } from "./published-venue.repository";

/** Which of a venue's menus have a product on, from `startMs` until `expiryMs`. */
interface ServingPeriod {
  startMs: number;
  expiryMs: number;
  tabs: MenuTab[];
}

export interface PageSelection {
  /** Equal for all requests that get the same page. It holds no table's identity. */
  cacheKey: string;
  snapshot: MenuSnapshot;
  menuTabs: MenuTab[];
  language: Language;
  extraLanguage: Language | undefined;
  productId: string | undefined;
}

const periodByVenue = new WeakMap<PublishedVenue, ServingPeriod>();

function getServingPeriod(published: PublishedVenue, now: Date): ServingPeriod {
  const cachedPeriod = periodByVenue.get(published);
  const nowMs = now.getTime();
  if (cachedPeriod && cachedPeriod.startMs <= nowMs && nowMs < cachedPeriod.expiryMs)
    return cachedPeriod;

  const { snapshots, venue } = published;
  const period = {
    startMs: nowMs,
    expiryMs: getPageExpiry(snapshots, now, venue.timeZone).getTime(),
    tabs: snapshots.map((snapshot) => ({
      snapshot,
      isServed: listCategories(snapshot, now, venue.timeZone).length > 0,
    })),
  };
  periodByVenue.set(published, period);
  return period;
}

type LanguageRequest = Pick<GuestRequest, "language" | "browserLanguages">;

function findRequestedLanguage({ language }: LanguageRequest): Language | undefined {
  return language ? matchLanguage(language) : undefined;
}

/**
 * Prefers a browser language in `menuLanguages`, then any supported browser language, in which the
 * guest still gets the interface and the allergens.
 */
function selectBrowserLanguage(
  { browserLanguages }: LanguageRequest,
  menuLanguages: Language[],
): Language {
  const translatedLanguage = browserLanguages.find((language) => menuLanguages.includes(language));
  return translatedLanguage ?? browserLanguages[0] ?? menuLanguages[0] ?? "en";
}

/** Prefers `?lang=` to the browser's languages. */
export function selectLanguage(request: LanguageRequest, menuLanguages: Language[]): Language {
  return findRequestedLanguage(request) ?? selectBrowserLanguage(request, menuLanguages);
}

/** Returns the page that answers `request`, or undefined if the venue has no menu for it. */
export function selectPage(
  published: PublishedVenue,
  request: GuestRequest,
  now: Date,
): PageSelection | undefined {
  const { venue, menuIdByProductId, menuIdByTableCode } = published;
  const { address } = request;
  const productMenuId = menuIdByProductId.get(request.productId ?? "");
  const tableMenuId = address.kind === "code" ? menuIdByTableCode.get(address.value) : undefined;
  const requestedMenuIds = [productMenuId, request.menuId, tableMenuId].filter(Boolean);

  const { tabs, expiryMs } = getServingPeriod(published, now);
  const menuTabs = tabs.filter(
    ({ snapshot: { menu } }) => !menu.unlisted || requestedMenuIds.includes(menu.id),
  );
  const candidates = [
    ...requestedMenuIds.flatMap((id) => menuTabs.filter(({ snapshot }) => snapshot.menu.id === id)),
    ...menuTabs,
  ];
  const snapshot = (candidates.find(({ isServed }) => isServed) ?? candidates[0])?.snapshot;
  if (!snapshot) return undefined;

  const menuLanguages = getMenuLanguages(snapshot.menu, venue.defaultLang);
  const browserLanguage = selectBrowserLanguage(request, menuLanguages);
  const language = findRequestedLanguage(request) ?? browserLanguage;
  const extraLanguage = menuLanguages.includes(browserLanguage) ? undefined : browserLanguage;
  const productId = productMenuId === snapshot.menu.id ? request.productId : undefined;
  const unlistedMenuIds = menuTabs.flatMap(({ snapshot: { menu } }) =>
    menu.unlisted ? menu.id : [],
  );
  const cacheKey = [
    snapshot.menu.id,
    venue.revision,
    expiryMs,
    language,
    extraLanguage,
    productId,
    ...unlistedMenuIds,
  ].join();
  return { cacheKey, snapshot, menuTabs, language, extraLanguage, productId };
}
