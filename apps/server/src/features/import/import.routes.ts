import { IMPORT_LIMITS, importApi } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { readUploadedFile } from "../../http/read-uploaded-file";
import { registerEndpoint } from "../../http/register-endpoint";
import type { RateLimit } from "../../infrastructure/rate-limiter";
import type { Services } from "../../services";
import { writeVenue } from "../venues/venue-scope";
import { confirmImport } from "./confirmation.service";
import { fetchPastedLink, readDraft } from "./drafts.service";
import { exportMenu } from "./export.service";
import { createMenuParserPool } from "./menu-parser.pool";

const CONFIRMATION_LIMIT: RateLimit = {
  name: "import-confirm",
  maxCount: IMPORT_LIMITS.confirmationsPerHour,
  windowSeconds: 3600,
};

export function registerImportRoutes(app: FastifyInstance, services: Services): void {
  const parserPool = createMenuParserPool();
  app.addHook("onClose", () => parserPool.close());

  registerEndpoint(app, importApi.readLink, ({ venueId, body }) =>
    readDraft(services, parserPool, venueId, () => fetchPastedLink(services.fetcher, body.url)),
  );

  registerEndpoint(
    app,
    importApi.readFile,
    ({ venueId, request }) =>
      readDraft(services, parserPool, venueId, async () => ({
        bytes: await readUploadedFile(request, IMPORT_LIMITS.fileBytes),
      })),
    { acceptsFile: true },
  );

  registerEndpoint(
    app,
    importApi.confirmImport,
    async ({ venueId, body }) => {
      await services.rateLimiter.consumeQuota(CONFIRMATION_LIMIT, venueId);
      await writeVenue(services, venueId, (write) => confirmImport(write, body));
    },
    // JSON repeats the field names and language codes that a CSV file has once.
    { bodyLimit: IMPORT_LIMITS.fileBytes * 2 },
  );

  registerEndpoint(app, importApi.exportCsv, async ({ venueId, params }) => ({
    csv: await exportMenu(services, venueId, params.id),
  }));
}
