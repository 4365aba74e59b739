import { type GuestEvent, isPersonalQuery, type Venue } from "@cloche/domain";
import { insertRows } from "../../infrastructure/bulk-queries";
import { type Database, runTransaction } from "../../infrastructure/database";
import type { PublishedVenue } from "../guest/published-venue.repository";
import { events, type TimedEvent } from "./events.table";
import { addToRollups } from "./rollups.service";

/** Whether `event` refers to what the venue has published, and holds no personal data. */
export function isCountable(
  { menus, menuIdByProductId }: PublishedVenue,
  event: GuestEvent,
): boolean {
  if ("productId" in event) return menuIdByProductId.get(event.productId) === event.menuId;
  if (event.type === "search" && isPersonalQuery(event.query)) return false;
  return menus.some(({ menu }) => menu.id === event.menuId);
}

/** Stores `batch` and adds it to the rollups, in one transaction. */
export function recordEvents(
  database: Database,
  venue: Pick<Venue, "id" | "timeZone">,
  batch: TimedEvent[],
): Promise<void> {
  const rows = batch.map((event) => ({
    productId: null,
    query: null,
    resultCount: null,
    ...event,
  }));
  return runTransaction(database, async (transaction) => {
    // A venue's batches update the same rows, so waiting for the disk would make them queue.
    // A database crash can then lose the last half second of events, with their rollups.
    await transaction.execute("set local synchronous_commit = off");
    await insertRows(transaction, events, rows);
    await addToRollups(transaction, venue, batch);
  });
}
