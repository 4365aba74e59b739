import type { AssetUrls, ImageSize } from "@cloche/guest-menu";
import { getGuestAssetUrl, VIEWER_URL } from "@cloche/guest-menu/assets";
import type { UploadFileName } from "../uploads/upload-urls";

const FILE_NAME_BY_SIZE: Record<ImageSize, UploadFileName> = {
  narrow: "thumb.webp",
  wide: "medium.webp",
};

/** Paths without an origin, so a page requests nothing from a host other than its own. */
export const ASSET_URLS: AssetUrls = {
  viewerUrl: VIEWER_URL,
  getFontUrl: getGuestAssetUrl,
  getMediaUrl: (url, size) => new URL(size ? FILE_NAME_BY_SIZE[size] : "", url).pathname,
};
