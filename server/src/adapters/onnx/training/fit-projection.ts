import { EigenvalueDecomposition } from 'ml-matrix';
import { type Matrix, scaleVector } from '../vectors.ts';
import { computeTrace, invertMatrix, multiplyMatrices, transposeMatrix } from './linear-algebra.ts';

/** The weight of the identity matrix in the covariance estimate. */
const COVARIANCE_SHRINKAGE = 0.25;
const MAX_COMPONENT_COUNT = 384;
/** Smaller eigenvalues are rounding noise, which a data set with few species would amplify. */
const MIN_EIGENVALUE = 0.01;

/**
 * Linear discriminant analysis. Returns the principal components of the directions of the centered
 * `speciesMeans`, in the space that whitens `residuals` (each photo minus its species' mean).
 */
export async function fitComponents(speciesMeans: Matrix, residuals: Matrix): Promise<Matrix> {
  const precision = await invertMatrix(await estimateCovariance(residuals));
  const discriminants = await multiplyMatrices(speciesMeans, precision);

  // The eigenproblem is solved on the species' cosines, a much smaller matrix than the covariance.
  const products = await multiplyMatrices(discriminants, transposeMatrix(speciesMeans));
  const norms = products.map((row, index) => Math.sqrt(row[index]!));
  const cosines = products.map((row, rowIndex) =>
    Array.from(row, (product, index) => product / (norms[rowIndex]! * norms[index]!)),
  );
  const { realEigenvalues, eigenvectorMatrix } = new EigenvalueDecomposition(cosines, {
    assumeSymmetric: true,
  });

  const coefficients = realEigenvalues
    .map((eigenvalue, index) => ({ eigenvalue, eigenvector: eigenvectorMatrix.getColumn(index) }))
    .filter(({ eigenvalue }) => eigenvalue > MIN_EIGENVALUE)
    .sort((left, right) => right.eigenvalue - left.eigenvalue)
    .slice(0, MAX_COMPONENT_COUNT)
    .map(({ eigenvalue, eigenvector }) =>
      Float32Array.from(
        eigenvector,
        (value, index) => value / norms[index]! / Math.sqrt(eigenvalue),
      ),
    );
  return multiplyMatrices(coefficients, discriminants);
}

/** The result has a mean variance of 1. Projected embeddings are normalized, so scale is irrelevant. */
async function estimateCovariance(residuals: Matrix): Promise<Matrix> {
  const scatter = await multiplyMatrices(transposeMatrix(residuals), residuals);
  const meanVariance = computeTrace(scatter) / scatter.length || 1;
  return scatter.map((row, index) => {
    const shrunkRow = scaleVector(row, (1 - COVARIANCE_SHRINKAGE) / meanVariance);
    shrunkRow[index]! += COVARIANCE_SHRINKAGE;
    return shrunkRow;
  });
}
