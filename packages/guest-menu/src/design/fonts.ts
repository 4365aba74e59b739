import type { Design } from "@cloche/domain";

export type FontClass = "serif" | "sans-serif";

export interface GuestFont {
  /** The family name, also shown in the app. */
  name: string;
  /** The one weight that is shipped. */
  weight: number;
  /** Selects the system fonts for scripts that the family lacks. */
  fontClass: FontClass;
}

/**
 * Heading fonts. Body text uses system fonts, so it is readable before any download.
 * Every ID except `system` is the name of an `@fontsource` package.
 */
export const GUEST_FONTS: Record<Design["font"], GuestFont> = {
  "playfair-display": { name: "Playfair Display", weight: 600, fontClass: "serif" },
  alegreya: { name: "Alegreya", weight: 700, fontClass: "serif" },
  jost: { name: "Jost", weight: 400, fontClass: "sans-serif" },
  "poiret-one": { name: "Poiret One", weight: 400, fontClass: "sans-serif" },
  "roboto-slab": { name: "Roboto Slab", weight: 800, fontClass: "serif" },
  oswald: { name: "Oswald", weight: 600, fontClass: "sans-serif" },
  fraunces: { name: "Fraunces", weight: 500, fontClass: "serif" },
  "noto-serif-display": { name: "Noto Serif Display", weight: 700, fontClass: "serif" },
  comfortaa: { name: "Comfortaa", weight: 700, fontClass: "sans-serif" },
  system: { name: "System", weight: 700, fontClass: "sans-serif" },
};
