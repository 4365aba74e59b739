import { randomUUID } from "node:crypto";
import { addDays, getLocalDate, parseLocalDateTime } from "@cloche/domain";
import { listTables, reservations, runVenueTransaction, type Services } from "@cloche/server";
import { DEMO_RESERVATIONS } from "./demo-content/reservations";

export function seedReservations(services: Services, venueId: string): Promise<void> {
  return runVenueTransaction(services, venueId, async (scope) => {
    const { timeZone } = scope.venue;
    const today = getLocalDate(scope.now, timeZone);
    const tables = await listTables(scope);
    await scope.transaction.insert(reservations).values(
      DEMO_RESERVATIONS.map(({ dayOffset, time, tableLabel, ...fields }) => ({
        ...fields,
        venueId,
        token: randomUUID(),
        tableId: tables.find(({ label }) => label === tableLabel)?.id,
        at: parseLocalDateTime(`${addDays(today, dayOffset)}T${time}`, timeZone),
      })),
    );
  });
}
