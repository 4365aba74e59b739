import {
  ApiError,
  type GenerationSource,
  getGenerationPeriod,
  selectGenerationSource,
} from "@cloche/domain";
import { and, eq } from "drizzle-orm";
import { getOnlyRow } from "../../infrastructure/database";
import { inVenue } from "../venues/records.repository";
import type { VenueWrite } from "../venues/venue-scope";
import { updateVenueRow } from "../venues/venues.service";
import { generationLedger } from "./ledger.table";

/** Spends one generation of the current period's allowance, or else one credit. */
export async function chargeGeneration(
  write: VenueWrite,
  jobId: string,
): Promise<GenerationSource> {
  const { venue, now } = write;
  const period = getGenerationPeriod(venue, now);
  const source = selectGenerationSource(venue, now);
  if (!source) {
    throw new ApiError("no_generations_left", "The allowance is spent and credits is 0", {
      resetsAt: period.endsAt.toISOString(),
    });
  }

  await write.transaction.insert(generationLedger).values({
    venueId: venue.id,
    jobId,
    kind: "charge",
    source,
    periodStart: period.startsAt,
    createdAt: now,
  });
  await updateVenueRow(
    write,
    source === "allowance"
      ? { genPeriodStart: period.startsAt, genUsed: period.usedCount + 1 }
      : { credits: venue.credits - 1 },
  );
  return source;
}

/** Returns a job's charge to its source, at most once. A later period's allowance gains nothing. */
export async function refundGeneration(write: VenueWrite, jobId: string): Promise<void> {
  const { transaction, venue, now } = write;
  const isCharge = and(eq(generationLedger.jobId, jobId), eq(generationLedger.kind, "charge"));
  const { source, periodStart } = getOnlyRow(
    await transaction
      .select()
      .from(generationLedger)
      .where(inVenue(write, generationLedger, isCharge)),
  );

  const { rowCount } = await transaction
    .insert(generationLedger)
    .values({ venueId: venue.id, jobId, kind: "refund", source, periodStart, createdAt: now })
    .onConflictDoNothing();
  if (rowCount === 0) return;

  if (source === "credit") {
    await updateVenueRow(write, { credits: venue.credits + 1 });
  } else if (periodStart.getTime() === venue.genPeriodStart.getTime()) {
    await updateVenueRow(write, { genUsed: venue.genUsed - 1 });
  }
}
