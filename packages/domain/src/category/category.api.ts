import { defineEndpoint } from "../api/endpoint";
import { idParamsSchema } from "../common/scalar.schema";
import { orderSchema } from "../order/order.schema";
import { categoryPatchSchema, categorySchema } from "./category.entity";

export const categoryApi = {
  putCategory: defineEndpoint({
    method: "PUT",
    path: "/categories/:id",
    summary: "Create a category from { menuId, names }, or update the fields sent",
    access: "menu:write",
    params: idParamsSchema,
    body: categoryPatchSchema,
    response: categorySchema,
  }),
  deleteCategory: defineEndpoint({
    method: "DELETE",
    path: "/categories/:id",
    summary: "Delete a category and its products",
    access: "menu:write",
    params: idParamsSchema,
  }),
  reorderCategories: defineEndpoint({
    method: "PUT",
    path: "/menus/:id/category-order",
    summary: "Reorder a menu's categories",
    access: "menu:write",
    params: idParamsSchema,
    body: orderSchema,
  }),
};
