import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { exportCsvMenu } from "@cloche/menu-import/export";
import type { Services } from "../../services";
import { readMenuSnapshot } from "../menus/snapshot.service";
import { readVenue } from "../venues/venue-scope";

/** Resolves to the text of the menu's CSV file. */
export async function exportMenu(
  services: Services,
  venueId: string,
  menuId: string,
): Promise<string> {
  const { snapshot, defaultLang } = await readVenue(services, venueId, async (scope) => ({
    snapshot: await readMenuSnapshot(scope, menuId),
    defaultLang: scope.venue.defaultLang,
  }));
  let csv = "";
  for (const chunk of exportCsvMenu(snapshot, defaultLang)) {
    csv += chunk;
    await yieldToEventLoop();
  }
  return csv;
}
