import type { Drawing } from '@pinecap/contracts/species';
import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { drawSpecies } from '../drawing/draw-species';

/** Fills its parent and stays square. */
export const SpeciesDrawing = memo(function SpeciesDrawing({ drawing }: { drawing: Drawing }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <G strokeLinecap="round" strokeLinejoin="round">
        {drawSpecies(drawing).map((layer, index) => (
          <Path key={`${drawing.form}-${index}`} {...layer} />
        ))}
      </G>
    </Svg>
  );
});
