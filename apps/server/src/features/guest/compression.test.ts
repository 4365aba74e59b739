import { readFileSync } from "node:fs";
import { brotliDecompressSync } from "node:zlib";
import { expect, test } from "vitest";
import { encodeBody } from "./compression";

test("a burst of new pages gets a cheaper Brotli quality after the first two", async () => {
  const text = readFileSync(new URL("guest-page.routes.test.ts", import.meta.url), "utf8");
  const [, second, third] = await Promise.all([1, 2, 3].map(() => encodeBody(text, "br")));
  expect(third.bytes.length).toBeGreaterThan(second.bytes.length);
  expect(brotliDecompressSync(third.bytes).toString()).toBe(text);
});
