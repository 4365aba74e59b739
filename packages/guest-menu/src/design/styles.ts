import type { Design, DesignSettings } from "@cloche/domain";
import type { FontClass } from "./fonts";

/** Accent, background and text, as in `Design.palette`. */
export type Palette = [accent: string, background: string, text: string];

export const GUEST_PALETTES = {
  claret: { name: "Claret", colors: ["#7a2e1d", "#faf4e8", "#2b1d18"] },
  tomato: { name: "Tomato", colors: ["#c0281e", "#fffaf2", "#26301f"] },
  chalk: { name: "Chalk", colors: ["#4d5a52", "#f7f7f5", "#1a1b1a"] },
  brass: { name: "Brass", colors: ["#c9a24d", "#f6f2e9", "#0c2b26"] },
  cherry: { name: "Cherry", colors: ["#d81f3d", "#e9f8f4", "#14252b"] },
  mustard: { name: "Mustard", colors: ["#ffd21f", "#ffffff", "#111111"] },
  sage: { name: "Sage", colors: ["#44683f", "#f0f3e6", "#222b1e"] },
  indigo: { name: "Indigo", colors: ["#1f3566", "#f4eee1", "#1a1c26"] },
  aegean: { name: "Aegean", colors: ["#0b6bb5", "#fbfdff", "#0f2a43"] },
  blossom: { name: "Blossom", colors: ["#b03564", "#fff3f4", "#331822"] },
  espresso: { name: "Espresso", colors: ["#8a5226", "#f3e9dc", "#2a1c12"] },
  midnight: { name: "Midnight", colors: ["#e8b45a", "#14161f", "#f2ede2"] },
} satisfies Record<string, { name: string; colors: Palette }>;

export interface GuestStyle {
  name: string;
  /** One line for the app's style picker. */
  description: string;
  palette: Palette;
  font: Design["font"];
  bodyFontClass: FontClass;
}

/** Each style's rules are in css/styles/<id>.css. */
export const GUEST_STYLES: Record<Design["style"], GuestStyle> = {
  bistro: {
    name: "Bistro",
    description: "A printed Parisian carte, with fine rules and dotted lines",
    palette: GUEST_PALETTES.claret.colors,
    font: "playfair-display",
    bodyFontClass: "serif",
  },
  trattoria: {
    name: "Trattoria",
    description: "A checked tablecloth and family snapshots",
    palette: GUEST_PALETTES.tomato.colors,
    font: "alegreya",
    bodyFontClass: "serif",
  },
  nordic: {
    name: "Nordic",
    description: "Calm, spacious and numbered, like a tasting menu",
    palette: GUEST_PALETTES.chalk.colors,
    font: "jost",
    bodyFontClass: "sans-serif",
  },
  deco: {
    name: "Deco",
    description: "A 1920s cocktail bar, in brass and spaced capitals",
    palette: GUEST_PALETTES.brass.colors,
    font: "poiret-one",
    bodyFontClass: "sans-serif",
  },
  diner: {
    name: "Diner",
    description: "A lit sign, ribbons and a chequered floor",
    palette: GUEST_PALETTES.cherry.colors,
    font: "roboto-slab",
    bodyFontClass: "sans-serif",
  },
  street: {
    name: "Street",
    description: "A loud food-truck poster with price stickers",
    palette: GUEST_PALETTES.mustard.colors,
    font: "oswald",
    bodyFontClass: "sans-serif",
  },
  garden: {
    name: "Garden",
    description: "A leafy café with arched windows",
    palette: GUEST_PALETTES.sage.colors,
    font: "fraunces",
    bodyFontClass: "sans-serif",
  },
  izakaya: {
    name: "Izakaya",
    description: "A Japanese tavern's door curtain and wooden tags",
    palette: GUEST_PALETTES.indigo.colors,
    font: "noto-serif-display",
    bodyFontClass: "sans-serif",
  },
  coastal: {
    name: "Coastal",
    description: "A striped awning, waves and pebbles",
    palette: GUEST_PALETTES.aegean.colors,
    font: "comfortaa",
    bodyFontClass: "sans-serif",
  },
};

/** Returns the design's palette, completed with its style's colours. */
export function getPalette({ style, palette }: Pick<DesignSettings, "style" | "palette">): Palette {
  const [accent, background, text] = GUEST_STYLES[style].palette;
  return [palette[0] ?? accent, palette[1] ?? background, palette[2] ?? text];
}
