import { IMPORT_LIMITS } from "@cloche/domain";
import { describe, expect, it } from "vitest";
import { parseMenu } from "../parse-menu";
import { summarizeDraft } from "../test/summarize-draft";

const CARDS = `<h2>Soups</h2><div><img src="tomato.jpg"><h3>Tomato</h3>$6</div><div><h3>Onion</h3>$7</div><div><h3>Fish</h3>$9</div>`;
const STORY = `<h1>Harbour</h1><h2>Our story</h2><p>${"We opened by the sea and stayed there. ".repeat(40)}</p>`;
const EXPECTED_LINES = ["Soups: Tomato 6.00", "Soups: Onion 7.00", "Soups: Fish 9.00"];

function parsePage(html: string, options = {}) {
  return parseMenu({ bytes: Buffer.from(html), url: "https://www.example.com/", ...options });
}

function renderJsonLd(...items: object[]) {
  const hasMenuItem = items.map((item) => ({ "@type": "MenuItem", ...item }));
  const hasMenu = {
    "@type": "Menu",
    hasMenuSection: { "@type": "MenuSection", name: "Soups", hasMenuItem },
  };
  return `<script type="application/ld+json">${JSON.stringify({ "@graph": [{ "@type": "Restaurant", hasMenu }] })}</script>`;
}

describe("structured data", () => {
  it("is read from JSON-LD", async () => {
    const offers = [
      { name: "Cup", price: 4, priceCurrency: "CAD" },
      { name: "Bowl", price: "6.5" },
    ];
    expect(
      await parsePage(
        renderJsonLd({ name: "Leek &amp; potato", image: { url: "/leek.jpg" }, offers }),
      ),
    ).toMatchObject({
      currency: "CAD",
      categories: [
        {
          name: "Soups",
          items: [
            {
              name: "Leek & potato",
              imageUrl: "https://www.example.com/leek.jpg",
              variants: [
                { name: "Cup", price: "4.00" },
                { name: "Bowl", price: "6.50" },
              ],
            },
          ],
        },
      ],
    });
  });

  it("is completed from the markup when it lists a selection", async () => {
    expect(
      summarizeDraft(
        await parsePage(renderJsonLd({ name: "Onion", offers: { price: 7 } }) + CARDS),
      ),
    ).toEqual(EXPECTED_LINES);
  });

  it("takes missing photos from the markup", async () => {
    const draft = await parsePage(
      renderJsonLd({ name: "Tomato" }, { name: "Onion" }, { name: "Fish" }) + CARDS,
    );
    expect(draft.categories[0]?.items[0]?.imageUrl).toBe("https://www.example.com/tomato.jpg");
  });

  it("is matched to the markup despite a product number", async () => {
    const draft = await parsePage(
      renderJsonLd({ name: "1. Tomato" }, { name: "2. Onion" }, { name: "3. Fish" }) + CARDS,
    );
    expect(draft.categories[0]?.items[0]?.price).toBe("6.00");
  });

  it("is matched to the markup despite an appended quantity", async () => {
    const names = ["Tomato (400g)", "Onion (400g)", "Fish (350g)"];
    const draft = await parsePage(
      renderJsonLd(...names.map((name) => ({ name, offers: { price: 6 } }))) + CARDS,
    );
    expect(draft.categories[0]?.items[0]?.imageUrl).toBe("https://www.example.com/tomato.jpg");
  });

  it("takes a subcategory from the markup even if its first name differs there", async () => {
    const names = ["Tomato", "Onion", "Fish", "Gazpacho from Seville", "Cucumber"];
    const data = renderJsonLd(...names.map((name) => ({ name, offers: { price: 6 } })));
    const markup = `${CARDS}<h2>Chilled</h2><div><h3>Gazpacho</h3>$6</div><div><h3>Cucumber</h3>$6</div>`;
    expect(summarizeDraft(await parsePage(data + markup))).toContain("Chilled: Cucumber 6.00");
  });

  it("gives way to the markup when it has no prices", async () => {
    const data = renderJsonLd({ name: "Tomate" }, { name: "Oignon" }, { name: "Poisson" });
    expect(summarizeDraft(await parsePage(data + CARDS))).toEqual(EXPECTED_LINES);
  });

  it("gives way to a different price that the page shows", async () => {
    const data = renderJsonLd({ name: "Onion", offers: { price: 6.5 } });
    expect(summarizeDraft(await parsePage(data + CARDS))).toEqual(EXPECTED_LINES);
  });

  it("is combined across scripts without repeats", async () => {
    const tomato = { name: "Tomato", offers: { price: 6 } };
    const html =
      renderJsonLd(tomato) +
      renderJsonLd(tomato, { name: "Onion", offers: { price: 7 } }).replace("ld+", "");
    expect(summarizeDraft(await parsePage(html))).toEqual(EXPECTED_LINES.slice(0, 2));
  });

  it("is ignored when it is malformed", async () => {
    expect(
      summarizeDraft(
        await parsePage(`<script type="application/ld+json">{"@type":</script>${CARDS}`),
      ),
    ).toEqual(EXPECTED_LINES);
  });

  it("is read despite a line break in a string", async () => {
    const html = renderJsonLd({ name: "Tomato", description: "with\nbasil", offers: { price: 6 } });
    expect(summarizeDraft(await parsePage(html.replace("\\n", "\n")))).toEqual([
      "Soups: Tomato 6.00",
    ]);
  });

  it("is read from microdata", async () => {
    const html = `<div itemscope itemtype="https://schema.org/MenuSection"><meta itemprop="name" content="Soups">
      <p itemprop="hasMenuItem" itemscope itemtype="https://schema.org/MenuItem"><b itemprop="name">Tomato</b>
      <span itemprop="offers" itemscope><meta itemprop="price" content="6"></span></p></div>`;
    expect(summarizeDraft(await parsePage(html))).toEqual(["Soups: Tomato 6.00"]);
  });
});

it.each([
  ["R$ ", "BRL"],
  ["Rs. ", "INR"],
  ["CHF ", "CHF"],
])("reads the currency of prices that start with %j", async (symbol, currency) => {
  expect(await parsePage(CARDS.replaceAll("$", symbol))).toMatchObject({ currency });
});

it("does not take the calories beside each price for a name", async () => {
  const prices = `<div class="pr">410 ₺<small>≈ 600 kcal</small></div><div class="pr">600 ₺<small>≈ 740 kcal</small></div><div class="pr">790 ₺<small>≈ 880 kcal</small></div>`;
  const names = ["Döner Dürüm", "Gobit Döner", "Somun Döner", "Döner Burger"];
  const rows = names.map((name) => `<div class="nm">${name}</div>${prices}`);
  const draft = await parsePage(`<h2>Döner</h2><div>${rows.join("")}</div>`);
  expect(draft.categories[0]?.items.map(({ name }) => name)).toEqual(names);
});

it("reads a price by weight in an unknown currency", async () => {
  const prices = { Soup: "6KM", Salad: "9KM", Chicken: "15KM", Lamb: "35KM / Kg", Fish: "75KM/kg" };
  const cards = Object.entries(prices).map(
    ([name, price]) => `<div><h3>${name}</h3>${price}</div>`,
  );
  const draft = await parsePage(cards.join(""));
  expect(draft.categories[0]?.items.map(({ price }) => Number(price))).toEqual([6, 9, 15, 35, 75]);
});

it("recognises a short menu in Hindi", async () => {
  const rows = ["पनीर टिक्का ₹250", "दाल मखनी ₹180", "मसाला चाय ₹40"].map(
    (row) => `<li>${row}</li>`,
  );
  const draft = await parsePage(`<meta charset="utf-8"><ul>${rows.join("")}</ul>`);
  expect(draft.categories[0]?.items).toHaveLength(3);
});

it("reads a thousands point in a menu without cents", async () => {
  const draft = await parsePage(CARDS.replace(/\$(\d)/g, "Rp $1.500"));
  expect(summarizeDraft(draft)[0]).toBe("Soups: Tomato 6500.00");
});

describe("a shared currency symbol", () => {
  it.each([
    ["the venue's currency", "", { venueCurrency: "NZD" }, "NZD"],
    ["the site's domain", "", { url: "https://example.ca/" }, "CAD"],
    ["the page's language", '<html lang="en-AU">', {}, "AUD"],
  ])("is settled by %s", async (_hint, html, options, currency) => {
    expect(await parsePage(html + CARDS, options)).toMatchObject({ currency });
  });
});

it("suggests the site's other menu pages and PDFs only", async () => {
  const links = `<a href="/">Menu</a><a href="/drinks#top">Drinks</a><a href="/contact">Contact</a>
    <a href="https://cdn.example.net/wine-list.pdf">Download</a><a href="https://example.org/menu">Order</a>`;
  const { suggestedUrls } = await parsePage(`<nav>${links}</nav>${CARDS}`);
  expect(suggestedUrls).toEqual([
    "https://www.example.com/drinks",
    "https://cdn.example.net/wine-list.pdf",
  ]);
});

it("suggests the page that an empty one redirects to", async () => {
  await expect(
    parsePage('<meta http-equiv="refresh" content="0; url=/en/">'),
  ).rejects.toMatchObject({
    failure: { suggestedUrls: ["https://www.example.com/en/"] },
  });
});

it("reads a link to a CSV file with a query as CSV", async () => {
  const draft = await parsePage("Category,Name,Price\nSoups,Tomato,6", {
    url: "https://example.com/menu.csv?dl=1",
  });
  expect(summarizeDraft(draft)).toEqual(["Soups: Tomato 6.00"]);
});

it("suggests the further pages of a long list", async () => {
  const { suggestedUrls } = await parsePage(
    `${CARDS}<a href="page/1/">1</a><a href="page/2/">2</a>`,
  );
  expect(suggestedUrls).toEqual(["https://www.example.com/page/2/"]);
});

it.each([
  [
    "opening hours",
    "<h1>Pizza place</h1><p>Monday 11.30 - 22.00<p>Friday 11.30 - 23.00<p>Sunday 12.00 - 21.00",
    "no_items",
  ],
  [
    "closing times",
    "<h1>Pizza place</h1><table><tr><td>Monday<td>22.00<tr><td>Friday<td>23.00<tr><td>Sunday<td>21.30",
    "no_items",
  ],
  [
    "a news feed",
    `<rss>${["Pizza", "Burger", "Curry"].map((name) => `<item>${name} night $9</item>`).join("")}</rss>`,
    "no_items",
  ],
  [
    "the ingredients of a recipe",
    `<script type="application/ld+json">{"@type":"Recipe"}</script>${["Tomatoes", "Onions", "Eggs", "Lemons", "Potatoes"].map((name, index) => `<li><span>${9 - index}</span> <b>${name}</b>`).join("")}${"<p>Stir well.".repeat(20)}`,
    "no_items",
  ],
  [
    "subscription plans",
    "<div><h3>Basic</h3>$9</div><div><h3>Team</h3>$29</div><div><h3>Enterprise</h3>$99</div>",
    "no_items",
  ],
  [
    "delivery fees",
    "<h1>Menu</h1><p>Old town 2,50 €<p>Harbour 3,50 €<p>Airport 6,00 €",
    "no_items",
  ],
  [
    "an empty application shell",
    '<div id="root"></div><script src="app.js"></script>',
    "script_rendered",
  ],
  ["a blog that mentions a few dishes", `<title>Blog | Harbour</title>${CARDS}`, "no_items"],
  [
    "an article that mentions a few dishes",
    `<script type="application/ld+json">{"@type":"BlogPosting"}</script>${STORY}${CARDS}`,
    "no_items",
  ],
  [
    "a home page with a few dishes and a link to its menu",
    `${STORY}${CARDS}<a href="/menu">Menu</a>`,
    "no_items",
  ],
  ["a post with dishes in its sidebar", `${STORY}<aside>${CARDS}</aside>`, "no_items"],
  [
    "the page numbers of a pictured menu",
    `<h1>Grill menu</h1>${[1, 2, 3, 4, 5, 6].map((number) => `<p>Page ${number} / 6`).join("")}`,
    "no_items",
  ],
  [
    "a directory of venues",
    ["Burger Bar", "Pizza Yard", "Beer Hall"]
      .map((name, index) => `<div><h3>${name}</h3><p>${index + 2} miles away</p>$4.50</div>`)
      .join(""),
    "no_items",
  ],
  [
    "buttons that search for a cuisine",
    `<h1>Food</h1>${"Pizza Burger Sushi Curry Tacos Salad Ramen Pasta".replace(/\w+/g, "<button>$&</button>")}`,
    "no_items",
  ],
  ["deep nesting", "<div>".repeat(IMPORT_LIMITS.nestingDepth + 1), "too_large"],
  ["an oversized page", " ".repeat(IMPORT_LIMITS.htmlBytes + 1), "too_large"],
])("refuses %s", async (_kind, html, reason) => {
  await expect(parsePage(html)).rejects.toMatchObject({ failure: { reason } });
});
