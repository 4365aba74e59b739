import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import type { FastifyReply } from "fastify";
import type Negotiator from "negotiator";

type Encoding = "br" | "gzip";

/** In order of preference. Browsers offer Brotli over HTTPS only. */
const ENCODINGS: Encoding[] = ["br", "gzip"];

/** Quality 10 is a tenth smaller than 9 and several times slower, which the first guest waits for. */
const BROTLI_QUALITY = { smallBody: 10, largeBody: 9 };
const MAX_SMALL_BODY_BYTES = 512 * 1024;

function compressBytes(bytes: Buffer, encoding: Encoding): Promise<Buffer> {
  if (encoding === "gzip") return promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION });
  const isLarge = bytes.length > MAX_SMALL_BODY_BYTES;
  const quality = isLarge ? BROTLI_QUALITY.largeBody : BROTLI_QUALITY.smallBody;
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
    if (!encoding) return reply.send(this.bytes);
    this.#encodedBytes[encoding] ??= compressBytes(this.bytes, encoding);
    return reply.header("content-encoding", encoding).send(await this.#encodedBytes[encoding]);
  }
}
