import {
  type Access,
  ApiError,
  type Endpoint,
  hasPermission,
  idSchema,
  type Role,
} from "@cloche/domain";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { findSession } from "../features/auth/sessions.service";
import type { Database } from "../infrastructure/database";

export interface UserCaller {
  userId: string;
  sessionId: string;
}

export interface MemberCaller extends UserCaller {
  venueId: string;
  role: Role;
}

declare module "fastify" {
  interface FastifyContextConfig {
    access?: Access;
    endpoint?: Endpoint;
  }

  interface FastifyRequest {
    /** `null` on public routes. */
    caller: UserCaller | MemberCaller | null;
  }
}

/** The options of a route that needs no token. */
export const PUBLIC_ROUTE = { config: { access: "public" } } as const;

async function authorizeRequest(
  database: Database,
  request: FastifyRequest,
  access: Exclude<Access, "public">,
): Promise<UserCaller | MemberCaller> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  const venueId = idSchema.safeParse(request.headers["x-venue-id"]).data;
  const session = token ? await findSession(database, token, venueId) : undefined;
  if (!session) {
    throw new ApiError("unauthenticated", "The bearer token is missing, expired or revoked");
  }
  const { userId, sessionId, role } = session;
  if (access === "user") return { userId, sessionId };

  if (!venueId) throw new ApiError("bad_request", "The X-Venue-Id header must be a UUID");
  if (!role) throw new ApiError("not_a_member", `The user is not a member of venue ${venueId}`);
  if (!hasPermission(role, access)) {
    throw new ApiError("forbidden", `Role "${role}" lacks the permission "${access}"`);
  }
  return { userId, sessionId, venueId, role };
}

/** Checks `config.access` before a body is read. A route that declares none stops the start. */
export function registerAccessControl(app: FastifyInstance, database: Database): void {
  app.decorateRequest("caller", null);
  app.addHook("onRoute", (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`Route ${route.url} must declare config.access`);
    if (access === "public") return;
    const setCaller = async (request: FastifyRequest): Promise<void> => {
      request.caller = await authorizeRequest(database, request, access);
    };
    route.onRequest = [setCaller, route.onRequest ?? []].flat();
  });
}
