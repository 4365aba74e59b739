import { teamApi } from "@cloche/domain";
import type { Page } from "playwright-core";
import { ApiClient } from "../../testing/api-client";
import { controlApi } from "../../testing/control.api";
import { parseMail } from "../../testing/parse-mail";
import { createTestVenue } from "../../testing/start-test-server";
import { TEST_EMAILS } from "../../test-logins";
import type { Scene, SceneContext } from "../scene";
import { fillField, openDrawerEntry, pressButtons, waitForText } from "../scene-steps";

interface StaffOptions {
  hasVenue: boolean;
  isInvited: boolean;
}

const MAIL_POLL_INTERVAL_MS = 100;

async function signInAsStaff(
  serverUrl: string,
  { hasVenue, isInvited }: StaffOptions,
): Promise<string> {
  const venue = await createTestVenue(serverUrl, { name: "Café Almendra", type: "cafe" });
  const { email, token } = venue.logins.staff;
  if (!hasVenue) await venue.staff.callEndpoint(teamApi.leaveVenue);
  if (isInvited) {
    const { owner } = await createTestVenue(serverUrl, { name: "Harbour Bar" });
    await owner.callEndpoint(teamApi.inviteMember, { body: { email, role: "manager" } });
  }
  return token;
}

/** Opens a drawer entry, presses `buttonNames`, and waits for `expectedText`. */
function createSteps(
  entry: string,
  buttonNames: string[],
  expectedText: string,
): Scene["preparePage"] {
  return async ({ page }) => {
    await openDrawerEntry(page, entry);
    await pressButtons(page, ...buttonNames);
    await waitForText(page, expectedText);
  };
}

async function requestSignUpCode(page: Page): Promise<void> {
  await pressButtons(page, "Create an account");
  await fillField(page, "E-mail", "new@example.com");
  await pressButtons(page, "Send e-mail");
  await waitForText(page, "Check your e-mail");
}

async function openDeletionLink({ page, serverUrl }: SceneContext): Promise<void> {
  const query = { to: TEST_EMAILS.owner };
  await fillField(page, "E-mail", query.to);
  await pressButtons(page, "E-mail me the link");
  await waitForText(page, "Check your e-mail");
  let link: string | undefined;
  while (link === undefined) {
    await page.waitForTimeout(MAIL_POLL_INTERVAL_MS);
    const { messages } = await new ApiClient(serverUrl).callEndpoint(controlApi.listMail, {
      query,
    });
    link = messages.map(({ text }) => parseMail(text).link).find(Boolean);
  }
  await page.goto(link);
}

export const scenes: Scene[] = [
  {
    name: "account-sign-up",
    login: null,
    preparePage: ({ page }) => pressButtons(page, "Create an account"),
  },
  { name: "account-code", login: null, preparePage: ({ page }) => requestSignUpCode(page) },
  {
    name: "account-create-venue",
    createSession: (serverUrl) => signInAsStaff(serverUrl, { hasVenue: false, isInvited: false }),
    preparePage: ({ page }) => waitForText(page, "Create your venue"),
  },
  {
    name: "account-invitation",
    createSession: (serverUrl) => signInAsStaff(serverUrl, { hasVenue: false, isInvited: true }),
    preparePage: ({ page }) => waitForText(page, "Harbour Bar"),
  },
  { name: "account-link-page", path: "/auth/link?purpose=sign_in&token=example" },
  { name: "account-deletion-page", path: "/account/delete" },
  { name: "account-deletion-page-confirm", path: "/account/delete", preparePage: openDeletionLink },
  { name: "settings", preparePage: createSteps("Settings", [], "Appearance") },
  { name: "settings-venue", preparePage: createSteps("Settings", ["Venue settings"], "Time zone") },
  {
    name: "settings-venue-hours",
    preparePage: async ({ page }) => {
      await openDrawerEntry(page, "Settings");
      await pressButtons(page, "Venue settings");
      await page.getByText("Guests can request a table").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "account-invitation-home",
    createSession: (serverUrl) => signInAsStaff(serverUrl, { hasVenue: true, isInvited: true }),
    preparePage: ({ page }) => waitForText(page, "You have 1 invitation"),
  },
  {
    name: "settings-venues",
    createSession: (serverUrl) => signInAsStaff(serverUrl, { hasVenue: true, isInvited: true }),
    preparePage: createSteps("Settings", ["Your venues"], "Harbour Bar"),
  },
  {
    name: "settings-switcher",
    createSession: (serverUrl) => signInAsStaff(serverUrl, { hasVenue: true, isInvited: true }),
    preparePage: async ({ page }) => {
      await openDrawerEntry(page, "Settings");
      await pressButtons(page, "Your venues", "Join Harbour Bar");
      await waitForText(page, "Create menu");
      await pressButtons(page, "Open navigation");
    },
  },
  { name: "settings-account", preparePage: createSteps("Settings", ["Account"], "Change name") },
  {
    name: "settings-password",
    preparePage: createSteps("Settings", ["Account", "Change password"], "Current password"),
  },
  {
    name: "settings-delete-account",
    preparePage: createSteps("Settings", ["Account", "Delete account"], "only owner"),
  },
  {
    name: "settings-delete-venue",
    preparePage: createSteps("Settings", ["Delete venue"], "to confirm"),
  },
  { name: "team", preparePage: createSteps("Team", [], "Members") },
  { name: "team-member", preparePage: createSteps("Team", ["invited@example.com"], "Resend") },
  { name: "team-invite", preparePage: createSteps("Team", ["Invite a member"], "Send invitation") },
];
