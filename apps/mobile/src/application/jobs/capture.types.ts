import type { Capture, CapturePhoto } from "@cloche/domain";
import type { QueueItem } from "@/application/outbox/mutation.types";
import type { StoredPhoto } from "@/application/uploads/upload.types";
import type { LocalPhoto } from "@/domain/device/photo-service.interface";

/** One confirmed photo of a guided capture, with the tilt at which it was taken. */
export interface CaptureShot extends Omit<CapturePhoto, "focalLength35mm"> {
  photo: LocalPhoto;
}

/** A job that the server has not accepted yet. `id` is the job's ID in every attempt. */
export interface CaptureSubmission extends QueueItem {
  productId: string;
  replacesMediaId?: string;
  capture: Capture;
  /** Front, oblique and top. Empty when a failed job's uploads are sent again. */
  photos: StoredPhoto[];
  /** The URLs of the photos that have been uploaded so far. */
  photoUrls: string[];
}
