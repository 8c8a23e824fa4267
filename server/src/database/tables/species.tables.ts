export interface SpeciesTables {
  speciesPhotos: {
    scientific: string;
    id: string;
    author: string;
    license: string;
    origin: string | null;
  };
}
