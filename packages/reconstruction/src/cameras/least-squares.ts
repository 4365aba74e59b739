import { CholeskyDecomposition, Matrix } from "ml-matrix";
import { sumProducts } from "../geometry/sum-products";

const DIFFERENCE_STEP = 1e-6;
const INITIAL_DAMPING = 10;
const MAX_DAMPING = 1e9;
const DAMPING_FACTOR = 8;
const MAX_ITERATION_COUNT = 20;
const CONVERGED_COST_CHANGE = 0.2;

export interface LeastSquaresProblem<State> {
  parameterCount: number;
  /** Returns `state` moved by `step`, which has `parameterCount` elements of similar scale. */
  applyStep: (state: State, step: number[]) => State;
  /** Returns errors in standard deviations. Their count must not depend on `state`. */
  getResiduals: (state: State) => number[];
}

/** The Cauchy loss: quadratic below `lossScale` standard deviations, logarithmic above. */
export function getRobustCost(residuals: number[], lossScale: number): number {
  let cost = 0;
  for (const residual of residuals) cost += Math.log1p((residual / lossScale) ** 2);
  return cost * lossScale ** 2;
}

/** Linearises `problem` by forward differences, with the weights of the Cauchy loss. */
function getNormalEquations<State>(
  { parameterCount, applyStep, getResiduals }: LeastSquaresProblem<State>,
  state: State,
  lossScale: number,
): { hessian: Matrix; descent: Matrix } {
  const residuals = new Float64Array(getResiduals(state));
  const weights = residuals.map((residual) => 1 / Math.sqrt(1 + (residual / lossScale) ** 2));
  const weightedResiduals = residuals.map((residual, row) => residual * weights[row]!);
  const columns = Array.from({ length: parameterCount }, (_, parameter) => {
    const step = new Array<number>(parameterCount).fill(0).with(parameter, DIFFERENCE_STEP);
    const column = new Float64Array(getResiduals(applyStep(state, step)));
    for (let row = 0; row < column.length; row++) {
      column[row] = (weights[row]! * (column[row]! - residuals[row]!)) / DIFFERENCE_STEP;
    }
    return column;
  });
  return {
    hessian: new Matrix(columns.map((a) => columns.map((b) => sumProducts(a, b)))),
    descent: Matrix.columnVector(columns.map((column) => -sumProducts(column, weightedResiduals))),
  };
}

/** Levenberg-Marquardt minimisation of `getRobustCost`. */
export function minimizeCost<State>(
  problem: LeastSquaresProblem<State>,
  initialState: State,
  lossScale: number,
): State {
  let state = initialState;
  let cost = getRobustCost(problem.getResiduals(state), lossScale);
  let damping = INITIAL_DAMPING;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const { hessian, descent } = getNormalEquations(problem, state, lossScale);
    const previousCost = cost;
    while (cost === previousCost && damping < MAX_DAMPING) {
      const dampedHessian = Matrix.eye(hessian.rows, hessian.rows, damping).add(hessian);
      const step = new CholeskyDecomposition(dampedHessian).solve(descent).to1DArray();
      const candidate = problem.applyStep(state, step);
      const candidateCost = getRobustCost(problem.getResiduals(candidate), lossScale);
      if (candidateCost < cost) {
        state = candidate;
        cost = candidateCost;
        damping = Math.max(damping / DAMPING_FACTOR, 1);
      } else {
        damping *= DAMPING_FACTOR;
      }
    }
    if (previousCost - cost < CONVERGED_COST_CHANGE) break;
  }
  return state;
}
