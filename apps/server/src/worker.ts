import { loadVariables, readConfig, runEntryPoint, workerConfigSchema } from "./config";
import { createSmtpMailer } from "./infrastructure/mailer";
import { createReconstructionGenerator } from "./infrastructure/reconstruction-generator";
import { createProductionServices } from "./production-services";
import { runWorker } from "./run-worker";

await runEntryPoint(async () => {
  const variables = loadVariables();
  const config = readConfig(workerConfigSchema, variables);
  const services = {
    ...(await createProductionServices(config, variables)),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    modelGenerator: await createReconstructionGenerator(config.SEGMENTATION_MODEL_PATH),
  };
  await runWorker(services, config);
});
