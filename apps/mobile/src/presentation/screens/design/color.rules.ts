import chroma from "chroma-js";

const HUES = { red: 27, orange: 62, green: 140, teal: 195, blue: 258, purple: 325 };
const SHADES = [
  { name: "Dark", lightness: 0.4, saturation: 0.1 },
  { name: "Medium", lightness: 0.56, saturation: 0.15 },
  { name: "Light", lightness: 0.76, saturation: 0.13 },
];

/** One row for each shade. */
export const SWATCH_ROWS = SHADES.map(({ name, lightness, saturation }) =>
  Object.entries(HUES).map(([hueName, hue]) => ({
    label: `${name} ${hueName}`,
    color: chroma.oklch(lightness, saturation, hue).hex(),
  })),
);

/** Reads `#7A2E1D`, `7a2e1d`, `#f00`, `rgb(122, 46, 29)` or `navy` as `#rrggbb`. */
export function parseColor(text: string): string | null {
  const color = text.trim();
  return chroma.valid(color) ? chroma(color).hex("rgb") : null;
}
