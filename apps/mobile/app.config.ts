import type { ConfigContext, ExpoConfig } from "expo/config";

/** `VERIFICATION.linkPath` in the domain package, which Expo's config loader cannot import. */
const VERIFICATION_LINK_PATH = "/auth/link";

/** Lets mailed links open the app. The server at `host` confirms this under /.well-known/. */
function addAppLinks(config: Partial<ExpoConfig>, host: string): Partial<ExpoConfig> {
  const intentFilter = {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: [{ scheme: "https", host, path: VERIFICATION_LINK_PATH }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`, `webcredentials:${host}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
}

/** Adds the build's settings to app.json. src/index.ts reads them. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const environment: Partial<Record<string, string>> = process.env;
  const { API_URL: apiUrl, BUGSNAG_API_KEY: apiKey, RELEASE_STAGE = "production" } = environment;
  if (!apiUrl) throw new Error("Set API_URL to the server's public address.");
  return {
    ...addAppLinks(config, new URL(apiUrl).hostname),
    extra: { apiUrl, releaseStage: RELEASE_STAGE, bugsnag: { apiKey } },
  };
}
