import { randomUUID } from "node:crypto";
import { addDays, type EndpointInput, getLocalDate, reservationApi } from "@cloche/domain";
import type { TestVenue } from "./test-venue";

type RequestBody = EndpointInput<typeof reservationApi.requestReservation>["body"];

/** A request from a new browser, for tomorrow evening in a test venue's default time zone. */
export function createReservationRequest(
  venueId: string,
  fields?: Partial<RequestBody>,
): RequestBody {
  return {
    token: randomUUID(),
    browserKey: randomUUID(),
    venueId,
    name: "Ada",
    contact: "ada@example.com",
    partySize: 2,
    at: `${addDays(getLocalDate(new Date(), "Europe/Berlin"), 1)}T19:30`,
    lang: "en",
    ...fields,
  };
}

/** Resolves to the guest's private link. */
export async function requestReservation(
  venue: TestVenue,
  fields?: Partial<RequestBody>,
): Promise<string> {
  const body = createReservationRequest(venue.id, fields);
  return (await venue.staff.callEndpoint(reservationApi.requestReservation, { body })).statusUrl;
}
