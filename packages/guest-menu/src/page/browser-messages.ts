import type { GuestMessages } from "../locales/en";
import type { PageData } from "./page-contract";

/** Returns the messages that the browser script writes itself. The rest are in the markup. */
export function selectBrowserMessages(messages: GuestMessages): PageData["messages"] {
  const { ageGate, filters, notice, page, product, search, shortlist, viewer } = messages;
  return {
    ...viewer,
    addToShortlist: shortlist.add,
    ageRestricted: `${ageGate.explanation} ${notice.askStaff}`,
    allergenCaution: filters.caution,
    decrease: shortlist.decrease,
    endsIn: page.endsIn,
    gallery: product.gallery,
    increase: shortlist.increase,
    linkCopied: product.linkCopied,
    loadFailed: page.loadFailed,
    noResults: search.noResults,
    offline: page.offline,
    removeFromShortlist: shortlist.remove,
    resultCount: search.resultCount,
    retry: page.retry,
    share: product.share,
    unavailable: product.unavailable,
  };
}
