import {
  ApiError,
  getLatestReservationDate,
  getLocalDate,
  parseLocalDateTime,
  type ReservationRequest,
} from "@cloche/domain";
import type { RateLimit } from "../../infrastructure/rate-limiter";
import type { Services } from "../../services";
import { listMenus } from "../menus/menus.service";
import { findTableCodeTarget } from "../tables/tables.service";
import { readVenue, runVenueTransaction, type VenueScope } from "../venues/venue-scope";
import { correctReservation, isSameRequest } from "./corrections.service";
import { sendRequestMail } from "./reservations.mail";
import { findReservationByToken, readReservation } from "./reservations.repository";
import { type NewReservationRow, reservations } from "./reservations.table";

const HOUR_SECONDS = 3600;

const BROWSER_LIMIT: RateLimit = {
  name: "reservations-by-browser",
  maxCount: 3,
  windowSeconds: HOUR_SECONDS,
};

/** All guests on a venue's Wi-Fi share one address. */
export const ADDRESS_LIMIT: RateLimit = {
  name: "reservations-by-address",
  maxCount: 60,
  windowSeconds: HOUR_SECONDS,
};

async function isAlreadyStored(scope: VenueScope, request: ReservationRequest): Promise<boolean> {
  const stored = await findReservationByToken(scope.transaction, request.token);
  const at = parseLocalDateTime(request.at, scope.venue.timeZone);
  return stored !== undefined && isSameRequest(stored, { ...request, at });
}

async function validateRequest(
  scope: VenueScope,
  request: ReservationRequest,
): Promise<NewReservationRow> {
  const { venue, transaction, now } = scope;
  const hasPublishedMenu = (await listMenus(scope)).some(({ published }) => published);
  if (!venue.acceptsReservations || !hasPublishedMenu) {
    throw new ApiError("reservations_disabled", `Venue ${venue.id} accepts no reservations`);
  }
  const at = parseLocalDateTime(request.at, venue.timeZone);
  if (at <= now) {
    throw new ApiError("time_in_past", `at ${request.at} has passed in ${venue.timeZone}`);
  }
  const latestDate = getLatestReservationDate(getLocalDate(now, venue.timeZone));
  if (getLocalDate(at, venue.timeZone) > latestDate) {
    throw new ApiError("date_too_distant", `at ${request.at} is after ${latestDate}`);
  }
  const { tableCode } = request;
  const target = tableCode ? await findTableCodeTarget(transaction, tableCode) : undefined;
  return { ...request, at, tableId: target?.venueId === venue.id ? target.tableId : null };
}

/** Resolves to false if a concurrent request has stored the same token and values. */
function saveReservation(services: Services, row: NewReservationRow): Promise<boolean> {
  return runVenueTransaction(services, row.venueId, async (scope) => {
    const [inserted] = await scope.transaction
      .insert(reservations)
      .values(row)
      .onConflictDoNothing({ target: reservations.token })
      .returning({ id: reservations.id });
    if (!inserted) return correctReservation(services.queue, scope, row);
    await sendRequestMail(services.queue, scope, await readReservation(scope, inserted.id));
    return true;
  });
}

/** Only a request that creates or corrects a reservation counts against the rate limits. */
export async function requestReservation(
  services: Services,
  request: ReservationRequest,
  clientAddress: string,
): Promise<void> {
  const { rateLimiter } = services;
  const row = await readVenue(services, request.venueId, async (scope) =>
    (await isAlreadyStored(scope, request)) ? undefined : validateRequest(scope, request),
  );
  if (!row) return;

  const quotas = [
    { limit: ADDRESS_LIMIT, key: clientAddress },
    { limit: BROWSER_LIMIT, key: request.browserKey },
  ];
  let quotasToRefund: typeof quotas = [];
  try {
    for (const quota of quotas) {
      await rateLimiter.consumeQuota(quota.limit, quota.key);
      quotasToRefund.push(quota);
    }
    if (await saveReservation(services, row)) quotasToRefund = [];
  } finally {
    for (const { limit, key } of quotasToRefund) await rateLimiter.refundQuota(limit, key);
  }
}
