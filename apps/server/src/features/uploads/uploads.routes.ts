import { LIMITS, mediaApi } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { readUploadedFile } from "../../http/read-uploaded-file";
import { registerEndpoint } from "../../http/register-endpoint";
import type { RateLimit } from "../../infrastructure/rate-limiter";
import type { Services } from "../../services";
import { toUpload } from "./upload-urls";
import { storeImage } from "./uploads.service";

const VENUE_UPLOAD_LIMIT: RateLimit = { name: "upload", maxCount: 1000, windowSeconds: 3600 };

export function registerUploadRoutes(app: FastifyInstance, services: Services): void {
  registerEndpoint(
    app,
    mediaApi.uploadImage,
    async ({ venueId, request }) => {
      await services.rateLimiter.consumeQuota(VENUE_UPLOAD_LIMIT, venueId);
      const bytes = await readUploadedFile(request, LIMITS.uploadBytes);
      return toUpload(services.publicUrl, await storeImage(services, venueId, bytes));
    },
    { acceptsFile: true },
  );
}
