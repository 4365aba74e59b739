import { setTimeout as sleep } from "node:timers/promises";
import { idParamsSchema, jobApi } from "@cloche/domain";
import { type Database, IS_UNFINISHED_JOB, modelJobs } from "@cloche/server";
import { and, eq } from "drizzle-orm";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { TestServices } from "./test-services";

const JOB_TIMEOUT_MS = 30_000;

export async function waitUntilJobFinished(database: Database, jobId: string): Promise<void> {
  const signal = AbortSignal.timeout(JOB_TIMEOUT_MS);
  while ((await database.$count(modelJobs, and(eq(modelJobs.id, jobId), IS_UNFINISHED_JOB))) > 0) {
    await sleep(20, undefined, { signal });
  }
}

function getPolledJobId(request: FastifyRequest): string | undefined {
  const isPoll = request.routeOptions.config.endpoint === jobApi.getJob;
  return isPoll ? idParamsSchema.safeParse(request.params).data?.id : undefined;
}

/** Reports polls to the fake generator. The third poll of a job waits until it has finished. */
export function registerJobPollHooks(
  app: FastifyInstance,
  { services, modelGenerator }: TestServices,
): void {
  app.addHook("preHandler", async (request) => {
    const jobId = getPolledJobId(request);
    if (jobId && modelGenerator.hasResult(jobId))
      await waitUntilJobFinished(services.database, jobId);
  });
  app.addHook("preSerialization", async (request, reply) => {
    const jobId = getPolledJobId(request);
    if (jobId && reply.statusCode === 200)
      modelGenerator.recordPoll(String(request.headers["x-venue-id"]), jobId);
  });
}
