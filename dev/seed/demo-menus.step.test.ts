import { join } from "node:path";
import { CAPTURE_ANGLES, menuApi, productPatchSchema, sessionApi } from "@cloche/domain";
import { QUERY_PARAMETERS } from "@cloche/guest-menu";
import { beforeAll, describe, expect, test, vi } from "vitest";
import { setUpServer } from "../../apps/server/src/test/set-up-server";
import { addDish } from "../add-dish/add-dish";
import { getSampleDishDirectory } from "../sample-dishes/sample-dishes";
import { TEST_EMAILS, TEST_PASSWORD } from "../test-logins";
import { ApiClient } from "../testing/api-client";
import { ensureDemoVenue } from "./demo-venue";
import { seedDemo } from "./seed-demo";

const server = await setUpServer();
await seedDemo(server.services);
const venueId = await ensureDemoVenue(server.services);
const { token } = await server.anonymous.callEndpoint(sessionApi.signInWithPassword, {
  body: { email: TEST_EMAILS.owner, password: TEST_PASSWORD },
});
const owner = new ApiClient(server.url, { token, venueId });

async function readMainMenu() {
  const { menus } = await owner.callEndpoint(menuApi.listMenus);
  return owner.callEndpoint(menuApi.getMenu, { params: { id: menus[0].id } });
}

describe("the demo seed", () => {
  test("publishes a menu that guests see in the middle of the night", async () => {
    server.clock.setTime("2030-01-06T03:00:00Z");
    const { body } = await server.anonymous.sendRequest({ url: "/m/demo" });
    expect(body).toContain("Pizza Margherita");
  });

  test("names every product in each of the menu's languages", async () => {
    const { menu, products } = await readMainMenu();
    const untranslated = products.filter(({ names }) =>
      menu.languages.some((language) => !names[language]),
    );
    expect(menu.languages).toHaveLength(6);
    expect(untranslated).toEqual([]);
  });

  test("holds only products that the API would accept", async () => {
    const { products } = await readMainMenu();
    expect(products.filter((product) => !productPatchSchema.safeParse(product).success)).toEqual(
      [],
    );
  });

  test("queues a model for each sample dish", async () => {
    const { media } = await readMainMenu();
    expect(media.filter(({ kind }) => kind === "model")).toHaveLength(3);
  });

  test("spends none of the allowance", async () => {
    const { venues } = await owner.callEndpoint(sessionApi.getCurrentUser);
    expect(venues[0]).toMatchObject({ slug: "demo", genUsed: 0 });
  });
});

describe("adding a dish to the demo", () => {
  const photoPaths = CAPTURE_ANGLES.map((angle) =>
    join(getSampleDishDirectory("pancakes"), `${angle}.jpg`),
  );

  function addSampleDish(fields) {
    return addDish(server.url, { photoPaths, dishWidthCm: 22, name: "Crêpes", ...fields }, vi.fn());
  }

  beforeAll(() => server.startWorker());

  test("returns the guest URL of the new product", async () => {
    const url = await addSampleDish({});
    const { products } = await readMainMenu();
    const { id } = products.find(({ names }) => names.en === "Crêpes");
    expect(url).toBe(`${server.url}/m/demo?${QUERY_PARAMETERS.productId}=${id}`);
  });

  test("leaves no product behind when the job fails", async () => {
    server.modelGenerator.failNextJob(venueId, "no_dish_found");
    await expect(addSampleDish({ name: "Empty table" })).rejects.toThrow("A photo shows no dish");
    const { products } = await readMainMenu();
    expect(products.map(({ names }) => names.en)).not.toContain("Empty table");
  });

  test("names a file that does not exist", async () => {
    await expect(addSampleDish({ photoPaths: ["/missing.jpg"] })).rejects.toThrow(
      "Cannot read /missing.jpg",
    );
  });

  test("names a file that is not an image", async () => {
    await expect(addSampleDish({ photoPaths: [import.meta.filename] })).rejects.toThrow(
      `The server refused ${import.meta.filename}`,
    );
  });
});
