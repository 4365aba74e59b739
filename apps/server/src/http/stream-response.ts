import { Readable } from "node:stream";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { z } from "zod";

/** 100 products in 33 languages take a few milliseconds to serialise. */
const ITEMS_PER_SLICE = 100;
const MIN_STREAMED_ITEM_COUNT = 2 * ITEMS_PER_SLICE;

function isLongArray(value: unknown): value is unknown[] {
  return Array.isArray(value) && value.length >= MIN_STREAMED_ITEM_COUNT;
}

async function* serializeArray(schema: z.ZodArray, items: unknown[]): AsyncGenerator<string> {
  for (let start = 0; start < items.length; start += ITEMS_PER_SLICE) {
    const texts = items
      .slice(start, start + ITEMS_PER_SLICE)
      .map((item) => JSON.stringify(z.parse(schema.element, item)));
    yield (start === 0 ? "[" : ",") + texts.join();
    await yieldToEventLoop();
  }
  yield "]";
}

async function* serializeObject(
  shape: Record<string, z.ZodType>,
  body: Record<string, unknown>,
): AsyncGenerator<string> {
  let separator = "{";
  for (const [key, schema] of Object.entries(shape)) {
    const value = body[key];
    const prefix = `${separator}${JSON.stringify(key)}:`;
    if (schema instanceof z.ZodArray && isLongArray(value)) {
      yield prefix;
      yield* serializeArray(schema, value);
    } else {
      const parsedValue = schema.parse(value);
      if (parsedValue === undefined) continue;
      yield prefix + JSON.stringify(parsedValue);
    }
    separator = ",";
  }
  yield "}";
}

/**
 * Returns `body` as a stream of JSON if it holds a long array. Serialising a large menu at once
 * would block the event loop, and with it every guest of this process.
 */
export function streamLargeResponse(schema: z.ZodType, body: unknown): Readable | undefined {
  if (!(schema instanceof z.ZodObject)) return undefined;
  const shape: Record<string, z.ZodType> = schema.shape;
  const fields = body as Record<string, unknown>;
  if (!Object.keys(shape).some((key) => isLongArray(fields[key]))) return undefined;
  return Readable.from(serializeObject(shape, fields), { objectMode: false });
}
