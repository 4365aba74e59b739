import type { ErrorBody } from "@cloche/domain";

/** The `code` of a request that received no response from the server. */
export const NETWORK_ERROR_CODE = "network_unavailable";

/** The serialisable form of a `RequestError`, as Redux state and RTK Query hold it. */
export interface RequestFailure extends ErrorBody {
  /** The HTTP status, or 0 without a response. */
  status: number;
}

export class RequestError extends Error implements RequestFailure {
  override readonly name = "RequestError";
  readonly code: string;
  readonly status: number;
  readonly details: ErrorBody["details"];

  constructor({ code, status, message, details }: RequestFailure) {
    super(message);
    this.code = code;
    this.status = status;
    this.details = details;
  }

  toFailure(): RequestFailure {
    return { code: this.code, status: this.status, message: this.message, details: this.details };
  }
}

export function createNetworkError(message: string): RequestError {
  return new RequestError({ code: NETWORK_ERROR_CODE, status: 0, message });
}

/** Accepts a `RequestError` and its serialisable form. */
export function isRequestFailure(error: unknown): error is RequestFailure {
  return typeof error === "object" && error !== null && "code" in error && "status" in error;
}
