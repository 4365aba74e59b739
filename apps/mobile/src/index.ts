import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { z } from "zod";
import { createApp } from "@/createApp";
import { StoreBilling } from "@/infrastructure/billing/store-billing.service";
import { startCrashReporter } from "@/infrastructure/crash-reports/bugsnag.service";
import { createDeviceServices } from "@/infrastructure/device-services";

/** The `extra` field of app.config.ts. */
const settingsSchema = z.object({
  apiUrl: z.string(),
  releaseStage: z.string(),
  bugsnag: z.object({ apiKey: z.string().optional() }),
});

const settings = settingsSchema.parse(Constants.expoConfig?.extra);
// This configures NetInfo, which removes its listeners, so it precedes Bugsnag, which adds some.
const deviceServices = createDeviceServices(settings.apiUrl);
const crashReporter = startCrashReporter(settings.bugsnag.apiKey, settings.releaseStage);
const { App } = createApp({ ...deviceServices, billing: new StoreBilling(), crashReporter });

registerRootComponent(App);
