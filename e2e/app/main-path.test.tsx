import { jobApi } from "@cloche/domain";
import { screen } from "@testing-library/react-native";
import { takeThreePhotos } from "./test/capture-steps";
import { launchApp } from "./test/launch-app";
import { pressControls, pressText, typeText, waitUntilRemoved } from "./test/screen-steps";
import { createTestVenue } from "./test/test-venue";

test("an owner signs in, adds a dish, captures it, publishes and shows a table's QR code", async () => {
  const venue = await createTestVenue();
  const menu = await venue.createMenu();
  await venue.createCategory(menu.id);
  const table = await venue.createTable(menu.id, "Terrace 1");
  const app = await launchApp();

  await typeText("E-mail", venue.logins.owner.email);
  await typeText("Password", venue.password);
  await pressControls("Sign in", "Dinner", "Add item");

  await typeText("Name", "Margherita");
  await typeText("Price", "9,50");
  await pressControls("Add media", "Capture 3D", "Pizza", "Continue");
  await takeThreePhotos();
  await pressControls("Create 3D model");
  await screen.findByText("View in 3D");
  await pressControls("Save");
  await waitUntilRemoved("View in 3D");

  await pressControls("Publish", "Publish now");
  await pressText("Get QR codes");
  await pressText("Terrace 1");
  expect(await screen.findByLabelText(`QR code for ${table.url}`)).toBeOnTheScreen();
  await app.waitUntilSynced();

  const { products, media } = await venue.getSnapshot(menu.id);
  const model = media.find(({ kind }) => kind === "model");
  const job = await venue.owner.callEndpoint(jobApi.getJob, { params: { id: model.jobId } });
  const guestPage = await venue.owner.sendRequest({ url: new URL(table.url).pathname });
  expect(products).toMatchObject([{ names: { en: "Margherita" }, price: "9.50" }]);
  expect(media.map(({ kind }) => kind).toSorted()).toEqual(["model", "photo"]);
  expect(job.capture.dishWidthCm).toBeCloseTo(32, 1);
  expect(job.capture.photos[0]).toEqual({
    angle: "front",
    elevationDeg: 0,
    rollDeg: 0,
    focalLength35mm: 26,
  });
  expect(guestPage.body).toContain(new URL(model.url).pathname);
});
