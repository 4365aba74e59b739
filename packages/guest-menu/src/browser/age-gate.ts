import { delegateEvent, findElement } from "./dom";
import { getPageData } from "./page-data";
import { addPageListener, emitPageEvent } from "./page-events";
import { readStoredValue, writeStoredValue } from "./storage";

/** Null until the guest answers. */
let isOfAge: boolean | null = null;

export function isAgeAnswered(): boolean {
  return isOfAge !== null;
}

export function isAgeConfirmed(): boolean {
  return isOfAge === true;
}

/** Returns whether a product or banner must stay hidden from this guest. */
export function isAgeRestricted(element: HTMLElement): boolean {
  return element.hasAttribute("data-age-gated") && !isAgeConfirmed();
}

function updatePrompt(): void {
  findElement("#age-gate")?.toggleAttribute("hidden", isAgeAnswered());
}

export function startAgeGate(): void {
  // The legal age differs between countries, so the answer belongs to one venue.
  const storageKey = `age.${String(getPageData().venueId)}`;
  isOfAge = readStoredValue("sessionStorage", storageKey) as boolean | null;
  addPageListener("pageRendered", updatePrompt);
  delegateEvent("click", "[data-age-answer]", (button) => {
    isOfAge = button.dataset.ageAnswer === "yes";
    writeStoredValue("sessionStorage", storageKey, isOfAge);
    updatePrompt();
    findElement("#menu")?.focus({ preventScroll: true });
    emitPageEvent("criteriaChanged");
  });
}
