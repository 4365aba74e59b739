import type { QueueItem } from "@/application/outbox/mutation.types";
import type { LocalPhoto, PhotoFormat } from "@/domain/device/photo-service.interface";

export type DesignImageField = "logoUrl" | "coverUrl" | "darkBgUrl";

/** The record that receives the photo when its upload finishes. */
export type UploadTarget =
  | { type: "product"; id: string }
  | { type: "campaign"; id: string }
  | { type: "design"; id: string; field: DesignImageField };

/** What a form does to a record's single image: `null` removes it, and `undefined` keeps it. */
export type ImageChange = LocalPhoto | null | undefined;

/** A photo in `FileStorage`. Show it with `fileStorage.getUri(fileName)`. */
export interface StoredPhoto {
  fileName: string;
  format: PhotoFormat;
}

/** For a product, `id` becomes the ID of the media record. */
export interface QueuedUpload extends QueueItem, StoredPhoto {
  target: UploadTarget;
  /** Designs that copied the target design while this was queued. They receive the photo too. */
  copyTargetIds?: string[];
}
