import { createTextSchema, LIMITS } from "@cloche/domain";
import type { z } from "zod";
import type { TextKind } from "@/application/translations";

const nameSchema = createTextSchema(LIMITS.nameLength);

export const TEXT_KINDS: Record<TextKind, { label: string; schema: z.ZodString }> = {
  menuName: { label: "Menu name", schema: nameSchema },
  campaignTitle: { label: "Banner", schema: nameSchema },
  categoryName: { label: "Category", schema: nameSchema },
  productName: { label: "Item", schema: nameSchema },
  description: { label: "Description", schema: createTextSchema(LIMITS.descriptionLength) },
  portion: { label: "Portion", schema: createTextSchema(LIMITS.portionLength) },
  variantName: { label: "Size", schema: nameSchema },
};

export function findTextError(kind: TextKind, value: string): string | undefined {
  return TEXT_KINDS[kind].schema.safeParse(value).error?.issues[0]?.message;
}
