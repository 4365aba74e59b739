import { parseMenu } from "../../parse-menu";
import { createPdf, type PdfContent, type PdfText } from "../../test/create-pdf";

export const STARTERS = {
  name: "Starters",
  items: [
    { name: "Tomato soup", description: "with basil and croutons", price: "6.50" },
    { name: "Garlic bread", description: "baked to order", price: "4.00" },
    { name: "Pâté", description: "with pickles and toast", price: "9.00" },
  ],
};
export const GRILL = {
  name: "From the grill",
  items: [
    { name: "Rib-eye steak", description: "with fries and salad", price: "27.00" },
    { name: "Half chicken", description: "marinated in paprika", price: "16.50" },
    { name: "Sea bream", description: "served whole", price: "21.00" },
  ],
};

export function layOutCategory(
  { name, items }: typeof STARTERS,
  x: number,
  top: number,
): PdfText[] {
  return [
    { text: name, x, y: top, size: 16, isBold: true },
    ...items.flatMap((item, index) => {
      const y = top + 30 * (index + 1);
      return [
        { text: item.name, x, y, isBold: true },
        { text: `${item.price.replace(".", ",")} €`, x: x + 190, y },
        { text: item.description, x, y: y + 12 },
      ];
    }),
  ];
}

export function parsePages(...pages: PdfContent[][]) {
  return parseMenu({ bytes: createPdf(pages) });
}

/** Lays out rows of cells 120 points apart. A cell that starts with `#` is bold. */
export function layOutRows(rows: string[][], top: number, rowHeight = 20): PdfText[] {
  return rows.flatMap((cells, rowIndex) =>
    cells.map((cell, columnIndex) => ({
      text: cell.replace(/^#/, ""),
      isBold: cell.startsWith("#"),
      x: 50 + columnIndex * 120,
      y: top + rowIndex * rowHeight,
    })),
  );
}

/** Returns the products that `contents` adds below the starters, as `name: size price, size price`. */
export async function parseSection(contents: PdfContent[], heading = "Specials") {
  const { categories } = await parsePages([
    ...layOutCategory(STARTERS, 50, 100),
    { text: heading, x: 50, y: 270, size: 16, isBold: true },
    ...contents,
  ]);
  const items = categories.flatMap((category) => category.items).slice(STARTERS.items.length);
  return items.map(({ name, portion, price, variants, flagged }) => {
    const prices = variants.length > 0 ? variants : [{ name: portion, price }];
    const priceText = prices.map((variant) => `${variant.name} ${variant.price}`.trim()).join(", ");
    return `${name}: ${flagged ? "flagged" : priceText}`;
  });
}

export function parseRows(...rows: string[][]) {
  return parseSection(layOutRows(rows, 300));
}
