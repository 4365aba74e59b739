import { File, UploadType } from "expo-file-system";
import { RequestError } from "@/domain/api/request.error";
import type { Uploader } from "@/domain/device/uploader.interface";

export const deviceUploader: Uploader = {
  async uploadFile({ url, headers, fileUri, mimeType, onProgress }) {
    const file = new File(fileUri);
    if (!file.exists) {
      // Any other rejection means "no connection", which a queue retries without end.
      const message = `fileUri ${fileUri} does not exist`;
      throw new RequestError({ code: "unknown_upload", status: 422, message });
    }
    return file.upload(url, {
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
    });
  },
};
