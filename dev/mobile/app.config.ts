import type { ExpoConfig } from "expo/config";
import appJson from "../../apps/mobile/app.json";

const DEFAULT_SERVER_PORT = "3000";

/** The app's own configuration, with its asset paths made relative to this directory. */
const config = JSON.parse(
  JSON.stringify(appJson.expo).replaceAll("./assets/", "../../apps/mobile/assets/"),
) as ExpoConfig;

const environment: Partial<Record<string, string>> = process.env;

/** With identifiers of its own, a development build never shares the store app's token or outbox. */
export default {
  ...config,
  name: `${config.name} Dev`,
  ios: { ...config.ios, bundleIdentifier: `${appJson.expo.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${appJson.expo.android.package}.dev` },
  extra: { serverPort: environment.SERVER_PORT ?? DEFAULT_SERVER_PORT },
} satisfies ExpoConfig;
