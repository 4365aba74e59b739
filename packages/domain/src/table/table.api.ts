import { z } from "zod";
import { defineEndpoint } from "../api/endpoint";
import { LIMITS } from "../common/limits";
import { idParamsSchema } from "../common/scalar.schema";
import { tablePatchSchema, tableSchema } from "./table.entity";

const tableListSchema = z.object({ tables: z.array(tableSchema) });

export const tableApi = {
  listTables: defineEndpoint({
    method: "GET",
    path: "/tables",
    summary: "List the venue's tables",
    access: "tables:manage",
    response: tableListSchema,
  }),
  putTable: defineEndpoint({
    method: "PUT",
    path: "/tables/:id",
    summary: "Create a table from { label }, or update the fields sent",
    access: "tables:manage",
    params: idParamsSchema,
    body: tablePatchSchema,
    response: tableSchema,
  }),
  createTables: defineEndpoint({
    method: "POST",
    path: "/tables/bulk",
    summary: "Create many tables that open one menu",
    access: "tables:manage",
    body: z.object({
      menuId: tableSchema.shape.menuId,
      tables: z
        .array(tableSchema.pick({ id: true, label: true }))
        .min(1)
        .max(LIMITS.tablesPerVenue),
    }),
    response: tableListSchema,
  }),
  deleteTable: defineEndpoint({
    method: "DELETE",
    path: "/tables/:id",
    summary: "Delete a table; its printed code then opens the venue's page",
    access: "tables:manage",
    params: idParamsSchema,
  }),
};
