import { tableApi } from "@cloche/domain";
import { screen, waitFor } from "@testing-library/react-native";
import { strFromU8, strToU8, unzipSync } from "fflate";
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { refreshSnapshot } from "@/application/sync";
import { findAlert, pressAlertButton } from "@/presentation/test/alert.support";
import { launchApp } from "./test/launch-app";
import { pressControls, typeText } from "./test/screen-steps";
import { createTestVenue } from "./test/test-venue";

async function openTables(labels, menuFields = { published: true }) {
  const venue = await createTestVenue();
  const { menu } = await venue.createMenuTree({}, menuFields);
  const otherMenu = await venue.createMenu({ name: "Drinks" });
  const { tables } = await venue.owner.callEndpoint(tableApi.createTables, {
    body: { menuId: menu.id, tables: labels.map((label) => ({ id: randomUUID(), label })) },
  });
  const app = await launchApp(venue.logins.owner);
  await pressControls("QR codes");
  async function listStoredTables() {
    await app.waitUntilSynced();
    return (await venue.owner.callEndpoint(tableApi.listTables)).tables;
  }
  return { app, venue, menu, tables, otherMenu, listStoredTables };
}

async function addLogo({ app, venue, menu }) {
  const create = { width: 400, height: 100, channels: 3, background: "green" };
  const bytes = await sharp({ create }).png().toBuffer();
  const { url } = await venue.owner.uploadImage(bytes);
  await venue.updateDesign(menu.designId, { logoUrl: url });
  app.photos.readCachedImage = async () => `data:image/png;base64,${bytes.toString("base64")}`;
  await app.dispatch(refreshSnapshot());
}

async function findSharedFile(app) {
  await waitFor(() => expect(app.documents.sharedFiles).toHaveLength(1));
  return app.documents.sharedFiles[0];
}

async function inspectPrintedPdf(app) {
  await findSharedFile(app);
  const commandArguments = ["--import", "tsx", require.resolve("./test/inspect-printed-pdf.ts")];
  return JSON.parse(
    execFileSync(process.execPath, commandArguments, { input: app.documents.printedHtml[0] }),
  );
}

function createLabels(count) {
  return Array.from({ length: count }, (_, index) => `Table ${index + 1}`);
}

function listSortedUrls(records) {
  return records.map(({ url }) => url).toSorted();
}

describe("exporting", () => {
  test.each([1, 60])(
    "Acceptance check 8: the PDF of %i tables has one vector code for each table's URL",
    async (tableCount) => {
      const { app, tables } = await openTables(createLabels(tableCount));

      await pressControls("Export all tables", "Export PDF");

      const pdf = await inspectPrintedPdf(app);
      expect(listSortedUrls(pdf.codes)).toEqual(listSortedUrls(tables));
      expect(pdf.objectTypes.toSorted()).toEqual(["path", "text"]);
      expect(pdf.pageCount).toBe(Math.ceil(tableCount / 4));
    },
  );

  test("a sticker fits a logo, the longest label and a code of at least 2 cm", async () => {
    const { app, venue, menu } = await openTables(["W".repeat(60)]);
    await addLogo({ app, venue, menu });

    await pressControls("Export all tables", "Layout", "Sticker sheet", "Export PDF");

    const { codes, objectTypes } = await inspectPrintedPdf(app);
    expect(objectTypes).toContain("image");
    expect(codes[0].widthMm).toBeGreaterThanOrEqual(20);
  });

  test("a label prints as text", async () => {
    const { app } = await openTables(["<b>テラス"]);

    await pressControls("<b>テラス", "Export PDF");

    await findSharedFile(app);
    expect(app.documents.printedHtml[0]).toContain("&lt;b>テラス");
  });

  test("many images go as one ZIP with each table's own card", async () => {
    const { app, tables } = await openTables(["10", "Bar/2", "9"]);
    app.documents.captureView = async () =>
      strToU8(screen.getByLabelText(/^QR code for/).props["aria-label"]);

    await pressControls("Export all tables", "PNG", "Export ZIP");

    const entries = Object.entries(unzipSync((await findSharedFile(app)).content));
    expect(entries.map(([name, bytes]) => [name, strFromU8(bytes)])).toEqual([
      ["1 - 9.png", `QR code for ${tables[2].url}`],
      ["2 - 10.png", `QR code for ${tables[0].url}`],
      ["3 - Bar 2.png", `QR code for ${tables[1].url}`],
    ]);
  });

  test("the venue's code exports as one image", async () => {
    const { app } = await openTables(["1"]);

    await pressControls("Venue code", "JPG", "Export JPG");

    expect((await findSharedFile(app)).fileType).toBe("jpg");
    expect(screen.getByLabelText(/^QR code for .*\/m\//)).toBeOnTheScreen();
  });

  test("exporting for an unpublished menu says so first", async () => {
    const { app } = await openTables(["1"], { published: false });

    await pressControls("Export all tables", "Export PDF");

    expect((await findAlert()).title).toBe("The menu isn't published");
    expect(app.documents.sharedFiles).toEqual([]);
  });
});

describe("editing", () => {
  test("a range adds the tables that do not exist yet", async () => {
    const { listStoredTables } = await openTables(["Terrace 2"]);

    await pressControls("Add tables");
    await typeText("Name or number", "Terrace 1–3");
    await pressControls("Save");

    await screen.findByText("Added 2 tables");
    const labels = (await listStoredTables()).map(({ label }) => label);
    expect(labels.toSorted()).toEqual(["Terrace 1", "Terrace 2", "Terrace 3"]);
  });

  test("a table keeps its code when it is pointed at another menu", async () => {
    const { tables, otherMenu, listStoredTables } = await openTables(["Bar"]);

    await pressControls("Bar", "Edit table", "Opens", "Drinks", "Save");

    await screen.findByText(/until you publish it/);
    expect(await listStoredTables()).toEqual([{ ...tables[0], menuId: otherMenu.id }]);
  });

  test("a table is deleted after a warning that names its printed code", async () => {
    const { tables, listStoredTables } = await openTables(["Bar"]);

    await pressControls("Bar", "Delete table");
    expect((await findAlert()).message).toContain(tables[0].code);
    await pressAlertButton("Delete");

    await screen.findByText("No tables yet");
    expect(await listStoredTables()).toEqual([]);
  });

  test("a table added offline shows its code once the phone reconnects", async () => {
    const { app } = await openTables(["1"]);
    await screen.findByText("1 table");
    app.goOffline();
    await pressControls("Add tables");
    await typeText("Name or number", "Garden");
    await pressControls("Save", "Garden");
    await screen.findByText("Waiting for the code");

    app.goOnline();

    expect(await screen.findByLabelText(/^QR code for .*\/t\//)).toBeOnTheScreen();
  });
});
