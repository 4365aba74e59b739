/** What the renderer, the browser script and the server routes agree on. Imports no code. */
import type { WeeklyWindow } from "@cloche/domain";
import type { GuestMessages } from "../locales/en";

export const QUERY_PARAMETERS = { language: "lang", menuId: "menu", productId: "dish" } as const;

/** The JSON in `#page-data`. */
export interface PageData {
  /** Changes with the browser script; a page that receives another value reloads. */
  scriptVersion: string;
  venueId: string | null;
  menuId: string | null;
  venueLanguage: string;
  /** The page holds only the product of a direct link; the script loads the rest. */
  isExcerpt: boolean;
  /** The venue's public URL, without a table code. */
  venueUrl: string;
  viewerUrl: string;
  /** Milliseconds since the epoch. Set in the preview only, because guest pages are cached. */
  previewTime?: number;
  messages: Record<BrowserMessageKey, string>;
}

export type BrowserMessageKey =
  | "addToShortlist"
  | "ageRestricted"
  | "allergenCaution"
  | "decrease"
  | "endsIn"
  | "gallery"
  | "increase"
  | "instructions"
  | "linkCopied"
  | "loadFailed"
  | "model"
  | "noResults"
  | "offline"
  | "openInBrowser"
  | "removeFromShortlist"
  | "resultCount"
  | "retry"
  | "share"
  | "unavailable"
  | "viewOnTable";

export type ReservationField = "name" | "contact" | "date" | "time" | "partySize" | "note";

/** The JSON in `#reservation-data`. */
export interface ReservationFormData {
  timeZone: string;
  openingHours: WeeklyWindow[];
  messages: GuestMessages["reservationErrors"] &
    Pick<GuestMessages["reservationForm"], "submit" | "sending" | "outsideOpeningHours">;
}

export interface GalleryPhoto {
  url: string;
  thumbUrl: string;
}

export interface GalleryModel {
  modelUrl: string;
  usdzUrl: string | null;
  /** The poster. */
  thumbUrl: string;
  /** False when the dish's width was assumed, which lets the guest resize it in AR. */
  isTrueSize: boolean;
}

/**
 * An element of the JSON array in a product's `data-media`. There, the listed photo has no
 * `thumbUrl`: the gallery reuses the list's image, which the browser has cached.
 */
export type GalleryItem = GalleryPhoto | GalleryModel;
