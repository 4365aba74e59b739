export type { DesignImageField, ImageChange, QueuedUpload, UploadTarget } from "./upload.types";
export * from "./uploads.selectors";
export { discardUpload, enqueuePhoto, retryUpload } from "./uploads.thunks";
