import { json } from "node:stream/consumers";
import { expect, test } from "vitest";
import { z } from "zod";
import { streamLargeResponse } from "./stream-response";

const schema = z.object({
  note: z.string().optional(),
  rows: z.array(z.object({ name: z.string() })),
  tags: z.array(z.string()),
});

function createBody(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({ name: `"${index}🍜`, secret: 1 }));
  return { rows, tags: [], secret: 1 };
}

test.each([200, 201, 1000])("%i rows stream as the schema would return them", async (rowCount) => {
  const body = createBody(rowCount);
  expect(await json(streamLargeResponse(schema, body))).toStrictEqual(schema.parse(body));
});

test("a long string keeps the characters that span two slices", async () => {
  const body = { note: `"${"🍜".repeat(300_000)}\r\n`, rows: [], tags: [] };
  expect(await json(streamLargeResponse(schema, body))).toStrictEqual(body);
});

test("a short body is not streamed", () => {
  expect(streamLargeResponse(schema, createBody(199))).toBeUndefined();
});

test("other callbacks run before a long body is complete", async () => {
  const events = [];
  setImmediate(() => events.push("callback"));
  await json(streamLargeResponse(schema, createBody(1000)));
  expect(events).toEqual(["callback"]);
});
