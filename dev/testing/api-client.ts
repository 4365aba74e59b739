import { randomUUID } from "node:crypto";
import {
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type ErrorBody,
  mediaApi,
  type Upload,
} from "@cloche/domain";
import axios, { type AxiosInstance, type AxiosRequestConfig } from "axios";

export interface ApiCredentials {
  token?: string;
  venueId?: string;
}

export interface ApiResponse<Body = unknown> {
  status: number;
  headers: Record<string, unknown>;
  body: Body | ErrorBody;
}

type RequestParts = { params?: Record<string, string>; query?: unknown; body?: unknown };

function getRequestTarget({ method, path }: Endpoint, input: unknown = {}): AxiosRequestConfig {
  const { params = {}, query } = input as RequestParts;
  const url = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ""));
  return { method, url, params: query };
}

function getSuccessBody<Body>(
  { method, path }: Endpoint,
  { status, body }: ApiResponse<Body>,
): Body {
  if (status >= 300)
    throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
  return body as Body;
}

/** Calls the domain's endpoints over HTTP, for tests, benchmarks and commands. */
export class ApiClient {
  readonly #http: AxiosInstance;

  constructor(baseUrl: string, { token, venueId }: ApiCredentials = {}) {
    this.#http = axios.create({
      baseURL: baseUrl,
      adapter: "http",
      proxy: false,
      maxRedirects: 0,
      validateStatus: null,
      headers: { authorization: token && `Bearer ${token}`, "x-venue-id": venueId },
    });
  }

  /** Resolves to the response's body, and rejects unless the status is 2xx. */
  async callEndpoint<E extends Endpoint>(
    endpoint: E,
    input?: EndpointInput<E>,
  ): Promise<EndpointResponse<E>> {
    return getSuccessBody(endpoint, await this.requestEndpoint(endpoint, input));
  }

  /** Resolves for every status. */
  requestEndpoint<E extends Endpoint>(
    endpoint: E,
    input?: EndpointInput<E>,
    headers?: Record<string, string>,
  ): Promise<ApiResponse<EndpointResponse<E>>> {
    const { body } = (input ?? {}) as RequestParts;
    return this.sendRequest({
      ...getRequestTarget(endpoint, input),
      data: body,
      headers: { "content-type": body !== undefined && "application/json", ...headers },
    });
  }

  /** Sends `bytes` as the multipart field `file`. Jest replaces `FormData`, so it is not used. */
  sendFile<E extends Endpoint>(
    endpoint: E,
    bytes: Uint8Array,
    fileName = "upload",
    input?: EndpointInput<E>,
  ): Promise<ApiResponse<EndpointResponse<E>>> {
    const boundary = randomUUID();
    const head = `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="${fileName}"\r\n\r\n`;
    return this.sendRequest({
      ...getRequestTarget(endpoint, input),
      data: Buffer.concat([Buffer.from(head), bytes, Buffer.from(`\r\n--${boundary}--\r\n`)]),
      headers: { "content-type": `multipart/form-data; boundary=${boundary}` },
    });
  }

  async uploadImage(bytes: Uint8Array): Promise<Upload> {
    return getSuccessBody(mediaApi.uploadImage, await this.sendFile(mediaApi.uploadImage, bytes));
  }

  async sendRequest<Body = unknown>(config: AxiosRequestConfig): Promise<ApiResponse<Body>> {
    const { status, headers, data } = await this.#http.request<Body>(config);
    return { status, headers, body: data };
  }
}
