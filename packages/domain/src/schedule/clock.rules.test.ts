import { describe, expect, test } from "vitest";
import { getLocalTime, getNextScheduleBoundary, getNextServiceDayStart } from "./clock.rules";

test("getLocalTime reads the venue's clock", () => {
  expect(getLocalTime(new Date("2027-01-08T16:30Z"), "Asia/Tokyo")).toEqual({ day: 6, minute: 90 });
});

describe("getNextScheduleBoundary", () => {
  const schedules = [{ days: [0, 5], from: "02:30", to: "15:00" }];

  test.each([
    ["the end of a window", "2027-01-08T12:00:30Z", "2027-01-08T14:00Z"],
    ["midnight after the last window", "2027-01-08T14:00Z", "2027-01-08T23:00Z"],
    ["the clock change that skips a start", "2027-03-28T00:30Z", "2027-03-28T01:00Z"],
    ["the clock change that repeats a start", "2027-10-31T00:45Z", "2027-10-31T01:00Z"],
  ])("returns %s", (_title, now, expected) => {
    expect(getNextScheduleBoundary(schedules, new Date(now), "Europe/Berlin")).toEqual(
      new Date(expected),
    );
  });
});

test.each([
  ["in the evening", "2027-01-08T20:00Z", "2027-01-09T03:00Z"],
  ["after midnight", "2027-01-09T00:30Z", "2027-01-09T03:00Z"],
  ["before a clock change", "2027-03-27T20:00Z", "2027-03-28T02:00Z"],
])("getNextServiceDayStart returns the next local 04:00 %s", (_title, now, expected) => {
  expect(getNextServiceDayStart(new Date(now), "Europe/Berlin")).toEqual(new Date(expected));
});
