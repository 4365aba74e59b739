import { z } from "zod";
import { LIMITS } from "../common/limits";
import { idSchema } from "../common/scalar.schema";

export const orderSchema = z.object({ ids: z.array(idSchema).max(LIMITS.productsPerMenu) });
