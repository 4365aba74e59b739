import { delegateEvent } from "./dom";

function findSheet(id: string): HTMLDialogElement | null {
  return document.querySelector<HTMLDialogElement>(`dialog#${id}`);
}

export function openSheet(id: string): void {
  const sheet = findSheet(id);
  if (!sheet || sheet.open) return;
  sheet.showModal();
  sheet.scrollTop = 0;
}

export function closeSheet(id: string): void {
  findSheet(id)?.close();
}

/** Handles `data-open-sheet="<id>"` and `data-close-sheet` buttons, and taps on the backdrop. */
export function startSheets(): void {
  delegateEvent("click", "[data-open-sheet]", (button) => {
    openSheet(button.dataset.openSheet ?? "");
  });
  delegateEvent("click", "[data-close-sheet]", (button) => {
    button.closest("dialog")?.close();
  });
  // A drag that starts on the 3D model and ends on the backdrop also clicks the dialog element.
  let pressedTarget: EventTarget | null = null;
  delegateEvent("pointerdown", "dialog", (_sheet, event) => {
    pressedTarget = event.target;
  });
  delegateEvent("click", "dialog", (sheet, event) => {
    if (event.target === sheet && pressedTarget === sheet) closeSheet(sheet.id);
  });
}
