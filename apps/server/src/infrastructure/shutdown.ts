import type { Logger } from "./logger";

/** Below the 30 s after which container runtimes commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Calls `close` once on SIGINT or SIGTERM, then exits. */
export function closeOnSignal(logger: Logger, close: () => Promise<void>): void {
  let isClosing = false;

  function handleSignal(signal: NodeJS.Signals): void {
    if (isClosing) return;
    isClosing = true;
    logger.info({ signal }, "Shutting down");
    setTimeout(() => {
      logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    close().then(
      () => process.exit(0),
      (error: unknown) => {
        logger.error({ err: error }, "Shutdown failed");
        process.exit(1);
      },
    );
  }

  process.on("SIGINT", handleSignal);
  process.on("SIGTERM", handleSignal);
}
