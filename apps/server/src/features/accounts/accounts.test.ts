import { randomUUID } from "node:crypto";
import {
  accountApi,
  billingApi,
  MANAGE_SUBSCRIPTION_URLS,
  sessionApi,
  venueApi,
} from "@cloche/domain";
import { beforeEach, describe, expect, test } from "vitest";
import { ApiClient } from "../../../../../dev/testing/api-client";
import { waitForMail } from "../../test/mail";
import { SMALL_PHOTO } from "../../test/photos";
import { setUpServer } from "../../test/set-up-server";
import { getMemberId, setRole } from "../../test/team-records";

const server = await setUpServer();
await server.startWorker();

let venue;

beforeEach(async () => {
  venue = await server.createVenue({ name: "Fish <b>& Chips" });
});

async function listVenues(client) {
  return (await client.callEndpoint(sessionApi.getCurrentUser)).venues;
}

async function hasAccount(client) {
  return (await client.requestEndpoint(sessionApi.getCurrentUser)).status === 200;
}

async function buySubscription() {
  const purchase = { store: "apple", sku: "premium_monthly", venueId: venue.id };
  await venue.owner.callEndpoint(billingApi.redeemReceipt, {
    body: await server.store.createPurchase(purchase),
  });
}

function createVenue(fields) {
  const locale = { defaultLang: "fr", timeZone: "Europe/Paris", currency: "EUR" };
  const body = { id: randomUUID(), name: "Le Zinc", type: "bar", ...locale, ...fields };
  return venue.staff.callEndpoint(venueApi.createVenue, { body });
}

describe("creating a venue", () => {
  test("makes the caller its owner, on the free plan whatever was sent", async () => {
    await createVenue({ plan: "premium", credits: 9 });
    expect((await listVenues(venue.staff))[1]).toMatchObject({
      role: "owner",
      plan: "free",
      credits: 0,
    });
  });

  test("creates one venue for a repeated request", async () => {
    const id = randomUUID();
    await Promise.all([createVenue({ id }), createVenue({ id })]);
    expect(await listVenues(venue.staff)).toHaveLength(2);
  });
});

describe("deleting a venue", () => {
  test("deletes its files", async () => {
    const { url } = await venue.owner.uploadImage(SMALL_PHOTO);
    const { id } = await venue.createMenu();
    await venue.updateDesign(id, { logoUrl: url });
    const hasFile = async () =>
      (await server.services.storage.readFile(url.split("/media/")[1])) !== null;
    expect(await hasFile()).toBe(true);
    // In the past, the job's delay has already ended.
    server.clock.setTime(new Date(Date.now() - 600_000).toISOString());
    await venue.owner.callEndpoint(venueApi.deleteVenue);
    await expect.poll(hasFile).toBe(false);
  });

  test("stops its codes", async () => {
    const { menu } = await venue.createMenuTree({}, { published: true });
    const { url } = await venue.createTable(menu.id);
    await venue.owner.callEndpoint(venueApi.deleteVenue);
    expect((await server.anonymous.sendRequest({ url })).status).toBe(404);
  });

  test("leaves its slug to no other venue", async () => {
    const { id, slug } = await createVenue({ name: "Le Comptoir" });
    const owner = new ApiClient(server.url, { token: venue.logins.staff.token, venueId: id });
    await owner.callEndpoint(venueApi.deleteVenue);
    expect((await createVenue({ name: "Le Comptoir" })).slug).not.toBe(slug);
  });

  test("tells the owner where to cancel its subscription", async () => {
    await buySubscription();
    await venue.owner.callEndpoint(venueApi.deleteVenue);
    const { text } = await waitForMail(server, venue.logins.owner.email, /was deleted/);
    expect(text).toContain(MANAGE_SUBSCRIPTION_URLS.apple);
  });
});

describe("deleting an account", () => {
  function deleteAccount(client, ...successorMemberIds) {
    const decisions = successorMemberIds.map((successorMemberId) => ({
      venueId: venue.id,
      successorMemberId,
    }));
    return client.requestEndpoint(accountApi.deleteAccount, { body: { decisions } });
  }

  test("needs no decision from a member who is not an owner", async () => {
    await deleteAccount(venue.staff);
    expect(await hasAccount(venue.staff)).toBe(false);
  });

  test("lets no manager delete the venue with it", async () => {
    await deleteAccount(venue.manager, null);
    expect(await listVenues(venue.owner)).toHaveLength(1);
  });

  test("is refused to a sole owner without a decision", async () => {
    expect((await deleteAccount(venue.owner)).body.code).toBe("last_owner");
    expect(await listVenues(venue.owner)).toHaveLength(1);
  });

  test("hands the venue to the named member", async () => {
    await deleteAccount(venue.owner, await getMemberId(venue, "staff"));
    expect(await listVenues(venue.staff)).toMatchObject([
      { role: "owner", ownerId: venue.logins.staff.userId },
    ]);
  });

  test("deletes the venue on request", async () => {
    await deleteAccount(venue.owner, null);
    expect(await listVenues(venue.staff)).toEqual([]);
  });

  test("keeps one of two owners who delete simultaneously", async () => {
    await setRole(venue, "manager", "owner");
    const responses = await Promise.all([deleteAccount(venue.owner), deleteAccount(venue.manager)]);
    expect(responses.map(({ status }) => status).toSorted()).toEqual([204, 409]);
  });
});

describe("the deletion page", () => {
  function postForm(url, fields) {
    return server.anonymous.sendRequest({ method: "POST", url, data: new URLSearchParams(fields) });
  }

  async function requestLink() {
    const { email } = venue.logins.owner;
    await postForm("/account/delete", { email });
    return waitForMail(server, email, /^Delete your/);
  }

  test("warns about codes and billing, and deletes nothing when opened", async () => {
    await buySubscription();
    const { body } = await server.anonymous.sendRequest({ url: (await requestLink()).link });
    expect(body).toMatch(/QR codes stop working.*billed until you cancel/s);
    expect(await hasAccount(venue.owner)).toBe(true);
  });

  test("keeps a venue's name as text", async () => {
    const { body } = await server.anonymous.sendRequest({ url: (await requestLink()).link });
    expect(body).toContain("Fish &lt;b&gt;&amp; Chips");
    expect(body).not.toContain("Fish <b>");
  });

  test("deletes the account once the venue has a decision", async () => {
    const { token } = await requestLink();
    const refusal = await postForm("/account/delete/confirm", { token });
    await postForm("/account/delete/confirm", { token, [venue.id]: "delete" });
    expect(refusal.body).toContain("A venue still needs an owner");
    expect(await hasAccount(venue.owner)).toBe(false);
  });

  test("refuses the token of a sign-in link", async () => {
    const { email } = venue.logins.staff;
    await server.anonymous.sendRequest({ method: "POST", url: "/auth/magic", data: { email } });
    const { token } = await waitForMail(server, email);
    expect((await postForm("/account/delete/confirm", { token })).body).toContain("has expired");
    expect(await hasAccount(venue.staff)).toBe(true);
  });

  test("keeps a mistyped address beside its error", async () => {
    const { body } = await postForm("/account/delete", { email: '"chef' });
    expect(body).toMatch(/value="&quot;chef".*Enter an e-mail address/s);
  });
});
