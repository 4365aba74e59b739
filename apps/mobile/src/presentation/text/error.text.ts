import { LIMITS, type ErrorCode } from "@cloche/domain";
import { isRequestFailure, NETWORK_ERROR_CODE } from "@/domain/api/request.error";
import { STORE_ERROR_CODE } from "@/domain/billing/store.error";
import { StorageError } from "@/domain/device/storage.error";

const DEFAULT_MESSAGE = "Something went wrong. Try again.";
const STORAGE_MESSAGE = "This couldn't be saved on your phone. Free up some space and try again.";

const MESSAGES_BY_CODE: Record<string, string> = {
  [NETWORK_ERROR_CODE]: "This needs a connection. Check your signal and try again.",
  [STORE_ERROR_CODE]: "The store isn't available right now. Try again later.",
  bad_request: "Cloche couldn't accept this. Update the app and try again.",
  unauthenticated: "You were signed out. Sign in again to continue.",
  invalid_credentials: "The e-mail address or password is wrong.",
  invalid_link: "This link has expired or was already used. Go back and ask for a new one.",
  invalid_code: "This code is wrong or no longer valid. Check it, or send a new one.",
  already_member: "This address is already invited or on your team.",
  last_owner: "A venue needs an owner. Make another member an owner first, or delete the venue.",
  premium_required: "This needs Premium.",
  no_generations_left: "No 3D models are left in this period. Add credits to make more.",
  forbidden: "Your role doesn't allow this. Ask the venue's owner.",
  not_a_member: "You are no longer on this venue's team.",
  not_found: "This no longer exists.",
  conflict: "Someone else changed this first. Refresh and try again.",
  limit_exceeded: "The limit for these is reached. Delete some to add more.",
  media_limit_exceeded: `An item holds ${LIMITS.mediaPerProduct} photos or models at most. Delete one first.`,
  already_answered: "This request was already answered or cancelled.",
  deleted: "Someone deleted this in the meantime.",
  payload_too_large: "This is too large to send. Choose a smaller one.",
  unsupported_media_type: "This kind of file can't be used. Choose another one.",
  validation_failed: "Some of the values aren't allowed. Check them and try again.",
  gluten_conflict: "A dish that contains gluten can't be gluten-free.",
  unknown_upload: "This photo is no longer available. Add it again.",
  photo_too_small: "This photo is too small. Take it again.",
  photo_blurry: "This photo is blurry. Take it again.",
  invalid_receipt:
    "The store didn't confirm this purchase. If you were charged, tap Restore purchases.",
  rate_limited: "Too many attempts. Wait a few minutes and try again.",
  internal_error: "Something went wrong on our side. Try again.",
  service_unavailable: "Cloche is unavailable for a moment. Try again soon.",
} satisfies Partial<
  Record<ErrorCode | typeof NETWORK_ERROR_CODE | typeof STORE_ERROR_CODE, string>
>;

/** Returns the user's words for `error`. An error's own `message` is technical and never shown. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof StorageError) return STORAGE_MESSAGE;
  return (isRequestFailure(error) ? MESSAGES_BY_CODE[error.code] : undefined) ?? DEFAULT_MESSAGE;
}
