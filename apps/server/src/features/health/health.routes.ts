import { setTimeout as sleep } from "node:timers/promises";
import { defineEndpoint } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { registerEndpoint } from "../../http/register-endpoint";
import { ServiceUnavailableError } from "../../infrastructure/service-unavailable.error";
import type { Services } from "../../services";

const CHECK_TIMEOUT_MS = 5000;
const statusSchema = z.object({ status: z.string() });

const getHealth = defineEndpoint({
  method: "GET",
  path: "/health",
  summary: "Check that the process answers",
  access: "public",
  response: statusSchema,
});

const getReadiness = defineEndpoint({
  method: "GET",
  path: "/ready",
  summary: "Check that the database and file storage answer",
  access: "public",
  response: statusSchema,
});

async function assertAvailable(serviceName: string, request: Promise<unknown>): Promise<void> {
  const timeout = sleep(CHECK_TIMEOUT_MS, "timeout", { ref: false });
  if ((await Promise.race([request, timeout])) === "timeout") {
    throw new ServiceUnavailableError(
      serviceName,
      new Error(`No answer in ${CHECK_TIMEOUT_MS} ms`),
    );
  }
}

export function registerHealthRoutes(app: FastifyInstance, { database, storage }: Services): void {
  registerEndpoint(app, getHealth, () => ({ status: "ok" }));

  registerEndpoint(app, getReadiness, async () => {
    await Promise.all([
      assertAvailable("The database", database.execute("select 1")),
      assertAvailable("File storage", storage.readFile("readiness-probe")),
    ]);
    return { status: "ready" };
  });
}
