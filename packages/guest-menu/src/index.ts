export type { MenuTab } from "./components/MenuTabs";
export { GUEST_FONTS, type GuestFont } from "./design/fonts";
export {
  getPalette,
  GUEST_PALETTES,
  GUEST_STYLES,
  type GuestStyle,
  type Palette,
} from "./design/styles";
export { type ColorScheme, createTheme, type Theme } from "./design/theme";
export { GUEST_MESSAGES } from "./locales";
export type { GuestMessages } from "./locales/en";
export { formatMessage } from "./locales/format-message";
export { getPageExpiry, listCategories } from "./page/menu-content";
export type { AssetUrls, GuestVenue, ImageSize } from "./page/page-context";
export { QUERY_PARAMETERS } from "./page/page-contract";
export { embedEtag } from "./page/render-document";
export { type GuestPageOptions, renderGuestPage } from "./render-guest-page";
export { type NoticePageOptions, renderNoticePage } from "./render-notice-page";
export { renderReservationNotice, renderReservationPage } from "./render-reservation-page";
