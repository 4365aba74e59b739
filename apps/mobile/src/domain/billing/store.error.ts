import { RequestError } from "@/domain/api/request.error";

/** The `code` of a request that the phone's store did not answer. */
export const STORE_ERROR_CODE = "store_unavailable";

export function createStoreError(message: string): RequestError {
  return new RequestError({ code: STORE_ERROR_CODE, status: 0, message });
}
