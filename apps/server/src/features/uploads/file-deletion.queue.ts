import { idSchema } from "@cloche/domain";
import { z } from "zod";
import type { QueueDefinition } from "../../infrastructure/queue";

/** Deletes the files of uploads whose rows are gone. The retries last more than a week. */
export const fileDeletionQueue: QueueDefinition<{ uploadIds: string[] }> = {
  name: "file-deletion",
  payload: z.object({ uploadIds: z.array(idSchema) }),
  retryLimit: 14,
  retryDelaySeconds: 60,
  timeoutSeconds: 600,
};
