import { existsSync } from "node:fs";
import { z } from "zod";
import { appLinksConfigSchema } from "./features/app-links/app-links.config";

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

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

/** Settings of every process, development included. docs/configuration.md describes them. */
export const baseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PUBLIC_URL: originSchema,
  HOST: z.string().default("0.0.0.0"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: commaSeparatedList
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "must list IP addresses or ranges"),
      ),
    )
    .default([]),
  STORAGE_DIRECTORY: z.string(),
  TERMS_URL: z.httpUrl().optional(),
  PRIVACY_URL: z.httpUrl().optional(),
  ...appLinksConfigSchema.shape,
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

export const serverConfigSchema = baseConfigSchema.extend({
  PUBLIC_URL: originSchema.pipe(
    z
      .string()
      .refine(
        (origin) =>
          origin.startsWith("https:") || LOOPBACK_HOSTNAMES.includes(new URL(origin).hostname),
        "must use https://, because passwords and tokens are sent to it",
      ),
  ),
});

export const workerConfigSchema = serverConfigSchema.extend({
  SMTP_URL: z.string().regex(/^smtps?:\/\//, "must start with smtp:// or smtps://"),
  MAIL_FROM: z.string().includes("@", "must hold an e-mail address"),
  SEGMENTATION_MODEL_PATH: z
    .string()
    .refine(existsSync, "must be a file written by `npm run export:segmentation-model`"),
});

export type BaseConfig = z.output<typeof baseConfigSchema>;

/** A problem that the operator must fix. Its message is the one line that says how. */
export class StartupError extends Error {}

/** An empty variable counts as unset. Messages never repeat a value, which can hold a password. */
export function readConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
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

/** Runs `start`, and reports a `StartupError` as its one line instead of a stack trace. */
export async function runEntryPoint(start: () => Promise<void>): Promise<void> {
  try {
    await start();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
