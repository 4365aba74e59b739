import { z } from "zod";
import type { CaptureSubmission } from "@/application/jobs/capture.types";
import { createTaskQueue } from "@/application/store/task-queue";
import type { QueuedUpload } from "@/application/uploads/upload.types";
import { StorageError } from "@/domain/device/storage.error";
import type { AppServices } from "@/domain/services.interface";
import type { OutboxEntry } from "./mutation.types";

/**
 * expo-file-system has no fsync, so a power loss can leave a file empty for this long after a
 * write. Writes therefore move on to the next of three files at this interval, and one of
 * the files is always old enough to be intact.
 */
const ROTATION_INTERVAL_MS = 60_000;
const FILE_INDICES = [0, 1, 2];

/** A release that changes a stored item's shape raises this and upgrades older files in `readFile`. */
const FILE_VERSION = 1;

/** The queues share one file, so a finished upload and its mutation change in one atomic write. */
export interface StoredQueues {
  outbox: OutboxEntry[];
  uploads: QueuedUpload[];
  captures: CaptureSubmission[];
}

export interface OutboxFile {
  readQueues(): Promise<StoredQueues>;
  /** Resolves when `queues` would survive a killed app. Writes finish in call order. */
  writeQueues(queues: StoredQueues): Promise<void>;
  /** Deletes the older files, which still hold items that have left the queues. */
  deletePreviousFiles(): Promise<void>;
}

const EMPTY_QUEUES: StoredQueues = { outbox: [], uploads: [], captures: [] };

const fileSchema = z.object({
  version: z.literal(FILE_VERSION),
  /** Increases with each write, so the file with the highest is the current one. */
  sequence: z.number().default(0),
  outbox: z.array(z.custom<OutboxEntry>()),
  uploads: z.array(z.custom<QueuedUpload>()),
  captures: z.array(z.custom<CaptureSubmission>()),
});

function getFileName(fileIndex: number): string {
  return fileIndex === 0 ? "outbox.json" : `outbox-${fileIndex}.json`;
}

export function createOutboxFile({
  fileStorage,
  crashReporter,
  createId,
}: AppServices): OutboxFile {
  const runInOrder = createTaskQueue();
  let current = { fileIndex: -1, sequence: -1, rotatesAtMs: 0 };

  async function readFile(fileName: string): Promise<z.infer<typeof fileSchema> | null> {
    const text = await fileStorage.readText(fileName);
    if (text === null) return null;
    try {
      return fileSchema.parse(JSON.parse(text));
    } catch (error) {
      // A later write replaces the file, so its content is set aside for recovery.
      await fileStorage.writeText(`outbox-unreadable-${createId()}.json`, text);
      await fileStorage.deleteFile(fileName);
      crashReporter.reportError(error);
      return null;
    }
  }

  async function writeFile(queues: StoredQueues): Promise<void> {
    const next = { ...current, sequence: current.sequence + 1 };
    if (Date.now() >= current.rotatesAtMs) {
      next.fileIndex = (current.fileIndex + 1) % FILE_INDICES.length;
      next.rotatesAtMs = Date.now() + ROTATION_INTERVAL_MS;
    }
    const fileName = getFileName(next.fileIndex);
    const text = JSON.stringify({ version: FILE_VERSION, sequence: next.sequence, ...queues });
    await fileStorage.writeText(fileName, text).catch((error: unknown) => {
      throw new StorageError(fileName, error);
    });
    current = next;
  }

  return {
    async readQueues() {
      let queues = EMPTY_QUEUES;
      for (const fileIndex of FILE_INDICES) {
        const file = await readFile(getFileName(fileIndex));
        if (!file || file.sequence < current.sequence) continue;
        queues = file;
        current = { fileIndex, sequence: file.sequence, rotatesAtMs: 0 };
      }
      return queues;
    },
    writeQueues: ({ outbox, uploads, captures }) =>
      runInOrder(() => writeFile({ outbox, uploads, captures })),
    deletePreviousFiles: () =>
      runInOrder(async () => {
        for (const fileIndex of FILE_INDICES) {
          if (fileIndex !== current.fileIndex) await fileStorage.deleteFile(getFileName(fileIndex));
        }
      }),
  };
}
