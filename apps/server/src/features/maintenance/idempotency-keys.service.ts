import { sql } from "drizzle-orm";
import { idempotencyKeys } from "../../http/idempotency-keys.table";
import { isAnyId } from "../../infrastructure/bulk-queries";
import type { Services } from "../../services";

const RETENTION = sql`interval '30 days'`;
const RETAINED_KEYS_PER_SESSION = 20;

/**
 * A phone sends its outbox in order, so only its last writes can have lost their replies. Their
 * keys are kept at any age: the phone may stay offline for any length of time before it replays.
 */
export async function deleteOldIdempotencyKeys(
  { database, clock }: Services,
  venueIds: string[],
): Promise<void> {
  await database.execute(sql`
    delete from ${idempotencyKeys} where (venue_id, key, operation) in (
      select venue_id, key, operation from (
        select venue_id, key, operation, created_at,
          rank() over (partition by venue_id, session_id order by created_at desc) as recency
        from ${idempotencyKeys} where ${isAnyId(idempotencyKeys.venueId, venueIds)}
      ) as ranked
      where recency > ${RETAINED_KEYS_PER_SESSION}
        and created_at < ${clock.now()}::timestamptz - ${RETENTION})`);
}
