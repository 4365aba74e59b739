import { menuApi } from "@cloche/domain";
import { screen, waitFor } from "@testing-library/react-native";
import { findAlert } from "@/presentation/test/alert.support";
import { startLoopbackSite } from "../../dev/testing/loopback-site";
import { createErrorResponse, interceptMatching } from "./test/fake-network";
import { launchApp } from "./test/launch-app";
import { pressControls, pressText, typeText } from "./test/screen-steps";
import { createTestVenue } from "./test/test-venue";

const PAGES = {
  "/contact": "<h1>Contact</h1><p>Open daily from 11.30 to 22.00.</p>",
  "/": '<h1>Welcome</h1><a href="/food-menu">Menu</a>',
  "/food-menu": `<html lang="en"><title>Menu</title><nav><a href="/drinks">Drinks</a></nav><h2>Mains</h2>
    <div><h3>Risotto</h3>€14</div><div><h3>Pizza</h3>€11</div><div><h3>Steak</h3>€24</div><div><h3>Catch of the day</h3></div>`,
  "/drinks": `<html lang="fr"><title>Carte</title><h2>Vins</h2>
    <div><h3>Merlot</h3>CHF 8</div><div><h3>Pinot noir</h3>CHF 9</div>`,
};

let site, venue, app;

beforeAll(async () => {
  site = await startLoopbackSite(PAGES);
});
afterAll(() => site.close());
beforeEach(async () => {
  venue = await createTestVenue();
});

async function submitLink(path) {
  await typeText("Link to your menu", site.url + path);
  await pressText("Read menu");
}

async function readLinkFromHome(path) {
  app = await launchApp(venue.logins.owner);
  await pressText("Import from link");
  await submitLink(path);
}

async function runMenuAction(label) {
  await pressControls("Actions for Dinner");
  await pressText(label);
}

async function confirmReview(countText) {
  await pressText(`Import ${countText}`);
  return waitForImportedMenu(countText);
}

async function waitForImportedMenu(countText) {
  await screen.findByText(`Imported ${countText}`);
  const { menus } = await venue.owner.callEndpoint(menuApi.listMenus);
  expect(menus).toHaveLength(1);
  return venue.getSnapshot(menus[0].id);
}

test("Acceptance check 12: a page without a menu shows No menu found and writes nothing", async () => {
  const { revision } = await venue.getVenue();
  await readLinkFromHome("/contact");
  expect(await screen.findByText("No menu found at this link")).toBeOnTheScreen();
  expect(await venue.owner.callEndpoint(menuApi.listMenus)).toEqual({ menus: [] });
  expect(await venue.getVenue()).toMatchObject({ revision });
});

test("one tap follows a home page's link to its menu", async () => {
  await readLinkFromHome("/");
  await pressText("Food menu");
  expect(await screen.findByDisplayValue("Risotto")).toBeOnTheScreen();
});

test("the ticked products are written with the user's edits", async () => {
  await readLinkFromHome("/food-menu");
  await typeText("Name of Pizza", "Margherita");
  await typeText("Price of Pizza", "9,50");
  await pressControls("Steak");
  expect((await confirmReview("3 items")).products).toMatchObject([
    { names: { en: "Risotto" }, price: "14.00" },
    { names: { en: "Margherita" }, price: "9.50" },
    { names: { en: "Catch of the day" }, price: "0.00", flagged: true },
  ]);
});

test("a name wraps, and takes no line break", async () => {
  await readLinkFromHome("/food-menu");
  await typeText("Name of Pizza", "Pizza\nMargherita");
  expect(screen.getByDisplayValue("Pizza Margherita").props).toMatchObject({
    multiline: true,
    value: "Pizza Margherita",
  });
});

test("leaving the review asks before it discards a typed menu name", async () => {
  await readLinkFromHome("/food-menu");
  await typeText("Menu name", "Lunch");
  await pressControls("Back");
  expect((await findAlert()).title).toBe("Discard your changes?");
});

test("an ambiguous price is asked about and not sent", async () => {
  await readLinkFromHome("/food-menu");
  await typeText("Price of Pizza", "9.500");
  await pressText("Import 4 items");
  await screen.findByText("Type 9500 or 9.5");
  await typeText("Price of Pizza", "9.5");
  expect((await confirmReview("4 items")).products[1].price).toBe("9.50");
});

describe("a flagged price", () => {
  /** Opens the review with `unparsedPrice` as the text of the flagged product's price. */
  async function reviewFlaggedPrice(unparsedPrice) {
    app = await launchApp(venue.logins.owner);
    const addPriceText = async (_request, send) => {
      const response = await send();
      const draft = JSON.parse(response.data);
      Object.assign(draft.categories[0].items.at(-1), { unparsedPrice });
      return { ...response, data: JSON.stringify(draft) };
    };
    app.network.intercept(interceptMatching("POST /import", addPriceText, 1));
    await pressText("Import from link");
    await submitLink("/food-menu");
  }

  test.each([
    ["6.50", { price: "6.50", variants: [] }],
    [
      "Half 6.50 / 500 g 12.00",
      {
        variants: [
          { names: { en: "Half" }, price: "6.50" },
          { names: { en: "500 g" }, price: "12.00" },
        ],
      },
    ],
  ])("that reads %s is accepted with one tap", async (unparsedPrice, expected) => {
    await reviewFlaggedPrice(unparsedPrice);
    await pressText("Accept");
    const { products } = await confirmReview("4 items");
    expect(products.at(-1)).toMatchObject({ ...expected, flagged: false });
  });

  test("that is not a number cannot be accepted", async () => {
    await reviewFlaggedPrice("tbc");
    await screen.findByText(/Couldn't read “tbc”/);
    expect(screen.queryByText("Accept")).toBeNull();
  });
});

test("the review points out another currency", async () => {
  await readLinkFromHome("/drinks");
  expect(await screen.findByText(/prices are in CHF, and your venue uses EUR/)).toBeOnTheScreen();
});

test("products take the page's language and their category's alcohol switch", async () => {
  await readLinkFromHome("/drinks");
  await pressText("Contains alcohol");
  expect((await confirmReview("2 items")).products[0]).toMatchObject({
    names: { fr: "Merlot" },
    containsAlcohol: true,
  });
});

test("one tap adds another page of the site to the review", async () => {
  await readLinkFromHome("/food-menu");
  await screen.findByText("This site has other menu pages.");
  await pressText("Drinks");
  expect((await confirmReview("6 items")).categories).toHaveLength(2);
});

test("a product that the menu already has starts unticked", async () => {
  await venue.createMenuTree();
  app = await launchApp(venue.logins.owner);
  await runMenuAction("Import items");
  await submitLink("/food-menu");
  expect(await screen.findByLabelText("Risotto")).not.toBeChecked();
  expect(screen.getByLabelText("Pizza")).toBeChecked();
  expect(screen.getByText("1 likely duplicate starts unticked.")).toBeOnTheScreen();
});

test("a retry after a lost reply imports once", async () => {
  await readLinkFromHome("/drinks");
  const replaceResponseWith504 = (_request, send) => send().then(() => createErrorResponse(504));
  app.network.intercept(interceptMatching("POST /import/confirm", replaceResponseWith504, 1));
  await pressText("Import 2 items");
  await pressText("Finish the import");
  expect((await waitForImportedMenu("2 items")).products).toHaveLength(2);
});

test.each([
  [504, "closed, because the server may have written it", 0],
  [422, "open for corrections", 1],
])("after status %i, the review is %s", async (status, _state, expectedInputCount) => {
  await readLinkFromHome("/drinks");
  app.network.intercept(
    interceptMatching("POST /import/confirm", () => createErrorResponse(status)),
  );
  await pressText("Import 2 items");
  await screen.findByText(/was interrupted|Try again/);
  expect(screen.queryAllByDisplayValue("Merlot")).toHaveLength(expectedInputCount);
});

test("an exported CSV file, once edited, updates its product", async () => {
  const { product } = await venue.createMenuTree({ allergens: ["milk"], soldOut: true });
  app = await launchApp(venue.logins.owner);
  await runMenuAction("Export as CSV");
  await waitFor(() => expect(app.documents.sharedFiles).toHaveLength(1));
  await app.fileStorage.writeText(
    "edited.csv",
    app.documents.sharedFiles[0].content.replace("10.00", "12.50"),
  );
  app.documents.pickedDocuments.push({
    uri: app.fileStorage.getUri("edited.csv"),
    mimeType: "text/csv",
  });

  await runMenuAction("Import items");
  await pressText("Choose a PDF or CSV file");

  expect(await screen.findByLabelText("Price: from €10.00 to €12.50")).toBeOnTheScreen();
  expect((await confirmReview("1 item")).products).toEqual([{ ...product, price: "12.50" }]);
});
