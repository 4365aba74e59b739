import { startDevice, type TestDeviceOptions } from "./test-device";
import { createTestVenue } from "./test-venue";

/** Returns the owner's device with a cached menu of one category and the product "Risotto". */
export async function setUpSyncedDevice(options?: TestDeviceOptions) {
  const venue = await createTestVenue();
  const { menu, category, product } = await venue.createMenuTree();
  const device = await startDevice(venue.logins.owner, options);
  const getServerProduct = async () => (await venue.getSnapshot(menu.id)).products[0];
  return { venue, menu, category, product, device, getServerProduct };
}
