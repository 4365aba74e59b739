import { billingApi, DAY_MS } from "@cloche/domain";
import { expect } from "vitest";

export function redeemReceipt(venue, receipt) {
  return venue.owner.callEndpoint(billingApi.redeemReceipt, { body: receipt });
}

/** Returns the entries of every page from `offset` on. */
export async function listHistory(venue, offset = 0) {
  const query = { offset };
  const { entries, nextOffset } = await venue.owner.callEndpoint(billingApi.listHistory, { query });
  return nextOffset === null ? entries : [...entries, ...(await listHistory(venue, nextOffset))];
}

export function advanceClock(server, dayCount: number) {
  server.clock.setTime(new Date(server.clock.now().getTime() + dayCount * DAY_MS).toISOString());
}

/** Waits until the worker has attempted every queued store check and mail. */
export async function waitUntilIdle(server) {
  const countJobs = async () => {
    const { rowCount } = await server.services.database.execute(
      "select from pgboss.job where name in ('purchase-check', 'refund-check', 'mail') and state in ('created', 'active')",
    );
    return rowCount;
  };
  await expect.poll(countJobs, { interval: 20 }).toBe(0);
}
