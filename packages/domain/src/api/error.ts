import { z } from "zod";

/** Every error code of the API with its HTTP status. The app maps codes to the user's words. */
const STATUS_BY_ERROR_CODE = {
  bad_request: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_link: 401,
  invalid_code: 401,
  premium_required: 402,
  no_generations_left: 402,
  forbidden: 403,
  not_a_member: 403,
  not_found: 404,
  conflict: 409,
  limit_exceeded: 409,
  media_limit_exceeded: 409,
  already_member: 409,
  last_owner: 409,
  already_answered: 409,
  reservations_disabled: 409,
  deleted: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  validation_failed: 422,
  gluten_conflict: 422,
  unknown_upload: 422,
  photo_too_small: 422,
  photo_blurry: 422,
  no_menu_found: 422,
  invalid_receipt: 422,
  time_in_past: 422,
  date_too_distant: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A refusal that the server sends as `{ code, message, details }`. `message` is technical. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: Record<string, unknown> | undefined;

  constructor(code: ErrorCode, message: string, details?: Record<string, unknown>) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.details = details;
  }
}
