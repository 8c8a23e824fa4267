import { containsPoint } from '@pinecap/contracts/terrain';
import { expect, it } from 'vitest';
import { CoverageGrid } from './coverage-grid.ts';

function createCoverage(cells: [column: number, row: number][], maxGapCells?: number) {
  const coverage = new CoverageGrid(maxGapCells);
  for (const [column, row] of cells)
    coverage.addPoint({ lat: (row + 0.5) / 32, lon: (column + 0.5) / 32 });
  return coverage;
}

it('merges a rectangle of cells into one box', () => {
  const coverage = createCoverage([
    [0, 0],
    [1, 0],
    [0, 1],
    [1, 1],
  ]);

  expect(coverage.getBoxes()).toEqual([[0, 0, 2 / 32, 2 / 32]]);
});

it('leaves the empty corner of the bounding box uncovered', () => {
  const boxes = createCoverage([
    [0, 0],
    [1, 0],
    [0, 1],
  ]).getBoxes();

  expect(boxes.some((box) => containsPoint(box, { lat: 1.5 / 32, lon: 1.5 / 32 }))).toBe(false);
});

it('bridges only gaps of up to maxGapCells', () => {
  expect(
    createCoverage(
      [
        [0, 0],
        [3, 0],
        [7, 0],
      ],
      2,
    ).getBoxes(),
  ).toHaveLength(2);
});
