import { DrizzleQueryError } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import pg from "pg";
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from "pino";

export type { Logger };

interface SerializedError {
  type: string;
  message: string;
  code?: unknown;
  stack?: string;
  cause?: SerializedError;
}

/** An SMTP refusal quotes its recipient, and an HTTP client's error its URL with any token. */
function redactAddresses(text: string): string {
  return text.replace(/\S+/g, (word) => (/@|:\/\//.test(word) ? "[redacted]" : word));
}

/** Drizzle's messages list the query's parameters, and PostgreSQL's class 22 quotes the input. */
function getSafeMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  if (error instanceof pg.DatabaseError && error.code?.startsWith("22")) return "Data exception";
  return redactAddresses(error.message);
}

/** Copies listed properties only: libraries attach requests, rows and credentials to errors. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: "Non-error value thrown" };
  const message = getSafeMessage(error);
  return {
    type: error.constructor.name,
    message,
    code: "code" in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, () => message),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route pattern instead of the URL, whose path and query can hold tokens. */
function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
