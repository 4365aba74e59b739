import type { z } from "zod";
import type { Permission } from "../permission/permission.rules";

/**
 * `public` needs no token and `user` needs a bearer token. A permission also needs `X-Venue-Id`
 * and a role in that venue which grants it.
 */
export type Access = "public" | "user" | Permission;

/** One operation of the HTTP API. The server registers it and the app's client calls it. */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "DELETE";
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body of the 200 response. Without it, success is 204. */
  response?: z.ZodType;
}

type RequestPart = "params" | "query" | "body";

/** What a client sends. */
export type EndpointInput<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.input<E[Part]>;
};

/** What a handler receives after validation. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E["response"]>
  : undefined;

/** Checks `endpoint` and keeps its literal types. */
export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}
