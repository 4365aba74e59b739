export type { CaptureShot, CaptureSubmission } from "./capture.types";
export * from "./captures.thunks";
export * from "./jobs.selectors";
export * from "./jobs.thunks";
