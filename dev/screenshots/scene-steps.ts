import type { Page } from "playwright-core";

type Role = Parameters<Page["getByRole"]>[0];

/** Presses the topmost control of `role` whose accessible name is exactly `name`. */
export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: Role = "button",
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).last().click();
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressControl(page, name);
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).last().fill(text);
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).last().waitFor();
}

export async function openDrawerEntry(page: Page, title: string): Promise<void> {
  await pressControl(page, "Open navigation");
  await pressControl(page, title, "menuitem");
}

/** Waits for the displayed images first, which a phone would have in its cache. */
export async function goOffline(page: Page): Promise<void> {
  await waitForImages(page);
  await page.context().setOffline(true);
}

/** Presses the button `name`, and answers the photo picker that it opens with `filePath`. */
export async function pickPhoto(page: Page, name: string, filePath: string): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), pressControl(page, name)]);
  await chooser.setFiles(filePath);
}

export async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === "lazy"),
  );
}
