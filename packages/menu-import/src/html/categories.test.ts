import { describe, expect, it } from "vitest";
import { EXPECTED_CATEGORIES, parsePage, renderMenu } from "../test/render-menu";
import { summarizeDraft } from "../test/summarize-draft";

function getCategoryNames(html: string) {
  return parsePage(html).categories.map(({ name }) => name);
}

describe("categories", () => {
  const renderProducts = (attributes: string, ...names: string[]) =>
    names.map((name) => `<div ${attributes}><b>${name}</b> $3</div>`).join("");
  const expectedLines = [
    "Warm: Coffee 3.00",
    "Warm: Tea 3.00",
    "Chilled: Cola 3.00",
    "Chilled: Juice 3.00",
  ];

  it("come from the tabs that show them", () => {
    const html = `<nav><a href="#a">Warm</a><a href="#b">Chilled</a></nav>
      <div id="a">${renderProducts("", "Coffee", "Tea")}</div><div id="b">${renderProducts("", "Cola", "Juice")}</div>`;
    expect(summarizeDraft(parsePage(html))).toEqual(expectedLines);
  });

  it.each([
    [
      "an event handler",
      `<div onclick="show(event, 'b')">Chilled</div><div onclick="show(event, 'a')">Warm</div>`,
    ],
    [
      "an option's value",
      '<select><option value="tab-b">Chilled<option value="tab-a">Warm</select>',
    ],
    ["part of an ID", '<button data-tab="b">Chilled</button><button data-tab="a">Warm</button>'],
  ])("come from tabs that name their panel by %s", (_kind, tabs) => {
    const html = `<nav>${tabs}</nav>
      <div id="tab-a">${renderProducts("", "Coffee", "Tea")}</div><div id="tab-b">${renderProducts("", "Cola", "Juice")}</div>`;
    expect(summarizeDraft(parsePage(html))).toEqual(expectedLines);
  });

  it("come from the labels of the radio buttons that show them", () => {
    const html = `<label for="b">Chilled</label><label for="a">Warm</label>
      <input type="radio" id="a"><div>${renderProducts("", "Coffee", "Tea")}</div>
      <input type="radio" id="b"><div>${renderProducts("", "Cola", "Juice")}</div>`;
    expect(summarizeDraft(parsePage(html))).toEqual(expectedLines);
  });

  it("come from an unmarked style that opens each of them", () => {
    const html = renderMenu("<div><h3>NAME</h3>$PRICE</div>", '<p class="a">TITLE</p>PRODUCTS');
    expect(getCategoryNames(html)).toEqual(["To begin", "From the grill"]);
  });

  it.each([
    ["says that it is a set menu", "Three courses", "20.00"],
    ["costs far more than any dish", "Harbour feast", "65.00"],
  ])("keep a price from their dishes if the heading %s", (_kind, title, price) => {
    const html = `${renderMenu("<div><h3>NAME</h3>$PRICE</div>")}<h2>${title} $${price}</h2><div><div><h3>Oysters</h3></div><div><h3>Turbot</h3></div></div>`;
    expect(parsePage(html).categories.at(-1)?.items).toMatchObject([
      { name: title, price },
      { name: "Oysters", flagged: true },
      { name: "Turbot", flagged: true },
    ]);
  });

  it("come from a row of labels before as many panels", () => {
    const html = `<h1>Welcome</h1><ul><li>Hot drinks<li>Chilled</ul>
      <div>${renderProducts("", "Coffee", "Tea")}</div><div>${renderProducts("", "Cola", "Juice")}</div>`;
    expect(getCategoryNames(html)).toEqual(["Hot drinks", "Chilled"]);
  });

  it("come from the lines without a price in an unstyled list", () => {
    const html = renderMenu("<p>NAME $PRICE</p>", "<p>TITLE</p>PRODUCTS")
      .replace("begin", "Begin")
      .replace("grill", "Grill");
    expect(getCategoryNames(html)).toEqual(["To Begin", "From the Grill"]);
  });

  it("come from an unmarked label on each product if the page has no headings", () => {
    const products = ["Coffee", "Brownie", "Tea", "Cake"].map(
      (name, index) =>
        `<div><small>${index % 2 ? "Baked" : "Drinks"}</small><h3>${name}</h3>$3</div>`,
    );
    expect(getCategoryNames(products.join(""))).toEqual(["Drinks", "Baked"]);
  });

  it("give their price to a plain list of dishes", () => {
    const html = `${renderMenu("<div><h3>NAME</h3>$PRICE</div>")}<h2>Soups $5</h2><p>Minestrone<p>Gazpacho<p>Borscht`;
    expect(summarizeDraft(parsePage(html)).at(-1)).toBe("Soups: Borscht 5.00");
  });

  it("come from filter buttons over one list", () => {
    const products = ["Coffee", "Cola", "Tea", "Juice"].map((name, index) =>
      renderProducts(`data-category="c${index % 2}"`, name),
    );
    const html = `<button data-filter="c0">Warm</button><button data-filter="c1">Chilled</button><div>${products.join("")}</div>`;
    expect(summarizeDraft(parsePage(html))).toEqual(expectedLines);
  });

  it("come from the values that a filter without buttons selects by", () => {
    const html =
      renderProducts('data-category="Warm"', "Coffee", "Tea") +
      renderProducts('data-category="Chilled"', "Cola", "Juice");
    expect(summarizeDraft(parsePage(html))).toEqual(expectedLines);
  });

  it("do not give a plain number to the dishes of a menu without prices", () => {
    const dishes = ["Beef", "Lamb", "Fish", "Tofu"].map(
      (name) => `<li>${name} curry<li>${name} pie`,
    );
    const html = `<h2>Mains</h2><p>Served at Market Street 24</p><ul>${dishes.join("")}</ul>`;
    expect(parsePage(html).categories[0]?.items[0]?.flagged).toBe(true);
  });

  it("are read once from a page that holds its menu twice", () => {
    const menu = renderMenu("<div><h3>NAME</h3>$PRICE</div>");
    const html = `<div class="desktop">${menu}</div><div class="mobile">${menu}</div>`;
    expect(getCategoryNames(html)).toEqual(["To begin", "From the grill"]);
  });

  it("combine the details of a grid view and a list view", () => {
    const grid = renderMenu('<div><img src="PRICE.jpg"><h3>NAME</h3>$PRICE</div>');
    const list = renderMenu("<div><h3>NAME</h3><p>DESCRIPTION</p>$PRICE</div>");
    expect(parsePage(grid + list).categories).toMatchObject(EXPECTED_CATEGORIES);
  });

  it("keep products of one name and price whose descriptions differ", () => {
    const html = renderMenu(
      "<div><h3>NAME</h3><p>with rice</p>$PRICE</div><div><h3>NAME</h3><p>with fries</p>$PRICE</div>",
    );
    expect(summarizeDraft(parsePage(html))).toHaveLength(12);
  });

  it("leave out an overview of all the others", () => {
    const product = "<div><h3>NAME</h3>$PRICE</div>";
    const html = `<h2>All</h2><div>${renderMenu(product, "PRODUCTS")}</div>${renderMenu(product)}`;
    expect(getCategoryNames(html)).toEqual(["To begin", "From the grill"]);
  });

  it("are all kept from two menus that differ in a price", () => {
    const menu = renderMenu("<div><h3>NAME</h3>$PRICE</div>");
    const html = `<div>${menu}</div><div>${menu.replace("6.50", "7.50")}</div>`;
    expect(getCategoryNames(html)).toHaveLength(4);
  });

  it("give a price in their introduction to every product", () => {
    const sides = ["Fries", "Rice", "Slaw"].map((name) => `<div><h3>${name}</h3></div>`).join("");
    const html = `<section><h2>Sides</h2><p>Choose one<br><b>$4</b></p><div>${sides}</div></section>
      <section>${renderMenu("<div><h3>NAME</h3>$PRICE</div>")}</section>`;
    expect(summarizeDraft(parsePage(html)).slice(0, 3)).toEqual([
      "Sides: Fries 4.00",
      "Sides: Rice 4.00",
      "Sides: Slaw 4.00",
    ]);
  });

  it("give their price to products without one", () => {
    const html = `${renderMenu("<div><h3>NAME</h3>$PRICE</div>")}<h2>Sides $4</h2><div><div><h3>Fries</h3></div><div><h3>Rice</h3></div></div>`;
    expect(summarizeDraft(parsePage(html)).slice(-2)).toEqual([
      "Sides: Fries 4.00",
      "Sides: Rice 4.00",
    ]);
  });

  it("are not named after a subtitle that they all share", () => {
    const titles = ["Warm", "Chilled", "Frozen"];
    const sections = titles.map(
      (title) =>
        `<h2>${title}</h2><h3>Our selection</h3><div>${renderProducts("", `${title} coffee`, `${title} tea`)}</div>`,
    );
    expect(getCategoryNames(sections.join(""))).toEqual(titles);
  });

  it("are not named after one of several filter links", () => {
    const links = ["All", "Drinks", "Cakes"].map((label) => `<a href="?${label}">${label}</a>`);
    const html = `<h2>Counter</h2><div class="title">${links.join("")}</div><div>${renderProducts("", "Coffee", "Tea", "Brownie")}</div>`;
    expect(getCategoryNames(html)).toEqual(["Counter"]);
  });

  it("take the text in the style of another heading over a caption", () => {
    const html = renderMenu(
      "<tr><td>NAME<td>$PRICE",
      "<table><tr><th>TITLE PRODUCTS</table>",
    ).replace("</table><table>", "</table><table><caption>Please note</caption>");
    expect(getCategoryNames(html)).toEqual(["To begin", "From the grill"]);
  });

  it("are not named after plain text beside their heading", () => {
    const html = renderMenu(
      "<div><h3>NAME</h3>$PRICE</div>",
      '<div class="category-heading"><h2>TITLE</h2><span>3 choices</span></div><div>PRODUCTS</div>',
    );
    expect(getCategoryNames(html)).toEqual(["To begin", "From the grill"]);
  });

  it("come from a heading inside their first product's element", () => {
    const html = renderMenu(
      "<div><div><h4>NAME</h4>$PRICE</div></div>",
      "<h3>TITLE</h3>PRODUCTS",
    ).replace(/(<h3>.*?<\/h3>)<div>/g, "<div>$1");
    expect(getCategoryNames(html)).toEqual(["To begin", "From the grill"]);
  });

  it("come from a label on each product of one list", () => {
    const products = ["Coffee", "Cola", "Tea", "Juice"].map(
      (name, index) =>
        `<div><p class="product-category">${index % 2 ? "Chilled" : "Warm"}</p><h3>${name}</h3>$3</div>`,
    );
    expect(summarizeDraft(parsePage(products.join("")))).toEqual(expectedLines);
  });

  it("are not named after the column title below their heading", () => {
    const html = renderMenu(
      "<tr><td>NAME<td>$PRICE",
      "<table><tr><th>Choice<th>300 g PRODUCTS</table>",
    );
    expect(getCategoryNames(`<h2>Kitchen</h2>${html}`)[0]).toBe("Kitchen");
  });

  it("keep a name whose first word ends with a hyphen", () => {
    const html = `<h2>Heiß- und Kaltgetränke</h2>${renderProducts("", "Kaffee", "Tee", "Cola")}`;
    expect(getCategoryNames(html)).toEqual(["Heiß- und Kaltgetränke"]);
  });

  it("leave out the part of their heading that the link to them lacks", () => {
    const html = `<a href="#a">Warm</a><div id="a"><h2>Warm <i>Freshly Brewed</i></h2>${renderProducts("", "Coffee", "Tea")}</div>`;
    expect(getCategoryNames(html)).toEqual(["Warm"]);
  });

  it("are not named after text in a style that follows most products", () => {
    const wines = [..."ABCDEFGH"].map(
      (letter) => `<div><h3>Merlot ${letter}</h3>$30</div><h2 class="a">Valley ${letter}</h2>`,
    );
    expect(getCategoryNames(`<h2>Red</h2>${wines.join("")}`)).toEqual(["Red"]);
  });

  it("do not give their price to one unpriced dish among priced ones", () => {
    const html = renderMenu(
      "<div><h3>NAME</h3>$PRICE</div>",
      "<h2>TITLE from $4</h2><div>PRODUCTS</div>",
    ).replace("$9.00", "");
    expect(parsePage(html).categories[0]?.items.at(-1)).toMatchObject({
      name: "Calamari",
      flagged: true,
    });
  });

  it("come from letter-spaced headings", () => {
    const titles = ["m o r n i n g s", "e v e n i n g s"];
    const sections = titles.map(
      (title, index) =>
        `<h4>${title}</h4>${renderProducts("", `Coffee ${"AB"[index]}`, `Tea ${"AB"[index]}`)}`,
    );
    expect(getCategoryNames(`<h3>Our drinks</h3>${sections.join("")}`)).toEqual(titles);
  });
});
