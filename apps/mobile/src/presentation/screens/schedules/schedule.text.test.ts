import { formatSchedule } from "./schedule.text";

test.each([
  [[1, 2, 3, 4, 5], "11:00", "15:00", "Mon–Fri 11:00–15:00"],
  [[0, 5, 6], "22:00", "02:00", "Fri–Sun 22:00–02:00"],
  [[1, 3, 4, 5], "07:30", "10:00", "Mon, Wed–Fri 07:30–10:00"],
  [[0, 6], "00:00", "00:00", "Sat, Sun, all day"],
])("formats days %j from %s to %s as %s", (days, from, to, expected) => {
  expect(formatSchedule({ days, from, to })).toBe(expected);
});

test("formats no schedule as always", () => {
  expect(formatSchedule(null)).toBe("Always");
});
