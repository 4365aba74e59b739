import { ApiError } from "@cloche/domain";
import { eq, sql } from "drizzle-orm";
import { readConsistently, runTransaction, type Transaction } from "../../infrastructure/database";
import type { Queue } from "../../infrastructure/queue";
import type { Services } from "../../services";
import { type VenueRow, venues } from "./venues.table";

/** What a service function takes to read one venue's records. */
export interface VenueScope {
  transaction: Transaction;
  venue: VenueRow;
  now: Date;
  publicUrl: string;
}

/** A scope that holds the venue's row lock and has raised its revision. */
export interface VenueWrite extends VenueScope {
  queue: Queue;
}

function createScope(
  services: Services,
  transaction: Transaction,
  venue: VenueRow | undefined,
): VenueScope {
  if (!venue) throw new ApiError("not_found", "The venue does not exist");
  return { transaction, venue, now: services.clock.now(), publicUrl: services.publicUrl };
}

async function loadScope(
  services: Services,
  transaction: Transaction,
  venueId: string,
): Promise<VenueScope> {
  const [venue] = await transaction.select().from(venues).where(eq(venues.id, venueId));
  return createScope(services, transaction, venue);
}

/** Runs `operation` against one consistent state of the venue's data. */
export function readVenue<Result>(
  services: Services,
  venueId: string,
  operation: (scope: VenueScope) => Promise<Result>,
): Promise<Result> {
  return readConsistently(services.database, async (transaction) =>
    operation(await loadScope(services, transaction, venueId)),
  );
}

/** For writes that no menu shows: it neither locks the venue nor raises its revision. */
export function runVenueTransaction<Result>(
  services: Services,
  venueId: string,
  operation: (scope: VenueScope) => Promise<Result>,
): Promise<Result> {
  return runTransaction(services.database, async (transaction) =>
    operation(await loadScope(services, transaction, venueId)),
  );
}

/**
 * Runs `operation` in a transaction that raises the venue's revision. That update locks the venue's
 * row, so writes to one venue run one at a time, and a check of a limit holds until the commit.
 * Inside, query only through `transaction`: waiting for a second connection can exhaust the pool.
 */
export function writeVenue<Result>(
  services: Services,
  venueId: string,
  operation: (write: VenueWrite) => Promise<Result>,
): Promise<Result> {
  return runTransaction(services.database, async (transaction) =>
    operation(await beginVenueWrite(services, transaction, venueId)),
  );
}

export async function beginVenueWrite(
  services: Services,
  transaction: Transaction,
  venueId: string,
): Promise<VenueWrite> {
  const [venue] = await transaction
    .update(venues)
    .set({ revision: sql`${venues.revision} + 1` })
    .where(eq(venues.id, venueId))
    .returning();
  return { ...createScope(services, transaction, venue), queue: services.queue };
}

/** Takes the same lock as `writeVenue`, without raising the revision. */
export async function lockVenue(transaction: Transaction, venueId: string): Promise<void> {
  await transaction
    .select({ id: venues.id })
    .from(venues)
    .where(eq(venues.id, venueId))
    .for("no key update");
}
