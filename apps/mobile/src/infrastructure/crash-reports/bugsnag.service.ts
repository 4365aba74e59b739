import Bugsnag from "@bugsnag/expo";
import type { CrashReporter } from "@/domain/device/crash-reporter.interface";

const CONSOLE_REPORTER: CrashReporter = { reportError: console.error };

/** Starts Bugsnag. Without `apiKey`, errors go to the device's log only. */
export function startCrashReporter(
  apiKey: string | undefined,
  releaseStage: string,
): CrashReporter {
  if (!apiKey) return CONSOLE_REPORTER;
  try {
    Bugsnag.start({ apiKey, releaseStage });
  } catch (error) {
    // `start` reads a device ID from the keystore, and throws if the keystore refuses.
    CONSOLE_REPORTER.reportError(error);
    return CONSOLE_REPORTER;
  }
  return {
    reportError(error) {
      Bugsnag.notify(error instanceof Error ? error : String(error));
    },
  };
}
