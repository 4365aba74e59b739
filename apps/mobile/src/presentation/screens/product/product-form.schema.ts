import { productPatchSchema, type Language, type VenueLocale } from "@cloche/domain";
import type { FieldErrors } from "react-hook-form";
import { z } from "zod";
import { convertFormValues } from "./product-form.patch";
import type { ProductFormValues } from "./product-form.values";

/** Checks the required fields, and everything else with the schema that the server uses. */
export function createProductFormSchema(
  { currency, defaultLang }: VenueLocale,
  categoryIds: string[],
): z.ZodType<ProductFormValues, ProductFormValues> {
  const namesSchema = z.object({
    [defaultLang]: z.string("Enter a name").trim().min(1, "Enter a name"),
  });
  const requiredFieldsSchema = z.object({
    categoryId: z.enum(categoryIds, "Choose a category"),
    names: namesSchema,
    variants: z.array(z.object({ names: namesSchema })),
  });

  return z.custom<ProductFormValues>().superRefine((values, context) => {
    const fields = convertFormValues(values, currency);
    const issues = [requiredFieldsSchema, productPatchSchema].flatMap(
      (schema) => schema.safeParse(fields).error?.issues ?? [],
    );
    for (const { path, message } of issues) context.addIssue({ code: "custom", path, message });
  });
}

export function hasTextError(errors: FieldErrors<ProductFormValues>, language: Language): boolean {
  const { names, descriptions, portionTranslations, variants } = errors;
  const variantNames = variants?.map?.((variant) => variant?.names) ?? [];
  return [names, descriptions, portionTranslations, ...variantNames].some(
    (textErrors) => textErrors?.[language],
  );
}
