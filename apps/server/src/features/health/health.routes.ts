import { defineEndpoint } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { registerEndpoint } from "../../http/register-endpoint";

const getHealth = defineEndpoint({
  method: "GET",
  path: "/health",
  summary: "Check that the process answers",
  access: "public",
  response: z.object({ status: z.string() }),
});

export function registerHealthRoutes(app: FastifyInstance): void {
  registerEndpoint(app, getHealth, () => ({ status: "ok" }));
}
