import type { FastifyRequest } from "fastify";
import ipaddr from "ipaddr.js";

/** The rate-limit key of a client: its IPv4 address, or its IPv6 /64, which one subscriber holds. */
export function getClientAddress(request: FastifyRequest): string {
  if (!ipaddr.isValid(request.ip)) return "unknown";
  const address = ipaddr.process(request.ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
}
