import Bugsnag from "@bugsnag/expo";
import type { CrashReporter } from "@/domain/device/crash-reporter.interface";

/** Starts Bugsnag. Without `apiKey`, errors go to the device's log only. */
export function startCrashReporter(
  apiKey: string | undefined,
  releaseStage: string,
): CrashReporter {
  if (!apiKey) return { reportError: console.error };
  Bugsnag.start({ apiKey, releaseStage });
  return {
    reportError(error) {
      Bugsnag.notify(error instanceof Error ? error : String(error));
    },
  };
}
