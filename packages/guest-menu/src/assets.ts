/** The files that the server serves. The app must not import this: the viewer alone is 1 MB. */
import fonts from "../generated/fonts.json";
import page from "../generated/page.json";
import viewer from "../generated/viewer.json";

export { getGuestAssetUrl, GUEST_ASSET_PATH, VIEWER_FILE_NAME, VIEWER_URL } from "./asset-urls";

/** WOFF2 files as base64, by file name. */
export const FONT_FILES: Record<string, string> = fonts;

export const VIEWER_SCRIPT: string = viewer.script;

/** The inline script of every guest page, whose hash the Content-Security-Policy lists. */
export const GUEST_SCRIPT: string = page.scripts.guest;
