import { groups, least, mean, range } from "d3-array";
import { sumProducts } from "../geometry/sum-products";
import { DESCRIPTOR_LENGTH } from "./describe-patch";
import type { Feature } from "./extract-features";

/** Lowe's ratio test. It is loose, because patch alignment verifies every match afterwards. */
const MAX_DISTANCE_RATIO = 0.9;
const MAX_SQUARED_DISTANCE = 0.3;
/** Rectification gives both photos about the same scale. */
const MAX_LEVEL_DIFFERENCE = 1;
/** Descriptors are compared in full only if their one-bit signatures are this close. */
const MAX_SIGNATURE_DISTANCE = 40;
const SIGNATURE_WORD_COUNT = DESCRIPTOR_LENGTH / 32;

export interface DescriptorMatch {
  source: Feature;
  target: Feature;
  squaredDistance: number;
}

function createSignatures(features: Feature[], thresholds: number[]): Int32Array {
  const words = new Int32Array(features.length * SIGNATURE_WORD_COUNT);
  for (const [index, { descriptor }] of features.entries()) {
    for (let bit = 0; bit < DESCRIPTOR_LENGTH; bit++) {
      if (descriptor[bit]! > thresholds[bit]!)
        words[index * SIGNATURE_WORD_COUNT + (bit >> 5)]! |= 1 << (bit & 31);
    }
  }
  return words;
}

/** Population count, by summing bits in groups of 2, 4 and 8. */
function countBits(word: number): number {
  const pairs = (word - ((word >>> 1) & 0x55555555)) | 0;
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** Returns the targets whose signatures are close to `signature`. */
function selectCandidates(
  signature: Int32Array,
  targets: Feature[],
  signatures: Int32Array,
): Feature[] {
  const [a = 0, b = 0, c = 0, d = 0] = signature;
  const candidates: Feature[] = [];
  for (let offset = 0; offset < signatures.length; offset += SIGNATURE_WORD_COUNT) {
    const distance =
      countBits(a ^ signatures[offset]!) +
      countBits(b ^ signatures[offset + 1]!) +
      countBits(c ^ signatures[offset + 2]!) +
      countBits(d ^ signatures[offset + 3]!);
    if (distance <= MAX_SIGNATURE_DISTANCE)
      candidates.push(targets[offset / SIGNATURE_WORD_COUNT]!);
  }
  return candidates;
}

/** Returns the nearest of `candidates`, or null if the second nearest is almost as near. */
function findNearest(source: Feature, candidates: Feature[]): DescriptorMatch | null {
  let nearest: Feature | null = null;
  let nearestDistance = MAX_SQUARED_DISTANCE;
  let secondDistance = MAX_SQUARED_DISTANCE;
  for (const candidate of candidates) {
    const distance = 2 - 2 * sumProducts(source.descriptor, candidate.descriptor);
    secondDistance = Math.min(secondDistance, Math.max(distance, nearestDistance));
    if (distance < nearestDistance) {
      nearest = candidate;
      nearestDistance = distance;
    }
  }
  if (nearest === null || nearestDistance > MAX_DISTANCE_RATIO ** 2 * secondDistance) return null;
  return { source, target: nearest, squaredDistance: nearestDistance };
}

/** Pairs features with their nearest neighbours where unambiguous, using each target once. */
export function matchDescriptors(sources: Feature[], targets: Feature[]): DescriptorMatch[] {
  const thresholds = range(DESCRIPTOR_LENGTH).map(
    (index) => mean(targets, ({ descriptor }) => descriptor[index]) ?? 0,
  );
  const matches = groups(sources, ({ level }) => level).flatMap(([level, levelSources]) => {
    const levelTargets = targets.filter(
      (target) => Math.abs(target.level - level) <= MAX_LEVEL_DIFFERENCE,
    );
    const signatures = createSignatures(levelTargets, thresholds);
    return levelSources.flatMap(
      (source) =>
        findNearest(
          source,
          selectCandidates(createSignatures([source], thresholds), levelTargets, signatures),
        ) ?? [],
    );
  });
  return groups(matches, ({ target }) => target).map(([, rivals]) =>
    least(rivals, ({ squaredDistance }) => squaredDistance)!,
  );
}
