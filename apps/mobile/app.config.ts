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

/** Release builds refuse plain HTTP on both platforms, and app links require HTTPS. */
function parseApiUrl(text = ""): URL {
  if (!text.startsWith("https://") || !URL.canParse(text)) {
    throw new Error("Set API_URL to the server's PUBLIC_URL, such as https://menu.example.com");
  }
  return new URL(text);
}

/** Adds the build's settings to app.json. src/index.ts reads them. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const environment: Partial<Record<string, string>> = process.env;
  const { origin, hostname } = parseApiUrl(environment.API_URL);
  return {
    ...addAppLinks(config, hostname),
    extra: {
      apiUrl: origin,
      releaseStage: environment.RELEASE_STAGE || "production",
      bugsnag: { apiKey: environment.BUGSNAG_API_KEY },
    },
  };
}
