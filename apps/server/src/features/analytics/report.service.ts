import {
  addDays,
  type AnalyticsReport,
  countDays,
  getLocalDate,
  getLocalizedText,
  getPreviousRange,
  languageSchema,
  type ReportProduct,
  type ReportQuery,
  type ReportTotals,
  type ReportTraffic,
} from "@cloche/domain";
import { eq, sql } from "drizzle-orm";
import { isAnyId } from "../../infrastructure/bulk-queries";
import { categories } from "../categories/categories.table";
import { menus } from "../menus/menus.table";
import { products } from "../products/products.table";
import { inVenue } from "../venues/records.repository";
import type { VenueScope } from "../venues/venue-scope";
import { countByKey, countViewsByDay, findFrequentNoResultQueries } from "./rollups.repository";

const MAX_TOP_PRODUCTS = 20;
const MAX_UNOPENED_PRODUCTS = 50;
const MAX_SEARCHES = 30;

type ProductReport = Pick<
  AnalyticsReport,
  "topProducts" | "unopenedProducts" | "unopenedProductCount"
>;

async function readTotals(scope: VenueScope, query: ReportQuery): Promise<ReportTotals> {
  const totals = await countByKey(scope, query, "total");
  return {
    views: totals.get("view") ?? 0,
    itemViews: totals.get("item_view") ?? 0,
    modelViews: totals.get("model_view") ?? 0,
    arViews: totals.get("ar_view") ?? 0,
    searches: totals.get("search") ?? 0,
  };
}

/** `comparableTotals` leaves out the range's last `incompleteDayCount` days. */
async function readTraffic(
  scope: VenueScope,
  query: ReportQuery,
  incompleteDayCount: number,
): Promise<ReportTraffic> {
  const { from, to } = query;
  const hours = await countByKey(scope, query, "hour");
  return {
    from,
    to,
    totals: await readTotals(scope, query),
    comparableTotals: await readTotals(scope, { ...query, to: addDays(to, -incompleteDayCount) }),
    views: await countViewsByDay(scope, query),
    peakHours: Array.from({ length: 24 }, (_, hour) => ({
      hour,
      count: hours.get(String(hour)) ?? 0,
    })),
  };
}

/** Lists the products in menu order. */
async function listProducts(
  scope: VenueScope,
  { menuId }: ReportQuery,
): Promise<{ id: string; isPublished: boolean }[]> {
  return await scope.transaction
    .select({
      id: products.id,
      isPublished: sql<boolean>`${menus.published} and not (${products.hidden} or ${products.flagged})`,
    })
    .from(products)
    .innerJoin(categories, eq(categories.id, products.categoryId))
    .innerJoin(menus, eq(menus.id, products.menuId))
    .where(inVenue(scope, products, menuId ? eq(products.menuId, menuId) : undefined))
    .orderBy(menus.position, categories.position, products.position);
}

/** Keeps the order of `ids`. */
async function describeProducts(scope: VenueScope, ids: string[]): Promise<ReportProduct[]> {
  const { defaultLang } = scope.venue;
  const rows = await scope.transaction
    .select({ productId: products.id, menuId: products.menuId, names: products.names })
    .from(products)
    .where(inVenue(scope, products, isAnyId(products.id, ids)));
  return rows
    .sort((left, right) => ids.indexOf(left.productId) - ids.indexOf(right.productId))
    .map(({ names, ...row }) => ({
      ...row,
      name: getLocalizedText(names, defaultLang, defaultLang),
    }));
}

/** Deleted products are left out. */
async function readProductReport(scope: VenueScope, query: ReportQuery): Promise<ProductReport> {
  const currentProducts = await listProducts(scope, query);
  const currentIds = new Set(currentProducts.map(({ id }) => id));
  const itemViews = await countByKey(scope, query, "item_view");
  const topIds = [...itemViews.keys()]
    .filter((id) => currentIds.has(id))
    .slice(0, MAX_TOP_PRODUCTS);
  const modelViews = await countByKey(scope, query, "model_view", topIds);
  const arViews = await countByKey(scope, query, "ar_view", topIds);
  const unopenedIds = currentProducts
    .filter(({ id, isPublished }) => isPublished && !itemViews.has(id))
    .map(({ id }) => id);

  return {
    topProducts: (await describeProducts(scope, topIds)).map((product) => ({
      ...product,
      itemViews: itemViews.get(product.productId) ?? 0,
      modelViews: modelViews.get(product.productId) ?? 0,
      arViews: arViews.get(product.productId) ?? 0,
    })),
    unopenedProducts: await describeProducts(scope, unopenedIds.slice(0, MAX_UNOPENED_PRODUCTS)),
    unopenedProductCount: unopenedIds.length,
  };
}

/** Reads rollups and no events, so its time does not grow with the number of events. */
export async function readReport(scope: VenueScope, query: ReportQuery): Promise<AnalyticsReport> {
  const today = getLocalDate(scope.now, scope.venue.timeZone);
  const incompleteDayCount = Math.max(0, countDays({ from: today, to: query.to }));
  const frequentQueries = await findFrequentNoResultQueries(scope, query, MAX_SEARCHES);
  const searches = await countByKey(scope, query, "no_result", frequentQueries);
  const languages = await countByKey(scope, query, "language");
  return {
    ...(await readTraffic(scope, query, incompleteDayCount)),
    ...(await readProductReport(scope, query)),
    previous: await readTraffic(
      scope,
      { ...query, ...getPreviousRange(query) },
      incompleteDayCount,
    ),
    noResultSearches: Array.from(searches, ([key, count]) => ({ query: key, count })),
    languages: Array.from(languages, ([key, count]) => ({
      lang: languageSchema.parse(key),
      count,
    })),
  };
}
