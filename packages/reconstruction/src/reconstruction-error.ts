import type { QualityErrorCode } from "@cloche/domain";

/**
 * The quality gate refused the photos or the result. Retrying with the same input cannot succeed.
 */
export class ReconstructionError extends Error {
  override readonly name = "ReconstructionError";

  constructor(
    readonly code: QualityErrorCode,
    message: string,
  ) {
    super(message);
  }
}
