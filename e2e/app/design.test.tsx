import { designApi } from "@cloche/domain";
import { GUEST_STYLES } from "@cloche/guest-menu";
import { fireEvent, screen } from "@testing-library/react-native";
import moment from "moment-timezone";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { findAlert, pressAlertButton } from "@/presentation/test/alert.support";
import { launchApp } from "./test/launch-app";
import { getSamplePhotoPath } from "./test/node-photo-service";
import {
  getPreviewProps,
  postPreviewMessage,
  readPreviewPage,
  requestPreviewImage,
  startPreviewPage,
  waitForPreviewText,
} from "./test/preview-steps";
import { pressControls, pressText, typeText, waitUntilRemoved } from "./test/screen-steps";
import { createTestVenue } from "./test/test-venue";

const MARKUP = `</script><img src=x onerror="alert(1)">'); throw 1; //\\`;

let venue, menu, category, product, app;

async function seedMenu(productFields = {}, menuFields = {}, venueFields = {}) {
  venue = await createTestVenue(venueFields);
  ({ menu, category, product } = await venue.createMenuTree(productFields, menuFields));
}

function seedCampaign(fields = {}) {
  const endsAt = "2999-01-01T00:00:00Z";
  return venue.createCampaign(menu.id, { title: "Truffle week", endsAt, ...fields });
}

function uploadImage() {
  return venue.owner.uploadImage(readFileSync(getSamplePhotoPath()));
}

function updateServerDesign(body) {
  return venue.manager.callEndpoint(designApi.updateDesign, {
    params: { id: menu.designId },
    body,
  });
}

async function openScreen(name) {
  app = await launchApp(venue.logins.owner);
  await pressControls("Actions for Dinner", name);
}

async function openMenuEditor() {
  app = await launchApp(venue.logins.owner);
  await pressControls("Dinner");
}

async function openPreview() {
  await pressControls("Preview");
  await startPreviewPage();
}

async function choosePhoto(label) {
  app.photos.pickedPaths.push(getSamplePhotoPath());
  await pressControls(label, "Choose photo");
}

async function pickDateTime(title, isoTimestamp) {
  await pressControls(title);
  const picker = await screen.findByLabelText(`${title} picker`);
  fireEvent(picker, "valueChange", {}, new Date(isoTimestamp));
}

async function readServerMenu(menuId = menu.id) {
  await app.waitUntilSynced();
  return venue.getSnapshot(menuId);
}

async function saveAndReadMenu(label = "Save") {
  await pressControls(label);
  await app.waitUntil(({ outbox, uploads }) => outbox.length + uploads.length > 0);
  await waitUntilRemoved(label);
  return readServerMenu();
}

describe("Design", () => {
  test("previews a choice before it is saved", async () => {
    await seedMenu();
    await openScreen("Design");
    await startPreviewPage();
    await pressControls("Layout", "Grid");
    await waitForPreviewText('<body class="layout-grid"');
    expect((await readServerMenu()).design.layout).toBe("list");
  });

  test("saves a style with its palette and font, and keeps a colleague's layout", async () => {
    await seedMenu();
    await openScreen("Design");
    await pressControls("Izakaya");
    await updateServerDesign({ layout: "cards" });
    const { palette, font } = GUEST_STYLES.izakaya;
    const { design } = await saveAndReadMenu();
    expect(design).toMatchObject({ style: "izakaya", palette, font, layout: "cards" });
  });

  test("accepts a custom colour once it is a valid code", async () => {
    await seedMenu();
    await openScreen("Design");
    await pressControls("Colours", "Your colour");
    await typeText("Colour code", "#12");
    await pressControls("Use this colour");
    await screen.findByText("Enter a colour, like #7a2e1d");
    await typeText("Colour code", " FFEE00 ");
    await pressControls("Use this colour");
    expect((await saveAndReadMenu()).design.palette[0]).toBe("#ffee00");
  });

  test("removes an image", async () => {
    await seedMenu();
    await updateServerDesign({ coverUrl: (await uploadImage()).url });
    await openScreen("Design");
    await pressControls("Images", "Cover", "Remove");
    expect((await saveAndReadMenu()).design.coverUrl).toBeNull();
  });

  test("applies to all menus offline, with a logo that is not uploaded yet", async () => {
    await seedMenu();
    const drinks = await venue.createMenu({ name: "Drinks" });
    await openScreen("Design");
    await startPreviewPage();
    app.goOffline();
    await pressControls("Font", "Oswald", "Images");
    await choosePhoto("Logo");
    await waitForPreviewText('<img class="logo"');
    await pressControls("Apply to all menus");
    await pressAlertButton("Apply");
    await screen.findByText("Design applied to all menus");
    await app.restart();
    app.goOnline();

    const { design } = await readServerMenu();
    expect(design).toMatchObject({ font: "oswald", logoUrl: expect.any(String) });
    expect((await readServerMenu(drinks.id)).design).toEqual({ ...design, id: drinks.designId });
  });

  test("asks before it discards a change", async () => {
    await seedMenu();
    await openScreen("Design");
    await pressControls("Deco", "Back");
    expect((await findAlert()).title).toBe("Discard your changes?");
  });
});

describe("Preview", () => {
  test("shows an unpublished menu on the free plan, offline, with its cached images", async () => {
    await seedMenu({}, {}, { plan: "free" });
    const [cover, photo] = await Promise.all([uploadImage(), uploadImage()]);
    await updateServerDesign({ layout: "cards", coverUrl: cover.url });
    await venue.attachPhoto(product.id, photo.url);
    await openMenuEditor();
    app.goOffline();
    await openPreview();

    expect(await requestPreviewImage("cover")).toBe(`data:image/webp,${cover.url}`);
    expect(await requestPreviewImage("photo")).toBe(`data:image/webp,${photo.thumbUrl}`);
  });

  test("opens an unsaved product with its unsaved photo", async () => {
    await seedMenu();
    await openMenuEditor();
    await pressControls("Add item");
    await typeText("Name", "Gnocchi");
    await choosePhoto("Add media");
    await screen.findByLabelText("Photo in slot 1");
    await openPreview();

    expect(await requestPreviewImage("photo")).toMatch(/^data:image\/jpeg;base64,/);
    const { html, openProductId } = readPreviewPage();
    expect(html.split(`id="${openProductId}"`)[1].split("</li>")[0]).toContain("Gnocchi");
  });

  test("says why guests would not see the draft", async () => {
    await seedMenu();
    await openMenuEditor();
    await pressText("Risotto");
    await pressControls("Hidden");
    await openPreview();
    await screen.findByText("Guests wouldn't see this item. This item is hidden.");
    expect(readPreviewPage().html).not.toContain("Risotto");
  });

  test("follows the schedules at a chosen time", async () => {
    await seedMenu({ schedule: { days: [0, 1, 2, 3, 4, 5, 6], from: "11:00", to: "15:00" } });
    await openMenuEditor();
    await openPreview();
    await pressControls("Now", "Breakfast");
    expect(readPreviewPage().html).not.toContain("Risotto");
    await pressControls("Lunch");
    expect(readPreviewPage().html).toContain("Risotto");
  });

  test("switches language and mode without reloading the page", async () => {
    await seedMenu({ names: { en: "Rice", de: "Reis" } }, { languages: ["en", "de"] });
    await openMenuEditor();
    await openPreview();
    const { source } = getPreviewProps();
    await pressControls("English", "German", "Dark mode");
    await waitForPreviewText(">Reis<");
    await waitForPreviewText("html{color-scheme:dark}");
    expect(getPreviewProps().source).toBe(source);
  });

  test("keeps markup as text in the first page and in an update", async () => {
    await seedMenu({ names: { en: MARKUP, de: MARKUP } }, { languages: ["en", "de"] });
    await seedCampaign({ title: MARKUP });
    await openMenuEditor();
    await openPreview();
    await postPreviewMessage({ type: "languageSelected", lang: "de" });
    await waitForPreviewText('<html lang="de"');

    for (const html of [getPreviewProps().source.html, readPreviewPage().html]) {
      expect(html).toContain("&lt;/script>&lt;img src=x onerror=");
      expect(html).not.toContain("<img src=x");
    }
  });

  test("allows no load but its own page", async () => {
    await seedMenu();
    await openMenuEditor();
    await openPreview();
    const { source, onShouldStartLoadWithRequest } = getPreviewProps();
    const urls = [source.baseUrl, `${source.baseUrl}m/${venue.slug}`, "tel:+442079460000"];
    expect(urls.filter((url) => onShouldStartLoadWithRequest({ url }))).toEqual([source.baseUrl]);
  });

  test("reloads with the current settings after its process ends", async () => {
    await seedMenu();
    await openMenuEditor();
    await openPreview();
    await pressControls("Dark mode");
    fireEvent(screen.getByLabelText("Guest menu preview"), "contentProcessDidTerminate");
    await pressControls("Reload preview");
    expect(getPreviewProps().source.html).toContain("html{color-scheme:dark}");
  });
});

describe("Campaigns", () => {
  test("creates a campaign that ends by the venue's clock", async () => {
    await seedMenu();
    await openScreen("Campaigns");
    await pressControls("Create a campaign");
    await typeText("Title", "Happy hour");
    await pressControls("Leads to", "Mains");
    await choosePhoto("Image");
    await waitUntilRemoved("None");
    await pickDateTime("End date", "2999-07-01T00:00:00Z");
    await pickDateTime("End time", "2999-07-01T18:30:00Z");

    const { timeZone } = await venue.getVenue();
    expect((await saveAndReadMenu()).campaigns).toMatchObject([
      {
        title: "Happy hour",
        categoryId: category.id,
        imageUrl: expect.any(String),
        endsAt: moment.tz("2999-07-01T18:30", timeZone).toISOString(),
      },
    ]);
  });

  test("refuses an end in the past", async () => {
    await seedMenu();
    await seedCampaign();
    await openScreen("Campaigns");
    await pressControls("Truffle week");
    await pickDateTime("End date", "2020-01-01T00:00:00Z");
    await pressControls("Save");
    await screen.findByText("Choose a time in the future");
    expect(app.state.outbox).toEqual([]);
  });

  test("restarts an ended campaign", async () => {
    await seedMenu();
    await seedCampaign({ endsAt: "2020-01-01T00:00:00Z" });
    await openScreen("Campaigns");
    await screen.findByText("Ended");
    await pressControls("Truffle week", "Tomorrow");
    const { campaigns } = await saveAndReadMenu();
    await screen.findByText("Running");
    expect(Date.parse(campaigns[0].endsAt)).toBeGreaterThan(Date.now());
  });

  test("deletes a campaign", async () => {
    await seedMenu();
    await seedCampaign();
    await openScreen("Campaigns");
    await pressControls("Truffle week", "Delete campaign");
    await pressAlertButton("Delete");
    await screen.findByText("No campaigns yet");
    expect((await readServerMenu()).campaigns).toEqual([]);
  });
});

describe("Translations", () => {
  const languages = ["en", "de", "fr"];

  test("saves every kind of text", async () => {
    const variants = [{ id: randomUUID(), names: { en: "Large" }, price: "14.00" }];
    await seedMenu({ descriptions: { en: "Creamy" }, portion: "A bowl", variants }, { languages });
    await seedCampaign();
    await openScreen("Translations");
    const sourceTexts = ["Dinner", "Truffle week", "Mains", "Risotto", "Creamy", "A bowl", "Large"];
    for (const text of sourceTexts) await typeText(`${text} in German`, `de: ${text}`);

    expect(await saveAndReadMenu("Save 7 translations")).toMatchObject({
      menu: { nameTranslations: { de: "de: Dinner" } },
      campaigns: [{ titleTranslations: { de: "de: Truffle week" } }],
      categories: [{ names: { en: "Mains", de: "de: Mains" } }],
      products: [
        {
          names: { en: "Risotto", de: "de: Risotto" },
          descriptions: { de: "de: Creamy" },
          portionTranslations: { de: "de: A bowl" },
          variants: [{ names: { en: "Large", de: "de: Large" }, price: "14.00" }],
        },
      ],
    });
    await screen.findByText("Everything is translated");
  });

  test("does not count a metric quantity as missing", async () => {
    await seedMenu({ portion: "180 g" }, { languages });
    await openScreen("Translations");
    await screen.findByLabelText("All · 4");
    expect(screen.getByLabelText("To do · 3")).toBeChecked();
  });

  test("confirms a translation that is older than its default text", async () => {
    await seedMenu({ names: { en: "Rice", de: "Reis" } }, { languages });
    const body = { names: { en: "Steamed rice" } };
    await venue.updateProduct(product.id, body);
    await openScreen("Translations");
    await pressControls("Out of date · 1", "Still correct");
    const [saved] = (await saveAndReadMenu("Save 1 translation")).products;
    expect([saved.names.de, saved.outdatedTranslations]).toEqual(["Reis", {}]);
  });

  test("returns to an invalid text in another language, and loses no other", async () => {
    await seedMenu({}, { languages });
    await openScreen("Translations");
    await typeText("Risotto in German", "x".repeat(201));
    await pressControls("French", "Copy Risotto", "Save 2 translations");
    await screen.findByText("Use at most 200 characters");
    await typeText("Risotto in German", "Reis");
    const { products } = await saveAndReadMenu("Save 2 translations");
    expect(products[0].names).toEqual({ en: "Risotto", de: "Reis", fr: "Risotto" });
  });

  test("leads a menu with one language to its settings, and back", async () => {
    await seedMenu();
    await openScreen("Translations");
    await pressControls("Add languages", "Languages", "Arabic", "Done", "Save");
    expect(await screen.findByLabelText("Risotto in Arabic")).toHaveProp("textAlign", "right");
  });
});
