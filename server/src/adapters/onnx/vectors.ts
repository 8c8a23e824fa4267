export type Vector = Float32Array;
/** Rows of equal length. */
export type Matrix = Vector[];

export function computeDotProduct(left: Vector, right: Vector): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) sum += left[index]! * right[index]!;
  return sum;
}

export function multiplyByVector(matrix: Matrix, vector: Vector): Vector {
  return Float32Array.from(matrix, (row) => computeDotProduct(row, vector));
}

/** Adds `factor * source` to `target` in place, and returns `target`. */
export function addScaled(target: Vector, source: Vector, factor: number): Vector {
  for (let index = 0; index < target.length; index++) target[index]! += factor * source[index]!;
  return target;
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return addScaled(new Float32Array(vector.length), vector, factor);
}

export function subtractVectors(left: Vector, right: Vector): Vector {
  return addScaled(left.slice(), right, -1);
}

export function computeNorm(vector: Vector): number {
  return Math.sqrt(computeDotProduct(vector, vector));
}

export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / (computeNorm(vector) || 1));
}

export function averageVectors(vectors: Vector[]): Vector {
  const mean = new Float32Array(vectors[0]!.length);
  for (const vector of vectors) addScaled(mean, vector, 1 / vectors.length);
  return mean;
}

export function concatenateVectors(vectors: Vector[]): Vector {
  const result = new Float32Array(vectors.reduce((length, vector) => length + vector.length, 0));
  let offset = 0;
  for (const vector of vectors) {
    result.set(vector, offset);
    offset += vector.length;
  }
  return result;
}

/** Returns views of `vector`, not copies. */
export function splitVector(vector: Vector, rowLength: number): Matrix {
  return Array.from({ length: vector.length / rowLength }, (_, rowIndex) =>
    vector.subarray(rowIndex * rowLength, (rowIndex + 1) * rowLength),
  );
}

export function computeSoftmax(scores: Vector, inverseTemperature: number): Vector {
  const maxScore = scores.reduce((max, score) => Math.max(max, score));
  const exponentials = scores.map((score) => Math.exp((score - maxScore) * inverseTemperature));
  return scaleVector(exponentials, 1 / exponentials.reduce((sum, value) => sum + value));
}
