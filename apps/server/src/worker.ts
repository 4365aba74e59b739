import { readConfig, runEntryPoint, workerConfigSchema } from "./config";
import { createWorker } from "./create-worker";
import { createSmtpMailer } from "./infrastructure/mailer";
import { createReconstructionGenerator } from "./infrastructure/reconstruction-generator";
import { closeOnSignal } from "./infrastructure/shutdown";
import { createStoreVerifiers } from "./infrastructure/stores/store-verifiers";
import { migrateDatabase } from "./migrate-database";
import { closeServices, createServices } from "./services";

await runEntryPoint(async () => {
  const config = readConfig(workerConfigSchema, process.env);
  const storeVerifiers = createStoreVerifiers(process.env);
  await migrateDatabase(config.DATABASE_URL);
  const services = { ...createServices(config), storeVerifiers };
  const worker = createWorker({
    ...services,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    modelGenerator: await createReconstructionGenerator(config.SEGMENTATION_MODEL_PATH),
  });
  await worker.start();
  services.logger.info("Worker started");
  closeOnSignal(services.logger, async () => {
    await worker.stop();
    await closeServices(services);
  });
});
