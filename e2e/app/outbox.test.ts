import { menuApi, productApi } from "@cloche/domain";
import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import { saveCategory } from "@/application/categories";
import { selectMediaSlots } from "@/application/media";
import { saveMenu, selectMenuById, setMenuPublished } from "@/application/menus";
import {
  retryMutation,
  selectFailedMutations,
  selectIsAvailabilityUnsent,
  selectUnsentCount,
} from "@/application/outbox";
import {
  applyBulkAction,
  deleteProduct,
  saveProduct,
  selectProductById,
  setProductAvailability,
} from "@/application/products";
import { selectIsSessionExpired, signInWithPassword, signOut } from "@/application/session";
import { refreshSnapshot } from "@/application/sync";
import { enqueuePhoto, retryUpload, selectFailedUploads } from "@/application/uploads";
import { createErrorResponse, dropResponse, interceptMatching } from "./test/fake-network";
import { listFiles } from "./test/list-files";
import { getSamplePhotoPath } from "./test/node-photo-service";
import { setUpSyncedDevice } from "./test/synced-device";
import { controlApi } from "./test/test-venue";

const PHOTO = { uri: getSamplePhotoPath(), format: "jpeg" };
const RAISE_PRICES = { type: "adjustPrices", percent: 10 };

function answerWith(device, prefix, status, count?) {
  device.network.intercept(interceptMatching(prefix, () => createErrorResponse(status), count));
}

/** Makes every write fail, and returns a function that ends the failure. */
function simulateFullDisk(device) {
  const spies = [
    jest.spyOn(device.fileStorage, "writeText").mockRejectedValue(new Error("ENOSPC")),
    // redux-persist logs each failure that it passes to the crash reporter.
    jest.spyOn(console, "error").mockImplementation(() => {}),
  ];
  return () => {
    for (const spy of spies) spy.mockRestore();
    device.reportedErrors.splice(0);
  };
}

describe("a mutation made offline", () => {
  async function setUpOfflineMutation() {
    const context = await setUpSyncedDevice();
    context.device.goOffline();
    await context.device.dispatch(saveProduct(context.product.id, { price: "12.50" }));
    return context;
  }

  it("shows on the cached menu after the app is killed", async () => {
    const { device, product } = await setUpOfflineMutation();
    await device.restart();
    expect(selectProductById(device.state, product.id)).toEqual({ ...product, price: "12.50" });
  });

  it("reaches the server after the cache is corrupted", async () => {
    const { device, getServerProduct } = await setUpOfflineMutation();
    writeFileSync(device.fileStorage.getUri("snapshot.json"), "{");
    await device.restart();
    device.goOnline();
    await device.waitUntilSynced();
    expect((await getServerProduct()).price).toBe("12.50");
  });

  it("keeps a newer change to another field", async () => {
    const { device, venue, product, getServerProduct } = await setUpOfflineMutation();
    await venue.manager.callEndpoint(productApi.putProduct, {
      params: { id: product.id },
      body: { allergens: ["milk"] },
    });
    device.goOnline();
    await device.waitUntilSynced();
    expect(await getServerProduct()).toMatchObject({ price: "12.50", allergens: ["milk"] });
  });

  it("resumes after a 401 when the same user signs in", async () => {
    const { device, venue, menu } = await setUpOfflineMutation();
    const { userId, email } = venue.logins.owner;
    await venue.owner.callEndpoint(controlApi.revokeSessions, { params: { id: userId } });
    device.goOnline();
    await device.waitUntil(selectIsSessionExpired);
    await device.dispatch(signInWithPassword({ email, password: venue.password }));
    await device.waitUntilSynced();
    const { products } = await venue.manager.callEndpoint(menuApi.getMenu, {
      params: { id: menu.id },
    });
    expect(products[0].price).toBe("12.50");
  });

  it("is neither shown to nor sent by another user", async () => {
    const { device, venue, product } = await setUpOfflineMutation();
    await device.dispatch(signOut());
    device.goOnline();
    await device.signIn(venue.logins.manager);
    await device.dispatch(refreshSnapshot());
    expect(selectProductById(device.state, product.id).price).toBe("10.00");
    expect(device.state.outbox).toMatchObject([{ status: "pending" }]);
  });

  it("never gets another user's token while its own session is still on disk", async () => {
    const { device, venue } = await setUpOfflineMutation();
    const restoreDisk = simulateFullDisk(device);
    await device.dispatch(signOut());
    device.goOnline();
    await expect(device.signIn(venue.logins.manager)).rejects.toThrow("ENOSPC");
    await device.kill();
    restoreDisk();
    expect(await device.tokenStore.getToken()).toBeNull();
  });

  it("lets another user sign in once storage is available again", async () => {
    const { device, venue } = await setUpOfflineMutation();
    const restoreDisk = simulateFullDisk(device);
    await device.dispatch(signOut());
    await expect(device.flushCache()).rejects.toThrow("ENOSPC");
    restoreDisk();
    device.goOnline();
    await device.signIn(venue.logins.manager);
    expect(device.state.session.user.id).toBe(venue.logins.manager.userId);
  });

  it("fails with its reason and values when the product was deleted", async () => {
    const { device, venue, product } = await setUpOfflineMutation();
    await venue.manager.callEndpoint(productApi.deleteProduct, { params: { id: product.id } });
    device.goOnline();
    await device.waitUntilSynced();
    expect(selectFailedMutations(device.state)).toMatchObject([
      {
        subjectName: "Risotto",
        failure: { code: "deleted" },
        mutation: { body: { price: "12.50" } },
      },
    ]);
  });
});

describe("sending a mutation", () => {
  it.each([429, 502, 503, 504])("keeps retrying on status %d", async (status) => {
    const { device, product, getServerProduct } = await setUpSyncedDevice();
    answerWith(device, "PUT", status, 6);
    await device.dispatch(saveProduct(product.id, { price: "12.50" }));
    await device.waitUntilSynced();
    expect((await getServerProduct()).price).toBe("12.50");
  });

  it("does not take a captive portal's page for an acknowledgement", async () => {
    const { device, product, getServerProduct } = await setUpSyncedDevice();
    device.network.intercept(
      interceptMatching("PUT", async () => ({ status: 200, data: "<html>" }), 1),
    );
    await device.dispatch(saveProduct(product.id, { price: "12.50" }));
    await device.waitUntilSynced();
    expect((await getServerProduct()).price).toBe("12.50");
  });

  it("fails on the fifth 500", async () => {
    const { device, product } = await setUpSyncedDevice();
    answerWith(device, "PUT", 500);
    await device.dispatch(saveProduct(product.id, { price: "12.50" }));
    await device.waitUntil((state) => selectFailedMutations(state).length === 1);
    expect(device.network.requests.filter(({ method }) => method === "PUT")).toHaveLength(5);
  });

  it("goes on after a refused one", async () => {
    const { device, venue, menu, category, product } = await setUpSyncedDevice();
    answerWith(device, "PUT /products", 422);
    await device.dispatch(saveProduct(product.id, { price: "12.50" }));
    await device.dispatch(saveCategory(category.id, { names: { en: "Rice" } }));
    await device.waitUntilSynced();
    expect((await venue.getSnapshot(menu.id)).categories[0].names.en).toBe("Rice");
  });

  it("shows the server's value again after a refusal", async () => {
    const { device, product } = await setUpSyncedDevice();
    answerWith(device, "PUT", 403);
    await device.dispatch(saveProduct(product.id, { price: "12.50" }));
    await device.waitUntilSynced();
    expect(selectProductById(device.state, product.id).price).toBe("10.00");
  });

  it("sends a failed one again on Retry", async () => {
    const { device, product, getServerProduct } = await setUpSyncedDevice();
    answerWith(device, "PUT", 403, 1);
    await device.dispatch(saveProduct(product.id, { price: "12.50" }));
    await device.waitUntilSynced();
    await device.dispatch(retryMutation(selectFailedMutations(device.state)[0].id));
    await device.waitUntilSynced();
    expect((await getServerProduct()).price).toBe("12.50");
  });

  it("applies a percentage once when its response is lost", async () => {
    const { device, product, getServerProduct } = await setUpSyncedDevice();
    device.network.intercept(interceptMatching("POST", dropResponse, 2));
    await device.dispatch(applyBulkAction([product.id], RAISE_PRICES));
    await device.waitUntilSynced();
    expect((await getServerProduct()).price).toBe("11.00");
  });

  it("shows an unacknowledged percentage once on a snapshot that contains it", async () => {
    const { device, product } = await setUpSyncedDevice();
    device.network.intercept(interceptMatching("POST", dropResponse));
    await device.dispatch(applyBulkAction([product.id], RAISE_PRICES));
    await device.waitUntil(({ snapshot }) => snapshot.products.byId[product.id].price === "11.00");
    expect(selectProductById(device.state, product.id).price).toBe("11.00");
  });
});

describe("retrying a failed mutation", () => {
  async function retryFirstFailure(device) {
    await device.waitUntilSynced();
    await device.dispatch(retryMutation(selectFailedMutations(device.state)[0].id));
    await device.waitUntilSynced();
  }

  it("keeps allergens that were corrected after it failed", async () => {
    const { device, product, getServerProduct } = await setUpSyncedDevice();
    answerWith(device, "PUT", 403, 1);
    await device.dispatch(saveProduct(product.id, { price: "12.50", allergens: ["milk"] }));
    await device.dispatch(saveProduct(product.id, { allergens: ["milk", "nuts"] }));
    await retryFirstFailure(device);
    expect(await getServerProduct()).toMatchObject({ price: "12.50", allergens: ["milk", "nuts"] });
  });

  it("creates a category with everything that was done inside it", async () => {
    const { device, venue, menu } = await setUpSyncedDevice();
    const [categoryId, id] = [randomUUID(), randomUUID()];
    answerWith(device, "PUT", 402, 1);
    device.goOffline();
    await device.dispatch(saveCategory(categoryId, { menuId: menu.id, names: { en: "Wine" } }));
    await device.dispatch(saveProduct(id, { categoryId, names: { en: "Rioja" }, price: "5.00" }));
    await device.dispatch(saveProduct(id, { allergens: ["sulphites"] }));
    await device.dispatch(
      applyBulkAction([id], { type: "update", patch: { containsAlcohol: true } }),
    );
    await device.dispatch(applyBulkAction([id], RAISE_PRICES));
    device.goOnline();
    await retryFirstFailure(device);
    expect((await venue.getSnapshot(menu.id)).products[1]).toMatchObject({
      price: "5.50",
      allergens: ["sulphites"],
      containsAlcohol: true,
    });
  });

  it("is not offered once a later mutation has replaced it", async () => {
    const { device, product } = await setUpSyncedDevice();
    answerWith(device, "POST", 403, 1);
    await device.dispatch(
      applyBulkAction([product.id], { type: "update", patch: { soldOut: false } }),
    );
    await device.dispatch(setProductAvailability(product.id, { soldOut: true }));
    await device.waitUntilSynced();
    expect(selectFailedMutations(device.state)).toEqual([]);
  });
});

describe("a queued photo", () => {
  async function setUpQueuedPhoto() {
    const context = await setUpSyncedDevice();
    context.device.goOffline();
    await context.device.dispatch(enqueuePhoto(PHOTO, { type: "product", id: context.product.id }));
    return context;
  }

  it("survives a killed app and is attached after reconnecting", async () => {
    const { device, venue, menu, product } = await setUpQueuedPhoto();
    await device.restart();
    device.goOnline();
    await device.waitUntilSynced();
    expect((await venue.getSnapshot(menu.id)).media).toMatchObject([{ productId: product.id }]);
  });

  it("does not hold up a sold-out change", async () => {
    const { device, product, getServerProduct } = await setUpQueuedPhoto();
    device.network.intercept(interceptMatching("POST /media", () => new Promise(() => {})));
    await device.dispatch(setProductAvailability(product.id, { soldOut: true }));
    device.goOnline();
    await device.waitUntil((state) => !selectIsAvailabilityUnsent(state, product.id));
    expect((await getServerProduct()).soldOut).toBe(true);
  });

  it("keeps its file for Retry when it is refused", async () => {
    const { device, product } = await setUpQueuedPhoto();
    answerWith(device, "POST /media", 413, 1);
    device.goOnline();
    await device.waitUntilSynced();
    await device.dispatch(retryUpload(selectFailedUploads(device.state)[0].id));
    await device.waitUntilSynced();
    expect(selectMediaSlots(device.state, product.id)).toMatchObject([{ kind: "photo" }]);
  });

  it("is discarded with its product", async () => {
    const { device, product } = await setUpQueuedPhoto();
    await device.dispatch(deleteProduct(product.id));
    expect([...device.state.uploads, ...listFiles(device, "photo")]).toEqual([]);
  });

  it("sets a design's image", async () => {
    const { device, venue, menu } = await setUpSyncedDevice();
    await device.dispatch(
      enqueuePhoto(PHOTO, { type: "design", id: menu.designId, field: "coverUrl" }),
    );
    await device.waitUntilSynced();
    expect((await venue.getSnapshot(menu.id)).design.coverUrl).toContain("/media/");
  });
});

describe("publishing", () => {
  it("follows the mutations before it", async () => {
    const { device, venue, menu } = await setUpSyncedDevice();
    await device.dispatch(saveMenu(menu.id, { name: "Supper" }));
    await device.dispatch(setMenuPublished(menu.id, true));
    expect((await venue.getSnapshot(menu.id)).menu).toMatchObject({
      name: "Supper",
      published: true,
    });
    expect(selectMenuById(device.state, menu.id).published).toBe(true);
  });

  it("is refused offline instead of being queued", async () => {
    const { device, menu } = await setUpSyncedDevice();
    device.goOffline();
    await expect(device.dispatch(setMenuPublished(menu.id, true))).rejects.toMatchObject({
      code: "network_unavailable",
    });
    expect(selectUnsentCount(device.state)).toBe(0);
  });
});
