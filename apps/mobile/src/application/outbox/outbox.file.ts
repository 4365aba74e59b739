import { z } from "zod";
import type { CaptureSubmission } from "@/application/jobs/capture.types";
import { createTaskQueue } from "@/application/store/task-queue";
import type { QueuedUpload } from "@/application/uploads/upload.types";
import { StorageError } from "@/domain/device/storage.error";
import type { AppServices } from "@/domain/services.interface";
import type { OutboxEntry } from "./mutation.types";

const FILE_NAME = "outbox.json";

/** A release that changes a stored item's shape raises this and upgrades older files in `read`. */
const FILE_VERSION = 1;

/** The queues share one file, so a finished upload and its mutation change in one atomic write. */
export interface StoredQueues {
  outbox: OutboxEntry[];
  uploads: QueuedUpload[];
  captures: CaptureSubmission[];
}

export interface OutboxFile {
  read(): Promise<StoredQueues>;
  /** Resolves when `queues` would survive a killed app. Writes finish in call order. */
  write(queues: StoredQueues): Promise<void>;
}

const EMPTY_QUEUES: StoredQueues = { outbox: [], uploads: [], captures: [] };

const fileSchema = z.object({
  version: z.literal(FILE_VERSION),
  outbox: z.array(z.custom<OutboxEntry>()),
  uploads: z.array(z.custom<QueuedUpload>()),
  captures: z.array(z.custom<CaptureSubmission>()),
});

export function createOutboxFile({
  fileStorage,
  crashReporter,
  createId,
}: AppServices): OutboxFile {
  const runInOrder = createTaskQueue();
  return {
    async read() {
      const text = await fileStorage.readText(FILE_NAME);
      if (text === null) return EMPTY_QUEUES;
      try {
        return fileSchema.parse(JSON.parse(text));
      } catch (error) {
        // The next write replaces the file, so its content is set aside for recovery.
        await fileStorage.writeText(`outbox-unreadable-${createId()}.json`, text);
        await fileStorage.deleteFile(FILE_NAME);
        crashReporter.reportError(error);
        return EMPTY_QUEUES;
      }
    },
    write({ outbox, uploads, captures }) {
      const text = JSON.stringify({ version: FILE_VERSION, outbox, uploads, captures });
      return runInOrder(() => fileStorage.writeText(FILE_NAME, text)).catch((error: unknown) => {
        throw new StorageError(FILE_NAME, error);
      });
    },
  };
}
