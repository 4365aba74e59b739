export type { DesignImageField, QueuedUpload, UploadTarget } from "./upload.types";
export * from "./uploads.selectors";
export { discardUpload, enqueuePhoto, retryUpload } from "./uploads.thunks";
