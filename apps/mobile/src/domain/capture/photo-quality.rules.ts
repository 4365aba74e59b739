import {
  measureSharpness,
  MIN_CAPTURE_SHORT_SIDE_PX,
  MIN_SHARPNESS,
  SHARPNESS_SAMPLE_SIZE_PX,
} from "@cloche/domain";
import type { LocalPhoto, PhotoService } from "@/domain/device/photo-service.interface";

/** The server refuses a job for the same reasons, with these error codes. */
export type PhotoDefect = "photo_too_small" | "photo_blurry";

export async function findPhotoDefect(
  photo: LocalPhoto,
  photos: PhotoService,
): Promise<PhotoDefect | null> {
  if (Math.min(photo.width, photo.height) < MIN_CAPTURE_SHORT_SIDE_PX) return "photo_too_small";
  const sample = await photos.readSharpnessSample(photo);
  return measureSharpness(sample, SHARPNESS_SAMPLE_SIZE_PX) < MIN_SHARPNESS ? "photo_blurry" : null;
}

/** Whether a job that was refused with `errorCode` needs new photos. */
export function requiresNewPhotos(errorCode: string): boolean {
  return ["photo_too_small", "photo_blurry", "unknown_upload"].includes(errorCode);
}
