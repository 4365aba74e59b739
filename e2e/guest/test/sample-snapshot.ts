import { randomUUID } from "node:crypto";
import { createEmptyMenu, createEmptyProduct, DEFAULT_DESIGN } from "@cloche/domain";

const IMAGE_URL =
  "data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='40' height='30'/%3E";

/**
 * Returns options for `renderPreviewPage` with one of everything that the page can show.
 * `mapText` replaces each text that a venue writes.
 */
export function createPreviewOptions(design = {}, mapText = (text) => text) {
  const createTranslations = (text) => ({ en: mapText(text) });
  const category = { id: "mains", names: createTranslations("Mains"), schedule: null };
  const products = [
    {
      names: { en: mapText("Mushroom risotto"), de: mapText("Steinpilzrahmrisotto") },
      descriptions: createTranslations("Porcini, chanterelles and Parmesan."),
      portion: mapText("320 g"),
      price: "18.50",
      discountPct: 20,
      calories: 620,
      prepMin: 20,
      allergens: ["gluten", "sulphites"],
      chefPick: true,
    },
    {
      names: createTranslations("Lemonade"),
      variants: [{ id: randomUUID(), names: createTranslations("Glass"), price: "4.00" }],
      soldOut: true,
      vegan: true,
    },
    { names: createTranslations("Negroni"), price: "11.00", containsAlcohol: true },
  ].map((fields, position) => ({
    ...createEmptyProduct({
      id: `product-${position}`,
      categoryId: category.id,
      currency: "EUR",
      position,
    }),
    ...fields,
  }));
  const photo = {
    productId: products[0].id,
    kind: "photo",
    status: "ready",
    url: IMAGE_URL,
    thumbUrl: IMAGE_URL,
  };
  const menu = createEmptyMenu({
    id: "dinner",
    venueId: "venue",
    languages: ["en", "de"],
    position: 0,
  });

  return {
    language: "en",
    colorScheme: "light",
    now: new Date("2027-01-08T18:00:00Z"),
    venue: {
      id: "venue",
      name: mapText("Test Kitchen"),
      type: "restaurant",
      url: "https://menu.example.com/m/test",
      defaultLang: "en",
      timeZone: "Europe/Berlin",
      address: mapText("12 Market Street"),
      phone: mapText("+44 20 7946 0000"),
      openingHours: [{ days: [2, 3, 4], from: "12:00", to: "23:00" }],
      acceptsReservations: true,
    },
    snapshot: {
      menu: { ...menu, name: mapText("Dinner"), ageGate: true },
      design: { ...DEFAULT_DESIGN, coverUrl: IMAGE_URL, logoUrl: IMAGE_URL, ...design },
      categories: [category],
      products,
      media: [photo, photo],
      campaigns: [
        {
          title: mapText("Game season"),
          imageUrl: IMAGE_URL,
          endsAt: "2027-02-01T00:00:00Z",
          categoryId: null,
        },
      ],
    },
  };
}
