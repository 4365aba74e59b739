import { describe, expect, it } from "vitest";
import { layOutRows, parseSection } from "../test/sample-menu";

describe("a shared price", () => {
  const sides = ["Fries", "Coleslaw", "Green beans", "Onion rings"];
  const layOutNames = (names: string[], top = 300) =>
    layOutRows(
      names.map((name) => [`#${name}`]),
      top,
    );

  it("goes from a heading to each product", async () => {
    expect(await parseSection(layOutNames(sides), "Sides 4,00 €")).toEqual(
      sides.map((name) => `${name}: 4.00`),
    );
  });

  it("goes from a remark below a heading to each product", async () => {
    const remark = { text: "All 4,00 € each", x: 50, y: 285 };
    expect(await parseSection([remark, ...layOutNames(sides, 310)])).toEqual(
      sides.map((name) => `${name}: 4.00`),
    );
  });

  it("does not replace a product's own price", async () => {
    const ownPrice = { text: "5,50 €", x: 240, y: 360 };
    expect(await parseSection([...layOutNames(sides), ownPrice], "Sides 4,00 €")).toContain(
      "Onion rings: 5.50",
    );
  });

  it("does not go from a set menu to its dishes", async () => {
    expect(await parseSection(layOutNames(sides), "Tasting menu 45,00 €")).toEqual(
      sides.map((name) => `${name}: flagged`),
    );
  });

  it.each([0, 1, 3])(
    "beside the name at index %i leaves the others flagged",
    async (pricedIndex) => {
      const price = { text: "4,00 €", x: 240, y: 300 + pricedIndex * 20 };
      expect(await parseSection([...layOutNames(sides), price])).toEqual(
        sides.map((name, index) => `${name}: ${index === pricedIndex ? "4.00" : "flagged"}`),
      );
    },
  );

  it("below a list of names leaves all but the last flagged", async () => {
    expect(await parseSection([...layOutNames(sides), { text: "4,00 €", x: 50, y: 380 }])).toEqual([
      "Fries: flagged",
      "Coleslaw: flagged",
      "Green beans: flagged",
      "Onion rings: 4.00",
    ]);
  });
});
