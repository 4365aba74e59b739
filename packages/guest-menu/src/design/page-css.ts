import chroma from "chroma-js";
import generated from "../../generated/page.json";
import type { PageContext } from "../page/page-context";
import { getSystemFontStack } from "./font-stacks";
import { GUEST_FONTS } from "./fonts";
import { getPalette, GUEST_STYLES } from "./styles";
import { BACKGROUND_IMAGE_OPACITY, type ColorScheme, createTheme, isDarkColor } from "./theme";

/** Escapes the characters that could end the CSS string or the `<style>` element. */
function toCssUrl(url: string): string {
  const escaped = url.replace(
    /["\\<\s]/g,
    (character) => `\\${character.charCodeAt(0).toString(16)} `,
  );
  return `url("${escaped}")`;
}

/** Declares `properties` on `:root`; `onBrand` becomes `--on-brand`. */
function declareProperties(properties: Record<string, string>): string {
  const declarations = Object.entries(properties).map(
    ([name, value]) => `--${name.replace(/[A-Z]/g, "-$&").toLowerCase()}:${value}`,
  );
  return `:root{${declarations.join(";")}}`;
}

function createFontCss({ design, language, assets }: PageContext): string {
  const { name, weight, fontClass } = GUEST_FONTS[design.font];
  const fontFaces = generated.fontFaces
    .filter(({ fontId }) => fontId === design.font)
    .map(
      ({ fileName, unicodeRange }) =>
        `@font-face{font-family:"${name}";font-weight:${weight};font-display:swap;` +
        `src:${toCssUrl(assets.getFontUrl(fileName))};unicode-range:${unicodeRange}}`,
    );
  const fallbackStack = getSystemFontStack(fontClass, language);
  const properties = declareProperties({
    displayFont: fontFaces.length > 0 ? `"${name}",${fallbackStack}` : fallbackStack,
    displayWeight: String(weight),
    bodyFont: getSystemFontStack(GUEST_STYLES[design.style].bodyFontClass, language),
    interfaceFont: getSystemFontStack("sans-serif", language),
  });
  return fontFaces.join("") + properties;
}

function createSchemeCss({ design, assets }: PageContext, colorScheme: ColorScheme): string {
  const imageUrl = colorScheme === "dark" ? design.darkBgUrl : null;
  const theme = createTheme(getPalette(design), colorScheme, imageUrl !== null);
  const themeCss =
    declareProperties({ ...theme }) +
    `html{color-scheme:${isDarkColor(theme.background) ? "dark" : "light"}}`;
  if (!imageUrl) return themeCss;

  const overlay = chroma(theme.background)
    .alpha(1 - BACKGROUND_IMAGE_OPACITY)
    .hex();
  const image = toCssUrl(assets.getMediaUrl(imageUrl, "wide"));
  return (
    `${themeCss}body::before{content:"";position:fixed;inset:0;z-index:-1;` +
    `background:linear-gradient(${overlay} 0 0),${image} center/cover}`
  );
}

function createColorCss(context: PageContext): string {
  const darkTheme = createTheme(getPalette(context.design), "dark");
  const darkProperties = declareProperties({
    darkBackground: darkTheme.background,
    darkText: darkTheme.text,
    darkAccent: darkTheme.accent,
  });
  if (context.preview)
    return darkProperties + createSchemeCss(context, context.preview.colorScheme);
  return (
    darkProperties +
    createSchemeCss(context, "light") +
    `@media screen and (prefers-color-scheme:dark){${createSchemeCss(context, "dark")}}`
  );
}

/** Returns the page's whole stylesheet, with only the design's own layout, style and font. */
export function createPageCss(context: PageContext): string {
  return [
    generated.css.base,
    generated.layoutCss[context.design.layout],
    generated.styleCss[context.design.style],
    createFontCss(context),
    createColorCss(context),
    generated.css.print,
  ].join("");
}
