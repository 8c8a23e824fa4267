import { radii } from '@pinecap/mobile/shared/theme';
import { useCatalog } from '../api/species.queries';
import { SpeciesPicture } from './SpeciesPicture';

/** A square thumbnail. Show `PhotoCredit` beside it. */
export function SpeciesImage({ scientific, size }: { scientific: string; size: number }) {
  return (
    <SpeciesPicture
      species={useCatalog().catalog?.findSpecies(scientific)}
      photoSize="thumbnail"
      style={{ width: size, height: size, borderRadius: radii.small }}
    />
  );
}
