import type { LegalDocument } from "@cloche/domain";
import type { BaseConfig } from "./config";
import { type AppLinksConfig, appLinksConfigSchema } from "./features/app-links/app-links.config";
import type { StoreVerifiers } from "./features/billing/store-verifier";
import { createFetcher, type Fetcher } from "./features/import/fetcher";
import type { ModelGenerator } from "./features/jobs/model-generator";
import { type Clock, systemClock } from "./infrastructure/clock";
import { connectDatabase, type Database } from "./infrastructure/database";
import type { FileStorage } from "./infrastructure/file-storage";
import { createLogger, type Logger } from "./infrastructure/logger";
import type { Mailer } from "./infrastructure/mailer";
import { createQueue, type Queue } from "./infrastructure/queue";
import { createRateLimiter, type RateLimiter } from "./infrastructure/rate-limiter";

/** What the server and the worker depend on. Entry points construct it; features only use it. */
export interface Services {
  /** The origin in table URLs, media URLs and mail links, without a trailing slash. */
  publicUrl: string;
  /** IP addresses and ranges whose forwarded headers are believed. */
  trustedProxies: string[];
  /** The memory for the published menus that guests have opened. */
  menuCacheBytes: number;
  /** The operator's own pages, which replace the built-in ones. */
  legalUrls: Partial<Record<LegalDocument, string>>;
  appLinks: AppLinksConfig;
  logger: Logger;
  clock: Clock;
  database: Database;
  queue: Queue;
  rateLimiter: RateLimiter;
  storage: FileStorage;
  fetcher: Fetcher;
  storeVerifiers: StoreVerifiers;
}

export interface WorkerServices extends Services {
  mailer: Mailer;
  modelGenerator: ModelGenerator;
}

/** Constructs the real services. Other entry points replace some of them in the result. */
export function createServices(
  config: Omit<BaseConfig, "STORAGE_DIRECTORY">,
  storage: FileStorage,
): Services {
  const logger = createLogger(config.LOG_LEVEL);
  const database = connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  return {
    publicUrl: config.PUBLIC_URL,
    trustedProxies: config.TRUSTED_PROXIES,
    menuCacheBytes: config.MENU_CACHE_MB * 1024 * 1024,
    legalUrls: { terms: config.TERMS_URL, privacy: config.PRIVACY_URL },
    appLinks: appLinksConfigSchema.parse(config),
    logger,
    clock: systemClock,
    database,
    queue: createQueue(database),
    rateLimiter: createRateLimiter(database),
    fetcher: createFetcher(),
    storeVerifiers: {},
    storage,
  };
}

export async function closeServices(services: Services): Promise<void> {
  await services.database.$client.end();
}
