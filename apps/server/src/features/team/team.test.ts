import { randomUUID } from "node:crypto";
import { invitationApi, menuApi, tableApi, teamApi } from "@cloche/domain";
import { beforeEach, describe, expect, test } from "vitest";
import { ApiClient } from "../../../../../dev/testing/api-client";
import { waitForMail } from "../../test/mail";
import { setUpServer } from "../../test/set-up-server";
import { getMemberId, setRole } from "../../test/team-records";

const PLAY_STORE_URL = "https://store.example.com/cloche";

const server = await setUpServer({ services: { appLinks: { PLAY_STORE_URL } } });
await server.startWorker();

let venue;

beforeEach(async () => {
  venue = await server.createVenue();
});

describe("an invitation", () => {
  let email, invitee, params;

  beforeEach(async () => {
    const login = (await server.createVenue()).logins.staff;
    email = login.email;
    invitee = new ApiClient(server.url, { token: login.token, venueId: venue.id });
    const body = { email: ` ${email.toUpperCase()}`, role: "manager" };
    params = { id: (await venue.owner.callEndpoint(teamApi.inviteMember, { body })).id };
  });

  test("says how to get the app", async () => {
    expect((await waitForMail(server, email, /^Join Test Kitchen/)).text).toContain(PLAY_STORE_URL);
  });

  test("is listed for its address", async () => {
    expect(await invitee.callEndpoint(invitationApi.listInvitations)).toEqual({
      invitations: [{ ...params, venueId: venue.id, venueName: "Test Kitchen", role: "manager" }],
    });
  });

  test("gives access only once accepted", async () => {
    expect((await invitee.requestEndpoint(tableApi.listTables)).status).toBe(403);
    await invitee.callEndpoint(invitationApi.acceptInvitation, { params });
    expect((await invitee.requestEndpoint(tableApi.listTables)).status).toBe(200);
  });

  test("works for no other address", async () => {
    const { owner: stranger } = await server.createVenue();
    expect(
      (await stranger.requestEndpoint(invitationApi.acceptInvitation, { params })).status,
    ).toBe(404);
  });

  test("does not reveal that its address has an account", async () => {
    const { members } = await venue.owner.callEndpoint(teamApi.listMembers);
    expect(members.at(-1)).toMatchObject({ ...params, userId: null, displayName: null });
  });

  test("stops working when revoked", async () => {
    await venue.owner.callEndpoint(teamApi.removeMember, { params });
    expect((await invitee.requestEndpoint(invitationApi.acceptInvitation, { params })).status).toBe(
      404,
    );
  });

  test("leaves the team list when declined", async () => {
    await invitee.callEndpoint(invitationApi.declineInvitation, { params });
    expect((await venue.owner.callEndpoint(teamApi.listMembers)).members).toHaveLength(3);
  });

  test("is resent up to a limit", async () => {
    for (let count = 0; count < 3; count++)
      await venue.owner.callEndpoint(teamApi.resendInvitation, { params });
    expect((await venue.owner.requestEndpoint(teamApi.resendInvitation, { params })).status).toBe(
      429,
    );
    expect((await waitForMail(server, email, /^Join/, 3)).text).toContain("Manager");
  });

  test("is refused for a member", async () => {
    const body = { email: venue.logins.staff.email, role: "owner" };
    expect((await venue.owner.requestEndpoint(teamApi.inviteMember, { body })).body.code).toBe(
      "already_member",
    );
  });
});

test("a role change applies on the next request", async () => {
  await setRole(venue, "manager", "staff");
  expect((await venue.manager.requestEndpoint(tableApi.listTables)).body.code).toBe("forbidden");
});

test("a removal applies on the next request", async () => {
  await venue.owner.callEndpoint(teamApi.removeMember, {
    params: { id: await getMemberId(venue, "staff") },
  });
  expect((await venue.staff.requestEndpoint(menuApi.listMenus)).body.code).toBe("not_a_member");
});

describe("the last owner", () => {
  const operations = {
    demoteMember: (client, id) =>
      client.requestEndpoint(teamApi.changeRole, { params: { id }, body: { role: "staff" } }),
    removeMember: (client, id) => client.requestEndpoint(teamApi.removeMember, { params: { id } }),
    leaveVenue: (client) => client.requestEndpoint(teamApi.leaveVenue),
  };

  test.each(Object.keys(operations))(
    "is kept from %s, although another owner is invited",
    async (name) => {
      const body = { email: `${randomUUID()}@example.com`, role: "owner" };
      await venue.owner.callEndpoint(teamApi.inviteMember, { body });
      const response = await operations[name](venue.owner, await getMemberId(venue, "owner"));
      expect(response.body.code).toBe("last_owner");
      expect((await venue.getVenue()).role).toBe("owner");
    },
  );

  test.each(Object.keys(operations))("is kept when two owners %s simultaneously", async (name) => {
    await setRole(venue, "manager", "owner");
    const ownerId = await getMemberId(venue, "owner");
    const managerId = await getMemberId(venue, "manager");
    const responses = await Promise.all([
      operations[name](venue.owner, managerId),
      operations[name](venue.manager, ownerId),
    ]);
    const statuses = responses.map(({ status }) => status).toSorted();
    expect(statuses).toEqual([204, expect.toBeOneOf([403, 409])]);
  });

  test("becomes the venue's ownerId when its creator steps down", async () => {
    await setRole(venue, "manager", "owner");
    await setRole(venue, "owner", "staff");
    expect((await venue.getVenue()).ownerId).toBe(venue.logins.manager.userId);
  });
});
