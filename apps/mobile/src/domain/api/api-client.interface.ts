import type { Endpoint, EndpointInput, EndpointResponse } from "@cloche/domain";
import type { FileUploadRequest } from "@/domain/device/uploader.interface";

export interface RequestOptions {
  /** Sent as `X-Venue-Id` to endpoints that need a permission. */
  venueId?: string;
  /** Replaces the stored session token. */
  token?: string;
  idempotencyKey?: string;
  /** Sent as `If-None-Match`. A match rejects with status 304. */
  etag?: string;
  timeoutMs?: number;
  /** Sent as the multipart field `file`, in place of a JSON body. */
  file?: Pick<FileUploadRequest, "fileUri" | "mimeType" | "onProgress">;
}

export interface ApiResponse<Data> {
  data: Data;
  etag: string | undefined;
  /** The venue's revision directly after this request's write. */
  venueRevision: number | undefined;
}

export interface ApiClient {
  /** The server's address, without a trailing slash. */
  readonly baseUrl: string;
  /** @throws RequestError */
  sendRequest<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options?: RequestOptions,
  ): Promise<ApiResponse<EndpointResponse<E>>>;
}
