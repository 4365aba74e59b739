import { ApiError, idSchema } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import type { Services } from "../../services";
import { CONTENT_TYPE_BY_FILE_NAME, getUploadPath, isUploadFileName } from "./upload-urls";

const FILE_HEADERS = {
  "cache-control": "public, max-age=31536000, immutable",
  "x-content-type-options": "nosniff",
  // The app's web views and printed pages load these files from other origins.
  "access-control-allow-origin": "*",
};

export function registerUploadFileRoutes(app: FastifyInstance, { storage }: Services): void {
  app.get<{ Params: { id: string; fileName: string } }>(
    "/media/:id/:fileName",
    { config: { access: "public" }, schema: { summary: "Get an immutable file of an upload" } },
    async ({ params: { id, fileName } }, reply) => {
      if (idSchema.safeParse(id).success && isUploadFileName(fileName)) {
        const bytes = await storage.readFile(getUploadPath(id, fileName));
        if (bytes)
          return reply.headers(FILE_HEADERS).type(CONTENT_TYPE_BY_FILE_NAME[fileName]).send(bytes);
      }
      throw new ApiError("not_found", "No upload has this file");
    },
  );
}
