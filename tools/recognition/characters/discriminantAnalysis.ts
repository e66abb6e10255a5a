import { CholeskyDecomposition, EigenvalueDecomposition, inverse, Matrix } from 'ml-matrix';

/** Added to the within-class variance, relative to its mean, for variation that no sample has. */
const REGULARIZATION = 0.5;

function getScatter(deviations: readonly Float32Array[]): Matrix {
  const rows = new Matrix(deviations.map((deviation) => [...deviation]));
  return rows.gram().div(deviations.length);
}

/**
 * Linear discriminant analysis. Returns `axisCount` rows: the axes along which classes differ most
 * relative to the variation within a class. Each argument holds samples less their mean.
 */
export function findDiscriminantAxes(
  withinClassDeviations: readonly Float32Array[],
  betweenClassDeviations: readonly Float32Array[],
  axisCount: number,
): Matrix {
  const within = getScatter(withinClassDeviations);
  const size = within.rows;
  within.add(Matrix.eye(size, size, (REGULARIZATION * within.trace()) / size));
  const whitening = inverse(new CholeskyDecomposition(within).lowerTriangularMatrix);
  const between = whitening.mmul(getScatter(betweenClassDeviations)).mmul(whitening.transpose());
  const { eigenvectorMatrix } = new EigenvalueDecomposition(between, { assumeSymmetric: true });
  // The eigenvectors are columns, in ascending order of eigenvalue.
  const axes = eigenvectorMatrix.flipRows().subMatrix(0, size - 1, 0, axisCount - 1);
  return axes.transpose().mmul(whitening);
}
