import { randomUUID } from "node:crypto";
import type { MenuSnapshot, Venue } from "@cloche/domain";
import { sql } from "drizzle-orm";
import type { Queryable } from "../../infrastructure/database";
import type { Services } from "../../services";
import { listMenus } from "../menus/menus.service";
import { readMenuSnapshot } from "../menus/snapshot.service";
import { findTableCodeTarget, listTables } from "../tables/tables.service";
import { readVenue } from "../venues/venue-scope";
import { findVenueBySlug, toVenue } from "../venues/venues.service";
import { venues } from "../venues/venues.table";
import { PublishedMenu } from "./published-menu";
import { createServingPeriod, type ServingPeriod } from "./serving-period";

/** How a guest URL names its venue. `value` is lowercase. */
export interface VenueAddress {
  kind: "slug" | "code";
  value: string;
}

/** Everything that a venue's guest pages are rendered from, at `venue.revision`. */
export interface PublishedVenue {
  /** Names this data in cache keys. A revision can repeat, after a failover that loses writes. */
  loadId: string;
  venue: Venue;
  /** The published menus in position order; empty once the plan has expired. */
  menus: PublishedMenu[];
  /** Replaced by the first request after its end. */
  period: ServingPeriod;
  /** Lacks the codes of deleted tables. */
  menuIdByTableCode: Map<string, string | null>;
  menuIdByProductId: Map<string, string>;
}

export async function findVenueId(
  database: Queryable,
  { kind, value }: VenueAddress,
): Promise<string | undefined> {
  if (kind === "slug") return (await findVenueBySlug(database, value))?.id;
  return (await findTableCodeTarget(database, value))?.venueId;
}

export function readPublishedVenue(services: Services, venueId: string): Promise<PublishedVenue> {
  return readVenue(services, venueId, async (scope) => {
    const snapshots: MenuSnapshot[] = [];
    const menus: PublishedMenu[] = [];
    for (const { id, published } of await listMenus(scope)) {
      if (!published) continue;
      const snapshot = await readMenuSnapshot(scope, id);
      snapshots.push(snapshot);
      menus.push(await PublishedMenu.fromSnapshot(snapshot));
    }
    const tables = await listTables(scope);
    return {
      loadId: randomUUID(),
      venue: toVenue(scope),
      menus,
      period: createServingPeriod(snapshots, scope.now, scope.venue.timeZone),
      menuIdByTableCode: new Map(tables.map(({ code, menuId }) => [code, menuId])),
      menuIdByProductId: new Map(
        snapshots.flatMap(({ menu, products }) => products.map(({ id }) => [id, menu.id])),
      ),
    };
  });
}

/** Returns the revision of each of `venueIds` that still exists, in one query. */
export async function readRevisions(
  database: Queryable,
  venueIds: string[],
): Promise<Map<string, number>> {
  const rows = await database
    .select({ id: venues.id, revision: venues.revision })
    .from(venues)
    .where(sql`${venues.id} = any(${sql.param(venueIds)})`);
  return new Map(rows.map(({ id, revision }) => [id, revision]));
}
