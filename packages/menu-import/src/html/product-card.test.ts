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
    ["a thousands point", "$12.500", { price: "12500.00" }],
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

  it("is not a surcharge in its description", () => {
    const product = parseCard("<h3>Chowder</h3><p>In a bread bowl $2.50</p><div>$9</div>");
    expect(product).toMatchObject({ price: "9.00", description: "In a bread bowl $2.50" });
  });
});

describe("a product's photo", () => {
  it.each([
    ["the lazily loaded source", '<img src="data:image/gif;base64,AAAA" data-src="full.jpg">'],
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

  it("is never a URL other than HTTP or HTTPS", () => {
    expect(
      parseCard('<img src="file:///photo.jpg"><h3>Chowder</h3><div>$9</div>')?.imageUrl,
    ).toBeNull();
  });
});

it("removes decoration and allergen codes from a name", () => {
  expect(parseCard("<h3>🔥 Chowder (a, g)<sup>1</sup> –</h3><div>$9</div>")?.name).toBe("Chowder");
});
