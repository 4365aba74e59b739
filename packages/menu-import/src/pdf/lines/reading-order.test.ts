import { expect, it } from "vitest";
import { GRILL, layOutCategory, parsePages, STARTERS } from "../test/sample-menu";

const title = { text: "The Harbour Restaurant", x: 170, y: 50, size: 24 };

it.each([
  ["one column", [[...layOutCategory(STARTERS, 50, 100), ...layOutCategory(GRILL, 50, 300)]]],
  [
    "two columns under a title",
    [[title, ...layOutCategory(STARTERS, 50, 100), ...layOutCategory(GRILL, 320, 100)]],
  ],
  [
    "two columns with offset lines, drawn right to left",
    [[...layOutCategory(GRILL, 320, 107), ...layOutCategory(STARTERS, 50, 100)]],
  ],
  ["two pages", [layOutCategory(STARTERS, 50, 100), layOutCategory(GRILL, 50, 100)]],
])("reads %s", async (_layout, pages) => {
  expect(await parsePages(...pages)).toMatchObject({
    currency: "EUR",
    language: "en",
    categories: [STARTERS, GRILL],
  });
});

it("reads a section in two columns below wide lines", async () => {
  const notes = Array.from({ length: 8 }, (_, index) => ({
    text: "please ask us about today's catch ".repeat(3),
    x: 50,
    y: 50 + index * 12,
  }));
  expect(
    await parsePages([
      ...notes,
      ...layOutCategory(STARTERS, 50, 200),
      ...layOutCategory(GRILL, 320, 200),
    ]),
  ).toMatchObject({ categories: [STARTERS, GRILL] });
});

it("reads two columns section by section when their headings span both", async () => {
  const layOutSection = (name: string, top: number) => [
    ...layOutCategory({ ...STARTERS, name }, 50, top),
    ...layOutCategory(GRILL, 320, top).slice(1),
  ];
  const items = [...STARTERS.items, ...GRILL.items];
  expect(
    await parsePages([...layOutSection("Weekdays", 100), ...layOutSection("Weekends", 250)]),
  ).toMatchObject({
    categories: [
      { name: "Weekdays", items },
      { name: "Weekends", items },
    ],
  });
});

it("keeps the prices of a full-width section below two columns with their names", async () => {
  const wideSection = layOutCategory(STARTERS, 50, 300)
    .slice(1)
    .map((text) => (text.x > 50 ? { ...text, x: 510 } : text));
  const draft = await parsePages([
    ...layOutCategory(STARTERS, 50, 100),
    ...layOutCategory(GRILL, 320, 100),
    { text: "Served until midnight", x: 200, y: 280, size: 16, isBold: true },
    ...wideSection,
  ]);
  expect(draft.categories.at(-1)?.items).toMatchObject(STARTERS.items);
});

it("reads a column of prose apart from the menu beside it", async () => {
  const prose = Array.from({ length: 12 }, (_, index) => ({
    text: "our family has cooked here for years,",
    x: 30,
    y: 106 + index * 15,
  }));
  expect(await parsePages([...prose, ...layOutCategory(STARTERS, 300, 100)])).toMatchObject({
    categories: [STARTERS],
  });
});
