import { randomUUID } from "node:crypto";
import { reservationApi, venueApi } from "@cloche/domain";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import {
  createReservationRequest,
  requestReservation,
} from "../../../../../dev/testing/request-reservation";
import { createServer } from "../../create-server";
import { runTransaction } from "../../infrastructure/database";
import { createRateLimiter } from "../../infrastructure/rate-limiter";
import { rateLimits } from "../../infrastructure/rate-limits.table";
import { setUpServer } from "../../test/set-up-server";
import { ADDRESS_LIMIT } from "./requests.service";
import { reservationErasureQueue } from "./reservations.queue";
import { reservations } from "./reservations.table";

const server = await setUpServer();
const { database, queue } = server.services;
await server.startWorker();

let venue;

beforeEach(async () => {
  await database.delete(rateLimits);
  venue = await server.createVenue({ name: "Verde" });
  await venue.createMenu({ published: true });
});

function sendRequest(fields = {}) {
  const body = createReservationRequest(venue.id, fields);
  return server.anonymous.requestEndpoint(reservationApi.requestReservation, { body });
}

function getPage(list = "new", afterReservationId = undefined) {
  return venue.staff.callEndpoint(reservationApi.listReservations, {
    query: { list, afterReservationId },
  });
}

async function createReservation(fields = {}) {
  const statusUrl = await requestReservation(venue, {
    contact: `${randomUUID()}@example.com`,
    ...fields,
  });
  return (await getPage()).reservations.find((reservation) => reservation.statusUrl === statusUrl);
}

function sendAnswer({ id }, body, client = venue.staff) {
  return client.requestEndpoint(reservationApi.answerReservation, { params: { id }, body });
}

function openStatusPage({ statusUrl }) {
  return server.anonymous.sendRequest({ url: statusUrl });
}

function cancelAsGuest({ statusUrl }) {
  const headers = { "content-type": "text/plain" };
  return server.anonymous.sendRequest({ method: "POST", url: statusUrl, data: "", headers });
}

/** Mail is queued in the request's transaction, so this needs no waiting. */
async function listQueuedSubjects(address) {
  const { rows } = await database.$client.query(
    "select data->>'subject' as subject from pgboss.job where data->>'to' = $1 order by created_on",
    [address],
  );
  return rows.map(({ subject }) => subject);
}

describe("a request", () => {
  test("is for a time on the venue's clock", async () => {
    server.clock.setTime("2030-06-01T12:00:00Z");
    expect((await createReservation({ at: "2030-06-01T19:30" })).at).toBe(
      "2030-06-01T17:30:00.000Z",
    );
  });

  test("is refused for a time that has passed on the venue's clock", async () => {
    server.clock.setTime("2030-06-01T18:00:00Z");
    expect((await sendRequest({ at: "2030-06-01T19:30" })).body.code).toBe("time_in_past");
  });

  test.each([
    ["2031-06-01T23:59", undefined],
    ["2031-06-02T00:00", "date_too_distant"],
  ])("can be at most a year ahead: %s gives the error %s", async (at, expectedCode) => {
    server.clock.setTime("2030-06-01T12:00:00Z");
    expect((await sendRequest({ at })).body.code).toBe(expectedCode);
  });

  test("keeps its local time when the venue corrects its time zone", async () => {
    server.clock.setTime("2030-06-01T12:00:00Z");
    await createReservation({ at: "2030-06-02T19:30" });
    await venue.owner.callEndpoint(venueApi.updateVenue, { body: { timeZone: "Asia/Tokyo" } });
    expect((await getPage()).reservations).toMatchObject([{ at: "2030-06-02T10:30:00.000Z" }]);
  });

  test.each([
    { partySize: 0 },
    { partySize: 31 },
    { name: " " },
    { contact: "ada" },
    { at: "2999-02-30T19:00" },
  ])("is refused with %j", async (fields) => {
    const { body } = await sendRequest(fields);
    expect(body.details.issues).toMatchObject([{ path: Object.keys(fields)[0] }]);
  });

  test("is refused when reservations are switched off", async () => {
    await venue.owner.callEndpoint(venueApi.updateVenue, { body: { acceptsReservations: false } });
    expect((await sendRequest()).body.code).toBe("reservations_disabled");
  });

  test("records no table of another venue", async () => {
    const { code } = await (await server.createVenue()).createTable(null);
    expect((await createReservation({ tableCode: code })).tableId).toBeNull();
  });

  test("that is sent twice at once creates one reservation", async () => {
    const token = randomUUID();
    const responses = await Promise.all([sendRequest({ token }), sendRequest({ token })]);
    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect((await getPage()).reservations).toHaveLength(1);
  });

  test("is mailed to owners and managers, and not to staff", async () => {
    await sendRequest();
    const { owner, manager, staff } = venue.logins;
    const expected = [expect.stringMatching(/^Table request: Ada, party of 2, .*19:30$/)];
    expect(await listQueuedSubjects(owner.email)).toEqual(expected);
    expect(await listQueuedSubjects(manager.email)).toEqual(expected);
    expect(await listQueuedSubjects(staff.email)).toEqual([]);
  });
});

describe("a repeated token", () => {
  test("with the same values succeeds after reservations were switched off", async () => {
    const token = randomUUID();
    await sendRequest({ token });
    await venue.owner.callEndpoint(venueApi.updateVenue, { body: { acceptsReservations: false } });
    expect((await sendRequest({ token })).status).toBe(200);
  });

  test("is mailed again only if its values differ", async () => {
    const token = randomUUID();
    for (const partySize of [2, 2, 5]) await sendRequest({ token, partySize });
    expect(await listQueuedSubjects(venue.logins.owner.email)).toEqual([
      expect.stringMatching(/^Table request: Ada, party of 2/),
      expect.stringMatching(/^Changed request: Ada, party of 5/),
    ]);
  });

  test("with a larger party cannot be accepted by someone who saw the smaller one", async () => {
    const token = randomUUID();
    const original = await createReservation({ token });
    await sendRequest({ token, contact: original.contact, partySize: 12 });
    expect((await sendAnswer(original, { status: "accepted" })).status).toBe(404);
  });

  test("with another note keeps the answer", async () => {
    const token = randomUUID();
    const original = await createReservation({ token });
    await sendAnswer(original, { status: "accepted" });
    await sendRequest({ token, contact: original.contact, note: "Wheelchair" });
    expect((await getPage("accepted")).reservations).toMatchObject([{ note: "Wheelchair" }]);
  });

  test.each([
    ["another evening", { at: "2030-06-03T19:30" }],
    ["lunch on the same day", { at: "2030-06-02T13:00" }],
    ["another name", { name: "Grace" }],
    ["another contact", { contact: "grace@example.com" }],
  ])("is refused for %s", async (_, changedFields) => {
    server.clock.setTime("2030-06-01T12:00:00Z");
    const fields = { token: randomUUID(), at: "2030-06-02T19:30" };
    await sendRequest(fields);
    expect((await sendRequest({ ...fields, ...changedFields })).body.code).toBe("conflict");
  });

  test("cannot enlarge an accepted party", async () => {
    const token = randomUUID();
    const original = await createReservation({ token });
    await sendAnswer(original, { status: "accepted" });
    const { body } = await sendRequest({ token, contact: original.contact, partySize: 12 });
    expect(body.code).toBe("conflict");
  });

  test("is refused for another venue", async () => {
    const token = randomUUID();
    const otherVenue = await server.createVenue();
    await otherVenue.createMenu({ published: true });
    await requestReservation(otherVenue, { token });
    expect((await sendRequest({ token })).body.code).toBe("conflict");
  });
});

describe("rate limits", () => {
  async function exhaustBrowserLimit() {
    const browserKey = randomUUID();
    for (let count = 0; count < 3; count++) await requestReservation(venue, { browserKey });
    return browserKey;
  }

  async function consumeAddressLimit(requestCount) {
    for (let count = 0; count < requestCount; count++) {
      await server.services.rateLimiter.consumeQuota(ADDRESS_LIMIT, "127.0.0.1");
    }
  }

  test("another server refuses a browser's fourth request", async () => {
    const otherServer = await createServer({
      ...server.services,
      rateLimiter: createRateLimiter(database),
    });
    onTestFinished(() => otherServer.close());
    const body = createReservationRequest(venue.id, { browserKey: await exhaustBrowserLimit() });
    const response = await otherServer.inject({ method: "POST", url: "/reservations", body });
    expect(response.statusCode).toBe(429);
  });

  test("a browser's refused requests take nothing from others at its address", async () => {
    await consumeAddressLimit(ADDRESS_LIMIT.maxCount - 4);
    await sendRequest({ browserKey: await exhaustBrowserLimit() });
    expect((await sendRequest()).status).toBe(200);
  });

  test("a new browser key does not pass the address's limit", async () => {
    await consumeAddressLimit(ADDRESS_LIMIT.maxCount - 1);
    await requestReservation(venue);
    expect((await sendRequest()).status).toBe(429);
  });
});

describe("an answer", () => {
  test("is mailed in the guest's language, with the message and the private link", async () => {
    const reservation = await createReservation({ lang: "de" });
    await sendAnswer(reservation, { status: "declined", message: "Um 21 Uhr?" });
    await expect.poll(() => server.mailer.getMessages(reservation.contact)).toHaveLength(1);
    const [{ text }] = server.mailer.getMessages(reservation.contact);
    expect(text).toMatch(/Uhrzeit: 19:30.*Um 21 Uhr\?/s);
    expect(text).toContain(reservation.statusUrl);
  });

  test("from two people at once gives one answer and one mail", async () => {
    const reservation = await createReservation();
    const responses = await Promise.all([
      sendAnswer(reservation, { status: "accepted" }),
      sendAnswer(reservation, { status: "declined" }, venue.manager),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await listQueuedSubjects(reservation.contact)).toHaveLength(1);
  });

  test("can be changed by someone who has seen it", async () => {
    const reservation = await createReservation();
    await sendAnswer(reservation, { status: "accepted" });
    const { body } = await sendAnswer(reservation, {
      status: "declined",
      expectedStatus: "accepted",
    });
    expect(body.status).toBe("declined");
  });

  test("cannot undo a cancellation", async () => {
    const reservation = await createReservation();
    await cancelAsGuest(reservation);
    const { body } = await sendAnswer(reservation, {
      status: "accepted",
      expectedStatus: "cancelled",
    });
    expect(body.code).toBe("already_answered");
  });
});

describe("the private link", () => {
  test("shows the guest's and the venue's text as text", async () => {
    const reservation = await createReservation({ name: "<img src=name>" });
    await sendAnswer(reservation, { status: "declined", message: "<img src=message>" });
    const { body } = await openStatusPage(reservation);
    expect(body).toContain("&lt;img src=message");
    expect(body).not.toMatch(/<img src=(name|message)/);
  });

  test("tells the venue once that a booking is cancelled", async () => {
    const reservation = await createReservation();
    await sendAnswer(reservation, { status: "accepted" });
    await Promise.all([cancelAsGuest(reservation), cancelAsGuest(reservation)]);
    const [, ...subjects] = await listQueuedSubjects(venue.logins.owner.email);
    expect(subjects).toEqual([expect.stringMatching(/^Cancelled: Ada/)]);
  });
});

describe("the lists", () => {
  beforeEach(() => server.clock.setTime("2030-06-01T12:00:00Z"));

  test("count the accepted guests of each day on the venue's clock", async () => {
    const accepted = { status: "accepted" };
    await sendAnswer(await createReservation({ at: "2030-06-01T23:30", partySize: 4 }), accepted);
    await sendAnswer(await createReservation({ at: "2030-06-02T00:30", partySize: 3 }), accepted);
    await sendAnswer(await createReservation({ at: "2030-06-02T19:00", partySize: 2 }), accepted);
    await createReservation({ at: "2030-06-02T19:00", partySize: 9 });
    expect((await getPage("accepted")).coversByDate).toEqual({ "2030-06-01": 4, "2030-06-02": 5 });
  });

  test.each([
    ["03:59", 1],
    ["04:00", 0],
  ])("at %s count %i of yesterday's requests as pending", async (time, expectedCount) => {
    await createReservation({ at: "2030-06-01T23:30" });
    server.clock.setTime(`2030-06-02T${time}:00+02:00`);
    expect((await venue.staff.callEndpoint(reservationApi.getSummary)).pendingCount).toBe(
      expectedCount,
    );
  });

  test.each([
    ["new", "2030-06-02T18:00:00Z"],
    ["past", "2030-05-30T18:00:00Z"],
  ])("page through %s reservations of one time without gaps", async (list, at) => {
    const rows = Array.from({ length: 150 }, () => ({
      ...createReservationRequest(venue.id),
      at: new Date(at),
    }));
    await database.insert(reservations).values(rows);
    const firstPage = await getPage(list);
    const pages = [firstPage, await getPage(list, firstPage.reservations.at(-1).id)];
    expect(pages.map(({ hasMore }) => hasMore)).toEqual([true, false]);
    expect(new Set(pages.flatMap((page) => page.reservations.map(({ id }) => id))).size).toBe(150);
  });
});

test("a reservation is erased 90 days after the visit, and not before", async () => {
  server.clock.setTime("2030-06-01T12:00:00Z");
  const earlier = await createReservation({ at: "2030-06-01T19:00" });
  const later = await createReservation({ at: "2030-06-01T21:00" });

  server.clock.setTime("2030-08-30T20:00:00+02:00");
  await runTransaction(database, (transaction) =>
    queue.enqueueJob(transaction, reservationErasureQueue, {}),
  );

  await expect.poll(async () => (await openStatusPage(earlier)).status).toBe(404);
  expect((await openStatusPage(later)).status).toBe(200);
});
