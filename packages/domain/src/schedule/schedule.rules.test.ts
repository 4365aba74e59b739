import { expect, test } from "vitest";
import { isScheduleActive, parseTimeOfDay } from "./schedule.rules";

const [MONDAY, FRIDAY, SATURDAY] = [1, 5, 6];
const weekdayLunch = { days: [1, 2, 3, 4, 5], from: "11:00", to: "15:00" };
const fridayNight = { days: [FRIDAY], from: "22:00", to: "02:00" };
const allFriday = { days: [FRIDAY], from: "09:00", to: "09:00" };

test.each([
  ["includes its start", weekdayLunch, MONDAY, "11:00", true],
  ["excludes its end", weekdayLunch, MONDAY, "15:00", false],
  ["excludes other days", weekdayLunch, SATURDAY, "12:00", false],
  ["continues past midnight", fridayNight, SATURDAY, "01:00", true],
  ["excludes the morning of its starting day", fridayNight, FRIDAY, "01:00", false],
  ["with equal times lasts all day", allFriday, FRIDAY, "03:00", true],
])("a schedule %s", (_title, schedule, day, time, expected) => {
  expect(isScheduleActive(schedule, { day, minute: parseTimeOfDay(time) })).toBe(expected);
});
