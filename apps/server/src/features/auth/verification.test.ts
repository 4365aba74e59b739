import { randomUUID } from "node:crypto";
import { accountApi, sessionApi, VERIFICATION } from "@cloche/domain";
import argon2 from "argon2";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { ApiClient } from "../../../../../dev/testing/api-client";
import { waitForMail } from "../../test/mail";
import { setUpServer } from "../../test/set-up-server";
import { createSession } from "./sessions.service";

const PASSWORD = "a new password";
const OWNER_ADDRESS = "192.0.2.1";
const OTHER_CLIENT_ADDRESS = "192.0.2.2";
const SUBJECTS = { sign_in: /^Sign in/, sign_up: /^Confirm/, reset_password: /^Reset/ };
const FINGERPRINT = Array(32).fill("AB").join(":");

const server = await setUpServer({
  services: {
    appLinks: {
      IOS_APP_ID: "ABCDE12345.app.cloche.owner",
      ANDROID_APP_ID: "app.cloche.owner",
      ANDROID_CERTIFICATE_SHA256: FINGERPRINT,
    },
  },
});
await server.startWorker();

let email;

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

function postJson(url, body, remoteAddress = OWNER_ADDRESS) {
  return server.app.inject({ method: "POST", url, body, remoteAddress });
}

async function requestMail({ purpose = "sign_in", requestId = undefined, index = 0 } = {}) {
  await postJson("/auth/magic", { email, purpose, requestId });
  return waitForMail(server, email, SUBJECTS[purpose], index);
}

async function verifyEmail(proof) {
  return (await postJson("/auth/verify", proof)).json();
}

function getAccount({ token }) {
  return new ApiClient(server.url, { token }).callEndpoint(sessionApi.getCurrentUser);
}

async function getSignInStatus(password) {
  return (await postJson("/auth/password", { email, password })).statusCode;
}

async function createOwnVenue() {
  const venue = await server.createVenue();
  email = venue.logins.owner.email;
  return venue;
}

function guessCodes(guessCount, requestId = undefined) {
  const guess = { email, requestId, code: "00000000" };
  return Promise.all(Array.from({ length: guessCount }, () => verifyEmail(guess)));
}

describe("a mailed link", () => {
  test("signs in an address typed with capitals and spaces", async () => {
    const venue = await createOwnVenue();
    await postJson("/auth/magic", { email: ` ${email.toUpperCase()} ` });
    const { token } = await waitForMail(server, email);
    expect((await getAccount(await verifyEmail({ token }))).venues[0].id).toBe(venue.id);
  });

  test("works once, also for simultaneous requests", async () => {
    const { token } = await requestMail();
    const replies = await Promise.all(Array.from({ length: 4 }, () => verifyEmail({ token })));
    expect(replies.filter((reply) => reply.token)).toHaveLength(1);
  });

  test("expires", async () => {
    const { token } = await requestMail();
    server.clock.setTime(
      new Date(Date.now() + VERIFICATION.lifetimeMinutes * 60_000).toISOString(),
    );
    expect(await verifyEmail({ token })).toMatchObject({ code: "invalid_link" });
  });

  test("survives a request for its page, which links to the app", async () => {
    const { link, token } = await requestMail();
    const page = await server.anonymous.sendRequest({ url: link });
    expect(page.body).toContain(`href="cloche:///auth/link?purpose=sign_in&amp;token=${token}"`);
    expect(await verifyEmail({ token })).toHaveProperty("token");
  });

  test("is stored neither with the verification nor with its job", async () => {
    const { token } = await requestMail();
    const { rows } = await server.services.database.$client.query(
      "select row::text from verifications row union all select row::text from pgboss.job row",
    );
    expect(JSON.stringify(rows)).toContain(email);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  test("still works when a stranger has reached the address's mail limit", async () => {
    for (let count = 0; count < 5; count++)
      await postJson("/auth/magic", { email }, OTHER_CLIENT_ADDRESS);
    expect((await postJson("/auth/magic", { email })).statusCode).toBe(429);
    const { token } = await waitForMail(server, email);
    expect(await verifyEmail({ token })).toHaveProperty("token");
  });

  test("for signing in sets no password", async () => {
    const { token } = await requestMail();
    expect(await verifyEmail({ token, password: PASSWORD })).toMatchObject({
      code: "invalid_link",
    });
  });

  test("is claimed for the app on both platforms", async () => {
    const apple = await server.anonymous.sendRequest({
      url: "/.well-known/apple-app-site-association",
    });
    const android = await server.anonymous.sendRequest({ url: "/.well-known/assetlinks.json" });
    expect(apple.body.applinks.details).toEqual([
      { appIDs: ["ABCDE12345.app.cloche.owner"], components: [{ "/": "/auth/link" }] },
    ]);
    expect(android.body[0].target.sha256_cert_fingerprints).toEqual([FINGERPRINT]);
  });
});

describe("a mailed code", () => {
  test("is accepted with spaces on its last attempt", async () => {
    const { code } = await requestMail();
    await guessCodes(VERIFICATION.maxCodeAttempts - 1);
    const typedCode = ` ${code.slice(0, 4)} ${code.slice(4)}`;
    expect(await verifyEmail({ email, code: typedCode })).toHaveProperty("token");
  });

  test("is refused after too many guesses", async () => {
    const { code } = await requestMail();
    await guessCodes(VERIFICATION.maxCodeAttempts);
    expect(await verifyEmail({ email, code })).toMatchObject({ code: "invalid_code" });
  });

  test("is spent together with its link", async () => {
    const { code, token } = await requestMail();
    await verifyEmail({ token });
    expect(await verifyEmail({ email, code })).toMatchObject({ code: "invalid_code" });
  });

  test("survives a stranger's request and guesses", async () => {
    const requestId = randomUUID();
    const { code } = await requestMail({ requestId });
    await requestMail({ index: 1 });
    await guessCodes(VERIFICATION.maxCodeAttempts);
    expect(await verifyEmail({ email, requestId, code })).toHaveProperty("token");
  });
});

test.each(Object.keys(SUBJECTS))(
  "a %s reply is the same with and without an account",
  async (purpose) => {
    const unknown = await postJson("/auth/magic", { email, purpose });
    await createOwnVenue();
    const known = await postJson("/auth/magic", { email, purpose });
    expect([known.statusCode, known.body]).toEqual([204, ""]);
    expect([unknown.statusCode, unknown.body]).toEqual([204, ""]);
  },
);

describe("sign-up", () => {
  test("creates an account with a name and a password", async () => {
    const { token } = await requestMail({ purpose: "sign_up" });
    const session = await verifyEmail({ token, displayName: "Chef", password: PASSWORD });
    expect(await getAccount(session)).toMatchObject({ user: { email, displayName: "Chef" } });
    expect(await getSignInStatus(PASSWORD)).toBe(200);
  });

  test("ignores a password sent before the address was verified", async () => {
    await postJson("/auth/magic", { email, purpose: "sign_up", password: PASSWORD });
    const { token } = await waitForMail(server, email);
    await verifyEmail({ email, code: "00000000", password: PASSWORD });
    expect(await verifyEmail({ token })).toHaveProperty("token");
    expect(await getSignInStatus(PASSWORD)).toBe(401);
  });

  test("tells an existing account so by mail, and keeps its venues", async () => {
    await createOwnVenue();
    const { token, text } = await requestMail({ purpose: "sign_up" });
    const session = await verifyEmail({ token, displayName: "Chef", password: PASSWORD });
    expect(text).toContain("already has a Cloche account");
    expect((await getAccount(session)).venues).toHaveLength(1);
  });
});

describe("a password reset", () => {
  async function resetPassword() {
    const { token } = await requestMail({ purpose: "reset_password" });
    await verifyEmail({ token, password: PASSWORD });
  }

  function resetDuringNextPasswordCheck() {
    vi.spyOn(argon2, "verify").mockImplementationOnce(async (hash, password) => {
      await resetPassword();
      return argon2.verify(hash, password);
    });
  }

  test("replaces the password", async () => {
    const venue = await createOwnVenue();
    await resetPassword();
    expect(await getSignInStatus(PASSWORD)).toBe(200);
    expect(await getSignInStatus(venue.password)).toBe(401);
  });

  test("revokes earlier sessions and links", async () => {
    const venue = await createOwnVenue();
    const { token } = await requestMail();
    await resetPassword();
    expect((await venue.owner.requestEndpoint(sessionApi.getCurrentUser)).status).toBe(401);
    expect(await verifyEmail({ token })).toMatchObject({ code: "invalid_link" });
  });

  test("refuses a sign-in with the old password that is already in progress", async () => {
    const venue = await createOwnVenue();
    resetDuringNextPasswordCheck();
    expect(await getSignInStatus(venue.password)).toBe(401);
  });

  test("is not undone by a password change that is already in progress", async () => {
    const venue = await createOwnVenue();
    resetDuringNextPasswordCheck();
    const body = { currentPassword: venue.password, newPassword: "another password" };
    await venue.owner.requestEndpoint(accountApi.changePassword, { body });
    expect(await getSignInStatus(PASSWORD)).toBe(200);
  });

  test("keeps its link after a password that is too short", async () => {
    await createOwnVenue();
    const { token } = await requestMail({ purpose: "reset_password" });
    expect((await verifyEmail({ token, password: "short" })).message).toContain("at least 8");
    expect(await verifyEmail({ token, password: PASSWORD })).toHaveProperty("token");
  });

  test("mails no link to an address without an account", async () => {
    await postJson("/auth/magic", { email, purpose: "reset_password" });
    expect(await waitForMail(server, email)).toMatchObject({
      subject: "No Cloche account has this address",
      link: undefined,
    });
  });
});

describe("a password change", () => {
  function changePassword(venue, currentPassword) {
    const body = { currentPassword, newPassword: PASSWORD };
    return venue.owner.requestEndpoint(accountApi.changePassword, { body });
  }

  test("needs the current password", async () => {
    const venue = await createOwnVenue();
    expect((await changePassword(venue, "wrong")).body.code).toBe("invalid_credentials");
    expect(await getSignInStatus(venue.password)).toBe(200);
  });

  test("keeps only the session that made it", async () => {
    const venue = await createOwnVenue();
    const token = await createSession(server.services.database, venue.logins.owner.userId);
    await changePassword(venue, venue.password);
    expect((await venue.owner.requestEndpoint(sessionApi.getCurrentUser)).status).toBe(200);
    await expect(getAccount({ token })).rejects.toThrow("unauthenticated");
  });
});
