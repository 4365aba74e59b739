import chroma from "chroma-js";
import type { Palette } from "./styles";

export type ColorScheme = "light" | "dark";

/** Hex colours. Those from `text` to `error` are readable on `background`, `surface` and `tint`. */
export interface Theme {
  background: string;
  surface: string;
  tint: string;
  text: string;
  muted: string;
  accent: string;
  error: string;
  /** The venue's colour as a fill, under `onBrand` text. */
  brand: string;
  onBrand: string;
  /** For patterns that overlap themselves. */
  brandTranslucent: string;
  line: string;
  controlLine: string;
}

/** WCAG AA asks for 4.5 and 3; the margin absorbs rounding in browsers and checkers. */
const MIN_TEXT_CONTRAST = 4.6;
const MIN_CONTROL_CONTRAST = 3.1;
const MIN_BODY_TEXT_CONTRAST = 9;

/** At the minimum, an accent on a dark background looks dimmer than muted text. */
const MIN_DARK_ACCENT_CONTRAST = 6;

/** Against black or white. A mid-tone background would leave no room for muted or accent text. */
const MIN_BACKGROUND_CONTRAST = 13;
const MIN_FILL_CONTRAST = { light: 1.3, dark: 1.9 };

/** The share of a dark-mode background image that shows through the background colour. */
export const BACKGROUND_IMAGE_OPACITY = 0.2;

/** The OKLCH chroma below which a colour reads as white, grey or black. */
const NEUTRAL_CHROMA = 0.01;
const LIGHTNESS_STEP = 0.01;
const RED = "#c62828";
const BLACK = "#000000";
const WHITE = "#ffffff";

const MAX_CACHED_THEME_COUNT = 5000;

/** The contrast search is a fifth of a page's rendering time, and palettes rarely change. */
const cachedThemes = new Map<string, Theme>();

export function isDarkColor(color: string): boolean {
  return chroma.contrast(color, WHITE) > chroma.contrast(color, BLACK);
}

function mixColors(base: string, other: string, otherShare: number): string {
  return chroma.mix(base, other, otherShare, "rgb").hex();
}

/** Returns `color` with an OKLCH lightness of `lightness` and a chroma of at most `maxChroma`. */
function setLightness(color: string, lightness: number, maxChroma: number): string {
  const [, colorChroma, hue] = chroma(color).oklch();
  return chroma.oklch(lightness, Math.min(colorChroma, maxChroma), hue || 0).hex();
}

/** Lightens or darkens `color` until it has `minContrast` against each of `backgrounds`. */
function ensureContrast(color: string, backgrounds: string[], minContrast: number): string {
  const step = backgrounds.some(isDarkColor) ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  let [lightness] = chroma(color).oklch();
  let candidate = color;
  while (backgrounds.some((background) => chroma.contrast(candidate, background) < minContrast)) {
    lightness += step;
    if (lightness <= 0 || lightness >= 1) return step > 0 ? WHITE : BLACK;
    candidate = setLightness(color, lightness, Infinity);
  }
  return candidate;
}

/** Only a neutral `background` is mixed with `fill`; a coloured one could turn grey. */
function createTint(background: string, fill: string): string {
  const [lightness, backgroundChroma, hue] = chroma(background).oklch();
  if (isDarkColor(background))
    return setLightness(background, Math.max(lightness, 0.2) + 0.1, Infinity);
  if (backgroundChroma < NEUTRAL_CHROMA) return mixColors(background, fill, 0.11);
  return chroma.oklch(lightness - 0.045, backgroundChroma + 0.012, hue).hex();
}

/** A palette that is already dark serves both schemes. */
function toDarkPalette([accent, background, text]: Palette): Palette {
  if (isDarkColor(background)) return [accent, background, text];
  return [accent, setLightness(text, 0.2, 0.03), setLightness(background, 0.95, 0.02)];
}

function deriveTheme(
  palette: Palette,
  colorScheme: ColorScheme,
  hasBackgroundImage: boolean,
): Theme {
  const [accent, paletteBackground, paletteText] =
    colorScheme === "dark" ? toDarkPalette(palette) : palette;
  const isDark = isDarkColor(paletteBackground);
  const background = ensureContrast(
    paletteBackground,
    [isDark ? WHITE : BLACK],
    MIN_BACKGROUND_CONTRAST,
  );
  const fill = ensureContrast(accent, [background], MIN_FILL_CONTRAST[isDark ? "dark" : "light"]);
  const surface = mixColors(background, WHITE, isDark ? 0.05 : 0.7);
  const tint = createTint(background, fill);

  const backgrounds = [background, surface, tint];
  if (hasBackgroundImage) backgrounds.push(mixColors(background, WHITE, BACKGROUND_IMAGE_OPACITY));
  const text = ensureContrast(paletteText, backgrounds, MIN_BODY_TEXT_CONTRAST);
  const minAccentContrast = isDark ? MIN_DARK_ACCENT_CONTRAST : MIN_TEXT_CONTRAST;
  const onBrand = isDarkColor(fill) ? WHITE : BLACK;

  return {
    background,
    surface,
    tint,
    text,
    muted: ensureContrast(mixColors(text, background, 0.28), backgrounds, MIN_TEXT_CONTRAST),
    accent: ensureContrast(accent, backgrounds, minAccentContrast),
    error: ensureContrast(RED, backgrounds, minAccentContrast),
    brand: ensureContrast(fill, [onBrand], MIN_TEXT_CONTRAST),
    onBrand,
    brandTranslucent: chroma(fill).alpha(0.45).hex(),
    line: mixColors(background, text, 0.15),
    controlLine: ensureContrast(
      mixColors(background, text, 0.35),
      [background],
      MIN_CONTROL_CONTRAST,
    ),
  };
}

/** Derives the page's colours from any `palette`, adjusting lightness where contrast needs it. */
export function createTheme(
  palette: Palette,
  colorScheme: ColorScheme,
  hasBackgroundImage = false,
): Theme {
  if (cachedThemes.size >= MAX_CACHED_THEME_COUNT) cachedThemes.clear();
  const cacheKey = [...palette, colorScheme, hasBackgroundImage].join();
  const theme = cachedThemes.get(cacheKey) ?? deriveTheme(palette, colorScheme, hasBackgroundImage);
  cachedThemes.set(cacheKey, theme);
  return theme;
}
