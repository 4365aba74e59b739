export interface CrashReporter {
  /** Records an unexpected `error` from which the app recovered. */
  reportError(error: unknown): void;
}
