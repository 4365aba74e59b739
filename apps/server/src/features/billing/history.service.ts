import {
  type BillingHistoryPage,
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

const PAGE_SIZE = 50;
const CREDIT_CHANGE_BY_KIND = { charge: -1, refund: 1 };

async function listPurchaseEntries(scope: VenueScope, limit: number): Promise<PurchaseEntry[]> {
  const rows = await scope.transaction
    .select()
    .from(purchaseLedger)
    .where(inVenue(scope, purchaseLedger))
    .orderBy(desc(purchaseLedger.createdAt), desc(purchaseLedger.sequence), purchaseLedger.id)
    .limit(limit);
  return rows.map((row) => ({ ...row, type: "purchase", createdAt: row.createdAt.toISOString() }));
}

async function listGenerationEntries(scope: VenueScope, limit: number): Promise<GenerationEntry[]> {
  const rows = await scope.transaction
    .select({ entry: generationLedger, names: products.names })
    .from(generationLedger)
    .leftJoin(modelJobs, inVenue(scope, modelJobs, eq(modelJobs.id, generationLedger.jobId)))
    .leftJoin(media, eq(media.id, modelJobs.mediaId))
    .leftJoin(products, eq(products.id, media.productId))
    .where(inVenue(scope, generationLedger))
    .orderBy(desc(generationLedger.createdAt), desc(generationLedger.kind), generationLedger.id)
    .limit(limit);
  return rows.map(({ entry, names }) => ({
    ...entry,
    type: "generation",
    createdAt: entry.createdAt.toISOString(),
    creditChange: entry.source === "credit" ? CREDIT_CHANGE_BY_KIND[entry.kind] : 0,
    productName: names && getLocalizedText(names, scope.venue.defaultLang),
  }));
}

/** Returns one page of the charges and refunds of both ledgers, newest first. */
export async function listBillingHistory(
  scope: VenueScope,
  offset: number,
): Promise<BillingHistoryPage> {
  const endOffset = offset + PAGE_SIZE;
  const entries = [
    ...(await listGenerationEntries(scope, endOffset + 1)),
    ...(await listPurchaseEntries(scope, endOffset + 1)),
  ].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  return {
    entries: entries.slice(offset, endOffset),
    nextOffset: entries.length > endOffset ? endOffset : null,
  };
}
