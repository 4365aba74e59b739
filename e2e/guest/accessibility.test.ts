import { DESIGN_LAYOUTS, DESIGN_STYLES } from "@cloche/domain";
import { GUEST_STYLES } from "@cloche/guest-menu";
import { createPreviewUpdateScript, renderPreviewPage } from "@cloche/guest-menu/preview";
import { describe, expect, test } from "vitest";
import { findAxeViolations } from "./test/axe";
import { getProduct, openProduct, setUpBrowser } from "./test/guest-browser";
import { createPreviewOptions } from "./test/sample-snapshot";

const openPage = await setUpBrowser();

const DESIGNS = DESIGN_STYLES.flatMap((style) =>
  DESIGN_LAYOUTS.map((layout) => {
    const { palette, font } = GUEST_STYLES[style];
    return { style, layout, palette, font };
  }),
);

/** The viewport holds the whole menu, because products outside it are not laid out. */
async function openSampleMenu() {
  const page = await openPage("about:blank", {
    viewport: { width: 320, height: 2400 },
    isMobile: false,
  });
  await page.emulateMedia({ media: "screen" });
  await page.setContent(renderPreviewPage(createPreviewOptions()));
  return page;
}

function showDesign(page, design, options = {}) {
  const html = renderPreviewPage({ ...createPreviewOptions(design), ...options });
  return page.evaluate(createPreviewUpdateScript(html));
}

test("no style, layout or mode has an axe violation", { timeout: 300_000 }, async () => {
  const page = await openSampleMenu();
  for (const design of DESIGNS) {
    const label = `${design.style} ${design.layout}`;
    await showDesign(page, design, { colorScheme: "light" });
    expect.soft(await findAxeViolations(page), `${label} light`).toEqual([]);
    // The modes differ in colour only.
    await showDesign(page, design, { colorScheme: "dark" });
    expect.soft(await findAxeViolations(page, ["color-contrast"]), `${label} dark`).toEqual([]);
  }
});

test("no sheet has an axe violation", async () => {
  const page = await openSampleMenu();
  await openProduct(page, "Mushroom risotto");
  expect(await findAxeViolations(page)).toEqual([]);
  await page.getByRole("button", { name: "Add to my list" }).click();
  for (const name of ["Filters", "My list 1"]) {
    await page.keyboard.press("Escape");
    await page.getByRole("button", { name }).click();
    expect(await findAxeViolations(page), name).toEqual([]);
  }
});

test("no design overflows 320 px with German text at 200%", async () => {
  const page = await openSampleMenu();
  await page.addStyleTag({
    content: "html { font-size: 200% } * { content-visibility: visible !important }",
  });
  for (const design of DESIGNS) {
    await showDesign(page, design, { language: "de" });
    const overflowing = await page
      .locator("html, .identity, .banner, .age-gate, .product")
      .evaluateAll((elements) =>
        elements
          .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth + 1)
          .map(({ className, tagName }) => className || tagName),
      );
    expect.soft(overflowing, `${design.style} ${design.layout}`).toEqual([]);
  }
});

describe("at 320 px with text at 200%", () => {
  async function openLargeTextMenu(word) {
    const page = await openSampleMenu();
    await page.addStyleTag({ content: "html { font-size: 200% }" });
    await showDesign(
      page,
      {},
      createPreviewOptions({}, (text) => text.replace(/Mains|Lemonade/, word)),
    );
    await page.evaluate(() => document.fonts.ready);
    return page;
  }

  function countLines(locator) {
    return locator.evaluate((element) => {
      const range = new Range();
      range.selectNodeContents(element);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size;
    });
  }

  test("a category's name does not break inside a word", async () => {
    const page = await openLargeTextMenu("SPECIALITIES");
    expect(await countLines(page.locator(".category h2"))).toBe(1);
  });

  test("a sheet's title does not break inside a word", async () => {
    const dialog = await openProduct(await openLargeTextMenu("LEMONADE"), "LEMONADE");
    expect(await countLines(dialog.getByRole("heading"))).toBe(1);
  });

  test("a sheet's pinned buttons cover under a third of a 568 px screen", async () => {
    const dialog = await openProduct(await openLargeTextMenu("Lemonade"), "Mushroom risotto");
    const { height } = await dialog.locator(".sheet-actions").boundingBox();
    expect(height).toBeLessThan(568 / 3);
  });
});

test("the printed menu has the products and no controls", async () => {
  const page = await openSampleMenu();
  await page.emulateMedia({ media: "print" });
  expect(await page.getByText("€14.80").isVisible()).toBe(true);
  expect(await page.locator("button, input, nav").filter({ visible: true }).count()).toBe(0);
});

test("the printed menu says which products have no allergen declaration", async () => {
  const page = await openSampleMenu();
  await page.emulateMedia({ media: "print" });
  expect(await getProduct(page, "Lemonade").innerText()).toContain("Allergens not declared");
});
