import axios, { type AxiosAdapter } from "axios";
import { createReadStream } from "node:fs";
import type { Uploader } from "@/domain/device/uploader.interface";
import { FakeMonitor } from "../../../dev/mobile/fakes/fake-monitor";

export interface InterceptedRequest {
  method: string;
  path: string;
  headers: Record<string, unknown>;
  /** JSON text. */
  body?: string;
}

export interface InterceptedResponse {
  status: number;
  /** JSON text. */
  data: string;
  headers?: object;
}

/** May call `send` any number of times, answer by itself, or reject as a broken connection does. */
export type Interceptor = (
  request: InterceptedRequest,
  send: () => Promise<InterceptedResponse>,
) => Promise<InterceptedResponse>;

export function createErrorResponse(status: number, code = "internal_error") {
  return Promise.resolve({ status, data: JSON.stringify({ code, message: `Injected ${status}` }) });
}

const sendUnchanged: Interceptor = (_request, send) => send();

/** One device's connection to the real server, which a test can cut, record and disturb. */
export class FakeNetwork {
  readonly monitor = new FakeMonitor(true);
  readonly requests: InterceptedRequest[] = [];
  private interceptor = sendUnchanged;

  /** Without an argument, requests pass through again. */
  intercept(interceptor = sendUnchanged) {
    this.interceptor = interceptor;
  }

  /** Returns the transports of one app instance, which send nothing once `isRunning` is false. */
  createTransports(isRunning: () => boolean): { adapter: AxiosAdapter; uploader: Uploader } {
    const transmit: Interceptor = async (request, send) => {
      if (!this.monitor.getValue() || !isRunning()) throw new Error("The network is unavailable");
      this.requests.push(request);
      return this.interceptor(request, send);
    };
    return {
      async adapter(config) {
        const request = {
          method: String(config.method).toUpperCase(),
          path: new URL(String(config.url)).pathname,
          headers: config.headers.toJSON(),
          body: config.data as string | undefined,
        };
        const response = await transmit(request, () =>
          axios.getAdapter("http")({ ...config, proxy: false }),
        );
        return { statusText: "", ...response, headers: response.headers ?? {}, config };
      },
      uploader: {
        async uploadFile({ url, headers, fileUri, onProgress }) {
          onProgress?.(0.5);
          const { status, data } = await transmit(
            { method: "POST", path: new URL(url).pathname, headers },
            () =>
              axios.postForm(
                url,
                { file: createReadStream(fileUri) },
                {
                  headers,
                  adapter: "http",
                  proxy: false,
                  responseType: "text",
                  validateStatus: null,
                },
              ),
          );
          onProgress?.(1);
          return { status, body: data };
        },
      },
    };
  }
}

/** Applies `interceptor` to the first `count` requests that start with `prefix`, e.g. "PUT /menus". */
export function interceptMatching(
  prefix: string,
  interceptor: Interceptor,
  count = Infinity,
): Interceptor {
  let remainingCount = count;
  return (request, send) => {
    const isMatch = `${request.method} ${request.path}`.startsWith(prefix);
    return isMatch && remainingCount-- > 0 ? interceptor(request, send) : send();
  };
}

/** Lets the server process the request, then breaks the connection. */
export const dropResponse: Interceptor = async (_request, send) => {
  await send();
  throw new Error("The response was lost");
};
