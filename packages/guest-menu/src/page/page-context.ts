import type { DesignSettings, Language, Venue } from "@cloche/domain";
import type { ColorScheme } from "../design/theme";
import { GUEST_MESSAGES } from "../locales";
import type { GuestMessages } from "../locales/en";

/** The fields of a venue that guests see. */
export type GuestVenue = Pick<
  Venue,
  | "id"
  | "name"
  | "type"
  | "url"
  | "defaultLang"
  | "timeZone"
  | "address"
  | "phone"
  | "openingHours"
  | "acceptsReservations"
>;

/** The width that a picture is shown at: up to half of a phone's screen, or all of it. */
export type ImageSize = "narrow" | "wide";

export interface AssetUrls {
  viewerUrl: string;
  getFontUrl(fileName: string): string;
  /** Maps a snapshot's media URL to what the page requests. Without `size`, to the same file. */
  getMediaUrl(url: string, size?: ImageSize): string;
}

export interface PageOptions {
  language: Language;
  now: Date;
  assets: AssetUrls;
  /** Set for the app's live preview, which makes no request and ignores the system's mode. */
  preview?: { colorScheme: ColorScheme };
}

/** What every component of a page reads. */
export interface PageContext extends PageOptions {
  design: DesignSettings;
  defaultLanguage: Language;
  messages: GuestMessages;
  numberFormat: Intl.NumberFormat;
}

export function createPageContext(
  { language, now, assets, preview }: PageOptions,
  design: DesignSettings,
  defaultLanguage: Language,
): PageContext {
  return {
    language,
    now,
    assets,
    preview,
    design,
    defaultLanguage,
    messages: GUEST_MESSAGES[language],
    numberFormat: new Intl.NumberFormat(language),
  };
}
