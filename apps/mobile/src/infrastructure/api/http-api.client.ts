import {
  errorBodySchema,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from "@cloche/domain";
import axios, { type AxiosAdapter } from "axios";
import type { ApiClient, ApiResponse, RequestOptions } from "@/domain/api/api-client.interface";
import { createNetworkError, RequestError } from "@/domain/api/request.error";
import type { TokenStore } from "@/domain/device/token-store.interface";
import type { Uploader } from "@/domain/device/uploader.interface";

const DEFAULT_TIMEOUT_MS = 20_000;

export interface HttpApiClientOptions {
  baseUrl: string;
  tokenStore: TokenStore;
  uploader: Uploader;
  /** Replaces the transport that axios selects for the platform. */
  adapter?: AxiosAdapter;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

interface HttpResponse {
  status: number;
  data: unknown;
  headers: Partial<Record<string, unknown>>;
}

function buildPath(template: string, params: Record<string, string> = {}): string {
  return template.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ""),
  );
}

/** A proxy may answer with a body that is not JSON. */
function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

function assertSuccess(endpoint: Endpoint, { status, data }: HttpResponse): void {
  const operation = `${endpoint.method} ${endpoint.path}`;
  if (status >= 300) {
    const body = errorBodySchema.safeParse(data).data ?? {
      code: status >= 500 ? "service_unavailable" : "bad_request",
      message: `${operation} returned status ${status} without an error body`,
    };
    throw new RequestError({ ...body, status });
  }
  // A captive portal answers any request with its own page, which must not acknowledge a write.
  if (status !== 204 && typeof data !== "object") {
    throw createNetworkError(`${operation} returned a body that is not JSON`);
  }
}

export function createHttpApiClient(options: HttpApiClientOptions): ApiClient {
  const { tokenStore, uploader, adapter } = options;
  const baseUrl = options.baseUrl.replace(/\/+$/, "");
  const http = axios.create({ baseURL: baseUrl, adapter, validateStatus: null });

  async function buildHeaders(
    { access }: Endpoint,
    { token, venueId, idempotencyKey, etag }: RequestOptions,
  ): Promise<Record<string, string>> {
    const headers: Record<string, string> = {};
    if (access === "public") return headers;
    const bearerToken = token ?? (await tokenStore.getToken());
    if (bearerToken) headers.Authorization = `Bearer ${bearerToken}`;
    if (venueId && access !== "user") headers["X-Venue-Id"] = venueId;
    if (idempotencyKey) headers["Idempotency-Key"] = idempotencyKey;
    if (etag) headers["If-None-Match"] = etag;
    return headers;
  }

  async function transmitRequest(
    endpoint: Endpoint,
    { params, query, body }: RequestParts,
    requestOptions: RequestOptions,
  ): Promise<HttpResponse> {
    const { file, timeoutMs: timeout = DEFAULT_TIMEOUT_MS } = requestOptions;
    const url = http.getUri({ url: buildPath(endpoint.path, params), params: query });
    const headers = await buildHeaders(endpoint, requestOptions);
    if (file) {
      const response = await uploader.uploadFile({ ...file, url, headers });
      return { status: response.status, data: parseBody(response.body), headers: {} };
    }
    return http.request<unknown>({
      method: endpoint.method,
      url,
      // `false` stops axios from labelling a request without a body as a form.
      headers: { ...headers, "Content-Type": body === undefined ? false : "application/json" },
      data: body,
      timeout,
    });
  }

  async function sendRequest<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    requestOptions: RequestOptions = {},
  ): Promise<ApiResponse<EndpointResponse<E>>> {
    const response = await transmitRequest(endpoint, input as RequestParts, requestOptions).catch(
      (error: unknown) => {
        if (error instanceof RequestError) throw error;
        throw createNetworkError(`${endpoint.method} ${endpoint.path} failed: ${String(error)}`);
      },
    );
    assertSuccess(endpoint, response);
    const { etag, "x-venue-revision": revision } = response.headers;
    return {
      data: (endpoint.response ? response.data : undefined) as EndpointResponse<E>,
      etag: typeof etag === "string" ? etag : undefined,
      venueRevision: typeof revision === "string" ? Number(revision) : undefined,
    };
  }

  return { baseUrl, sendRequest };
}
