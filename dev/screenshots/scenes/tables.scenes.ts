import type { Scene } from "../scene";
import { fillField, pressButtons } from "../scene-steps";

export const scenes: Scene[] = [
  { name: "tables", preparePage: ({ page }) => pressButtons(page, "QR codes") },
  {
    name: "tables-empty",
    login: "free",
    preparePage: ({ page }) => pressButtons(page, "QR codes"),
  },
  {
    name: "tables-add",
    preparePage: async ({ page }) => {
      await pressButtons(page, "QR codes", "Add tables");
      await fillField(page, "Name or number", "Garden 1–24");
    },
  },
  { name: "tables-code", preparePage: ({ page }) => pressButtons(page, "QR codes", /^\D*1$/) },
  {
    name: "tables-export",
    preparePage: ({ page }) => pressButtons(page, "QR codes", "Export all tables"),
  },
  {
    name: "tables-venue-code",
    login: "free",
    preparePage: ({ page }) => pressButtons(page, "QR codes", "Venue code"),
  },
];
