import {
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  errorBodySchema,
} from "@cloche/domain";
import type { FastifyContextConfig, FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import type { MemberCaller, UserCaller } from "./access-control";
import { streamLargeResponse } from "./stream-response";

declare module "fastify" {
  interface FastifyContextConfig {
    /** The handler calls `readUploadedFile`. */
    acceptsFile?: boolean;
    /** Set by `registerVenueWrite`. */
    isVenueWrite?: boolean;
  }
}

type Caller<E extends Endpoint> = E["access"] extends "public"
  ? unknown
  : E["access"] extends "user"
    ? UserCaller
    : MemberCaller;

/** The validated request, with as much of the caller's identity as the endpoint's access proves. */
export type EndpointCall<E extends Endpoint> = EndpointRequest<E> &
  Caller<E> & { request: FastifyRequest; reply: FastifyReply };

export type EndpointResult<E extends Endpoint> = E extends { response: z.ZodType }
  ? EndpointResponse<E>
  : void;

export interface EndpointOptions extends Pick<
  FastifyContextConfig,
  "acceptsFile" | "isVenueWrite"
> {
  /** The largest JSON body, in bytes. Default: 1 MiB. */
  bodyLimit?: number;
}

/** A handler returns this when the request's `If-None-Match` is current. */
export const NOT_MODIFIED = Symbol("Not modified");

/** Serves `endpoint` with its access check, validation and OpenAPI description. */
export function registerEndpoint<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handleCall: (
    call: EndpointCall<E>,
  ) => EndpointResult<E> | Promise<EndpointResult<E> | typeof NOT_MODIFIED>,
  { bodyLimit, ...config }: EndpointOptions = {},
): void {
  const { method, path, summary, access, params, query, body, response } = endpoint;
  app.route({
    method,
    url: path,
    bodyLimit,
    config: { ...config, access, endpoint },
    schema: {
      summary,
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { ...(response ? { 200: response } : { 204: z.null() }), default: errorBodySchema },
    },
    handler: async (request, reply) => {
      reply.header("cache-control", "no-store");
      const input = { params: request.params, query: request.query, body: request.body };
      const result = await handleCall({
        ...input,
        ...request.caller,
        request,
        reply,
      } as EndpointCall<E>);
      if (result === NOT_MODIFIED) return reply.status(304).send();
      if (!response) return reply.status(204).send();
      const stream = streamLargeResponse(response, result);
      return reply.type("application/json; charset=utf-8").send(stream ?? result);
    },
  });
}
