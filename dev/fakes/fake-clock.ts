import type { Clock } from "@cloche/server";

/** Follows the system time until `setTime` fixes it. */
export class FakeClock implements Clock {
  #fixedTime: Date | null = null;

  now(): Date {
    return this.#fixedTime ?? new Date();
  }

  /** `null` returns to the system time. */
  setTime(time: Date | string | null): void {
    this.#fixedTime = time === null ? null : new Date(time);
  }
}
