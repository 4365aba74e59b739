import { ApiError, type ErrorCode } from "@cloche/domain";
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { getSqlState, isDatabaseUnavailable } from "../infrastructure/database";
import { RateLimitError } from "../infrastructure/rate-limiter";
import { ServiceUnavailableError } from "../infrastructure/service-unavailable.error";

const UNIQUE_VIOLATION = "23505";
const DATA_EXCEPTION_CLASS = "22";

const ERROR_CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  404: "not_found",
  413: "payload_too_large",
  415: "unsupported_media_type",
};

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof RateLimitError) {
    return new ApiError("rate_limited", error.message, {
      retryAfterSeconds: error.retryAfterSeconds,
    });
  }
  if (error instanceof ServiceUnavailableError) {
    return new ApiError("service_unavailable", error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError("service_unavailable", "The database is unavailable");
  }

  const sqlState = getSqlState(error);
  if (sqlState === UNIQUE_VIOLATION) {
    return new ApiError("conflict", "An ID or unique value in the request is already in use");
  }
  if (sqlState?.startsWith(DATA_EXCEPTION_CLASS)) {
    return new ApiError("validation_failed", `A value cannot be stored (SQLSTATE ${sqlState})`);
  }

  const { statusCode = 500, message } = error as FastifyError;
  return statusCode >= 400 && statusCode < 500
    ? new ApiError(ERROR_CODE_BY_STATUS[statusCode] ?? "bad_request", message)
    : new ApiError("internal_error", "The request failed unexpectedly; see the server log");
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, details } = toApiError(error);
  if (status >= 500) request.log.error({ err: error, req: request }, "Request failed");
  if (error instanceof RateLimitError) reply.header("retry-after", error.retryAfterSeconds);
  reply.removeHeader("etag").header("cache-control", "no-store");
  reply.status(status).type("application/json").send({ code, message, details });
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => {
    sendError(
      new ApiError("not_found", `No ${request.method} route has this path`),
      request,
      reply,
    );
  });
}
