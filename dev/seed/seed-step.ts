import type { Services } from "@cloche/server";

/**
 * Adds one feature's data to the demo venue, once for each database. An interrupted step runs
 * again at the next start, so it should write in one `writeVenue` call.
 */
export type SeedStep = (services: Services, demoVenueId: string) => Promise<void>;
