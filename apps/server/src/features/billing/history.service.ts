import {
  type BillingHistoryEntry,
  type GenerationEntry,
  getLocalizedText,
  type PurchaseEntry,
} from "@cloche/domain";
import { desc, eq } from "drizzle-orm";
import { modelJobs } from "../jobs/jobs.table";
import { generationLedger } from "../jobs/ledger.table";
import { media } from "../media/media.table";
import { products } from "../products/products.table";
import { inVenue } from "../venues/records.repository";
import type { VenueScope } from "../venues/venue-scope";
import { purchaseLedger } from "./purchase-ledger.table";

const MAX_HISTORY_LENGTH = 200;
const CREDIT_CHANGE_BY_KIND = { charge: -1, refund: 1 };

async function listPurchaseEntries(scope: VenueScope): Promise<PurchaseEntry[]> {
  const rows = await scope.transaction
    .select()
    .from(purchaseLedger)
    .where(inVenue(scope, purchaseLedger))
    .orderBy(desc(purchaseLedger.createdAt), desc(purchaseLedger.sequence))
    .limit(MAX_HISTORY_LENGTH);
  return rows.map((row) => ({ ...row, type: "purchase", createdAt: row.createdAt.toISOString() }));
}

async function listGenerationEntries(scope: VenueScope): Promise<GenerationEntry[]> {
  const rows = await scope.transaction
    .select({ entry: generationLedger, names: products.names })
    .from(generationLedger)
    .leftJoin(modelJobs, inVenue(scope, modelJobs, eq(modelJobs.id, generationLedger.jobId)))
    .leftJoin(media, eq(media.id, modelJobs.mediaId))
    .leftJoin(products, eq(products.id, media.productId))
    .where(inVenue(scope, generationLedger))
    .orderBy(desc(generationLedger.createdAt), desc(generationLedger.kind))
    .limit(MAX_HISTORY_LENGTH);
  return rows.map(({ entry, names }) => ({
    ...entry,
    type: "generation",
    createdAt: entry.createdAt.toISOString(),
    creditChange: entry.source === "credit" ? CREDIT_CHANGE_BY_KIND[entry.kind] : 0,
    productName: names && getLocalizedText(names, scope.venue.defaultLang),
  }));
}

/** Returns the latest charges and refunds of both ledgers, newest first. */
export async function listBillingHistory(scope: VenueScope): Promise<BillingHistoryEntry[]> {
  return [...(await listGenerationEntries(scope)), ...(await listPurchaseEntries(scope))]
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .slice(0, MAX_HISTORY_LENGTH);
}
