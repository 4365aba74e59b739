import { setUpServer } from "../../../apps/server/src/test/set-up-server";
import { GUEST_HOSTNAME } from "./guest-browser";

/** Publishes a menu of `productsByCategory`, whose products are names or product fields. */
export async function addMenu(venue, productsByCategory, menuFields = {}) {
  const menu = await venue.createMenu({ published: true, ...menuFields });
  const categories = [];
  const products = [];
  for (const [name, entries] of Object.entries(productsByCategory)) {
    const category = await venue.createCategory(menu.id, { names: { en: name } });
    categories.push(category);
    for (const entry of entries) {
      const fields = typeof entry === "string" ? { names: { en: entry } } : entry;
      products.push(await venue.createProduct(category.id, fields));
    }
  }
  return { menu, categories, products };
}

export async function addPhoto(venue, product, bytes) {
  const { url } = await venue.owner.uploadImage(bytes);
  return venue.attachPhoto(product.id, url);
}

/** Call once at the top of a test file. `publishMenu` gives each test a venue of its own. */
export async function setUpGuestServer(options = {}) {
  const server = await setUpServer({ publicHostname: GUEST_HOSTNAME, ...options });
  async function publishMenu(productsByCategory, menuFields = {}, venueFields = {}) {
    const venue = await server.createVenue(venueFields);
    const url = `${server.services.publicUrl}/m/${venue.slug}`;
    return { venue, url, ...(await addMenu(venue, productsByCategory, menuFields)) };
  }
  return { server, publishMenu };
}

/** Enough products to scroll through. */
export const LONG_MENU = Object.fromEntries(
  ["Starters", "Mains", "Desserts"].map((name) => [
    name,
    Array.from({ length: 5 }, (_, index) => ({
      names: { en: `${name} ${index + 1}` },
      descriptions: { en: "Slowly cooked with seasonal vegetables and herbs. ".repeat(4) },
      allergens: [],
    })),
  ]),
);
