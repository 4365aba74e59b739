import type { FastifyInstance } from "fastify";
import { registerAccountRoutes } from "./features/accounts/accounts.routes";
import { registerDeletionPageRoutes } from "./features/accounts/deletion-page.routes";
import { registerAppLinkRoutes } from "./features/app-links/app-links.routes";
import { registerEventJobs } from "./features/analytics/events.jobs";
import { eventCleanupQueue } from "./features/analytics/events.queue";
import { registerReportRoutes } from "./features/analytics/report.routes";
import { registerAuthRoutes } from "./features/auth/auth.routes";
import { registerVerificationJobs } from "./features/auth/verification.jobs";
import { verificationQueue } from "./features/auth/verification.queue";
import { registerBillingJobs } from "./features/billing/billing.jobs";
import { BILLING_QUEUES } from "./features/billing/billing.queue";
import { registerBillingRoutes } from "./features/billing/billing.routes";
import { registerCampaignRoutes } from "./features/campaigns/campaigns.routes";
import { registerCategoryRoutes } from "./features/categories/categories.routes";
import { registerDesignRoutes } from "./features/designs/designs.routes";
import { registerGuestAssetRoutes } from "./features/guest/guest-assets.routes";
import { registerPublishedVenueRoutes } from "./features/guest/published-venue.routes";
import { registerHealthRoutes } from "./features/health/health.routes";
import { registerImportRoutes } from "./features/import/import.routes";
import { registerPhotoCopyJobs } from "./features/import/photo-copy.jobs";
import { photoCopyQueue } from "./features/import/photo-copy.queue";
import { registerModelJobs } from "./features/jobs/model.jobs";
import { failedModelQueue, modelQueue } from "./features/jobs/model.queue";
import { registerJobRoutes } from "./features/jobs/jobs.routes";
import { registerLegalRoutes } from "./features/legal/legal.routes";
import { registerMailJobs } from "./features/mail/mail.jobs";
import { mailQueue } from "./features/mail/mail.queue";
import { registerMaintenanceJobs } from "./features/maintenance/maintenance.jobs";
import { MAINTENANCE_QUEUES } from "./features/maintenance/maintenance.queue";
import { registerMediaRoutes } from "./features/media/media.routes";
import { registerMenuRoutes } from "./features/menus/menus.routes";
import { registerProductRoutes } from "./features/products/products.routes";
import { registerReservationJobs } from "./features/reservations/reservations.jobs";
import { reservationErasureQueue } from "./features/reservations/reservations.queue";
import { registerReservationRoutes } from "./features/reservations/reservations.routes";
import { registerStatusPageRoutes } from "./features/reservations/status-page.routes";
import { registerTableRoutes } from "./features/tables/tables.routes";
import { registerTeamRoutes } from "./features/team/team.routes";
import { registerFileDeletionJobs } from "./features/uploads/file-deletion.jobs";
import { fileDeletionQueue } from "./features/uploads/file-deletion.queue";
import { registerUploadFileRoutes } from "./features/uploads/upload-files.routes";
import { registerUploadRoutes } from "./features/uploads/uploads.routes";
import { registerVenueRoutes } from "./features/venues/venues.routes";
import type { QueueDefinition } from "./infrastructure/queue";
import type { QueueWorker } from "./infrastructure/queue-worker";
import type { Services, WorkerServices } from "./services";

type RegisterRoutes = (app: FastifyInstance, services: Services) => void | Promise<void>;
type RegisterJobs = (worker: QueueWorker, services: WorkerServices) => void;

/** Routes behind Helmet, compression and the multipart parser. */
export const API_ROUTES: RegisterRoutes[] = [
  registerHealthRoutes,
  registerAuthRoutes,
  registerAppLinkRoutes,
  registerAccountRoutes,
  registerDeletionPageRoutes,
  registerVenueRoutes,
  registerTeamRoutes,
  registerMenuRoutes,
  registerCategoryRoutes,
  registerProductRoutes,
  registerUploadRoutes,
  registerMediaRoutes,
  registerJobRoutes,
  registerDesignRoutes,
  registerCampaignRoutes,
  registerTableRoutes,
  registerReservationRoutes,
  registerReportRoutes,
  registerImportRoutes,
  registerBillingRoutes,
  registerLegalRoutes,
];

/** Routes that every guest requests. They skip that middleware, and set their own headers. */
export const GUEST_ROUTES: RegisterRoutes[] = [
  registerPublishedVenueRoutes,
  registerStatusPageRoutes,
  registerGuestAssetRoutes,
  registerUploadFileRoutes,
];

export const QUEUES: QueueDefinition[] = [
  ...BILLING_QUEUES,
  ...MAINTENANCE_QUEUES,
  mailQueue,
  verificationQueue,
  fileDeletionQueue,
  modelQueue,
  failedModelQueue,
  photoCopyQueue,
  reservationErasureQueue,
  eventCleanupQueue,
];

export const JOBS: RegisterJobs[] = [
  registerBillingJobs,
  registerMailJobs,
  registerMaintenanceJobs,
  registerVerificationJobs,
  registerFileDeletionJobs,
  registerModelJobs,
  registerPhotoCopyJobs,
  registerReservationJobs,
  registerEventJobs,
];
