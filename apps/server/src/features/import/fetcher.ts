import type { LookupFunction } from "node:net";
import { IMPORT_LIMITS, type ImportFailureReason } from "@cloche/domain";
import { MenuImportError } from "@cloche/menu-import/error";
import axios, { isAxiosError, isCancel } from "axios";
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from "request-filtering-agent";

export interface FetchedResource {
  bytes: Uint8Array;
  /** The address after redirects. */
  url: string;
  contentType: string;
}

/** Downloads from addresses that users supply. */
export interface Fetcher {
  /** Rejects with `MenuImportError`. `maxByteCount` counts bytes after decompression. */
  fetchResource(url: string, maxByteCount: number): Promise<FetchedResource>;
}

export interface FetcherOptions {
  /** IP addresses and ranges to allow besides public ones. */
  allowedAddresses?: string[];
  /** Replaces the system's DNS resolver. */
  lookup?: LookupFunction;
  /** Covers the whole download, redirects included. */
  timeoutMs?: number;
}

const REASON_BY_STATUS: Partial<Record<number, ImportFailureReason>> = {
  401: "access_denied",
  403: "access_denied",
  404: "not_found",
  410: "not_found",
};

function getFailureReason(error: unknown): ImportFailureReason {
  if (isCancel(error)) return "timeout";
  if (!isAxiosError(error)) return "unreachable";
  if (error.message.startsWith("maxContentLength")) return "too_large";
  // Sites redirect in a loop until the client returns their cookie.
  if (error.code === "ERR_FR_TOO_MANY_REDIRECTS") return "access_denied";
  return REASON_BY_STATUS[error.response?.status ?? 0] ?? "unreachable";
}

/**
 * Creates a fetcher for HTTP and HTTPS on public addresses. Its agents check the address that each
 * connection is about to use, which covers redirects and DNS rebinding.
 */
export function createFetcher(options: FetcherOptions = {}): Fetcher {
  const { allowedAddresses, lookup, timeoutMs = IMPORT_LIMITS.fetchTimeoutMs } = options;
  const agentOptions = { allowIPAddressList: allowedAddresses, lookup };
  const client = axios.create({
    adapter: "http",
    httpAgent: new RequestFilteringHttpAgent(agentOptions),
    httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
    // A proxy would resolve the host itself, out of the agents' sight.
    proxy: false,
    maxRedirects: IMPORT_LIMITS.redirectCount,
    responseType: "arraybuffer",
    headers: {
      "user-agent": "Mozilla/5.0 (compatible; Cloche menu import)",
      accept: "text/html,application/pdf,image/jpeg,image/png,image/webp,*/*;q=0.5",
    },
  });

  return {
    async fetchResource(requestedUrl, maxByteCount): Promise<FetchedResource> {
      let url = URL.parse(requestedUrl)?.href ?? "";
      if (!/^https?:/.test(url))
        throw new MenuImportError("invalid_url", "url must be an HTTP or HTTPS URL");
      try {
        const { data, headers } = await client.get<Buffer>(url, {
          maxContentLength: maxByteCount,
          signal: AbortSignal.timeout(timeoutMs),
          beforeRedirect: (request, { headers: { location = "" } }) => {
            // Node reads a header as Latin-1, and browsers read `Location` as UTF-8.
            const { href, pathname, search } = new URL(
              Buffer.from(location, "latin1").toString(),
              url,
            );
            Object.assign(request, { pathname, search, path: pathname + search });
            url = href;
          },
        });
        const contentType = headers["content-type"];
        return {
          bytes: data,
          url,
          contentType: typeof contentType === "string" ? contentType : "",
        };
      } catch (error) {
        // The cause would tell the caller which internal host names exist, so it is left out.
        const reason = getFailureReason(error);
        throw new MenuImportError(reason, `url could not be fetched: ${reason}`);
      }
    },
  };
}
