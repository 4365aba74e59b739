import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createApp } from "@/createApp";
import { createDeviceServices } from "@/infrastructure/device-services";
import { InteractiveFakeBilling } from "./fakes/interactive-fake-billing";

/** The development server runs on the machine that served this bundle. */
function findServerUrl(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error("expoConfig.hostUri is missing; start the app with `npm run dev`");
  const serverPort = String(Constants.expoConfig?.extra?.serverPort);
  return `http://${new URL(`http://${hostUri}`).hostname}:${serverPort}`;
}

const services = createDeviceServices(findServerUrl());
const { App } = createApp({
  ...services,
  billing: new InteractiveFakeBilling(services.api, services.preferenceStorage),
  crashReporter: { reportError: console.error },
});

registerRootComponent(App);
