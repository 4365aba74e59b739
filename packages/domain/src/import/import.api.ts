import { z } from "zod";
import { defineEndpoint } from "../api/endpoint";
import { LIMITS } from "../common/limits";
import { createRequiredTextSchema, idParamsSchema } from "../common/scalar.schema";
import { importConfirmationSchema, importDraftSchema } from "./import.entity";

export const importApi = {
  readLink: defineEndpoint({
    method: "POST",
    path: "/import",
    summary: "Read the menu at a pasted link into a draft; writes nothing",
    access: "menu:write",
    body: z.object({
      url: createRequiredTextSchema(LIMITS.urlLength, "Paste the link to your menu"),
    }),
    response: importDraftSchema,
  }),
  readFile: defineEndpoint({
    method: "POST",
    path: "/import/file",
    summary: "Read the PDF or CSV in the multipart field file into a draft; writes nothing",
    access: "menu:write",
    response: importDraftSchema,
  }),
  confirmImport: defineEndpoint({
    method: "POST",
    path: "/import/confirm",
    summary: "Write a reviewed draft in one transaction; photos are copied afterwards",
    access: "menu:write",
    body: importConfirmationSchema,
  }),
  exportCsv: defineEndpoint({
    method: "GET",
    path: "/menus/:id/export",
    summary: "Export a menu with its translations as the text of a CSV file",
    access: "menu:write",
    params: idParamsSchema,
    response: z.object({ csv: z.string() }),
  }),
};
