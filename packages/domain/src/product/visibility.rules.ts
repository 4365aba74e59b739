import type { Category } from "../category/category.entity";
import type { Menu } from "../menu/menu.entity";
import { isScheduleActive, type LocalTime } from "../schedule/schedule.rules";
import type { Product } from "./product.entity";

export type ExclusionReason =
  "hidden" | "flagged" | "unpublished" | "menuSchedule" | "categorySchedule" | "productSchedule";

export interface VisibilitySubject {
  menu: Pick<Menu, "published" | "schedule">;
  category: Pick<Category, "schedule">;
  product: Pick<Product, "hidden" | "flagged" | "schedule">;
}

/**
 * Returns why a product is not on the guest menu at `localTime`, or `null` if it is. A sold-out
 * product stays listed.
 */
export function findExclusionReason(
  { menu, category, product }: VisibilitySubject,
  localTime: LocalTime,
): ExclusionReason | null {
  if (product.hidden) return "hidden";
  if (product.flagged) return "flagged";
  if (!menu.published) return "unpublished";
  if (!isScheduleActive(menu.schedule, localTime)) return "menuSchedule";
  if (!isScheduleActive(category.schedule, localTime)) return "categorySchedule";
  if (!isScheduleActive(product.schedule, localTime)) return "productSchedule";
  return null;
}

export function isSoldOut(product: Pick<Product, "soldOut" | "soldOutUntil">, now: Date): boolean {
  return product.soldOut && (product.soldOutUntil === null || new Date(product.soldOutUntil) > now);
}
