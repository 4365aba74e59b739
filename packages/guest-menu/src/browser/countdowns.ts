import { formatMessage } from "../locales/format-message";
import { isAgeRestricted } from "./age-gate";
import { getCurrentTime } from "./clock";
import { findElements } from "./dom";
import { formatDuration } from "./format-duration";
import { getPageData } from "./page-data";
import { addPageListener } from "./page-events";

function updateBanners(): void {
  for (const banner of findElements(".banner")) {
    const time = banner.querySelector("time");
    if (!time) continue;
    const remainingMs = Date.parse(time.dateTime) - getCurrentTime();
    banner.hidden = remainingMs <= 0 || isAgeRestricted(banner);
    time.textContent = formatMessage(getPageData().messages.endsIn, {
      duration: formatDuration(remainingMs, document.documentElement.lang),
    });
  }
}

export function startCountdowns(): void {
  addPageListener("pageRendered", updateBanners);
  addPageListener("criteriaChanged", updateBanners);
  setInterval(updateBanners, 1_000);
}
