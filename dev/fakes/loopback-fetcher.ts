import type { LookupFunction } from "node:net";
import { createFetcher, type Fetcher } from "@cloche/server";

/** Creates a DNS resolver that knows only `addressesByHostname`, and sends no query. */
export function createFakeLookup(addressesByHostname: Record<string, string>): LookupFunction {
  return (hostname, { all }, callback) => {
    const address = addressesByHostname[hostname];
    const family = address?.includes(":") ? 6 : 4;
    setImmediate(() => {
      if (address) callback(null, all ? [{ address, family }] : address, family);
      else callback(new Error(`The fake resolver has no address for ${hostname}`), []);
    });
  };
}

/** The real fetcher, for tests: it may reach 127.0.0.1, and no host name resolves elsewhere. */
export function createLoopbackFetcher(): Fetcher {
  return createFetcher({
    allowedAddresses: ["127.0.0.1"],
    lookup: createFakeLookup({ localhost: "127.0.0.1", "restaurant.test": "127.0.0.1" }),
  });
}
