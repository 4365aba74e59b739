import {
  ApiError,
  isWithinPlanLimit,
  type LimitedResource,
  LIMITS,
  type PremiumFeature,
} from "@cloche/domain";
import { categories } from "../categories/categories.table";
import { menus } from "../menus/menus.table";
import { products } from "../products/products.table";
import { countRecords } from "./records.repository";
import type { VenueWrite } from "./venue-scope";
import type { VenueRow } from "./venues.table";

const TABLE_BY_RESOURCE = { menus, categories, products };

export function assertPremium(venue: Pick<VenueRow, "plan">, feature: PremiumFeature): void {
  if (venue.plan === "premium") return;
  throw new ApiError("premium_required", `The free plan does not cover "${feature}"`, { feature });
}

/** Rejects if one more record of `resource` would exceed the limit of the venue's plan. */
export async function assertPlanCapacity(
  write: VenueWrite,
  resource: LimitedResource,
): Promise<void> {
  const { venue } = write;
  if (isWithinPlanLimit(venue.plan, resource, Infinity)) return;
  const recordCount = await countRecords(write, TABLE_BY_RESOURCE[resource]);
  if (!isWithinPlanLimit(venue.plan, resource, recordCount + 1)) assertPremium(venue, resource);
}

export function assertWithinLimit(limit: keyof typeof LIMITS, totalCount: number): void {
  const maximum = LIMITS[limit];
  if (totalCount <= maximum) return;
  throw new ApiError("limit_exceeded", `${limit} is limited to ${maximum}`, { limit, maximum });
}
