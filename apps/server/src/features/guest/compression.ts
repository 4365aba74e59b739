import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import type { FastifyReply } from "fastify";
import Negotiator from "negotiator";
import { RateLimiterMemory } from "rate-limiter-flexible";

export type Encoding = "br" | "gzip" | "identity";

export interface EncodedBody {
  encoding: Encoding;
  bytes: Buffer;
}

/** In order of preference. Browsers offer Brotli over HTTPS only. */
const ENCODINGS: Encoding[] = ["br", "gzip"];

/** Quality 10 is a tenth smaller than 9 and several times slower, which the first guest waits for. */
const BROTLI_QUALITY = { smallBody: 10, largeBody: 9, busyProcess: 5 };
const MAX_SMALL_BODY_BYTES = 512 * 1024;

/** A lower `memLevel` makes shorter blocks, whose Huffman codes fit CSS, markup and script better. */
const GZIP_OPTIONS = { level: constants.Z_BEST_COMPRESSION, memLevel: 6 };

/**
 * A high quality takes as much CPU time as rendering ten pages. A process that needs a third page
 * within 6 seconds counts as busy for the next 30.
 */
const highQualityBudget = new RateLimiterMemory({ points: 2, duration: 6, blockDuration: 30 });

function selectBrotliQuality(bytes: Buffer): Promise<number> {
  const isLarge = bytes.length > MAX_SMALL_BODY_BYTES;
  return highQualityBudget.consume("process").then(
    () => (isLarge ? BROTLI_QUALITY.largeBody : BROTLI_QUALITY.smallBody),
    () => BROTLI_QUALITY.busyProcess,
  );
}

/**
 * The default window takes 8 MB for a body of any size. V8 counts that as external memory, so a few
 * concurrent compressions would start a full garbage collection.
 */
function selectBrotliWindowBits({ length }: Buffer): number {
  const bitCount = Math.max(Math.ceil(Math.log2(length)), constants.BROTLI_MIN_WINDOW_BITS);
  return Math.min(bitCount, constants.BROTLI_DEFAULT_WINDOW);
}

async function compressBytes(bytes: Buffer, encoding: Encoding): Promise<Buffer> {
  if (encoding === "identity") return bytes;
  if (encoding === "gzip") return promisify(gzip)(bytes, GZIP_OPTIONS);
  return promisify(brotliCompress)(bytes, {
    params: {
      [constants.BROTLI_PARAM_QUALITY]: await selectBrotliQuality(bytes),
      [constants.BROTLI_PARAM_LGWIN]: selectBrotliWindowBits(bytes),
    },
  });
}

export function selectEncoding(acceptEncoding: string | undefined): Encoding {
  const negotiator = new Negotiator({ headers: { "accept-encoding": acceptEncoding } });
  const acceptedEncodings = negotiator.encodings(ENCODINGS);
  return ENCODINGS.find((candidate) => acceptedEncodings.includes(candidate)) ?? "identity";
}

/** Compresses off the main thread. */
export function encodeBody(text: string, encoding: Encoding): Promise<EncodedBody> {
  return compressBytes(Buffer.from(text), encoding).then((bytes) => ({ encoding, bytes }));
}

export function sendEncodedBody(
  reply: FastifyReply,
  { encoding, bytes }: EncodedBody,
): FastifyReply {
  if (encoding !== "identity") reply.header("content-encoding", encoding);
  return reply.send(bytes);
}
