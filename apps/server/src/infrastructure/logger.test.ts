import { expect, test } from "vitest";
import { createLogger } from "./logger";

test.each([
  ["550 <guest@example.com>: mailbox unavailable", "guest@example.com"],
  [
    "request to https://store.test/tokens/purchase-token failed: host unavailable",
    "purchase-token",
  ],
])("the error %j is logged without %s", (message, secret) => {
  const lines = [];
  const logger = createLogger("error", { write: (line) => lines.push(line) });
  logger.error({ err: new Error("Outer", { cause: new Error(message) }) }, "Failed");
  expect(lines[0]).toContain("unavailable");
  expect(lines[0]).not.toContain(secret);
});
