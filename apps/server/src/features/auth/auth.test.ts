import { randomUUID } from "node:crypto";
import { sessionApi, venueApi } from "@cloche/domain";
import { eq, sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { ApiClient } from "../../../../../dev/testing/api-client";
import { setUpServer } from "../../test/set-up-server";
import { members } from "../venues/members.table";
import { sessions } from "./sessions.table";
import { getUser } from "./users.service";

const server = await setUpServer();
const { database } = server.services;

function signIn(email, password, { remoteAddress = "192.0.2.1", headers = {} } = {}) {
  return server.app.inject({
    method: "POST",
    url: "/auth/password",
    body: { email, password },
    remoteAddress,
    headers,
  });
}

async function signInAgain({ logins, password }) {
  return new ApiClient(server.url, (await signIn(logins.owner.email, password)).json());
}

describe("password sign-in", () => {
  test("matches an address whatever its case and spaces", async () => {
    const { id, logins, password } = await server.createVenue();
    const response = await signIn(` ${logins.manager.email.toUpperCase()} `, password);
    expect(
      await new ApiClient(server.url, response.json()).callEndpoint(sessionApi.getCurrentUser),
    ).toEqual({
      user: { id: logins.manager.userId, email: logins.manager.email, displayName: "Manager" },
      venues: [
        expect.objectContaining({ id, role: "manager", plan: "premium", genUsed: 0, credits: 0 }),
      ],
    });
  });

  test("answers an unknown address as it does a wrong password", async () => {
    const { logins } = await server.createVenue();
    const wrongPassword = await signIn(logins.owner.email, "wrong");
    const unknownAddress = await signIn("nobody@example.com", "wrong");
    expect(wrongPassword.statusCode).toBe(401);
    expect(unknownAddress.body).toBe(wrongPassword.body);
  });

  test("stores an Argon2id hash of the password and no token", async () => {
    const { userId, token } = (await server.createVenue()).logins.owner;
    expect((await getUser(database, userId)).passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(await database.select().from(sessions))).not.toContain(token);
  });

  test("limits simultaneous guesses from one IPv6 network, whatever they claim to forward", async () => {
    const responses = await Promise.all(
      Array.from({ length: 12 }, (_, index) =>
        signIn("guessed@example.com", "wrong", {
          remoteAddress: `2001:db8::${index}`,
          headers: { "x-forwarded-for": `198.51.100.${index}` },
        }),
      ),
    );
    const refusals = responses.filter(({ statusCode }) => statusCode === 429);
    expect(refusals).toHaveLength(2);
    expect(Number(refusals[0].headers["retry-after"])).toBeGreaterThan(0);
  });

  test("a stranger's failures do not lock the owner out", async () => {
    const { logins, password } = await server.createVenue();
    await Promise.all(
      Array.from({ length: 11 }, () =>
        signIn(logins.owner.email, "wrong", { remoteAddress: "192.0.2.66" }),
      ),
    );
    expect((await signIn(logins.owner.email, password)).statusCode).toBe(200);
  });

  test("successful sign-ins do not count towards the limit", async () => {
    const { logins, password } = await server.createVenue();
    for (let count = 0; count < 11; count++)
      expect((await signIn(logins.owner.email, password)).statusCode).toBe(200);
  });
});

describe("sessions", () => {
  test.each([
    [undefined, 200],
    [{ everywhere: true }, 401],
  ])("after sign-out with the body %j, another session gets %i", async (body, status) => {
    const venue = await server.createVenue();
    const otherSession = await signInAgain(venue);
    await venue.owner.callEndpoint(sessionApi.signOut, { body });
    expect((await venue.owner.requestEndpoint(sessionApi.getCurrentUser)).status).toBe(401);
    expect((await otherSession.requestEndpoint(sessionApi.getCurrentUser)).status).toBe(status);
  });

  test("an expired session gets 401", async () => {
    const venue = await server.createVenue();
    await database
      .update(sessions)
      .set({ expiresAt: sql`now() - interval '1 second'` })
      .where(eq(sessions.userId, venue.logins.owner.userId));
    expect((await venue.owner.requestEndpoint(sessionApi.getCurrentUser)).status).toBe(401);
  });

  test("use extends a session", async () => {
    const venue = await server.createVenue();
    const isOwnerSession = eq(sessions.userId, venue.logins.owner.userId);
    await database
      .update(sessions)
      .set({ expiresAt: sql`now() + interval '1 day'` })
      .where(isOwnerSession);
    await venue.owner.callEndpoint(sessionApi.getCurrentUser);
    expect(
      await database.$count(
        sessions,
        sql`${isOwnerSession} and expires_at > now() + interval '89 days'`,
      ),
    ).toBe(1);
  });

  test("an invitation that is not accepted gives no access", async () => {
    const venue = await server.createVenue();
    await database
      .update(members)
      .set({ status: "invited" })
      .where(eq(members.userId, venue.logins.manager.userId));
    expect(
      (await venue.manager.requestEndpoint(venueApi.updateVenue, { body: {} })).body.code,
    ).toBe("not_a_member");
    expect((await venue.manager.callEndpoint(sessionApi.getCurrentUser)).venues).toEqual([]);
  });
});

describe("the user's venues", () => {
  test("a rename keeps the slug and the other settings", async () => {
    const venue = await server.createVenue({ phone: "030 123" });
    await venue.manager.callEndpoint(venueApi.updateVenue, { body: { name: " Renamed " } });
    expect(await venue.getVenue()).toMatchObject({
      name: "Renamed",
      phone: "030 123",
      url: `${server.url}/m/${venue.slug}`,
    });
  });

  test("settings cannot change the plan, credits or owner", async () => {
    const venue = await server.createVenue({ plan: "free" });
    await venue.owner.callEndpoint(venueApi.updateVenue, {
      body: { plan: "premium", credits: 9, ownerId: randomUUID() },
    });
    expect(await venue.getVenue()).toMatchObject({
      plan: "free",
      credits: 0,
      ownerId: venue.logins.owner.userId,
    });
  });

  test("genUsed is 0 once the period has ended", async () => {
    server.clock.setTime("2027-01-01T00:00:00Z");
    const venue = await server.createVenue({ genUsed: 6 });
    server.clock.setTime("2027-01-31T00:00:00Z");
    expect(await venue.getVenue()).toMatchObject({ genUsed: 0 });
  });

  test("slugs are readable and unique, for a name in any script", async () => {
    const slugs = [];
    for (const name of ["Café Rosa's", "Café Rosa's", "寿司屋"])
      slugs.push((await server.createVenue({ name, slug: undefined })).slug);
    expect(slugs).toEqual([
      "cafe-rosas",
      expect.stringMatching(/^cafe-rosas-\w{6}$/),
      expect.stringMatching(/^\w{6}$/),
    ]);
  });
});
