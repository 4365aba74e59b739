import { z } from "zod";
import type { QueueDefinition } from "../../infrastructure/queue";

export const reservationErasureQueue: QueueDefinition = {
  name: "reservation-erasure",
  payload: z.object({}),
  retryLimit: 0,
  retryDelaySeconds: 0,
  timeoutSeconds: 300,
  cron: "10 * * * *",
};
