// Usage: search-as-guest.ts <url> <query>. A child process, because Playwright cannot run in Jest.
import { launchChromium } from "../../../dev/testing/launch-chromium";

const [url, query] = process.argv.slice(2);

async function searchAsGuest() {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    await page.goto(url);
    await Promise.all([
      page.waitForResponse((response) => response.request().postData()?.includes('"search"')),
      page.getByRole("searchbox").fill(query),
    ]);
  } finally {
    await browser.close();
  }
}

void searchAsGuest();
