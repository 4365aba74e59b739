export function findElement(selector: string, root: ParentNode = document): HTMLElement | null {
  return root.querySelector<HTMLElement>(selector);
}

export function findElements(selector: string, root: ParentNode = document): HTMLElement[] {
  return [...root.querySelectorAll<HTMLElement>(selector)];
}

/** Creates an element. String `children` become text nodes, never markup. */
export function createElement(
  tagName: string,
  attributes: Record<string, string> = {},
  ...children: (Node | string)[]
): HTMLElement {
  const element = document.createElement(tagName);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  element.append(...children);
  return element;
}

/** Listens on the document, so the handler also serves elements that a page update adds. */
export function delegateEvent(
  type: keyof DocumentEventMap | "close",
  selector: string,
  handler: (element: HTMLElement, event: Event) => void,
): void {
  document.addEventListener(
    type,
    (event) => {
      const element = (event.target as Element).closest<HTMLElement>(selector);
      if (element) handler(element, event);
    },
    { capture: true },
  );
}

/** Sets the text of the element that matches `selector`, if the page has one. */
export function setText(selector: string, text: string): void {
  const element = findElement(selector);
  if (element && element.textContent !== text) element.textContent = text;
}

/** Makes `current` the only one of `elements` with `aria-current`. */
export function markCurrent(elements: HTMLElement[], current: Element | null | undefined): void {
  for (const element of elements) element.removeAttribute("aria-current");
  current?.setAttribute("aria-current", "true");
}

/** Centres `element` in its horizontally scrolling parent, without scrolling the page. */
export function centerInScroller(element: Element): void {
  const scroller = element.parentElement;
  if (!scroller) return;
  const inner = element.getBoundingClientRect();
  const outer = scroller.getBoundingClientRect();
  scroller.scrollBy((inner.left + inner.right - outer.left - outer.right) / 2, 0);
}
