import { z } from "zod";
import { defineEndpoint } from "../api/endpoint";
import { reportQuerySchema, reportSchema } from "./analytics.entity";
import { eventsBodySchema } from "./event.entity";

export const analyticsApi = {
  sendEvents: defineEndpoint({
    method: "POST",
    path: "/events",
    summary: "Count a batch of a guest page's events",
    access: "public",
    body: eventsBodySchema,
    response: z.object({ acceptedCount: z.int() }),
  }),
  getReport: defineEndpoint({
    method: "GET",
    path: "/analytics",
    summary: "Get the report of a range of dates on the venue's clock",
    access: "analytics:read",
    query: reportQuerySchema,
    response: reportSchema,
  }),
};
