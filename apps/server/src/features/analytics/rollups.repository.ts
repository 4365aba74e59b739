import { listDates, type ReportQuery, type ReportTraffic } from "@cloche/domain";
import { and, desc, eq, inArray, type SQL, sql, sum } from "drizzle-orm";
import type { VenueScope } from "../venues/venue-scope";
import { formatPeriod, splitIntoPeriods } from "./periods";
import { eventRollups, type Metric } from "./rollups.table";

/** Guests type ever new queries, so only each period's most frequent ones are read. */
const CANDIDATE_QUERIES_PER_PERIOD = 200;

const totalCount = sum(eventRollups.count).mapWith(Number);

function inReport({ venue }: VenueScope, { menuId }: ReportQuery, metric: Metric): SQL | undefined {
  return and(
    eq(eventRollups.venueId, venue.id),
    eq(eventRollups.metric, metric),
    menuId ? eq(eventRollups.menuId, menuId) : undefined,
  );
}

/** Returns the count of each key of `metric`, or of `keys` only, from the highest count. */
export async function countByKey(
  scope: VenueScope,
  query: ReportQuery,
  metric: Metric,
  keys?: string[],
): Promise<Map<string, number>> {
  const rows = await scope.transaction
    .select({ key: eventRollups.key, count: totalCount })
    .from(eventRollups)
    .where(
      and(
        inReport(scope, query, metric),
        inArray(eventRollups.period, splitIntoPeriods(query)),
        keys && inArray(eventRollups.key, keys),
      ),
    )
    .groupBy(eventRollups.key)
    .orderBy(desc(totalCount), eventRollups.key);
  return new Map(rows.map(({ key, count }) => [key, count]));
}

export async function countViewsByDay(
  scope: VenueScope,
  query: ReportQuery,
): Promise<ReportTraffic["views"]> {
  const dates = listDates(query);
  const periods = dates.map((date) => formatPeriod(date, 1));
  const rows = await scope.transaction
    .select({ period: eventRollups.period, count: totalCount })
    .from(eventRollups)
    .where(
      and(
        inReport(scope, query, "total"),
        inArray(eventRollups.period, periods),
        eq(eventRollups.key, "view"),
      ),
    )
    .groupBy(eventRollups.period);
  const countsByPeriod = new Map(rows.map(({ period, count }) => [period, count]));
  return dates.map((date) => ({ date, count: countsByPeriod.get(formatPeriod(date, 1)) ?? 0 }));
}

/** Returns up to `limit` queries, ranked by their counts in the periods that they lead. */
export async function findFrequentNoResultQueries(
  scope: VenueScope,
  query: ReportQuery,
  limit: number,
): Promise<string[]> {
  const { rows } = await scope.transaction.execute<{ key: string }>(sql`
    select key
    from unnest(${sql.param(splitIntoPeriods(query))}::text[]) as periods(name),
      lateral (
        select key, count from ${eventRollups}
        where ${inReport(scope, query, "no_result")} and period = periods.name
        order by count desc
        limit ${CANDIDATE_QUERIES_PER_PERIOD}
      ) as candidates
    group by key
    order by sum(count) desc, max(periods.name) desc, key
    limit ${limit}`);
  return rows.map(({ key }) => key);
}
