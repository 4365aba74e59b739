import { addDays, getLocalDate, reservationApi } from "@cloche/domain";
import { describe, expect, test } from "vitest";
import { findAxeViolations } from "./test/axe";
import {
  expectAfterPolling,
  listProductNames,
  openProduct,
  setUpBrowser,
} from "./test/guest-browser";
import { setUpGuestServer } from "./test/guest-server";

const { server, publishMenu } = await setUpGuestServer();
const openPage = await setUpBrowser();

const MENU = { Mains: ["Risotto", { names: { en: "Lager" }, containsAlcohol: true }] };

describe("reservations", () => {
  const VALID_VALUES = {
    Name: "Ada",
    "E-mail or phone": "ada@example.com",
    Date: addDays(getLocalDate(new Date(), "UTC"), 7),
    Time: "19:30",
  };

  async function fillForm(page, values = {}, opener = page.getByRole("banner")) {
    await opener.getByRole("button", { name: "Request a table" }).click();
    for (const [label, value] of Object.entries({ ...VALID_VALUES, ...values })) {
      await page.getByLabel(label, { exact: true }).fill(value);
    }
    return page.getByRole("button", { name: "Send request" });
  }

  async function openFilledForm(values = {}, venueFields = {}) {
    const published = await publishMenu(MENU, {}, venueFields);
    const page = await openPage(published.url);
    return { ...published, page, submitButton: await fillForm(page, values) };
  }

  function waitForStatus(page, name = "Waiting for an answer") {
    return page.getByRole("heading", { name }).waitFor();
  }

  async function acceptRequest(venue) {
    const [{ id }] = await venue.listReservations();
    return venue.staff.callEndpoint(reservationApi.answerReservation, {
      params: { id },
      body: { status: "accepted" },
    });
  }

  test("a request from a table's item view has that table and the venue's time", async () => {
    const { venue, menu } = await publishMenu(MENU, {}, { timeZone: "Africa/Lagos" });
    const table = await venue.createTable(menu.id);
    const page = await openPage(table.url, { timezoneId: "Asia/Tokyo" });
    await (await fillForm(page, {}, await openProduct(page, "Risotto"))).click();
    await waitForStatus(page);
    expect(await venue.listReservations()).toMatchObject([
      { tableId: table.id, at: `${VALID_VALUES.Date}T18:30:00.000Z` },
    ]);
  });

  test("errors and typed values stay through a change of the menu", async () => {
    const values = {
      "E-mail or phone": "ada@",
      Date: "2020-01-01",
      "Number of guests": "31",
      "Note (optional)": "Window",
    };
    const { page, venue, products, submitButton } = await openFilledForm(values);
    await submitButton.click();
    await venue.updateProduct(products[0].id, { names: { en: "Paella" } });
    await expectAfterPolling(page, () => listProductNames(page)).toContain("Paella");

    expect(await page.locator('[aria-invalid="true"] + .error').allTextContents()).toEqual([
      "Enter an e-mail address or a phone number.",
      "Choose a time in the future.",
      "Enter a number from 1 to 30.",
    ]);
    for (const [label, value] of Object.entries(values)) {
      expect(await page.getByLabel(label, { exact: true }).inputValue()).toBe(value);
    }
  });

  test("a mistyped year has an error beside the date", async () => {
    const { page, submitButton } = await openFilledForm({ Date: "2720-01-09" });
    await submitButton.click();
    expect(await page.textContent("#reservation-date-error")).toBe(
      "Choose a date in the next 12 months.",
    );
  });

  test("a time outside the opening hours warns and is still sent", async () => {
    const openingHours = [{ days: [5], from: "12:00", to: "15:00" }];
    const { page, venue, submitButton } = await openFilledForm({}, { openingHours });
    expect(await page.getByText("outside the opening hours").isVisible()).toBe(true);
    await submitButton.click();
    await waitForStatus(page);
    expect(await venue.listReservations()).toHaveLength(1);
  });

  test("a double tap sends one request", async () => {
    const { page, submitButton } = await openFilledForm();
    let requestCount = 0;
    page.on("request", (request) => (requestCount += request.url().endsWith("/reservations")));
    await submitButton.evaluate((button) => [button.click(), button.click()]);
    await waitForStatus(page);
    expect(requestCount).toBe(1);
  });

  describe("after a lost response", () => {
    async function loseResponse() {
      const form = await openFilledForm();
      async function dropResponse(route) {
        await server.anonymous.callEndpoint(reservationApi.requestReservation, {
          body: route.request().postDataJSON(),
        });
        await route.abort();
      }
      await form.page.route("**/reservations", dropResponse, { times: 1 });
      await form.submitButton.click();
      await form.page.getByText("That wasn’t sent").waitFor();
      return form;
    }

    test("sending again from a reloaded page creates no second reservation", async () => {
      const { page, venue } = await loseResponse();
      await page.reload();
      await (await fillForm(page)).click();
      await waitForStatus(page);
      expect(await venue.listReservations()).toHaveLength(1);
    });

    test("an edited form corrects the reservation", async () => {
      const { page, venue, submitButton } = await loseResponse();
      await page.getByLabel("Number of guests").fill("5");
      await submitButton.click();
      await waitForStatus(page);
      expect(await venue.listReservations()).toMatchObject([{ partySize: 5 }]);
    });

    test.each([
      ["for another evening", "Date", addDays(VALID_VALUES.Date, 7)],
      ["by another guest", "Name", "Grace"],
    ])("a request %s leaves the first one unchanged", async (_, label, value) => {
      const { page, venue, submitButton } = await loseResponse();
      const [firstReservation] = await venue.listReservations();
      await page.getByLabel(label, { exact: true }).fill(value);
      await submitButton.click();
      await waitForStatus(page);
      const reservations = await venue.listReservations();
      expect(reservations).toHaveLength(2);
      expect(reservations).toContainEqual(firstReservation);
    });
  });

  test("a request after a confirmed one is a reservation of its own", async () => {
    const { page, venue, url, submitButton } = await openFilledForm();
    await submitButton.click();
    await waitForStatus(page);
    await page.goto(url);
    await (await fillForm(page, { Time: "12:30" })).click();
    await waitForStatus(page);
    expect(await venue.listReservations()).toHaveLength(2);
  });

  test("the open status page shows the answer", async () => {
    const { page, venue, submitButton } = await openFilledForm();
    await submitButton.click();
    await waitForStatus(page);
    await acceptRequest(venue);
    await expectAfterPolling(page, () => page.locator("h2").textContent()).toBe(
      "Your table is booked",
    );
  });

  test("the guest cancels on the status page", async () => {
    const { page, venue, submitButton } = await openFilledForm();
    await submitButton.click();
    await page.getByText("Cancel my request").click();
    await page.getByRole("button", { name: "Yes" }).click();
    await waitForStatus(page, "Cancelled");
    expect(await venue.listReservations("declined")).toMatchObject([{ status: "cancelled" }]);
  });

  test("a venue that has switched reservations off offers no form", async () => {
    const page = await openPage((await publishMenu(MENU, {}, { acceptsReservations: false })).url);
    expect(await page.getByText("Request a table").count()).toBe(0);
  });

  test("the form with an error and the status page have no axe violations", async () => {
    const { page, submitButton } = await openFilledForm({ Name: "" });
    await submitButton.click();
    expect(await findAxeViolations(page)).toEqual([]);
    await page.getByLabel("Name").fill("Ada");
    await submitButton.click();
    await page.getByText("Cancel my request").click();
    expect(await findAxeViolations(page)).toEqual([]);
  });
});

describe("events", () => {
  /** `collectEvents` runs the page's timers, and resolves to every event sent so far. */
  async function openMenu(menuFields = {}) {
    const published = await publishMenu(MENU, menuFields);
    const page = await openPage();
    await page.addInitScript(() => {
      const { fetch } = window;
      window.sentEvents = [];
      window.fetch = (url, options) => {
        if (url === "/events") window.sentEvents.push(...JSON.parse(options.body).events);
        return fetch(url, options);
      };
    });
    await page.clock.install({ time: 0 });
    await page.clock.pauseAt(Date.now());
    await page.goto(published.url);
    async function collectEvents(type) {
      await page.clock.runFor(11_000);
      return (await page.evaluate(() => window.sentEvents)).filter((event) => event.type === type);
    }
    return { ...published, page, collectEvents };
  }

  test("a visit with polls and a language switch is one view", async () => {
    const { page, collectEvents } = await openMenu({ languages: ["en", "de"] });
    await page.getByRole("link", { name: "Deutsch" }).click();
    await expect.poll(() => page.getAttribute("html", "lang")).toBe("de");
    expect(await collectEvents("view")).toHaveLength(1);
  });

  test("typing a query and slowly deleting it is one search", async () => {
    const { page, collectEvents } = await openMenu();
    for (const [query, pauseMs] of [
      ["x", 500],
      ["xy", 500],
      ["xyz", 2000],
      ["xy", 2000],
      ["", 0],
    ]) {
      await page.getByRole("searchbox").fill(query);
      await page.clock.runFor(pauseMs);
    }
    expect(await collectEvents("search")).toMatchObject([{ query: "xyz", resultCount: 0 }]);
  });

  test("a search for a product behind the age gate has a result", async () => {
    const { page, collectEvents } = await openMenu({ ageGate: true });
    await page.getByRole("searchbox").fill("lager");
    expect(await collectEvents("search")).toMatchObject([{ resultCount: 1 }]);
  });

  test("a search for an e-mail address never leaves the page", async () => {
    const { page, collectEvents } = await openMenu();
    await page.getByRole("searchbox").fill("ada@example.com");
    expect(await collectEvents("search")).toEqual([]);
  });

  test("opening a product sends its ID", async () => {
    const { page, products, collectEvents } = await openMenu();
    await openProduct(page, "Risotto");
    expect(await collectEvents("item_view")).toMatchObject([{ productId: products[0].id }]);
  });
});
