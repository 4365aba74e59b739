import { isIPv6 } from "node:net";
import { networkInterfaces } from "node:os";
import { join } from "node:path";
import { type BaseConfig, baseConfigSchema, readConfig } from "@cloche/server/config";
import { getDatabaseUrl } from "../database/database-url";

const WILDCARD_HOSTS = ["0.0.0.0", "::"];
/** Containers, virtual machines and VPNs, which a phone cannot reach. */
const VIRTUAL_INTERFACE_NAME = /^(docker|br-|veth|virbr|vmnet|vbox|bridge|u?tun|tailscale|wg)/i;

function getLanAddress(): string {
  const lanInterface = Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE_NAME.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === "IPv4" && !internal);
  return lanInterface?.address ?? "127.0.0.1";
}

export function formatServerUrl(host: string, port: number): string {
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

function getDefaultPublicUrl(): string {
  const { HOST, PORT } = readConfig(baseConfigSchema.pick({ HOST: true, PORT: true }), process.env);
  return formatServerUrl(WILDCARD_HOSTS.includes(HOST) ? getLanAddress() : HOST, PORT);
}

export function readDevelopmentConfig(): BaseConfig {
  return readConfig(baseConfigSchema, {
    STORAGE_DIRECTORY: join(import.meta.dirname, "../../.cache/storage"),
    LOG_LEVEL: "warn",
    ...process.env,
    PUBLIC_URL: process.env.PUBLIC_URL || getDefaultPublicUrl(),
    DATABASE_URL: getDatabaseUrl(),
  });
}
