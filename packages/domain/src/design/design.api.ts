import { defineEndpoint } from "../api/endpoint";
import { idParamsSchema } from "../common/scalar.schema";
import { designPatchSchema, designSchema } from "./design.entity";

export const designApi = {
  updateDesign: defineEndpoint({
    method: "PUT",
    path: "/designs/:id",
    summary: "Update the fields sent",
    access: "menu:write",
    params: idParamsSchema,
    body: designPatchSchema,
    response: designSchema,
  }),
  applyDesignToAllMenus: defineEndpoint({
    method: "POST",
    path: "/designs/:id/apply-to-all",
    summary: "Copy a design to every menu of the venue",
    access: "menu:write",
    params: idParamsSchema,
  }),
};
