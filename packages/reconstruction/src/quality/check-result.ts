import { max, mean } from "d3-array";
import { ReconstructionError } from "../reconstruction-error";
import type { Agreement, Block } from "./measure-agreement";

const MIN_MEAN_OUTLINE_OVERLAP = 0.8;
const MIN_CORRELATION = 0.6;
/** Highlights move between photos, so even a right model of a glossy dish may match under half. */
const MIN_MATCHING_FRACTION = 0.33;
/** A pair that includes a photo of another dish matches only by chance. */
const MIN_PAIR_MATCHING_FRACTION = 0.15;
/** A dish with fewer detailed blocks is judged by its outlines alone. */
const MIN_BLOCK_COUNT = 20;
/** One photo of another dish leaves the other two in agreement, but its colours conflict. */
const MAX_HUE_DIFFERENCE = 0.08;
const MAX_CONFLICTING_FRACTION = 0.5;
const MAX_OMITTED_FRACTION = 0.12;

function createMismatchError(measure: string, value: number, limit: number): ReconstructionError {
  return new ReconstructionError(
    "model_mismatch",
    `The model disagrees with its photos: ${measure} is ${value.toFixed(2)}, and the limit is ${limit}`,
  );
}

function checkBlocksMatch(blocks: Block[], minFraction: number): void {
  const correlations = blocks.flatMap(({ correlation }) => correlation ?? []);
  const fraction = mean(correlations, (value) => Number(value >= MIN_CORRELATION)) ?? 0;
  if (correlations.length >= MIN_BLOCK_COUNT && fraction < minFraction) {
    throw createMismatchError("the share of matching blocks", fraction, minFraction);
  }
}

/** Throws a `ReconstructionError` if the model disagrees with its photos. */
export function checkResult({ outlineOverlaps, blockLists, omittedFraction }: Agreement): void {
  const overlap = mean(outlineOverlaps) ?? 0;
  if (overlap < MIN_MEAN_OUTLINE_OVERLAP) {
    throw createMismatchError("the mean silhouette IoU", overlap, MIN_MEAN_OUTLINE_OVERLAP);
  }
  checkBlocksMatch(blockLists.flat(), MIN_MATCHING_FRACTION);
  for (const blocks of blockLists) {
    checkBlocksMatch(
      blocks.filter(({ isSeenFromAbove }) => isSeenFromAbove),
      MIN_PAIR_MATCHING_FRACTION,
    );
  }
  const conflictingFraction =
    max(
      blockLists,
      (blocks) =>
        blocks.filter(({ hueDifference }) => hueDifference > MAX_HUE_DIFFERENCE).length /
        Math.max(MIN_BLOCK_COUNT, blocks.length),
    ) ?? 0;
  if (conflictingFraction > MAX_CONFLICTING_FRACTION) {
    throw createMismatchError(
      "the share of blocks with another hue",
      conflictingFraction,
      MAX_CONFLICTING_FRACTION,
    );
  }
  if (omittedFraction > MAX_OMITTED_FRACTION) {
    throw createMismatchError("the share of omitted points", omittedFraction, MAX_OMITTED_FRACTION);
  }
}
