import { ApiError } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import type { z } from "zod";

const MAX_REPORTED_ISSUE_COUNT = 20;
const MAX_ISSUE_TEXT_LENGTH = 300;

export function createValidationError(
  error: z.ZodError,
  requestPart = "request",
  parentPath: PropertyKey[] = [],
): ApiError {
  const issues = error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map((issue) => ({
    path: [...parentPath, ...issue.path].join(".").slice(0, MAX_ISSUE_TEXT_LENGTH),
    message: issue.message.slice(0, MAX_ISSUE_TEXT_LENGTH),
  }));
  const summary = issues.map(({ path, message }) => (path ? `${path}: ${message}` : message));
  return new ApiError("validation_failed", `Invalid ${requestPart}: ${summary.join("; ")}`, {
    issues,
  });
}

/** Requests are parsed by their zod schemas. So are responses, which drops undeclared fields. */
export function registerSchemaCompilers(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (data) => {
    const result = schema.safeParse(data ?? {});
    return result.success
      ? { value: result.data }
      : { error: createValidationError(result.error, httpPart) };
  });
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (data) =>
        JSON.stringify(schema.parse(data)),
  );
}
