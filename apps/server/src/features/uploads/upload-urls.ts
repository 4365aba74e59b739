import { idSchema, type Upload } from "@cloche/domain";

export const CONTENT_TYPE_BY_FILE_NAME = {
  "thumb.webp": "image/webp",
  "medium.webp": "image/webp",
  "large.webp": "image/webp",
  "source.jpg": "image/jpeg",
  "model.glb": "model/gltf-binary",
  "model.usdz": "model/vnd.usdz+zip",
} as const;

export type UploadFileName = keyof typeof CONTENT_TYPE_BY_FILE_NAME;

export function isUploadFileName(name: string): name is UploadFileName {
  return Object.hasOwn(CONTENT_TYPE_BY_FILE_NAME, name);
}

export function getUploadPath(uploadId: string, fileName: UploadFileName): string {
  return `${uploadId}/${fileName}`;
}

export function getUploadUrl(
  publicUrl: string,
  uploadId: string,
  fileName: UploadFileName = "large.webp",
): string {
  return `${publicUrl}/media/${getUploadPath(uploadId, fileName)}`;
}

export function toUpload(publicUrl: string, uploadId: string): Upload {
  return {
    url: getUploadUrl(publicUrl, uploadId),
    thumbUrl: getUploadUrl(publicUrl, uploadId, "thumb.webp"),
  };
}

/** Ignores the origin, so that a URL queued on a phone survives a change of `PUBLIC_URL`. */
export function parseUploadId(url: string): string | undefined {
  const [, uploadId, fileName = ""] = /\/media\/([^/]+)\/([^/]+)$/.exec(url) ?? [];
  return isUploadFileName(fileName) ? idSchema.safeParse(uploadId).data : undefined;
}
