import { readdir, readFile } from "node:fs/promises";
import { join, relative } from "node:path";
import { startLoopbackSite } from "../testing/loopback-site";

export interface ServedExport {
  url: string;
  /** The URL path of each file. */
  paths: Set<string>;
}

/** Serves the exported app over HTTP, which is much faster than the DevTools protocol. */
export async function serveExport(exportDirectory: string): Promise<ServedExport> {
  const filesByPath: Record<string, Uint8Array> = {};
  for (const entry of await readdir(exportDirectory, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const filePath = join(entry.parentPath, entry.name);
    filesByPath[`/${relative(exportDirectory, filePath)}`] = await readFile(filePath);
  }
  const { url } = await startLoopbackSite(filesByPath);
  return { url, paths: new Set(Object.keys(filesByPath)) };
}
