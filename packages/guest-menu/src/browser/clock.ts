/** The `Date` header has a resolution of one second, so smaller corrections are noise. */
const TOLERANCE_MS = 2_000;

let offsetMs = 0;

/** Returns the server's time in milliseconds, which a wrong device clock does not affect. */
export function getCurrentTime(): number {
  return Date.now() + offsetMs;
}

export function setCurrentTime(timeMs: number): void {
  if (Math.abs(timeMs - getCurrentTime()) > TOLERANCE_MS) offsetMs = timeMs - Date.now();
}
