import { readFileSync } from "node:fs";
import { brotliDecompressSync } from "node:zlib";
import Negotiator from "negotiator";
import { expect, test } from "vitest";
import { CompressedBody } from "./compressed-body";

test("a burst of new pages gets a cheaper Brotli quality after the first two", async () => {
  const text = readFileSync(new URL("guest-page.routes.test.ts", import.meta.url), "utf8");
  const negotiator = new Negotiator({ headers: { "accept-encoding": "br" } });
  const bodies = await Promise.all(
    Array.from(
      { length: 3 },
      () =>
        new Promise((send) =>
          new CompressedBody(text).sendReply({ header() {}, send }, negotiator),
        ),
    ),
  );
  expect(bodies[2].length).toBeGreaterThan(bodies[1].length);
  expect(brotliDecompressSync(bodies[2]).toString()).toBe(text);
});
