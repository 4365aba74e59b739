import { existsSync } from "node:fs";
import { z } from "zod";
import { appLinksConfigSchema } from "./features/app-links/app-links.config";

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

export type Variables = Record<string, string | undefined>;

const portSchema = z.coerce.number().int().min(0).max(65_535);

const commaSeparatedList = z
  .string()
  .transform((text) => text.split(",").map((item) => item.trim()));

const originSchema = z
  .url({
    protocol: /^https?$/,
    abort: true,
    error: "must be a URL such as https://menu.example.com",
  })
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, "must have no path, query or credentials")
  .transform((url) => url.origin);

/** Without `requireTLS`, a connection that offers no STARTTLS gets the password as plain text. */
function protectsSmtpPassword(text: string): boolean {
  const { protocol, hostname, password, searchParams } = new URL(text);
  const requiresTls = protocol === "smtps:" || searchParams.get("requireTLS") === "true";
  return !password || requiresTls || LOOPBACK_HOSTNAMES.includes(hostname);
}

/** Settings of every process, development included. docs/configuration.md describes them. */
export const baseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PUBLIC_URL: originSchema,
  HOST: z.string().default("0.0.0.0"),
  PORT: portSchema.default(3000),
  TRUSTED_PROXIES: commaSeparatedList
    .pipe(
      z.array(
        z
          .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "must list IP addresses or ranges")
          .refine(
            (range) => !range.endsWith("/0"),
            "must not hold every address, because any client could then choose its own",
          ),
      ),
    )
    .default([]),
  STORAGE_DIRECTORY: z.string(),
  MENU_CACHE_MB: z.coerce.number().int().min(64).default(512),
  TERMS_URL: z.httpUrl().optional(),
  PRIVACY_URL: z.httpUrl().optional(),
  ...appLinksConfigSchema.shape,
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

/** `openStorage` reads the storage settings, because production has a choice of storage. */
export const serverConfigSchema = baseConfigSchema.omit({ STORAGE_DIRECTORY: true }).extend({
  PUBLIC_URL: originSchema.pipe(
    z
      .string()
      .refine(
        (origin) =>
          origin.startsWith("https:") || LOOPBACK_HOSTNAMES.includes(new URL(origin).hostname),
        "must use https://, because passwords and tokens are sent to it",
      ),
  ),
  METRICS_HOST: z.string().default("127.0.0.1"),
  METRICS_PORT: portSchema.optional(),
  WORKER_METRICS_PORT: portSchema.optional(),
  NODE_TLS_REJECT_UNAUTHORIZED: z
    .string()
    .refine((value) => value !== "0", "must not turn off the verification of certificates")
    .optional(),
});

export const workerConfigSchema = serverConfigSchema.extend({
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, abort: true, error: "must be an smtp:// or smtps:// URL" })
    .refine(protectsSmtpPassword, "must use smtps:// or ?requireTLS=true to protect its password"),
  MAIL_FROM: z.string().includes("@", "must hold an e-mail address"),
  SEGMENTATION_MODEL_PATH: z
    .string()
    .refine(existsSync, "must be a file written by `npm run export:segmentation-model`"),
});

export type BaseConfig = z.output<typeof baseConfigSchema>;
export type ServerConfig = z.output<typeof serverConfigSchema>;

/** A problem that the operator must fix. Its message is the one line that says how. */
export class StartupError extends Error {}

/** Returns the environment, with the variables that it lacks read from `.env` if that exists. */
export function loadVariables(): Variables {
  if (existsSync(".env")) process.loadEnvFile();
  return process.env;
}

/** An empty variable counts as unset. Messages never repeat a value, which can hold a password. */
export function readConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: Variables,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in variables ? `${name}: ${issue.message}` : `${name} is not set`;
  });
  throw new StartupError(`Invalid configuration: ${problems.join("; ")}`);
}

/** Runs `startProcess`, and reports a `StartupError` as its one line instead of a stack trace. */
export async function runEntryPoint(startProcess: () => Promise<void>): Promise<void> {
  try {
    await startProcess();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
