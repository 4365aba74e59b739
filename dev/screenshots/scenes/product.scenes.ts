import { join } from "node:path";
import type { Page } from "playwright-core";
import { getSampleDishDirectory } from "../../sample-dishes/sample-dishes";
import type { Scene } from "../scene";
import {
  fillField,
  goOffline,
  pickPhoto,
  pressButtons,
  pressControl,
  waitForText,
} from "../scene-steps";

const PHOTO_PATH = join(getSampleDishDirectory("margherita"), "top.jpg");

async function openProduct(page: Page, name: string): Promise<void> {
  await pressControl(page, "All day");
  await fillField(page, "Search this menu", name);
  await page.getByText(name, { exact: true }).last().click();
  await waitForText(page, "Edit item");
}

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

export const scenes: Scene[] = [
  { name: "product-new", preparePage: ({ page }) => pressButtons(page, "All day", "Add item") },
  {
    name: "product-errors",
    async preparePage({ page }): Promise<void> {
      await pressButtons(page, "Kids", "Add item");
      await fillField(page, "Price", "1.250");
      await fillField(page, "Discount", "95");
      await pressControl(page, "Save");
    },
  },
  { name: "product-edit", preparePage: ({ page }) => openProduct(page, "Roasted pumpkin soup") },
  { name: "product-variants", preparePage: ({ page }) => openProduct(page, "Mosel Riesling") },
  {
    name: "product-translation",
    async preparePage({ page }): Promise<void> {
      await openProduct(page, "Mosel Riesling");
      await pressControl(page, "German", "tab");
    },
  },
  {
    name: "product-media",
    async preparePage({ page }): Promise<void> {
      await openProduct(page, "Cheeseburger");
      await waitForText(page, "View in 3D");
      await scrollToText(page, "Category");
    },
  },
  {
    name: "product-media-offline",
    async preparePage({ page }): Promise<void> {
      await openProduct(page, "Pizza Margherita");
      await goOffline(page);
      await pressControl(page, "Add media");
      await pickPhoto(page, "Choose photo", PHOTO_PATH);
      await waitForText(page, "is saved on this phone");
      await scrollToText(page, "Category");
    },
  },
  {
    name: "product-details",
    async preparePage({ page }): Promise<void> {
      await openProduct(page, "Pizza Margherita");
      await pressControl(page, "More details");
      await scrollToText(page, "More details");
    },
  },
  {
    name: "product-allergens",
    async preparePage({ page }): Promise<void> {
      await openProduct(page, "Cheeseburger");
      await pressControl(page, "Allergens");
    },
  },
  {
    name: "product-schedule",
    async preparePage({ page }): Promise<void> {
      await openProduct(page, "Cheeseburger");
      await pressControl(page, "Schedule");
      await pressControl(page, "Saturday", "checkbox");
      await pressControl(page, "Sunday", "checkbox");
    },
  },
  {
    name: "product-undeclared",
    preparePage: ({ page }) => pressButtons(page, "All day", "Declare"),
  },
];
