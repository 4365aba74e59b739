import type { ConfigContext, ExpoConfig } from "expo/config";

/** Adds the build's settings to app.json. src/index.ts reads them. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const environment: Partial<Record<string, string>> = process.env;
  const { API_URL: apiUrl, BUGSNAG_API_KEY: apiKey, RELEASE_STAGE = "production" } = environment;
  if (!apiUrl) throw new Error("Set API_URL to the server's public address.");
  return { ...config, extra: { apiUrl, releaseStage: RELEASE_STAGE, bugsnag: { apiKey } } };
}
