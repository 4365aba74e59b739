import { productApi } from "@cloche/domain";
import { randomUUID } from "node:crypto";
import { deleteCampaign, saveCampaign } from "@/application/campaigns";
import { deleteCategory, reorderCategories, saveCategory } from "@/application/categories";
import { applyDesignToAllMenus, saveDesign } from "@/application/designs";
import {
  deleteMenu,
  duplicateMenu,
  reorderMenus,
  saveMenu,
  selectMenuIds,
  selectMenuSnapshot,
} from "@/application/menus";
import { selectFailedMutations } from "@/application/outbox";
import {
  applyBulkAction,
  createProductCountSelector,
  duplicateProduct,
  moveProduct,
  saveProduct,
  selectMenuTree,
  selectProductById,
  setProductAvailability,
} from "@/application/products";
import { signOut } from "@/application/session";
import { refreshSnapshot, selectIsOnline } from "@/application/sync";
import { refreshSnapshotIfStale } from "@/application/sync/snapshot.thunks";
import { createTables, deleteTable, saveTable, selectTables } from "@/application/tables";
import { saveVenue } from "@/application/venue";
import { setUpSyncedDevice } from "./test/synced-device";
import { startDevice } from "./test/test-device";
import { controlApi } from "./test/test-venue";

const WITHOUT_POLLING = { timing: { snapshotPollMs: 600_000 } };

function markSoldOut(venue, { id }) {
  return venue.staff.callEndpoint(productApi.setAvailability, {
    params: { id },
    body: { soldOut: true },
  });
}

describe("another person's mutation", () => {
  it("arrives by the poll", async () => {
    const { device, venue, product } = await setUpSyncedDevice();
    const expected = await markSoldOut(venue, product);
    await device.waitUntil((state) => selectProductById(state, product.id).soldOut);
    expect(selectProductById(device.state, product.id)).toEqual(expected);
  });

  it("arrives when the app returns to the foreground", async () => {
    const { device, venue, product } = await setUpSyncedDevice(WITHOUT_POLLING);
    device.foreground.setValue(false);
    const expected = await markSoldOut(venue, product);
    device.foreground.setValue(true);
    await device.waitUntil((state) => selectProductById(state, product.id).soldOut);
    expect(selectProductById(device.state, product.id)).toEqual(expected);
  });

  it("is detected when this device wrote after it", async () => {
    const { device, venue, product } = await setUpSyncedDevice(WITHOUT_POLLING);
    await markSoldOut(venue, product);
    await device.dispatch(saveProduct(product.id, { price: "12.50" }));
    await device.waitUntilSynced();
    await device.dispatch(refreshSnapshotIfStale());
    expect(selectProductById(device.state, product.id)).toMatchObject({
      soldOut: true,
      price: "12.50",
    });
  });

  it("keeps the identity of the other records and of the tree", async () => {
    const { device, venue, menu, category, product } = await setUpSyncedDevice();
    const sibling = await venue.createProduct(category.id);
    await device.dispatch(refreshSnapshot());
    const previousState = device.state;
    await markSoldOut(venue, product);
    await device.dispatch(refreshSnapshot());
    expect(selectProductById(device.state, sibling.id)).toBe(
      selectProductById(previousState, sibling.id),
    );
    expect(selectMenuTree(device.state, menu.id)).toBe(selectMenuTree(previousState, menu.id));
  });
});

describe("the poll", () => {
  it("downloads no menu after this device's own mutations", async () => {
    const { device, product } = await setUpSyncedDevice(WITHOUT_POLLING);
    await device.dispatch(refreshSnapshot());
    await device.dispatch(saveProduct(product.id, { price: "12.50" }));
    await device.waitUntilSynced();
    device.network.requests.length = 0;
    await device.dispatch(refreshSnapshotIfStale());
    expect(device.network.requests).toMatchObject([{ path: "/me" }]);
  });

  it("finds the server again after a network that did not reach it", async () => {
    const { device } = await setUpSyncedDevice({ timing: { snapshotPollMs: 50 } });
    device.network.intercept(() => Promise.reject(new Error("timeout")));
    await device.waitUntil((state) => !selectIsOnline(state));
    device.network.intercept();
    await expect(device.waitUntil(selectIsOnline)).resolves.toBeUndefined();
  });
});

describe("the stored snapshot", () => {
  async function readSnapshotFile(device) {
    await device.flushCache();
    return device.fileStorage.readText("snapshot.json");
  }

  it("is dropped when the member is removed", async () => {
    const { venue } = await setUpSyncedDevice();
    const device = await startDevice(venue.logins.staff);
    expect(await readSnapshotFile(device)).toContain("Risotto");
    await venue.owner.callEndpoint(controlApi.removeMember, {
      params: { id: venue.id, userId: venue.logins.staff.userId },
    });
    await device.dispatch(refreshSnapshotIfStale());
    expect(await readSnapshotFile(device)).not.toContain("Risotto");
  });

  it("is dropped on sign-out", async () => {
    const { device } = await setUpSyncedDevice();
    await device.dispatch(signOut());
    expect(await readSnapshotFile(device)).not.toContain("Risotto");
  });

  it("takes over acknowledged mutations from the outbox", async () => {
    const { device, product } = await setUpSyncedDevice();
    await device.dispatch(saveProduct(product.id, { price: "12.50" }));
    await device.waitUntilSynced();
    await device.dispatch(refreshSnapshot());
    device.goOffline();
    await device.restart();
    expect(device.state.outbox).toEqual([]);
    expect(selectProductById(device.state, product.id).price).toBe("12.50");
  });
});

test("the session token is not in the Redux state", async () => {
  const { device, venue } = await setUpSyncedDevice();
  expect(JSON.stringify(device.state)).not.toContain(venue.logins.owner.token);
});

test("a new table receives its code without waiting for the poll", async () => {
  const { device, menu } = await setUpSyncedDevice(WITHOUT_POLLING);
  await device.dispatch(saveTable(randomUUID(), { label: "1", menuId: menu.id }));
  await device.waitUntil((state) => selectTables(state)[0].code);
  expect(selectTables(device.state)[0].url).toMatch(/\/t\/\w{10}$/);
});

describe("the overlay predicts the server's result", () => {
  const CAMPAIGN = { title: "Happy hour", endsAt: "2099-01-01T00:00:00.000Z" };

  const scenarios = {
    "venue settings": () => [saveVenue({ currency: "CHF" })],
    "a new menu": ({ menu }, [id]) => [
      saveMenu(menu.id, { languages: ["en", "fr"] }),
      saveDesign(menu.designId, { layout: "grid" }),
      saveMenu(id, { name: " Lunch " }),
      reorderMenus([id, menu.id]),
    ],
    "a duplicated menu": ({ menu, category }, [id, campaignId]) => [
      saveCampaign(campaignId, { ...CAMPAIGN, menuId: menu.id, categoryId: category.id }),
      duplicateMenu(menu.id, { id, name: "Copy" }),
      deleteCampaign(campaignId),
    ],
    "a design applied to all menus": (_records, [id]) => [
      saveMenu(id, { name: "Lunch" }),
      saveDesign(id, { layout: "cards" }),
      applyDesignToAllMenus(id),
    ],
    "a deleted menu's tables": ({ menu }, [id, firstId, secondId]) => [
      createTables(menu.id, [
        { id: firstId, label: "1" },
        { id: secondId, label: "2" },
      ]),
      deleteTable(secondId),
      saveMenu(id, { name: "Lunch" }),
      deleteMenu(menu.id, id),
    ],
    "a deleted category's campaign": ({ menu, category }, [id]) => [
      saveCampaign(id, { ...CAMPAIGN, menuId: menu.id, categoryId: category.id }),
      deleteCategory(category.id),
    ],
    "moved and duplicated products": ({ menu, category, product }, [categoryId, id, copyId]) => [
      saveCategory(categoryId, { menuId: menu.id, names: { en: "Soups" } }),
      reorderCategories(menu.id, [categoryId, category.id]),
      saveProduct(id, { categoryId, names: { en: "Broth" }, price: "4.5" }),
      moveProduct(product.id, categoryId, [product.id, id]),
      duplicateProduct(product.id, copyId),
    ],
    "bulk actions": ({ product }, [copyId]) => [
      duplicateProduct(product.id, copyId),
      setProductAvailability(copyId, { soldOut: true, soldOutUntil: CAMPAIGN.endsAt }),
      applyBulkAction([product.id, copyId], { type: "adjustPrices", percent: -15 }),
      applyBulkAction([copyId], { type: "update", patch: { hidden: true } }),
      applyBulkAction([product.id], { type: "delete" }),
    ],
  };

  const selectListedCount = createProductCountSelector(({ hidden }) => !hidden);

  /** Omits what only the server knows: a menu's `position` and a table's code. */
  function selectVisibleData(state) {
    const menus = selectMenuIds(state).map((id) => selectMenuSnapshot(state, id));
    return {
      menus: menus.map((snapshot) => ({ ...snapshot, menu: { ...snapshot.menu, position: 0 } })),
      listedCounts: selectMenuIds(state).map((id) => selectListedCount(state, id)),
      tables: selectTables(state).map(({ id, label, menuId }) => ({ id, label, menuId })),
    };
  }

  it.each(Object.entries(scenarios))("for %s", async (_name, createThunks) => {
    const { device, ...records } = await setUpSyncedDevice();
    device.goOffline();
    const ids = [randomUUID(), randomUUID(), randomUUID()];
    for (const thunk of createThunks(records, ids)) await device.dispatch(thunk);
    const predicted = selectVisibleData(device.state);
    device.goOnline();
    await device.waitUntilSynced();
    await device.dispatch(refreshSnapshot());
    expect(selectFailedMutations(device.state)).toEqual([]);
    expect(predicted).toEqual(selectVisibleData(device.state));
  });
});
