import { QUERY_PARAMETERS } from "@cloche/guest-menu";
import type { FastifyRequest } from "fastify";
import Negotiator from "negotiator";
import type { VenueAddress } from "./published-venue.repository";

export interface GuestRoute {
  Params: Record<VenueAddress["kind"], string>;
  Querystring: Partial<Record<string, string | string[]>>;
}

export interface GuestRequest {
  address: VenueAddress;
  language: string | undefined;
  menuId: string | undefined;
  productId: string | undefined;
  ifNoneMatch: string | undefined;
  negotiator: Negotiator;
}

/** Reads the request without a schema: a value that matches nothing is ignored, never an error. */
export function parseGuestRequest(
  request: FastifyRequest<GuestRoute>,
  kind: VenueAddress["kind"],
): GuestRequest {
  const getParameter = (name: string): string | undefined => {
    const value = request.query[name];
    return Array.isArray(value) ? value[0] : value;
  };
  return {
    address: { kind, value: request.params[kind].toLowerCase() },
    language: getParameter(QUERY_PARAMETERS.language),
    menuId: getParameter(QUERY_PARAMETERS.menuId),
    productId: getParameter(QUERY_PARAMETERS.productId),
    ifNoneMatch: request.headers["if-none-match"],
    negotiator: new Negotiator(request),
  };
}
