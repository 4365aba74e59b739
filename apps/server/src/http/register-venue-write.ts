import { ApiError, type Endpoint, idSchema, type Permission } from "@cloche/domain";
import { and, eq } from "drizzle-orm";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { beginVenueWrite, lockVenue, type VenueWrite } from "../features/venues/venue-scope";
import { runTransaction, type Transaction } from "../infrastructure/database";
import type { Services } from "../services";
import type { MemberCaller } from "./access-control";
import { idempotencyKeys } from "./idempotency-keys.table";
import {
  type EndpointCall,
  type EndpointOptions,
  type EndpointResult,
  registerEndpoint,
} from "./register-endpoint";

type IdempotencyKey = Pick<typeof idempotencyKeys.$inferSelect, "venueId" | "key" | "operation">;

function readIdempotencyKey(request: FastifyRequest, venueId: string): IdempotencyKey | undefined {
  const header = request.headers["idempotency-key"];
  if (header === undefined) return undefined;
  const key = idSchema.safeParse(header).data;
  if (!key) throw new ApiError("bad_request", "The Idempotency-Key header must be a UUID");
  const operation = `${request.method} ${request.routeOptions.url} ${JSON.stringify(request.params)}`;
  return { venueId, key, operation };
}

async function findStoredWrite(
  transaction: Transaction,
  { venueId, key, operation }: IdempotencyKey,
): Promise<{ response: unknown } | undefined> {
  // The lock makes a simultaneous replay wait for the first request's commit.
  await lockVenue(transaction, venueId);
  const [storedWrite] = await transaction
    .select({ response: idempotencyKeys.response })
    .from(idempotencyKeys)
    .where(
      and(
        eq(idempotencyKeys.venueId, venueId),
        eq(idempotencyKeys.key, key),
        eq(idempotencyKeys.operation, operation),
      ),
    );
  return storedWrite;
}

/**
 * Serves an endpoint that changes a venue's data: `writeVenue` plus `Idempotency-Key`. A replay
 * gets the first response, changes nothing, and has no `X-Venue-Revision` header.
 */
export function registerVenueWrite<E extends Endpoint & { access: Permission }>(
  app: FastifyInstance,
  services: Services,
  endpoint: E,
  handleWrite: (write: VenueWrite, call: EndpointCall<E>) => Promise<EndpointResult<E>>,
  options?: EndpointOptions,
): void {
  async function handleCall(call: EndpointCall<E>): Promise<EndpointResult<E>> {
    const { venueId, sessionId } = call.request.caller as MemberCaller;
    const idempotencyKey = readIdempotencyKey(call.request, venueId);

    const { response, revision } = await runTransaction(services.database, async (transaction) => {
      const storedWrite = idempotencyKey && (await findStoredWrite(transaction, idempotencyKey));
      if (storedWrite) return { response: storedWrite.response, revision: null };

      const write = await beginVenueWrite(services, transaction, venueId);
      const response = await handleWrite(write, call);
      if (idempotencyKey) {
        await transaction
          .insert(idempotencyKeys)
          .values({ ...idempotencyKey, sessionId, response, createdAt: write.now });
      }
      return { response, revision: write.venue.revision };
    });

    if (revision !== null) call.reply.header("x-venue-revision", revision);
    return response as EndpointResult<E>;
  }

  registerEndpoint(app, endpoint, handleCall, { ...options, isVenueWrite: true });
}
