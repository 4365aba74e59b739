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
export type FakeOutcome = "ready" | "crash" | JobErrorCode;

const POLLS_UNTIL_FINISHED = 2;

/** Holds each job at half progress until it has been polled twice or `finishJob` is called. */
export class FakeModelGenerator implements ModelGenerator {
  readonly #outcomeEvents = new EventEmitter();
  readonly #outcomesByJobId = new Map<string, FakeOutcome>();
  readonly #pollCountsByJobId = new Map<string, number>();
  readonly #nextErrorsByVenueId = new Map<string, JobErrorCode>();

  async generateModel(
    { jobId, photos, capture }: GenerationRequest,
    onProgress: ProgressListener,
  ): Promise<GenerationResult> {
    onProgress("shape", 0.5);
    if (!this.hasOutcome(jobId)) await once(this.#outcomeEvents, jobId);
    const outcome = this.#outcomesByJobId.get(jobId) ?? "ready";
    if (outcome === "crash") throw new Error(`Job ${jobId} crashed on request`);
    if (outcome !== "ready") return { error: outcome };
    return { model: await createFakeModel(photos.oblique, capture.dishWidthCm !== null) };
  }

  hasOutcome(jobId: string): boolean {
    return this.#outcomesByJobId.has(jobId);
  }

  finishJob(jobId: string, outcome: FakeOutcome = "ready"): void {
    this.#outcomesByJobId.set(jobId, outcome);
    this.#outcomeEvents.emit(jobId);
  }

  /** The venue's next job to reach its second poll fails with `error`. */
  failNextJob(venueId: string, error: JobErrorCode): void {
    this.#nextErrorsByVenueId.set(venueId, error);
  }

  recordPoll(venueId: string, jobId: string): void {
    const pollCount = (this.#pollCountsByJobId.get(jobId) ?? 0) + 1;
    this.#pollCountsByJobId.set(jobId, pollCount);
    if (pollCount < POLLS_UNTIL_FINISHED || this.hasOutcome(jobId)) return;
    this.finishJob(jobId, this.#nextErrorsByVenueId.get(venueId));
    this.#nextErrorsByVenueId.delete(venueId);
  }
}
