import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { MenuImportError } from "../menu-import-error";
import { EXPECTED_CATEGORIES, parsePage, renderMenu } from "../test/render-menu";
import { summarizeDraft } from "../test/summarize-draft";

describe("layouts", () => {
  it.each([
    [
      "cards",
      "<div><h3>NAME</h3><p>DESCRIPTION</p><span>$PRICE</span><button>Add to cart</button></div>",
    ],
    ["unstyled cards", "<div><p>NAME</p><p>DESCRIPTION</p><p>PRICE €</p></div>"],
    ["cards with the price first", "<div><span>£PRICE</span><h3>NAME</h3><p>DESCRIPTION</p></div>"],
    [
      "cards that repeat the price",
      "<div><h3>NAME</h3><p>DESCRIPTION</p><b>$PRICE</b><button>$PRICE</button></div>",
    ],
    [
      "prices in fragments",
      "<div><h3>NAME</h3><p>DESCRIPTION</p><div><span>$</span>UNITS<sup>CENTS</sup></div></div>",
    ],
    ["plain numbers", "<h3>NAME NUMBER</h3><p>DESCRIPTION</p>"],
    [
      "a definition list",
      "<dt>NAME</dt><dd>DESCRIPTION</dd><dd>$PRICE</dd>",
      "<h2>TITLE</h2><dl>PRODUCTS</dl>",
    ],
    [
      "a table",
      "<tr><td>NAME<td>DESCRIPTION<td>PRICE",
      "<table><tr><th colspan=3>TITLE PRODUCTS</table>",
    ],
    ["dot leaders", "<p>NAME ........ $PRICE</p><p>DESCRIPTION</p>", "<p><b>TITLE</b></p>PRODUCTS"],
    ["preformatted text", "NAME $PRICE\nDESCRIPTION\n", "<h2>TITLE</h2><pre>PRODUCTS</pre>"],
    ["line breaks", "<b>NAME</b> $PRICE<br>DESCRIPTION<br>"],
    ["blank lines between unstyled products", "NAME<br>DESCRIPTION $PRICE<br><br>"],
    ["unstyled paragraphs", "<p>NAME</p><p>$PRICE</p><p>DESCRIPTION</p>"],
    [
      "prices before names, without cards",
      "<dd class=p>$PRICE</dd><dt>NAME</dt><dd>DESCRIPTION</dd>",
    ],
    [
      "photos and prices before names, without cards",
      '<img src="PRICE.jpg"><div>$PRICE</div><h3>NAME</h3><p>DESCRIPTION</p>',
    ],
    ["prices in card footers", "<div><h3>NAME</h3><p>DESCRIPTION</p><footer>$PRICE</footer></div>"],
    [
      "prices on order buttons",
      "<div><h3>NAME</h3><p>DESCRIPTION</p><button>Add to cart - $PRICE</button></div>",
    ],
    ["plain numbers before a diet mark", "<p><b>NAME</b> NUMBER (GF)<br>DESCRIPTION</p>"],
    ["plain numbers before a qualifier", "<h3>NAME NUMBER each</h3><p>DESCRIPTION</p>"],
    [
      "headings that are pictures",
      "<div><h3>NAME</h3><p>DESCRIPTION</p>$PRICE</div>",
      '<h2><img src="heading.png" alt="TITLE"></h2><div>PRODUCTS</div>',
    ],
    [
      "headings with a product count",
      "<div><h3>NAME</h3><p>DESCRIPTION</p>$PRICE</div>",
      "<button>TITLE <span>3 items</span></button><div>PRODUCTS</div>",
    ],
    [
      "an unknown currency after the amount",
      '<div><h3>NAME</h3><p>DESCRIPTION</p><p class="price">PRICE KM</p></div>',
    ],
    [
      "an unknown currency before the amount",
      '<div><h3>NAME</h3><p>DESCRIPTION</p><p class="price">QPRICE</p></div>',
    ],
    ["the last dot of a leader before the price", "<p><b>NAME</b> .PRICE<br>DESCRIPTION</p>"],
    ["an unknown currency in unmarked text", "<p><b>NAME</b> PRICE kn<br>DESCRIPTION</p>"],
    [
      "headings in the style of the names",
      "<p><b>NAME</b> $PRICE<br>DESCRIPTION</p>",
      "<p><b>TITLE</b></p>PRODUCTS",
    ],
    [
      "headings and names at one heading level",
      "<h2>NAME</h2><p>DESCRIPTION</p><p>$PRICE</p>",
      "<h2>TITLE</h2>PRODUCTS",
    ],
    [
      "headings that only their font size marks",
      "<div><h4>NAME</h4><p>DESCRIPTION</p>$PRICE</div>",
      '<p style="font-size: 30px">TITLE</p><p>Homemade</p><div>PRODUCTS</div>',
    ],
    [
      "descriptions in headings with a small font",
      '<h3>NAME $PRICE</h3><h3><span class="text" style="font-size: 14px">DESCRIPTION</span></h3>',
    ],
    [
      "headings with a count in brackets",
      "<div><h3>NAME</h3><p>DESCRIPTION</p>$PRICE</div>",
      "<h2>TITLE (3)</h2><div>PRODUCTS</div>",
    ],
    [
      "headings with a translation",
      "<div><h3>NAME</h3><p>DESCRIPTION</p>$PRICE</div>",
      '<h2><span class="a">TITLE</span><span class="b">Essen</span></h2><div>PRODUCTS</div>',
    ],
    [
      "headings above opening hours",
      "<div><h4>NAME</h4><p>DESCRIPTION</p>$PRICE</div>",
      "<h2>TITLE</h2><h3>Daily 11:30</h3><div>PRODUCTS</div>",
    ],
    [
      "cards with a rating",
      "<div><p>Rated <b>5.00</b> out of 5 by guests</p><h3>NAME</h3><p>DESCRIPTION</p>$PRICE</div>",
    ],
    [
      "headings that only their role marks",
      "<div><h4>NAME</h4><p>DESCRIPTION</p>$PRICE</div>",
      '<div role="heading">TITLE</div><p>Our dishes</p><div>PRODUCTS</div>',
    ],
    [
      "names that only a test attribute marks",
      '<div><p>LOT UNITS A</p><div data-testid="item-name">NAME</div><i>DESCRIPTION</i> $PRICE</div>',
    ],
    [
      "names whose class ends with a hash",
      '<div><p>LOT UNITS A</p><div class="Card_title__x7Yz2">NAME</div><i>DESCRIPTION</i> $PRICE</div>',
    ],
    [
      "unstyled names after an energy value",
      "<div><span>UNITS0 kcal</span><div>NAME</div><p>DESCRIPTION</p>$PRICE</div>",
    ],
    ["one line for each product", "<p>NAME – DESCRIPTION $PRICE</p>"],
  ])("reads %s", (_layout, productTemplate, categoryTemplate?: string) => {
    expect(parsePage(renderMenu(productTemplate, categoryTemplate)).categories).toMatchObject(
      EXPECTED_CATEGORIES,
    );
  });

  it("pairs a column of names with a column of prices", () => {
    const draft = parsePage(
      "<h2>Sides</h2><div>Fries<br>Rice<br>Slaw</div><div>$4<br>$3<br>$5</div>",
    );
    expect(summarizeDraft(draft)).toEqual([
      "Sides: Fries 4.00",
      "Sides: Rice 3.00",
      "Sides: Slaw 5.00",
    ]);
  });

  it("does not read product numbers as prices", () => {
    const rows = ["Margherita", "Marinara", "Diavola"].map(
      (name, index) => `<tr><td>${index + 1}<td>${name}<td>9,50`,
    );
    expect(summarizeDraft(parsePage(`<h2>Pizza</h2><table>${rows.join("")}</table>`))).toContain(
      "Pizza: Marinara 9.50",
    );
  });

  it.each([
    ["product numbers with gaps", ["10", "12", "15", "20", "24", "31"]],
    ["ratings", ["4.8", "4.6", "3.9", "4.7", "4.2", "4.9"]],
    ["order quantities", ["1", "1", "1", "1", "1", "1"]],
  ])("does not read %s as plain prices", (_kind, numbers) => {
    const html = renderMenu(
      "<div><span>OTHER</span><h3>NAME</h3><p>DESCRIPTION</p><div>NUMBER</div></div>",
    );
    const remainingNumbers = [...numbers];
    expect(
      parsePage(html.replaceAll("OTHER", () => remainingNumbers.shift()!)).categories,
    ).toMatchObject(EXPECTED_CATEGORIES);
  });

  it("reads a section that drops the currency symbol", () => {
    const wines = ["Rioja", "Soave", "Douro"].map(
      (name) => `<li><h4>${name}</h4><span><b>8</b><b>32</b></span></li>`,
    );
    const html = `${renderMenu("<div><h3>NAME</h3>$PRICE</div>")}<h2>Wine</h2><ul>${wines.join("")}</ul>`;
    expect(parsePage(html).categories[2]?.items[0]?.variants).toMatchObject([
      { price: "8.00" },
      { price: "32.00" },
    ]);
  });

  it("reads cards whose classes hold each product's ID", () => {
    let id = 200;
    const html = renderMenu(
      '<div class="post-ID"><p class="post-ID">NAME</p><span class="post-ID">$PRICE</span></div>',
    ).replace(/<div class.*?<\/div>/g, (card) => card.replaceAll("ID", String(id++)));
    expect(summarizeDraft(parsePage(html))).toHaveLength(6);
  });

  it("finds a name before many details", () => {
    const details = [..."abcdefghi"]
      .map((name) => `<p class="${name}">${name}, PRICE%</p>`)
      .join("");
    const html = renderMenu(`<div><h3>NAME</h3>${details}<b>$PRICE</b></div>`);
    expect(summarizeDraft(parsePage(html))[0]).toBe("To begin: Tomato soup 6.50");
  });

  it("learns a size that repeatedly follows a known one", () => {
    const html = renderMenu("<div><ul><li>Small $PRICE<li>Bucket $40</ul><h3>NAME</h3></div>");
    expect(parsePage(html).categories[0]?.items[0]).toMatchObject({
      name: "Tomato soup",
      variants: [{ name: "Small" }, { name: "Bucket" }],
    });
  });

  it("learns a list of sizes that the products repeat", () => {
    const html = renderMenu("<div><p>NAME</p><ul><li>Snack $PRICE<li>Bucket $40</ul></div>");
    expect(parsePage(html).categories[0]?.items[0]).toMatchObject({
      name: "Tomato soup",
      variants: [
        { name: "Snack", price: "6.50" },
        { name: "Bucket", price: "40.00" },
      ],
    });
  });

  it("keeps a lowercase name whose classes differ from the others", () => {
    const html = renderMenu('<h5 class="name">NAME <span>€PRICE</span></h5>').replace(
      'class="name">Garlic',
      'class="name vegan">garlic',
    );
    expect(summarizeDraft(parsePage(html))).toContain("To begin: garlic bread 4.00");
  });

  it.each(['lang="XX"', 'data-lang-panel="XX"', 'class="lang-XX"'])(
    "reads only the page's language among siblings marked %s",
    (attribute) => {
      const renderPanel = (language: string, prefix: string) =>
        `<div ${attribute.replace("XX", language)}>${renderMenu(`<div><h3>${prefix}NAME</h3><p>DESCRIPTION</p>$PRICE</div>`)}</div>`;
      const html = `<html lang="en-GB">${renderPanel("de", "Deutsch ")}${renderPanel("en", "")}`;
      expect(parsePage(html).categories).toMatchObject(EXPECTED_CATEGORIES);
    },
  );

  it.each([
    [
      "a shopping cart",
      '<div class="mini-cart"><div><h3>Cheese pizza</h3>$12</div><div><h3>Cola</h3>$3</div>Total: $15</div>',
    ],
    ["opening hours", "<dl><dt>Monday<dd>22.00<dt>Tue – Fri<dd>23.00<dt>Sunday<dd>21.30</dl>"],
    ["statistics", "<h2>About</h2><dl><dt>Years<dd>15<dt>Chefs<dd>4<dt>Guests<dd>1200</dl>"],
    ["a row that prices an addition", "<div><h3>Add bacon</h3>$2</div>"],
    [
      "a price in a sentence",
      "<h3>Is there cake?</h3><p>Yes, a whole one costs $30 if you order it two days ahead of your visit.</p>",
    ],
  ])("leaves out %s", (_kind, html) => {
    const menu = renderMenu("<div><h3>NAME</h3><p>DESCRIPTION</p>$PRICE</div>");
    expect(parsePage(menu + html).categories).toMatchObject(EXPECTED_CATEGORIES);
  });

  it("does not read the counts in category links as prices", () => {
    const links = [..."9472583916"].map(
      (count, index) =>
        `<a href="/${index}">Pizza ${"ABCDEFGHIJ"[index]} <span>${count}</span></a>`,
    );
    const html = `<aside>${links.join("")}</aside>${renderMenu("<div><h3>NAME</h3><p>DESCRIPTION</p>$PRICE</div>")}`;
    expect(parsePage(html).categories).toMatchObject(EXPECTED_CATEGORIES);
  });

  it("does not read a column of weights as prices", () => {
    const html = renderMenu(
      "<tr><td>NAME<td>UNITS50<td>NUMBER",
      "<h2>TITLE</h2><table><tr><th>Dish<th>Weight<th>Price PRODUCTS</table>",
    );
    expect(parsePage(html).categories[0]?.items[0]).toMatchObject({ price: "6.50", variants: [] });
  });

  it("does not take a section's heading for the name of its only product", () => {
    const html = `<h2>This week</h2><h4>Fish pie</h4><p>$14</p>${renderMenu("<h3>NAME</h3><p>$PRICE</p>")}`;
    expect(summarizeDraft(parsePage(html))[0]).toBe("This week: Fish pie 14.00");
  });

  it("splits a line at its dash if the other lines have a description there", () => {
    const html = renderMenu("<p>NAME – DESCRIPTION $PRICE</p>").replace(
      "with basil and croutons",
      "Fresh basil",
    );
    expect(parsePage(html).categories[0]?.items[0]?.description).toBe("Fresh basil");
  });

  it("reads unstyled names and descriptions without prices", () => {
    const names = ["Beef", "Lamb", "Fish", "Tofu"].flatMap((name) => [
      `${name} curry`,
      `${name} pie`,
    ]);
    const html = names.map((name) => `<p>${name}</p><p>with rice, peas, gravy</p>`).join("");
    expect(parsePage(html).categories[0]?.items.map(({ name }) => name)).toEqual(names);
  });

  it("reads a name that is only a quantity", () => {
    const html = renderMenu('<div><p class="title">NAME</p><p>DESCRIPTION</p>$PRICE</div>').replace(
      "Calamari",
      "20 pieces",
    );
    expect(summarizeDraft(parsePage(html))).toContain("To begin: 20 pieces 9.00");
  });

  it.each([
    ["a number with decimals", "fried, with 18.21 bitters"],
    ["the first of two volumes", "with a dip, 125 / 250 ml"],
    ["a serving count", "fried in a pan (for 2)"],
    ["an extra charge", "Fried. Extra dip: 1.50"],
    ["a delivery charge", "fried, with a $2 delivery charge"],
  ])("does not read %s as the price of a product without one", (_kind, description) => {
    const menu = renderMenu("<h3>NAME <i>NUMBER</i></h3><p>DESCRIPTION</p>", "PRODUCTS");
    const [category] = parsePage(`${menu}<h3>Squid</h3><p>${description}</p>${menu}`).categories;
    expect(category?.items[6]).toMatchObject({ name: "Squid", flagged: true });
  });

  it("gives the price that ends a list of unpriced dishes to its last dish", () => {
    const html = renderMenu('<li><span class="name">NAME</span> <span>$PRICE</span></li>').replace(
      /<span>\$(?:6.50|4.00)<\/span>/g,
      "",
    );
    expect(summarizeDraft(parsePage(html))).toContain("To begin: Calamari 9.00");
  });

  it("keeps a priced list that precedes a category without prices", () => {
    const html = `${renderMenu('<li><span class="name">NAME</span> $PRICE</li>')}
      <h2>Sides</h2><p>Fries $3<p>Rice $2<p>Slaw $4
      <h2>Cakes</h2><div><li><span class="name">Brownie</span></li></div>`;
    expect(summarizeDraft(parsePage(html))).toContain("Sides: Slaw 4.00");
  });

  it("keeps the products of a menu that prices only half of them", () => {
    const html = renderMenu("<div><h3>NAME</h3>$PRICE</div><div><h3>NAME buffet</h3></div>");
    expect(summarizeDraft(parsePage(html))).toContain("To begin: Garlic bread buffet 0.00");
  });

  it("flags every product of a menu without prices", () => {
    const names = ["Beef", "Lamb", "Fish", "Tofu"].flatMap((name) => [
      `${name} curry`,
      `${name} noodles`,
    ]);
    const [category] = parsePage(`<h2>Mains</h2><ul><li>${names.join("<li>")}</ul>`).categories;
    expect(category?.items).toMatchObject(
      names.map((name) => ({ name, price: "0.00", flagged: true })),
    );
  });
});

it("returns a menu or a MenuImportError for any markup", () => {
  const fragments = [
    "<div>",
    "</div>",
    "<h2>",
    "</h2>",
    "<li>",
    "<br>",
    "<b>",
    "<td>",
    "<img src=a.jpg>",
    "Soup ",
    "Large ",
    "$",
    "9,50 ",
    "12 ",
    "/",
    "MP",
    "\0",
    "…",
  ];
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...fragments), { maxLength: 120, size: "max" }),
      (parts) => {
        try {
          expect(parsePage(parts.join("")).categories).not.toEqual([]);
        } catch (error) {
          expect(error).toBeInstanceOf(MenuImportError);
        }
      },
    ),
    { seed: 7, numRuns: 300 },
  );
});
