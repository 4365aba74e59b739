import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";
import { Environment } from "@apple/app-store-server-library";
import { auth } from "@googleapis/androidpublisher";
import { z } from "zod";
import { readConfig } from "../../config";
import type { StoreVerifiers } from "../../features/billing/store-verifier";
import { AppleVerifier } from "./apple-verifier";
import { GoogleVerifier } from "./google-verifier";

type Variables = Record<string, string | undefined>;

/** App Review buys in the sandbox with the released build, so production must accept both. */
const APPLE_ENVIRONMENTS = [
  { name: Environment.PRODUCTION, apiUrl: "https://api.storekit.apple.com" } as const,
  { name: Environment.SANDBOX, apiUrl: "https://api.storekit-sandbox.apple.com" } as const,
];
const GOOGLE_API_URL = "https://androidpublisher.googleapis.com/";
const GOOGLE_SCOPE = "https://www.googleapis.com/auth/androidpublisher";

/** A path, whose file `parseFile` turns into the setting's value. */
function createFileSchema<Value>(
  description: string,
  parseFile: (bytes: Buffer) => Value,
): z.ZodType<Value> {
  return z.string().transform((path, context) => {
    try {
      return parseFile(readFileSync(path));
    } catch {
      context.addIssue(`must be the path of ${description}`);
      return z.NEVER;
    }
  });
}

const appleConfigSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_PATH: createFileSchema("a .p8 key", (bytes) =>
    createPrivateKey(bytes).export({ type: "pkcs8", format: "pem" }).toString(),
  ),
  APP_STORE_ROOT_CERTIFICATE_PATH: createFileSchema(
    "a certificate",
    (bytes) => new X509Certificate(bytes).raw,
  ),
});

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

const googleConfigSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_KEY_PATH: createFileSchema("a service account's JSON key", (bytes) =>
    serviceAccountSchema.parse(JSON.parse(bytes.toString())),
  ),
  GOOGLE_PLAY_NOTIFICATION_SECRET: z.string().min(32, "must have at least 32 characters"),
});

function createAppleVerifier(variables: Variables): AppleVerifier {
  const config = readConfig(appleConfigSchema, variables);
  return new AppleVerifier({
    bundleId: config.APP_STORE_BUNDLE_ID,
    appId: config.APP_STORE_APP_ID,
    issuerId: config.APP_STORE_ISSUER_ID,
    keyId: config.APP_STORE_KEY_ID,
    privateKey: config.APP_STORE_KEY_PATH,
    rootCertificate: config.APP_STORE_ROOT_CERTIFICATE_PATH,
    environments: APPLE_ENVIRONMENTS,
  });
}

function createGoogleVerifier(variables: Variables): GoogleVerifier {
  const config = readConfig(googleConfigSchema, variables);
  const { client_email: email, private_key: key } = config.GOOGLE_PLAY_KEY_PATH;
  return new GoogleVerifier({
    packageName: config.GOOGLE_PLAY_PACKAGE_NAME,
    apiUrl: GOOGLE_API_URL,
    // An explicit key keeps the library from searching a metadata server for credentials.
    authClient: new auth.JWT({ email, key, scopes: GOOGLE_SCOPE }),
    notificationSecret: config.GOOGLE_PLAY_NOTIFICATION_SECRET,
  });
}

/** A store with none of its variables is off. With some of them, it needs all. */
export function createStoreVerifiers(variables: Variables): StoreVerifiers {
  const isConfigured = ({ shape }: z.ZodObject): boolean =>
    Object.keys(shape).some((name) => variables[name]);
  return {
    apple: isConfigured(appleConfigSchema) ? createAppleVerifier(variables) : undefined,
    google: isConfigured(googleConfigSchema) ? createGoogleVerifier(variables) : undefined,
  };
}
