import { CAPTURE_ANGLES, jobApi, productApi } from "@cloche/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import sharp from "sharp";
import { submitCapture } from "@/application/jobs";
import { selectProductMedia } from "@/application/media";
import { fakeCamera } from "@/test/fake-camera";
import { takePhoto, takeThreePhotos } from "./test/capture-steps";
import { createErrorResponse, dropResponse, interceptMatching } from "./test/fake-network";
import { launchApp } from "./test/launch-app";
import { getSamplePhotoPath } from "./test/node-photo-service";
import { pressControls, pressText, typeText } from "./test/screen-steps";
import { startDevice } from "./test/test-device";
import { controlApi, createTestVenue } from "./test/test-venue";

jest.mock("expo-haptics");

let venue, menu, product, app;

async function seedRisotto(venueOptions?) {
  venue = await createTestVenue(venueOptions);
  ({ menu, product } = await venue.createMenuTree());
}

/** Gives the product a finished model, or one that failed with `error`. */
async function seedModel(error?) {
  const id = randomUUID();
  const { url } = await venue.owner.uploadImage(readFileSync(getSamplePhotoPath()));
  await venue.owner.callEndpoint(jobApi.createJob, {
    body: { id, productId: product.id, photoUrls: [url, url, url], capture: { dishWidthCm: 25.4 } },
  });
  await venue.owner.callEndpoint(controlApi.finishJob, { params: { id }, body: { error } });
  return id;
}

async function openProduct() {
  app = await launchApp(venue.logins.owner);
  await pressControls("Dinner");
  await pressText("Risotto");
}

async function openCapture(venueOptions?) {
  await seedRisotto(venueOptions);
  await openProduct();
  await pressControls("Add media", "Capture 3D");
}

async function submitThreePhotos() {
  await pressControls("Continue");
  await takeThreePhotos();
  await pressControls("Create 3D model");
}

function submitSamplePhotos(device) {
  const shots = CAPTURE_ANGLES.map((angle) => ({
    angle,
    photo: { uri: getSamplePhotoPath(angle), format: "jpeg" },
  }));
  return device.dispatch(submitCapture({ productId: product.id, shots, dishWidthCm: null }));
}

async function listServerModels() {
  return (await venue.getSnapshot(menu.id)).media.filter(({ kind }) => kind === "model");
}

describe("charging", () => {
  it("Acceptance check 2: the sixth generation is charged, and a further capture offers credits", async () => {
    await openCapture({ genUsed: 5, credits: 0 });
    await submitThreePhotos();
    await screen.findByText("View in 3D");
    expect((await venue.getVenue()).genUsed).toBe(6);

    await pressControls("Add media", "Capture 3D");
    expect(await screen.findByText("Buy credits")).toBeOnTheScreen();
    expect(screen.queryByText("Continue")).toBeNull();
    await pressControls("Buy credits");
    expect(await screen.findByText("Buy 5 credits for €9.99")).toBeOnTheScreen();
  });

  it("Acceptance check 3: a failed job is refunded, and its slot offers Retry", async () => {
    await openCapture({ genUsed: 2 });
    await venue.owner.callEndpoint(controlApi.failNextJob, {
      params: { id: venue.id },
      body: { error: "generation_failed" },
    });
    await submitThreePhotos();
    await screen.findByText(/This attempt was free/);
    expect(screen.getByText("Retry")).toBeOnTheScreen();
    expect((await venue.getVenue()).genUsed).toBe(2);
  });

  it("charges once and resumes when the app is killed before the server's answer", async () => {
    await seedRisotto();
    const device = await startDevice(venue.logins.owner);
    const selectModelStatus = (state) => selectProductMedia(state, product.id)[0]?.status;
    device.network.intercept(interceptMatching("POST /jobs", dropResponse));
    await submitSamplePhotos(device);
    await device.waitUntil(({ sync }) => !sync.isServerReachable);
    await device.kill();
    device.network.intercept();
    await device.start();
    await device.waitUntilSynced();
    await device.waitUntil((state) => selectModelStatus(state) === "ready");
    expect((await venue.getVenue()).genUsed).toBe(1);
  });
});

describe("Retry", () => {
  it("resends a failed job's photos under a new ID, in the same slot", async () => {
    await seedRisotto();
    const failedJobId = await seedModel("generation_failed");
    await openProduct();
    await pressText("Retry");
    await screen.findByText("View in 3D");
    expect(await listServerModels()).toMatchObject([
      { status: "ready", jobId: expect.not.stringMatching(failedJobId) },
    ]);
  });

  it("reopens capture with advice after a quality failure, and replaces the slot", async () => {
    await seedRisotto();
    await seedModel("dish_cut_off");
    await openProduct();
    await pressText("Retry");
    await screen.findByText("How wide is the dish?");
    expect(screen.getByText(/fits in the frame\.$/)).toBeOnTheScreen();
    await submitThreePhotos();
    await screen.findByText("View in 3D");
    expect(await listServerModels()).toMatchObject([{ status: "ready" }]);
  });

  it("keeps the dish's width after a quality failure", async () => {
    await seedRisotto();
    await seedModel("different_dishes");
    await openProduct();
    await pressText("Retry");
    // The mocked locale measures in inches.
    expect(await screen.findByLabelText("Width with the plate")).toHaveDisplayValue("10");
  });

  it("continues a refused submission without retaking or uploading again", async () => {
    await openCapture();
    app.network.intercept(interceptMatching("POST /jobs", () => createErrorResponse(409), 1));
    await submitThreePhotos();
    const retryButton = await screen.findByText("Retry");
    await app.waitUntilSynced();
    app.network.requests.length = 0;
    fireEvent.press(retryButton);
    await screen.findByText("View in 3D");
    expect(app.network.requests.filter(({ path }) => path === "/media")).toEqual([]);
  });
});

describe("the camera", () => {
  it("confirms the right tilt with a haptic tick", async () => {
    await openCapture();
    await pressControls("Continue");
    await screen.findByText("Move higher and point down");
    jest.mocked(Haptics.selectionAsync).mockClear();
    act(() => app.tiltSensor.setValue({ x: 0, y: -0.97, z: -0.26 }));
    expect(screen.getByText("Good angle")).toBeOnTheScreen();
    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["blurry", (image) => image.blur(5)],
    ["too small", (image) => image.resize(1000)],
  ])("asks to retake a photo that is %s", async (defect, degradeImage) => {
    await openCapture();
    const photoPath = app.fileStorage.getUri("degraded.jpg");
    await degradeImage(sharp(getSamplePhotoPath())).toFile(photoPath);
    await pressControls("Continue");
    await takePhoto(photoPath);
    await screen.findByText(`This photo is ${defect}`, { exact: false });
    expect(screen.queryByText("Use this photo")).toBeNull();
  });

  it("offers the settings and the photo library when it is denied", async () => {
    fakeCamera.isPermissionGranted = false;
    await openCapture();
    await pressControls("Continue");
    await screen.findByText("Open settings");
    app.photos.pickedPaths.push(getSamplePhotoPath("front"));
    await pressControls("Choose from library", "Use this photo");
    expect(screen.getByText("Photo 2 of 3: 45°")).toBeOnTheScreen();
  });
});

describe("Back", () => {
  it("returns from the first photo to the typed width", async () => {
    await openCapture();
    await typeText("Width with the plate", "31");
    await pressControls("Continue");
    await screen.findByText("Photo 1 of 3: Front");
    await pressControls("Back");
    expect(await screen.findByLabelText("Width with the plate")).toHaveDisplayValue("31");
  });

  it("returns from a retake to the review, with all three photos", async () => {
    await openCapture();
    await pressControls("Continue");
    await takeThreePhotos();
    await pressControls("Retake Top", "Back");
    expect(await screen.findAllByLabelText(/^Retake /)).toHaveLength(3);
  });
});

test("a library photo is confirmed against its step's angle", async () => {
  await openCapture();
  app.photos.pickedPaths.push(getSamplePhotoPath("top"));
  await pressControls("Continue", "Choose from library");
  expect(await screen.findByText(/^Check that .* from the front/)).toBeOnTheScreen();
});

test("the menu editor marks an item whose capture was refused", async () => {
  await seedRisotto({ genUsed: 6 });
  app = await launchApp(venue.logins.owner);
  await pressControls("Dinner");
  await submitSamplePhotos(app);
  expect(await screen.findByText("3D failed")).toBeOnTheScreen();
});

test("a capture is discarded if another phone has deleted its item", async () => {
  await seedRisotto();
  const device = await startDevice(venue.logins.owner);
  await venue.manager.callEndpoint(productApi.deleteProduct, { params: { id: product.id } });
  await submitSamplePhotos(device);
  await device.waitUntilSynced();
  expect(device.state.captures).toEqual([]);
});

test("capture says offline that it needs a connection", async () => {
  await openCapture();
  await screen.findByText("How wide is the dish?");
  act(() => app.goOffline());
  expect(screen.getByText("Capturing in 3D needs a connection.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Continue")).toBeDisabled();
});

test("the viewer loads the finished model's file", async () => {
  await seedRisotto();
  await seedModel();
  await openProduct();
  await pressControls("View in 3D");
  const [model] = await listServerModels();
  const webView = await screen.findByLabelText("3D model of Risotto");
  expect(webView.props.source.html).toContain(model.url);
});
