export const CONIFER_SCHEMES = ['leaf-type', 'forest-type'] as const;
export type ConiferScheme = (typeof CONIFER_SCHEMES)[number];

/** The conifer cover of each class, in percent. NaN means no data. */
export const COVER_BY_CLASS: Record<ConiferScheme, Record<number, number>> = {
  // Copernicus Dominant Leaf Type: no trees, broadleaf, conifer, unclassifiable, outside.
  'leaf-type': { 0: 0, 1: 0, 2: 100, 254: NaN, 255: NaN },
  // Copernicus Global Land Cover: 1 and 3 are needleleaf, 5 is mixed. The file covers all land,
  // so a cell without a class (255) has no forest.
  'forest-type': { 0: 0, 1: 100, 2: 0, 3: 100, 4: 0, 5: 50, 255: 0 },
};

const LEAF_TYPE_PROJECTION_CODE = 3035;

/** Recognises the two products by file name, or else by the projection they are published in. */
export function detectConiferScheme(
  fileName: string,
  projectionCode: number | undefined,
): ConiferScheme | undefined {
  if (/leaf.?type|(^|[^a-z])dlt[^a-z]/i.test(fileName)) return 'leaf-type';
  if (projectionCode === LEAF_TYPE_PROJECTION_CODE) return 'leaf-type';
  return /forest.?type/i.test(fileName) ? 'forest-type' : undefined;
}
