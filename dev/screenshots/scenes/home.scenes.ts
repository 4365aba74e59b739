import { createTestVenue } from "../../testing/start-test-server";
import type { Scene } from "../scene";
import { fillField, pressButtons, waitForText } from "../scene-steps";

async function signInToNewVenue(serverUrl: string): Promise<string> {
  const venue = await createTestVenue(serverUrl, { name: "Café Almendra", plan: "free" });
  return venue.logins.owner.token;
}

export const scenes: Scene[] = [
  { name: "sign-in", login: null },
  {
    name: "sign-in-error",
    login: null,
    preparePage: async ({ page }) => {
      await fillField(page, "E-mail", "nobody@example.com");
      await fillField(page, "Password", "not the password");
      await pressButtons(page, "Sign in");
      await waitForText(page, "password is wrong");
    },
  },
  { name: "home" },
  { name: "home-empty", createSession: signInToNewVenue },
  { name: "home-checklist", login: "free" },
  { name: "home-staff", login: "staff" },
  { name: "home-capture-picker", preparePage: ({ page }) => pressButtons(page, "Capture 3D") },
  { name: "drawer", preparePage: ({ page }) => pressButtons(page, "Open navigation") },
  {
    name: "drawer-free",
    login: "free",
    preparePage: ({ page }) => pressButtons(page, "Open navigation"),
  },
];
