import { readFile } from "node:fs/promises";
import type { Page } from "playwright-core";
import type { Phone } from "./phones";
import type { ServedExport } from "./serve-export";

const FONT_URL = new URL(
  import.meta.resolve("@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2"),
);

/**
 * Supplies Android's system font and growing multiline inputs, and removes the browser's teal switch
 * thumb and focus ring.
 */
const PHONE_STYLES = `
  @font-face {
    font-family: Roboto;
    font-weight: 100 900;
    src: url(data:font/woff2;base64,${await readFile(FONT_URL, "base64")});
  }
  h1 { font-family: Roboto !important; }
  [style*="background-color: rgb(0, 150, 136)"] { background-color: white !important; }
  textarea { field-sizing: content; }
  * { outline: none; }
`;

export interface AppPageOptions {
  serverUrl: string;
  servedExport: ServedExport;
  phone: Phone;
}

/** Opens the exported app under the server's origin, signed in if there is a `token`. */
export async function openApp(
  page: Page,
  token: string | null,
  { serverUrl, servedExport, phone }: AppPageOptions,
): Promise<void> {
  function decodePath({ pathname }: URL): string {
    return decodeURIComponent(pathname);
  }

  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: phone.insets });
  await page.route(
    (url) => servedExport.paths.has(decodePath(url)),
    (route) =>
      route.continue({ url: servedExport.url + decodePath(new URL(route.request().url())) }),
  );
  await page.goto(`${serverUrl}/index.html?token=${encodeURIComponent(token ?? "")}`);
  await page.addStyleTag({ content: PHONE_STYLES });
  await page.getByRole("button").first().waitFor();
  if (token) await page.getByText("Welcome to Cloche").waitFor({ state: "detached" });
  await page.getByText("Loading your venue").waitFor({ state: "detached" });
}

/** Imitates a phone's text size setting, which scales text and leaves icons and boxes alone. */
export async function scaleAppText(page: Page, textScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const sizes = [...document.querySelectorAll<HTMLElement>("[dir], [dir] span, input, textarea")]
      .map((element) => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => !style.fontFamily.includes("ionicons"))
      .map(({ element, style }) => ({
        element,
        fontSize: style.fontSize,
        lineHeight: style.lineHeight,
      }));
    for (const { element, fontSize, lineHeight } of sizes) {
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, textScale);
}
