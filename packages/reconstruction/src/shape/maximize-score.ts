export interface Optimum {
  parameters: number[];
  score: number;
}

/**
 * Compass search, for scores that are not smooth: moves one parameter at a time by `step`, and
 * halves the step when no move helps, until it is below `minStep`.
 */
export function maximizeScore(
  getScore: (parameters: number[]) => number,
  initialParameters: number[],
  initialStep: number,
  minStep: number,
): Optimum {
  let best = { parameters: initialParameters, score: getScore(initialParameters) };
  for (let step = initialStep; step >= minStep;) {
    const previous = best;
    for (const index of initialParameters.keys()) {
      for (const change of [step, -step]) {
        const parameters = best.parameters.with(index, best.parameters[index]! + change);
        const score = getScore(parameters);
        if (score > best.score) best = { parameters, score };
      }
    }
    if (best === previous) step /= 2;
  }
  return best;
}
