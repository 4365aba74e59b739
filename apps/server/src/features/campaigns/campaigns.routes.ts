import { campaignApi } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { registerVenueWrite } from "../../http/register-venue-write";
import type { Services } from "../../services";
import { deleteCampaign, saveCampaign } from "./campaigns.service";

export function registerCampaignRoutes(app: FastifyInstance, services: Services): void {
  registerVenueWrite(app, services, campaignApi.putCampaign, (write, { params, body }) =>
    saveCampaign(write, params.id, body),
  );
  registerVenueWrite(app, services, campaignApi.deleteCampaign, (write, { params }) =>
    deleteCampaign(write, params.id),
  );
}
