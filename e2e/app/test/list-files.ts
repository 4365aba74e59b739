import { readdirSync } from "node:fs";

export function listFiles(device, prefix) {
  return readdirSync(device.directory).filter((name) => name.startsWith(prefix));
}
