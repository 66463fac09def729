import { Matrix, solve } from 'ml-matrix';
import { getItem } from '../common';

const RIDGE_PENALTY = 20;
/** With one sample an hour, a sample's weight falls to 1/e after 30 days. */
const DECAY_PER_SAMPLE = 1 - 1 / (30 * 24);
const MIN_WEIGHTED_ERROR = 0.5;

/** An online ridge regression, as its normal equations and their solution. */
export interface Regression {
  gramMatrix: number[][];
  moments: number[];
  weights: number[];
}

export function createRegression(featureCount: number): Regression {
  const zeros = Array<number>(featureCount).fill(0);
  return { gramMatrix: zeros.map(() => zeros), moments: zeros, weights: zeros };
}

export function predictTarget({ weights }: Regression, features: readonly number[]): number {
  return features.reduce((sum, feature, index) => sum + feature * getItem(weights, index), 0);
}

export function addSample(regression: Regression, features: number[], target: number): Regression {
  // Weighting a sample by 1/|error| makes least squares minimize the absolute error.
  const error = Math.abs(target - predictTarget(regression, features));
  const weightedFeatures = Matrix.columnVector(features).div(Math.max(error, MIN_WEIGHTED_ERROR));

  const gramMatrix = new Matrix(regression.gramMatrix)
    .mul(DECAY_PER_SAMPLE)
    .add(weightedFeatures.mmul(Matrix.rowVector(features)));
  const moments = Matrix.columnVector(regression.moments)
    .mul(DECAY_PER_SAMPLE)
    .add(Matrix.mul(weightedFeatures, target));
  const penalizedMatrix = Matrix.eye(features.length).mul(RIDGE_PENALTY).add(gramMatrix);
  return {
    gramMatrix: gramMatrix.to2DArray(),
    moments: moments.to1DArray(),
    weights: solve(penalizedMatrix, moments).to1DArray(),
  };
}
