import { mkdirSync, rmSync } from "node:fs";
import path from "node:path";
import { getNextServiceDayStart, tableApi } from "@cloche/domain";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";
import { selectMenus } from "@/application/menus";
import { startSession } from "@/application/session";
import * as countText from "@/presentation/text/count.text";
import { findAlert, pressAlertButton } from "@/presentation/test/alert.support";
import { FAKE_TOKEN, FakeAccounts } from "../../dev/mobile/fakes/fake-accounts";
import { createErrorResponse, interceptMatching } from "./test/fake-network";
import { launchApp } from "./test/launch-app";
import {
  createFirstProduct,
  openDrawerEntry,
  pressControls,
  pressText,
  typeText,
  waitUntilRemoved,
} from "./test/screen-steps";
import { createTestVenue } from "./test/test-venue";

jest.mock("expo-splash-screen");

let venue, app;

beforeEach(async () => {
  venue = await createTestVenue();
});

async function launchAs(role) {
  app = await launchApp(venue.logins[role]);
}

async function readServerMenu(menuId) {
  await app.waitUntilSynced();
  return venue.getSnapshot(menuId);
}

describe("Recovery", () => {
  test("an unreadable outbox replaces the splash screen with a retry", async () => {
    await venue.createMenuTree();
    await launchAs("owner");
    const outboxPath = path.join(app.directory, "outbox.json");
    rmSync(outboxPath, { force: true });
    mkdirSync(outboxPath);
    SplashScreen.hide.mockClear();

    await expect(app.restart()).rejects.toThrow("EISDIR");
    await screen.findByText("Couldn't open your saved changes");
    await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
    rmSync(outboxPath, { recursive: true });
    await pressControls("Try again");

    expect(await screen.findByText("Dinner")).toBeOnTheScreen();
    expect(app.reportedErrors.splice(0)).toHaveLength(1);
  });

  test("a rendering error is reported, and a retry returns to Home", async () => {
    const renderError = new Error("Render failed");
    await venue.createMenuTree();
    const spies = [
      jest.spyOn(console, "error").mockImplementation(() => {}),
      jest.spyOn(countText, "formatProductCount").mockImplementation(() => {
        throw renderError;
      }),
    ];

    await launchAs("owner");
    await screen.findByText("Couldn't show this screen");
    for (const spy of spies) spy.mockRestore();
    await pressControls("Try again");

    expect(await screen.findByText("Dinner")).toBeOnTheScreen();
    expect(app.reportedErrors.splice(0)).toContain(renderError);
  });
});

describe("Sign-in", () => {
  async function submitCredentials(email, password) {
    await typeText("E-mail", email);
    await typeText("Password", password);
    await pressControls("Sign in");
  }

  beforeEach(async () => {
    const user = { id: venue.logins.owner.userId, email: "chef@example.com", displayName: "Chef" };
    app = await launchApp(undefined, {
      services: { accounts: new FakeAccounts([{ user, venues: [] }]) },
    });
  });

  test("accepts a known address typed with capitals and a trailing space", async () => {
    await submitCredentials("Chef@Example.com ", "secret");

    await waitUntilRemoved("Welcome to Cloche");
    expect(await app.tokenStore.getToken()).toBe(FAKE_TOKEN);
  });

  test("reports refused credentials and keeps what was typed", async () => {
    await submitCredentials("nobody@example.com", "secret");

    await screen.findByText("The e-mail address or password is wrong.");
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("nobody@example.com");
  });

  test("shows each invalid field's error", async () => {
    await submitCredentials("chef", "");

    expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
    expect(screen.getByText("Enter your password")).toBeOnTheScreen();
  });
});

describe("Home", () => {
  test("leads a new venue from the empty state to its first product", async () => {
    await launchAs("owner");

    await createFirstProduct();

    expect(await readServerMenu(selectMenus(app.state)[0].id)).toMatchObject({
      menu: { name: "Brunch" },
      categories: [{ names: { en: "Eggs" } }],
      products: [{ names: { en: "Shakshuka" }, price: "9.50" }],
    });
  });

  test("ends the checklist at the first printed code", async () => {
    await venue.createMenuTree({}, { published: true });
    await launchAs("owner");

    expect(await screen.findByLabelText("3 of 4 steps done")).toBeOnTheScreen();
    expect(screen.getByLabelText("Print a table's QR code")).toBeEnabled();
  });

  test("shows the menus after a failed first load is retried", async () => {
    await venue.createMenu();
    app = await launchApp(undefined, { timing: { snapshotPollMs: 600_000 } });
    app.network.intercept(interceptMatching("GET /menus", () => createErrorResponse(500)));
    await app.dispatch(startSession(venue.logins.owner.token));
    const retryButton = await screen.findByLabelText("Try again");

    app.network.intercept();
    fireEvent.press(retryButton);

    expect(await screen.findByText("Dinner")).toBeOnTheScreen();
  });
});

describe("a menu", () => {
  test("is published from a sheet that counts undeclared and withheld products", async () => {
    const { menu, category } = await venue.createMenuTree();
    await venue.createProduct(category.id, { price: "0", flagged: true });
    await launchAs("owner");

    await pressControls("Actions for Dinner", "Publish");
    await screen.findByText("2 items with undeclared allergens");
    await screen.findByText("1 item withheld for review");
    await pressControls("Publish now");

    await screen.findByText("Published");
    expect((await readServerMenu(menu.id)).menu.published).toBe(true);
  });

  test("cannot be published offline", async () => {
    await venue.createMenu();
    await launchAs("owner");
    app.goOffline();

    await pressControls("Actions for Dinner", "Publish");

    await screen.findByText("Publishing needs a connection.");
    expect(screen.getByLabelText("Publish now")).toBeDisabled();
  });

  test("is unpublished after a confirmation", async () => {
    const menu = await venue.createMenu({ published: true });
    await launchAs("manager");

    await pressControls("Actions for Dinner", "Unpublish");
    await pressAlertButton("Unpublish");

    await screen.findByText("Draft");
    expect((await readServerMenu(menu.id)).menu.published).toBe(false);
  });

  test("sends only the settings that changed", async () => {
    await venue.createMenu();
    await launchAs("owner");

    await pressControls(
      "Actions for Dinner",
      "Menu settings",
      "Languages",
      "Arabic",
      "Done",
      "Unlisted",
      "Save",
    );
    await screen.findByText(/2 languages/);
    await app.waitUntilSynced();

    const { body } = app.network.requests.find(({ method }) => method === "PUT");
    expect(JSON.parse(body)).toEqual({ languages: ["en", "ar"], unlisted: true });
  });

  test("warns about an age check without alcohol", async () => {
    await venue.createMenuTree();
    await launchAs("owner");

    await pressControls("Actions for Dinner", "Menu settings", "Age check");

    expect(await screen.findByText(/^No item is marked as alcohol/)).toBeOnTheScreen();
  });

  test("keeps a typed name when the user declines to discard it", async () => {
    await launchAs("owner");
    await pressControls("Create menu");
    await typeText("Name", "Brunch");

    await pressControls("Back");
    await pressAlertButton("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Brunch");
  });

  test("is duplicated with its products, as a draft", async () => {
    await venue.createMenuTree({}, { published: true });
    await launchAs("owner");

    await pressControls("Actions for Dinner", "Duplicate");

    await screen.findByText("Dinner (copy)");
    expect(await readServerMenu(selectMenus(app.state)[1].id)).toMatchObject({
      menu: { published: false },
      products: [{ names: { en: "Risotto" } }],
    });
  });

  test("moves above another menu", async () => {
    await venue.createMenu();
    const drinks = await venue.createMenu({ name: "Drinks" });
    await launchAs("owner");

    await pressControls("Reorder", "Move Drinks up");

    expect((await readServerMenu(drinks.id)).menu.position).toBe(0);
  });

  test("hands its tables to the chosen menu when it is deleted", async () => {
    const dinner = await venue.createMenu();
    const drinks = await venue.createMenu({ name: "Drinks" });
    const { code } = await venue.createTable(dinner.id);
    await launchAs("owner");

    await pressControls("Actions for Dinner", "Delete");
    await pressText("Not published yet");
    await pressControls("Delete menu");
    await screen.findByText("Menu deleted");
    await app.waitUntilSynced();

    const { tables } = await venue.owner.callEndpoint(tableApi.listTables);
    expect(tables).toMatchObject([{ code, menuId: drinks.id }]);
  });
});

describe("Availability", () => {
  test("is the Home of staff, without any way into the editors", async () => {
    await venue.createMenuTree();
    await launchAs("staff");

    await screen.findByLabelText("Risotto sold out");
    expect(screen.queryAllByLabelText(/^(New item|New menu|Dinner)$/).length).toBe(0);
  });

  test("says that a change is not sent until the server has it", async () => {
    const { menu } = await venue.createMenuTree();
    await launchAs("staff");
    app.goOffline();

    await pressControls("Risotto sold out");
    await screen.findByText("Not sent: guests still see this dish");
    app.goOnline();

    await waitUntilRemoved(/^Not sent/);
    const { products } = await venue.getSnapshot(menu.id);
    expect(products).toMatchObject([{ soldOut: true, soldOutUntil: null }]);
  });

  test("marks a product sold out until the next 04:00 in the venue's time zone", async () => {
    const { menu } = await venue.createMenuTree();
    await launchAs("owner");
    const earliestEnd = getNextServiceDayStart(new Date(), "Europe/Berlin");

    await openDrawerEntry("Availability");
    await pressControls("Back in stock at 04:00", "Risotto sold out");

    const latestEnd = getNextServiceDayStart(new Date(), "Europe/Berlin");
    const { products } = await readServerMenu(menu.id);
    expect([earliestEnd, latestEnd]).toContainEqual(new Date(products[0].soldOutUntil));
  });

  test("searches every menu, ignoring accents", async () => {
    await venue.createMenuTree();
    await venue.createMenuTree({ names: { en: "Crème brûlée" } }, { name: "Desserts" });
    await launchAs("staff");

    await typeText("Search all menus", "brulee");

    await waitUntilRemoved("Risotto");
    expect(screen.getByText("Crème brûlée")).toBeOnTheScreen();
  });

  test("offers a change to the product of the same name in another menu", async () => {
    await venue.createMenuTree();
    const { menu: lunch } = await venue.createMenuTree({}, { name: "Lunch" });
    await launchAs("staff");

    fireEvent.press((await screen.findAllByLabelText("Risotto sold out"))[0]);
    expect((await findAlert()).title).toContain("Lunch");
    await pressAlertButton("Apply there too");

    expect((await readServerMenu(lunch.id)).products).toMatchObject([{ soldOut: true }]);
  });
});
