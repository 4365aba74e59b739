import { defineEndpoint } from "../api/endpoint";
import { idParamsSchema } from "../common/scalar.schema";
import { campaignPatchSchema, campaignSchema } from "./campaign.entity";

export const campaignApi = {
  putCampaign: defineEndpoint({
    method: "PUT",
    path: "/campaigns/:id",
    summary: "Create a campaign from { menuId, title, endsAt }, or update the fields sent",
    access: "menu:write",
    params: idParamsSchema,
    body: campaignPatchSchema,
    response: campaignSchema,
  }),
  deleteCampaign: defineEndpoint({
    method: "DELETE",
    path: "/campaigns/:id",
    summary: "Delete a campaign",
    access: "menu:write",
    params: idParamsSchema,
  }),
};
