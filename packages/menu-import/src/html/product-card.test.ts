import { describe, expect, it } from "vitest";
import { parsePage, renderMenu } from "../test/render-menu";

/** Parses `card` as the first of several products. */
function parseCard(card: string) {
  const otherCards = renderMenu(
    "<li><h3>NAME</h3><p>DESCRIPTION</p><div>$PRICE</div></li>",
    "PRODUCTS",
  );
  const [category] = parsePage(`<h2>Food</h2><ul><li>${card}</li>${otherCards}</ul>`).categories;
  expect(category?.items).toHaveLength(7);
  return category?.items[0];
}

describe("a product's price", () => {
  it.each([
    [
      "sizes",
      "Small $9 / Large $14",
      {
        price: "9.00",
        variants: [
          { name: "Small", price: "9.00" },
          { name: "Large", price: "14.00" },
        ],
      },
    ],
    ["one size", "16 oz $9", { price: "9.00", portion: "16 oz", variants: [] }],
    ["a struck-out price", "<del>$12</del> $9", { price: "9.00", variants: [] }],
    [
      "a price struck out by its style",
      '<span style="text-decoration: line-through">$12</span> $9',
      { price: "9.00", variants: [] },
    ],
    ["no currency symbol, unlike the others", "9", { price: "9.00" }],
    ["a surcharge before it", "With bread for $1 more! $9", { price: "9.00", variants: [] }],
    ["allergen numbers before it", "<span>3,11</span> $9", { price: "9.00", variants: [] }],
    ["a thousands comma", "$12,500", { price: "12500.00" }],
    ["three digits after the menu's decimal point", "$12.500", { price: "0.00", flagged: true }],
    ["a euro sign before the cents", "9€50", { price: "9.50" }],
    ["a space before the cents", "9, 50 €", { price: "9.50" }],
    ["cents in their own element", '$9<span class="price-cents">50</span>', { price: "9.50" }],
    ["a long dash for no cents", "179,—", { price: "179.00" }],
    [
      "a range and one currency symbol",
      "9 - 12 €",
      { variants: [{ price: "9.00" }, { price: "12.00" }] },
    ],
    ["a saving before it", "<i>Save $2</i> $9", { price: "9.00", variants: [] }],
    [
      "a higher price in another style before it",
      '<span class="a">$12</span> $9',
      { price: "9.00", variants: [] },
    ],
    [
      "a higher price nested after it",
      '$9 <span class="a">$12</span>',
      { price: "9.00", variants: [] },
    ],
    [
      "a higher price in a like element after it",
      '<span class="a">$9</span> <span class="b">$12</span>',
      { variants: [{ price: "9.00" }, { price: "12.00" }] },
    ],
    [
      "sizes without the currency symbol",
      "cup 4 / bowl 6",
      { variants: [{ name: "cup" }, { name: "bowl" }] },
    ],
    ["a former price before it", "Was $12 now $9", { price: "9.00", variants: [] }],
    ["a cent sign", "50¢", { price: "0.50" }],
    ["a thousands space", "12 990,-", { price: "12990.00" }],
    [
      "thousands spaces and one currency symbol",
      "3 680 / 2 780 $",
      { variants: [{ price: "3680.00" }, { price: "2780.00" }] },
    ],
    ["a market price", "Market price", { price: null, marketPrice: true, flagged: false }],
    ["an unparseable amount", "$9.5.0", { price: "0.00", flagged: true }],
  ])("is read with %s", (_kind, text, expected) => {
    expect(parseCard(`<h3>Chowder</h3><div>${text}</div>`)).toMatchObject({
      name: "Chowder",
      ...expected,
    });
  });

  it("is read in pence in a menu priced in pounds", () => {
    const html = renderMenu("<div><h3>NAME</h3>£PRICE</div>").replace("£6.50", "50p");
    expect(parsePage(html).categories[0]?.items[0]?.price).toBe("0.50");
  });

  it("is flagged if every product has a higher price before it", () => {
    const html = renderMenu(
      '<div><h3>NAME</h3><span class="a">$UNITS.90</span> <span>$PRICE</span></div>',
    );
    expect(parsePage(html).categories[0]?.items[0]?.flagged).toBe(true);
  });

  it("is the sale price if every product has a regular price before it", () => {
    const html = renderMenu(
      '<div><h3>NAME</h3><p class="regular-price">$UNITS.90</p><p class="sale-price">$PRICE</p></div>',
    );
    expect(parsePage(html).categories[0]?.items[0]?.price).toBe("6.50");
  });

  it("is the first of two columns that every product has", () => {
    const html = renderMenu("<tr><td>NAME<td>$UNITS.90<td>$PRICE", "<table>PRODUCTS</table>");
    expect(parsePage(html).categories[0]?.items[0]?.price).toBe("6.90");
  });

  it("does not include the prices that open the next card", () => {
    const html = renderMenu("<div><span>$PRICE / $40</span><h3>NAME</h3><p>$PRICE / $40</p></div>");
    expect(parsePage(html).categories[0]?.items[0]?.variants).toMatchObject([
      { price: "6.50" },
      { price: "40.00" },
    ]);
  });

  it("is not a surcharge in its description", () => {
    const product = parseCard("<h3>Chowder</h3><p>In a bread bowl $2.50</p><div>$9</div>");
    expect(product).toMatchObject({ price: "9.00", description: "In a bread bowl $2.50" });
  });
});

describe("a product's photo", () => {
  it.each([
    ["the lazily loaded source", '<img src="data:image/gif;base64,AAAA" data-src="full.jpg">'],
    ["the source that replaces a placeholder file", '<img src="wait.jpg" data-x-src="full.jpg">'],
    [
      "the image after an allergen symbol",
      '<img class="allergen" src="egg.png"><img src="full.jpg">',
    ],
    [
      "the source of a picture",
      '<picture><source srcset="full.jpg"><img src="blank.gif"></picture>',
    ],
    ["the JPEG file after a sticker", '<img src="new.png"><img src="full.jpg">'],
    ["the file that a text links to", '<a href="full.jpg">View</a>'],
    [
      "the lazy source that is no placeholder",
      '<img data-a-src="loader.jpg" data-b-src="full.jpg">',
    ],
    ["a CSS background", `<div style="background-image: url('full.jpg')"></div>`],
    ["a lazily loaded background", '<div data-setbg="full.jpg"></div>'],
    ["the image after an icon", '<img src="chilli.png" width="16"><img src="full.jpg">'],
  ])("is %s", (_kind, html) => {
    expect(parseCard(`${html}<h3>Chowder</h3><div>$9</div>`)?.imageUrl).toBe(
      "https://example.com/menu/full.jpg",
    );
  });

  it.each([
    ["srcset", '<img src="s.jpg" srcset="full.jpg 1200w, s.jpg 300w">'],
    ["a link around it", '<a href="full.jpg"><img src="s.jpg"></a>'],
  ])("has its large rendition from %s", (_source, html) => {
    expect(parseCard(`${html}<h3>Chowder</h3><div>$9</div>`)?.largeImageUrl).toBe(
      "https://example.com/menu/full.jpg",
    );
  });

  it.each([
    ["kept if it is a JPEG file", "soup.jpg", "https://example.com/menu/soup.jpg"],
    ["dropped if it may be an icon", "vegan.png", null],
  ])("that every product shares is %s", (_title, source, expected) => {
    const html = renderMenu(`<div><img src="${source}"><h3>NAME</h3>$PRICE</div>`).repeat(2);
    expect(parsePage(html).categories[0]?.items[0]?.imageUrl).toBe(expected);
  });

  it("is the one after its description, where no element holds the product", () => {
    const html = renderMenu('<h3>NAME $PRICE</h3><p>DESCRIPTION</p><p><img src="PRICE.jpg"></p>');
    expect(parsePage(html).categories[0]?.items[1]?.imageUrl).toBe(
      "https://example.com/menu/4.00.jpg",
    );
  });

  it("is the one in a wrapper that only this product has", () => {
    const html = renderMenu("<div><h3>NAME</h3>$PRICE</div>").replace(
      /<div><h3>.*?<\/div>/,
      '<figure><img src="full.jpg">$&</figure>',
    );
    expect(parsePage(html).categories[0]?.items[0]?.imageUrl).toBe(
      "https://example.com/menu/full.jpg",
    );
  });

  it("is not the one below its category's heading", () => {
    const html = renderMenu(
      "<div><h3>NAME</h3>$PRICE</div>",
      '<h2>TITLE</h2><img src="banner.jpg">PRODUCTS',
    );
    expect(parsePage(html).categories[0]?.items[0]?.imageUrl).toBeNull();
  });

  it("is not a symbol that follows several names", () => {
    const html = ["Tomato", "Onion", "Fish"].map(
      (name) => `<div><h3>${name}</h3><p><img src="celery.png"></p>$6</div>`,
    );
    expect(parsePage(html.join("")).categories[0]?.items[0]?.imageUrl).toBeNull();
  });

  it("is never a URL other than HTTP or HTTPS", () => {
    expect(
      parseCard('<img src="file:///photo.jpg"><h3>Chowder</h3><div>$9</div>')?.imageUrl,
    ).toBeNull();
  });
});

it("removes decoration and allergen codes from a name", () => {
  expect(parseCard("<h3>🔥 Chowder (a, g)<sup>1</sup> –</h3><div>$9</div>")?.name).toBe("Chowder");
});

it.each(["a,c,7", "GF V", "(GF/V)", "[V]"])("removes the codes %j after a name", (codes) => {
  expect(parseCard(`<h3>Chowder ${codes}</h3><div>$9</div>`)?.name).toBe("Chowder");
});

it.each(["B-52", "Lemonade – diet", "Catfish - grilled or fried"])(
  "keeps the whole name %j",
  (name) => {
    expect(parseCard(`<h3>${name}</h3><div>$9</div>`)?.name).toBe(name);
  },
);

it("joins a name that a word processor split into spans", () => {
  const name = "<b><span>Clam </span><span>chowder</span></b>";
  expect(parseCard(`<h3>${name}</h3><div>$9</div>`)?.name).toBe("Clam chowder");
});

it("takes the first size from the end of a name", () => {
  expect(parseCard("<h3>Chowder cup $4 bowl $6</h3>")).toMatchObject({
    name: "Chowder",
    variants: [
      { name: "cup", price: "4.00" },
      { name: "bowl", price: "6.00" },
    ],
  });
});

it("keeps a name that is also a currency code", () => {
  expect(parseCard('<h3 class="name">RON</h3><div>7.50</div>')?.name).toBe("RON");
});
