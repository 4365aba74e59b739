import { categoryApi } from "@cloche/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import DraggableFlatList from "react-native-draggable-flatlist";
import { saveProduct, selectProductById } from "@/application/products";
import { refreshSnapshot } from "@/application/sync";
import * as productBadges from "@/presentation/screens/menu-editor/product-badges";
import { findAlert, pressAlertButton } from "@/presentation/test/alert.support";
import { createErrorResponse, interceptMatching } from "./test/fake-network";
import { launchApp } from "./test/launch-app";
import { pressControls, pressText, typeText, waitUntilRemoved } from "./test/screen-steps";
import { createTestVenue } from "./test/test-venue";

let venue, menu, mains, risotto, app;

/** Mains holds Risotto and Steak; Desserts holds Tart. */
async function seedMenu(tartFields = {}) {
  venue = await createTestVenue();
  ({ menu, category: mains, product: risotto } = await venue.createMenuTree());
  await venue.createProduct(mains.id, { names: { en: "Steak" }, price: "24.50" });
  const desserts = await venue.createCategory(menu.id, { names: { en: "Desserts" } });
  await venue.createProduct(desserts.id, { names: { en: "Tart" }, price: "7.00", ...tartFields });
}

async function openEditor() {
  app = await launchApp(venue.logins.owner);
  await pressControls("Dinner");
  await screen.findByText("Risotto");
}

async function readServerProducts() {
  await app.waitUntilSynced();
  const { products } = await venue.getSnapshot(menu.id);
  return Object.fromEntries(products.map((product) => [product.names.en, product]));
}

/** Returns a line such as "Mains: Risotto, Steak" for each category. */
async function readServerOutline() {
  await app.waitUntilSynced();
  const { categories, products } = await venue.getSnapshot(menu.id);
  return categories.map(({ id, names }) => {
    const children = products.filter(({ categoryId }) => categoryId === id);
    return `${names.en}: ${children.map((product) => product.names.en).join(", ")}`;
  });
}

/** Jest cannot run the gesture, so this sends the event that ends it. */
function dropRow(from, to) {
  const { data, onDragEnd } = screen.UNSAFE_getByType(DraggableFlatList).props;
  act(() => onDragEnd({ from, to, data: data.toSpliced(from, 1).toSpliced(to, 0, data[from]) }));
}

test("Acceptance check 1: adding a second product on the free plan opens the paywall", async () => {
  venue = await createTestVenue({ plan: "free" });
  ({ menu } = await venue.createMenuTree());
  await openEditor();

  await pressControls("Add item");

  expect(await screen.findByText("Add more items with Premium")).toBeOnTheScreen();
  expect(await readServerOutline()).toEqual(["Mains: Risotto"]);
});

test("Acceptance check 9: a category renamed offline reaches a second device", async () => {
  await seedMenu();
  const secondDevice = await launchApp(venue.logins.manager);
  await pressControls("Dinner");
  await openEditor();
  app.goOffline();

  await pressControls("Actions for Mains", "Rename or schedule");
  await typeText("Name", "From the grill");
  await pressControls("Save");
  await screen.findByLabelText("Actions for From the grill");
  expect(screen.getByText("Offline – changes will sync")).toBeOnTheScreen();
  expect(secondDevice.screen.getByLabelText("Actions for Mains")).toBeTruthy();
  app.goOnline();

  expect(await secondDevice.screen.findByLabelText("Actions for From the grill")).toBeTruthy();
  await waitUntilRemoved("Offline – changes will sync");
});

test("flagged products are confirmed together, without their placeholder price", async () => {
  await seedMenu({ price: "0", flagged: true });
  await openEditor();

  await pressControls(
    "To review",
    "Select",
    "Select all",
    "Edit selected",
    "Confirm without a price",
  );

  await waitUntilRemoved("To review");
  expect((await readServerProducts()).Tart).toMatchObject({ flagged: false, price: null });
});

test("a selection marked sold out is offered to the same names in another menu", async () => {
  await seedMenu();
  const lunch = await venue.createMenuTree({ names: { en: "Steak" } }, { name: "Lunch" });
  await openEditor();

  await pressControls("Select", "Select all", "Edit selected", "Mark sold out");
  await pressAlertButton("Apply there too");

  await app.waitUntil((state) => selectProductById(state, lunch.product.id).soldOut);
  await app.waitUntilSynced();
  expect((await venue.getSnapshot(lunch.menu.id)).products[0].soldOut).toBe(true);
});

describe("the Menu editor", () => {
  beforeEach(async () => {
    await seedMenu();
    await openEditor();
  });

  test("finds a product inside a collapsed category", async () => {
    await pressControls("Collapse all");
    await waitUntilRemoved("Steak");

    await typeText("Search this menu", "ste");

    await screen.findByText("Steak");
    expect(screen.queryAllByText("Risotto").length).toBe(0);
  });

  test("searches unsent names", async () => {
    app.goOffline();
    await typeText("Search this menu", "ste");
    await waitUntilRemoved("Risotto");

    await act(() => app.dispatch(saveProduct(risotto.id, { names: { en: "Stew" } })));

    expect(screen.getByText("Stew")).toBeOnTheScreen();
  });

  test("opens a product's form again after it was closed", async () => {
    await pressText("Steak");
    await pressControls("Back");

    await pressText("Steak");

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Steak");
  });

  test("moves a dropped product into another category", async () => {
    dropRow(1, 4);

    expect(await readServerOutline()).toEqual(["Mains: Steak", "Desserts: Tart, Risotto"]);
  });

  test("moves a dropped category with its products", async () => {
    dropRow(3, 0);

    expect(await readServerOutline()).toEqual(["Desserts: Tart", "Mains: Risotto, Steak"]);
  });

  test("moves a product through a screen reader's action", async () => {
    fireEvent(screen.getByText("Steak"), "accessibilityAction", {
      nativeEvent: { actionName: "moveUp" },
    });

    expect(await readServerOutline()).toEqual(["Mains: Steak, Risotto", "Desserts: Tart"]);
  });

  test("duplicates a product directly after its source", async () => {
    await pressControls("Actions for Risotto", "Duplicate");

    expect(await readServerOutline()).toContain("Mains: Risotto, Risotto, Steak");
  });

  test("says what goes with a category before deleting it", async () => {
    await pressControls("Actions for Mains", "Delete");
    expect((await findAlert()).message).toContain("its 2 items");
    await pressAlertButton("Delete");

    expect(await readServerOutline()).toEqual(["Desserts: Tart"]);
  });

  test("marks a whole category as alcohol", async () => {
    await pressControls(
      "Actions for Mains",
      "Select its items",
      "Edit selected",
      "Mark as alcohol",
    );

    expect(await readServerProducts()).toMatchObject({
      Risotto: { containsAlcohol: true },
      Steak: { containsAlcohol: true },
      Tart: { containsAlcohol: false },
    });
  });

  test("moves a selection in menu order, whatever order it was selected in", async () => {
    await pressControls("Select");
    await pressText("Steak");
    await pressText("Risotto");

    await pressControls("Edit selected", "Move to a category");
    fireEvent.press(screen.getAllByLabelText("Desserts").at(-1));

    expect(await readServerOutline()).toEqual(["Mains: ", "Desserts: Tart, Risotto, Steak"]);
  });

  test("saves the prices that the percentage preview showed", async () => {
    await pressControls(
      "Select",
      "All of Mains",
      "Edit selected",
      "Change prices by a percentage",
      "Lower",
    );
    await typeText("Percentage", "7,5");
    await screen.findByText("€22.66");

    await pressControls("Change 2 prices");

    expect(await readServerProducts()).toMatchObject({
      Risotto: { price: "9.25" },
      Steak: { price: "22.66" },
      Tart: { price: "7.00" },
    });
  });

  test("re-renders one row for one edit among 2,000 products", async () => {
    const snapshot = await venue.getSnapshot(menu.id);
    for (let position = snapshot.products.length; position < 2000; position++) {
      snapshot.products.push({
        ...risotto,
        id: randomUUID(),
        names: { en: `Dish ${position}` },
        position,
      });
    }
    const response = { status: 200, data: JSON.stringify(snapshot) };
    app.network.intercept(interceptMatching(`GET /menus/${menu.id}`, async () => response));
    await app.dispatch(refreshSnapshot());
    await screen.findByText("1,999 items");
    const renderBadges = jest.spyOn(productBadges, "listProductBadges");

    // The edit is displayed synchronously, so no clock tick can re-render the other rows.
    act(() => void app.dispatch(saveProduct(risotto.id, { price: "11.00" })));

    expect(screen.getByText("€11.00")).toBeOnTheScreen();
    expect(renderBadges.mock.calls.map(([{ id }]) => id)).toEqual([risotto.id]);
    await app.waitUntilSynced();
  });

  test("lists a refused product under Couldn't sync, with the reason and typed values", async () => {
    app.goOffline();
    await app.dispatch(
      saveProduct(randomUUID(), { categoryId: mains.id, names: { en: "Hake" }, price: "19.00" }),
    );
    await venue.owner.callEndpoint(categoryApi.deleteCategory, { params: { id: mains.id } });
    app.goOnline();

    await pressText("Couldn't sync 1 change");

    expect(await screen.findByText("Save item “Hake”")).toBeOnTheScreen();
    expect(screen.getByText("Someone deleted this in the meantime.")).toBeOnTheScreen();
    expect(screen.getByText("19.00")).toBeOnTheScreen();
  });

  test("sends a refused change again on Retry", async () => {
    app.network.intercept(
      interceptMatching("POST /products", () => createErrorResponse(403, "forbidden"), 1),
    );
    await pressControls("Actions for Steak", "Hide from guests");

    await pressText("Couldn't sync 1 change");
    await pressControls("Retry");

    await screen.findByText("Nothing left to fix");
    expect((await readServerProducts()).Steak.hidden).toBe(true);
  });
});
