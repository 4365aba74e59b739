import { EventEmitter, once } from "node:events";
import type { JobErrorCode } from "@cloche/domain";
import type {
  GenerationRequest,
  GenerationResult,
  ModelGenerator,
  ProgressListener,
} from "@cloche/server";
import { createFakeModel } from "./fake-model";

/** "crash" makes every attempt reject. */
export type FakeJobResult = "ready" | "crash" | JobErrorCode;

const POLLS_UNTIL_FINISHED = 2;

/** Holds each job at half progress until it has been polled twice or `finishJob` is called. */
export class FakeModelGenerator implements ModelGenerator {
  readonly #resultEvents = new EventEmitter();
  readonly #resultsByJobId = new Map<string, FakeJobResult>();
  readonly #pollCountsByJobId = new Map<string, number>();
  readonly #nextErrorsByVenueId = new Map<string, JobErrorCode>();

  async generateModel(
    { jobId, photos, capture }: GenerationRequest,
    onProgress: ProgressListener,
  ): Promise<GenerationResult> {
    onProgress("shape", 0.5);
    if (!this.hasResult(jobId)) await once(this.#resultEvents, jobId);
    const result = this.#resultsByJobId.get(jobId) ?? "ready";
    if (result === "crash") throw new Error(`Job ${jobId} crashed on request`);
    if (result !== "ready") return { error: result };
    return { model: await createFakeModel(photos.oblique, capture.dishWidthCm !== null) };
  }

  hasResult(jobId: string): boolean {
    return this.#resultsByJobId.has(jobId);
  }

  finishJob(jobId: string, result: FakeJobResult = "ready"): void {
    this.#resultsByJobId.set(jobId, result);
    this.#resultEvents.emit(jobId);
  }

  /** The venue's next job to reach its second poll fails with `error`. */
  failNextJob(venueId: string, error: JobErrorCode): void {
    this.#nextErrorsByVenueId.set(venueId, error);
  }

  recordPoll(venueId: string, jobId: string): void {
    const pollCount = (this.#pollCountsByJobId.get(jobId) ?? 0) + 1;
    this.#pollCountsByJobId.set(jobId, pollCount);
    if (pollCount < POLLS_UNTIL_FINISHED || this.hasResult(jobId)) return;
    this.finishJob(jobId, this.#nextErrorsByVenueId.get(venueId));
    this.#nextErrorsByVenueId.delete(venueId);
  }
}
