import { expect, it } from "vitest";
import { parseMenu } from "../../parse-menu";
import { createPdf, createRectangle } from "../../test/create-pdf";
import { layOutCategory, parsePages, STARTERS } from "../test/sample-menu";

const menu = layOutCategory(STARTERS, 50, 100);
const oldPrice = { text: "5,00 €", x: 200, y: 130 };
const newPrice = { text: "7,50 €", x: 280, y: 130 };
const priceArea = createRectangle(235, 120, 40, 14);

it.each([
  ["in the invisible render mode", [{ ...oldPrice, state: "3 Tr" }]],
  ["that is transparent", [{ ...oldPrice, state: "/Transparent gs" }]],
  ["in a hidden layer", ["/OC /HiddenLayer BDC", oldPrice, "EMC"]],
  ["off the page", [{ ...oldPrice, x: 600 }]],
  ["outside the clip", [{ ...oldPrice, state: `${createRectangle(0, 0, 100, 100)} W n` }]],
  ["in white on the paper", [{ ...oldPrice, state: "1 g" }]],
  [
    "in the colour of its background",
    [{ ...oldPrice, state: `1 0 0 rg ${createRectangle(195, 120, 40, 14)} f` }],
  ],
])("ignores a price %s", async (_kind, contents) => {
  const { categories } = await parsePages([...menu, ...contents]);
  expect(categories[0]?.items[0]).toMatchObject({ price: "6.50", variants: [] });
});

it.each([
  ["covered by a box", [`q 1 g ${priceArea} f Q`, newPrice]],
  ["overprinted", [{ ...newPrice, x: 242 }]],
])("reads the new price where the old one is %s", async (_kind, contents) => {
  const { categories } = await parsePages([...menu, ...contents]);
  expect(categories[0]?.items[0]).toMatchObject({ price: "7.50", variants: [] });
});

it("reads a price that an annotation corrects", async () => {
  const bytes = createPdf([menu], [`q 1 g ${priceArea} f Q`, newPrice]);
  const { categories } = await parseMenu({ bytes });
  expect(categories[0]?.items[0]).toMatchObject({ price: "7.50", variants: [] });
});

it("flags a product whose price is covered", async () => {
  const { categories } = await parsePages([...menu, `1 g ${priceArea} f`]);
  expect(categories[0]?.items[0]).toMatchObject({ name: "Tomato soup", flagged: true });
});

it.each([
  ["under a translucent box", [...menu, `/Translucent gs ${priceArea} f`]],
  [
    "inside a frame",
    [...menu, `${createRectangle(10, 10, 500, 500)} ${createRectangle(20, 20, 480, 480)} f*`],
  ],
  ["under a box in a hidden layer", [...menu, `/OC /HiddenLayer BDC ${priceArea} f EMC`]],
  [
    "in white on an image",
    ["q 595 0 0 842 0 0 cm BI /W 1 /H 1 /BPC 8 /CS /G ID 0 EI Q 1 g", ...menu],
  ],
  ["that is drawn twice", [...menu, ...menu.map((text) => ({ ...text, x: text.x + 0.5 }))]],
])("reads text %s", async (_kind, contents) => {
  expect(await parsePages(contents)).toMatchObject({ categories: [STARTERS] });
});
