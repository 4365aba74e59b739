import { findVenueBySlug, type Services } from "@cloche/server";
import { DEMO_VENUE_SLUG, TEST_EMAILS } from "../test-logins";
import { createVenueAccounts } from "../testing/create-venue-accounts";

/** Returns the ID of the demo venue, which is created with its three logins on first use. */
export async function ensureDemoVenue(services: Services): Promise<string> {
  const venue =
    (await findVenueBySlug(services.database, DEMO_VENUE_SLUG)) ??
    (await createVenueAccounts(
      services,
      { name: "Demo", slug: DEMO_VENUE_SLUG, plan: "premium" },
      TEST_EMAILS,
    ));
  return venue.id;
}
