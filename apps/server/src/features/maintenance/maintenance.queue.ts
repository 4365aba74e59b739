import { z } from "zod";
import type { QueueDefinition } from "../../infrastructure/queue";

export const hourlyMaintenanceQueue: QueueDefinition = {
  name: "hourly-maintenance",
  payload: z.object({}),
  retryLimit: 0,
  retryDelaySeconds: 0,
  timeoutSeconds: 1800,
  cron: "35 * * * *",
};

export const dailyMaintenanceQueue: QueueDefinition = {
  name: "daily-maintenance",
  payload: z.object({}),
  retryLimit: 2,
  retryDelaySeconds: 600,
  timeoutSeconds: 4 * 3600,
  cron: "50 4 * * *",
};

export const MAINTENANCE_QUEUES = [hourlyMaintenanceQueue, dailyMaintenanceQueue];
