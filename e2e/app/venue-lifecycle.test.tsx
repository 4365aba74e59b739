import { screen, waitFor } from "@testing-library/react-native";
import { selectCurrentVenue } from "@/application/session";
import { ApiClient } from "../../dev/testing/api-client";
import { startTestServer } from "../../dev/testing/start-test-server";
import { launchApp } from "./test/launch-app";
import { openLink } from "./test/open-link";
import {
  createFirstProduct,
  openDrawerEntry,
  pressControls,
  typeText,
  waitUntilRemoved,
} from "./test/screen-steps";
import { startSmtpInbox } from "./test/smtp-inbox";

const OWNER_EMAIL = "owner@example.com";
const STAFF_EMAIL = "staff@example.com";
const PASSWORD = "a long password";

const sharedServerUrl = process.env.TEST_SERVER_URL;
let inbox, server;

beforeAll(async () => {
  inbox = await startSmtpInbox();
  server = await startTestServer({ smtpUrl: inbox.url });
  process.env.TEST_SERVER_URL = server.url;
});

afterAll(async () => {
  process.env.TEST_SERVER_URL = sharedServerUrl;
  await server?.close();
  await inbox?.close();
});

async function requestSignUpMail(email) {
  await pressControls("Create an account");
  await typeText("E-mail", email);
  await pressControls("Send e-mail");
  await screen.findByText("Check your e-mail");
  return inbox.waitForMail(email, "Confirm your e-mail address");
}

async function completeSignUp(displayName) {
  await typeText("Your name", displayName);
  await typeText("Password", PASSWORD);
  await pressControls("Create account");
}

async function closeApp(app) {
  await app.waitUntilSynced();
  await app.flushCache();
  app.screen.unmount();
  await app.kill();
}

test("a new user creates a venue, pays, invites the team, and renews after expiry with nothing lost", async () => {
  // The owner signs up with the mailed code.
  const ownerApp = await launchApp();
  await typeText("Code", (await requestSignUpMail(OWNER_EMAIL)).code);
  await completeSignUp("Owner");
  await typeText("Venue name", "Morning Glory");
  await pressControls("Café", "Create venue");
  await createFirstProduct();

  const { url } = selectCurrentVenue(ownerApp.state);
  const fetchGuestPage = async () => (await new ApiClient(server.url).sendRequest({ url })).body;

  // Publishing leads through the paywall.
  await pressControls("Publish", /^Subscribe for/, "Publish now");
  await screen.findByText("Your menu is published");
  await waitFor(async () => expect(await fetchGuestPage()).toContain("Shakshuka"));

  await pressControls("Back");
  await openDrawerEntry("Team");
  await pressControls("Invite a member");
  await typeText("E-mail", STAFF_EMAIL);
  await pressControls("Send invitation");
  const invitation = await inbox.waitForMail(STAFF_EMAIL, "Join Morning Glory");
  expect(invitation.source).toContain("Install Cloche");
  await closeApp(ownerApp);

  // On a second phone, the invited member signs up with the mailed link.
  const staffApp = await launchApp();
  openLink((await requestSignUpMail(STAFF_EMAIL)).link);
  await waitUntilRemoved("Check your e-mail");
  await completeSignUp("Waiter");
  await pressControls("Join Morning Glory");
  await screen.findByText("Shakshuka");
  expect(selectCurrentVenue(staffApp.state).role).toBe("staff");
  await closeApp(staffApp);

  // The subscription ends while no app is open.
  await ownerApp.billing.changeSubscription("expire");
  await inbox.waitForMail(OWNER_EMAIL, "Premium for Morning Glory has ended");
  await waitFor(async () => expect(await fetchGuestPage()).not.toContain("Shakshuka"));

  await ownerApp.start();
  ownerApp.renderScreens();
  await ownerApp.waitUntil((state) => selectCurrentVenue(state).plan === "free");
  await openDrawerEntry("Profile");
  await pressControls("Buy Premium", /^Subscribe for/);
  await screen.findByText("Premium is active");
  await waitFor(async () => expect(await fetchGuestPage()).toMatch(/Shakshuka.*9\.50/s));
  await openDrawerEntry("Team");
  expect(await screen.findByText(`Staff · ${STAFF_EMAIL}`)).toBeOnTheScreen();
}, 240_000);
