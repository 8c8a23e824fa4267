import { appendFileSync, closeSync, openSync, readSync } from 'node:fs';
import type { Point } from '@pinecap/contracts/common';
import { LRUCache } from 'lru-cache';

const NODES_PER_PAGE = 256;
const PAGE_BYTES = NODES_PER_PAGE * 16;
const UNITS_PER_DEGREE = 1e7;
const DEFAULT_CACHED_PAGE_COUNT = 16_384;

type Page = ReturnType<typeof createPage>;

function createPage() {
  const buffer = new ArrayBuffer(PAGE_BYTES);
  return {
    bytes: new Uint8Array(buffer),
    ids: new Float64Array(buffer, 0, NODES_PER_PAGE).fill(Infinity),
    coordinates: new Int32Array(buffer, PAGE_BYTES / 2),
  };
}

/**
 * Keeps the positions of OSM nodes in a file, sorted by id. A large country has hundreds of
 * millions of nodes, so memory holds only each page's first id and 64 MB of pages.
 */
export class NodeStore {
  private readonly fileDescriptor: number;
  private readonly cachedPages: LRUCache<number, Page>;
  private readonly firstIds: number[] = [];
  private lastPage = createPage();
  private nodeCount = 0;
  private lastId = -Infinity;

  constructor(path: string, cachedPageCount = DEFAULT_CACHED_PAGE_COUNT) {
    this.fileDescriptor = openSync(path, 'ax+');
    this.cachedPages = new LRUCache({ max: cachedPageCount });
  }

  /** Returns false, and stores nothing, when `id` is lower than an earlier one. */
  addNode(id: number, { lat, lon }: Point): boolean {
    if (id <= this.lastId) return id === this.lastId;
    this.lastId = id;
    const slot = this.nodeCount++ % NODES_PER_PAGE;
    if (slot === 0) this.startPage(id);
    this.lastPage.ids[slot] = id;
    this.lastPage.coordinates[2 * slot] = Math.round(lat * UNITS_PER_DEGREE);
    this.lastPage.coordinates[2 * slot + 1] = Math.round(lon * UNITS_PER_DEGREE);
    return true;
  }

  findNode(id: number): Point | undefined {
    const pageIndex = findLastIndexAtMost(this.firstIds, id);
    if (pageIndex < 0) return undefined;
    const { ids, coordinates } = this.readPage(pageIndex);
    const slot = findLastIndexAtMost(ids, id);
    if (ids[slot] !== id) return undefined;
    return {
      lat: coordinates[2 * slot]! / UNITS_PER_DEGREE,
      lon: coordinates[2 * slot + 1]! / UNITS_PER_DEGREE,
    };
  }

  close(): void {
    closeSync(this.fileDescriptor);
  }

  private startPage(firstId: number): void {
    if (this.firstIds.length > 0) appendFileSync(this.fileDescriptor, this.lastPage.bytes);
    this.lastPage = createPage();
    this.firstIds.push(firstId);
  }

  private readPage(pageIndex: number): Page {
    if (pageIndex === this.firstIds.length - 1) return this.lastPage;
    const cachedPage = this.cachedPages.get(pageIndex);
    if (cachedPage) return cachedPage;
    const page = createPage();
    readSync(this.fileDescriptor, page.bytes, 0, PAGE_BYTES, pageIndex * PAGE_BYTES);
    this.cachedPages.set(pageIndex, page);
    return page;
  }
}

/** Binary search. Returns -1 when every value is above `limit`. */
function findLastIndexAtMost(sortedValues: ArrayLike<number>, limit: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedValues[middle]! <= limit) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
