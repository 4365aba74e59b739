import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { deleteCategory, reorderCategories, saveCategory } from "@/application/categories";
import { selectMenuSnapshot } from "@/application/menus";
import { selectFailedMutations } from "@/application/outbox";
import {
  applyBulkAction,
  deleteProduct,
  reorderProducts,
  saveProduct,
  selectMenuTree,
  setProductAvailability,
} from "@/application/products";
import { selectIsSessionExpired, signInWithPassword } from "@/application/session";
import { createTaskQueue } from "@/application/store/task-queue";
import { refreshSnapshot } from "@/application/sync";
import { refreshSnapshotIfStale } from "@/application/sync/snapshot.thunks";
import { createErrorResponse, dropResponse } from "./test/fake-network";
import { formatCents, ReferenceMenu } from "./test/reference-menu";
import { startDevice } from "./test/test-device";
import { controlApi, createTestVenue } from "./test/test-venue";

const ROLES = ["owner", "manager", "staff"];

/** Each returns a thunk, or nothing when the device has no such record. */
const MUTATIONS = {
  createCategory: ({ menuId, value }) =>
    saveCategory(randomUUID(), { menuId, names: { en: `Category ${value}` } }),
  renameCategory: ({ categoryId, value }) =>
    categoryId && saveCategory(categoryId, { names: { de: `Gang ${value}` } }),
  deleteCategory: ({ categoryId }) => categoryId && deleteCategory(categoryId),
  reorderCategories: ({ menuId, categoryIds }) =>
    reorderCategories(menuId, categoryIds.toReversed()),
  createProduct: ({ categoryId, value }) =>
    categoryId &&
    saveProduct(randomUUID(), { categoryId, names: { en: `Dish ${value}` }, price: "5.00" }),
  renameProduct: ({ productId, value }) =>
    productId && saveProduct(productId, { names: { [value % 2 ? "en" : "fr"]: `Name ${value}` } }),
  setPrice: ({ productId, value }) =>
    productId && saveProduct(productId, { price: formatCents(value) }),
  setAllergens: ({ productId, value }) =>
    productId && saveProduct(productId, { allergens: value % 2 ? ["milk"] : [] }),
  setAvailability: ({ productId, value }) =>
    productId && setProductAvailability(productId, { soldOut: value % 3 > 0 }),
  moveProduct: ({ productId, categoryId }) => productId && saveProduct(productId, { categoryId }),
  reorderProducts: ({ categoryId, productIds }) =>
    categoryId && reorderProducts(categoryId, productIds.toReversed()),
  raisePrices: ({ productId, productIds }) =>
    productId && applyBulkAction(productIds, { type: "adjustPrices", percent: 10 }),
  deleteProduct: ({ productId }) => productId && deleteProduct(productId),
};

const FAULTS = {
  none: (_request, send) => send(),
  droppedRequest: () => Promise.reject(new Error("The request was lost")),
  droppedResponse: dropResponse,
  repeatedRequest: (_request, send) => send().then(send),
  unavailable: () => createErrorResponse(503, "service_unavailable"),
};

const DEVICE_EVENTS = {
  goOffline: ({ device }) => device.goOffline(),
  restart: ({ device }) => device.restart(),
  async expireToken(member, venue) {
    await venue.owner.callEndpoint(controlApi.revokeSessions, { params: { id: member.userId } });
    member.isTokenExpired = true;
  },
  async synchronize(member, { password }) {
    const { device, email } = member;
    device.goOnline();
    if (member.isTokenExpired) {
      await device.dispatch(refreshSnapshot()).catch(() => undefined);
      await device.waitUntil(selectIsSessionExpired);
      await device.dispatch(signInWithPassword({ email, password }));
      member.isTokenExpired = false;
    }
    await device.waitUntilSynced();
    await device.dispatch(refreshSnapshot());
  },
};

const stepArbitrary = fc.record({
  role: fc.constantFrom("owner", "manager", ...ROLES),
  action: fc.constantFrom(...Object.keys({ ...MUTATIONS, ...DEVICE_EVENTS })),
  recordIndex: fc.nat(59),
  value: fc.integer({ min: 1, max: 9999 }),
  faults: fc.array(fc.constantFrom(...Object.keys(FAULTS)), { maxLength: 2 }),
});

function summarizeMenu({ categories, products }) {
  return categories.map((category) => ({
    id: category.id,
    names: { ...category.names },
    products: products
      .filter(({ categoryId }) => categoryId === category.id)
      .map(({ id, names, price, soldOut, allergens }) => ({
        id,
        names,
        price,
        soldOut,
        allergens,
      })),
  }));
}

async function setUpTeam() {
  const venue = await createTestVenue();
  const { id: menuId } = await venue.createMenu();
  for (const { id } of [await venue.createCategory(menuId), await venue.createCategory(menuId)]) {
    await Promise.all([venue.createProduct(id), venue.createProduct(id)]);
  }
  const reference = new ReferenceMenu(summarizeMenu(await venue.getSnapshot(menuId)));

  // Writes reach the server one at a time, so that their order of arrival is known.
  const runInOrder = createTaskQueue();
  const deliverWrite = (request, send) =>
    runInOrder(async () => {
      const response = await send();
      if (response.status !== 401) reference.receiveRequest(request);
      return response;
    });

  const members = {};
  for (const role of ROLES) {
    const device = await startDevice(venue.logins[role]);
    const faults = [];
    device.network.intercept((request, send) => {
      if (!request.headers["Idempotency-Key"]) return send();
      return FAULTS[faults.shift() ?? "none"](request, () => deliverWrite(request, send));
    });
    members[role] = { ...venue.logins[role], device, faults };
  }
  return { venue, menuId, reference, members };
}

function createMutation({ role, action, recordIndex, value }, state, menuId) {
  const tree = selectMenuTree(state, menuId);
  const categoryIds = tree.map(({ categoryId }) => categoryId);
  const productIds = tree.flatMap((node) => node.productIds);
  const categoryId = categoryIds[recordIndex % categoryIds.length];
  const productId = productIds[recordIndex % productIds.length];
  const createThunk = MUTATIONS[role === "staff" ? "setAvailability" : action];
  return createThunk({ menuId, categoryIds, categoryId, productIds, productId, value });
}

async function assertConvergence(steps) {
  const { venue, menuId, reference, members } = await setUpTeam();
  let mutationCount = 0;
  for (const step of steps) {
    const member = members[step.role];
    member.faults.push(...step.faults);
    if (step.action in DEVICE_EVENTS) {
      await DEVICE_EVENTS[step.action](member, venue);
      continue;
    }
    const thunk = createMutation(step, member.device.state, menuId);
    if (!thunk) continue;
    await member.device.dispatch(thunk);
    mutationCount++;
  }

  const devices = ROLES.map((role) => members[role].device);
  for (const role of ROLES) await DEVICE_EVENTS.synchronize(members[role], venue);
  await Promise.all(devices.map((device) => device.dispatch(refreshSnapshotIfStale())));
  // A new device has neither cache nor outbox, so it shows exactly what the server has.
  const newDevice = await startDevice({ token: await devices[0].tokenStore.getToken() });

  expect(reference.seenKeys.size).toBe(mutationCount);
  for (const { state } of [newDevice, ...devices]) {
    expect(summarizeMenu(selectMenuSnapshot(state, menuId))).toEqual(reference.categories);
  }
  const failedKeys = devices.flatMap(({ state }) =>
    selectFailedMutations(state).map(({ id }) => id),
  );
  expect(failedKeys.toSorted()).toEqual(reference.refusedKeys.toSorted());
  await Promise.all([newDevice, ...devices].map((device) => device.kill()));
}

test("three devices on faulty networks end equal to the server and to a reference model", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 50, maxLength: 50 });
  await fc.assert(fc.asyncProperty(fc.noBias(stepsArbitrary), assertConvergence), {
    seed: 20270107,
    numRuns: 4,
    endOnFailure: true,
  });
});
