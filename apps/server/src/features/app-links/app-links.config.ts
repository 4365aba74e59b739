import { z } from "zod";
import type { PageLink } from "../../http/html-page";

const FINGERPRINT_PATTERN = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

/** Identifies the published app. docs/accounts.md describes each setting. */
export const appLinksConfigSchema = z.object({
  APP_STORE_URL: z.httpUrl().optional(),
  PLAY_STORE_URL: z.httpUrl().optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}\.[\w.-]+$/, "must be <team ID>.<bundle identifier>")
    .optional(),
  ANDROID_APP_ID: z.string().default("app.cloche.owner"),
  ANDROID_CERTIFICATE_SHA256: z
    .string()
    .toUpperCase()
    .regex(FINGERPRINT_PATTERN, "must be 32 hexadecimal bytes separated by colons")
    .optional(),
});

export type AppLinksConfig = z.output<typeof appLinksConfigSchema>;

export function listStoreLinks({ APP_STORE_URL, PLAY_STORE_URL }: AppLinksConfig): PageLink[] {
  const links: PageLink[] = [];
  if (APP_STORE_URL) links.push({ label: "Get Cloche for iPhone", url: APP_STORE_URL });
  if (PLAY_STORE_URL) links.push({ label: "Get Cloche for Android", url: PLAY_STORE_URL });
  return links;
}
