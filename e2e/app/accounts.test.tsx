import { sessionApi, teamApi, verificationApi } from "@cloche/domain";
import { screen, waitFor } from "@testing-library/react-native";
import { readdirSync } from "node:fs";
import { Appearance } from "react-native";
import { deleteAccount } from "@/application/account";
import { saveProduct } from "@/application/products";
import { selectCurrentVenue, selectUser } from "@/application/session";
import { enqueuePhoto } from "@/application/uploads";
import { createTheme } from "@/config/theme";
import { pressAlertButton } from "@/presentation/test/alert.support";
import { parseMail } from "../../dev/testing/parse-mail";
import { launchApp } from "./test/launch-app";
import { getSamplePhotoPath } from "./test/node-photo-service";
import { openLink, setLaunchLink } from "./test/open-link";
import {
  openDrawerEntry,
  pressControls,
  pressText,
  typeText,
  waitUntilRemoved,
} from "./test/screen-steps";
import { startDevice } from "./test/test-device";
import { controlApi, createTestVenue } from "./test/test-venue";

const NEW_PASSWORD = "a new password";

let venue, app;

beforeEach(async () => {
  venue = await createTestVenue();
});

async function openScreen(title, role = "owner") {
  app = await launchApp(venue.logins[role]);
  await openDrawerEntry(title);
}

function waitForOwnerMail(index = 0) {
  return waitFor(async () => {
    const query = { to: venue.logins.owner.email };
    const { messages } = await venue.owner.callEndpoint(controlApi.listMail, { query });
    return parseMail(messages[index].text);
  });
}

async function getSignInStatus(password) {
  const body = { email: venue.logins.owner.email, password };
  return (await venue.staff.requestEndpoint(sessionApi.signInWithPassword, { body })).status;
}

async function getMemberParams(role) {
  const { members } = await venue.owner.callEndpoint(teamApi.listMembers);
  return { id: members.find((member) => member.role === role).id };
}

async function inviteOwnerToOtherVenue() {
  const otherVenue = await createTestVenue({ name: "Harbour Bar" });
  const body = { email: venue.logins.owner.email, role: "manager" };
  await otherVenue.owner.callEndpoint(teamApi.inviteMember, { body });
  return otherVenue;
}

describe("Sign-in by mail", () => {
  test("resets a forgotten password with a new code, after a mistyped one", async () => {
    await launchApp();
    await typeText("E-mail", venue.logins.owner.email);
    await pressControls("Forgot your password?", "Send e-mail");
    await typeText("Code", "00000000");
    await typeText("New password", NEW_PASSWORD);
    await pressControls("Set password");
    await screen.findByText(/^This code is wrong/);
    await pressControls("Send a new code");
    await typeText("Code", (await waitForOwnerMail(1)).code);
    await pressControls("Set password");

    await screen.findByLabelText("Create menu");
    expect(await getSignInStatus(NEW_PASSWORD)).toBe(200);
  });

  test("signs in with the link that started the app", async () => {
    const { email } = venue.logins.owner;
    await venue.owner.callEndpoint(verificationApi.requestVerification, { body: { email } });
    setLaunchLink((await waitForOwnerMail()).link);
    app = await launchApp();
    await screen.findByText("Sign in by e-mail");
    await pressControls("Sign in");

    await screen.findByLabelText("Create menu");
    expect(selectUser(app.state).email).toBe(email);
  });

  test("explains an expired link, and keeps the current user signed in", async () => {
    app = await launchApp(venue.logins.owner);
    openLink("cloche:///auth/link?purpose=sign_in&token=expired");
    await pressControls("Sign in");

    await screen.findByText(/^This link has expired/);
    await pressControls("Back");
    expect(await screen.findByLabelText("Create menu")).toBeOnTheScreen();
  });
});

describe("Settings", () => {
  test("saves a time zone, split service and the reservations switch", async () => {
    await openScreen("Settings", "manager");
    await pressControls("Venue settings", "Time zone");
    await typeText("Search", "new york");
    await pressControls("New York", "Add hours", "Set hours", "Add hours", "Set hours");
    await pressControls("Take reservations", "Save");

    await screen.findByText("Appearance");
    await app.waitUntilSynced();
    expect(await venue.getVenue()).toMatchObject({
      timeZone: "America/New_York",
      openingHours: [
        { from: "11:00", to: "15:00" },
        { from: "18:00", to: "23:00" },
      ],
      acceptsReservations: false,
    });
  });

  test("applies the chosen mode and accent", async () => {
    await openScreen("Settings", "staff");
    await pressControls("Dark", "Teal accent");

    expect(screen.getByText("Terms of use")).toHaveStyle({
      color: createTheme("dark", "teal").colors.primary,
    });
  });

  test("passes the chosen mode to the keyboard and other native controls", async () => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
    await openScreen("Settings", "staff");
    await pressControls("Dark");

    expect(setColorScheme).toHaveBeenLastCalledWith("dark");
  });

  test("joins a second venue from Home, and switches back", async () => {
    await venue.createMenu({ name: "Lunch" });
    await (await inviteOwnerToOtherVenue()).createMenu({ name: "Drinks" });
    await launchApp(venue.logins.owner);
    await pressText("View");
    await pressControls("Join Harbour Bar");
    await screen.findByText("Drinks");
    await openDrawerEntry("Settings");
    await pressControls("Your venues", "Test Kitchen");

    expect(await screen.findByText("Lunch")).toBeOnTheScreen();
  });

  test("declines an invitation", async () => {
    const otherVenue = await inviteOwnerToOtherVenue();
    await launchApp(venue.logins.owner);
    await pressText("View");
    await pressControls("Decline Harbour Bar");
    await pressAlertButton("Decline");

    await waitUntilRemoved("Harbour Bar");
    expect((await otherVenue.owner.callEndpoint(teamApi.listMembers)).members).toHaveLength(3);
  });

  test("leaves the venue", async () => {
    await openScreen("Settings", "staff");
    await pressControls("Leave venue");
    await pressAlertButton("Leave");

    await screen.findByText("Create your venue");
    expect((await venue.owner.callEndpoint(teamApi.listMembers)).members).toHaveLength(2);
  });

  test("changes the name", async () => {
    await openScreen("Settings", "staff");
    await pressControls("Account", "Change name");
    await typeText("Your name", " Head waiter ");
    await pressControls("Save");

    expect(await screen.findByText("Head waiter")).toBeOnTheScreen();
  });

  test("changes the password, after a wrong current one", async () => {
    await openScreen("Settings");
    await pressControls("Account", "Change password");
    await typeText("Current password", "wrong");
    await typeText("New password", NEW_PASSWORD);
    await pressControls("Save");
    await screen.findByText("This isn't your current password");
    await typeText("Current password", venue.password);
    await pressControls("Save");

    await screen.findByText("Your new password is set");
    expect(await getSignInStatus(NEW_PASSWORD)).toBe(200);
  });

  test("signs out everywhere", async () => {
    const body = { email: venue.logins.owner.email, password: venue.password };
    await launchApp(await venue.owner.callEndpoint(sessionApi.signInWithPassword, { body }));
    await openDrawerEntry("Settings");
    await pressControls("Account", "Sign out everywhere");
    await pressAlertButton("Sign out");

    await screen.findByText("Welcome to Cloche");
    expect((await venue.owner.requestEndpoint(sessionApi.getCurrentUser)).status).toBe(401);
  });

  test("deletes the venue only after the word is typed", async () => {
    await openScreen("Settings");
    await pressControls("Delete venue");
    expect(await screen.findByLabelText("Delete this venue")).toBeDisabled();
    await typeText("Type DELETE to confirm", "delete ");
    await pressControls("Delete this venue");

    await screen.findByText("Create your venue");
    expect(await venue.getVenue()).toBeUndefined();
  });

  test("deletes a sole owner's account once another owner is named", async () => {
    await openScreen("Settings");
    await pressControls("Account", "Delete account");
    await typeText("Type DELETE to confirm", "DELETE");
    expect(screen.getByLabelText("Delete my account")).toBeDisabled();
    await pressControls("Make Manager the owner", "Delete my account");

    await screen.findByText("Welcome to Cloche");
    expect((await venue.manager.callEndpoint(sessionApi.getCurrentUser)).venues[0].role).toBe(
      "owner",
    );
  });
});

test("deleting an account removes its unsent changes and photos from the phone", async () => {
  const { product } = await venue.createMenuTree();
  // The server refuses both from staff, so they stay in their queues.
  const device = await startDevice(venue.logins.staff);
  await device.dispatch(saveProduct(product.id, { price: "12.00" }));
  const photo = { uri: getSamplePhotoPath(), format: "jpeg" };
  await device.dispatch(enqueuePhoto(photo, { type: "product", id: product.id }));
  await device.restart();
  await device.dispatch(deleteAccount([]));

  const fileNames = readdirSync(device.directory);
  const outboxNames = fileNames.filter((name) => /^outbox.*\.json$/.test(name));
  const outboxTexts = await Promise.all(outboxNames.map(device.fileStorage.readText));
  expect(outboxTexts).toEqual([expect.not.stringContaining(venue.logins.staff.userId)]);
  expect(fileNames.filter((name) => name.endsWith(".jpeg"))).toEqual([]);
});

describe("Team", () => {
  test("resends and revokes an invitation", async () => {
    const email = "new@example.com";
    await venue.owner.callEndpoint(teamApi.inviteMember, { body: { email, role: "staff" } });
    await openScreen("Team");
    await pressControls(email, "Resend invitation");
    await screen.findByText("Invitation sent again");
    await pressControls(email, "Revoke invitation");
    await pressAlertButton("Revoke");

    await waitUntilRemoved(email);
    expect((await venue.owner.callEndpoint(teamApi.listMembers)).members).toHaveLength(3);
  });

  test("changes a member's role", async () => {
    await openScreen("Team");
    await pressControls("Staff", "Change role", "Owner");
    await pressAlertButton("Make owner");

    expect(await screen.findByText(`Owner · ${venue.logins.staff.email}`)).toBeOnTheScreen();
  });

  test("explains why the last owner cannot be removed", async () => {
    await openScreen("Team");
    await pressControls("Owner (you)", "Remove from team");
    await pressAlertButton("Remove");

    expect(await screen.findByText(/^A venue needs an owner/)).toBeOnTheScreen();
  });

  test("moves a demoted manager from the editor to the staff's Home", async () => {
    await venue.createMenuTree();
    app = await launchApp(venue.logins.manager);
    await pressControls("Dinner");
    const params = await getMemberParams("manager");
    await venue.owner.callEndpoint(teamApi.changeRole, { params, body: { role: "staff" } });

    await screen.findByText("Your role at Test Kitchen is now Staff.");
    expect(await screen.findByLabelText("Open navigation")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Add item")).toBeNull();
  });

  test("drops a removed member's cache, and offers Create venue", async () => {
    await venue.createMenuTree();
    app = await launchApp(venue.logins.staff);
    await venue.owner.callEndpoint(teamApi.removeMember, {
      params: await getMemberParams("staff"),
    });

    await screen.findByText("You no longer have access to Test Kitchen.");
    await screen.findByText("Create your venue");
    expect(selectCurrentVenue(app.state)).toBeUndefined();
    expect(JSON.stringify(app.state)).not.toContain("Risotto");
  });
});
