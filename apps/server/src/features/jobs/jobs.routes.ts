import { jobApi } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { registerEndpoint } from "../../http/register-endpoint";
import { registerVenueWrite } from "../../http/register-venue-write";
import type { Services } from "../../services";
import { readVenue } from "../venues/venue-scope";
import { createJob, getJob } from "./jobs.service";

export function registerJobRoutes(app: FastifyInstance, services: Services): void {
  registerVenueWrite(app, services, jobApi.createJob, (write, { body }) => createJob(write, body));
  registerEndpoint(app, jobApi.getJob, ({ venueId, params }) =>
    readVenue(services, venueId, (scope) => getJob(scope, params.id)),
  );
}
