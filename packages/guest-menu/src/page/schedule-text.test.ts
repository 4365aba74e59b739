import { expect, test } from "vitest";
import { GUEST_MESSAGES } from "../locales";
import { createTimetable, describeServingTimes } from "./schedule-text";

const locale = { language: "de", messages: GUEST_MESSAGES.de };

test("consecutive days with the same split service share a row", () => {
  const windows = [
    { days: [2, 3, 4, 5, 6], from: "18:00", to: "23:00" },
    { days: [2, 3, 4, 5], from: "12:00", to: "15:00" },
  ];
  expect(createTimetable(windows, locale)).toEqual([
    { days: "Mo", periods: [] },
    { days: "Di–Fr", periods: ["12:00–15:00", "18:00–23:00"] },
    { days: "Sa", periods: ["18:00–23:00"] },
    { days: "So", periods: [] },
  ]);
});

test("a venue that never closes has one row", () => {
  const windows = [{ days: [0, 1, 2, 3, 4, 5, 6], from: "09:00", to: "09:00" }];
  expect(createTimetable(windows, locale)).toEqual([{ days: "Täglich", periods: ["00:00–24:00"] }]);
});

const LUNCH = { days: [1], from: "12:00", to: "15:00" };
const DINNER = { days: [1], from: "18:00", to: "23:00" };

function createSnapshot(dinnerFields) {
  return {
    menu: { schedule: null },
    categories: [
      { id: "lunch", schedule: LUNCH },
      { id: "specials", schedule: null },
    ],
    products: [
      { categoryId: "lunch", schedule: null },
      { categoryId: "specials", schedule: DINNER, ...dinnerFields },
    ],
  };
}

test("serving times combine category and product schedules", () => {
  expect(describeServingTimes(createSnapshot({}), locale)).toBe(
    "Serviert Mo 12:00–15:00, 18:00–23:00",
  );
});

test("serving times leave out a hidden product's schedule", () => {
  expect(describeServingTimes(createSnapshot({ hidden: true }), locale)).toBe(
    "Serviert Mo 12:00–15:00",
  );
});
