import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { NodeStore } from './node-store.ts';

const FIRST_ID = 12_000_000_000;
const NODES = Array.from({ length: 1000 }, (_, index) => ({
  id: FIRST_ID + 2 * index,
  point: { lat: index / 100, lon: (-1 - index) / 10 },
}));

const directory = mkdtempSync(join(tmpdir(), 'pinecap-test-'));
const store = new NodeStore(join(directory, 'nodes'), 1);
for (const { id, point } of NODES) store.addNode(id, point);

afterAll(() => {
  store.close();
  rmSync(directory, { recursive: true });
});

it('finds every node when only one page fits in memory', () => {
  expect(NODES.map(({ id }) => store.findNode(id))).toEqual(NODES.map(({ point }) => point));
});

it.each([1, FIRST_ID + 1, FIRST_ID + 5000])('does not find the unknown id %i', (id) => {
  expect(store.findNode(id)).toBeUndefined();
});
