import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { z } from "zod";
import { createValidationError } from "./schema-compilers";

const ITEMS_PER_SLICE = 100;

/**
 * Rejects at the first invalid item of any array in `value`, innermost first. One `safeParse` of a
 * large body would instead collect an issue for every bad value, which takes seconds and gigabytes.
 */
export async function assertItemsValid(
  schema: z.core.$ZodType | undefined,
  value: unknown,
  path: PropertyKey[] = [],
): Promise<void> {
  if (typeof value !== "object" || value === null) return;
  if (schema instanceof z.ZodDefault || schema instanceof z.ZodOptional) {
    await assertItemsValid(schema.unwrap(), value, path);
  } else if (schema instanceof z.ZodObject) {
    for (const [key, fieldSchema] of Object.entries<z.ZodType>(schema.shape)) {
      await assertItemsValid(fieldSchema, (value as Record<string, unknown>)[key], [...path, key]);
    }
  } else if (schema instanceof z.ZodArray && Array.isArray(value)) {
    for (const [index, item] of (value as unknown[]).entries()) {
      await assertItemsValid(schema.element, item, [...path, index]);
      const { error } = z.safeParse(schema.element, item);
      if (error) throw createValidationError(error, "body", [...path, index]);
      if (index % ITEMS_PER_SLICE === 0) await yieldToEventLoop();
    }
  }
}
