import { gzipSync } from "node:zlib";
import { afterAll, afterEach, describe, expect, it, vi } from "vitest";
import { createFakeLookup } from "../../../../../dev/fakes/loopback-fetcher";
import { startLoopbackSite } from "../../../../../dev/testing/loopback-site";
import { createFetcher } from "./fetcher";
import { redirectTo } from "./test/site-resources";

// Every address here leads to a server of this file, so a failing guard reaches nothing else.
// `internal.test` is 127.0.0.1 in IPv4-mapped form, which `allowedAddresses` does not cover.
const lookup = createFakeLookup({
  "restaurant.test": "127.0.0.1",
  "internal.test": "::ffff:127.0.0.1",
});
const productionFetcher = createFetcher({ lookup });
const fetcher = createFetcher({ lookup, allowedAddresses: ["127.0.0.1"] });
const MAX_BYTE_COUNT = 10_000;

const internalSite = await startLoopbackSite({ "/": "internal" });
const site = await startLoopbackSite({
  "/menu": "menu",
  "/moved": redirectTo("/menu"),
  "/men%C3%BC": "menu",
  "/to-umlaut": redirectTo(Buffer.from("/menü").toString("latin1")),
  "/loop": redirectTo("/loop"),
  "/to-internal-name": redirectTo(`http://internal.test:${internalSite.port}/`),
  "/to-internal-address": redirectTo(`http://[::ffff:127.0.0.1]:${internalSite.port}/`),
  "/to-ftp": redirectTo(`ftp://127.0.0.1:${internalSite.port}/`),
  "/compressed": (response) =>
    response
      .writeHead(200, { "content-encoding": "gzip" })
      .end(gzipSync(Buffer.alloc(MAX_BYTE_COUNT + 1))),
  "/endless": (response) => response.write("partial"),
  "/forbidden": (response) => response.writeHead(403).end(),
});
const siteUrl = `http://restaurant.test:${site.port}`;

afterEach(() => vi.unstubAllEnvs());
afterAll(() => [site, internalSite].forEach((server) => server.close()));

describe("the address guard", () => {
  it.each([
    "http://127.0.0.1",
    "http://2130706433",
    "http://0x7f.1",
    "http://[::ffff:127.0.0.1]",
    "http://restaurant.test",
    "https://restaurant.test",
  ])("refuses %s without connecting", async (origin) => {
    const result = productionFetcher.fetchResource(
      `${origin}:${internalSite.port}/`,
      MAX_BYTE_COUNT,
    );
    await expect(result).rejects.toMatchObject({ failure: { reason: "unreachable" } });
    expect(internalSite.getConnectionCount()).toBe(0);
  });

  it.each(["/to-internal-name", "/to-internal-address", "/to-ftp"])(
    "refuses the redirect at %s without connecting",
    async (path) => {
      await expect(fetcher.fetchResource(siteUrl + path, MAX_BYTE_COUNT)).rejects.toThrow();
      expect(site.requestedPaths).toContain(path);
      expect(internalSite.getConnectionCount()).toBe(0);
    },
  );

  it("checks a host name again at each connection", async () => {
    const addresses = { "restaurant.test": "127.0.0.1" };
    const reboundFetcher = createFetcher({
      lookup: createFakeLookup(addresses),
      allowedAddresses: ["127.0.0.1"],
    });
    await reboundFetcher.fetchResource(`${siteUrl}/menu`, MAX_BYTE_COUNT);
    addresses["restaurant.test"] = "::ffff:127.0.0.1";
    await expect(reboundFetcher.fetchResource(`${siteUrl}/menu`, MAX_BYTE_COUNT)).rejects.toThrow();
  });

  it("ignores a proxy in the environment", async () => {
    vi.stubEnv("http_proxy", internalSite.url);
    await fetcher.fetchResource(`${siteUrl}/menu`, MAX_BYTE_COUNT);
    expect(internalSite.getConnectionCount()).toBe(0);
  });

  it("refuses a scheme other than HTTP and HTTPS", async () => {
    const result = fetcher.fetchResource("data:text/html,menu", MAX_BYTE_COUNT);
    await expect(result).rejects.toMatchObject({ failure: { reason: "invalid_url" } });
  });
});

describe("a download", () => {
  it("reports the URL after redirects", async () => {
    const { url } = await fetcher.fetchResource(`${siteUrl}/moved`, MAX_BYTE_COUNT);
    expect(url).toBe(`${siteUrl}/menu`);
  });

  it("follows a Location that is not percent-encoded", async () => {
    const { url } = await fetcher.fetchResource(`${siteUrl}/to-umlaut`, MAX_BYTE_COUNT);
    expect(url).toBe(`${siteUrl}/men%C3%BC`);
  });

  it.each([
    ["/compressed", "too_large"],
    ["/loop", "access_denied"],
    ["/missing", "not_found"],
    ["/forbidden", "access_denied"],
  ])("of %s fails as %s", async (path, reason) => {
    await expect(fetcher.fetchResource(siteUrl + path, MAX_BYTE_COUNT)).rejects.toMatchObject({
      failure: { reason },
    });
  });

  it("times out while the body is still arriving", async () => {
    const shortTimeoutFetcher = createFetcher({
      lookup,
      allowedAddresses: ["127.0.0.1"],
      timeoutMs: 100,
    });
    const result = shortTimeoutFetcher.fetchResource(`${siteUrl}/endless`, MAX_BYTE_COUNT);
    await expect(result).rejects.toMatchObject({ failure: { reason: "timeout" } });
  });
});
