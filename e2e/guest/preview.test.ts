import { renderGuestPage } from "@cloche/guest-menu";
import {
  createAddImageScript,
  createOpenProductScript,
  createPreviewUpdateScript,
  renderPreviewPage,
} from "@cloche/guest-menu/preview";
import { describe, expect, test } from "vitest";
import { listProductNames, recordRequests, setUpBrowser } from "./test/guest-browser";
import { createPreviewOptions } from "./test/sample-snapshot";

const openPage = await setUpBrowser();

const MARKUP = `</script></title></style><!--"'><img src=x onerror="document.body.remove()">&amp; $& <body`;

async function openPreview(options = createPreviewOptions()) {
  const page = await openPage("about:blank");
  await page.evaluate(() => {
    window.messages = [];
    window.ReactNativeWebView = { postMessage: (json) => window.messages.push(JSON.parse(json)) };
  });
  await page.setContent(renderPreviewPage(options));
  return page;
}

function listMessages(page) {
  return page.evaluate(() => window.messages);
}

test("an unpublished menu shows with its font, and makes no request", async () => {
  const page = await openPage();
  const urls = recordRequests(page);
  await page.clock.install();
  await page.setContent(renderPreviewPage(createPreviewOptions()));
  await page.clock.runFor(20_000);
  const fontCount = await page.evaluate(
    async () => (await document.fonts.load('1em "Playfair Display"')).length,
  );
  expect(await listProductNames(page)).toEqual(["Mushroom risotto", "Lemonade"]);
  expect(fontCount).toBe(1);
  expect(urls).toEqual([]);
});

test("an update shows an edit in the open product view", async () => {
  const page = await openPreview();
  await page.evaluate(createOpenProductScript("product-0"));
  const editedOptions = createPreviewOptions({}, (text) => text.replace("Mushroom", "Saffron"));
  await page.evaluate(createPreviewUpdateScript(renderPreviewPage(editedOptions)));
  expect(await page.getByRole("dialog").innerText()).toContain("Saffron risotto");
});

test("a language link posts its language to the app", async () => {
  const page = await openPreview();
  await page.getByRole("link", { name: "Deutsch" }).click();
  expect(await listMessages(page)).toEqual([
    { type: "ready" },
    { type: "languageSelected", lang: "de" },
  ]);
});

test("the phone link does not navigate", async () => {
  const page = await openPreview();
  const isFollowed = await page
    .locator("a[href^='tel:']")
    .evaluate((link) => link.dispatchEvent(new Event("click", { cancelable: true })));
  expect(isFollowed).toBe(false);
});

describe("an image that the page cannot load", () => {
  const url = "file:///missing/photo.jpeg";
  const dataUrl = createPreviewOptions().snapshot.design.coverUrl;

  async function answerImageRequest(page) {
    await expect.poll(() => listMessages(page)).toContainEqual({ type: "imageRequested", url });
    await page.evaluate(createAddImageScript(url, dataUrl));
  }

  test("is replaced by the app's copy, also after an update", async () => {
    const options = createPreviewOptions();
    options.snapshot.media = [{ ...options.snapshot.media[0], url, thumbUrl: url }];
    const page = await openPreview(options);
    await answerImageRequest(page);
    await page.evaluate(
      createPreviewUpdateScript(renderPreviewPage({ ...options, language: "de" })),
    );
    expect(await page.locator(".photo").getAttribute("src")).toBe(dataUrl);
  });

  test("is replaced as the dark-mode background", async () => {
    const page = await openPreview({
      ...createPreviewOptions({ darkBgUrl: url }),
      colorScheme: "dark",
    });
    await answerImageRequest(page);
    const background = await page.evaluate(
      () => getComputedStyle(document.body, "::before").backgroundImage,
    );
    expect(background).toContain("data:image/svg+xml");
  });
});

describe("markup in every field that a venue writes", () => {
  const options = createPreviewOptions({}, () => MARKUP);
  const assets = { viewerUrl: "", getFontUrl: () => "data:,", getMediaUrl: (url) => url };
  const snapshot = { ...options.snapshot, menu: { ...options.snapshot.menu, published: true } };
  const tab = { snapshot, isServed: true };
  const guestHtml = renderGuestPage({ ...options, snapshot, assets, menuTabs: [tab, tab] });

  test.each([
    ["the guest page", guestHtml],
    ["the preview", renderPreviewPage(options)],
  ])("stays text in %s", async (_title, html) => {
    const page = await openPage("about:blank");
    await page.setContent(html);
    const selectors = [
      "h1",
      ".contact bdi",
      ".contact a",
      ".banner strong",
      ".categories a",
      ".category h2",
      "h3",
      ".description",
      ".variants span",
      ".facts",
    ];
    for (const selector of selectors) {
      expect(await page.locator(selector).first().textContent(), selector).toContain(MARKUP);
    }
    expect(await page.title()).toBe(`${MARKUP} · ${MARKUP}`);
    expect(await page.locator("[onerror]").count()).toBe(0);
  });

  test("stays text in the structured data", async () => {
    const page = await openPage("about:blank");
    await page.setContent(guestHtml);
    expect(JSON.parse(await page.locator("[type$='ld+json']").textContent())).toMatchObject({
      "@type": "Menu",
      name: MARKUP,
      provider: { name: MARKUP, address: MARKUP },
      hasMenuSection: [
        {
          name: MARKUP,
          hasMenuItem: [
            { name: MARKUP, description: MARKUP, offers: { price: "14.80", priceCurrency: "EUR" } },
            { offers: [{ name: MARKUP }] },
          ],
        },
      ],
    });
  });

  test("stays text in the product view and the shortlist", async () => {
    const page = await openPreview(options);
    await page.evaluate(createOpenProductScript("product-0"));
    await page.getByRole("button", { name: "Add to my list" }).click();
    await page.keyboard.press("Escape");
    await page.getByRole("button", { name: "My list 1" }).click();
    expect(await page.locator("#product-view h2, #shortlist strong").allTextContents()).toEqual([
      MARKUP,
      MARKUP,
    ]);
  });
});
