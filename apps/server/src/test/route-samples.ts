// For bench/trial-bad-input.bench.ts.
import { writeVenue } from "../features/venues/venue-scope";
import { generateRequest } from "./request-generator";
import { createRecords, ROUTE_FIXTURES } from "./route-fixtures";

export { listCorruptedRequests } from "./request-generator";

/** Fills the venue with records, and returns a request to `endpoint` that refers to them. */
export async function createValidRequest(services, venueId, endpoint) {
  const records = await writeVenue(services, venueId, (write) => createRecords(write, "Text"));
  const fixture = ROUTE_FIXTURES[`${endpoint.method} ${endpoint.path}`]?.(records);
  return { request: generateRequest(endpoint, records, fixture), file: fixture?.file };
}
