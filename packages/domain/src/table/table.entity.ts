import { z } from "zod";
import { LIMITS } from "../common/limits";
import { createRequiredTextSchema, idSchema } from "../common/scalar.schema";

export const TABLE_CODE_LENGTH = 10;

export const tableSchema = z.object({
  id: idSchema,
  venueId: idSchema,
  /** `null` opens the venue's page. */
  menuId: idSchema.nullable(),
  label: createRequiredTextSchema(LIMITS.tableLabelLength, "Enter a name or number"),
  /** Random, chosen by the server, and never changed. */
  code: z.string().length(TABLE_CODE_LENGTH),
  /** What the table's QR code encodes. */
  url: z.string(),
});

export const tablePatchSchema = tableSchema.pick({ menuId: true, label: true }).partial();

export type Table = z.infer<typeof tableSchema>;
export type TablePatch = z.infer<typeof tablePatchSchema>;
