import { defineEndpoint } from "../api/endpoint";
import { venueCreationSchema, venuePatchSchema, venueSchema } from "./venue.entity";

export const venueApi = {
  createVenue: defineEndpoint({
    method: "POST",
    path: "/venues",
    summary: "Create a venue on the free plan, under a client UUID, with the caller as its owner",
    access: "user",
    body: venueCreationSchema,
    response: venueSchema,
  }),
  updateVenue: defineEndpoint({
    method: "PUT",
    path: "/venue",
    summary: "Update the settings sent",
    access: "venue:write",
    body: venuePatchSchema,
    response: venueSchema,
  }),
  deleteVenue: defineEndpoint({
    method: "DELETE",
    path: "/venue",
    summary: "Delete the venue with all of its records and files",
    access: "venue:delete",
  }),
};
