import { z } from "zod";
import type { QueueDefinition } from "../../infrastructure/queue";

export const eventCleanupQueue: QueueDefinition = {
  name: "event-cleanup",
  payload: z.object({}),
  retryLimit: 0,
  retryDelaySeconds: 0,
  timeoutSeconds: 1800,
  cron: "40 * * * *",
};
