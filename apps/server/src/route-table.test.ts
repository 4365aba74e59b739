import { randomUUID } from "node:crypto";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { hasPermission, ROLES } from "@cloche/domain";
import { describe, expect, test } from "vitest";
import { ApiClient } from "../../../dev/testing/api-client";
import { createServer } from "./create-server";
import { writeVenue } from "./features/venues/venue-scope";
import {
  generateRequest,
  listCorruptedRequests,
  listCrossVenueRequests,
} from "./test/request-generator";
import { createRecords, PUBLIC_ROUTES, ROUTE_FIXTURES } from "./test/route-fixtures";
import { setUpServer } from "./test/set-up-server";

const FOREIGN_TEXT = "Foreign secret";
const BAD_VALUES = ["a\0b", "\ud800", 1e308, null, [[{}]]];
const BAD_PATH_SEGMENTS = ["a%00b", "%ED%A0%80", "..%2F..", "a".repeat(300)];

const registeredRoutes = [];
function recordRoutes({ fastify }) {
  fastify.addHook("onRoute", (route) => void registeredRoutes.push(route));
}

subscribe("fastify.initialization", recordRoutes);
// Rate limits would refuse requests before they reach the code under test.
const server = await setUpServer({
  services: { rateLimiter: { consumeQuota: async () => {}, refundQuota: async () => {} } },
});
unsubscribe("fastify.initialization", recordRoutes);
const pool = server.services.database.$client;

const routes = registeredRoutes
  .flatMap(({ method: methods, url, config }) =>
    [methods].flat().map((method) => ({ ...config, method, url, name: `${method} ${url}` })),
  )
  .filter(({ method }) => method !== "HEAD");
const closedRoutes = routes.filter(({ access }) => access !== "public");
const venueRoutes = closedRoutes.filter(({ access }) => access !== "user");

const { rows: venueTables } = await pool.query(
  "select table_name as name from information_schema.columns where table_schema = 'public' and column_name = 'venue_id'",
);
const foreign = await createPopulatedVenue(FOREIGN_TEXT);
const foreignData = new RegExp([FOREIGN_TEXT, ...Object.values(foreign.records)].join("|"));

async function createPopulatedVenue(text = "Own") {
  const venue = await server.createVenue({ name: text });
  const records = await writeVenue(server.services, venue.id, (write) =>
    createRecords(write, text),
  );
  return { venue, records };
}

/** Returns every row that belongs to the venue, from every table that has a `venue_id`. */
async function dumpVenue(venueId) {
  const queries = venueTables.map(
    ({ name }) => `select row::text from "${name}" row where venue_id = $1`,
  );
  queries.push("select row::text from venues row where id = $1");
  const { rows } = await pool.query(`${queries.join(" union all ")} order by 1`, [venueId]);
  return JSON.stringify(rows);
}

function sendEmptyRequest({ method, url }, credentials, pathSegment: string = randomUUID()) {
  return new ApiClient(server.url, credentials).sendRequest({
    method,
    url: url.replace(/:\w+|\*/g, pathSegment),
  });
}

function sendRequest(client, { endpoint }, request, { file } = {}) {
  return file
    ? client.sendFile(endpoint, file, "upload", request)
    : client.requestEndpoint(endpoint, request);
}

test("only the listed routes are public", () => {
  const publicNames = routes.filter(({ access }) => access === "public").map(({ name }) => name);
  expect(publicNames.sort(), "PUBLIC_ROUTES in test/route-fixtures.ts").toEqual(
    PUBLIC_ROUTES.toSorted(),
  );
});

test("staff can write through the listed routes only", () => {
  const staffWriteNames = venueRoutes
    .filter(({ method, access }) => method !== "GET" && hasPermission("staff", access))
    .map(({ name }) => name);
  expect(staffWriteNames.sort()).toEqual([
    "DELETE /venue/membership",
    "PUT /products/:id/availability",
    "PUT /reservations/:id/answer",
  ]);
});

test("a route that declares no access stops the start", async () => {
  const app = await createServer(server.services);
  expect(() => app.get("/undeclared", () => "")).toThrow("must declare config.access");
  await app.close();
});

test("OpenAPI marks exactly the public operations as needing no token", async () => {
  const { body } = await server.anonymous.sendRequest({ url: "/openapi.json" });
  for (const { name, method, url, access } of routes.filter(({ endpoint }) => endpoint)) {
    const operation = body.paths[url.replace(/:(\w+)/g, "{$1}")][method.toLowerCase()];
    expect(operation.security, name).toEqual(access === "public" ? [] : [{ bearerToken: [] }]);
  }
});

describe.each(closedRoutes)("$name", (route) => {
  test("answers 401 without a valid token", async () => {
    for (const token of [undefined, "unknown"]) {
      const response = await sendEmptyRequest(route, { token, venueId: foreign.venue.id });
      expect(response).toMatchObject({ status: 401, body: { code: "unauthenticated" } });
    }
  });

  test("neither reads, changes nor refers to another venue's records", async () => {
    const { venue, records } = await createPopulatedVenue();
    const fixture = ROUTE_FIXTURES[route.name]?.(records);
    const foreignFixture = ROUTE_FIXTURES[route.name]?.(foreign.records);
    const createRequest = () => generateRequest(route.endpoint, records, fixture);
    const foreignRowsBefore = await dumpVenue(foreign.venue.id);

    const crossVenueRequests = listCrossVenueRequests(
      route.endpoint,
      createRequest(),
      records,
      foreign.records,
    );
    if (crossVenueRequests.length > 1) {
      crossVenueRequests.push(generateRequest(route.endpoint, foreign.records, foreignFixture));
    }
    for (const request of crossVenueRequests) {
      const { status, body } = await sendRequest(venue.owner, route, request, fixture);
      expect(status, JSON.stringify(request)).toBeLessThan(500);
      // A refusal may repeat the ID that was sent.
      expect(JSON.stringify(body)).not.toMatch(status < 400 ? foreignData : FOREIGN_TEXT);
      expect(await dumpVenue(venue.id), JSON.stringify(request)).not.toMatch(foreignData);
    }

    // This request is valid, so only its foreign references can have stopped the others.
    const { status, body } = await sendRequest(venue.owner, route, createRequest(), fixture);
    const hint = `${body.message}; add a valid request to ROUTE_FIXTURES in test/route-fixtures.ts`;
    expect(status < 400 ? undefined : body.code, hint).toBe(fixture?.expectedCode);
    expect(JSON.stringify(body)).not.toMatch(foreignData);
    expect(await dumpVenue(foreign.venue.id)).toBe(foreignRowsBefore);
  });
});

describe.each(venueRoutes)("$name", (route) => {
  const { id: venueId, logins } = foreign.venue;

  test("answers 403 to the owner of another venue", async () => {
    const { token } = (await server.createVenue()).logins.owner;
    expect(await sendEmptyRequest(route, { token, venueId })).toMatchObject({
      status: 403,
      body: { code: "not_a_member" },
    });
  });

  test.each(ROLES.filter((role) => !hasPermission(role, route.access)))(
    "answers 403 to the role %s",
    async (role) => {
      expect(await sendEmptyRequest(route, { token: logins[role].token, venueId })).toMatchObject({
        status: 403,
        body: { code: "forbidden" },
      });
    },
  );
});

test.each(routes.filter(({ url }) => /[:*]/.test(url)))(
  "$name answers a malformed path without a 5xx",
  async (route) => {
    const credentials = { token: foreign.venue.logins.owner.token, venueId: foreign.venue.id };
    for (const pathSegment of BAD_PATH_SEGMENTS) {
      expect(
        (await sendEmptyRequest(route, credentials, pathSegment)).status,
        pathSegment,
      ).toBeLessThan(500);
    }
  },
);

test.each(routes.filter(({ endpoint }) => endpoint?.body ?? endpoint?.query))(
  "$name answers a bad value in any field without a 5xx",
  async ({ name, endpoint }) => {
    const { venue, records } = await createPopulatedVenue();
    const { params, ...request } = generateRequest(
      endpoint,
      records,
      ROUTE_FIXTURES[name]?.(records),
    );
    for (const { query = {}, body } of listCorruptedRequests(endpoint, request, BAD_VALUES)) {
      const searchParams = new URLSearchParams(
        Object.entries(query).filter(([, value]) => value !== undefined),
      );
      const { status } = await venue.owner.requestEndpoint(endpoint, {
        params,
        query: searchParams,
        body,
      });
      expect(status, JSON.stringify({ query, body })).toBeLessThan(500);
    }
  },
);
