import { ApiError, type Translations } from "@cloche/domain";

export function createFieldError(path: string, message: string): ApiError {
  return new ApiError("validation_failed", `Invalid body: ${path}: ${message}`, {
    issues: [{ path, message }],
  });
}

/** Returns a field that a patch may omit, except when it creates the record. */
export function requireField<Patch, Field extends keyof Patch & string>(
  patch: Patch,
  field: Field,
): NonNullable<Patch[Field]> {
  const value = patch[field];
  if (value === undefined || value === null) {
    throw createFieldError(field, "Required, because this ID does not exist yet");
  }
  return value;
}

export function assertHasName(names: Translations): void {
  if (Object.keys(names).length === 0) throw createFieldError("names", "Enter a name");
}
