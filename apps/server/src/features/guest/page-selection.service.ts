import { getMenuLanguages, type Language, matchLanguage } from "@cloche/domain";
import type { GuestRequest } from "./guest-request";
import type { PublishedMenu } from "./published-menu";
import type { PublishedVenue } from "./published-venue.repository";

export interface PageSelection {
  /** Equal for all requests that get the same page. It holds no table's identity. */
  cacheKey: string;
  currentMenu: PublishedMenu;
  /** The menus that the guest can switch between, `currentMenu` included. */
  visibleMenus: PublishedMenu[];
  servedMenuIds: string[];
  language: Language;
  extraLanguage: Language | undefined;
  productId: string | undefined;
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
  { loadId, venue, menus, period, menuIdByProductId, menuIdByTableCode }: PublishedVenue,
  request: GuestRequest,
): PageSelection | undefined {
  const { address } = request;
  const productMenuId = menuIdByProductId.get(request.productId ?? "");
  const tableMenuId = address.kind === "code" ? menuIdByTableCode.get(address.value) : undefined;
  const requestedMenuIds = [productMenuId, request.menuId, tableMenuId];

  const { servedMenuIds, expiryMs } = period;
  const visibleMenus = menus.filter(
    ({ menu }) => !menu.unlisted || requestedMenuIds.includes(menu.id),
  );
  const requestedMenus = requestedMenuIds
    .map((id) => menus.find(({ menu }) => menu.id === id))
    .filter((requestedMenu) => requestedMenu !== undefined);
  const candidates = [...requestedMenus, ...visibleMenus];
  const currentMenu =
    candidates.find(({ menu }) => servedMenuIds.includes(menu.id)) ?? candidates[0];
  if (!currentMenu) return undefined;

  const menuId = currentMenu.menu.id;
  const menuLanguages = getMenuLanguages(currentMenu.menu, venue.defaultLang);
  const browserLanguage = selectBrowserLanguage(request, menuLanguages);
  const language = findRequestedLanguage(request) ?? browserLanguage;
  const extraLanguage = menuLanguages.includes(browserLanguage) ? undefined : browserLanguage;
  const productId = productMenuId === menuId ? request.productId : undefined;

  let cacheKey = `${loadId},${menuId},${expiryMs},${language},${extraLanguage},${productId}`;
  for (const { menu } of visibleMenus) if (menu.unlisted) cacheKey += `,${menu.id}`;
  return { cacheKey, currentMenu, visibleMenus, servedMenuIds, language, extraLanguage, productId };
}
