import { SHARPNESS_SAMPLE_SIZE_PX } from "@cloche/domain";
import type { PhotoService } from "@/domain/device/photo-service.interface";
import { devicePhotoService } from "@/infrastructure/device/photo.service";

/** Expo's picker and image conversion run in a browser; its file system does not. */
export const browserPhotoService: PhotoService = {
  ...devicePhotoService,
  readCachedImage: (url) => Promise.resolve(url),
  // Noise passes the blur check.
  readSharpnessSample: () =>
    Promise.resolve(
      Uint8Array.from({ length: SHARPNESS_SAMPLE_SIZE_PX ** 2 * 4 }, () => Math.random() * 256),
    ),
};
