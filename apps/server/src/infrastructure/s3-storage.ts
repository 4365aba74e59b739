import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
  S3ServiceException,
} from "@aws-sdk/client-s3";
import type { FileStorage } from "./file-storage";
import { ServiceUnavailableError } from "./service-unavailable.error";

export interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** Covers one operation with its retries. */
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 20_000;

/** Returns the name of the error, such as `NoSuchBucket`, if the server refused the settings. */
export function getRefusalName(error: unknown): string | undefined {
  const cause = error instanceof Error ? error.cause : undefined;
  if (!(cause instanceof S3ServiceException)) return undefined;
  const { httpStatusCode = 500 } = cause.$metadata;
  return httpStatusCode <= 404 ? cause.name : undefined;
}

export function createS3Storage(options: S3Options): FileStorage {
  const { endpoint, region, bucket: Bucket, accessKeyId, secretAccessKey } = options;
  const client = new S3Client({
    endpoint,
    region,
    forcePathStyle: true,
    // With these two explicit, the SDK never queries a cloud metadata address.
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: "standard",
    // Several S3-compatible servers reject the SDK's optional checksum headers.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
  });

  async function runOperation<Result>(
    operation: (sendOptions: { abortSignal: AbortSignal }) => Promise<Result>,
  ): Promise<Result> {
    try {
      const abortSignal = AbortSignal.timeout(options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
      return await operation({ abortSignal });
    } catch (error) {
      throw new ServiceUnavailableError("File storage", error);
    }
  }

  return {
    writeFile: (path, bytes) =>
      runOperation(async (sendOptions) => {
        await client.send(new PutObjectCommand({ Bucket, Key: path, Body: bytes }), sendOptions);
      }),

    readFile: (path) =>
      runOperation(async (sendOptions) => {
        try {
          const command = new GetObjectCommand({ Bucket, Key: path });
          const { Body } = await client.send(command, sendOptions);
          return Body ? Buffer.from(await Body.transformToByteArray()) : null;
        } catch (error) {
          if (error instanceof NoSuchKey) return null;
          throw error;
        }
      }),

    deleteDirectory: (directory) =>
      runOperation(async (sendOptions) => {
        const input = { Bucket, Prefix: `${directory}/` };
        for await (const page of paginateListObjectsV2({ client }, input, sendOptions)) {
          for (const { Key } of page.Contents ?? []) {
            await client.send(new DeleteObjectCommand({ Bucket, Key }), sendOptions);
          }
        }
      }),
  };
}
