import { defineEndpoint } from "../api/endpoint";
import { venuePatchSchema, venueSchema } from "./venue.entity";

export const venueApi = {
  updateVenue: defineEndpoint({
    method: "PUT",
    path: "/venue",
    summary: "Update the settings sent",
    access: "venue:write",
    body: venuePatchSchema,
    response: venueSchema,
  }),
};
