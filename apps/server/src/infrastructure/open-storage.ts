import { access, constants, mkdir } from "node:fs/promises";
import { z } from "zod";
import { readConfig, StartupError, type Variables } from "../config";
import { createDirectoryStorage } from "./directory-storage";
import type { FileStorage } from "./file-storage";

const PROBE_DIRECTORY = "startup-probe";

const s3ConfigSchema = z.object({
  S3_ENDPOINT: z.url({
    protocol: /^https?$/,
    error: "must be a URL such as https://s3.example.com",
  }),
  S3_REGION: z.string().default("us-east-1"),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

async function openDirectoryStorage(directory: string): Promise<FileStorage> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot write to STORAGE_DIRECTORY: ${code}`);
  }
  return createDirectoryStorage(directory);
}

/** A refusal stops the start. An outage does not, because menus can be served without files. */
async function openS3Storage(variables: Variables): Promise<FileStorage> {
  const config = readConfig(s3ConfigSchema, variables);
  // The SDK is large, so a deployment with a directory does not load it.
  const { createS3Storage, getRefusalName } = await import("./s3-storage");
  const storage = createS3Storage({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    bucket: config.S3_BUCKET,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
  });
  try {
    // Listing comes first, because some servers create a missing bucket on a write.
    await storage.deleteDirectory(PROBE_DIRECTORY);
    await storage.writeFile(`${PROBE_DIRECTORY}/probe`, Buffer.from("probe"));
  } catch (error) {
    const refusalName = getRefusalName(error);
    if (refusalName) {
      throw new StartupError(
        `S3_ENDPOINT answered ${refusalName}: check S3_BUCKET, S3_REGION, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY`,
      );
    }
  }
  return storage;
}

/** Opens the directory or the bucket that `variables` name. */
export async function openStorage(variables: Variables): Promise<FileStorage> {
  const directory = variables.STORAGE_DIRECTORY;
  const usesS3 = Object.keys(s3ConfigSchema.shape).some((name) => variables[name]);
  if (usesS3 === Boolean(directory)) {
    throw new StartupError(
      "Invalid configuration: set either STORAGE_DIRECTORY or S3_ENDPOINT and the other S3_ variables",
    );
  }
  return directory ? openDirectoryStorage(directory) : openS3Storage(variables);
}
