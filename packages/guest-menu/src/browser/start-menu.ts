import { startAgeGate } from "./age-gate";
import { startCategoryNavigation } from "./category-navigation";
import { startCountdowns } from "./countdowns";
import { startFilters } from "./filters";
import { emitPageEvent } from "./page-events";
import { startProductView } from "./product-view";
import { startProductVisibility } from "./product-visibility";
import { startSearch } from "./search";
import { startSheets } from "./sheets";
import { startShortlist } from "./shortlist";

/** Starts the features that need no network. Listeners of one event run in this order. */
export function startMenu(): void {
  startAgeGate();
  startSearch();
  startFilters();
  startCategoryNavigation();
  startProductVisibility();
  startCountdowns();
  startProductView();
  startShortlist();
  startSheets();
  emitPageEvent("pageRendered");
}
