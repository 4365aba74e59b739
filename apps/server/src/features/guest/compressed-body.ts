import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import type { FastifyReply } from "fastify";
import type Negotiator from "negotiator";
import { RateLimiterMemory } from "rate-limiter-flexible";

type Encoding = "br" | "gzip";

/** In order of preference. Browsers offer Brotli over HTTPS only. */
const ENCODINGS: Encoding[] = ["br", "gzip"];

/** Quality 10 is a tenth smaller than 9 and several times slower, which the first guest waits for. */
const BROTLI_QUALITY = { smallBody: 10, largeBody: 9, busyProcess: 5 };
const MAX_SMALL_BODY_BYTES = 512 * 1024;

/** A lower `memLevel` makes shorter blocks, whose Huffman codes fit CSS, markup and script better. */
const GZIP_OPTIONS = { level: constants.Z_BEST_COMPRESSION, memLevel: 6 };

/** A high quality takes about 0.2 s of CPU time for a page, so a busy process would fall behind. */
const highQualityBudget = new RateLimiterMemory({ points: 2, duration: 6 });

function selectBrotliQuality(bytes: Buffer): Promise<number> {
  const isLarge = bytes.length > MAX_SMALL_BODY_BYTES;
  return highQualityBudget.consume("process").then(
    () => (isLarge ? BROTLI_QUALITY.largeBody : BROTLI_QUALITY.smallBody),
    () => BROTLI_QUALITY.busyProcess,
  );
}

async function compressBytes(bytes: Buffer, encoding: Encoding): Promise<Buffer> {
  if (encoding === "gzip") return promisify(gzip)(bytes, GZIP_OPTIONS);
  const quality = await selectBrotliQuality(bytes);
  return promisify(brotliCompress)(bytes, {
    params: { [constants.BROTLI_PARAM_QUALITY]: quality },
  });
}

/** A response body that is compressed once for each encoding, on first use, off the main thread. */
export class CompressedBody {
  readonly bytes: Buffer;
  readonly #encodedBytes: Partial<Record<Encoding, Promise<Buffer>>> = {};

  constructor(text: string) {
    this.bytes = Buffer.from(text);
  }

  async sendReply(reply: FastifyReply, negotiator: Negotiator): Promise<void> {
    const acceptedEncodings = negotiator.encodings(ENCODINGS);
    const encoding = ENCODINGS.find((candidate) => acceptedEncodings.includes(candidate));
    if (encoding) reply.header("content-encoding", encoding);
    reply.send(encoding ? await this.#encodeBytes(encoding) : this.bytes);
  }

  #encodeBytes(encoding: Encoding): Promise<Buffer> {
    return (this.#encodedBytes[encoding] ??= compressBytes(this.bytes, encoding));
  }
}
