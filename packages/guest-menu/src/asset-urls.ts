import versions from "../generated/versions.json";

/** The server route that serves fonts and the 3D viewer. */
export const GUEST_ASSET_PATH = "/guest-assets";

export const VIEWER_FILE_NAME = "model-viewer.js";

/** Returns a path on the server. The query changes with the content, so browsers cache it. */
export function getGuestAssetUrl(fileName: string): string {
  return `${GUEST_ASSET_PATH}/${fileName}?v=${versions.assets}`;
}

export const VIEWER_URL = getGuestAssetUrl(VIEWER_FILE_NAME);
