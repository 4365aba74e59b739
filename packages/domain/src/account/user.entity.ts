import { z } from "zod";
import { idSchema } from "../common/scalar.schema";

export const userSchema = z.object({ id: idSchema, email: z.string(), displayName: z.string() });

export type User = z.infer<typeof userSchema>;
