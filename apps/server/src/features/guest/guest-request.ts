import { type Language, matchLanguage } from "@cloche/domain";
import { QUERY_PARAMETERS } from "@cloche/guest-menu";
import type { FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";
import Negotiator from "negotiator";
import type { VenueAddress } from "./published-venue.repository";

export interface GuestRoute {
  Params: Record<VenueAddress["kind"], string>;
  Querystring: Partial<Record<string, string | string[]>>;
}

export interface GuestRequest {
  address: VenueAddress;
  language: string | undefined;
  /** The supported languages of `Accept-Language`, in order of preference. */
  browserLanguages: Language[];
  menuId: string | undefined;
  productId: string | undefined;
  ifNoneMatch: string | undefined;
  acceptEncoding: string | undefined;
}

/** Browsers send few distinct headers, and parsing one is a large part of a poll's cost. */
const languagesByHeader = new LRUCache<string, Language[]>({
  max: 1000,
  memoMethod: (header) =>
    new Negotiator({ headers: { "accept-language": header } })
      .languages()
      .flatMap((tag) => matchLanguage(tag) ?? []),
});

export function getBrowserLanguages(request: FastifyRequest): Language[] {
  return languagesByHeader.memo(request.headers["accept-language"] ?? "");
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
    browserLanguages: getBrowserLanguages(request),
    menuId: getParameter(QUERY_PARAMETERS.menuId),
    productId: getParameter(QUERY_PARAMETERS.productId),
    ifNoneMatch: request.headers["if-none-match"],
    acceptEncoding: request.headers["accept-encoding"],
  };
}
