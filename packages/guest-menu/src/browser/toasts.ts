import { createElement, findElement } from "./dom";

/** Shows `content` above the page until `hideToast(id)`. Does nothing if `id` is showing. */
export function showToast(id: string, ...content: (Node | string)[]): void {
  if (document.getElementById(id)) return;
  findElement("#toasts")?.append(createElement("p", { id, class: "toast" }, ...content));
}

export function hideToast(id: string): void {
  document.getElementById(id)?.remove();
}
