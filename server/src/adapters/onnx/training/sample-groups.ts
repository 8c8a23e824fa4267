import { MAX_SPECIMEN_PHOTOS } from '@pinecap/contracts/analyses';
import type { Sample } from './dataset.ts';

/** `Map.groupBy` needs Node 21. */
export function groupByKey<Item>(items: Item[], getKey: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? [];
    group.push(item);
    groups.set(getKey(item), group);
  }
  return groups;
}

/** A manifest has no specimen column, so one author's photos of one species count as a specimen. */
export function getSpecimenKey({ scientificName, author }: Sample): string {
  return `${scientificName}/${author}`;
}

export function listMultiPhotoSpecimens(samples: Sample[]): Sample[][] {
  const attributedSamples = samples.filter(({ author }) => author !== '');
  return [...groupByKey(attributedSamples, getSpecimenKey).values()]
    .filter((photos) => photos.length > 1)
    .map((photos) => photos.slice(0, MAX_SPECIMEN_PHOTOS));
}
