import { applyDiscount, type Menu, type VenueType } from "@cloche/domain";
import { findImageUrl, type ListedCategory, type ListedProduct } from "./menu-content";
import type { GuestVenue, PageContext } from "./page-context";
import { addDefaultText, getText } from "./venue-text";

const SCHEMA_TYPES: Record<VenueType, string> = {
  restaurant: "Restaurant",
  cafe: "CafeOrCoffeeShop",
  bar: "BarOrPub",
  hotel: "Hotel",
};

function describeOffers(product: ListedProduct, context: PageContext): object | undefined {
  const describeOffer = (price: string, name?: string): object => ({
    "@type": "Offer",
    name,
    price: applyDiscount(price, product.discountPct, product.currency),
    priceCurrency: product.currency,
    availability: product.isSoldOut ? "https://schema.org/SoldOut" : undefined,
  });
  if (product.marketPrice) return { "@type": "Offer", description: "Market price" };
  if (product.variants.length > 0) {
    return product.variants.map(({ price, names }) =>
      describeOffer(price, getText(names, context)),
    );
  }
  return product.price === null ? undefined : describeOffer(product.price);
}

function describeProduct(product: ListedProduct, context: PageContext): object {
  const diets = [
    product.vegan && "https://schema.org/VeganDiet",
    product.glutenFree && "https://schema.org/GlutenFreeDiet",
  ].filter(Boolean);
  return {
    "@type": "MenuItem",
    name: getText(product.names, context),
    description: getText(product.descriptions, context) || undefined,
    image: findImageUrl(product),
    offers: describeOffers(product, context),
    suitableForDiet: diets.length > 0 ? diets : undefined,
  };
}

/** Returns `MenuSection` objects with the products on one side of the age gate. */
export function describeSections(
  categories: ListedCategory[],
  context: PageContext,
  { isAgeGated }: Pick<ListedProduct, "isAgeGated">,
): object[] {
  return categories
    .map(({ names, products }) => ({
      "@type": "MenuSection",
      name: getText(names, context),
      hasMenuItem: products
        .filter((product) => product.isAgeGated === isAgeGated)
        .map((product) => describeProduct(product, context)),
    }))
    .filter(({ hasMenuItem }) => hasMenuItem.length > 0);
}

/** Returns the schema.org `Menu` for `categories`, without what the age gate covers. */
export function createStructuredData(
  venue: GuestVenue,
  menu: Menu,
  categories: ListedCategory[],
  context: PageContext,
): object {
  return {
    "@context": "https://schema.org",
    "@type": "Menu",
    name: getText(addDefaultText(menu.nameTranslations, menu.name, context), context),
    inLanguage: context.language,
    provider: {
      "@type": SCHEMA_TYPES[venue.type],
      name: venue.name,
      url: venue.url,
      address: venue.address || undefined,
      telephone: venue.phone || undefined,
    },
    hasMenuSection: describeSections(categories, context, { isAgeGated: false }),
  };
}
