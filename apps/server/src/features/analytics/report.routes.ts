import { analyticsApi } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { registerEndpoint } from "../../http/register-endpoint";
import type { Services } from "../../services";
import { readVenue } from "../venues/venue-scope";
import { readReport } from "./report.service";

export function registerReportRoutes(app: FastifyInstance, services: Services): void {
  registerEndpoint(app, analyticsApi.getReport, ({ venueId, query }) =>
    readVenue(services, venueId, (scope) => readReport(scope, query)),
  );
}
