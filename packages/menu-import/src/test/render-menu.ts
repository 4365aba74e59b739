import { parseHtmlMenu } from "../html/parse-html-menu";

const MENU = {
  "To begin": [
    ["Tomato soup", "with basil and croutons", "6.50"],
    ["Garlic bread", "baked to order, with parsley butter", "4.00"],
    ["Calamari", "fried, with lemon and aioli", "9.00"],
  ],
  "From the grill": [
    ["Rib-eye steak", "aged for 28 days, with fries", "27.00"],
    ["Half chicken", "marinated overnight in paprika", "16.50"],
    ["Sea bream", "served whole, with fennel", "21.00"],
  ],
};
export const EXPECTED_CATEGORIES = Object.entries(MENU).map(([name, products]) => ({
  name,
  items: products.map(([name, description, price]) => ({ name, description, price })),
}));

export function parsePage(html: string) {
  return parseHtmlMenu(Buffer.from(`<title>Menu</title>${html}`), {
    url: "https://example.com/menu/",
  });
}

export function renderMenu(
  productTemplate: string,
  categoryTemplate = "<h2>TITLE</h2><div>PRODUCTS</div>",
) {
  const renderProduct = ([name = "", description = "", price = ""]: string[]) =>
    productTemplate
      .replaceAll("NAME", name)
      .replace("DESCRIPTION", description)
      .replaceAll("PRICE", price)
      .replace("NUMBER", String(Number(price)))
      .replace("UNITS", price.slice(0, -3))
      .replace("CENTS", price.slice(-2));
  return Object.entries(MENU)
    .map(([title, products]) =>
      categoryTemplate
        .replace("TITLE", title)
        .replace("PRODUCTS", () => products.map(renderProduct).join("")),
    )
    .join("");
}
