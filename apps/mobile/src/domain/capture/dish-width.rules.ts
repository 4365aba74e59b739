import { dishWidthCmSchema, normalizeDigits } from "@cloche/domain";
import { z } from "zod";

export const LENGTH_UNITS = ["cm", "in"] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

const CENTIMETRES_PER_UNIT: Record<LengthUnit, number> = { cm: 1, in: 2.54 };
const WIDTH_PATTERN = /^(\d+(?:[.,]\d*)?)\s*(?:(cm)|(in|inch|inches|"|”))?$/i;

/** A unit typed after the number overrides `unit`. Returns `NaN` for any other text. */
function parseWidthCm(text: string, unit: LengthUnit): number {
  const [, number, centimetres, inches] = WIDTH_PATTERN.exec(normalizeDigits(text).trim()) ?? [];
  const isInches = inches !== undefined || (unit === "in" && centimetres === undefined);
  return Number(number?.replace(",", ".")) * CENTIMETRES_PER_UNIT[isInches ? "in" : "cm"];
}

/** Returns `widthCm` in `unit`, to one decimal. */
export function formatWidth(widthCm: number, unit: LengthUnit): string {
  return String(Math.round((widthCm / CENTIMETRES_PER_UNIT[unit]) * 10) / 10);
}

/** An empty `width` means that the width is unknown. */
export const dishWidthFormSchema = z
  .object({ width: z.string(), unit: z.enum(LENGTH_UNITS) })
  .transform(({ width, unit }) => ({
    unit,
    width: width.trim() ? parseWidthCm(width, unit) : null,
  }))
  .pipe(z.object({ unit: z.enum(LENGTH_UNITS), width: dishWidthCmSchema.nullable() }))
  .transform(({ unit, width }) => ({ unit, widthCm: width }));

export type DishWidth = z.output<typeof dishWidthFormSchema>;
