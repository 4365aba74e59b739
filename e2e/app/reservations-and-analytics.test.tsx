import { addDays, analyticsApi, getLocalDate, reservationApi } from "@cloche/domain";
import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { execFileSync } from "node:child_process";
import { Linking } from "react-native";
import { Calendar } from "react-native-calendars";
import { requestReservation } from "../../dev/testing/request-reservation";
import { launchApp } from "./test/launch-app";
import {
  openDrawerEntry,
  pressControls,
  pressText,
  typeText,
  waitUntilRemoved,
} from "./test/screen-steps";
import { createTestVenue } from "./test/test-venue";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

let venue, menu, product;

beforeEach(async () => {
  Haptics.notificationAsync.mockClear();
  venue = await createTestVenue();
  ({ menu, product } = await venue.createMenuTree({}, { published: true }));
});

describe("Reservations", () => {
  async function openRequest(fields = {}) {
    await requestReservation(venue, fields);
    const app = await launchApp(venue.logins.staff);
    await openDrawerEntry("Reservations");
    await screen.findByText("19:30 · 2 guests");
    return app;
  }

  async function acceptAsManager() {
    const [{ id }] = await venue.listReservations("new");
    await venue.manager.callEndpoint(reservationApi.answerReservation, {
      params: { id },
      body: { status: "accepted" },
    });
  }

  function waitForPendingCount(count) {
    return waitFor(() => {
      const controls = screen.getAllByLabelText("Reservations", { includeHiddenElements: true });
      expect(controls.map(({ props }) => props.accessibilityValue.text).sort()).toEqual([
        `${count}`,
        `${count} pending`,
      ]);
    });
  }

  test("the poll announces a new request once, and counts it on Home and in the drawer", async () => {
    await requestReservation(venue);
    await launchApp(venue.logins.staff);
    await waitForPendingCount(1);

    await requestReservation(venue, { name: "Grace" });

    await waitForPendingCount(2);
    await pressText("New request from Grace");
    await screen.findByText("Grace");
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  test("with reservations off, the empty list opens the venue's settings", async () => {
    venue = await createTestVenue({ acceptsReservations: false });
    await launchApp(venue.logins.manager);
    await openDrawerEntry("Reservations");
    await pressControls("Open venue settings");
    expect(await screen.findByText("Take reservations")).toBeOnTheScreen();
  });

  test("an accepted request counts towards its day's covers", async () => {
    await openRequest();
    await pressControls("Accept Ada");
    await screen.findByText("No requests to answer");
    await pressControls("Accepted");
    expect(await screen.findByText("2 covers booked")).toBeTruthy();
  });

  test("declining sends the typed message", async () => {
    await openRequest();
    await pressControls("Decline Ada");
    await typeText("Message (optional)", "21:00 is free");
    await pressControls("Decline request");
    await screen.findByText("Request declined. Ada gets an e-mail.");
    expect(await venue.listReservations("declined")).toMatchObject([{ message: "21:00 is free" }]);
  });

  test("a guest without an e-mail address is told by a prefilled text message", async () => {
    await openRequest({ contact: "+49 30 23125 401", lang: "de" });
    await pressControls("Accept Ada");
    await screen.findByText("Ada has not been told");
    await pressControls("Send a text message");
    expect(decodeURIComponent(Linking.openURL.mock.lastCall[0])).toMatch(
      /^sms:\+493023125401&body=.*Uhrzeit: 19:30.*\/r\//s,
    );
  });

  test("a colleague's answer to a guest without an e-mail address is marked as unsent", async () => {
    await openRequest({ contact: "+49 30 23125 401" });
    await acceptAsManager();
    await pressControls("Accepted");
    expect(await screen.findByText(/^No e-mail was sent/)).toBeTruthy();
  });

  test("answering after a colleague says so", async () => {
    await openRequest();
    await pressControls("Decline Ada");
    await acceptAsManager();
    await pressControls("Decline request");
    expect(await screen.findByText("This request was already answered or cancelled.")).toBeTruthy();
  });
});

describe("Analytics", () => {
  async function openReport(...batch) {
    const events = batch.map((fields) => ({
      venueId: venue.id,
      menuId: menu.id,
      lang: "de",
      ...fields,
    }));
    await venue.owner.callEndpoint(analyticsApi.sendEvents, { body: { events } });
    await launchApp(venue.logins.manager);
    await openDrawerEntry("Analytics");
    await screen.findByText("Menu views");
  }

  test('Acceptance check 11: a guest\'s search for "xyz" is listed as having no result', async () => {
    const { url } = await venue.getVenue();
    execFileSync(process.execPath, [
      "--import",
      "tsx",
      require.resolve("./test/search-as-guest.ts"),
      url,
      "xyz",
    ]);

    await launchApp(venue.logins.owner);
    await openDrawerEntry("Analytics");

    expect(
      within(await screen.findByLabelText("Searches with no result")).getByText("xyz"),
    ).toBeTruthy();
  });

  test("the menu filter leaves out the other menus' views", async () => {
    const drinks = await venue.createMenu({ name: "Drinks", published: true });
    await openReport({ type: "view" }, { type: "view", menuId: drinks.id, lang: "fr" });
    await pressControls("All menus", "Drinks");
    await waitUntilRemoved("German");
    expect(await screen.findByText("100% of views")).toBeTruthy();
  });

  test("the calendar takes a range's days in either order", async () => {
    await openReport({ type: "view" });
    await pressControls(/ – /);
    for (const dayOffset of [-2, -4]) {
      await screen.findByText(dayOffset === -2 ? /Tap the first day/ : /Now tap the last day/);
      const dateString = addDays(getLocalDate(new Date(), "Europe/Berlin"), dayOffset);
      fireEvent(screen.UNSAFE_getByType(Calendar), "dayPress", { dateString });
    }
    await pressControls(/^Show .* – /);
    expect(await screen.findByText("No views in this period")).toBeTruthy();
  });

  test("a top dish opens its editor", async () => {
    await openReport({ type: "item_view", productId: product.id });
    await pressControls("Risotto");
    expect(await screen.findByDisplayValue("Risotto")).toBeTruthy();
  });
});
