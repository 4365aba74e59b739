import { writeFileSync } from "node:fs";
import { applyBulkAction, saveProduct, selectProductById } from "@/application/products";
import { refreshSnapshot } from "@/application/sync";
import { listFiles } from "./test/list-files";
import { setUpSyncedDevice } from "./test/synced-device";

describe("the outbox file", () => {
  it("applies a percentage once when the user repeats it after a failed write", async () => {
    const { device, product, getServerProduct } = await setUpSyncedDevice();
    jest.spyOn(device.fileStorage, "writeText").mockImplementationOnce(async () => {
      await getServerProduct();
      throw new Error("ENOSPC");
    });
    const raisePrices = () =>
      device.dispatch(applyBulkAction([product.id], { type: "adjustPrices", percent: 10 }));
    await expect(raisePrices()).rejects.toThrow("ENOSPC");
    await raisePrices();
    await device.waitUntilSynced();
    expect((await getServerProduct()).price).toBe("11.00");
  });

  it("withdraws a mutation that it could not store", async () => {
    const { device, product } = await setUpSyncedDevice();
    device.goOffline();
    jest.spyOn(device.fileStorage, "writeText").mockRejectedValueOnce(new Error("ENOSPC"));
    await expect(device.dispatch(saveProduct(product.id, { price: "12.50" }))).rejects.toThrow(
      "ENOSPC",
    );
    expect(selectProductById(device.state, product.id).price).toBe("10.00");
  });

  it("is the only file that a mutation and its acknowledgement write", async () => {
    const { device, product } = await setUpSyncedDevice({ timing: { snapshotPollMs: 600_000 } });
    await device.dispatch(refreshSnapshot());
    const writeText = jest.spyOn(device.fileStorage, "writeText");
    await device.dispatch(saveProduct(product.id, { price: "12.50" }));
    await device.waitUntilSynced();
    await device.flushCache();
    expect(new Set(writeText.mock.calls.map(([name]) => name))).toEqual(new Set(["outbox.json"]));
  });

  it("opens in the format of version 1", async () => {
    const { device, venue, product, getServerProduct } = await setUpSyncedDevice();
    const entry = {
      id: "0b9f3c1e-6a52-4f0d-8f57-3d2f7c9a1e44",
      userId: venue.logins.owner.userId,
      venueId: venue.id,
      serverErrorCount: 0,
      status: "pending",
      mutation: { type: "putProduct", params: { id: product.id }, body: { price: "12.50" } },
    };
    const content = { version: 1, outbox: [entry], uploads: [], captures: [] };
    writeFileSync(device.fileStorage.getUri("outbox.json"), JSON.stringify(content));
    await device.restart();
    await device.waitUntilSynced();
    expect((await getServerProduct()).price).toBe("12.50");
  });

  it("is set aside and reported when it is unreadable", async () => {
    const { device } = await setUpSyncedDevice();
    writeFileSync(device.fileStorage.getUri("outbox.json"), '{"version":2}');
    await device.restart();
    expect(listFiles(device, "outbox-unreadable")).toHaveLength(1);
    expect(device.reportedErrors.splice(0)).toHaveLength(1);
  });
});

describe("a power loss", () => {
  /** Runs `action`, then restarts the app with every file that `action` wrote left empty. */
  async function losePowerAfter(device, action) {
    const writeText = jest.spyOn(device.fileStorage, "writeText");
    await action();
    await device.flushCache();
    await device.kill();
    for (const [name] of writeText.mock.calls) writeFileSync(device.fileStorage.getUri(name), "");
    await device.start();
    device.reportedErrors.splice(0);
  }

  it("keeps the mutations from before the last two minutes of continuous editing", async () => {
    const { device, product } = await setUpSyncedDevice();
    device.goOffline();
    const startMs = Date.now();
    const clock = jest.spyOn(Date, "now");
    async function editEveryHalfMinute(...minutes) {
      for (const minute of minutes) {
        clock.mockReturnValue(startMs + minute * 60_000);
        await device.dispatch(saveProduct(product.id, { price: minute.toFixed(2) }));
      }
    }
    await editEveryHalfMinute(1, 1.5, 2, 2.5, 3, 3.5, 4);
    await losePowerAfter(device, () => editEveryHalfMinute(4.5, 5));
    clock.mockRestore();
    expect(selectProductById(device.state, product.id).price).toBe("3.50");
  });

  it("keeps the menu and the mutations from before the app's last start", async () => {
    const { device, product } = await setUpSyncedDevice();
    device.goOffline();
    await device.dispatch(saveProduct(product.id, { price: "12.50" }));
    await device.restart();
    await losePowerAfter(device, () => device.dispatch(saveProduct(product.id, { calories: 1 })));
    expect(selectProductById(device.state, product.id).price).toBe("12.50");
  });

  it("that empties the cache costs a sign-in and no mutation", async () => {
    const { device, venue, product, getServerProduct } = await setUpSyncedDevice();
    device.goOffline();
    await device.dispatch(saveProduct(product.id, { price: "12.50" }));
    await device.kill();
    for (const name of ["session.json", "snapshot.json"]) {
      writeFileSync(device.fileStorage.getUri(name), "");
    }
    device.goOnline();
    await device.start();
    await device.signIn(venue.logins.owner);
    await device.waitUntilSynced();
    expect((await getServerProduct()).price).toBe("12.50");
  });
});
