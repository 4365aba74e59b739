import { z } from "zod";
import { defineEndpoint } from "../api/endpoint";
import { idParamsSchema, idSchema } from "../common/scalar.schema";
import { orderSchema } from "../order/order.schema";
import { menuNameSchema, menuPatchSchema, menuSchema, menuSnapshotSchema } from "./menu.entity";

export const menuApi = {
  listMenus: defineEndpoint({
    method: "GET",
    path: "/menus",
    summary: "List the venue's menus",
    access: "menu:read",
    response: z.object({ menus: z.array(menuSchema) }),
  }),
  getMenu: defineEndpoint({
    method: "GET",
    path: "/menus/:id",
    summary: "Get a menu with all of its records; supports If-None-Match",
    access: "menu:read",
    params: idParamsSchema,
    response: menuSnapshotSchema,
  }),
  putMenu: defineEndpoint({
    method: "PUT",
    path: "/menus/:id",
    summary: "Create a menu from { name }, or update the fields sent",
    access: "menu:write",
    params: idParamsSchema,
    body: menuPatchSchema,
    response: menuSchema,
  }),
  deleteMenu: defineEndpoint({
    method: "DELETE",
    path: "/menus/:id",
    summary: "Delete a menu; its tables open replacementMenuId, or else the venue's page",
    access: "menu:write",
    params: idParamsSchema,
    query: z.object({ replacementMenuId: idSchema.optional() }),
  }),
  duplicateMenu: defineEndpoint({
    method: "POST",
    path: "/menus/:id/duplicate",
    summary: "Copy a menu, unpublished, under a new ID",
    access: "menu:write",
    params: idParamsSchema,
    body: z.object({ id: idSchema, name: menuNameSchema }),
    response: menuSchema,
  }),
  reorderMenus: defineEndpoint({
    method: "PUT",
    path: "/venue/menu-order",
    summary: "Reorder the venue's menus",
    access: "menu:write",
    body: orderSchema,
  }),
};
