import { applyDiscount, type Menu, type VenueType } from "@cloche/domain";
import { findImageUrl, type ListedCategory, type ListedProduct } from "./menu-content";
import type { GuestVenue, PageContext } from "./page-context";
import { createPageLink } from "./page-links";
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

/** Returns the `MenuSection` of the products on one side of the age gate, if there are any. */
export function describeSection(
  { names, products }: ListedCategory,
  context: PageContext,
  { isAgeGated }: Pick<ListedProduct, "isAgeGated">,
): object | undefined {
  const hasMenuItem = products
    .filter((product) => product.isAgeGated === isAgeGated)
    .map((product) => describeProduct(product, context));
  if (hasMenuItem.length === 0) return undefined;
  return { "@type": "MenuSection", name: getText(names, context), hasMenuItem };
}

/** Returns the schema.org `Menu` without sections. Readers merge the nodes that share its `@id`. */
export function describeMenu(venue: GuestVenue, menu: Menu, context: PageContext): object {
  return {
    "@context": "https://schema.org",
    "@type": "Menu",
    "@id": venue.url + createPageLink({ menuId: menu.id }),
    name: getText(addDefaultText(menu.nameTranslations, menu.name, context), context),
    inLanguage: context.language,
    provider: {
      "@type": SCHEMA_TYPES[venue.type],
      "@id": venue.url,
      name: venue.name,
      url: venue.url,
      address: venue.address || undefined,
      telephone: venue.phone || undefined,
    },
  };
}
