import { getLocalTime, productApi } from "@cloche/domain";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { refreshSnapshot } from "@/application/sync";
import { findAlert, pressAlertButton } from "@/presentation/test/alert.support";
import { createErrorResponse } from "./test/fake-network";
import { launchApp } from "./test/launch-app";
import { getSamplePhotoPath } from "./test/node-photo-service";
import { pressControls, pressText, waitUntilRemoved } from "./test/screen-steps";
import { createTestVenue } from "./test/test-venue";

let venue, menu, product, app;

async function seedRisotto(productFields = {}, menuFields = {}) {
  venue = await createTestVenue();
  ({ menu, product } = await venue.createMenuTree(productFields, menuFields));
}

async function seedPhotos(count) {
  const { url } = await venue.owner.uploadImage(readFileSync(getSamplePhotoPath()));
  const ids = [];
  while (ids.length < count) ids.push((await venue.attachPhoto(product.id, url)).id);
  return ids;
}

function typeValues(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

async function openRisotto() {
  app = await launchApp(venue.logins.owner);
  await pressControls("Dinner");
  await pressText("Risotto");
  await screen.findByLabelText("Name");
}

async function openNewProduct() {
  venue = await createTestVenue();
  menu = await venue.createMenu();
  await venue.createCategory(menu.id);
  app = await launchApp(venue.logins.owner);
  await pressText("New item");
  await screen.findByLabelText("Name");
}

async function readServerMenu(menuId = menu.id) {
  await app.waitUntilSynced();
  return venue.getSnapshot(menuId);
}

async function saveAndReadMenu() {
  await pressControls("Save");
  await waitUntilRemoved("Save");
  return readServerMenu();
}

describe("a new product", () => {
  test("is saved with every field", async () => {
    await openNewProduct();
    typeValues({ Name: "Sangria", Description: "With oranges", Price: "9,50", Discount: "15" });
    await pressControls("Allergens", "Sulphites", "Done", "Sold out", "Until tomorrow", "Hidden");
    await pressControls("Schedule", "Saturday", "Sunday", "Set schedule", "More details");
    typeValues({ Portion: "500 ml", Calories: "320", "Prep time": "4" });
    await pressControls("Vegan", "Gluten-free", "Chef's pick", "New", "Contains alcohol");

    expect((await saveAndReadMenu()).products).toMatchObject([
      {
        names: { en: "Sangria" },
        descriptions: { en: "With oranges" },
        price: "9.50",
        discountPct: 15,
        allergens: ["sulphites"],
        soldOut: true,
        soldOutUntil: expect.any(String),
        hidden: true,
        schedule: { days: [1, 2, 3, 4, 5], from: "11:00", to: "15:00" },
        portion: "500 ml",
        calories: 320,
        prepMin: 4,
        vegan: true,
        glutenFree: true,
        chefPick: true,
        isNew: true,
        containsAlcohol: true,
      },
    ]);
  });

  test("is followed by an empty form after Save and add another", async () => {
    await openNewProduct();
    typeValues({ Name: "Soup", Price: "6" });
    await pressControls("Save and add another");
    await waitFor(() => expect(screen.getByLabelText("Name")).toHaveDisplayValue(""));
    typeValues({ Name: "Bread" });

    expect((await saveAndReadMenu()).products).toMatchObject([
      { names: { en: "Soup" }, price: "6.00", allergens: null },
      { names: { en: "Bread" }, price: null, allergens: null },
    ]);
  });

  test("uploads the photo that was chosen before saving", async () => {
    await openNewProduct();
    typeValues({ Name: "Pizza" });
    app.photos.pickedPaths.push(getSamplePhotoPath());
    await pressControls("Add media", "Choose photo");
    await screen.findByLabelText("Photo in slot 1");

    expect((await saveAndReadMenu()).media).toMatchObject([{ kind: "photo", position: 0 }]);
  });

  test("is saved with priced variants", async () => {
    await openNewProduct();
    typeValues({ Name: "Riesling", Price: "7" });
    await pressControls("Sizes", "Add size");
    typeValues({ "Size 1": "Glass", "Size 2": "Bottle", "Price 2": "29" });

    expect((await saveAndReadMenu()).products[0].variants).toMatchObject([
      { names: { en: "Glass" }, price: "7.00" },
      { names: { en: "Bottle" }, price: "29.00" },
    ]);
  });

  test("asks about an ambiguous price before saving it", async () => {
    await openNewProduct();
    typeValues({ Name: "Champagne", Price: "1.250" });
    await pressControls("Save");
    expect(await screen.findByRole("alert")).toHaveTextContent("Which price do you mean?");
    await pressControls("€1,250.00");

    expect((await saveAndReadMenu()).products).toMatchObject([{ price: "1250.00" }]);
  });
});

describe("an existing product", () => {
  test("sends only the translation that was typed beside the default text", async () => {
    await seedRisotto({}, { languages: ["en", "ja"] });
    await openRisotto();
    await pressControls("Japanese");
    expect(screen.getByText("English: Risotto")).toBeOnTheScreen();
    typeValues({ "Name in Japanese": "リゾット" });
    await saveAndReadMenu();

    const writes = app.network.requests.filter(({ method }) => method === "PUT");
    expect(writes.map(({ body }) => JSON.parse(body))).toEqual([{ names: { ja: "リゾット" } }]);
  });

  test("loses gluten-free when gluten is declared", async () => {
    await seedRisotto({ glutenFree: true });
    await openRisotto();
    await pressControls("Allergens", "Gluten", "Done", "More details");

    expect(screen.getByLabelText("Gluten-free")).not.toBeChecked();
    expect(screen.getByLabelText("Gluten-free")).toBeDisabled();
  });

  test("asks before discarding unsaved changes", async () => {
    await seedRisotto();
    await openRisotto();
    typeValues({ Name: "Saffron risotto" });
    await pressControls("Back");
    await pressAlertButton("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Saffron risotto");
  });

  test("is added again when another device deletes it during the edit", async () => {
    await seedRisotto();
    await openRisotto();
    typeValues({ Price: "12" });
    await venue.manager.callEndpoint(productApi.deleteProduct, { params: { id: product.id } });
    await app.dispatch(refreshSnapshot());
    await screen.findByText(/Someone has deleted this item/);

    expect((await saveAndReadMenu()).products).toMatchObject([
      { names: { en: "Risotto" }, price: "12.00" },
    ]);
  });

  test("says why guests do not see it now", async () => {
    const days = [(getLocalTime(new Date(), "Europe/Berlin").day + 3) % 7];
    await seedRisotto({}, { published: true, schedule: { days, from: "11:00", to: "15:00" } });
    await openRisotto();

    expect(
      screen.getByText(/^Not on the guest menu right now. The menu is shown \w+ 11:00–15:00/),
    ).toBeOnTheScreen();
  });

  test("keeps what another device changed in its lists during the edit", async () => {
    const [glass, bottle] = ["Glass", "Bottle"].map((en) => ({
      id: randomUUID(),
      names: { en },
      price: "7.00",
    }));
    await seedRisotto({ variants: [glass, bottle] });
    await openRisotto();
    typeValues({ "Price 1": "8" });
    await pressControls("Allergens", "Milk", "Done");
    await venue.manager.callEndpoint(productApi.putProduct, {
      params: { id: product.id },
      body: { allergens: ["nuts"], variantPrices: { [bottle.id]: "29.00" } },
    });
    await app.dispatch(refreshSnapshot());

    expect((await saveAndReadMenu()).products).toMatchObject([
      { allergens: ["milk", "nuts"], variants: [{ price: "8.00" }, { price: "29.00" }] },
    ]);
  });

  test("leaves review when it gets a price", async () => {
    await seedRisotto({ price: "0", flagged: true });
    await openRisotto();
    typeValues({ Price: "14" });

    expect((await saveAndReadMenu()).products).toMatchObject([{ flagged: false, price: "14.00" }]);
  });

  test("offers an allergen change to the same name in another menu", async () => {
    await seedRisotto();
    const lunch = await venue.createMenuTree({}, { name: "Lunch" });
    await openRisotto();
    await pressControls("Allergens", "Milk", "Done", "Save");
    await pressAlertButton("Apply there too");
    await waitUntilRemoved("Save");

    expect((await readServerMenu(lunch.menu.id)).products[0].allergens).toEqual(["milk"]);
  });

  test("offers a sold-out change to the same name in another menu", async () => {
    await seedRisotto();
    const lunch = await venue.createMenuTree({ names: { en: "RISOTTO" } }, { name: "Lunch" });
    await openRisotto();
    await pressControls("Sold out", "Save");
    expect((await findAlert()).title).toBe("“Risotto” is also on Lunch");
    await pressAlertButton("Apply there too");
    await waitUntilRemoved("Save");

    expect((await readServerMenu(lunch.menu.id)).products[0].soldOut).toBe(true);
  });
});

describe("media slots", () => {
  test("Acceptance check 4: Add media is disabled for a product with three media", async () => {
    await seedRisotto();
    await seedPhotos(3);
    await openRisotto();

    expect(screen.getByLabelText("Add media")).toBeDisabled();
    expect(screen.queryByLabelText("Add a photo or 3D model")).toBeNull();
  });

  test("can be reordered", async () => {
    await seedRisotto();
    const [firstId, secondId] = await seedPhotos(2);
    await openRisotto();
    await pressControls("Photo in slot 2", "Move earlier");

    expect((await readServerMenu()).media).toMatchObject([{ id: secondId }, { id: firstId }]);
  });

  test("move up when one is deleted", async () => {
    await seedRisotto();
    const [, secondId] = await seedPhotos(2);
    await openRisotto();
    await pressControls("Photo in slot 1", "Delete");
    await pressAlertButton("Delete");

    expect((await readServerMenu()).media).toMatchObject([{ id: secondId, position: 0 }]);
  });

  test("keep a refused photo for Retry", async () => {
    await seedRisotto();
    await openRisotto();
    app.network.intercept(({ path }, send) =>
      path === "/media" ? createErrorResponse(413, "payload_too_large") : send(),
    );
    app.photos.pickedPaths.push(getSamplePhotoPath());
    await pressControls("Add media", "Choose photo");
    await screen.findByText(/^Photo 1 wasn't uploaded/);
    app.network.intercept();
    fireEvent.press(screen.getByText("Retry"));

    expect(screen.getByLabelText("Uploading photo 1")).toBeOnTheScreen();
    expect((await readServerMenu()).media).toHaveLength(1);
  });
});

test("the undeclared list declares a product in place", async () => {
  await seedRisotto();
  app = await launchApp(venue.logins.owner);
  await pressControls("Dinner");
  await pressText("Declare");
  await pressControls("Risotto", "None of the 14", "Save");
  await screen.findByText("Everything is declared");

  expect((await readServerMenu()).products[0].allergens).toEqual([]);
});

test("closing a sheet with a changed schedule asks first", async () => {
  await openNewProduct();

  await pressControls("Schedule", "Saturday", "Close");
  await pressAlertButton("Keep editing");

  expect(screen.getByLabelText("Set schedule")).toBeOnTheScreen();
});
