import { expect, test, vi } from "vitest";
import { setUpServer } from "../../test/set-up-server";
import { ASSET_URLS } from "./asset-urls";

// A one-product venue fits in this, and its page does not fit in the page cache.
const server = await setUpServer({ services: { menuCacheBytes: 16_000 } });

test("a poll for a page that has left the cache renders nothing", async () => {
  const venue = await server.createVenue();
  await venue.createMenuTree({}, { published: true });
  const url = `/m/${venue.slug}`;
  // Every rendering asks for its font's URL.
  const getFontUrl = vi.spyOn(ASSET_URLS, "getFontUrl");
  const { etag } = (await server.app.inject(url)).headers;
  getFontUrl.mockClear();

  const poll = await server.app.inject({ url, headers: { "if-none-match": etag } });
  expect(poll.statusCode).toBe(304);
  expect(getFontUrl).not.toHaveBeenCalled();
  await server.app.inject(url);
  expect(getFontUrl).toHaveBeenCalled();
});
