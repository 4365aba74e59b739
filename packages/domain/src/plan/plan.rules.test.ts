import { describe, expect, test } from "vitest";
import { getGenerationPeriod, isWithinPlanLimit, selectGenerationSource } from "./plan.rules";

const account = { plan: "premium", genUsed: 6, genPeriodStart: "2027-01-01T00:00:00Z", credits: 0 };

test.each([
  ["free", 1, true],
  ["free", 2, false],
  ["premium", 2, true],
])("isWithinPlanLimit for %s with %i products is %s", (plan, totalCount, expected) => {
  expect(isWithinPlanLimit(plan, "products", totalCount)).toBe(expected);
});

describe("getGenerationPeriod", () => {
  test("keeps genUsed until 30 days have passed", () => {
    expect(getGenerationPeriod(account, new Date("2027-01-30T23:59Z")).remainingCount).toBe(0);
  });

  test("resets genUsed after 30 days", () => {
    expect(getGenerationPeriod(account, new Date("2027-01-31T00:00Z")).remainingCount).toBe(6);
  });

  test("aligns later periods to genPeriodStart", () => {
    expect(getGenerationPeriod(account, new Date("2027-03-10T12:00Z")).startsAt).toEqual(
      new Date("2027-03-02T00:00Z"),
    );
  });
});

test.each([
  ["the allowance before credits", { genUsed: 5, credits: 3 }, "allowance"],
  ["a credit after the allowance", { credits: 3 }, "credit"],
  ["nothing without allowance or credits", {}, null],
  ["no credit on the free plan", { plan: "free", credits: 3 }, null],
])("selectGenerationSource selects %s", (_title, overrides, expected) => {
  expect(selectGenerationSource({ ...account, ...overrides }, new Date("2027-01-10"))).toBe(
    expected,
  );
});
