import { listRangeLabels, parseLabelRange, sortByLabel } from "./table-label.rules";

test.each([
  ["Terrace 1–3", ["Terrace 1", "Terrace 2", "Terrace 3"]],
  [" 9 - 11 ", ["9", "10", "11"]],
  ["T1-T2", ["T1", "T2"]],
  ["Room 09 to 10", ["Room 09", "Room 10"]],
  ["Floor 2 table 1..2", ["Floor 2 table 1", "Floor 2 table 2"]],
  ["テラス1~2", ["テラス1", "テラス2"]],
  ["テラス１〜２", ["テラス1", "テラス2"]],
  ["طاولة ١-٢", ["طاولة 1", "طاولة 2"]],
])("%j is a range", (text, expectedLabels) => {
  expect(listRangeLabels(parseLabelRange(text))).toEqual(expectedLabels);
});

test.each(["12", "Bar", "A-1", "5-2", "3-3"])("%j is not a range", (text) => {
  expect(parseLabelRange(text)).toBeNull();
});

test("sortByLabel compares numbers by value", () => {
  const sorted = sortByLabel(["Terrace 10", "10", "Terrace 2", "9"].map((label) => ({ label })));
  expect(sorted.map(({ label }) => label)).toEqual(["9", "10", "Terrace 2", "Terrace 10"]);
});
