import { constants, getPriority, setPriority } from "node:os";
import { loadVariables, readConfig, runEntryPoint, workerConfigSchema } from "./config";
import { createSmtpMailer } from "./infrastructure/mailer";
import { createReconstructionGenerator } from "./infrastructure/reconstruction-generator";
import { createProductionServices } from "./production-services";
import { runWorker } from "./run-worker";

// A 3D job uses every core, so web processes on the same machine must take precedence. A higher
// value is a lower priority, and the reconstruction process inherits it.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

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
