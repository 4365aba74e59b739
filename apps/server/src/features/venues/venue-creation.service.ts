import type { Venue, VenueCreation } from "@cloche/domain";
import { eq } from "drizzle-orm";
import { runTransaction } from "../../infrastructure/database";
import type { Services } from "../../services";
import { lockUser } from "../auth/users.service";
import { assertWithinLimit } from "./limits.service";
import { createVenue, toVenue } from "./venues.service";
import { venues } from "./venues.table";

/** A repeated request with the same `fields.id` returns the venue that the first one created. */
export async function createOwnVenue(
  { database, clock, publicUrl }: Services,
  userId: string,
  fields: VenueCreation,
): Promise<Venue> {
  const now = clock.now();
  const venue = await runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    const ownedVenues = await transaction.select().from(venues).where(eq(venues.ownerId, userId));
    const existingVenue = ownedVenues.find(({ id }) => id === fields.id);
    if (existingVenue) return existingVenue;
    assertWithinLimit("venuesPerOwner", ownedVenues.length + 1);
    return createVenue(transaction, user, { ...fields, genPeriodStart: now });
  });
  return toVenue({ venue, now, publicUrl });
}
