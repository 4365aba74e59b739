import { expect, it } from "vitest";
import { layOutRows, parseRows, parseSection } from "../test/sample-menu";

it("names variants after the titles above their columns", async () => {
  expect(
    await parseRows(
      ["", "Chicken", "Lamb"],
      ["#Korma", "9.50", "9.50"],
      ["#Madras", "9.00", "10.50"],
    ),
  ).toEqual(["Korma: Chicken 9.50, Lamb 9.50", "Madras: Chicken 9.00, Lamb 10.50"]);
});

it("keeps each price in its column where cells are empty", async () => {
  expect(
    await parseRows(
      ["", "Glass", "Carafe", "Bottle"],
      ["#Rioja", "6.50", "", "28.00"],
      ["#Barolo", "", "", "54.00"],
    ),
  ).toEqual(["Rioja: Glass 6.50, Bottle 28.00", "Barolo: Bottle 54.00"]);
});

it("keeps rows with dashes for empty cells apart from two columns below", async () => {
  const rows = [
    ["#Lemonade", "", "-", "4.00"],
    ["#Cola", "", "3.00", "-"],
    ["#Ricard", "3.90", "#Cognac", "6.40"],
    ["#Porto", "5.40", "#Calvados", "7.60"],
  ];
  expect((await parseRows(...rows)).slice(0, 2)).toEqual(["Lemonade: 4.00", "Cola: 3.00"]);
});

it("does not take the captions below prices for a column of names", async () => {
  const rows = [
    ["#Gin", "", "", "6.50"],
    ["#Whisky", "", "", "7.50"],
    ["#Rum", "", "", "7.90"],
    ["#Ricard", "3.90", "#Cognac", "6.40"],
    ["#Porto", "5.40", "#Calvados", "7.60"],
  ];
  const captions = ["Tanqueray", "Talisker", "Zacapa"].map((text, index) => ({
    text,
    x: 400,
    y: 308 + index * 20,
    size: 6,
  }));
  const items = await parseSection([...layOutRows(rows, 300), ...captions]);
  expect(items.slice(0, 3)).toEqual(["Gin: 6.50", "Whisky: 7.50", "Rum: 7.90"]);
});

it("does not label the single prices of the next section", async () => {
  const rows = [
    ["", "Small", "Large"],
    ["Fries", "4.00", "6.00"],
    ["#Drinks"],
    ["Soda", "", "1.50"],
  ];
  expect(await parseRows(...rows)).toContain("Soda: 1.50");
});

it("joins titles that take two lines", async () => {
  expect(
    await parseRows(["", "Small", "Large"], ["", "26 cm", "32 cm"], ["#Funghi", "8.00", "11.00"]),
  ).toEqual(["Funghi: Small 26 cm 8.00, Large 32 cm 11.00"]);
});

it("divides a title among the prices in one cell", async () => {
  expect(await parseRows(["", "Glass / Bottle"], ["#Rioja", "€6.50 / €28.00"])).toEqual([
    "Rioja: Glass 6.50, Bottle 28.00",
  ]);
});

it("reads columns as products where the rows are sizes", async () => {
  expect(
    await parseRows(
      ["", "#Margherita", "#Diavola"],
      ["Small", "7.00", "8.50"],
      ["Large", "10.00", "12.50"],
    ),
  ).toEqual(["Margherita: Small 7.00, Large 10.00", "Diavola: Small 8.50, Large 12.50"]);
});

it("reads a row of names above a row of prices", async () => {
  expect(await parseRows(["#Espresso", "#Cortado", "#Mocha"], ["2.00", "2.50", "3.50"])).toEqual([
    "Espresso: 2.00",
    "Cortado: 2.50",
    "Mocha: 3.50",
  ]);
});

it("does not take a table's descriptions for a second column", async () => {
  expect(
    await parseRows(
      ["Funghi", "Mushrooms", "9.00"],
      ["Diavola", "Spicy salami", "9.50"],
      ["Napoli", "Anchovies", "8.50"],
    ),
  ).toEqual(["Funghi: 9.00", "Diavola: 9.50", "Napoli: 8.50"]);
});

it("does not take the numbers under a unit for prices", async () => {
  expect(
    await parseRows(["", "vol %"], ["#Lager", "4.70", "5.00"], ["#Stout", "5.20", "6.00"]),
  ).toEqual(["Lager: 5.00", "Stout: 6.00"]);
});
