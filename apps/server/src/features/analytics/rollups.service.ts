import { getLocalDateTime, type Venue } from "@cloche/domain";
import { sql } from "drizzle-orm";
import type { Queryable } from "../../infrastructure/database";
import type { TimedEvent } from "./events.table";
import { listPeriodsContaining } from "./periods";
import { eventRollups, type Metric } from "./rollups.table";

interface Counter {
  metric: Metric;
  key: string;
}

interface DailyCount extends Counter {
  date: string;
  menuId: string;
  count: number;
}

function listCounters(event: TimedEvent, hour: number): Counter[] {
  const total: Counter = { metric: "total", key: event.type };
  switch (event.type) {
    case "view":
      return [
        total,
        { metric: "hour", key: String(hour) },
        { metric: "language", key: event.lang },
      ];
    case "search":
      return event.resultCount === 0 ? [total, { metric: "no_result", key: event.query }] : [total];
    default:
      return [total, { metric: event.type, key: event.productId }];
  }
}

function countByDay(events: TimedEvent[], timeZone: string): DailyCount[] {
  const localTimesByInstant = new Map<number, string>();
  const counts = new Map<string, DailyCount>();
  for (const event of events) {
    const { at, menuId } = event;
    const localTime = localTimesByInstant.get(at.getTime()) ?? getLocalDateTime(at, timeZone);
    localTimesByInstant.set(at.getTime(), localTime);
    const [date, hour] = [localTime.slice(0, 10), Number(localTime.slice(11, 13))];

    for (const { metric, key } of listCounters(event, hour)) {
      const id = `${date} ${menuId} ${metric} ${key}`;
      const dailyCount = counts.get(id);
      if (dailyCount) dailyCount.count++;
      else counts.set(id, { date, menuId, metric, key, count: 1 });
    }
  }
  return [...counts.values()];
}

export async function addToRollups(
  database: Queryable,
  venue: Pick<Venue, "id" | "timeZone">,
  events: TimedEvent[],
): Promise<void> {
  const counts = countByDay(events, venue.timeZone).map(({ date, ...count }) => ({
    ...count,
    periods: listPeriodsContaining(date),
  }));
  // The order makes concurrent batches lock their rows in one sequence, so they cannot deadlock.
  await database.execute(sql`
    insert into ${eventRollups} (venue_id, metric, period, key, menu_id, count)
    select ${venue.id}, metric, period, key, "menuId", sum(count)
    from jsonb_to_recordset(${JSON.stringify(counts)}::jsonb)
        as counts(metric text, periods text[], key text, "menuId" uuid, count integer),
      unnest(periods) as period
    group by metric, period, key, "menuId"
    order by metric, period, key, "menuId"
    on conflict (venue_id, metric, period, key, menu_id)
    do update set count = ${eventRollups.count} + excluded.count`);
}
