import { setImmediate as yieldToEventLoop } from "node:timers/promises";

/** This many products in 33 languages take about ten milliseconds to serialise. */
export const ITEMS_PER_SLICE = 200;

/** Lets other requests run between slices, so that work on a large menu delays no guest. */
export async function* iterateSlices<Items extends unknown[] | string>(
  items: Items,
  sliceLength = ITEMS_PER_SLICE,
): AsyncGenerator<Items> {
  for (let start = 0; start < items.length; start += sliceLength) {
    if (start > 0) await yieldToEventLoop();
    yield items.slice(start, start + sliceLength) as Items;
  }
}
