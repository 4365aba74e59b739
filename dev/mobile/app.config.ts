import type { ExpoConfig } from "expo/config";
import appJson from "../../apps/mobile/app.json";

const DEFAULT_SERVER_PORT = "3000";

/** The app's own configuration, with its asset paths made relative to this directory. */
const config = JSON.parse(
  JSON.stringify(appJson.expo).replaceAll("./assets/", "../../apps/mobile/assets/"),
) as ExpoConfig;

const environment: Partial<Record<string, string>> = process.env;

export default { ...config, extra: { serverPort: environment.SERVER_PORT ?? DEFAULT_SERVER_PORT } };
