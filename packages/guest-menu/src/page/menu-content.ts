import {
  type Campaign,
  type Category,
  findExclusionReason,
  getLocalTime,
  getNextScheduleBoundary,
  isCampaignActive,
  isSoldOut,
  type Media,
  type MenuSnapshot,
  type Product,
} from "@cloche/domain";

export type ReadyMedia = Media & { url: string; thumbUrl: string };

export interface ListedProduct extends Product {
  media: ReadyMedia[];
  isSoldOut: boolean;
  isAgeGated: boolean;
}

export interface ListedCategory extends Category {
  products: ListedProduct[];
  /** Every product is behind the age gate. */
  isAgeGated: boolean;
}

export interface ListedCampaign extends Campaign {
  isAgeGated: boolean;
}

function isReadyMedia(media: Media): media is ReadyMedia {
  return media.status === "ready" && media.url !== null && media.thumbUrl !== null;
}

/** Hermes and Node 20 have no `Map.groupBy`. */
function groupRecords<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? [];
    group.push(item);
    groups.set(getKey(item), group);
  }
  return groups;
}

/** Returns the categories that have a product on the menu at `now`, with those products. */
export function listCategories(
  snapshot: MenuSnapshot,
  now: Date,
  timeZone: string,
): ListedCategory[] {
  const { menu } = snapshot;
  const localTime = getLocalTime(now, timeZone);
  const productsByCategory = groupRecords(snapshot.products, ({ categoryId }) => categoryId);
  const mediaByProduct = groupRecords(
    snapshot.media.filter(isReadyMedia),
    ({ productId }) => productId,
  );

  return snapshot.categories
    .map((category) => {
      const products = (productsByCategory.get(category.id) ?? [])
        .filter((product) => findExclusionReason({ menu, category, product }, localTime) === null)
        .map((product) => ({
          ...product,
          media: mediaByProduct.get(product.id) ?? [],
          isSoldOut: isSoldOut(product, now),
          isAgeGated: menu.ageGate && product.containsAlcohol,
        }));
      return { ...category, products, isAgeGated: products.every(({ isAgeGated }) => isAgeGated) };
    })
    .filter(({ products }) => products.length > 0);
}

/**
 * Returns the campaigns running at `now`. One whose category is not in `categories` loses its
 * link. The age gate covers one whose category has any alcohol, or whose menu has nothing else.
 */
export function listCampaigns(
  { menu, campaigns, products }: MenuSnapshot,
  categories: ListedCategory[],
  now: Date,
): ListedCampaign[] {
  const isMenuAgeGated = categories.every(({ isAgeGated }) => isAgeGated);
  const hasAlcohol = (categoryId: string | null): boolean =>
    products.some((product) => product.categoryId === categoryId && product.containsAlcohol);
  return campaigns
    .filter((campaign) => isCampaignActive(campaign, now))
    .map((campaign) => ({
      ...campaign,
      categoryId: categories.find(({ id }) => id === campaign.categoryId)?.id ?? null,
      isAgeGated: isMenuAgeGated || (menu.ageGate && hasAlcohol(campaign.categoryId)),
    }));
}

/** Returns the product's first photo, or else its first model. */
export function findCoverMedia({ media }: ListedProduct): ReadyMedia | undefined {
  return media.find(({ kind }) => kind === "photo") ?? media[0];
}

/** Returns the absolute URL of the product's full-size photo, or else of its model's poster. */
export function findImageUrl(product: ListedProduct): string | undefined {
  const media = findCoverMedia(product);
  return media?.kind === "photo" ? media.url : media?.thumbUrl;
}

/** Returns an instant after `now` before which time alone changes no page of `snapshots`. */
export function getPageExpiry(snapshots: MenuSnapshot[], now: Date, timeZone: string): Date {
  const schedules = snapshots
    .flatMap(({ menu, categories, products }) => [menu, ...categories, ...products])
    .flatMap(({ schedule }) => schedule ?? []);
  return snapshots
    .flatMap(({ campaigns, products }) => [
      ...campaigns.map(({ endsAt }) => endsAt),
      ...products.flatMap(({ soldOutUntil }) => soldOutUntil ?? []),
    ])
    .map((timestamp) => new Date(timestamp))
    .reduce(
      (earliest, instant) => (instant > now && instant < earliest ? instant : earliest),
      getNextScheduleBoundary(schedules, now, timeZone),
    );
}
