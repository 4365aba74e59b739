import { extname } from "node:path";
import { ApiError, IMPORT_LIMITS, type ImportDraft } from "@cloche/domain";
import type { MenuSource } from "@cloche/menu-import";
import { MenuImportError } from "@cloche/menu-import/error";
import { Piscina } from "piscina";
import type { ParseResult } from "./menu-parser.worker";

export interface MenuParserPool {
  /** Rejects with `MenuImportError`, also past the time or memory limit. */
  parseMenu(source: MenuSource, timeoutMs?: number): Promise<ImportDraft>;
  close(): Promise<void>;
}

const MAX_THREAD_COUNT = 2;
const MAX_QUEUE_LENGTH = 16;
const IDLE_TIMEOUT_MS = 600_000;
const MEMORY_CHECK_INTERVAL_MS = 50;

/** PDF streams inflate into buffers, which a thread's heap limit does not count. */
function watchMemory(controller: AbortController): NodeJS.Timeout {
  const maxResidentBytes = process.memoryUsage.rss() + IMPORT_LIMITS.parseMemoryBytes;
  return setInterval(() => {
    if (process.memoryUsage.rss() <= maxResidentBytes) return;
    const message = `Parsing needs more than ${IMPORT_LIMITS.parseMemoryBytes} bytes of memory`;
    controller.abort(new MenuImportError("too_large", message));
  }, MEMORY_CHECK_INTERVAL_MS);
}

/** Parses on worker threads, so that a large document never delays a guest's request. */
export function createMenuParserPool(): MenuParserPool {
  // The worker file is beside this module: TypeScript in the source tree, JavaScript in a bundle.
  const extension = extname(import.meta.url);
  const piscina = new Piscina<MenuSource, ParseResult>({
    filename: new URL(`menu-parser.worker${extension}`, import.meta.url).href,
    name: "runParser",
    execArgv: extension === ".ts" ? ["--import", "tsx"] : [],
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
  });

  return {
    async parseMenu(source, timeoutMs = IMPORT_LIMITS.parseTimeoutMs): Promise<ImportDraft> {
      if (piscina.queueSize >= MAX_QUEUE_LENGTH) {
        throw new ApiError(
          "service_unavailable",
          `${MAX_QUEUE_LENGTH} documents are waiting to be parsed`,
        );
      }
      const controller = new AbortController();
      const memoryTimer = watchMemory(controller);
      const timeoutTimer = setTimeout(() => {
        controller.abort(
          new MenuImportError("too_large", `Parsing took more than ${timeoutMs} ms`),
        );
      }, timeoutMs);
      try {
        const result = await piscina.run(source, { signal: controller.signal });
        if ("draft" in result) return result.draft;
        throw new MenuImportError(result.failure.reason, result.message, result.failure);
      } catch (error) {
        controller.signal.throwIfAborted();
        throw error;
      } finally {
        clearInterval(memoryTimer);
        clearTimeout(timeoutTimer);
      }
    },
    close: () => piscina.destroy(),
  };
}
