import {
  type CatalogSnapshot,
  linkLookalikes,
  type ReferencePhoto,
  type Species,
} from '@pinecap/contracts/species';
import { createSearchIndex, type SearchIndex } from './search-species';

export interface CatalogSpecies extends Species {
  photo: ReferencePhoto | undefined;
}

export interface Catalog {
  version: string;
  searchIndex: SearchIndex;
  /** Accepts a synonym, because a stored analysis can predate the renaming of its species. */
  findSpecies: (scientific: string) => CatalogSpecies | undefined;
}

export function createCatalog(snapshot: CatalogSnapshot): Catalog {
  const speciesList = linkLookalikes(snapshot.species, snapshot.lookalikePairs);
  const speciesByName = new Map<string, CatalogSpecies>();
  for (const species of speciesList) {
    const catalogSpecies = { ...species, photo: snapshot.photos[species.scientific] };
    for (const name of [species.scientific, ...species.synonyms]) {
      speciesByName.set(name, catalogSpecies);
    }
  }
  return {
    version: snapshot.version,
    searchIndex: createSearchIndex(speciesList),
    findSpecies: (scientific) => speciesByName.get(scientific),
  };
}
