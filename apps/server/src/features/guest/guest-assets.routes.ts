import { ApiError } from "@cloche/domain";
import {
  FONT_FILES,
  GUEST_ASSET_PATH,
  VIEWER_FILE_NAME,
  VIEWER_SCRIPT,
} from "@cloche/guest-menu/assets";
import type { FastifyInstance } from "fastify";
import {
  encodeBody,
  type EncodedBody,
  type Encoding,
  selectEncoding,
  sendEncodedBody,
} from "./compression";

/** Pages add a content hash to each asset's URL. */
const ASSET_HEADERS = {
  "cache-control": "public, max-age=31536000, immutable",
  "x-content-type-options": "nosniff",
  vary: "Accept-Encoding",
};

export function registerGuestAssetRoutes(app: FastifyInstance): void {
  const viewerBodies: Partial<Record<Encoding, Promise<EncodedBody>>> = {};
  const fonts = new Map(
    Object.entries(FONT_FILES).map(([fileName, base64]) => [
      fileName,
      Buffer.from(base64, "base64"),
    ]),
  );

  app.get<{ Params: { fileName: string } }>(
    `${GUEST_ASSET_PATH}/:fileName`,
    { config: { access: "public" }, schema: { summary: "Get a font or the 3D viewer's script" } },
    async (request, reply) => {
      const { fileName } = request.params;
      if (fileName === VIEWER_FILE_NAME) {
        const encoding = selectEncoding(request.headers["accept-encoding"]);
        const body = await (viewerBodies[encoding] ??= encodeBody(VIEWER_SCRIPT, encoding));
        reply.headers(ASSET_HEADERS).type("text/javascript; charset=utf-8");
        return sendEncodedBody(reply, body);
      }
      const font = fonts.get(fileName);
      if (!font) throw new ApiError("not_found", "No guest asset has this file name");
      return reply.headers(ASSET_HEADERS).type("font/woff2").send(font);
    },
  );
}
