import { existsSync } from "node:fs";
import path from "node:path";
import { type Browser, chromium } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

const OFFLINE_ARGUMENTS = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  "--disable-quic",
  "--no-first-run",
];

/** Chromium reads only the last `--disable-features`, so this list replaces Playwright's. */
const DISABLED_FEATURES = [
  // These make network requests of their own.
  "AimEnabled",
  "AutofillServerCommunication",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
  "Translate",
  // These interfere with automation.
  "DestroyProfileOnBrowserClose",
  "PaintHolding",
  // These start unused renderer processes, which doubles the CPU time of opening a page.
  "SpareRendererForSitePerProcess",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
  // These replace the frame at each navigation, which costs CPU time.
  "ProactivelySwapBrowsingInstance",
  "RenderDocument",
];

/** Renders WebGL on the CPU, so no GPU is needed. */
export const SOFTWARE_WEBGL_ARGUMENTS = ["--use-angle=swiftshader", "--enable-unsafe-swiftshader"];

function findChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? "")
      .split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH: install it or set CHROMIUM_PATH");
  return executablePath;
}

/** Starts the system's Chromium, headless and without its own background requests. */
export function launchChromium(extraArguments: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromiumPath(),
    args: [
      ...OFFLINE_ARGUMENTS,
      `--disable-features=${DISABLED_FEATURES.join()}`,
      ...extraArguments,
    ],
  });
}
