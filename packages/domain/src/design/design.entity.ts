import { z } from "zod";
import { idSchema, uploadUrlSchema } from "../common/scalar.schema";

export const DESIGN_STYLES = [
  "bistro",
  "trattoria",
  "nordic",
  "deco",
  "diner",
  "street",
  "garden",
  "izakaya",
  "coastal",
] as const;
export const DESIGN_FONTS = [
  "playfair-display",
  "alegreya",
  "jost",
  "poiret-one",
  "roboto-slab",
  "oswald",
  "fraunces",
  "noto-serif-display",
  "comfortaa",
  "system",
] as const;
export const DESIGN_LAYOUTS = ["list", "grid", "cards"] as const;

const designSettingsSchema = z.object({
  style: z.enum(DESIGN_STYLES),
  /** Accent, background and text. The style supplies those that are left out. */
  palette: z
    .array(z.string().regex(/^#[0-9a-fA-F]{6}$/, "Enter a colour, like #7a2e1d"))
    .min(1)
    .max(3),
  font: z.enum(DESIGN_FONTS),
  layout: z.enum(DESIGN_LAYOUTS),
  logoUrl: uploadUrlSchema.nullable(),
  coverUrl: uploadUrlSchema.nullable(),
  darkBgUrl: uploadUrlSchema.nullable(),
});

/** Each menu has one design, whose `id` equals the menu's. */
export const designSchema = designSettingsSchema.extend({ id: idSchema });
export const designPatchSchema = designSettingsSchema.partial();

export type DesignSettings = z.infer<typeof designSettingsSchema>;
export type Design = z.infer<typeof designSchema>;
export type DesignPatch = z.infer<typeof designPatchSchema>;

export const DEFAULT_DESIGN: DesignSettings = {
  style: "bistro",
  palette: ["#7a2e1d"],
  font: "playfair-display",
  layout: "list",
  logoUrl: null,
  coverUrl: null,
  darkBgUrl: null,
};
