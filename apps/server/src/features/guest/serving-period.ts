import type { MenuSnapshot } from "@cloche/domain";
import { getPageExpiry, listCategories } from "@cloche/guest-menu";

/** From `startMs` until `expiryMs`, time alone changes none of a venue's pages. */
export interface ServingPeriod {
  startMs: number;
  expiryMs: number;
  /** The menus that have a product on. */
  servedMenuIds: string[];
}

export function createServingPeriod(
  snapshots: MenuSnapshot[],
  now: Date,
  timeZone: string,
): ServingPeriod {
  return {
    startMs: now.getTime(),
    expiryMs: getPageExpiry(snapshots, now, timeZone).getTime(),
    servedMenuIds: snapshots
      .filter((snapshot) => listCategories(snapshot, now, timeZone).length > 0)
      .map(({ menu }) => menu.id),
  };
}

export function isInPeriod({ startMs, expiryMs }: ServingPeriod, now: Date): boolean {
  return startMs <= now.getTime() && now.getTime() < expiryMs;
}
