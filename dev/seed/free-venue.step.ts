import { randomUUID } from "node:crypto";
import {
  beginVenueWrite,
  createUser,
  createVenue,
  runTransaction,
  saveMenu,
  type Services,
} from "@cloche/server";
import { TEST_EMAILS } from "../test-logins";
import { getTestPasswordHash } from "../testing/create-venue-accounts";

export async function seedFreeVenue(services: Services): Promise<void> {
  const passwordHash = await getTestPasswordHash();
  await runTransaction(services.database, async (transaction) => {
    const owner = await createUser(transaction, {
      email: TEST_EMAILS.free,
      displayName: "Owner",
      passwordHash,
    });
    const venue = await createVenue(transaction, owner, {
      name: "Corner Café",
      type: "cafe",
      defaultLang: "en",
      timeZone: "Europe/Dublin",
      currency: "EUR",
      genPeriodStart: services.clock.now(),
    });
    await saveMenu(await beginVenueWrite(services, transaction, venue.id), randomUUID(), {
      name: "Menu",
    });
  });
}
