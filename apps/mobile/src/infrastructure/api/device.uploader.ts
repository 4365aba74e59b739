import { File, UploadType } from "expo-file-system";
import type { Uploader } from "@/domain/device/uploader.interface";

export const deviceUploader: Uploader = {
  uploadFile: ({ url, headers, fileUri, mimeType, onProgress }) =>
    new File(fileUri).upload(url, {
      httpMethod: "POST",
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      mimeType,
      headers,
      // An iOS background session waits for a connection for days instead of failing.
      sessionType: "foreground",
      onProgress: ({ bytesSent, totalBytes }) => {
        if (totalBytes > 0) onProgress?.(bytesSent / totalBytes);
      },
    }),
};
