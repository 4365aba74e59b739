import { Readable } from "node:stream";
import { z } from "zod";
import { ITEMS_PER_SLICE, iterateSlices } from "../infrastructure/iterate-slices";

const CHARACTERS_PER_SLICE = 500_000;

function isLongArray(value: unknown): value is unknown[] {
  return Array.isArray(value) && value.length >= ITEMS_PER_SLICE;
}

function isLongString(value: unknown): value is string {
  return typeof value === "string" && value.length >= CHARACTERS_PER_SLICE;
}

async function* serializeArray(schema: z.ZodArray, items: unknown[]): AsyncGenerator<string> {
  let separator = "[";
  for await (const slice of iterateSlices(items)) {
    yield separator + slice.map((item) => JSON.stringify(z.parse(schema.element, item))).join();
    separator = ",";
  }
  yield "]";
}

/** A surrogate pair that spans two slices becomes two escapes, which JSON parsers join again. */
async function* serializeString(text: string): AsyncGenerator<string> {
  yield '"';
  for await (const slice of iterateSlices(text, CHARACTERS_PER_SLICE)) {
    yield JSON.stringify(slice).slice(1, -1);
  }
  yield '"';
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
    } else if (schema instanceof z.ZodString && isLongString(value)) {
      yield prefix;
      yield* serializeString(schema.parse(value));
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
 * Returns `body` as a stream of JSON if it holds a long array or string. Serialising a large menu
 * at once would block the event loop, and with it every guest of this process.
 */
export function streamLargeResponse(schema: z.ZodType, body: unknown): Readable | undefined {
  if (!(schema instanceof z.ZodObject)) return undefined;
  const shape: Record<string, z.ZodType> = schema.shape;
  const fields = body as Record<string, unknown>;
  const values = Object.keys(shape).map((key) => fields[key]);
  if (!values.some((value) => isLongArray(value) || isLongString(value))) return undefined;
  return Readable.from(serializeObject(shape, fields), { objectMode: false });
}
