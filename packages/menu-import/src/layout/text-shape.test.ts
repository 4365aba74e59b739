import { expect, it } from "vitest";
import { getSentenceScore } from "./text-shape";

it("scores the end of a bracket as less like a title than a whole bracket", () => {
  expect(getSentenceScore("Shrimp)")).toBeGreaterThan(getSentenceScore("Noodles (Shrimp)"));
});
