/** Events between the script's modules, with their payloads. */
interface PageEvents {
  /** The DOM holds fresh server markup, so each module reapplies its state. Also fires at start. */
  pageRendered: undefined;
  /** The search query, a filter or the age answer changed. */
  criteriaChanged: undefined;
  productsFiltered: undefined;
  productOpened: { productId: string };
  productClosed: undefined;
  modelLoaded: { productId: string };
  arOpened: { productId: string };
}

const eventTarget = new EventTarget();

export function addPageListener<Type extends keyof PageEvents>(
  type: Type,
  listener: (payload: PageEvents[Type]) => void,
): void {
  eventTarget.addEventListener(type, (event) => {
    listener((event as CustomEvent<PageEvents[Type]>).detail);
  });
}

export function emitPageEvent<Type extends keyof PageEvents>(
  type: Type,
  payload?: PageEvents[Type],
): void {
  eventTarget.dispatchEvent(new CustomEvent(type, { detail: payload }));
}
