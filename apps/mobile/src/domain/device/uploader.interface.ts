export interface FileUploadRequest {
  url: string;
  headers: Record<string, string>;
  fileUri: string;
  mimeType: string;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

export interface FileUploadResponse {
  status: number;
  body: string;
}

export interface Uploader {
  /** POSTs the multipart field `file`. Resolves for any HTTP status; rejects without a response. */
  uploadFile(request: FileUploadRequest): Promise<FileUploadResponse>;
}
