import { ApiError } from "@cloche/domain";
import type { FastifyRequest } from "fastify";

/** Returns the bytes of the multipart field `file`. */
export async function readUploadedFile(
  request: FastifyRequest,
  maxByteCount: number,
): Promise<Buffer> {
  if (!request.isMultipart()) {
    throw new ApiError("unsupported_media_type", "Content-Type must be multipart/form-data");
  }
  try {
    const part = await request.file({
      limits: { fileSize: maxByteCount, files: 1, fields: 10, fieldSize: 1024 },
    });
    const bytes = await part?.toBuffer();
    if (bytes && part?.fieldname === "file") return bytes;
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError("payload_too_large", `The file exceeds ${maxByteCount} bytes`, {
        maxByteCount,
      });
    }
    throw new ApiError("bad_request", "The multipart body is malformed or incomplete");
  }
  throw new ApiError("validation_failed", 'The multipart body has no field "file"');
}
