import type { Scene } from "../scene";
import { fillField, pressButtons } from "../scene-steps";

export const scenes: Scene[] = [
  { name: "tables", prepare: ({ page }) => pressButtons(page, "QR codes") },
  { name: "tables-empty", login: "free", prepare: ({ page }) => pressButtons(page, "QR codes") },
  {
    name: "tables-add",
    prepare: async ({ page }) => {
      await pressButtons(page, "QR codes", "Add tables");
      await fillField(page, "Name or number", "Garden 1–24");
    },
  },
  { name: "tables-code", prepare: ({ page }) => pressButtons(page, "QR codes", /^\D*1$/) },
  {
    name: "tables-export",
    prepare: ({ page }) => pressButtons(page, "QR codes", "Export all tables"),
  },
  {
    name: "tables-venue-code",
    login: "free",
    prepare: ({ page }) => pressButtons(page, "QR codes", "Venue code"),
  },
];
