import {
  addDays,
  getLocalDate,
  getNextServiceDayStart,
  parseLocalDateTime,
  type Reservation,
  type ReservationListName,
  type ReservationPage,
  type ReservationSummary,
} from "@cloche/domain";
import { and, asc, desc, eq, gte, inArray, lt, max, type SQL, sql, sum } from "drizzle-orm";
import { getOnlyRow } from "../../infrastructure/database";
import { countRecords, inVenue } from "../venues/records.repository";
import type { VenueScope } from "../venues/venue-scope";
import { selectReservations } from "./reservations.repository";
import { reservations } from "./reservations.table";

const PAGE_SIZE = 100;

/** A day stays current until its service ends, which is after midnight. */
function isInList(
  { now, venue: { timeZone } }: VenueScope,
  list: ReservationListName,
): SQL | undefined {
  const serviceDate = addDays(getLocalDate(getNextServiceDayStart(now, timeZone), timeZone), -1);
  const dayStart = parseLocalDateTime(serviceDate, timeZone);
  if (list === "past") return lt(reservations.at, dayStart);
  return and(
    gte(reservations.at, dayStart),
    inArray(reservations.status, list === "declined" ? ["declined", "cancelled"] : [list]),
  );
}

function isAfterReservation(scope: VenueScope, id: string, isDescending: boolean): SQL {
  const where = inVenue(scope, reservations, eq(reservations.id, id));
  const operator = isDescending ? sql`<` : sql`>`;
  return sql`(${reservations.at}, ${reservations.id}) ${operator}
    (select at, id from ${reservations} where ${where})`;
}

async function countCovers(
  scope: VenueScope,
  page: Reservation[],
): Promise<ReservationPage["coversByDate"]> {
  const { timeZone } = scope.venue;
  const dates = page.map(({ at }) => getLocalDate(at, timeZone)).sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) return {};

  const isCounted = and(
    eq(reservations.status, "accepted"),
    gte(reservations.at, parseLocalDateTime(firstDate, timeZone)),
    lt(reservations.at, parseLocalDateTime(addDays(lastDate, 1), timeZone)),
  );
  const rows = await scope.transaction
    .select({ at: reservations.at, covers: sum(reservations.partySize).mapWith(Number) })
    .from(reservations)
    .where(inVenue(scope, reservations, isCounted))
    .groupBy(reservations.at);

  const coversByDate = Object.fromEntries(dates.map((date) => [date, 0]));
  for (const { at, covers } of rows) {
    const date = getLocalDate(at, timeZone);
    if (coversByDate[date] !== undefined) coversByDate[date] += covers;
  }
  return coversByDate;
}

export async function listReservations(
  scope: VenueScope,
  list: ReservationListName,
  afterReservationId?: string,
): Promise<ReservationPage> {
  const isDescending = list === "past";
  const rows = await selectReservations(scope, {
    where: and(
      isInList(scope, list),
      afterReservationId ? isAfterReservation(scope, afterReservationId, isDescending) : undefined,
    ),
    orderBy: [reservations.at, reservations.id].map(isDescending ? desc : asc),
    limit: PAGE_SIZE + 1,
  });
  const page = rows.slice(0, PAGE_SIZE);
  return {
    reservations: page,
    coversByDate: await countCovers(scope, page),
    hasMore: rows.length > PAGE_SIZE,
  };
}

export async function readReservationSummary(scope: VenueScope): Promise<ReservationSummary> {
  const isPending = isInList(scope, "new");
  const [latestRequest = null] = await selectReservations(scope, {
    where: isPending,
    orderBy: [desc(reservations.createdAt)],
    limit: 1,
  });
  const { changedAt } = getOnlyRow(
    await scope.transaction
      .select({ changedAt: max(reservations.updatedAt) })
      .from(reservations)
      .where(inVenue(scope, reservations)),
  );
  return {
    pendingCount: latestRequest ? await countRecords(scope, reservations, isPending) : 0,
    latestRequest,
    changedAt: changedAt?.toISOString() ?? null,
  };
}
